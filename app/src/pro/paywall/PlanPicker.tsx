import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { dotted } from '../../ui/phrases';
import { Text } from '../../ui/Text';
import { radius, space, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRoomForText } from '../../ui/use-room-for-text';
import type { Offer } from '../use-catalogue';
import { getYearlySavingPercent } from './yearly-saving';

const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' };
const MIN_OPTION_WIDTH = 136;

interface Props {
  offers: readonly Offer[];
  selected: Offer;
  onSelect: (productId: string) => void;
}

export function PlanPicker({ offers, selected, onSelect }: Props) {
  const { ink, hairline } = usePalette();
  const optionWidth = useRoomForText(MIN_OPTION_WIDTH);
  const savingPercent = getYearlySavingPercent(offers);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {offers.map(({ productId, period, displayPrice }) => {
        const isSelected = productId === selected.productId;
        const terms = dotted(`a ${period}`, period === 'year' && savingPercent ? `save ${savingPercent}%` : null);
        return (
          <Touchable
            key={productId}
            role="radio"
            label={`${PLAN_NAMES[period]}, ${displayPrice} ${terms}`}
            aria-checked={isSelected}
            onPress={() => onSelect(productId)}
            style={[styles.option, optionWidth, { borderColor: isSelected ? ink : hairline }]}
          >
            <View style={styles.name}>
              <Text variant="label">{PLAN_NAMES[period]} </Text>
              <Icon glyph={isSelected ? CircleCheck : Circle} colour={isSelected ? 'ink' : 'muted'} size={18} />
            </View>
            <Text variant="time">{displayPrice} </Text>
            <Text variant="detail" colour="muted">
              {terms}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  option: { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radius.m, borderWidth: 2 },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { space, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { TubeRow } from './board-items';

/** The trains that a group has folded away, as their minutes alone. */
export function LaterTrains({ rows, onPress }: { rows: readonly TubeRow[]; onPress: () => void }) {
  const words = `Then ${rows.map(({ minutes }) => minutes).join(', ')} min`;
  return (
    <Touchable
      label={`${words}. Show these trains`}
      onPress={onPress}
      style={[styles.row, { borderColor: usePalette().hairline }]}
    >
      <Text variant="detail" colour="muted" style={styles.words}>
        {words}
      </Text>
      <Icon glyph={ChevronDown} colour="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});

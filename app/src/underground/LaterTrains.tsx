import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useRuledRowStyle } from '../ui/use-ruled-row-style';
import type { TubeRow } from './board-items';

/** The trains that a group has folded away, as their minutes alone. */
export function LaterTrains({ rows, onPress }: { rows: readonly TubeRow[]; onPress: () => void }) {
  const words = `Then ${rows.map(({ minutes }) => minutes).join(', ')} min`;
  return (
    <Touchable label={`${words}. Show these trains`} onPress={onPress} style={useRuledRowStyle()}>
      <Text variant="detail" colour="muted" style={styles.words}>
        {words}
      </Text>
      <Icon glyph={ChevronDown} colour="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});

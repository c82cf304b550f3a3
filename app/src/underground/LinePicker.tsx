import { undergroundLines } from '@train-times/data/underground-lines';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../ui/Chip';
import { space, useScheme } from '../ui/theme';
import { lineColour } from './line-colour';

interface Props {
  lineIds: readonly string[];
  /** Null for all of them. */
  chosenId: string | null;
  onChoose: (lineId: string | null) => void;
}

export function LinePicker({ lineIds, chosenId, onChoose }: Props) {
  const scheme = useScheme();
  const inverse = scheme === 'dark' ? 'light' : 'dark';
  return (
    <ScrollView horizontal role="group" aria-label="Show one line" contentContainerStyle={styles.lines}>
      {undergroundLines
        .filter(({ id }) => lineIds.includes(id))
        .map(({ id, name }) => (
          <Chip
            key={id}
            role="switch"
            label={name}
            swatch={lineColour(id, id === chosenId ? inverse : scheme)}
            isOn={id === chosenId}
            onPress={() => onChoose(id === chosenId ? null : id)}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.s, paddingHorizontal: space.l },
});

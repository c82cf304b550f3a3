import { StyleSheet, View } from 'react-native';
import { preventWrap } from '../../ui/phrases';
import { Text } from '../../ui/Text';
import type { TrainWords } from '../train-words';

/** A train in three lines: which it is, when it comes and from where, and how far off it may be. */
export function TrainLines({ train }: { train: TrainWords }) {
  return (
    <View style={styles.lines}>
      <Text variant="strong" style={styles.figures}>
        {train.time} {train.destination}
      </Text>
      <Text variant="detail">{train.approach}</Text>
      <Text variant="tag" colour="muted" style={styles.figures}>
        <Text variant="tag" colour={train.tone}>
          {train.status}
        </Text>
        {' · '}
        {preventWrap(`${train.distance} ± ${train.doubt}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexShrink: 1, gap: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});

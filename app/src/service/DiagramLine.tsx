import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { radius, usePalette } from '../ui/theme';
import type { DiagramRow } from './diagram';

/** One point's share of the line diagram. */
export function DiagramLine({ row: { point, above, below, train, colour } }: { row: DiagramRow }) {
  const palette = usePalette();
  const colours = { ahead: colour ?? palette.ink, spent: palette.hairline, none: 'transparent' };
  const isAhead = above === 'ahead' || below === 'ahead';
  const mark = { backgroundColor: palette.ground, borderColor: isAhead ? colours.ahead : palette.muted };
  return (
    <View style={styles.column}>
      <View style={[styles.stretch, { backgroundColor: colours[above] }]} />
      <View style={[styles.stretch, { backgroundColor: colours[below] }]} />
      <View style={[styles.stop, point.isPass && styles.pass, mark]} />
      {train && (
        <View
          style={[
            styles.train,
            !train.isThere && styles.approaching,
            { backgroundColor: palette[train.tone], borderColor: palette.ground },
          ]}
        >
          <Icon glyph={TrainFront} colour="onInk" size={15} />
        </View>
      )}
    </View>
  );
}

const TRAIN_POINTS = 30;

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: TRAIN_POINTS },
  stretch: { flex: 1, width: 3 },
  stop: { position: 'absolute', width: 15, height: 15, borderWidth: 3, borderRadius: radius.round },
  pass: { width: 7, height: 7, borderWidth: 1.5 },
  train: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: TRAIN_POINTS,
    height: TRAIN_POINTS,
    borderWidth: 2,
    borderRadius: radius.round,
  },
  approaching: { top: -TRAIN_POINTS / 2 },
});

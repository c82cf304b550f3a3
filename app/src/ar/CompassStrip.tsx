import { headingOf } from '@train-times/core/ar/attitude';
import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../ui/Text';
import { palettes, readableWidth } from '../ui/theme';
import type { ArStore } from './ar-store';
import type { Frames } from './use-frames';

const LETTERS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const NAMES = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const POINTS_PER_DEGREE = 3.6;
const MARK_DEG = 15;
/** The scale runs on past north both ways, so that 359° and 0° look alike. */
const OVERRUN_DEG = 90;
const MARKS = Array.from({ length: (360 + 2 * OVERRUN_DEG) / MARK_DEG + 1 }, (_, i) => i * MARK_DEG - OVERRUN_DEG);

const Scale = memo(function Scale() {
  return MARKS.map((mark) => {
    const degrees = (mark + 360) % 360;
    const letters = LETTERS[degrees / 45];
    return (
      <View key={mark} style={[styles.mark, { left: (mark - MARK_DEG / 2) * POINTS_PER_DEGREE }]}>
        <Text variant={letters ? 'strong' : 'tag'} maxFontSizeMultiplier={1.2} style={styles.figure}>
          {letters ?? degrees}
        </Text>
        <View style={styles.ticks}>
          <View style={styles.tick} />
          <View style={[styles.tick, styles.mainTick]} />
          <View style={styles.tick} />
        </View>
      </View>
    );
  });
});

export const CompassStrip = observer(function CompassStrip({ store, frames }: { store: ArStore; frames: Frames }) {
  const slide = useAnimatedStyle(() => {
    const eye = frames.get()?.eye;
    return eye ? { opacity: 1, transform: [{ translateX: -headingOf(eye) * POINTS_PER_DEGREE }] } : { opacity: 0 };
  });
  const facing = store.outlook && NAMES[store.outlook.octant];
  return (
    <View accessible role="img" aria-label={facing ? `Compass: facing ${facing}` : 'Compass'} style={styles.strip}>
      <Animated.View aria-hidden style={[styles.scale, slide]}>
        <Scale />
      </Animated.View>
      <View style={styles.needle} />
    </View>
  );
});

const { ink, muted } = palettes.dark;

const styles = StyleSheet.create({
  strip: { ...readableWidth, height: 42, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  scale: { position: 'absolute', left: '50%', top: 0, bottom: 0 },
  mark: { position: 'absolute', top: 4, bottom: 14, width: MARK_DEG * POINTS_PER_DEGREE, justifyContent: 'center' },
  figure: { color: ink, textAlign: 'center' },
  ticks: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    height: 14,
  },
  tick: { width: 1, height: 4, backgroundColor: muted },
  mainTick: { height: 8, backgroundColor: ink },
  needle: { width: 3, height: 14, borderRadius: 2, backgroundColor: ink },
});

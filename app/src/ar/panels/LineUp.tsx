import { dragged, pinched, UNALIGNED, type Alignment } from '@train-times/core/ar/alignment';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { useEscapeKey, useHeadingFocus } from '../../ui/keyboard';
import { Text } from '../../ui/Text';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../../ui/text-scale';
import { readableWidth, space } from '../../ui/theme';
import type { Frames } from '../use-frames';
import type { LineUp } from '../use-line-up';

/** A drag of about a degree on a phone. */
const nudge = (x: number, y: number) => (alignment: Alignment) => dragged(alignment, { x: x * 10, y: y * 10 }, 570);

/** What the gestures do, for a keyboard, a mouse or one finger. */
const STEPS = [
  { label: 'Move track left', glyph: ArrowLeft, step: nudge(-1, 0) },
  { label: 'Move track right', glyph: ArrowRight, step: nudge(1, 0) },
  { label: 'Raise track', glyph: ArrowUp, step: nudge(0, -2) },
  { label: 'Lower track', glyph: ArrowDown, step: nudge(0, 2) },
  { label: 'Shrink track', glyph: ZoomOut, step: (alignment: Alignment) => pinched(alignment, 1 / 1.04) },
  { label: 'Enlarge track', glyph: ZoomIn, step: (alignment: Alignment) => pinched(alignment, 1.04) },
];

/** Covers the view only while the user is lining up, so that a stray touch never moves north. */
export function LineUpGestures({ lineUp: { alignment }, frames }: { lineUp: LineUp; frames: Frames }) {
  const drag = Gesture.Pan()
    .minDistance(0)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const eye = frames.get()?.eye;
      if (eye) alignment.set(dragged(alignment.get(), { x: changeX, y: changeY }, eye.focalPoints));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => alignment.set(pinched(alignment.get(), scaleChange)));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export function LineUpPanel({ lineUp: { alignment, keep }, onClose }: { lineUp: LineUp; onClose: () => void }) {
  function finish() {
    keep();
    onClose();
  }
  useEscapeKey(finish);

  return (
    <Card style={styles.panel}>
      <ScrollView>
        <MaxTextScale value={MAX_OVERLAY_SCALE}>
          <Text ref={useHeadingFocus()} role="heading" aria-level={2} variant="strong">
            Drag the white track onto the real rails
          </Text>
          <Text variant="detail" colour="muted">
            Pinch to fit. Stay where you are.
          </Text>
          <View style={styles.steps}>
            {STEPS.map(({ step, ...button }) => (
              <IconButton key={button.label} {...button} onPress={() => alignment.set(step(alignment.get()))} />
            ))}
          </View>
          <View style={styles.actions}>
            <Button label="Reset" isQuiet onPress={() => alignment.set(UNALIGNED)} />
            <View style={styles.main}>
              <Button label="Done" onPress={finish} />
            </View>
          </View>
        </MaxTextScale>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { ...readableWidth, flexShrink: 1, padding: space.m },
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', gap: space.s },
  main: { flex: 1 },
});

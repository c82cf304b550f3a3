import type { PreviewProps } from '@train-times/app/src/platform/camera/types';
import { eyeOf, UNALIGNED } from '@train-times/core/ar/alignment';
import type { Size } from '@train-times/core/ar/lens';
import { RADIANS_PER_DEGREE } from '@train-times/core/geometry/place';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { facing } from '../attitude/facing';
import type { DemoControls } from '../demo-controls';
import { Landscape } from './Landscape';
import { ORIGIN } from './props';

const STEEPEST_DEG = 60;

/** Stands in for the camera's picture. Dragging it turns and tips the pretend phone. */
export default observer(function Backdrop({ controls, onReport }: PreviewProps & { controls: DemoControls }) {
  const { settings } = controls;
  const [view, setView] = useState<Size | null>(null);
  const eye = view && eyeOf({ attitude: facing(settings), spot: ORIGIN, picture: view, view }, UNALIGNED);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const size = { width: layout.width, height: layout.height };
    setView(size);
    onReport(size);
  }

  const lookAround = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      if (!eye) return;
      const degreesPerPoint = 1 / eye.focalPoints / RADIANS_PER_DEGREE;
      controls.turn(-changeX * degreesPerPoint);
      controls.set({ pitchDeg: clamp(settings.pitchDeg + changeY * degreesPerPoint, -STEEPEST_DEG, STEEPEST_DEG) });
    });

  return (
    <GestureDetector gesture={lookAround}>
      <View aria-hidden onLayout={measure} style={StyleSheet.absoluteFill}>
        {eye && settings.place && <Landscape place={settings.place} eye={eye} />}
      </View>
    </GestureDetector>
  );
});

import type { Alignment } from '@train-times/core/ar/alignment';
import type { Attitude } from '@train-times/core/ar/attitude';
import { nextFrame, type Frame, type Scene } from '@train-times/core/ar/frame';
import { autorun } from 'mobx';
import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppModel } from '../model/app-model';
import type { ArStore } from './ar-store';
import type { Measurements } from './measurements';
import { outlookOf } from './outlook';

/** However fast the phone is swung, words change no more often than this. */
const OUTLOOK_MS = 200;

export type Frames = SharedValue<Frame | null>;

function sceneOf(
  { standpoint, instruments, trains, stations }: ArStore,
  { view, area, labelSizes }: Measurements,
): Scene | null {
  const { origin, fix: user } = standpoint;
  const picture = instruments.camera;
  if (!origin || !user || !view || !area || !picture || typeof picture === 'string') return null;
  const motions = trains.map(({ train, motion }) => ({ id: train.runKey, motion }));
  return { origin, user, picture, view, area, labelSizes, stations, trains: motions };
}

/** Works out every frame on the UI thread, where what is drawn reads it without a React render. */
export function useFrames(
  store: ArStore,
  measurements: Measurements,
  attitude: SharedValue<Attitude | null>,
  alignment: SharedValue<Alignment>,
): Frames {
  const { clock } = useAppModel();
  const { takeOutlook } = store;
  const scene = useSharedValue<Scene | null>(null);
  const clockAheadMs = useSharedValue(0);
  const frames = useSharedValue<Frame | null>(null);
  const told = useSharedValue({ at: 0, text: '' });

  useEffect(
    () =>
      autorun(() => {
        clockAheadMs.set(clock.now() - Date.now());
        scene.set(sceneOf(store, measurements));
      }),
    [clock, clockAheadMs, measurements, scene, store],
  );

  useFrameCallback(
    useCallback(() => {
      'worklet';
      const [current, reading] = [scene.get(), attitude.get()];
      if (!current || !reading) return;
      const at = Date.now() + clockAheadMs.get();
      const frame = nextFrame(frames.get(), current, { at, reading, alignment: alignment.get() });
      frames.set(frame);

      if (Math.abs(at - told.get().at) < OUTLOOK_MS) return;
      const outlook = outlookOf(frame);
      const text = JSON.stringify(outlook);
      if (text !== told.get().text) scheduleOnRN(takeOutlook, outlook);
      told.set({ at, text });
    }, [alignment, attitude, clockAheadMs, frames, scene, takeOutlook, told]),
  );

  return frames;
}

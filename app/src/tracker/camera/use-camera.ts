import { framing, MIN_ZOOM, type Viewport } from '@train-times/core/map/camera';
import type { CameraMove } from '@train-times/core/map/camera-move';
import type { Motion } from '@train-times/core/motion/motion';
import { reaction } from 'mobx';
import { useEffect, useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useReducedMotion } from '../../platform/reduced-motion';
import type { TrackerStore } from '../tracker-store';
import { moveTo, panBy, type CameraRig } from './camera-rig';

function follow(rig: CameraRig, motion: Motion | null): void {
  'worklet';
  // A move to nowhere eases the camera over to a train that it was not already following.
  if (motion && !rig.followed.get()) panBy(rig, { x: 0, y: 0 });
  rig.followed.set(motion);
}

/** A camera that goes where the store asks. It starts on the store's shot once `onLayout` has given it a size. */
export function useCamera(store: TrackerStore) {
  const viewport = useSharedValue<Viewport>({ x: 0, y: 0, zoom: MIN_ZOOM, width: 0, height: 0 });
  const move = useSharedValue<CameraMove | null>(null);
  const followed = useSharedValue<Motion | null>(null);
  const maxFollowY = useSharedValue(Infinity);
  const isMotionReduced = useReducedMotion();
  const rig = useMemo<CameraRig>(
    () => ({ viewport, move, followed, maxFollowY, isMotionReduced }),
    [viewport, move, followed, maxFollowY, isMotionReduced],
  );

  useEffect(() => {
    const stops = [
      reaction(
        () => store.shot,
        (shot) => {
          const size = rig.viewport.get();
          if (size.width > 0) scheduleOnUI(moveTo, rig, framing(shot, size));
        },
      ),
      reaction(
        () => (store.isFollowing ? (store.selected?.motion ?? null) : null),
        (motion) => scheduleOnUI(follow, rig, motion),
        { fireImmediately: true },
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [store, rig]);

  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A browser gives a hidden tab no size.
    if (width === 0 || height === 0) return;
    const camera = viewport.get().width > 0 ? viewport.get() : framing(store.shot, { width, height });
    viewport.set({ ...camera, width, height });
  };
  return { rig, onLayout };
}

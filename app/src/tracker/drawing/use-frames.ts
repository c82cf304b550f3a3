import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { isSameViewport, onWholePixels } from '@train-times/core/map/camera';
import { worldPoints } from '@train-times/core/map/projection';
import { placeFleet } from '@train-times/core/motion/fleet';
import { SECOND_MS } from '@train-times/core/time/instant';
import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useIsShowing } from '../../platform/use-is-showing';
import { advanceCamera, type CameraRig } from '../camera/camera-rig';
import { PIXELS_PER_POINT } from './bitmap';
import { drawFrame, FADE_MS, type Frame } from './draw-frame';
import { makeEasel, type Easel } from './easel';
import type { Scene } from './scene';

/** A train that has moved less than this has not visibly moved. */
const VISIBLE_POINTS = 0.1;
const BLANK = createPicture(() => undefined);

/** The frame that is on the screen. */
interface Drawn {
  readonly easel: Easel;
  readonly frame: Frame;
  readonly picture: SkPicture;
  readonly xs: Float64Array;
  readonly ys: Float64Array;
  readonly isFading: boolean;
}

function hasTrainMoved({ viewport, trains }: Frame, drawn: Drawn): boolean {
  'worklet';
  const { xs, ys } = trains.fleet;
  const scale = worldPoints(viewport.zoom);
  const isNearScreen = (x: number, y: number) =>
    Math.abs(x - viewport.x) * scale < 0.6 * viewport.width && Math.abs(y - viewport.y) * scale < 0.6 * viewport.height;
  for (let i = 0; i < xs.length; i++) {
    const points = (Math.abs(xs[i]! - drawn.xs[i]!) + Math.abs(ys[i]! - drawn.ys[i]!)) * scale;
    if (points < VISIBLE_POINTS) continue;
    if (isNearScreen(xs[i]!, ys[i]!) || isNearScreen(drawn.xs[i]!, drawn.ys[i]!)) return true;
  }
  return false;
}

function hasChanged(frame: Frame, drawn: Drawn): boolean {
  'worklet';
  const last = drawn.frame;
  return (
    drawn.isFading ||
    frame.tiles !== last.tiles ||
    frame.labels !== last.labels ||
    frame.trains !== last.trains ||
    frame.user !== last.user ||
    !isSameViewport(frame.viewport, last.viewport) ||
    // The doubt about a train grows even while it stands.
    (frame.trains.selected !== null && frame.now - last.now > SECOND_MS) ||
    hasTrainMoved(frame, drawn)
  );
}

/** The map's picture. It is drawn on the UI thread, only while the screen shows and only when it would look different. */
export function useFrames(rig: CameraRig, scene: Scene): SharedValue<SkPicture> {
  const shown = useSharedValue(BLANK);
  const lastDrawn = useSharedValue<Drawn | null>(null);

  const onFrame = useCallback(() => {
    'worklet';
    const now = Date.now() + scene.clockAheadMs.get();
    const trains = scene.trains.get();
    if (!trains) return;
    advanceCamera(rig, now);
    placeFleet(trains.fleet, now);
    const viewport = onWholePixels(rig.viewport.get(), PIXELS_PER_POINT);
    const frame = {
      viewport,
      tiles: scene.tiles.get(),
      labels: scene.labels.get(),
      user: scene.user.get(),
      trains,
      now,
    };
    const drawn = lastDrawn.get();
    if (drawn && !hasChanged(frame, drawn)) return;

    const easel = drawn?.easel ?? makeEasel();
    const isFading = frame.labels.some(({ shownAt }) => Math.abs(Date.now() - shownAt) < FADE_MS);
    const picture = drawFrame(easel, frame);
    shown.set(picture);
    lastDrawn.set({ easel, frame, picture, isFading, xs: trains.fleet.xs.slice(), ys: trains.fleet.ys.slice() });
    drawn?.picture.dispose();
  }, [rig, scene, shown, lastDrawn]);

  const frames = useFrameCallback(onFrame, false);
  const isShowing = useIsShowing();
  useEffect(() => frames.setActive(isShowing), [frames, isShowing]);
  return shown;
}

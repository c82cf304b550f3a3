import { panned, zoomed, type Camera, type Viewport } from '@train-times/core/map/camera';
import { cameraDuring, type CameraMove } from '@train-times/core/map/camera-move';
import type { Point } from '@train-times/core/map/plane';
import { toWorld } from '@train-times/core/map/projection';
import { blankWhereabouts, locate, type Motion } from '@train-times/core/motion/motion';
import type { Instant } from '@train-times/core/time/instant';
import type { SharedValue } from 'react-native-reanimated';

const MOVE_MS = 450;
/** A followed train is at least this far above the middle of the map. */
const FOLLOW_RISE_POINTS = 72;

/** The moving camera. It lives on the UI thread, where gestures move it and each frame reads it. */
export interface CameraRig {
  readonly viewport: SharedValue<Viewport>;
  readonly move: SharedValue<CameraMove | null>;
  readonly followed: SharedValue<Motion | null>;
  /** The greatest y at which a followed train is clear of the controls and its card. */
  readonly maxFollowY: SharedValue<number>;
  readonly isMotionReduced: boolean;
}

function place({ viewport }: CameraRig, { x, y, zoom }: Camera): void {
  'worklet';
  const shown = viewport.get();
  if (x !== shown.x || y !== shown.y || zoom !== shown.zoom) viewport.set({ ...shown, x, y, zoom });
}

export function jumpTo(rig: CameraRig, camera: Camera): void {
  'worklet';
  rig.move.set(null);
  place(rig, camera);
}

export function moveTo(rig: CameraRig, to: Camera): void {
  'worklet';
  if (rig.isMotionReduced) jumpTo(rig, to);
  else rig.move.set({ from: rig.viewport.get(), to, startsAt: Date.now(), durationMs: MOVE_MS });
}

/** Where the camera will be when its move is over, so that quick steps add up. */
function destination({ viewport, move }: CameraRig): Viewport {
  'worklet';
  return { ...viewport.get(), ...move.get()?.to };
}

/** Zooms about a point on the screen, or about its middle. */
export function zoomBy(rig: CameraRig, levels: number, about: Point | null): void {
  'worklet';
  const from = destination(rig);
  moveTo(rig, zoomed(from, levels, about ?? { x: from.width / 2, y: from.height / 2 }));
}

export function panBy(rig: CameraRig, by: Point): void {
  'worklet';
  moveTo(rig, panned(destination(rig), by));
}

/** Carries on any move, and keeps up with the followed train. `now` is on the trains' clock. */
export function advanceCamera(rig: CameraRig, now: Instant): void {
  'worklet';
  const move = rig.move.get();
  const followed = rig.followed.get();
  let to: Camera = move?.to ?? rig.viewport.get();
  if (followed) {
    const y = Math.min(-FOLLOW_RISE_POINTS, rig.maxFollowY.get() - rig.viewport.get().height / 2);
    to = panned({ ...toWorld(locate(followed, now, blankWhereabouts())), zoom: to.zoom }, { x: 0, y });
  }
  const camera = move ? cameraDuring({ ...move, to }, Date.now()) : to;
  place(rig, camera);
  if (move && camera === to) rig.move.set(null);
}

import { panned, zoomed } from '@train-times/core/map/camera';
import { glide } from '@train-times/core/map/camera-move';
import type { Point } from '@train-times/core/map/plane';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { jumpTo, zoomBy, type CameraRig } from './camera-rig';
import type { GetFocalPoint } from './focal-point';

const SLOP_POINTS = 8;
const DOUBLE_TAP_MS = 250;
/** Slower than this, a finger was put down rather than flicked. */
const FLICK_POINTS_PER_SECOND = 150;

/** What the user did to the camera. Each is called on the JavaScript thread. */
export interface CameraListeners {
  readonly onPan: () => void;
  readonly onZoom: () => void;
}

export function mapGestures(
  rig: CameraRig,
  getFocalPoint: GetFocalPoint,
  { onPan, onZoom }: CameraListeners,
  onTap: (at: Point) => void,
) {
  const pan = Gesture.Pan()
    .minDistance(SLOP_POINTS)
    .averageTouches(true)
    .onBegin(() => rig.move.set(null))
    .onStart(() => scheduleOnRN(onPan))
    .onChange(({ changeX, changeY }) => jumpTo(rig, panned(rig.viewport.get(), { x: changeX, y: changeY })))
    .onEnd(({ velocityX, velocityY }) => {
      if (rig.isMotionReduced || Math.hypot(velocityX, velocityY) < FLICK_POINTS_PER_SECOND) return;
      rig.move.set(glide(rig.viewport.get(), { x: velocityX, y: velocityY }, Date.now()));
    });

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoom))
    .onChange((event) => jumpTo(rig, zoomed(rig.viewport.get(), Math.log2(event.scaleChange), getFocalPoint(event))));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(4 * SLOP_POINTS)
    .onStart(({ x, y }) => {
      zoomBy(rig, 1, { x, y });
      scheduleOnRN(onZoom);
    });

  const tap = Gesture.Tap()
    .maxDistance(SLOP_POINTS)
    .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y }));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}

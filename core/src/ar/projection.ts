import type { Axes, Vector } from './attitude.ts';
import type { Size } from './lens.ts';

/** A pinhole camera in a scene, and the view that shows its picture. */
export interface Eye extends Axes, Size {
  readonly position: Vector;
  readonly focalPoints: number;
}

/** Metres from the eye: to the screen's right, to its top, and into the picture. */
export interface Offset {
  readonly right: number;
  readonly top: number;
  readonly depth: number;
}

/** In points from the view's top left corner. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Nothing nearer than this is projected: at no depth a point is infinitely far off screen, and behind it is mirrored. */
export const NEAR_METRES = 0.5;

export function offsetOf({ position, right, top, forward }: Eye, point: Vector): Offset {
  'worklet';
  const east = point.east - position.east;
  const north = point.north - position.north;
  const up = point.up - position.up;
  return {
    right: east * right.east + north * right.north + up * right.up,
    top: east * top.east + north * top.north + up * top.up,
    depth: east * forward.east + north * forward.north + up * forward.up,
  };
}

/** Only for offsets at least `NEAR_METRES` deep. */
export function project({ width, height, focalPoints }: Eye, { right, top, depth }: Offset): Point {
  'worklet';
  return { x: width / 2 + (focalPoints * right) / depth, y: height / 2 - (focalPoints * top) / depth };
}

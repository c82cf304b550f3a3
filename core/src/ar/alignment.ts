import { RADIANS_PER_DEGREE } from '../geometry/place.ts';
import { axesOf, turnBetween, turnRight, type Attitude } from './attitude.ts';
import type { Spot } from './ground.ts';
import { focalPoints, type Size } from './lens.ts';
import type { Eye, Point } from './projection.ts';

/** What the sensors cannot tell, and the user corrects by lining the drawn track up with the real one. */
export interface Alignment {
  /** Added to the compass's heading. */
  readonly turnDeg: number;
  /** Multiplies the assumed focal length. */
  readonly zoom: number;
  /** Of the camera above the rails. */
  readonly heightMetres: number;
}

/** The height is between that of someone on a platform and someone on a footbridge. */
export const UNALIGNED: Alignment = { turnDeg: 0, zoom: 1, heightMetres: 5 };

const POINTS_TO_DOUBLE_HEIGHT = 120;

/** After the drawing has been dragged. Sideways it follows the finger; downwards it drops away below the user. */
export function dragged(alignment: Alignment, by: Point, focalLengthPoints: number): Alignment {
  'worklet';
  const heightMetres = alignment.heightMetres * 2 ** (by.y / POINTS_TO_DOUBLE_HEIGHT);
  return {
    zoom: alignment.zoom,
    turnDeg: turnBetween(Math.atan2(by.x, focalLengthPoints) / RADIANS_PER_DEGREE, alignment.turnDeg),
    heightMetres: Math.min(40, Math.max(1, heightMetres)),
  };
}

export function pinched(alignment: Alignment, scale: number): Alignment {
  'worklet';
  return { ...alignment, zoom: Math.min(2, Math.max(0.5, alignment.zoom * scale)) };
}

/** Where a camera is and how it is held, with the size of its picture and of the view that the picture covers. */
export interface Viewpoint {
  readonly attitude: Attitude;
  readonly spot: Spot;
  readonly picture: Size;
  readonly view: Size;
}

export function eyeOf({ attitude, spot, picture, view }: Viewpoint, alignment: Alignment): Eye {
  'worklet';
  return {
    ...axesOf(turnRight(attitude, alignment.turnDeg)),
    position: { ...spot, up: alignment.heightMetres },
    focalPoints: focalPoints(picture, view) * alignment.zoom,
    width: view.width,
    height: view.height,
  };
}

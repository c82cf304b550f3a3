import { RADIANS_PER_DEGREE } from '../geometry/place.ts';

/**
 * How the phone is held: the unit quaternion that turns the screen's axes (right, up, out towards the user) into the
 * world's (east, true north, up). Unlike Euler angles, it has no trouble with an upright phone or with 359° to 0°.
 */
export interface Attitude {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly w: number;
}

export interface Vector {
  readonly east: number;
  readonly north: number;
  readonly up: number;
}

/** The directions of the screen's right and top edges, and the one in which the back camera looks. */
export interface Axes {
  readonly right: Vector;
  readonly top: Vector;
  readonly forward: Vector;
}

/** Anticlockwise, as seen from the tip of the axis. */
export function rotationAbout(axis: 'x' | 'y' | 'z', degrees: number): Attitude {
  'worklet';
  const half = (degrees * RADIANS_PER_DEGREE) / 2;
  return { x: 0, y: 0, z: 0, w: Math.cos(half), [axis]: Math.sin(half) };
}

/** Rotation `a`, then `b` about the axes as `a` left them. */
export function compose(a: Attitude, b: Attitude): Attitude {
  'worklet';
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

/** Adds to the heading, and leaves pitch and roll alone. */
export function turnRight(attitude: Attitude, degrees: number): Attitude {
  'worklet';
  return compose(rotationAbout('z', -degrees), attitude);
}

export function axesOf({ x, y, z, w }: Attitude): Axes {
  'worklet';
  return {
    right: { east: 1 - 2 * (y * y + z * z), north: 2 * (x * y + w * z), up: 2 * (x * z - w * y) },
    top: { east: 2 * (x * y - w * z), north: 1 - 2 * (x * x + z * z), up: 2 * (y * z + w * x) },
    forward: { east: -2 * (x * z + w * y), north: -2 * (y * z - w * x), up: 2 * (x * x + y * y) - 1 },
  };
}

/** The way that the user faces: where the camera looks, or where the top edge points if the phone is nearly flat. */
export function headingOf({ forward, top }: Axes): number {
  'worklet';
  const { east, north } = forward.up < -0.9 ? top : forward;
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The shorter turn from one bearing to another, from -180 (left) to 180 (right). */
export function turnBetween(fromDeg: number, toDeg: number): number {
  'worklet';
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

/** A share of the way from one attitude to another, by the shorter turn. */
export function blend(from: Attitude, to: Attitude, share: number): Attitude {
  'worklet';
  // A quaternion and its negative are the same attitude, and sensors swap between them.
  const keep = from.x * to.x + from.y * to.y + from.z * to.z + from.w * to.w < 0 ? share - 1 : 1 - share;
  const x = from.x * keep + to.x * share;
  const y = from.y * keep + to.y * share;
  const z = from.z * keep + to.z * share;
  const w = from.w * keep + to.w * share;
  const length = Math.hypot(x, y, z, w);
  return { x: x / length, y: y / length, z: z / length, w: w / length };
}

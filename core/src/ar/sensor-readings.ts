import { axesOf, compose, headingOf, rotationAbout, turnRight, type Attitude } from './attitude.ts';

/** A reading of Reanimated's rotation sensor. */
interface Rotation {
  readonly qx: number;
  readonly qy: number;
  readonly qz: number;
  readonly qw: number;
}

/** The angles of a browser's orientation event, in degrees. */
interface Angles {
  readonly alpha: number;
  readonly beta: number;
  readonly gamma: number;
}

/** Core Motion's axes are true north, west and up: a quarter turn from ours. */
export function iosAttitude({ qx, qy, qz, qw }: Rotation): Attitude {
  'worklet';
  return turnRight({ x: qx, y: qy, z: qz, w: qw }, -90);
}

/** Android's north is magnetic, and Reanimated swaps two of its axes, which this undoes. */
export function androidAttitude({ qx, qy, qz, qw }: Rotation, declinationDeg: number): Attitude {
  'worklet';
  return turnRight({ x: qx, y: -qz, z: qy, w: qw }, declinationDeg);
}

export function browserAttitude({ alpha, beta, gamma }: Angles, declinationDeg: number): Attitude {
  const magnetic = compose(compose(rotationAbout('z', alpha), rotationAbout('x', beta)), rotationAbout('y', gamma));
  return turnRight(magnetic, declinationDeg);
}

/** Safari's angles start from wherever the phone first pointed, and it gives the magnetic heading apart from them. */
export function safariAttitude(angles: Angles, compassDeg: number, declinationDeg: number): Attitude {
  const relative = browserAttitude(angles, 0);
  return turnRight(relative, compassDeg + declinationDeg - headingOf(axesOf(relative)));
}

/** Sensors describe the device. When that is turned anticlockwise by `screenAngleDeg`, its picture turns back. */
export function screenAttitude(device: Attitude, screenAngleDeg: number): Attitude {
  'worklet';
  return compose(device, rotationAbout('z', -screenAngleDeg));
}

import { EARTH_RADIUS_METRES, RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';

/** A place in metres from the centre of the Earth, between which distances need no trigonometry. */
export interface SpacePoint {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export function spacePoint({ lat, lon }: Place): SpacePoint {
  const fromAxis = EARTH_RADIUS_METRES * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: fromAxis * Math.cos(lon * RADIANS_PER_DEGREE),
    y: fromAxis * Math.sin(lon * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_METRES * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Straight through the ground, so no route is shorter. */
export function chordMetres(from: SpacePoint, to: SpacePoint): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

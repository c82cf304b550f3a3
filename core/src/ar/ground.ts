import { EARTH_RADIUS_METRES, RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';

/** A point on the flat ground of a scene, in metres from its origin. */
export interface Spot {
  readonly east: number;
  readonly north: number;
}

/** Drops a place onto the plane that touches the Earth at `origin`, which keeps its bearing exact at any distance. */
export function spotOf(origin: Place, { lat, lon }: Place): Spot {
  'worklet';
  const from = origin.lat * RADIANS_PER_DEGREE;
  const to = lat * RADIANS_PER_DEGREE;
  const across = (lon - origin.lon) * RADIANS_PER_DEGREE;
  return {
    east: EARTH_RADIUS_METRES * Math.cos(to) * Math.sin(across),
    north: EARTH_RADIUS_METRES * (Math.cos(from) * Math.sin(to) - Math.sin(from) * Math.cos(to) * Math.cos(across)),
  };
}

/** The spot that is `metres` to the right of `spot`, for someone going the way from `from` to `to`. */
export function beside(spot: Spot, from: Spot, to: Spot, metres: number): Spot {
  'worklet';
  const share = metres / (Math.hypot(to.east - from.east, to.north - from.north) || 1);
  return { east: spot.east + (to.north - from.north) * share, north: spot.north - (to.east - from.east) * share };
}

export function partWay(from: Spot, to: Spot, share: number): Spot {
  'worklet';
  return { east: from.east + (to.east - from.east) * share, north: from.north + (to.north - from.north) * share };
}

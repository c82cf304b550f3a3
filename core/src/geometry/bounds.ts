import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Place } from './place.ts';

/** A box on the ground, in degrees. */
export interface Bounds {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

export function boundsAround({ lat, lon }: Place, radiusMetres: number): Bounds {
  const up = radiusMetres / METRES_PER_DEGREE;
  const across = up / Math.cos(lat * RADIANS_PER_DEGREE);
  return { south: lat - up, west: lon - across, north: lat + up, east: lon + across };
}

export function contains({ south, west, north, east }: Bounds, { lat, lon }: Place): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

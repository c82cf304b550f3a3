/** A point on the ground, in WGS84 degrees. */
export interface Place {
  readonly lat: number;
  readonly lon: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const EARTH_RADIUS_METRES = 6_371_008.8;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;
export const METRES_PER_MILE = 1609.344;

/** Great-circle distance, by the haversine formula. */
export function distanceMetres(from: Place, to: Place): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(north * north + shrink * east * east)));
}

/** The direction in which to set off, clockwise from true north: 0 ≤ bearing < 360. */
export function bearingDeg(from: Place, to: Place): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const across = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(across) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

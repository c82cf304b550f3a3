import { verticesOf } from '../geometry/path.ts';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';
import type { TrackLines } from '../track/track-lines.ts';
import { spotOf, type Spot } from './ground.ts';

/** Further off, track lies within a fifth of a degree of the horizon. */
const REACH_METRES = 1500;

/** The lines around the origin of a scene. */
export function nearbyTrack(track: TrackLines, origin: Place): Spot[][] {
  const { lat, lon } = origin;
  const up = REACH_METRES / METRES_PER_DEGREE;
  const across = up / Math.cos(lat * RADIANS_PER_DEGREE);
  return track
    .within({ south: lat - up, west: lon - across, north: lat + up, east: lon + across })
    .map((path) => verticesOf(path).map((place) => spotOf(origin, place)));
}

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';
import type { Point } from './plane.ts';

/** Web Mercator, in which the world is a square of side 1. It keeps angles, so a bearing can be drawn as it is. */
export function toWorld({ lat, lon }: Place): Point {
  'worklet';
  return { x: 0.5 + lon / 360, y: 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

export function toPlace({ x, y }: Point): Place {
  return { lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

/** The side of the world in screen points. Zoom levels are those of any tiled web map. */
export function worldPoints(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

export function metresPerPoint(at: Point, zoom: number): number {
  'worklet';
  return (360 * METRES_PER_DEGREE) / Math.cosh((0.5 - at.y) * 2 * Math.PI) / worldPoints(zoom);
}

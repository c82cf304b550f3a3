import { encodePath, pathThrough } from '@train-times/core/geometry/path';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Place } from '@train-times/core/geometry/place';
import { TrackLines } from '@train-times/core/track/track-lines';
import simplify from 'simplify-js';

export type Line = readonly Place[];

export const keyOf = ({ lat, lon }: Place) => `${lat},${lon}`;
export const encodeLine = (line: Line) => encodePath(pathThrough(line));
export const indexLines = (lines: readonly Line[]) => new TrackLines(lines.map(pathThrough));

/** Leaves out the vertices that a line can do without while it stays within the tolerance. */
export function simplifyLine(line: Line, toleranceMetres: number): Place[] {
  // A degree of longitude is longest at the line's southern end, so that scale never understates an error.
  const southLat = line.reduce((least, { lat }) => Math.min(least, lat), Infinity);
  const shrink = Math.cos(southLat * RADIANS_PER_DEGREE);
  const points = line.map((place) => ({ x: place.lon * shrink, y: place.lat, place }));
  return (simplify(points, toleranceMetres / METRES_PER_DEGREE, true) as typeof points).map(({ place }) => place);
}

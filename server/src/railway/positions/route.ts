import type { FeedAnswer } from '@train-times/core/api/common';
import type { RouteAnswer } from '@train-times/core/api/positions';
import { coursesOf, isVisited, trackBetween, type Geography } from '@train-times/core/estimate/course';
import { encodePath } from '@train-times/core/geometry/path';
import type { Run } from '@train-times/core/railway/run';

/** The track that a train and its portions run over, and where they call. */
export function routeOf(run: Run, geography: Geography): Omit<RouteAnswer, keyof FeedAnswer> {
  const parts = [run, ...run.portions.filter(({ kind, isCancelled }) => kind !== 'links' && !isCancelled)];
  const calls = new Map<string, RouteAnswer['calls'][number]>();
  for (const point of parts.flatMap(({ points }) => points)) {
    const place = geography.placeOf(point);
    if (point.kind !== 'call' || !point.crs || !place || !isVisited(point)) continue;
    calls.set(point.crs, { stationId: point.crs, name: point.name, lat: place.lat, lon: place.lon });
  }
  const courses = parts.flatMap((part) => coursesOf(part, geography));
  return { paths: courses.map((course) => encodePath(trackBetween(course, 0, Infinity))), calls: [...calls.values()] };
}

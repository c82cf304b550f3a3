import type { Call } from '@train-times/core/railway/run';
import { SECOND_MS, type Clock } from '@train-times/core/time/instant';
import { FeedUnavailable } from '../../feeds/feed-unavailable.ts';
import type { RailSource, Sourced } from '../source.ts';

export const CENSUS_EVERY_MS = 10 * SECOND_MS;

/** Lists every running train, afresh only now and then. There is always news of one, so no answer would otherwise last. */
export function createCensus(
  rail: Pick<RailSource, 'runningTrains'>,
  clock: Clock,
): () => Promise<Sourced<readonly Call[]>> {
  let trains: Sourced<readonly Call[]> | null = null;
  let takenIn = NaN;
  return () => {
    const period = Math.floor(clock.now() / CENSUS_EVERY_MS);
    if (!trains || trains.stale || period !== takenIn) [trains, takenIn] = [rail.runningTrains(), period];
    return trains ? Promise.resolve(trains) : Promise.reject(new FeedUnavailable('only the stream knows every train'));
  };
}

import type { Call } from '@train-times/core/railway/run';
import { SECOND_MS, type Clock } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import { FeedUnavailable } from '../../feeds/feed-unavailable.ts';
import type { RailSource, Sourced } from '../source.ts';

export const CENSUS_EVERY_MS = 10 * SECOND_MS;

type RunningTrains = Sourced<readonly Call[]>;

/** Lists every running train, afresh only now and then. There is always news of one, so no answer would otherwise last. */
export function createCensus(rail: Pick<RailSource, 'runningTrains'>, clock: Clock): () => Promise<RunningTrains> {
  const trainsByInterval = new LRUCache<number, RunningTrains>({
    max: 1,
    // A listing that runs into the next interval still resolves for its callers.
    ignoreFetchAbort: true,
    async fetchMethod() {
      const trains = await rail.runningTrains();
      if (!trains) throw new FeedUnavailable('only the stream knows every train');
      return trains;
    },
  });
  return () => trainsByInterval.forceFetch(Math.floor(clock.now() / CENSUS_EVERY_MS));
}

import { MINUTE_MS, SECOND_MS, type Clock } from '@train-times/core/time/instant';
import type { Sourced } from '../../railway/source.ts';
import type { Prediction } from '../../underground/prediction.ts';
import { FeedCache } from '../feed-cache.ts';
import { FeedUnavailable } from '../feed-unavailable.ts';
import { parseArrivals, type Arrivals } from './parse-arrivals.ts';
import type { TflTransport } from './transport.ts';

/** Just under both TfL's own caching and the app's refresh, which are 30 seconds. */
const FRESH_MS = 25 * SECOND_MS;
/** TfL's caches hold an answer for up to a minute and a half. One much older shows that its predictions have stopped. */
const FROZEN_MS = 3 * MINUTE_MS;
/** Every stop and every line. */
const MAX_ENTRIES = 300;

/** TfL's predictions, fetched on demand. With nothing fresh or remembered, it throws `FeedUnavailable`. */
export class TflArrivals {
  private readonly tfl: TflTransport | null;
  private readonly clock: Clock;
  private readonly cache: FeedCache<Arrivals>;

  constructor(tfl: TflTransport | null, clock: Clock) {
    this.tfl = tfl;
    this.clock = clock;
    this.cache = new FeedCache({ clock, maxEntries: MAX_ENTRIES });
  }

  atStop(stopId: string, deadline?: AbortSignal): Promise<Sourced<readonly Prediction[]>> {
    return this.get(`/StopPoint/${stopId}/Arrivals`, stopId, deadline);
  }

  onLine(lineId: string): Promise<Sourced<readonly Prediction[]>> {
    return this.get(`/Line/${lineId}/Arrivals`);
  }

  private async get(path: string, stopId?: string, deadline?: AbortSignal) {
    const { tfl, clock } = this;
    if (!tfl) throw new FeedUnavailable('the Underground feed is off');
    const { value, stale, generatedAt } = await this.cache.get(path, {
      isFresh: (ageMs) => ageMs < FRESH_MS,
      load: () => tfl.get({ path }, (json) => parseArrivals(json, clock.now(), stopId)),
      deadline,
    });
    return generatedAt - value.predictedAt > FROZEN_MS
      ? { value: value.predictions, stale: true, generatedAt: value.predictedAt }
      : { value: value.predictions, stale, generatedAt };
  }
}

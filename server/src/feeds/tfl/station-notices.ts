import { isoInstant, type RichText } from '@train-times/core/api/common';
import { MINUTE_MS, SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import * as z from 'zod';
import { FeedCache } from '../feed-cache.ts';
import { nullIfUnavailable } from '../feed-unavailable.ts';
import type { TflTransport } from './transport.ts';

const PATH = '/StopPoint/Mode/tube/Disruption';
const REFRESH_MS = 2 * MINUTE_MS;
/** The longest that a download of notices may delay a board. */
const TIMEOUT_MS = SECOND_MS;

/** TfL writes an unset date as the year 1. */
const optionalInstant = isoInstant.transform(Date.parse).pipe(z.number().positive()).nullable().catch(null);

const stationNotice = z.object({
  stationAtcoCode: z.string(),
  description: z.string().trim().min(1),
  type: z.string().catch(''),
  fromDate: optionalInstant,
  toDate: optionalInstant,
});
type StationNotice = z.infer<typeof stationNotice>;

const isClosure = ({ type }: StationNotice) => /closure/i.test(type);

const isActive = ({ fromDate, toDate }: StationNotice, now: Instant) =>
  (fromDate ?? now) <= now && now <= (toDate ?? now);

/** Drops invalid rows. Sorts closures first and then newest first, since a board previews only its first notice. */
function parseNotices(json: unknown): StationNotice[] {
  const rows = stationNotice.nullable().catch(null).array().parse(json);
  return rows
    .filter((row) => row !== null)
    .sort((a, b) => Number(isClosure(b)) - Number(isClosure(a)) || (b.fromDate ?? 0) - (a.fromDate ?? 0));
}

export function fetchStationNotices(tfl: TflTransport): Promise<StationNotice[]> {
  return tfl.get({ path: PATH }, parseNotices);
}

/** TfL's notices for single stations, such as closures and lift faults. One download covers every station. */
export class TflStationNotices {
  private readonly tfl: TflTransport | null;
  private readonly clock: Clock;
  private readonly cache: FeedCache<StationNotice[]>;

  constructor(tfl: TflTransport | null, clock: Clock) {
    this.tfl = tfl;
    this.clock = clock;
    this.cache = new FeedCache({ clock, maxEntries: 1 });
  }

  /** The notices now active at `stopId`. Empty if the feed is off, slow or failing. */
  async getMessages(stopId: string): Promise<RichText[]> {
    const lookup = {
      isFresh: (ageMs: number) => ageMs < REFRESH_MS,
      load: () => this.downloadNotices(),
      deadline: AbortSignal.timeout(TIMEOUT_MS),
    };
    const notices = (await this.cache.get(PATH, lookup).catch(nullIfUnavailable))?.value ?? [];
    const descriptions = notices
      .filter((notice) => notice.stationAtcoCode === stopId && isActive(notice, this.clock.now()))
      .map(({ description }) => description);
    return [...new Set(descriptions)].map((text) => [{ kind: 'paragraph', spans: [{ text }] }]);
  }

  /** A failure is cached as an empty list, so that retries do not spend the call allowance that arrivals need. */
  private async downloadNotices(): Promise<StationNotice[]> {
    if (!this.tfl) return [];
    return (await fetchStationNotices(this.tfl).catch(nullIfUnavailable)) ?? [];
  }
}

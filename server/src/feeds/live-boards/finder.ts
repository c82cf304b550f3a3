import type { Call } from '@train-times/core/railway/run';
import { formatServiceId, NO_CODE, type ServiceRef } from '@train-times/core/railway/service-id';
import { plannedAt, pointOf, reaching } from '@train-times/core/railway/timings';
import { HOUR_MS, MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import type { FeedCache } from '../feed-cache.ts';
import { FeedUnavailable, nullIfUnavailable, nullIfUnknown } from '../feed-unavailable.ts';
import { MAX_WINDOW_MINUTES, type Darwin } from './darwin.ts';
import { IMMINENT_REFRESH_MS } from './freshness.ts';
import type { Handle, News } from './parse.ts';
import type { Sighting, Sightings } from './sightings.ts';
import { boardsOf, lastCrsOf, nextBoards, rowOf } from './whereabouts.ts';

const MAX_CACHED_SEARCHES = 1000;
const REACH_MS = MAX_WINDOW_MINUTES * MINUTE_MS;
/** A sleeper's. */
const LONGEST_LEG_MS = 8 * HOUR_MS;
/** How many look-alike trains are asked where they have been. */
const MAX_CANDIDATES = 3;

/** All that has been heard of one service. */
export interface KnownService extends News {
  readonly call: Call;
  /** Its handle at whichever station it was last found. Null once it has left there. */
  readonly handle: Handle | null;
}

export const knownFrom = ({ call, hasOrigin, generatedAt, darwinId, bookedAt }: Sighting): KnownService => {
  return { call, hasOrigin, generatedAt, handle: pointOf(call).departure?.actual ? null : { darwinId, bookedAt } };
};

/** Looks for single trains on the boards. */
export class Finder {
  private readonly darwin: Darwin;
  private readonly sightings: Sightings;
  private readonly searches: FeedCache<Sighting[]>;

  constructor(darwin: Darwin, sightings: Sightings) {
    this.darwin = darwin;
    this.sightings = sightings;
    this.searches = darwin.createCache(MAX_CACHED_SEARCHES);
  }

  /** Finds a service from its id alone: on its station's board, on that board's past, or on its next call's board. */
  async find(ref: ServiceRef): Promise<KnownService | null> {
    const { crs, bookedAt, lastCrs } = ref;
    const sighted = () => {
      const row = this.sightings.find(crs, formatServiceId(ref));
      return row && knownFrom(row);
    };
    const now = this.darwin.clock.now();
    if (sighted() || bookedAt > now + 2 * REACH_MS || bookedAt < now - LONGEST_LEG_MS) return sighted();

    await this.search(crs, Math.max(bookedAt, now), lastCrs);
    if (sighted() || bookedAt > now) return sighted();
    await this.lookBack(crs, bookedAt, lastCrs);
    return sighted() ?? this.findAtNextCall(ref);
  }

  /** Finds a known train whose handle has expired. */
  async findAgain(known: Call): Promise<Sighting | null> {
    const own = this.sightings.find(pointOf(known).crs!, known.serviceId);
    if (own && Math.abs(this.darwin.clock.now() - own.seenAt) < IMMINENT_REFRESH_MS) return own;
    // A row ahead of the train has no reports of its own. It is the better find only for the details that it leads to.
    if (this.darwin.hasDetails) return (await this.findAhead(known)) ?? this.findBehind(known);
    return (await this.findBehind(known)) ?? this.findAhead(known);
  }

  /** Trains that have left since `from`. Not every key may look back, so a refusal is as good as none. */
  async lookBack(crs: string, from: Instant, toCrs: string | null): Promise<Sighting[]> {
    return (await this.search(crs, from, toCrs).catch(nullIfUnavailable)) ?? [];
  }

  /** Finds a known train on the past board of its earliest call that the feed still lists. */
  async findBehind(known: Call): Promise<Sighting | null> {
    const earliest = this.darwin.clock.now() - REACH_MS;
    const point = boardsOf(known).find((each) => plannedAt(reaching(each)) > earliest);
    if (!point) return null;
    return rowOf(known, point, await this.lookBack(point.crs!, plannedAt(reaching(point)), lastCrsOf(known)));
  }

  private async findAhead(known: Call): Promise<Sighting | null> {
    const now = this.darwin.clock.now();
    for (const point of nextBoards(known, now)) {
      const rows = await this.search(point.crs!, Math.max(plannedAt(reaching(point)), now), lastCrsOf(known));
      const row = rowOf(known, point, rows);
      if (row) return row;
    }
    return null;
  }

  /** A row does not say where its train has been, so each likely one is asked. */
  private async findAtNextCall(ref: ServiceRef): Promise<KnownService | null> {
    if (ref.nextCrs === ref.lastCrs || ref.nextCrs === NO_CODE) return null;
    const rows = await this.search(ref.nextCrs, this.darwin.clock.now(), ref.lastCrs);
    const candidates = rows.filter(
      ({ bookedAt, call: { run } }) =>
        bookedAt >= ref.bookedAt && run.operatorCode === ref.operatorCode && run.points.at(-1)!.crs === ref.lastCrs,
    );
    for (const { darwinId, bookedAt } of candidates.slice(0, MAX_CANDIDATES)) {
      const handle = { darwinId, bookedAt };
      const news = await this.darwin.details(handle);
      const points = news?.call.run.points ?? [];
      const index = points.findIndex(({ crs, departure }) => crs === ref.crs && departure?.booked === ref.bookedAt);
      if (news && index >= 0)
        return { ...news, handle, call: { ...news.call, serviceId: formatServiceId(ref), index } };
    }
    return null;
  }

  /** One page, narrowed to the trains for `toCrs` so that the cap does not hide the one that is wanted. */
  private async search(crs: string, from: Instant, toCrs: string | null): Promise<Sighting[]> {
    const minutesAhead = Math.floor((from - this.darwin.clock.now()) / MINUTE_MS);
    // A minute early, in case the feed's clock is ahead of ours.
    const timeOffset = Math.abs(minutesAhead) <= 1 ? 0 : minutesAhead - 1;
    const filterCrs = toCrs && toCrs !== crs && toCrs !== NO_CODE ? toCrs : undefined;
    const query = { crs, filterCrs, timeOffset, timeWindow: MAX_WINDOW_MINUTES };
    const { value, stale } = await this.searches.get(JSON.stringify(query), {
      isFresh: (ageMs) => ageMs < IMMINENT_REFRESH_MS,
      load: async () => {
        const board = await this.darwin.board('GetDepBoardWithDetails', query).catch(nullIfUnknown);
        return board ? this.sightings.note(crs, board.rows) : [];
      },
    });
    if (stale) throw new FeedUnavailable('the train could not be looked for');
    return value;
  }
}

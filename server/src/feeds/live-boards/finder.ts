import type { Call, Run, TimingPoint } from '@train-times/core/railway/run';
import { formatServiceId, NO_CODE, type ServiceRef } from '@train-times/core/railway/service-id';
import { isReported, knownAt, leaving, plannedAt, pointOf, reaching } from '@train-times/core/railway/timings';
import { HOUR_MS, MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import type { FeedCache } from '../feed-cache.ts';
import { FeedUnavailable, nullIfUnavailable, nullIfUnknown } from '../feed-unavailable.ts';
import { MAX_WINDOW_MINUTES, type Darwin } from './darwin.ts';
import { IMMINENT_REFRESH_MS } from './freshness.ts';
import { isSameCall } from './merge.ts';
import type { Handle, News } from './parse.ts';
import type { Sighting, Sightings } from './sightings.ts';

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
  const hasLeft = call.index === 0 && call.run.points.some(isReported);
  return { call, hasOrigin, generatedAt, handle: hasLeft ? null : { darwinId, bookedAt } };
};

const endOf = ({ operatorCode, points }: Run) => {
  const last = points.at(-1)!;
  return `${operatorCode} ${last.name} ${plannedAt(reaching(last))}`;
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

  /** Finds a known train whose Darwin id has expired. */
  async findAgain(known: Call): Promise<Sighting | null> {
    const { run, index, serviceId } = known;
    const now = this.darwin.clock.now();
    const own = this.sightings.find(pointOf(known).crs!, serviceId);
    if (own && Math.abs(now - own.seenAt) < IMMINENT_REFRESH_MS) return own;

    const lastCrs = run.points.at(-1)!.crs;
    const pick = (rows: readonly Sighting[], point: TimingPoint) =>
      point === pointOf(known)
        ? rows.find(({ call }) => call.serviceId === serviceId)
        : rows.find(({ call }) => endOf(call.run) === endOf(run) && isSameCall(pointOf(call), point));

    // The last call is on no departure board.
    const boards = [pointOf(known), ...run.points.slice(index + 1, -1).filter((p) => p.crs && !p.isCancelled)];
    const lastReportedIndex = run.points.findLastIndex(isReported);
    const unpassed = boards.filter(
      (point) => run.points.indexOf(point) >= lastReportedIndex && !point.departure?.actual,
    );
    // Where every forecast has run out, the train may still be out there, running late.
    const due = unpassed.filter((point) => (knownAt(leaving(point)) ?? now) >= now - MINUTE_MS);
    for (const point of due.length > 0 ? due.slice(0, 2) : unpassed.slice(-1)) {
      const row = pick(await this.search(point.crs!, Math.max(plannedAt(reaching(point)), now), lastCrs), point);
      if (row) return row;
    }

    const passed = boards.find((point) => plannedAt(reaching(point)) > now - REACH_MS);
    if (!passed) return null;
    return pick(await this.lookBack(passed.crs!, plannedAt(reaching(passed)), lastCrs), passed) ?? null;
  }

  /** Trains that have left since `from`. Not every key may look back, so a refusal is as good as none. */
  async lookBack(crs: string, from: Instant, toCrs: string | null): Promise<Sighting[]> {
    return (await this.search(crs, from, toCrs).catch(nullIfUnavailable)) ?? [];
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

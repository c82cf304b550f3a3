import type { Call } from '@train-times/core/railway/run';
import { formatServiceId, type ServiceRef } from '@train-times/core/railway/service-id';
import { isReported, likelyAt, reaching } from '@train-times/core/railway/timings';
import type { Instant } from '@train-times/core/time/instant';
import type { Sourced } from '../../railway/source.ts';
import type { FeedCache } from '../feed-cache.ts';
import { FeedUnavailable, nullIfUnavailable } from '../feed-unavailable.ts';
import type { Darwin } from './darwin.ts';
import { knownFrom, type Finder, type KnownService } from './finder.ts';
import { IMMINENT_REFRESH_MS, SOON_REFRESH_MS, stamped } from './freshness.ts';
import { mergeNews } from './merge.ts';

const MAX_FOLLOWED = 10_000;

interface Followed extends KnownService {
  /** Service details failed, so its earlier calls are old or missing. */
  readonly lacksDetails?: boolean;
}

const listDivisions = ({ run, index }: Call) =>
  run.portions.filter(({ kind, atIndex, isCancelled }) => kind === 'divides' && atIndex > index && !isCancelled);

/** True from the last call before a division, since the next board to be asked is then the dividing station's. */
function isAtOrPastDivision(call: Call, now: Instant): boolean {
  return listDivisions(call).some(({ atIndex }) => {
    const previousCall = call.run.points.slice(0, atIndex).findLast(({ isCancelled }) => !isCancelled);
    return previousCall !== undefined && likelyAt(reaching(previousCall)) <= now;
  });
}

const hasFinished = ({ call }: Followed) =>
  call.index < call.run.points.length - 1 &&
  [call.run, ...listDivisions(call)].every(({ points }) => isReported(points.at(-1)!));

function judged(followed: Sourced<Followed>): Sourced<Followed> {
  const { value } = followed;
  if (hasFinished(value)) return { ...followed, stale: false };
  if (!value.call.run.isLive) return { ...followed, generatedAt: value.generatedAt };
  return stamped({ ...followed, stale: followed.stale || value.lacksDetails === true }, value.generatedAt);
}

/** Keeps whole services up to date from station to station, as one Darwin id after another expires. */
export class Follower {
  private readonly darwin: Darwin;
  private readonly finder: Finder;
  private readonly followed: FeedCache<Followed>;

  constructor(darwin: Darwin, finder: Finder) {
    this.darwin = darwin;
    this.finder = finder;
    this.followed = darwin.createCache(MAX_FOLLOWED);
  }

  async open(ref: ServiceRef): Promise<Sourced<Followed> | null> {
    const last = this.followed.last(formatServiceId(ref))?.value;
    const start = last ?? (await this.finder.find(ref));
    return start && this.follow(start, last?.lacksDetails ? 0 : IMMINENT_REFRESH_MS);
  }

  /** The service, no older than `maxAgeMs` if the feed allows. `start` is what is known if it is new to us. */
  async follow(start: Followed, maxAgeMs: number): Promise<Sourced<Followed>> {
    const followed = await this.followed
      .get(start.call.serviceId, {
        isFresh: (ageMs, { call }) => ageMs < (call.run.isLive ? maxAgeMs : SOON_REFRESH_MS),
        load: (previous) => this.refresh(previous ?? start),
      })
      .catch(nullIfUnavailable);
    return followed ? judged(followed) : this.recall(start);
  }

  /** The last that was heard, without asking the feed. */
  recall(start: Followed): Sourced<Followed> {
    const value = this.followed.last(start.call.serviceId)?.value ?? start;
    return { value, stale: true, generatedAt: value.generatedAt };
  }

  private async refresh(known: Followed): Promise<Followed> {
    if (hasFinished(known)) return known;
    const divided = await this.refreshAfterDivision(known);
    if (divided) return divided;
    // How the feed refuses an expired id is not documented, so any failure sends us to the boards.
    const detailed = await this.withDetails(known);
    if (detailed && !detailed.lacksDetails) return detailed;

    const row = await this.finder.findAgain(known.call);
    const call = row && mergeNews(known.call, row.call);
    if (!row || !call) return { ...known, call: { ...known.call, run: { ...known.call.run, isLive: false } } };

    const sighted = { ...knownFrom(row), call, hasOrigin: known.hasOrigin };
    const wasJustAsked = sighted.handle !== null && row.darwinId === known.handle?.darwinId;
    if (wasJustAsked) return { ...sighted, lacksDetails: detailed !== null };
    return (await this.withDetails(sighted)) ?? sighted;
  }

  /**
   * Stations from a division onwards omit the other portion, but the past board of an earlier station reports both.
   * Returns null before the division, or if no such board lists the train.
   */
  private async refreshAfterDivision(known: Followed): Promise<Followed | null> {
    if (!isAtOrPastDivision(known.call, this.darwin.clock.now())) return null;
    const row = await this.finder.findBehind(known.call);
    if (!row || listDivisions(row.call).length === 0) return null;
    const call = mergeNews(known.call, row.call);
    return call && { ...knownFrom(row), call, hasOrigin: known.hasOrigin };
  }

  /** Null where the feed has no details under the service's handle. */
  private async withDetails(known: Followed): Promise<Followed | null> {
    const { handle } = known;
    if (!handle) return null;
    try {
      const news = await this.darwin.details(handle);
      const call = news && mergeNews(known.call, news.call);
      return news && call && { ...news, call, handle };
    } catch (error) {
      if (error instanceof FeedUnavailable) return { ...known, lacksDetails: true };
      throw error;
    }
  }
}

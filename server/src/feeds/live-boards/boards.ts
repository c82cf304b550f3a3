import type { RichText } from '@train-times/core/api/common';
import { HOUR_MS, type Instant } from '@train-times/core/time/instant';
import type { Sourced } from '../../railway/source.ts';
import type { FeedCache } from '../feed-cache.ts';
import { nullIfUnavailable } from '../feed-unavailable.ts';
import { FEED_TIMEOUT_MS } from '../feed.ts';
import type { Darwin } from './darwin.ts';
import { IMMINENT_REFRESH_MS, refreshMs, SOON_REFRESH_MS, stamped } from './freshness.ts';
import { fetchDetailedPage, fetchPlainPage, type Page, type PageQuery } from './pages.ts';
import { rowKey, type Sighting, type Sightings } from './sightings.ts';

export const BOARD_MS = 2 * HOUR_MS;
const MAX_CACHED_PAGES = 10_000;
/** Twice what the busiest station needs at ten rows a page. */
const MAX_PAGES_PER_BOARD = 80;

export interface Listing {
  /** In booked order. */
  readonly rows: readonly Sighting[];
  readonly messages: readonly RichText[];
  /** Where the list ends, if the later pages could not be had. */
  readonly listedUntil?: Instant;
}

/** Pages overlap. The earlier one is the fresher, and a train that it no longer lists has gone. */
function mergeRows(pages: readonly Page<Sighting>[], horizon: Instant): Sighting[] {
  const rows = new Map<string, Sighting>();
  let listedUntil = -Infinity;
  for (const page of pages) {
    for (const row of page.rows) {
      if (row.bookedAt >= listedUntil && row.bookedAt <= horizon && !rows.has(rowKey(row))) rows.set(rowKey(row), row);
    }
    listedUntil = page.until;
  }
  return [...rows.values()].sort((a, b) => a.bookedAt - b.bookedAt);
}

/** Whether a page that was fetched earlier carries on from `from` with no gap. */
const carriesOn = (page: Page, from: Instant) => page.from === from || (page.from < from && from < page.until);

/** Station boards of any length, put together from pages that each keep their own age. */
export class Boards {
  private readonly darwin: Darwin;
  private readonly sightings: Sightings;
  private readonly pages: FeedCache<Page<Sighting>>;

  constructor(darwin: Darwin, sightings: Sightings) {
    this.darwin = darwin;
    this.sightings = sightings;
    this.pages = darwin.createCache(MAX_CACHED_PAGES);
  }

  /** Pages until `aheadMs` is covered. The list runs on as far as those pages do, up to two hours. */
  async list(crs: string, aheadMs: number): Promise<Sourced<Listing>> {
    const deadline = AbortSignal.timeout(FEED_TIMEOUT_MS);
    const first = await this.pages.get(crs, {
      isFresh: (ageMs) => ageMs < IMMINENT_REFRESH_MS,
      load: () => this.load(fetchDetailedPage, { crs, from: -Infinity, feedNow: this.darwin.clock.now() }),
      deadline,
    });
    const { generatedAt, messages } = first.value;

    const pages = [first.value];
    let { stale, value: last } = first;
    while (last.until <= generatedAt + aheadMs && pages.length < MAX_PAGES_PER_BOARD) {
      const key = `${crs} ${pages.length} ${last.isChoked ? 'plain' : 'detailed'}`;
      const query = { crs, from: last.until, feedNow: generatedAt + this.darwin.clock.now() - first.generatedAt };
      // Once the feed has failed, or the budget is short, what is remembered will have to do.
      const next = stale ? this.pages.last(key) : await this.laterPage(key, query, last.isChoked, deadline);
      if (!next || !carriesOn(next.value, query.from)) break;
      stale ||= next.stale;
      last = next.value;
      pages.push(last);
    }

    const listing = { rows: mergeRows(pages, generatedAt + BOARD_MS), messages };
    const isWhole = last.until > generatedAt + aheadMs;
    const value = isWhole ? listing : { ...listing, listedUntil: last.until };
    return stamped({ ...first, value, stale: stale || !isWhole }, generatedAt);
  }

  private laterPage(key: string, query: PageQuery, isPlain: boolean, deadline: AbortSignal) {
    const maxAgeMs = Math.max(refreshMs(query.from - query.feedNow), isPlain ? SOON_REFRESH_MS : 0);
    return this.pages
      .get(key, {
        isFresh: (ageMs, page) => ageMs < maxAgeMs && carriesOn(page, query.from),
        load: () => this.load(isPlain ? fetchPlainPage : fetchDetailedPage, query),
        deadline,
      })
      .catch(nullIfUnavailable);
  }

  private async load(fetchPage: typeof fetchDetailedPage, query: PageQuery): Promise<Page<Sighting>> {
    const page = await fetchPage(this.darwin, query);
    return { ...page, rows: this.sightings.note(query.crs, page.rows) };
  }
}

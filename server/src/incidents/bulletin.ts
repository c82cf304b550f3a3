import { RECENT_LIST_MS } from '@train-times/core/api/incidents';
import { SECOND_MS, type Clock } from '@train-times/core/time/instant';
import { FeedCache } from '../feeds/feed-cache.ts';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';
import type { Sourced } from '../railway/source.ts';

const KEY = 'list';
/** How long a caller waits for a download when the cached list is recent, or when the previous download failed. */
const SHORT_TIMEOUT_MS = SECOND_MS;

interface Options<T> {
  readonly clock: Clock;
  readonly refreshMs: number;
  /** Null for a feed that is off. */
  readonly download: (() => Promise<T>) | null;
}

/** A feed that is one list, downloaded whole. A download that outlasts its caller's timeout still fills the cache. */
export class Bulletin<T> {
  readonly isOff: boolean;
  private readonly options: Options<T>;
  private readonly cache: FeedCache<T>;
  private isFailing = false;

  constructor(options: Options<T>) {
    this.isOff = options.download === null;
    this.options = options;
    this.cache = new FeedCache({ clock: options.clock, maxEntries: 1 });
  }

  async read(): Promise<Sourced<T>> {
    const { download, clock, refreshMs } = this.options;
    if (!download) throw new FeedUnavailable('the feed is off');
    const last = this.cache.last(KEY);
    const isRecent = last !== null && Math.abs(clock.now() - last.generatedAt) <= RECENT_LIST_MS;
    const latest = await this.cache.get(KEY, {
      isFresh: (ageMs) => ageMs < refreshMs,
      load: () => this.load(download),
      deadline: isRecent || this.isFailing ? AbortSignal.timeout(SHORT_TIMEOUT_MS) : undefined,
    });
    return isRecent ? { ...latest, stale: this.isFailing } : latest;
  }

  private async load(download: () => Promise<T>): Promise<T> {
    try {
      const list = await download();
      this.isFailing = false;
      return list;
    } catch (error) {
      this.isFailing = true;
      throw error;
    }
  }
}

import { RECENT_LIST_MS } from '@train-times/core/api/incidents';
import { SECOND_MS, type Clock } from '@train-times/core/time/instant';
import { FeedCache } from '../feeds/feed-cache.ts';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';
import type { Sourced } from '../railway/source.ts';

const KEY = 'list';
/** How long a feed that failed last time may hold up an answer that the others could give. */
const RETRY_WAIT_MS = SECOND_MS;

interface Options<T> {
  readonly clock: Clock;
  readonly refreshMs: number;
  /** Null for a feed that is off. */
  readonly download: (() => Promise<T>) | null;
}

/** A feed that is one list, downloaded whole. While the last list is recent, nobody waits for the next. */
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
    const latest = this.cache.get(KEY, {
      isFresh: (ageMs) => ageMs < refreshMs,
      load: () => this.load(download),
      ...(this.isFailing && { deadline: AbortSignal.timeout(RETRY_WAIT_MS) }),
    });
    if (!last || Math.abs(clock.now() - last.generatedAt) > RECENT_LIST_MS) return latest;
    return { ...last, stale: this.isFailing };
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

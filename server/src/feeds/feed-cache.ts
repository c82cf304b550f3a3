import { HOUR_MS, SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import { addAbortListener } from 'node:events';
import type { Sourced } from '../railway/source.ts';
import { FeedUnavailable } from './feed-unavailable.ts';
import { FEED_TIMEOUT_MS, NO_ANSWER_IN_TIME } from './feed.ts';

/** Past this, an old answer would mislead more than it helped. */
const MAX_STALE_MS = 2 * HOUR_MS;
/** After this many failures in a row, loads are spaced out, so that callers cannot hammer a feed that is down. */
const EAGER_TRIES = 10;
const RETRY_PAUSE_MS = 5 * SECOND_MS;

interface Options {
  readonly clock: Clock;
  readonly maxEntries: number;
  /** Whether an answer that is due a refresh is to be served stale instead, to save the call. */
  readonly shouldMakeDo?: (ageMs: number) => boolean;
}

interface Lookup<T> {
  readonly isFresh: (ageMs: number, value: T) => boolean;
  readonly load: (previous: T | undefined) => Promise<T>;
  /** When to stop waiting, for a caller that makes several look-ups. The load goes on, for whoever asks next. */
  readonly deadline?: AbortSignal;
}

function before<T>(deadline: AbortSignal, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const listener = addAbortListener(deadline, () => reject(new FeedUnavailable(NO_ANSWER_IN_TIME)));
    void work.then(resolve, reject).finally(() => listener[Symbol.dispose]());
  });
}

/**
 * Remembers what a feed said. Callers who ask together share one load. When a load fails they get the last value,
 * marked stale, else `FeedUnavailable`. The next caller tries again.
 */
export class FeedCache<T> {
  private readonly options: Options;
  private readonly entries: LRUCache<string, { value: T; generatedAt: Instant }>;
  private readonly failures: LRUCache<string, { count: number; at: Instant; error: unknown }>;
  private readonly loads = new Map<string, Promise<Sourced<T>>>();

  constructor(options: Options) {
    this.options = options;
    this.entries = new LRUCache({ max: options.maxEntries });
    this.failures = new LRUCache({ max: options.maxEntries });
  }

  async get(key: string, { isFresh, load, deadline }: Lookup<T>): Promise<Sourced<T>> {
    const last = this.last(key);
    if (last) {
      const ageMs = this.ageOf(last.generatedAt);
      if (isFresh(ageMs, last.value)) return { ...last, stale: false };
      if (this.options.shouldMakeDo?.(ageMs)) return last;
    }
    try {
      const loading = this.loads.get(key) ?? this.start(key, () => load(last?.value));
      return await before(deadline ?? AbortSignal.timeout(FEED_TIMEOUT_MS), loading);
    } catch (error) {
      if (last && error instanceof FeedUnavailable) return last;
      throw error;
    }
  }

  /** What is remembered, marked stale, without asking the feed. */
  last(key: string): Sourced<T> | null {
    const entry = this.entries.get(key);
    return entry && this.ageOf(entry.generatedAt) <= MAX_STALE_MS ? { ...entry, stale: true } : null;
  }

  private start(key: string, load: () => Promise<T>): Promise<Sourced<T>> {
    const generatedAt = this.options.clock.now();
    const failure = this.failures.get(key);
    if (failure && failure.count >= EAGER_TRIES && this.ageOf(failure.at) < RETRY_PAUSE_MS) throw failure.error;

    const loading = load()
      .then((value) => {
        this.entries.set(key, { value, generatedAt });
        this.failures.delete(key);
        return { value, generatedAt, stale: false };
      })
      .catch((error: unknown) => {
        this.failures.set(key, { count: (failure?.count ?? 0) + 1, at: generatedAt, error });
        throw error;
      })
      .finally(() => this.loads.delete(key));
    this.loads.set(key, loading);
    return loading;
  }

  /** Counts either way, so that a clock set back leaves nothing fresh for ever. */
  private ageOf(instant: Instant): number {
    return Math.abs(this.options.clock.now() - instant);
  }
}

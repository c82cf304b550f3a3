import { GENERATED_AT_HEADER } from '@train-times/core/api/common';
import { MINUTE_MS, SECOND_MS, toIso, type Clock, type Instant } from '@train-times/core/time/instant';
import type { FastifyReply, onRequestHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';
import type { Sourced } from '../railway/source.ts';
import { PreparedAnswer } from './prepared-answer.ts';
import { createSaturationCheck } from './saturation.ts';

const MAX_BYTES = 256 * 1024 * 1024;
/** Counted for each answer besides its JSON, so that a flood of tiny ones is bounded too. */
const OVERHEAD_BYTES = 2048;
/** How long an answer is sent without asking its source whether anything has changed. */
const MIN_REVALIDATION_INTERVAL_MS = SECOND_MS;
const MAX_REVALIDATION_INTERVAL_MS = 30 * SECOND_MS;
/** Load shedding: a saturated server lengthens the interval until it rebuilds no more than this, instead of queueing. */
const SATURATED_REBUILD_BYTES_PER_MS = 2000;
/** Phones always ask, conditionally. A CDN may answer them for a few seconds. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=5';

/** Must depend only on the request's URL. */
interface Recipe<T> {
  /** Names the answer among those of every route. */
  readonly key: string;
  readonly read: () => Promise<Sourced<T>>;
  /** Makes the answer, but for `stale` and `generatedAt`. */
  readonly present: (value: T, now: Instant) => object | Promise<object>;
  /** How long what `present` made holds good while `read` gives an equal value. */
  readonly reuseMs: number;
  /** Changes whenever there is news for `read`, and is far cheaper to ask. Null where the source cannot tell. */
  readonly revision?: () => number | null;
}

interface Entry extends Pick<Recipe<unknown>, 'reuseMs' | 'revision'> {
  /** Of the request that it was built for. */
  readonly url: string;
  readonly answer: PreparedAnswer;
  readonly source: Sourced<unknown>;
  readonly builtAt: Instant;
  validatedAt: Instant;
  validatedRevision: number | null;
}

const isWithin = (spanMs: number, then: Instant, now: Instant) => now >= then && now - then < spanMs;

/** `generatedAt` moves with every refresh. It stays out of the ETag, and a header brings it with each 304. */
function prepare(body: object, source: Sourced<unknown>): PreparedAnswer {
  const generatedAt = toIso(source.generatedAt);
  const json = JSON.stringify({ ...body, stale: source.stale, generatedAt });
  const substance = json.slice(0, json.lastIndexOf(',"generatedAt":'));
  return new PreparedAnswer(json, { 'cache-control': CACHE_CONTROL, [GENERATED_AT_HEADER]: generatedAt }, substance);
}

/** Keeps the bytes of recent feed answers, so that most requests cost one look-up. */
export class AnswerCache {
  private readonly clock: Clock;
  private readonly isSaturated: () => boolean;
  private readonly pendingRefreshes = new Map<string, Promise<PreparedAnswer>>();
  private readonly entriesByUrl = new Map<string, Entry>();
  private readonly entriesByKey = new LRUCache<string, Entry>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ url, answer }) => url.length + answer.jsonLength + OVERHEAD_BYTES,
    // Only to let go of the runs behind answers that nobody asks for any more.
    ttl: MINUTE_MS,
    ttlAutopurge: true,
    ttlResolution: SECOND_MS,
    dispose: ({ url }) => this.entriesByUrl.delete(url),
    onInsert: (entry) => this.entriesByUrl.set(entry.url, entry),
  });

  constructor(clock: Clock, isSaturated = createSaturationCheck()) {
    this.clock = clock;
    this.isSaturated = isSaturated;
  }

  async send<T>(reply: FastifyReply, recipe: Recipe<T>): Promise<void> {
    const entry = this.entriesByKey.get(recipe.key);
    const answer = entry && this.revalidate(entry) ? entry.answer : await this.refreshOnce(recipe, reply.request.url);
    answer.send(reply);
  }

  /** An `onRequest` hook. It answers a URL that has been served before without parsing its parameters again. */
  readonly sendIfCached: onRequestHookHandler = (request, reply, done) => {
    const entry = request.method === 'GET' && this.entriesByUrl.get(request.url);
    if (entry && this.revalidate(entry)) entry.answer.send(reply);
    else done();
  };

  /** Whether an entry can be sent without reading its source. Never a stale one: its feed may be back. */
  private revalidate(entry: Entry): boolean {
    if (entry.source.stale) return false;
    const now = this.clock.now();
    if (isWithin(this.getRevalidationIntervalMs(), entry.validatedAt, now)) return true;
    const isUnchanged = entry.validatedRevision !== null && entry.validatedRevision === entry.revision?.();
    if (!isUnchanged || !isWithin(entry.reuseMs, entry.builtAt, now)) return false;
    entry.validatedAt = now;
    return true;
  }

  private getRevalidationIntervalMs(): number {
    if (!this.isSaturated()) return MIN_REVALIDATION_INTERVAL_MS;
    const intervalMs = this.entriesByKey.calculatedSize / SATURATED_REBUILD_BYTES_PER_MS;
    return Math.min(MAX_REVALIDATION_INTERVAL_MS, Math.max(MIN_REVALIDATION_INTERVAL_MS, intervalMs));
  }

  /** Concurrent requests for a key share one refresh. */
  private refreshOnce<T>(recipe: Recipe<T>, url: string): Promise<PreparedAnswer> {
    const { key } = recipe;
    const pending =
      this.pendingRefreshes.get(key) ?? this.refresh(recipe, url).finally(() => this.pendingRefreshes.delete(key));
    this.pendingRefreshes.set(key, pending);
    return pending;
  }

  private async refresh<T>({ key, read, present, reuseMs, revision }: Recipe<T>, url: string): Promise<PreparedAnswer> {
    const validatedRevision = revision?.() ?? null;
    const source = await read();
    const now = this.clock.now();
    const old = this.entriesByKey.get(key);
    const isReusable = old && isWithin(reuseMs, old.builtAt, now) && old.source.stale === source.stale;
    // Runs never change, so the comparison stops at each one that is the same object.
    if (isReusable && isDeepStrictEqual(old.source.value, source.value)) {
      old.validatedAt = now;
      old.validatedRevision = validatedRevision;
      return old.answer;
    }
    const answer = prepare(await present(source.value, now), source);
    const entry = { url, answer, source, reuseMs, revision, builtAt: now, validatedAt: now, validatedRevision };
    this.entriesByKey.set(key, entry);
    return answer;
  }
}

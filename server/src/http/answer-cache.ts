import { GENERATED_AT_HEADER } from '@train-times/core/api/common';
import { MINUTE_MS, SECOND_MS, toIso, type Clock, type Instant } from '@train-times/core/time/instant';
import type { FastifyReply, preValidationHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';
import type { Sourced } from '../railway/source.ts';
import { PreparedAnswer } from './prepared-answer.ts';
import { createSaturationCheck } from './saturation.ts';

const MAX_BYTES = 256 * 1024 * 1024;
/** Counted for each answer besides its JSON, so that a flood of tiny ones is bounded too. */
const OVERHEAD_BYTES = 2048;
const RECIPE_BYTES = 512;
/** How long an answer is sent without asking its source whether anything has changed. */
const UNCHECKED_MS = SECOND_MS;
/** Load shedding: a saturated server with this many entries revalidates each one less often, instead of queueing. */
const OVERLOAD = { minEntryCount: 500, uncheckedMs: 30 * SECOND_MS };
/** Phones always ask, conditionally. A CDN may answer them for a few seconds. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=5';

/** Must depend only on the request's URL. */
interface Recipe<T> {
  /** Names the answer among those of every route. */
  readonly key: string;
  readonly read: () => Promise<Sourced<T>>;
  /** Makes the answer, but for `stale` and `generatedAt`. */
  readonly present: (value: T, now: Instant) => object;
  /** How long what `present` made holds good while `read` gives an equal value. */
  readonly reuseMs: number;
  /** Changes whenever there is news for `read`, and is far cheaper to ask. Null where the source cannot tell. */
  readonly revision?: () => number | null;
}

type ReusePolicy = Pick<Recipe<unknown>, 'key' | 'reuseMs' | 'revision'>;

interface Entry {
  readonly answer: PreparedAnswer;
  readonly source: Sourced<unknown>;
  readonly madeAt: Instant;
  checkedAt: Instant;
  revision: number | null;
}

const isWithin = (spanMs: number, then: Instant, now: Instant) => now >= then && now - then < spanMs;

/** `generatedAt` moves with every refresh. It stays out of the ETag, and a header brings it with each 304. */
function prepare(body: object, source: Sourced<unknown>): PreparedAnswer {
  const generatedAt = toIso(source.generatedAt);
  const substance = JSON.stringify({ ...body, stale: source.stale });
  const json = `${substance.slice(0, -1)},"generatedAt":"${generatedAt}"}`;
  return new PreparedAnswer(json, { 'cache-control': CACHE_CONTROL, [GENERATED_AT_HEADER]: generatedAt }, substance);
}

/** Keeps the bytes of recent feed answers, so that most requests cost one look-up. */
export class AnswerCache {
  private readonly clock: Clock;
  private readonly isSaturated: () => boolean;
  private readonly renewals = new Map<string, Promise<PreparedAnswer>>();
  private readonly entries = new LRUCache<string, Entry>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ answer }) => answer.bytes.length + OVERHEAD_BYTES,
    // Only to let go of the runs behind answers that nobody asks for any more.
    ttl: MINUTE_MS,
    ttlAutopurge: true,
    ttlResolution: SECOND_MS,
  });

  private readonly recipesByUrl = new LRUCache<string, ReusePolicy>({
    maxSize: MAX_BYTES / 16,
    sizeCalculation: (_, url) => url.length + RECIPE_BYTES,
  });

  constructor(clock: Clock, isSaturated = createSaturationCheck()) {
    this.clock = clock;
    this.isSaturated = isSaturated;
  }

  async send<T>(reply: FastifyReply, recipe: Recipe<T>): Promise<void> {
    const answer = this.unchanged(recipe) ?? (await this.shareRenewal(recipe));
    this.recipesByUrl.set(reply.request.url, recipe);
    answer.send(reply);
  }

  /** A `preValidation` hook. It answers a URL that has been served before without validating it again. */
  readonly sendIfCached: preValidationHookHandler = (request, reply, done) => {
    const recipe = request.method === 'GET' && this.recipesByUrl.get(request.url);
    const answer = recipe && this.unchanged(recipe);
    if (answer) answer.send(reply);
    else done();
  };

  /** An answer that can be sent without reading its source. Never a stale one: its feed may be back. */
  private unchanged({ key, reuseMs, revision }: ReusePolicy): PreparedAnswer | null {
    const entry = this.entries.get(key);
    if (!entry || entry.source.stale) return null;
    const now = this.clock.now();
    if (isWithin(UNCHECKED_MS, entry.checkedAt, now)) return entry.answer;
    if (this.isOverloaded() && isWithin(OVERLOAD.uncheckedMs, entry.checkedAt, now)) return entry.answer;
    if (entry.revision === null || entry.revision !== revision?.() || !isWithin(reuseMs, entry.madeAt, now))
      return null;
    entry.checkedAt = now;
    return entry.answer;
  }

  private isOverloaded(): boolean {
    return this.entries.size >= OVERLOAD.minEntryCount && this.isSaturated();
  }

  private shareRenewal<T>(recipe: Recipe<T>): Promise<PreparedAnswer> {
    const renewal = this.renewals.get(recipe.key) ?? this.renew(recipe).finally(() => this.renewals.delete(recipe.key));
    this.renewals.set(recipe.key, renewal);
    return renewal;
  }

  private async renew<T>(recipe: Recipe<T>): Promise<PreparedAnswer> {
    const { key, read, present, reuseMs } = recipe;
    const revision = recipe.revision?.() ?? null;
    const source = await read();
    const now = this.clock.now();
    const old = this.entries.get(key);
    const isReusable = old && isWithin(reuseMs, old.madeAt, now) && old.source.stale === source.stale;
    // Runs never change, so the comparison stops at each one that is the same object.
    if (isReusable && isDeepStrictEqual(old.source.value, source.value)) {
      old.checkedAt = now;
      old.revision = revision;
      return old.answer;
    }
    const answer = prepare(present(source.value, now), source);
    this.entries.set(key, { answer, source, madeAt: now, checkedAt: now, revision });
    return answer;
  }
}

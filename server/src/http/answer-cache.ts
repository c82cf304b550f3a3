import { GENERATED_AT_HEADER } from '@train-times/core/api/common';
import { isWithin, MINUTE_MS, SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import type { FastifyReply, onRequestHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { AnswerRequest } from '../answers/answer-request.ts';
import type { LiveData } from '../live-data/live-data.ts';
import { PreparedAnswer } from './prepared-answer.ts';
import { createSaturationCheck } from './saturation.ts';

const MAX_BYTES = 256 * 1024 * 1024;
/** Counted for each answer besides its JSON, so that a flood of tiny ones is bounded too. */
const OVERHEAD_BYTES = 2048;
/** How long an answer is sent without asking its source whether anything has changed. */
const NORMAL_MAX_AGE_MS = SECOND_MS;
/** Load shedding: an overloaded server keeps each answer for longer the more it holds, instead of queueing. */
const OVERLOAD = { minPendingRefreshCount: 16, cachedBytesPerMs: 4000, maxAgeMs: 30 * SECOND_MS };
/** At this fraction of an extended maximum age, an answer is refreshed in the background. */
const REFRESH_AHEAD_FRACTION = 0.75;
/** Phones always ask, conditionally. A CDN may answer them for a few seconds. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=5';

interface Entry {
  readonly request: AnswerRequest;
  /** Of the HTTP request that it was built for. */
  readonly url: string;
  readonly answer: PreparedAnswer;
  readonly jsonLength: number;
  readonly isStale: boolean;
  readonly buildId: number;
  validatedAt: Instant;
  hasRefreshedAhead: boolean;
}

const getKey = (request: AnswerRequest) => JSON.stringify(request);

/** Keeps the bytes of recent feed answers, so that most requests cost one look-up. */
export class AnswerCache {
  private readonly liveData: Pick<LiveData, 'buildAnswer'>;
  private readonly clock: Clock;
  private readonly isSaturated: () => boolean;
  private readonly pendingRefreshes = new Map<string, Promise<PreparedAnswer>>();
  private readonly entriesByUrl = new Map<string, Entry>();
  private readonly entriesByKey = new LRUCache<string, Entry>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ url, jsonLength }) => url.length + jsonLength + OVERHEAD_BYTES,
    ttl: MINUTE_MS,
    ttlAutopurge: true,
    ttlResolution: SECOND_MS,
    dispose: ({ url }) => this.entriesByUrl.delete(url),
    onInsert: (entry) => this.entriesByUrl.set(entry.url, entry),
  });

  constructor(liveData: Pick<LiveData, 'buildAnswer'>, clock: Clock, isSaturated = createSaturationCheck()) {
    this.liveData = liveData;
    this.clock = clock;
    this.isSaturated = isSaturated;
  }

  /** `request` must depend only on the URL. */
  async send(reply: FastifyReply, request: AnswerRequest): Promise<void> {
    const entry = this.entriesByKey.get(getKey(request));
    const answer = this.getFreshAnswer(entry) ?? (await this.refreshOnce(request, reply.request.url));
    answer.send(reply);
  }

  /** An `onRequest` hook. It answers a URL that has been served before without parsing its parameters again. */
  readonly sendIfCached: onRequestHookHandler = ({ method, url }, reply, done) => {
    const answer = method === 'GET' && this.getFreshAnswer(this.entriesByUrl.get(url));
    if (answer) answer.send(reply);
    else done();
  };

  /** Never returns a stale answer, since its feed may be back. */
  private getFreshAnswer(entry: Entry | undefined): PreparedAnswer | null {
    if (!entry || entry.isStale) return null;
    const now = this.clock.now();
    if (isWithin(NORMAL_MAX_AGE_MS, entry.validatedAt, now)) return entry.answer;
    if (!this.isOverloaded()) return null;

    const maxAgeMs = Math.min(OVERLOAD.maxAgeMs, this.entriesByKey.calculatedSize / OVERLOAD.cachedBytesPerMs);
    if (!isWithin(maxAgeMs, entry.validatedAt, now)) return null;
    if (!entry.hasRefreshedAhead && now - entry.validatedAt >= maxAgeMs * REFRESH_AHEAD_FRACTION) {
      entry.hasRefreshedAhead = true;
      // After a failure the entry expires, and the next request then retries and reports the error.
      this.refreshOnce(entry.request, entry.url).catch(() => undefined);
    }
    return entry.answer;
  }

  /** Either this thread or the one that builds answers can be the bottleneck. */
  private isOverloaded(): boolean {
    return this.isSaturated() || this.pendingRefreshes.size >= OVERLOAD.minPendingRefreshCount;
  }

  /** Concurrent requests for an answer share one refresh. */
  private refreshOnce(request: AnswerRequest, url: string): Promise<PreparedAnswer> {
    const key = getKey(request);
    const pending =
      this.pendingRefreshes.get(key) ??
      this.refresh(key, request, url).finally(() => this.pendingRefreshes.delete(key));
    this.pendingRefreshes.set(key, pending);
    return pending;
  }

  private async refresh(key: string, request: AnswerRequest, url: string): Promise<PreparedAnswer> {
    const cached = this.entriesByKey.get(key);
    const { buildId, validatedAt, content } = await this.liveData.buildAnswer(request, cached?.buildId);
    const validity = { validatedAt, hasRefreshedAhead: false };
    if (!content) return Object.assign(cached!, validity).answer;

    const { json, fingerprint, generatedAt, isStale } = content;
    const headers = { 'cache-control': CACHE_CONTROL, [GENERATED_AT_HEADER]: generatedAt };
    const answer = new PreparedAnswer(json, headers, fingerprint);
    this.entriesByKey.set(key, { request, url, answer, jsonLength: json.length, isStale, buildId, ...validity });
    return answer;
  }
}

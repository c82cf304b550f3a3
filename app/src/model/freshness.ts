import type { FeedAnswer } from '@train-times/core/api/common';
import { MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import type { LiveAnswer } from './live-answer';

/** Longer than a healthy answer waits in the server's cache and then on the screen. */
const LIVE_FOR_MS = 2 * MINUTE_MS;

/**
 * How far to trust what is on screen. It is `waiting` until a recent answer comes, `offline` when the server cannot be
 * reached, and `stale` when the server has nothing new to give.
 */
export type Freshness = 'live' | 'waiting' | 'offline' | 'stale';

export function freshnessOf(
  { answer, failure }: Pick<LiveAnswer<FeedAnswer>, 'answer' | 'failure'>,
  now: Instant,
  liveForMs = LIVE_FOR_MS,
): Freshness {
  if (failure) return failure.status === null ? 'offline' : 'stale';
  if (answer?.stale) return 'stale';
  return answer && now - Date.parse(answer.generatedAt) <= liveForMs ? 'live' : 'waiting';
}

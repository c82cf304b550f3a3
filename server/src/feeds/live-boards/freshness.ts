import { MINUTE_MS, SECOND_MS, type Instant } from '@train-times/core/time/instant';
import type { Sourced } from '../../railway/source.ts';

/** Under the app's 30 s, so that each of its refreshes brings news. */
export const IMMINENT_REFRESH_MS = 20 * SECOND_MS;
export const SOON_REFRESH_MS = 80 * SECOND_MS;
const LATER_REFRESH_MS = 3 * MINUTE_MS;
/** How long any answer is made to last while the budget is short. */
export const THRIFTY_REFRESH_MS = 5 * MINUTE_MS;
const MAX_FEED_LAG_MS = 5 * MINUTE_MS;

/** How long news of a train stays fresh: the sooner it is due, the more a change matters. */
export function refreshMs(dueInMs: number): number {
  if (dueInMs < 10 * MINUTE_MS) return IMMINENT_REFRESH_MS;
  return dueInMs < 30 * MINUTE_MS ? SOON_REFRESH_MS : LATER_REFRESH_MS;
}

/** Dates a fetched answer by the feed's own stamp. A feed that is stuck answers promptly, and is stale all the same. */
export function stamped<T>({ value, stale, generatedAt: fetchedAt }: Sourced<T>, stamp: Instant): Sourced<T> {
  return { value, stale: stale || fetchedAt - stamp > MAX_FEED_LAG_MS, generatedAt: Math.min(stamp, fetchedAt) };
}

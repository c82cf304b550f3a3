import type { FollowState } from '@train-times/core/follow/state-schema';
import { SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { refreshMs, SOON_REFRESH_MS } from '../feeds/live-boards/freshness.ts';

/** The stream answers from memory, so a check costs no call to a feed. */
export const STREAM_INTERVAL_MS = 10 * SECOND_MS;

/** Spends the live boards' budget as a board does: most often when the departure or arrival is near. */
function getLiveBoardIntervalMs({ phase, departsAt, arrivesAt, isLive }: FollowState, now: Instant): number {
  const eventAt = phase === 'waiting' ? departsAt : arrivesAt;
  return eventAt === null || !isLive ? SOON_REFRESH_MS : refreshMs(eventAt - now);
}

/** Checks fall on multiples of the interval, so that the follows of one service share a cached call. */
export function getNextCheckAt(state: FollowState, now: Instant, isStreaming: boolean): Instant {
  const intervalMs = isStreaming ? STREAM_INTERVAL_MS : getLiveBoardIntervalMs(state, now);
  return (Math.floor(now / intervalMs) + 1) * intervalMs;
}

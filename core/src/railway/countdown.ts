import { MINUTE_MS, SECOND_MS, type Instant } from '../time/instant.ts';

/** An Underground train's time is that of its arrival, and it stands for about this long. */
const DWELL_MS = 45 * SECOND_MS;

/** Whole minutes, rounded down so that nobody is told that they have longer than they do. */
export const minutesUntil = (expectedAt: Instant, now: Instant): number =>
  Math.max(0, Math.floor((expectedAt - now) / MINUTE_MS));

export const hasGone = (expectedAt: Instant, now: Instant): boolean => now - expectedAt > DWELL_MS;

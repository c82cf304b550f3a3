import { LRUCache } from 'lru-cache';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export interface Clock {
  now(): Instant;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Rail times are whole minutes, so the same few recur, and `toISOString` is slower than a look-up.
const isoCache = new LRUCache<Instant, string>({ max: 3000, memoMethod: (instant) => new Date(instant).toISOString() });

export function toIso(instant: Instant): string;
export function toIso(instant: Instant | null): string | null;
export function toIso(instant: Instant | null): string | null {
  return instant === null ? null : isoCache.memo(instant);
}

/** False if the clock has been set back to before `start`. */
export const isWithin = (spanMs: number, start: Instant, now: Instant): boolean => now >= start && now - start < spanMs;

import { MINUTE_MS, type Instant } from '../time/instant.ts';
import type { Timing } from './run.ts';

/** The difference between two times as a clock without seconds shows them. */
export function minutesBetween(from: Instant, to: Instant): number {
  return Math.floor(to / MINUTE_MS) - Math.floor(from / MINUTE_MS);
}

/** Whole minutes behind the timetable as a passenger would count them: negative if early, null if unknown. */
export function minutesLate(timing: Timing): number | null {
  const planned = timing.booked ?? timing.working;
  const real = timing.actual ?? (timing.isDelayUnknown ? null : timing.expected);
  return planned === null || real === null ? null : minutesBetween(planned, real);
}

export function punctuality(lateMinutes: number): 'early' | 'onTime' | 'late' {
  if (lateMinutes <= -1) return 'early';
  return lateMinutes <= 1 ? 'onTime' : 'late';
}

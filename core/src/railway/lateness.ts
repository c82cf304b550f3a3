import { MINUTE_MS } from '../time/instant.ts';
import type { Timing } from './run.ts';

/** Whole minutes behind the timetable as a passenger would count them: negative if early, null if unknown. */
export function minutesLate(timing: Timing): number | null {
  const planned = timing.booked ?? timing.working;
  const real = timing.actual ?? (timing.isDelayUnknown ? null : timing.expected);
  return planned === null || real === null ? null : Math.floor(real / MINUTE_MS) - Math.floor(planned / MINUTE_MS);
}

export function punctuality(lateMinutes: number): 'early' | 'onTime' | 'late' {
  if (lateMinutes <= -1) return 'early';
  return lateMinutes <= 1 ? 'onTime' : 'late';
}

import { minutesLate } from './lateness.ts';
import type { Call, Timing, TimingPoint } from './run.ts';
import type { Instant } from '../time/instant.ts';
import { railClock } from '../time/rail-time.ts';

export const pointOf = ({ run, index }: Pick<Call, 'run' | 'index'>): TimingPoint => run.points[index]!;

/** The departure, or the arrival where the run ends. Every point has one or the other. */
export const leaving = (point: TimingPoint): Timing => (point.departure ?? point.arrival)!;

/** The arrival, or the departure where the run starts. */
export const reaching = (point: TimingPoint): Timing => (point.arrival ?? point.departure)!;

/** The public time, else the working one. Every timing has one or the other. */
export const plannedAt = (timing: Timing): Instant => (timing.booked ?? timing.working)!;

/** When it happened or is forecast to. Null if nobody knows. */
export const knownAt = (timing: Timing): Instant | null =>
  timing.actual ?? (timing.isDelayUnknown ? null : timing.expected);

export const likelyAt = (timing: Timing): Instant => knownAt(timing) ?? plannedAt(timing);

export const scheduledText = (timing: Timing): string => railClock(plannedAt(timing));

/** What a station's board shows under "Expected". */
export function expectedText(timing: Timing, isCancelled: boolean): string {
  if (isCancelled) return 'Cancelled';
  const at = knownAt(timing);
  if (at !== null) return minutesLate(timing) === 0 ? 'On time' : railClock(at);
  if (timing.isDelayUnknown) return 'Delayed';
  return timing.isUnreported ? 'No report' : 'On time';
}

export const isReported = ({ arrival, departure }: TimingPoint): boolean =>
  (departure?.actual ?? arrival?.actual ?? null) !== null;

import { DAY_MS, HOUR_MS, type Instant } from '@train-times/core/time/instant';
import { nearestRailInstant, railOffsetMs, type TimeOfDay } from '@train-times/core/time/rail-time';

const LONGEST_STEP_BACK_MS = 6 * HOUR_MS;

/** The time from one dateless time to the next. Darwin's rule: from 6 hours back to 18 hours on. */
export function timeStep(from: TimeOfDay, to: TimeOfDay): number {
  const step = to - from;
  if (step < -LONGEST_STEP_BACK_MS) return step + DAY_MS;
  return step > DAY_MS - LONGEST_STEP_BACK_MS ? step - DAY_MS : step;
}

/**
 * Gives a function that turns a schedule's booked times, taken in route order, into instants. When the clocks go forward
 * the times jump with them; when they go back, a train that started on summer time stays on it.
 */
export function bookedTimeline(startDate: string): (time: TimeOfDay) => Instant {
  let wallClock = Date.parse(startDate);
  let previous: TimeOfDay | undefined;
  let offsetMs = 0;
  return (time) => {
    wallClock += previous === undefined ? time : timeStep(previous, time);
    previous = time;
    offsetMs ||= railOffsetMs(wallClock - HOUR_MS);
    return wallClock - offsetMs;
  };
}

/** Actuals and estimates follow the wall clock, so in the repeated hour of autumn the reading nearer the plan is meant. */
export function reportedInstant(time: TimeOfDay, planned: Instant): Instant {
  const nearest = nearestRailInstant(time, planned);
  return nearest < planned - LONGEST_STEP_BACK_MS ? nearestRailInstant(time, nearest + DAY_MS) : nearest;
}

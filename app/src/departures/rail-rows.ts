import type { Departure } from '@train-times/core/api/departures';
import { minutesBetween } from '@train-times/core/railway/lateness';
import type { Instant } from '@train-times/core/time/instant';
import { spareMinutes } from './walking';

/** How long a train stays on an old board after its time, in case it was held up. */
const GRACE_MINUTES = { timed: 5, delayed: 60 };
const MOST_WALKING_HINTS = 3;

export interface RailRow {
  readonly departure: Departure;
  /** Its time has passed, and there is no live answer to say whether it has gone. */
  readonly mayHaveGone: boolean;
  /** When to set off on foot for it. */
  readonly leaveInMinutes: number | null;
}

interface Circumstances {
  readonly now: Instant;
  readonly isLive: boolean;
  readonly walkMinutes: number | null;
}

/** The rows of a rail board. The first few trains that can be reached on foot say when to set off. */
export function railRows(departures: readonly Departure[], { now, isLive, walkMinutes }: Circumstances): RailRow[] {
  const rows: RailRow[] = [];
  let hints = 0;
  for (const departure of departures) {
    const minutesAway = minutesBetween(now, Date.parse(departure.expectedAt ?? departure.scheduledAt));
    const overdue = isLive ? 0 : -minutesAway;
    if (overdue > GRACE_MINUTES[departure.expected === 'Delayed' ? 'delayed' : 'timed']) continue;
    const wantsHint = walkMinutes !== null && hints < MOST_WALKING_HINTS;
    const leaveInMinutes = wantsHint ? spareMinutes(departure, minutesAway, walkMinutes) : null;
    if (leaveInMinutes !== null) hints++;
    rows.push({ departure, mayHaveGone: overdue > 0 && !departure.isCancelled, leaveInMinutes });
  }
  return rows;
}

import type { Departure } from '@train-times/core/api/departures';
import { minutesBetween } from '@train-times/core/railway/lateness';
import type { Instant } from '@train-times/core/time/instant';

/** How long a train stays on an old board after its time, in case it was held up. */
const GRACE_MINUTES = { timed: 5, delayed: 60 };
const LONGEST_HINT_MINUTES = 15;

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

/** A late train can make up time, so the walk is planned for the booked departure for as long as that can be met. */
function spareMinutes(departure: Departure, now: Instant, walkMinutes: number): number | null {
  if (departure.isCancelled || departure.journey?.isCallCancelled) return null;
  const spareFor = (at: string) => minutesBetween(now, Date.parse(at)) - walkMinutes;
  if (spareFor(departure.expectedAt ?? departure.scheduledAt) < 0) return null;
  return Math.max(0, spareFor(departure.scheduledAt));
}

/** The rows of a rail board. The walking hint goes on the first train that can be caught, and on those soon after. */
export function railRows(departures: readonly Departure[], { now, isLive, walkMinutes }: Circumstances): RailRow[] {
  const rows: RailRow[] = [];
  let hasHinted = false;
  for (const departure of departures) {
    const overdue = isLive ? 0 : minutesBetween(Date.parse(departure.expectedAt ?? departure.scheduledAt), now);
    if (overdue > GRACE_MINUTES[departure.expected === 'Delayed' ? 'delayed' : 'timed']) continue;
    const spare = walkMinutes === null ? null : spareMinutes(departure, now, walkMinutes);
    const isHinted: boolean = spare !== null && (!hasHinted || spare <= LONGEST_HINT_MINUTES);
    hasHinted ||= isHinted;
    rows.push({
      departure,
      mayHaveGone: overdue > 0 && !departure.isCancelled,
      leaveInMinutes: isHinted ? spare : null,
    });
  }
  return rows;
}

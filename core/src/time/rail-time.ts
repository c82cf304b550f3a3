import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Instant } from './instant.ts';

/** Milliseconds after midnight, as read on a British station clock. */
export type TimeOfDay = number;

// Britain's clocks change only on the hour, so one look-up serves the whole of it.
const offsetByHour = new LRUCache<number, number>({
  max: 1000,
  memoMethod: (hour) =>
    Temporal.Instant.fromEpochMilliseconds(hour * HOUR_MS).toZonedDateTimeISO('Europe/London').offsetNanoseconds / 1e6,
});

/** How far British clocks are ahead of UTC at an instant. */
export function railOffsetMs(instant: Instant): number {
  return offsetByHour.memo(Math.floor(instant / HOUR_MS));
}

export function railTimeOfDay(instant: Instant): TimeOfDay {
  return (instant + railOffsetMs(instant)) % DAY_MS;
}

/** The date in Britain, as YYYY-MM-DD. */
export function railDate(instant: Instant): string {
  return new Date(instant + railOffsetMs(instant)).toISOString().slice(0, 10);
}

/** The time in Britain, as HH:mm. */
export function railClock(instant: Instant): string {
  const minutes = Math.floor(railTimeOfDay(instant) / MINUTE_MS);
  return `${String(Math.floor(minutes / 60)).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Reads HH:mm or HH:mm:ss. Anything else is null. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const match = /^([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?$/.exec(text);
  return match && Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS + Number(match[3] ?? 0) * SECOND_MS;
}

/**
 * The instant closest to `near` at which British clocks show `time`. That settles both the day and, in the hour that
 * autumn repeats, which of the two is meant. A time in the hour that spring skips is read as GMT.
 */
export function nearestRailInstant(time: TimeOfDay, near: Instant): Instant {
  const day = Math.round((near + railOffsetMs(near) - time) / DAY_MS);
  const inWinter = day * DAY_MS + time;
  const inSummer = inWinter - HOUR_MS;
  if (railOffsetMs(inSummer) === 0) return inWinter;
  if (railOffsetMs(inWinter) !== 0) return inSummer;
  return Math.abs(inSummer - near) <= Math.abs(inWinter - near) ? inSummer : inWinter;
}

/** The instant at which British clocks show `time` on a date (YYYY-MM-DD); the first, if they show it twice. */
export function railInstantOn(date: string, time: TimeOfDay): Instant {
  return nearestRailInstant(time, Date.parse(date) + time - HOUR_MS);
}

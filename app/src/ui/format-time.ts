import { DAY_MS, type Instant } from '@train-times/core/time/instant';
import { railClock, railDate } from '@train-times/core/time/rail-time';

/** A past moment on a British clock, with its day unless that is today: "08:05", "23:50 yesterday", "08:05 on 9 Jan". */
export function formatMoment(at: Instant, now: Instant): string {
  const day = new Date(railDate(at));
  const daysAgo = (Date.parse(railDate(now)) - day.getTime()) / DAY_MS;
  if (daysAgo === 0) return railClock(at);
  if (daysAgo === 1) return `${railClock(at)} yesterday`;
  return `${railClock(at)} on ${day.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' })}`;
}

/** "28 min", "2 h", "4 h 20 min". */
export function formatMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

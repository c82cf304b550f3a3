import type { Timing } from '@train-times/core/railway/run';
import { HOUR_MS, MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { nearestRailInstant, parseTimeOfDay, railTimeOfDay } from '@train-times/core/time/rail-time';

/** How far a time may run against the expected order, as when a train is early. */
const SLACK_MS = 10 * MINUTE_MS;

/** Which side of a known instant a time should fall. */
export type Side = 'after' | 'before';

/**
 * Dates an HH:mm by a neighbouring instant. The nearest day is always the right one. In the hour that autumn repeats,
 * the side decides. Null for anything that is not a time.
 */
export function dated(text: string | null, side: Side, neighbour: Instant): Instant | null {
  const time = parseTimeOfDay(wordOf(text));
  if (time === null) return null;
  const direction = side === 'after' ? 1 : -1;
  const nearest = nearestRailInstant(time, neighbour);
  const repeat = nearest + direction * HOUR_MS;
  const isOnWrongSide = (neighbour - nearest) * direction > SLACK_MS;
  return isOnWrongSide && railTimeOfDay(repeat) === time ? repeat : nearest;
}

/** A time or a status, without the star that marks a doubtful forecast. */
export const wordOf = (text: string | null): string => (text ?? '').replace('*', '').trim().toLowerCase();

export function parseTiming(booked: Instant, estimate: string | null, report: string | null): Timing {
  const word = wordOf(report ?? estimate);
  const time = word === 'on time' ? booked : dated(word, 'after', booked);
  return {
    booked,
    working: null,
    expected: report === null ? time : null,
    actual: report === null ? null : time,
    isDelayUnknown: word === 'delayed',
    // A word that we do not know must not read as "On time".
    isUnreported: time === null && word !== 'delayed' && word !== 'cancelled',
  };
}

/** A row's booked departure. Its train leaves within the window, however long before that it was booked to. */
export function bookedDeparture(std: string | null, etd: string | null, windowStart: Instant): Instant | null {
  if (wordOf(etd) === 'delayed') return dated(std, 'before', windowStart);
  const leaves = dated(etd, 'after', windowStart);
  return leaves === null ? dated(std, 'after', windowStart) : dated(std, 'before', leaves);
}

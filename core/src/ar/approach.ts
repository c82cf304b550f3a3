import type { TrainPosition } from '../api/positions.ts';
import { MINUTE_MS, type Instant } from '../time/instant.ts';
import type { Side } from './direction.ts';

const FROM = { ahead: 'from ahead', left: 'from your left', right: 'from your right', behind: 'from behind you' };
const WHERE = { ahead: 'ahead of you', left: 'to your left', right: 'to your right', behind: 'behind you' };

interface Approach extends Pick<TrainPosition, 'call' | 'status' | 'isDelayUnknown' | 'isLive'> {
  readonly isStale: boolean;
  /** Whether the estimate has it at the station. */
  readonly isAtStation: boolean;
}

/** NaN when the time is not known, which then fails every comparison. */
const minutesUntil = (instant: string | null | undefined, now: Instant) =>
  (Date.parse(instant ?? '') - now) / MINUTE_MS;

/** Minutes round down, so that a train is not due sooner than it is said to be. */
const countdown = (minutes: number, later: string, now: string) =>
  minutes >= 1 ? `${later} in ${Math.floor(minutes)} min` : `${now} now`;

/** "Arrives in 2 min, from your left". */
export function approachWords(train: Approach, side: Side, now: Instant): string {
  if (train.isStale) return `Last reported ${WHERE[side]}`;
  if (!train.isLive) return `No longer live, ${WHERE[side]}`;
  if (train.status === 'cancelled' || train.isDelayUnknown) return `Probably ${WHERE[side]}`;

  const toArrival = minutesUntil(train.call?.arrivesAt, now);
  const toDeparture = minutesUntil(train.call?.departsAt, now);
  if (toArrival > 0) return `${countdown(toArrival, 'Arrives', 'Arriving')}, ${FROM[side]}`;
  if (train.isAtStation) return `${countdown(toDeparture, 'Departs', 'Departing')}, ${WHERE[side]}`;
  // A departure board gives no time of arrival.
  if (toDeparture > 0) return `${countdown(toDeparture, 'Arrives', 'Arriving')}, ${FROM[side]}`;
  return `${toDeparture <= 0 ? 'Departed,' : 'Probably'} ${WHERE[side]}`;
}

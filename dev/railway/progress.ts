import { MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { OPERATORS } from './fleet.ts';
import { mishapOf } from './mishaps.ts';
import type { Mishap, Stop, Train } from './model.ts';
import { movementsOf, recovered, type Movement } from './movements.ts';
import { platformChoices } from './platforms.ts';
import type { Cause } from './reasons.ts';
import { publicArrival, wholeMinute } from './running-times.ts';
import { indexOfCall, startOf } from './train.ts';

/** Nothing is known of a train earlier than this before it starts. */
export const EARLIEST_NEWS_MS = 90 * MINUTE_MS;
export const WORST_DELAY_MS = 25 * MINUTE_MS;

const LATE_START_NOTICE_MS = 30 * MINUTE_MS;
const PLATFORM_NOTICE_MS = 8 * MINUTE_MS;
const DELAY_WORTH_A_REASON_MS = 3 * MINUTE_MS;

/** An arrival, departure or pass as Darwin knows it, to the minute. */
export interface Report {
  readonly booked: Instant;
  /** The actual time once it is reported, and a forecast until then. */
  readonly time: Instant;
  readonly state: 'forecast' | 'delayed' | 'actual' | 'missed';
}

export interface StopProgress {
  readonly stop: Stop;
  readonly arrival: Report | null;
  readonly departure: Report | null;
  readonly platform: string | null;
  /** Carriages, if the operator has said. Zero is Darwin's word for unknown. */
  readonly length: number;
  readonly isCancelled: boolean;
}

export interface Progress {
  readonly train: Train;
  readonly stops: readonly StopProgress[];
  /** False while the timetable is all that is known. */
  readonly hasNews: boolean;
  readonly delayCause: Cause | null;
  readonly cancelCause: Cause | null;
}

/** Actual times as far as the latest report, then its lateness carried forward. */
function reportsOf(movements: readonly Movement[], foreseenLateMs: number, now: Instant): Report[] {
  const latest = movements.findLastIndex(({ happens, isReported }) => isReported && happens <= now);
  const next = movements[latest + 1];
  const isHeld = next !== undefined && next.endsHold && now >= next.due + MINUTE_MS;
  let lateMs = foreseenLateMs;

  return movements.map(({ kind, due, happens, isReported }, i) => {
    const booked = kind === 'arrival' ? publicArrival(due) : wholeMinute(due);
    if (i <= latest) {
      lateMs = happens - due;
      return { booked, time: wholeMinute(happens), state: isReported ? 'actual' : 'missed' };
    }
    lateMs = recovered(lateMs, due - (movements[i - 1]?.due ?? due));
    // A report that is overdue says that the train is later still.
    const earliest = isReported ? wholeMinute(now) : 0;
    lateMs = Math.max(lateMs, earliest - due);
    return { booked, time: Math.max(earliest, booked + wholeMinute(lateMs)), state: isHeld ? 'delayed' : 'forecast' };
  });
}

function cancelledFrom(mishap: Mishap | null, mishapIndex: number): number {
  return mishap?.kind === 'cancelled' || mishap?.kind === 'endsShort' ? mishapIndex + 1 : Infinity;
}

/** All that is known of a train at an instant. Every feed is written from this, so they agree. */
export function progressOf(train: Train, now: Instant): Progress {
  const { service } = train;
  const untilStartMs = startOf(train) - now;
  const hasNews = untilStartMs <= EARLIEST_NEWS_MS;
  const isLengthKnown = hasNews && OPERATORS[service.pattern.operator].supplies !== 'nothing';
  const mishap = hasNews ? mishapOf(train) : null;
  const mishapIndex = mishap && 'at' in mishap ? indexOfCall(service, mishap.at) : -1;
  const firstCancelled = cancelledFrom(mishap, mishapIndex);
  const isLateStartKnown = mishap?.kind === 'startsLate' && untilStartMs <= LATE_START_NOTICE_MS;

  const movements = movementsOf(train, mishap, mishapIndex).map((movement) => {
    const isCalledOff = movement.index + Number(movement.kind === 'departure') >= firstCancelled;
    return isCalledOff ? { ...movement, isReported: false } : movement;
  });
  const reports = reportsOf(movements, isLateStartKnown ? mishap.minutes * MINUTE_MS : 0, now);

  let read = 0;
  const stops = service.stops.map((stop, index) => {
    const arrival = stop.arrivalMs === null ? null : reports[read++]!;
    const departure = stop.departureMs === null ? null : reports[read++]!;
    const isMoved =
      mishap?.kind === 'changesPlatform' && index === mishapIndex && now >= departure!.booked - PLATFORM_NOTICE_MS;
    const moved = isMoved ? platformChoices(service, index).find((choice) => choice !== stop.platform) : null;
    const length = isLengthKnown && stop.isCall ? stop.carriages : 0;
    return { stop, arrival, departure, length, platform: moved ?? stop.platform, isCancelled: index >= firstCancelled };
  });

  const cause = mishap && 'cause' in mishap ? mishap.cause : null;
  const isLate = reports.some(
    ({ time, booked, state }) => state === 'delayed' || time - booked >= DELAY_WORTH_A_REASON_MS,
  );
  return {
    train,
    stops,
    hasNews,
    delayCause: isLate ? cause : null,
    cancelCause: firstCancelled < Infinity ? cause : null,
  };
}

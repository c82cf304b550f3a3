import type { BoardKind } from '@train-times/core/api/departures';
import type { Call, Timing, TimingPoint } from '@train-times/core/railway/run';
import { likelyAt, plannedAt } from '@train-times/core/railway/timings';
import { HOUR_MS, MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { nearestRailInstant } from '@train-times/core/time/rail-time';
import { eachInSlices } from './pace.ts';
import type { PackedTrain } from './packed-train.ts';
import type { StationCall } from './service.ts';
import type { Services } from './services.ts';
import type { Period } from './state.ts';

const BOARD_MS = 2 * HOUR_MS;
/** The night's last trains have left by then, and the morning's first have not. */
const DAY_ENDS = 3 * HOUR_MS;
/** Times are whole minutes, so a train is still due for the rest of its minute. */
const DUE_MS = MINUTE_MS;
const JUST_GONE_MS = 10 * MINUTE_MS;

/** Every call that these trains make at a station. Twins are numbered in an order that all servers agree on. */
export async function callsAt(crs: string, trains: readonly PackedTrain[], services: Services): Promise<StationCall[]> {
  const found: StationCall[] = [];
  await eachInSlices(trains, ({ rid }) => {
    for (const call of services.of(rid)?.calls ?? []) if (call.point.crs === crs) found.push(call);
  });

  const rankOf = ({ point, call }: StationCall) => `${point.departure ? 0 : 1} ${call.run.key}`;
  const numbered = (twin: StationCall, position: number) =>
    position === 0 ? twin : { ...twin, call: { ...twin.call, serviceId: `${twin.call.serviceId}-${position + 1}` } };
  return [...Map.groupBy(found, ({ call }) => call.serviceId).values()].flatMap((twins) =>
    twins.sort((a, b) => (rankOf(a) < rankOf(b) ? -1 : 1)).map(numbered),
  );
}

export function boardPeriod(kind: BoardKind, now: Instant): Period {
  const dayEndsAt = kind === 'later' ? nearestRailInstant(DAY_ENDS, now + 12 * HOUR_MS) : 0;
  return { from: now - JUST_GONE_MS, until: Math.max(now + BOARD_MS, dayEndsAt) };
}

type Listed = (timing: Timing, point: TimingPoint) => boolean;

function list(calls: readonly StationCall[], event: 'arrival' | 'departure', until: Instant, isListed: Listed): Call[] {
  const rows = calls.flatMap(({ call, point }) => {
    const timing = point[event];
    return timing?.booked && timing.booked <= until && isListed(timing, point) ? { call, bookedAt: timing.booked } : [];
  });
  rows.sort((a, b) => a.bookedAt - b.bookedAt || (a.call.serviceId < b.call.serviceId ? -1 : 1));
  return rows.map(({ call }) => call);
}

function dueAt(timing: Timing, { isCancelled }: TimingPoint): Instant {
  if (isCancelled) return plannedAt(timing);
  return timing.isDelayUnknown ? Infinity : likelyAt(timing);
}

/** The calls that have yet to happen, in booked order. */
export function onBoard(calls: readonly StationCall[], kind: BoardKind, now: Instant): Call[] {
  const isAwaited: Listed = (timing, point) =>
    timing.actual === null && !timing.isUnreported && dueAt(timing, point) + DUE_MS > now;
  return list(calls, kind === 'arrivals' ? 'arrival' : 'departure', boardPeriod(kind, now).until, isAwaited);
}

/** The departure board's calls, and those that have lately left it. */
export function around(calls: readonly StationCall[], now: Instant): Call[] {
  const { from, until } = boardPeriod('departures', now);
  return list(calls, 'departure', until, (timing, point) => dueAt(timing, point) >= from);
}

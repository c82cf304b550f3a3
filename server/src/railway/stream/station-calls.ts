import type { BoardKind } from '@train-times/core/api/departures';
import type { Call, Timing, TimingPoint } from '@train-times/core/railway/run';
import { likelyAt, plannedAt } from '@train-times/core/railway/timings';
import { HOUR_MS, MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { nearestRailInstant } from '@train-times/core/time/rail-time';
import { eachInSlices } from './pace.ts';
import type { StationCall } from './service.ts';
import type { Services } from './services.ts';
import type { Period, TrainSlot } from './train-index.ts';

const BOARD_MS = 2 * HOUR_MS;
/** The night's last trains have left by then, and the morning's first have not. */
const DAY_ENDS = 3 * HOUR_MS;
/** Times are whole minutes, so a train is still due for the rest of its minute. */
const DUE_MS = MINUTE_MS;
const JUST_GONE_MS = 10 * MINUTE_MS;

const compareStrings = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/**
 * Makes calls with the same service id adjacent, in an order that all servers agree on. The train that starts first comes
 * first, so that its ordinal does not depend on how far ahead the search looked.
 */
function compareCalls(a: StationCall, b: StationCall): number {
  return (
    a.bookedAt - b.bookedAt ||
    compareStrings(a.call.serviceId, b.call.serviceId) ||
    Number(!a.point.departure) - Number(!b.point.departure) ||
    a.service.startsAt - b.service.startsAt ||
    compareStrings(a.call.run.key, b.call.run.key)
  );
}

/** Appends an ordinal to each repeat of a service id. */
function numberDuplicateIds(sortedCalls: readonly StationCall[]): StationCall[] {
  let ordinal = 1;
  return sortedCalls.map((current, index) => {
    const previous = sortedCalls[index - 1];
    const { bookedAt, call } = current;
    ordinal = previous?.bookedAt === bookedAt && previous.call.serviceId === call.serviceId ? ordinal + 1 : 1;
    return ordinal === 1 ? current : { ...current, call: { ...call, serviceId: `${call.serviceId}-${ordinal}` } };
  });
}

/** Every call that the trains in `slots` make at a station, each with a unique service id. */
export async function collectCalls(
  crs: string,
  slots: readonly TrainSlot[],
  services: Services,
): Promise<StationCall[]> {
  const calls: StationCall[] = [];
  await eachInSlices(slots, (slot) => {
    const service = services.getService(slot);
    service?.callStationIds.forEach((stationId, index) => {
      if (stationId === crs) calls.push(service.calls[index]!);
    });
  });
  return numberDuplicateIds(calls.sort(compareCalls));
}

export function boardPeriod(kind: BoardKind, now: Instant): Period {
  const dayEndsAt = kind === 'later' ? nearestRailInstant(DAY_ENDS, now + 12 * HOUR_MS) : 0;
  return { from: now - JUST_GONE_MS, until: Math.max(now + BOARD_MS, dayEndsAt) };
}

type Listed = (timing: Timing, point: TimingPoint) => boolean;

function list(calls: readonly StationCall[], event: 'arrival' | 'departure', until: Instant, isListed: Listed): Call[] {
  const rows: { call: Call; bookedAt: Instant }[] = [];
  for (const { call, point } of calls) {
    const timing = point[event];
    if (timing?.booked && timing.booked <= until && isListed(timing, point))
      rows.push({ call, bookedAt: timing.booked });
  }
  rows.sort((a, b) => a.bookedAt - b.bookedAt || compareStrings(a.call.serviceId, b.call.serviceId));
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

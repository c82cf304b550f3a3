import type { FeedAnswer } from '@train-times/core/api/common';
import type { Departure, DeparturesAnswer, Journey } from '@train-times/core/api/departures';
import { minutesBetween, minutesLate } from '@train-times/core/railway/lateness';
import type { Call, Timing, TimingPoint } from '@train-times/core/railway/run';
import {
  expectedText,
  knownAt,
  leaving,
  likelyAt,
  plannedAt,
  pointOf,
  reaching,
  scheduledText,
} from '@train-times/core/railway/timings';
import { toIso, type Instant } from '@train-times/core/time/instant';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';
import { abandonedDestination, isCancelledFrom, reasonFor } from './disruption.ts';
import { firstToArrive, journeyTo } from './journey.ts';
import type { StationCalls } from './source.ts';

export const destinationNameOf = ({ destinations }: Call): string => destinations.map(({ name }) => name).join(' & ');

/** Where the train now starts, or where it was to if it is cancelled all the way here. */
export function originOf({ run, index }: Call): TimingPoint {
  const calls = run.points.slice(0, index + 1).filter(({ kind }) => kind === 'call');
  return calls.find(({ isCancelled }) => !isCancelled) ?? calls[0]!;
}

function timesOf(timing: Timing, isCancelled: boolean, now: Instant) {
  return {
    scheduled: scheduledText(timing),
    expected: expectedText(timing, isCancelled),
    scheduledAt: toIso(plannedAt(timing)),
    expectedAt: isCancelled ? null : toIso(knownAt(timing)),
    lateMinutes: isCancelled ? null : minutesLate(timing),
    minutesAway: isCancelled || timing.isDelayUnknown ? null : Math.max(0, minutesBetween(now, likelyAt(timing))),
    isCancelled,
  };
}

function departureOf(call: Call, journey: Journey | null, now: Instant): Departure {
  const { run, destinations } = call;
  const point = pointOf(call);
  return {
    serviceId: call.serviceId,
    stationId: point.crs ?? '',
    ...timesOf(leaving(point), isCancelledFrom(call), now),
    platform: point.platform,
    formerPlatform: point.formerPlatform,
    destinationId: destinations[0]?.id ?? '',
    destinationName: destinationNameOf(call),
    destinations: [...destinations],
    bookedDestinationName: abandonedDestination(call)?.name ?? null,
    operator: run.operatorName,
    vehicle: run.vehicle,
    carriages: point.carriages ?? run.formation?.carriages ?? null,
    reason: reasonFor(call),
    journey,
  };
}

function departuresTo(calls: readonly Call[], codes: readonly string[], now: Instant): Departure[] {
  const journeys = calls.map((call) => codes.map((crs) => journeyTo(call, crs)).find(Boolean) ?? null);
  const first = firstToArrive(journeys);
  return journeys.flatMap((journey, row) =>
    journey ? departureOf(calls[row]!, { ...journey, isFirstToArrive: journey === first }, now) : [],
  );
}

function arrivalOf(call: Call, now: Instant): Departure {
  const point = pointOf(call);
  // A train that now starts here still calls here, but its arrival is cancelled all the same.
  const origin = originOf(call);
  const isCancelled = point.isCancelled || (origin === point && call.run.points[0]!.isCancelled);
  const start = isCancelled ? call.run.points.find(({ kind }) => kind === 'call')! : origin;
  return {
    ...departureOf(call, null, now),
    ...timesOf(reaching(point), isCancelled, now),
    originName: start.name,
    reason: isCancelled ? call.run.cancelReason : reasonFor(call),
  };
}

export function arrivalsOf({ calls, messages }: StationCalls, now: Instant): ReturnType<typeof boardOf> {
  return { departures: calls.map((call) => arrivalOf(call, now)), messages: [...messages] };
}

/** A station's board: every departure, or those that were booked to call at any of `toCodes`. */
export function boardOf(
  { calls, messages, listedUntil }: StationCalls,
  toCodes: readonly string[] | null,
  now: Instant,
): Omit<DeparturesAnswer, keyof FeedAnswer | 'boards'> {
  const departures = toCodes ? departuresTo(calls, toCodes, now) : calls.map((call) => departureOf(call, null, now));
  const board = { departures, messages: [...messages] };
  if (listedUntil === undefined) return board;
  // "No trains" would be a claim about the part that is missing.
  if (departures.length === 0) throw new FeedUnavailable('the later trains could not be fetched');
  return { ...board, listedUntil: toIso(listedUntil) };
}

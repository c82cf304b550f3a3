import type { FeedAnswer } from '@train-times/core/api/common';
import type { Departure, DeparturesAnswer, Journey } from '@train-times/core/api/departures';
import { minutesBetween, minutesLate } from '@train-times/core/railway/lateness';
import type { Call } from '@train-times/core/railway/run';
import { toIso, type Instant } from '@train-times/core/time/instant';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';
import { abandonedDestination, isCancelledFrom, reasonFor } from './disruption.ts';
import { firstToArrive, journeyTo } from './journey.ts';
import type { StationCalls } from './source.ts';
import { expectedText, knownAt, leaving, likelyAt, plannedAt, pointOf, scheduledText } from './timings.ts';

export const destinationNameOf = ({ destinations }: Call): string => destinations.map(({ name }) => name).join(' & ');

function departureOf(call: Call, journey: Journey | null, now: Instant): Departure {
  const { run, destinations } = call;
  const point = pointOf(call);
  const isCancelled = isCancelledFrom(call);
  const timing = leaving(point);
  return {
    serviceId: call.serviceId,
    stationId: point.crs ?? '',
    scheduled: scheduledText(timing),
    expected: expectedText(timing, isCancelled),
    scheduledAt: toIso(plannedAt(timing)),
    expectedAt: isCancelled ? null : toIso(knownAt(timing)),
    lateMinutes: isCancelled ? null : minutesLate(timing),
    minutesAway: isCancelled || timing.isDelayUnknown ? null : Math.max(0, minutesBetween(now, likelyAt(timing))),
    platform: point.platform,
    formerPlatform: point.formerPlatform,
    destinationId: destinations[0]?.id ?? '',
    destinationName: destinationNameOf(call),
    destinations: [...destinations],
    bookedDestinationName: abandonedDestination(call)?.name ?? null,
    operator: run.operatorName,
    vehicle: run.vehicle,
    carriages: point.carriages ?? run.formation?.carriages ?? null,
    isCancelled,
    reason: reasonFor(call),
    journey,
  };
}

function departuresTo(calls: readonly Call[], crs: string, now: Instant): Departure[] {
  const journeys = calls.map((call) => journeyTo(call, crs));
  const first = firstToArrive(journeys);
  return journeys.flatMap((journey, row) =>
    journey ? departureOf(calls[row]!, { ...journey, isFirstToArrive: journey === first }, now) : [],
  );
}

/** A station's board: every departure, or those that were booked to call at `toCrs`. */
export function boardOf(
  { calls, messages, listedUntil }: StationCalls,
  toCrs: string | null,
  now: Instant,
): Omit<DeparturesAnswer, keyof FeedAnswer> {
  const departures = toCrs ? departuresTo(calls, toCrs, now) : calls.map((call) => departureOf(call, null, now));
  const board = { departures, messages: [...messages] };
  if (listedUntil === undefined) return board;
  // "No trains" would be a claim about the part that is missing.
  if (departures.length === 0) throw new FeedUnavailable('the later trains could not be fetched');
  return { ...board, listedUntil: toIso(listedUntil) };
}

import type { Departure, Journey } from '@train-times/core/api/departures';
import type { UndergroundTrain } from '@train-times/core/api/underground';
import { minutesBetween } from '@train-times/core/railway/lateness';
import { hasGone, minutesUntil } from '@train-times/core/railway/countdown';
import { toIso, type Instant } from '@train-times/core/time/instant';
import { railClock } from '@train-times/core/time/rail-time';
import { firstToArrive, UNTIMED } from '../railway/journey.ts';
import type { Prediction } from './prediction.ts';
import { trainIds } from './train-id.ts';
import { callsAt, endsHere } from './ways.ts';

export const OPERATOR = 'London Underground';

export interface StopBoard {
  readonly trains: readonly Prediction[];
  /** The destination filter's stops, with what is predicted at them. */
  readonly to: { readonly stopIds: readonly string[]; readonly arrivals: readonly Prediction[] } | null;
  /** An old board keeps the trains whose time has passed: without them it would claim that there are none. */
  readonly isOld: boolean;
}

export function trainFacts(train: Prediction): UndergroundTrain {
  const { line, direction, towards, location } = train;
  const isArrivalOnly = endsHere(train);
  return {
    lineId: line.id,
    lineName: line.name,
    direction,
    towards: isArrivalOnly ? null : towards,
    location,
    isArrivalOnly,
  };
}

export const destinationsOf = (train: Prediction) => (train.destination && !endsHere(train) ? [train.destination] : []);

/** TfL predicts a train with no destination down every branch at once, so those times prove nothing. */
function laterCall(train: Prediction, arrivals: readonly Prediction[]): Prediction | undefined {
  if (train.number === null || destinationsOf(train).length === 0) return undefined;
  return arrivals.find(
    ({ line, number, destination, expectedAt }) =>
      line === train.line &&
      number === train.number &&
      destination?.id === train.destination?.id &&
      expectedAt >= train.expectedAt,
  );
}

function journeyOf(train: Prediction, { stopIds, arrivals }: NonNullable<StopBoard['to']>): Journey | null {
  const calls = callsAt(train, stopIds);
  if (calls === 'no') return null;
  const arrival = laterCall(train, arrivals);
  if (!arrival) return { ...UNTIMED, isCallUncertain: calls === 'maybe' };
  const minutes = minutesBetween(train.expectedAt, arrival.expectedAt);
  return { ...UNTIMED, isCallUncertain: false, arrivesAt: toIso(arrival.expectedAt), minutes };
}

function departureOf(train: Prediction, serviceId: string, journey: Journey | null, now: Instant): Departure {
  const { expectedAt } = train;
  const destinations = destinationsOf(train);
  return {
    serviceId,
    stationId: train.stopId,
    scheduled: railClock(expectedAt),
    expected: railClock(expectedAt),
    scheduledAt: toIso(expectedAt),
    expectedAt: toIso(expectedAt),
    lateMinutes: null,
    minutesAway: minutesUntil(expectedAt, now),
    platform: train.platform,
    formerPlatform: null,
    destinationId: destinations[0]?.id ?? '',
    destinationName: destinations[0]?.name ?? (endsHere(train) ? 'Incoming train' : 'Check Front of Train'),
    destinations,
    bookedDestinationName: null,
    operator: OPERATOR,
    vehicle: 'train',
    carriages: null,
    isCancelled: false,
    reason: null,
    journey,
    underground: trainFacts(train),
  };
}

/** A stop's trains, soonest first: all of them, or those that will or may call at the filter's stops. */
export function departuresOf({ trains, to, isOld }: StopBoard, now: Instant): Departure[] {
  const ids = trainIds(trains);
  const rows = trains
    .map((train, index) => ({ train, id: ids[index]!, journey: to && journeyOf(train, to) }))
    .filter(({ train, journey }) => (journey || !to) && (isOld || !hasGone(train.expectedAt, now)));
  const sure = rows.flatMap(({ journey }) => (journey && !journey.isCallUncertain ? journey : []));
  const soonest = firstToArrive(sure);
  // An earlier train with no arrival time would very likely beat it.
  const first = soonest && sure.slice(0, sure.indexOf(soonest)).every(({ arrivesAt }) => arrivesAt) ? soonest : null;
  return rows.map(({ train, id, journey }) =>
    departureOf(train, id, journey && { ...journey, isFirstToArrive: journey === first }, now),
  );
}

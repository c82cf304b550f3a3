import type { Instant } from '@train-times/core/time/instant';
import { railClock } from '@train-times/core/time/rail-time';
import { OPERATORS } from '../../railway/fleet.ts';
import { cancelReason, delayReason } from '../../railway/reasons.ts';
import { viaOf } from '../../railway/train.ts';
import { darwinTimestamp } from '../wire.ts';
import {
  callingPointLists,
  formationOf,
  isDepartureCancelled,
  listsAround,
  serviceTypeOf,
  stopOf,
  wordsFor,
  type CallLists,
  type Visit,
} from './calling-points.ts';

function placeOf(visit: Visit) {
  const { name, crs } = stopOf(visit).stop.location;
  return { locationName: name, crs, assocIsCancelled: false };
}

/** The fields that a board's row and a service's details have in common. */
function particularsOf(visit: Visit) {
  const { train, cancelCause, delayCause } = visit.progress;
  const { operator } = train.service.pattern;
  return {
    platform: stopOf(visit).platform ?? undefined,
    operator: OPERATORS[operator].name,
    operatorCode: operator,
    isCancelled: isDepartureCancelled(visit),
    serviceType: serviceTypeOf(visit),
    length: stopOf(visit).length,
    detachFront: false,
    isReverseFormation: false,
    cancelReason: cancelCause ? cancelReason(cancelCause) : undefined,
    delayReason: delayCause ? delayReason(delayCause) : undefined,
    formation: formationOf(visit),
  };
}

export function boardRow(visit: Visit, { previous, subsequent }: CallLists, filterCrs: string | undefined) {
  const departure = stopOf(visit).departure!;
  const { estimate, actual } = wordsFor(departure, isDepartureCancelled(visit));
  const via = viaOf(visit.progress.train.service, visit.index);
  const lastLiveIndex = visit.progress.stops.findLastIndex(({ isCancelled }) => !isCancelled);
  const endsShort = lastLiveIndex >= 0 && lastLiveIndex < visit.progress.stops.length - 1;
  const atFilter = subsequent
    .flat()
    .map(stopOf)
    .find(({ stop }) => stop.location.crs === filterCrs);
  return {
    std: railClock(departure.booked),
    etd: estimate ?? actual,
    ...particularsOf(visit),
    isCircularRoute: subsequent[0]!
      .slice(0, -1)
      .some((call) => stopOf(call).stop.location === stopOf(visit).stop.location),
    filterLocationCancelled: atFilter?.isCancelled ?? false,
    futureCancellation: endsShort,
    futureDelay: false,
    origin: previous.map((calls) => placeOf(calls[0] ?? visit)),
    destination: subsequent.map((calls, i) => ({
      ...placeOf(calls.at(-1)!),
      via: via && i === 0 ? `via ${via.name}` : undefined,
    })),
    currentDestinations: endsShort ? [placeOf({ ...visit, index: lastLiveIndex })] : undefined,
  };
}

export function serviceDetails(visit: Visit, now: Instant) {
  const { stop, arrival, departure, isCancelled } = stopOf(visit);
  const arriving = arrival && wordsFor(arrival, isCancelled);
  const leaving = wordsFor(departure!, isDepartureCancelled(visit));
  const { previous, subsequent } = listsAround(visit, now);
  return {
    generatedAt: darwinTimestamp(now),
    locationName: stop.location.name,
    crs: stop.location.crs,
    ...particularsOf(visit),
    sta: arrival ? railClock(arrival.booked) : undefined,
    eta: arriving?.estimate,
    ata: arriving?.actual,
    std: railClock(departure!.booked),
    etd: leaving.estimate,
    atd: leaving.actual,
    previousCallingPoints: callingPointLists(previous, 'departure'),
    subsequentCallingPoints: callingPointLists(subsequent, 'arrival'),
  };
}

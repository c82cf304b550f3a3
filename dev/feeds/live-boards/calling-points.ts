import type { Instant } from '@train-times/core/time/instant';
import { railClock } from '@train-times/core/time/rail-time';
import { coachesAt, loadingAt } from '../../railway/coaches.ts';
import { progressOf, type Progress, type Report } from '../../railway/progress.ts';
import { cancelReason } from '../../railway/reasons.ts';
import { isBus, meetingsOf } from '../../railway/train.ts';

/** One train at one of its stations. */
export interface Visit {
  readonly progress: Progress;
  readonly index: number;
}

export const stopOf = ({ progress, index }: Visit) => progress.stops[index]!;
export const serviceTypeOf = ({ progress }: Visit) => (isBus(progress.train.service.pattern) ? 'bus' : 'train');

function callsOf(progress: Progress, from = 0, to = Infinity): Visit[] {
  return progress.stops.flatMap(({ stop }, index) =>
    stop.isCall && index >= from && index <= to ? { progress, index } : [],
  );
}

/**
 * The calls before and after a visit. Each first list is the journey that can be made without leaving one's seat.
 * A further list belongs to another portion, and repeats the station where the two meet.
 */
export interface CallLists {
  readonly previous: Visit[][];
  readonly subsequent: Visit[][];
}

export function listsAround({ progress, index }: Visit, now: Instant): CallLists {
  const previous = [callsOf(progress, 0, index - 1)];
  const subsequent = [callsOf(progress, index + 1)];
  for (const { kind, main, mainIndex, other } of meetingsOf(progress.train)) {
    const isMain = main.service === progress.train.service;
    if (kind === 'divide' && isMain && index < mainIndex) subsequent.push(callsOf(progressOf(other, now)));
    if (kind === 'join' && isMain && index > mainIndex) previous.push(callsOf(progressOf(other, now)));
    if (kind === 'divide' && !isMain) previous[0]!.unshift(...callsOf(progressOf(main, now), 0, mainIndex - 1));
    if (kind === 'join' && !isMain) subsequent[0]!.push(...callsOf(progressOf(main, now), mainIndex + 1));
  }
  return { previous, subsequent };
}

/** A time as the boards word it. At most one of the two is present. */
export function wordsFor(report: Report, isCancelled: boolean): { estimate?: string; actual?: string } {
  if (isCancelled) return { estimate: 'Cancelled' };
  if (report.state === 'delayed') return { estimate: 'Delayed' };
  if (report.state === 'missed') return { actual: 'No report' };
  const words = report.time === report.booked ? 'On time' : railClock(report.time);
  return report.state === 'actual' ? { actual: words } : { estimate: words };
}

/** A train that ends short still arrives at its last station, but does not leave it. */
export function isDepartureCancelled({ progress, index }: Visit): boolean {
  return (progress.stops[index + 1] ?? progress.stops[index]!).isCancelled;
}

export function formationOf({ progress, index }: Visit) {
  const loading = loadingAt(progress, index);
  const coaches = coachesAt(progress, index).map(({ number, coachClass, toilet }, i) => ({
    coachClass,
    toilet: { status: toilet === 'None' ? 'Unknown' : 'InService', Value: toilet },
    loading: loading?.[i],
    loadingSpecified: loading !== null,
    number,
  }));
  return coaches.length > 0 ? { coaches } : undefined;
}

function callingPoint(visit: Visit, shown: 'arrival' | 'departure') {
  const call = stopOf(visit);
  const report = call[shown] ?? call.arrival ?? call.departure!;
  const { estimate, actual } = wordsFor(report, call.isCancelled);
  return {
    locationName: call.stop.location.name,
    crs: call.stop.location.crs,
    st: railClock(report.booked),
    et: estimate,
    at: actual,
    isCancelled: call.isCancelled,
    length: call.length,
    detachFront: false,
    formation: formationOf(visit),
    cancelReason: call.isCancelled ? cancelReason(visit.progress.cancelCause!) : undefined,
    affectedByDiversion: false,
    rerouteDelay: 0,
  };
}

export function callingPointLists(lists: readonly Visit[][], shown: 'arrival' | 'departure') {
  if (lists[0]!.length === 0) return undefined;
  return lists.map((visits) => ({
    callingPoint: visits.map((visit) => callingPoint(visit, shown)),
    serviceType: serviceTypeOf(visits[0]!),
    serviceChangeRequired: false,
    assocIsCancelled: false,
  }));
}

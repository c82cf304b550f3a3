import type { FeedAnswer } from '@train-times/core/api/common';
import type { CallingPoint, ServiceDetail } from '@train-times/core/api/service';
import { minutesLate } from '@train-times/core/railway/lateness';
import type { Timing, TimingPoint } from '@train-times/core/railway/run';
import { expectedText, isReported, leaving, reaching, scheduledText } from '@train-times/core/railway/timings';
import type { StationDirectory } from '@train-times/core/stations/station-directory';
import { toIso, type Instant } from '@train-times/core/time/instant';
import { railClock } from '@train-times/core/time/rail-time';
import { timingPointPlace } from '@train-times/data/timing-points';
import { isCancelledFrom, reasonFor } from './disruption.ts';
import { progressOf } from './progress.ts';
import type { ServiceCall } from './source.ts';
import { formedByOf } from './train-summary.ts';

/**
 * A passenger wants departures up to their own station and arrivals after it. The other time is shown where only it is
 * public, or where the train has left and its arrival was never reported.
 */
function timingToShow(point: TimingPoint, isOnward: boolean): Timing {
  const [arrival, departure] = [reaching(point), leaving(point)];
  if ((arrival.booked === null) !== (departure.booked === null)) return arrival.booked === null ? departure : arrival;
  const hasOnlyDeparted = arrival.actual === null && departure.actual !== null;
  return isOnward && !hasOnlyDeparted ? arrival : departure;
}

function timesOf(timing: Timing, isCancelled: boolean, isBehindTrain: boolean) {
  if (isCancelled) return { expected: 'Cancelled', actual: null, lateMinutes: null };
  const lateMinutes = minutesLate(timing);
  if (timing.actual !== null) return { expected: null, actual: railClock(timing.actual), lateMinutes };
  if (timing.isUnreported || isBehindTrain) return { expected: null, actual: 'No report', lateMinutes: null };
  return { expected: expectedText(timing, false), actual: null, lateMinutes };
}

function callingPointsOf(points: readonly TimingPoint[], boardIndex: number, stations: StationDirectory) {
  const lastReportedIndex = points.findLastIndex(isReported);
  return points.map((point, index): CallingPoint => {
    const { crs, tiploc, isCancelled } = point;
    const timing = timingToShow(point, index > boardIndex);
    const place = (crs ? stations.find(crs) : null) ?? (tiploc ? timingPointPlace(tiploc) : null);
    return {
      locationId: crs ?? tiploc ?? '',
      name: point.name,
      lat: place?.lat ?? null,
      lon: place?.lon ?? null,
      scheduled: scheduledText(timing),
      ...timesOf(timing, isCancelled, index < lastReportedIndex),
      isPass: point.kind !== 'call',
      isCancelled,
      ...(point.kind === 'call' && point.arrival?.booked === null && { isPickUpOnly: true }),
      platform: point.platform,
    };
  });
}

export function serviceDetailOf(
  call: ServiceCall,
  stations: StationDirectory,
  now: Instant,
): Omit<ServiceDetail, keyof FeedAnswer> {
  const { run, index } = call;
  const callingPoints = callingPointsOf(run.points, index, stations);
  const { lastReport, lateMinutes, isDelayUnknown } = progressOf(run, now);
  return {
    serviceId: call.serviceId,
    mode: 'rail',
    vehicle: run.vehicle,
    headcode: run.headcode,
    operator: run.operatorName,
    destinations: [...call.destinations],
    callingPoints,
    boardIndex: index,
    portions: run.portions.map(({ kind, atIndex, vehicle, end, isCancelled, points }) => ({
      kind,
      atIndex,
      vehicle,
      end,
      isCancelled,
      callingPoints: callingPointsOf(points, 0, stations),
    })),
    lastReportedIndex: lastReport?.index ?? null,
    lastReportedLocationId: lastReport && callingPoints[lastReport.index]!.locationId,
    lastReportedAt: lastReport && toIso(lastReport.at),
    lastReportedEvent: lastReport?.event ?? null,
    lateMinutes,
    isDelayUnknown,
    isCancelled: isCancelledFrom(call),
    reason: reasonFor(call),
    isLive: run.isLive,
    formation: run.formation,
    formedBy: call.formedBy ? formedByOf(call.formedBy, now) : null,
    routeShape: null,
  };
}

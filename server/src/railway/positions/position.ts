import type { TrainMarker, TrainPosition } from '@train-times/core/api/positions';
import type { Estimate } from '@train-times/core/estimate/estimate';
import { bareTrajectoryOf, trajectoryOf, uncertaintyMetres } from '@train-times/core/estimate/trajectory';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import { punctuality } from '@train-times/core/railway/lateness';
import type { Call } from '@train-times/core/railway/run';
import { MINUTE_MS, SECOND_MS, toIso, type Instant } from '@train-times/core/time/instant';
import { destinationNameOf } from '../board.ts';
import { isCancelledFrom } from '../disruption.ts';
import { progressOf } from '../progress.ts';
import { expectedText, knownAt, leaving, pointOf, scheduledText } from '@train-times/core/railway/timings';

/** Enough to ride out several missed refreshes; less for an area, whose trains are many. */
const TRAJECTORY_MS = 3 * MINUTE_MS;
const AREA_TRAJECTORY_MS = 90 * SECOND_MS;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

function describe(call: Call, { staleAt }: Estimate, now: Instant, until: Instant): Omit<TrainMarker, 'trajectory'> {
  const { lateMinutes, isDelayUnknown } = progressOf(call.run, now);
  const running = isDelayUnknown ? 'late' : punctuality(lateMinutes);
  return {
    serviceId: call.serviceId,
    runKey: call.run.key,
    status: isCancelledFrom(call) ? 'cancelled' : running,
    lateMinutes,
    isDelayUnknown,
    stale: now >= staleAt,
    staleAt: now < staleAt && staleAt <= until ? toIso(staleAt) : undefined,
    headcode: call.run.headcode,
    destinationName: destinationNameOf(call),
  };
}

function describeCall(call: Call): TrainPosition['call'] {
  const point = pointOf(call);
  const isCancelled = isCancelledFrom(call);
  return {
    stationId: point.crs ?? '',
    scheduled: scheduledText(leaving(point)),
    expected: expectedText(leaving(point), isCancelled),
    arrivesAt: point.arrival && !point.isCancelled ? toIso(knownAt(point.arrival)) : null,
    departsAt: point.departure && !isCancelled ? toIso(knownAt(point.departure)) : null,
    platform: point.platform,
  };
}

export function markerOf(call: Call, estimate: Estimate, now: Instant): TrainMarker {
  const until = now + AREA_TRAJECTORY_MS;
  return { ...describe(call, estimate, now, until), trajectory: bareTrajectoryOf(estimate.motion, now, until) };
}

export function positionOf(call: Call, estimate: Estimate, now: Instant): TrainPosition {
  const { run } = call;
  const until = now + TRAJECTORY_MS;
  const at = locate(estimate.motion, now, blankWhereabouts());
  const report = progressOf(run, now).lastReport;
  return {
    ...describe(call, estimate, now, until),
    lat: rounded(at.lat, 6),
    lon: rounded(at.lon, 6),
    bearingDeg: Math.round(at.bearingDeg) % 360,
    estimated: true,
    uncertaintyMetres: uncertaintyMetres(at),
    computedAt: toIso(now),
    operator: run.operatorName,
    isLive: run.isLive,
    lastReport: report && { name: run.points[report.index]!.name, event: report.event, at: toIso(report.at) },
    call: describeCall(call),
    trajectory: trajectoryOf(estimate.motion, now, until),
  };
}

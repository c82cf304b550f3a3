import type { TrainMarker, TrainPosition, Trajectory } from '@train-times/core/api/positions';
import type { Estimate } from '@train-times/core/estimate/estimate';
import { bareTrajectoryOf, trajectoryOf, uncertaintyMetres } from '@train-times/core/estimate/trajectory';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import { punctuality } from '@train-times/core/railway/lateness';
import type { Call, Run } from '@train-times/core/railway/run';
import { MINUTE_MS, SECOND_MS, toIso, type Instant } from '@train-times/core/time/instant';
import { destinationNameOf } from '../board.ts';
import { isCancelledFrom } from '../disruption.ts';
import { describeReport, progressOf, type Progress } from '../progress.ts';
import { expectedText, knownAt, leaving, pointOf, scheduledText } from '@train-times/core/railway/timings';

/** Enough to ride out several missed refreshes; less for an area, whose trains are many. */
const TRAJECTORY_MS = 3 * MINUTE_MS;
const AREA_TRAJECTORY_MS = 90 * SECOND_MS;
/** A trajectory starts at a multiple of this, so that every station on the train's route can share it. */
const TRAJECTORY_INTERVAL_MS = 30 * SECOND_MS;

/** The part of a position that is the same for all stations throughout one `TRAJECTORY_INTERVAL_MS`. */
interface SharedPosition {
  readonly progress: Progress;
  readonly lastReport: TrainPosition['lastReport'];
  readonly trajectory: Trajectory;
  readonly until: Instant;
}

const sharedPositions = new WeakMap<Estimate, SharedPosition>();

function getSharedPosition(run: Run, estimate: Estimate, now: Instant): SharedPosition {
  const from = now - (now % TRAJECTORY_INTERVAL_MS);
  const until = from + TRAJECTORY_INTERVAL_MS + TRAJECTORY_MS;
  const cached = sharedPositions.get(estimate);
  if (cached?.until === until) return cached;

  const progress = progressOf(run, now);
  const lastReport = describeReport(run, progress.lastReport);
  const shared = { progress, lastReport, trajectory: trajectoryOf(estimate.motion, from, until), until };
  sharedPositions.set(estimate, shared);
  return shared;
}

const roundCoordinate = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function describeTrain(
  call: Call,
  { staleAt }: Estimate,
  { lateMinutes, isDelayUnknown }: Progress,
  now: Instant,
  until: Instant,
): Omit<TrainMarker, 'trajectory'> {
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
  const train = describeTrain(call, estimate, progressOf(call.run, now), now, until);
  return { ...train, trajectory: bareTrajectoryOf(estimate.motion, now, until) };
}

export function positionOf(call: Call, estimate: Estimate, now: Instant): TrainPosition {
  const { run } = call;
  const { progress, lastReport, trajectory, until } = getSharedPosition(run, estimate, now);
  const at = locate(estimate.motion, now, blankWhereabouts());
  return Object.assign(describeTrain(call, estimate, progress, now, until), {
    lat: roundCoordinate(at.lat),
    lon: roundCoordinate(at.lon),
    bearingDeg: Math.round(at.bearingDeg) % 360,
    estimated: true as const,
    uncertaintyMetres: uncertaintyMetres(at),
    computedAt: toIso(now),
    operator: run.operatorName,
    isLive: run.isLive,
    lastReport,
    call: describeCall(call),
    trajectory,
  });
}

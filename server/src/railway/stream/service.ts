import type { Call, Run, TimingPoint } from '@train-times/core/railway/run';
import { formatServiceId, serviceRefOf } from '@train-times/core/railway/service-id';
import type { Instant } from '@train-times/core/time/instant';
import { liveAssociations, portionsOf, stopIndexOf, throughPointsOf, type FindTrain } from './associations.ts';
import { announcedDestinations } from './destinations.ts';
import type { Reference } from './reference.ts';
import type { ShownTrain, Stop } from './shown.ts';

export interface StationCall {
  /** The booked minute in the service id. */
  readonly bookedAt: Instant;
  readonly service: Service;
  readonly call: Call;
  /** The train's own, so that one which ends here by joining another has no departure. */
  readonly point: TimingPoint;
}

/** A train that may be shown, as a run and as calls. */
export interface Service {
  readonly run: Run;
  /** As booked. */
  readonly startsAt: Instant;
  /** In running order. */
  readonly calls: readonly StationCall[];
  /** The CRS of each of `calls`, so that finding one does not read the others. */
  readonly callStationIds: readonly string[];
  /** The rids of the services whose train, or a part of it, makes this one. */
  readonly formedFrom: readonly string[];
  /** Where it forms each later service, by that one's rid. */
  readonly handovers: readonly { readonly rid: string; readonly pointIndex: number }[];
}

function runOf(train: ShownTrain, find: FindTrain, reference: Reference): Run {
  const { vehicle, headcode, operatorCode, cancelCode } = train.schedule;
  const firstCancelCode = train.stops.find(({ visit }) => visit.cancelCode)?.visit.cancelCode;
  return {
    key: train.rid,
    vehicle,
    headcode: vehicle === 'train' ? (headcode ?? null) : null,
    operatorCode,
    operatorName: reference.operators.get(operatorCode) ?? operatorCode,
    points: throughPointsOf(train, find),
    portions: portionsOf(train, find),
    delayReason: reference.delayReasons.get(train.running?.delayCode) ?? null,
    cancelReason: reference.cancelReasons.get(cancelCode ?? firstCancelCode) ?? null,
    formation: null,
    isLive: true,
  };
}

function buildStationCall(service: Service, index: number, stop: Stop, reference: Reference): StationCall | null {
  const { run } = service;
  const { point, visit, report } = stop;
  const ref = point.kind === 'call' && point.tiploc === run.points[index]?.tiploc && serviceRefOf(run, index);
  if (!ref) return null;
  // A reason given for a location overrides the train's.
  const delayReason = reference.delayReasons.get(report?.delayCode) ?? run.delayReason;
  const cancelReason = reference.cancelReasons.get(visit.cancelCode) ?? run.cancelReason;
  const isAsRun = delayReason === run.delayReason && cancelReason === run.cancelReason;
  const call = {
    serviceId: formatServiceId(ref),
    run: isAsRun ? run : { ...run, delayReason, cancelReason },
    index,
    destinations: announcedDestinations(run, index, visit.falseDestination, reference),
  };
  return { bookedAt: ref.bookedAt, service, call, point };
}

export function buildService(train: ShownTrain, find: FindTrain, reference: Reference): Service {
  const run = runOf(train, find, reference);
  const calls: StationCall[] = [];
  const callStationIds: string[] = [];
  const service = {
    run,
    startsAt: train.schedule.startsAt,
    calls,
    callStationIds,
    formedFrom: liveAssociations(train, 'other', ['forms', 'divides']).map(({ main }) => main.rid),
    handovers: liveAssociations(train, 'main', ['forms', 'divides']).map(({ main, other }) => ({
      rid: other.rid,
      pointIndex: stopIndexOf(train, main),
    })),
  };
  train.stops.forEach((stop, index) => {
    const call = buildStationCall(service, index, stop, reference);
    if (!call) return;
    calls.push(call);
    callStationIds.push(call.point.crs!);
  });
  return service;
}

/** The last call that a service makes before its train forms the service `rid`. */
export function findHandoverCall({ calls, handovers }: Service, rid: string): Call | undefined {
  const handover = handovers.find((candidate) => candidate.rid === rid);
  return handover && calls.findLast(({ call }) => call.index <= handover.pointIndex)?.call;
}

/** Where passengers can first board it. */
export const firstCallOf = ({ calls }: Service) => calls.find(({ point }) => !point.isCancelled)?.call;

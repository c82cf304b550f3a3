import type { FeedAnswer } from '@train-times/core/api/common';
import type { CallingPoint, ServiceDetail } from '@train-times/core/api/service';
import type { StationDirectory } from '@train-times/core/stations/station-directory';
import { toIso } from '@train-times/core/time/instant';
import { railClock } from '@train-times/core/time/rail-time';
import { destinationsOf, OPERATOR, trainFacts } from './board.ts';
import { lineShapeOf, routeShapeOf } from './shapes.ts';
import type { Trip } from './trip.ts';
import { isSometimesPassed } from './ways.ts';

function callingPointsOf({ train, calls, boardIndex }: Trip, stations: StationDirectory): CallingPoint[] {
  const nextIndex = calls.findIndex(({ prediction }) => prediction);
  return calls.map(({ stopId, prediction }, index) => {
    const station = stations.find(stopId);
    const time = prediction ? railClock(prediction.expectedAt) : null;
    const mayBePassed = !prediction && index > nextIndex && isSometimesPassed(train, stopId);
    return {
      locationId: stopId,
      name: station?.name ?? stopId,
      lat: station?.lat ?? null,
      lon: station?.lon ?? null,
      scheduled: time ?? '',
      expected: time,
      actual: index < nextIndex ? 'No report' : null,
      lateMinutes: null,
      isPass: false,
      isCancelled: false,
      isCallUncertain: mayBePassed || (!train.destination && index > Math.max(boardIndex, nextIndex)),
      platform: prediction?.platform ?? null,
    };
  });
}

export function tripDetailOf(
  serviceId: string,
  trip: Trip,
  stations: StationDirectory,
): Omit<ServiceDetail, keyof FeedAnswer> {
  const { train, calls, boardIndex } = trip;
  const stopIds = calls.map(({ stopId }) => stopId);
  return {
    serviceId,
    mode: 'underground',
    vehicle: 'train',
    headcode: null,
    operator: OPERATOR,
    destinations: destinationsOf(train),
    callingPoints: callingPointsOf(trip, stations),
    boardIndex,
    portions: [],
    lastReportedIndex: null,
    lastReportedLocationId: null,
    lastReportedAt: null,
    lastReportedEvent: null,
    lateMinutes: 0,
    isDelayUnknown: false,
    isCancelled: false,
    reason: null,
    isLive: true,
    formation: null,
    formedBy: null,
    routeShape: routeShapeOf(train.line.id, stopIds),
    underground: {
      ...trainFacts(train),
      expectedAt: toIso(calls[boardIndex]!.prediction?.expectedAt ?? null),
      isNumbered: train.number !== null,
      lineShape: lineShapeOf(train.line.id),
    },
  };
}

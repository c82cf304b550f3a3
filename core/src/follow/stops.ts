import type { Journey } from '../api/departures.ts';
import type { StopRef } from '../api/follow.ts';
import type { CallingPoint, ServiceDetail } from '../api/service.ts';

type Portion = ServiceDetail['portions'][number];

/** A call at which a passenger who boards at the service's `boardIndex` can alight. */
export interface OnwardStop {
  readonly ref: StopRef;
  readonly point: CallingPoint;
  /** Every point from the boarding station to the stop, both included. */
  readonly path: readonly CallingPoint[];
  /** The portion that divides off to reach the stop. Null if the main train reaches it. */
  readonly portion: Portion | null;
  readonly isCancelled: boolean;
}

const STATION_CODE = /^[A-Z]{3}$/;
const OPPOSITE_END = { front: 'rear', rear: 'front' } as const;

function canAlightAt({ isPass, isPickUpOnly, locationId }: CallingPoint): boolean {
  return !isPass && !isPickUpOnly && STATION_CODE.test(locationId);
}

function listDivisions({ portions, boardIndex }: ServiceDetail): Portion[] {
  return portions.filter(({ kind, atIndex }) => kind === 'divides' && atIndex > boardIndex);
}

/** Lists the main train's stops in running order, then those of each portion that divides off. */
export function listOnwardStops(service: ServiceDetail): OnwardStop[] {
  const { callingPoints, boardIndex } = service;
  const stops: OnwardStop[] = [];

  function addStops(sharedPath: CallingPoint[], points: CallingPoint[], portion: Portion | null): void {
    points.forEach((point, index) => {
      if (!canAlightAt(point)) return;
      const visitIndex = stops.filter(({ ref }) => ref.stationId === point.locationId).length;
      stops.push({
        ref: { stationId: point.locationId, visitIndex },
        point,
        path: [...sharedPath, ...points.slice(0, index + 1)],
        portion,
        isCancelled: point.isCancelled || portion?.isCancelled === true || sharedPath.at(-1)!.isCancelled,
      });
    });
  }

  addStops([callingPoints[boardIndex]!], callingPoints.slice(boardIndex + 1), null);
  for (const portion of listDivisions(service)) {
    addStops(callingPoints.slice(boardIndex, portion.atIndex + 1), portion.callingPoints.slice(1), portion);
  }
  return stops;
}

export function findOnwardStop(service: ServiceDetail, { stationId, visitIndex }: StopRef): OnwardStop | null {
  return listOnwardStops(service).filter(({ ref }) => ref.stationId === stationId)[visitIndex] ?? null;
}

/** The part of the train to travel in, if it divides at or after `stop.path[fromPathIndex]` and before the stop. */
export function findPortionToTravelIn(
  service: ServiceDetail,
  { portion, path }: OnwardStop,
  fromPathIndex: number,
): Journey['portion'] {
  const { callingPoints, boardIndex } = service;
  const stopIndex = boardIndex + path.length - 1;
  const division =
    portion ?? listDivisions(service).find(({ isCancelled, atIndex }) => !isCancelled && atIndex < stopIndex);
  if (!division || division.atIndex < boardIndex + fromPathIndex) return null;
  return {
    destinationName: (portion?.callingPoints ?? callingPoints).at(-1)!.name,
    dividesAtName: callingPoints[division.atIndex]!.name,
    end: portion ? portion.end : division.end && OPPOSITE_END[division.end],
  };
}

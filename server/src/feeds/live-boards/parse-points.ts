import type { Portion, TimingPoint } from '@train-times/core/railway/run';
import type { Instant } from '@train-times/core/time/instant';
import { dated, parseTiming, wordOf, type Side } from './parse-times.ts';
import type { WireCallingList, WireCallingPoint } from './wire.ts';

/** The feed gives one time a call: the departure before the board's station, and the arrival after it. */
function parsePoint(call: WireCallingPoint, side: Side, booked: Instant): TimingPoint {
  const timing = parseTiming(booked, call.et, call.at);
  return {
    tiploc: null,
    crs: call.crs,
    name: call.locationName,
    kind: 'call',
    arrival: side === 'after' ? timing : null,
    departure: side === 'before' ? timing : null,
    isCancelled: call.isCancelled || wordOf(call.at ?? call.et) === 'cancelled',
    platform: null,
    formerPlatform: null,
    carriages: call.length || null,
  };
}

/** The calls on one side of the board's station, in running order. Each is dated by the one nearer to the station. */
export function parsePoints(list: WireCallingList | undefined, side: Side, bookedHere: Instant): TimingPoint[] {
  const calls = list?.callingPoint ?? [];
  const points: TimingPoint[] = [];
  let neighbour = bookedHere;
  for (const call of side === 'after' ? calls : calls.toReversed()) {
    const booked = dated(call.st, side, neighbour);
    if (booked === null) continue;
    points.push(parsePoint(call, side, booked));
    neighbour = booked;
  }
  return side === 'after' ? points : points.reverse();
}

interface ThroughTrain {
  readonly points: readonly TimingPoint[];
  /** The board's station. */
  readonly index: number;
  readonly bookedHere: Instant;
}

/** Every list but the first is another portion. It repeats the call at which it meets the through train. */
export function parsePortions(lists: readonly WireCallingList[], side: Side, through: ThroughTrain): Portion[] {
  return lists.slice(1).flatMap((list) => {
    const points = parsePoints(list, side, through.bookedHere);
    const meeting = points.at(side === 'after' ? 0 : -1);
    if (!meeting) return [];

    const kind = side === 'before' ? 'joins' : list.serviceChangeRequired ? 'links' : 'divides';
    let atIndex = through.points.findIndex(
      ({ name }, index) =>
        name === meeting.name && (side === 'after' ? index >= through.index : index <= through.index),
    );
    if (atIndex < 0) {
      // No list names the board's own station, and a bus may start from another stop than the train's last.
      atIndex = kind === 'links' ? through.points.length - 1 : through.index;
      points.splice(side === 'after' ? 0 : points.length, 0, through.points[atIndex]!);
    }

    const detachesFront = (call: WireCallingPoint) => call.detachFront && call.locationName === meeting.name;
    const end =
      kind === 'divides' && lists.some(({ callingPoint }) => callingPoint.some(detachesFront)) ? 'front' : null;
    return { kind, atIndex, points, vehicle: list.serviceType ?? 'train', end, isCancelled: list.assocIsCancelled };
  });
}

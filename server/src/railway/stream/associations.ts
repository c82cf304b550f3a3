import type { Portion } from '@train-times/core/railway/run';
import type { Association, Visit } from '../../feeds/push-port/updates.ts';
import { isSameVisit } from '../../feeds/push-port/visit.ts';
import type { ShownTrain, Stop } from './shown.ts';

export type FindTrain = (rid: string) => ShownTrain | null;

/** The stop at which a visit is made, or the one before if the service is suppressed there; otherwise -1. */
export function stopIndexOf({ schedule: { visits }, stops }: ShownTrain, visit: Visit): number {
  const soFar = visits.slice(0, visits.findIndex((other) => isSameVisit(other, visit)) + 1);
  return stops.findLastIndex((stop) => soFar.includes(stop.visit));
}

/** The live associations by which a train comes from, or becomes part of, another. */
export function associationsInto(train: ShownTrain, ...kinds: Association['kind'][]): Association[] {
  return (train.associations ?? []).filter(
    ({ kind, other, isCancelled, isDeleted }) =>
      kinds.includes(kind) && other.rid === train.rid && !isCancelled && !isDeleted,
  );
}

/** Darwin says only whether it is the front that comes off, and says nothing until it has a forecast there. */
function endDetachedAt({ report }: Stop): Portion['end'] {
  if (!report) return null;
  return report.detachesFromFront ? 'front' : 'rear';
}

export function portionsOf(train: ShownTrain, find: FindTrain): Portion[] {
  const portions: Portion[] = [];
  for (const { kind, main, other, isCancelled = false, isDeleted } of train.associations ?? []) {
    if (kind === 'forms' || main.rid !== train.rid || isDeleted) continue;
    const partner = find(other.rid);
    if (!partner) continue;
    const [atIndex, meetsAt] = [stopIndexOf(train, main), stopIndexOf(partner, other)];
    if (atIndex < 0 || meetsAt < 0) continue;
    const stops = kind === 'joins' ? partner.stops.slice(0, meetsAt + 1) : partner.stops.slice(meetsAt);
    portions.push({
      kind,
      atIndex,
      points: stops.map(({ point }) => point),
      vehicle: partner.schedule.vehicle,
      end: kind === 'divides' ? endDetachedAt(train.stops[atIndex]!) : null,
      isCancelled: isCancelled || stops.every(({ point }) => point.kind !== 'call' || point.isCancelled),
    });
  }
  return portions.sort((a, b) => a.atIndex - b.atIndex);
}

/** A train that ends by joining another carries its passengers on, so its stops run on along the other's. */
export function throughStopsOf(train: ShownTrain, find: FindTrain): readonly Stop[] {
  const [join] = associationsInto(train, 'joins');
  const onward = join && find(join.main.rid);
  if (!onward) return train.stops;
  const [endsAt, meetsAt] = [stopIndexOf(train, join.other), stopIndexOf(onward, join.main)];
  const [last, meeting] = [train.stops[endsAt], onward.stops[meetsAt]];
  if (!last || last.point.isCancelled || last.visit.tiploc !== meeting?.visit.tiploc) return train.stops;
  const joined = { ...last, point: { ...last.point, departure: meeting.point.departure ?? last.point.departure } };
  return [...train.stops.slice(0, endsAt), joined, ...onward.stops.slice(meetsAt + 1)];
}

import type { Portion, TimingPoint } from '@train-times/core/railway/run';
import type { Association, Visit } from '../../feeds/push-port/updates.ts';
import { isSameVisit } from '../../feeds/push-port/visit.ts';
import type { ShownTrain, Stop } from './shown.ts';

export type FindTrain = (rid: string) => ShownTrain | null;

const pointsOf = ({ stops }: ShownTrain) => stops.map(({ point }) => point);

/** The stop at which a visit is made, or the one before if the service is suppressed there; otherwise -1. */
export function stopIndexOf({ schedule: { visits }, stops }: ShownTrain, visit: Visit): number {
  const soFar = visits.slice(0, visits.findIndex((other) => isSameVisit(other, visit)) + 1);
  return stops.findLastIndex((stop) => soFar.includes(stop.visit));
}

/** Those of some kinds that will go ahead, with the train on the given side. */
export function liveAssociations(
  train: ShownTrain,
  side: 'main' | 'other',
  kinds: Association['kind'][],
): Association[] {
  return (train.associations ?? []).filter(
    (one) => kinds.includes(one.kind) && one[side].rid === train.rid && !one.isCancelled && !one.isDeleted,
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
    const points = kind === 'joins' ? pointsOf(partner).slice(0, meetsAt + 1) : pointsOf(partner).slice(meetsAt);
    portions.push({
      kind,
      atIndex,
      points,
      vehicle: partner.schedule.vehicle,
      end: kind === 'divides' ? endDetachedAt(train.stops[atIndex]!) : null,
      isCancelled: isCancelled || points.every((point) => point.kind !== 'call' || point.isCancelled),
    });
  }
  return portions.sort((a, b) => a.atIndex - b.atIndex);
}

/** A train that ends by joining another carries its passengers on, so its points run on along the other's. */
export function throughPointsOf(train: ShownTrain, find: FindTrain): TimingPoint[] {
  const own = pointsOf(train);
  const [join] = liveAssociations(train, 'other', ['joins']);
  const main = join && find(join.main.rid);
  if (!main) return own;
  const [endsAt, meetsAt] = [stopIndexOf(train, join.other), stopIndexOf(main, join.main)];
  const [last, meeting] = [own[endsAt], main.stops[meetsAt]?.point];
  if (!last || last.isCancelled || last.tiploc !== meeting?.tiploc) return own;
  const joined = { ...last, departure: meeting.departure ?? last.departure };
  return [...own.slice(0, endsAt), joined, ...pointsOf(main).slice(meetsAt + 1)];
}

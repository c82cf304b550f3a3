import type { Formation } from '@train-times/core/api/service';
import { darwinFormation } from '../../feeds/darwin-formation.ts';
import type { ScheduledVisit } from '../../feeds/push-port/updates.ts';
import type { ShownTrain, Stop } from './shown.ts';
import { findVisit, type Train } from './train.ts';

/** What Network Rail plans a train to be. Darwin does not know it. */
export type PlannedFormation = Omit<Formation, 'carriages' | 'coaches'>;

/** Looks a train up by its uid and the date on which it starts (YYYY-MM-DD). Null if nothing is known. */
export type FindPlannedFormation = (uid: string, startDate: string) => Promise<PlannedFormation | null>;

export function coachesAt({ formations }: Train, visit: ScheduledVisit) {
  return formations?.lists.find(({ formationId }) => formationId === visit.formationId)?.coaches ?? [];
}

/** Loading is measured at a call and holds only there, so the figures shown are those of the last call reached. */
function loadingFor(train: ShownTrain, stop: Stop) {
  const loadingAt = ({ visit }: Stop) => findVisit(train.loadings, visit);
  const hasLeft = ({ point }: Stop) => point.kind === 'call' && point.departure?.actual != null;
  const latest = train.stops.findLast((other) => hasLeft(other) || loadingAt(other));
  const loading = latest && loadingAt(latest);
  return loading && loading.formationId === stop.visit.formationId ? loading.coaches : [];
}

/** What a train is made of at one of its stops. */
export function formationAt(train: ShownTrain, index: number, planned: PlannedFormation | null): Formation | null {
  const stop = train.stops[index];
  if (!stop) return null;
  const loading = loadingFor(train, stop);
  const coaches = coachesAt(train, stop.visit).map((coach) => ({
    ...coach,
    loadingPercent: loading.find(({ label }) => label === coach.label)?.percent ?? null,
  }));
  const reported = darwinFormation(stop.report?.carriages ?? 0, coaches, train.running?.isReversed ?? false);
  return planned ? { carriages: null, coaches: [], ...reported, ...planned } : reported;
}

import { timeOf, type Element } from './element.ts';
import type { Visit } from './updates.ts';

const TIMES = ['arrives', 'departs', 'passes', 'publicArrives', 'publicDeparts'] as const;

export function readVisit(tiploc: string, { attributes }: Element): Visit {
  return {
    tiploc,
    arrives: timeOf(attributes.wta),
    departs: timeOf(attributes.wtd),
    passes: timeOf(attributes.wtp),
    publicArrives: timeOf(attributes.pta),
    publicDeparts: timeOf(attributes.ptd),
  };
}

/** The earliest and the latest of a visit's booked times. */
export const firstTimeOf = (visit: Visit) =>
  visit.arrives ?? visit.passes ?? visit.publicArrives ?? visit.departs ?? visit.publicDeparts;
export const lastTimeOf = (visit: Visit) => visit.departs ?? visit.publicDeparts ?? firstTimeOf(visit);

/** Compares only the times that both give: a train cut short is named at its new terminus by arrival times alone. */
export function isSameVisit(a: Visit, b: Visit): boolean {
  if (a.tiploc !== b.tiploc) return false;
  const shared = TIMES.filter((time) => a[time] !== undefined && b[time] !== undefined);
  if (shared.length > 0) return shared.every((time) => a[time] === b[time]);
  return firstTimeOf(a) === undefined || firstTimeOf(b) === undefined;
}

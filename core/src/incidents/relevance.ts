import type { Impact, Incident } from '../api/incidents.ts';
import type { Instant } from '../time/instant.ts';

const RANK: Record<Impact, number> = { severe: 0, minor: 1, notice: 2, none: 3 };

export const worstFirst = (a: { impact: Impact }, b: { impact: Impact }): number => RANK[a.impact] - RANK[b.impact];

const earliestFirst = (a: Incident, b: Incident) => Date.parse(a.start) - Date.parse(b.start);

/** Work at night or at weekends has one span for all of it, so planned work that is `current` may be resting. */
export function phaseOf({ start, end }: Incident, now: Instant): 'upcoming' | 'current' | 'over' {
  if (end !== null && Date.parse(end) < now) return 'over';
  return Date.parse(start) > now ? 'upcoming' : 'current';
}

/** Worst first, then newest. */
export function currentIncidents(incidents: readonly Incident[], now: Instant): Incident[] {
  return incidents
    .filter((incident) => phaseOf(incident, now) === 'current')
    .sort((a, b) => worstFirst(a, b) || earliestFirst(b, a));
}

export function upcomingIncidents(incidents: readonly Incident[], now: Instant): Incident[] {
  return incidents.filter((incident) => phaseOf(incident, now) === 'upcoming').sort(earliestFirst);
}

export function affectsAny(incident: Incident, stations: readonly { id: string }[]): boolean {
  return stations.some(({ id }) => incident.stationIds.includes(id));
}

import { currentIncidents, upcomingIncidents } from '@train-times/core/incidents/relevance';
import { SECOND_MS } from '@train-times/core/time/instant';
import { ApiError } from '../http/errors.ts';
import type { Sources } from '../live-data/sources.ts';
import { defineRecipe, type Recipe } from './recipe.ts';

const REUSE_MS = 30 * SECOND_MS;

export function getDisruptionRecipe(sources: Sources, { includesUpcoming }: { includesUpcoming: boolean }): Recipe {
  const selectors = includesUpcoming ? [currentIncidents, upcomingIncidents] : [currentIncidents];
  return defineRecipe({
    read: () => sources.incidents.disruption(),
    present: (all, now) => ({ ...all, incidents: selectors.flatMap((select) => select(all.incidents, now)) }),
    reuseMs: REUSE_MS,
  });
}

export function getUpcomingIncidentsRecipe(sources: Sources): Recipe {
  return defineRecipe({
    read: () => sources.incidents.railIncidents(),
    present: (incidents, now) => ({ incidents: upcomingIncidents(incidents, now) }),
    reuseMs: REUSE_MS,
  });
}

export function getIncidentRecipe(sources: Sources, id: string): Recipe {
  return defineRecipe({
    read: async () => {
      const report = await sources.incidents.report(id);
      if (!report) throw new ApiError('unknown_incident', 'No such incident is listed. It may be over.');
      return report;
    },
    present: ({ incident, ...rest }) => ({ ...incident, ...rest }),
    reuseMs: REUSE_MS,
  });
}

import type { BoardKind } from '@train-times/core/api/departures';
import type { Sources } from '../live-data/sources.ts';
import { getDeparturesRecipe } from './departures.ts';
import { getDisruptionRecipe, getIncidentRecipe, getUpcomingIncidentsRecipe } from './incidents.ts';
import {
  getAreaPositionsRecipe,
  getRouteRecipe,
  getServicePositionRecipe,
  getStationPositionsRecipe,
} from './positions.ts';
import type { Recipe } from './recipe.ts';
import { getHeadcodeRecipe, getServiceRecipe } from './service.ts';
import { getWidgetRecipe } from './widget.ts';

/** Names an answer. It is plain data, so that it can cross threads and its JSON can be a cache key. */
export type AnswerRequest =
  | { type: 'departures'; station: string; to?: string; board: BoardKind }
  | { type: 'service'; id: string; since?: string }
  | { type: 'stationPositions' | 'widget'; stationId: string }
  | { type: 'servicePosition' | 'route'; serviceId: string }
  | { type: 'areaPositions'; area: string }
  | { type: 'headcode'; headcode: string }
  | { type: 'disruption'; includesUpcoming: boolean }
  | { type: 'upcomingIncidents' }
  | { type: 'incident'; id: string };

export function getRecipe(sources: Sources, request: AnswerRequest): Recipe {
  switch (request.type) {
    case 'departures':
      return getDeparturesRecipe(sources, request);
    case 'service':
      return getServiceRecipe(sources, request);
    case 'stationPositions':
      return getStationPositionsRecipe(sources, request.stationId);
    case 'widget':
      return getWidgetRecipe(sources, request.stationId);
    case 'servicePosition':
      return getServicePositionRecipe(sources, request.serviceId);
    case 'route':
      return getRouteRecipe(sources, request.serviceId);
    case 'areaPositions':
      return getAreaPositionsRecipe(sources, request.area);
    case 'headcode':
      return getHeadcodeRecipe(sources, request.headcode);
    case 'disruption':
      return getDisruptionRecipe(sources, request);
    case 'upcomingIncidents':
      return getUpcomingIncidentsRecipe(sources);
    case 'incident':
      return getIncidentRecipe(sources, request.id);
  }
}

import { boundsOfArea } from '@train-times/core/motion/areas';
import type { Call } from '@train-times/core/railway/run';
import { MINUTE_MS, SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { ApiError } from '../http/errors.ts';
import type { Sources } from '../live-data/sources.ts';
import { CENSUS_EVERY_MS } from '../railway/positions/census.ts';
import { routeOf } from '../railway/positions/route.ts';
import { requireService, requireStation } from './lookups.ts';
import { defineRecipe, type Recipe } from './recipe.ts';

const POSITION_REUSE_MS = 2 * SECOND_MS;

function presentPositions({ tracker, rail }: Sources, calls: readonly Call[], now: Instant) {
  return { positions: tracker.positions(calls, now), offersAllTrains: rail.hasWholeRailway() };
}

export function getStationPositionsRecipe(sources: Sources, stationId: string): Recipe {
  const { stations, rail, clock } = sources;
  const { id, type } = requireStation(stations, stationId);
  return defineRecipe({
    read: async () => (type === 'rail' ? rail.trainsAround(id) : { value: [], stale: false, generatedAt: clock.now() }),
    getRevision: () => rail.revisionAt(id),
    present: (calls, now) => presentPositions(sources, calls, now),
    reuseMs: POSITION_REUSE_MS,
  });
}

export function getServicePositionRecipe(sources: Sources, serviceId: string): Recipe {
  return defineRecipe({
    read: () => requireService(sources.rail, serviceId),
    present: (call, now) => presentPositions(sources, [call], now),
    reuseMs: POSITION_REUSE_MS,
  });
}

export function getAreaPositionsRecipe({ tracker, listRunningTrains }: Sources, area: string): Recipe {
  const bounds = boundsOfArea(area);
  if (!bounds) throw new ApiError('malformed', 'area must be gb, or a tile such as s-5-2');
  return defineRecipe({
    read: listRunningTrains,
    present: async (calls, now) => ({
      positions: await tracker.markersWithin(bounds, calls, now),
      offersAllTrains: true,
    }),
    reuseMs: CENSUS_EVERY_MS,
  });
}

export function getRouteRecipe({ rail, geography }: Sources, serviceId: string): Recipe {
  return defineRecipe({
    read: () => requireService(rail, serviceId),
    present: ({ run }) => routeOf(run, geography),
    reuseMs: MINUTE_MS,
  });
}

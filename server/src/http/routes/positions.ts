import { errorAnswer } from '@train-times/core/api/common';
import { areaAnswer, positionsAnswer, routeAnswer } from '@train-times/core/api/positions';
import { boundsOfArea } from '@train-times/core/motion/areas';
import type { Call } from '@train-times/core/railway/run';
import { MINUTE_MS, SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { CENSUS_EVERY_MS, createCensus } from '../../railway/positions/census.ts';
import { bundledGeography } from '../../railway/positions/geography.ts';
import { routeOf } from '../../railway/positions/route.ts';
import { Tracker } from '../../railway/positions/tracker.ts';
import type { Api } from '../api.ts';
import { ApiError } from '../errors.ts';
import { optionalStationId, requireService, requireStation, serviceId } from '../inputs.ts';
import type { RouteParts } from '../route-parts.ts';

const POSITION_REUSE_MS = 2 * SECOND_MS;

const positionsSchema = {
  summary: "Where a station's trains, one service or an area's trains probably are",
  querystring: z
    .object({
      station: optionalStationId,
      service: serviceId.optional(),
      area: z.string().trim().toLowerCase().max(20).optional().describe('`gb`, or a tile such as `s-5-2`.'),
    })
    .refine((query) => Object.values(query).filter(Boolean).length === 1, 'must give one of station, service and area'),
  response: { 200: z.union([positionsAnswer, areaAnswer]), default: errorAnswer },
};

const routeSchema = {
  summary: "A service's way over the track",
  params: z.object({ id: serviceId }),
  response: { 200: routeAnswer, default: errorAnswer },
};

export function positionsRoute(api: Api, { answers, stations, rail }: RouteParts, clock: Clock): void {
  const geography = bundledGeography();
  const tracker = new Tracker(geography);
  const census = createCensus(rail, clock);

  const present = (calls: readonly Call[], now: Instant) => ({
    positions: tracker.positions(calls, now),
    offersAllTrains: rail.hasWholeRailway(),
  });

  function sendStation(reply: FastifyReply, stationId: string) {
    const { id, type } = requireStation(stations, stationId);
    return answers.send(reply, {
      key: `positions station ${id}`,
      read: async () =>
        type === 'rail' ? rail.trainsAround(id) : { value: [], stale: false, generatedAt: clock.now() },
      revision: () => rail.revisionAt(id),
      present,
      reuseMs: POSITION_REUSE_MS,
    });
  }

  function sendService(reply: FastifyReply, id: string) {
    return answers.send(reply, {
      key: `positions service ${id}`,
      read: () => requireService(rail, id),
      present: (call, now) => present([call], now),
      reuseMs: POSITION_REUSE_MS,
    });
  }

  function sendArea(reply: FastifyReply, area: string) {
    const bounds = boundsOfArea(area);
    if (!bounds) throw new ApiError('malformed', 'area must be gb, or a tile such as s-5-2');
    return answers.send(reply, {
      key: `positions area ${area}`,
      read: census,
      present: async (calls, now) => ({
        positions: await tracker.markersWithin(bounds, calls, now),
        offersAllTrains: true,
      }),
      reuseMs: CENSUS_EVERY_MS,
    });
  }

  api.get('/positions', { schema: positionsSchema }, ({ query: { station, service, area = '' } }, reply) => {
    if (station) return sendStation(reply, station);
    return service ? sendService(reply, service) : sendArea(reply, area);
  });

  api.get('/service/:id/route', { schema: routeSchema }, ({ params }, reply) =>
    answers.send(reply, {
      key: `route ${params.id}`,
      read: () => requireService(rail, params.id),
      present: ({ run }) => routeOf(run, geography),
      reuseMs: MINUTE_MS,
    }),
  );
}

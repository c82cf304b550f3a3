import { errorAnswer } from '@train-times/core/api/common';
import { areaAnswer, positionsAnswer, routeAnswer } from '@train-times/core/api/positions';
import { boundsOfArea } from '@train-times/core/motion/areas';
import type { Call } from '@train-times/core/railway/run';
import { MINUTE_MS, SECOND_MS, type Clock } from '@train-times/core/time/instant';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { FeedUnavailable } from '../../feeds/feed-unavailable.ts';
import { bundledGeography } from '../../railway/positions/geography.ts';
import { routeOf } from '../../railway/positions/route.ts';
import { Tracker } from '../../railway/positions/tracker.ts';
import type { Sourced } from '../../railway/source.ts';
import type { Api } from '../api.ts';
import { ApiError } from '../errors.ts';
import { optionalStationId, requireService, requireStation, serviceId } from '../inputs.ts';
import type { RouteParts } from '../route-parts.ts';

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

  const sendPositions = (reply: FastifyReply, key: string, read: () => Promise<Sourced<readonly Call[]>>) =>
    answers.send(reply, {
      key: `positions ${key}`,
      read,
      present: (calls, now) => ({
        positions: tracker.positions(calls, now),
        offersAllTrains: rail.hasWholeRailway(),
      }),
      reuseMs: 2 * SECOND_MS,
    });

  function sendStation(reply: FastifyReply, stationId: string) {
    const { id, type } = requireStation(stations, stationId);
    return sendPositions(reply, `station ${id}`, async () =>
      type === 'rail' ? rail.trainsAround(id) : { value: [], stale: false, generatedAt: clock.now() },
    );
  }

  function sendService(reply: FastifyReply, id: string) {
    return sendPositions(reply, `service ${id}`, async () => {
      const service = await requireService(rail, id);
      return { ...service, value: [service.value] };
    });
  }

  function sendArea(reply: FastifyReply, area: string) {
    const bounds = boundsOfArea(area);
    if (!bounds) throw new ApiError('malformed', 'area must be gb, or a tile such as s-5-2');
    return answers.send(reply, {
      key: `positions area ${area}`,
      read: () => {
        const trains = rail.runningTrains();
        return trains
          ? Promise.resolve(trains)
          : Promise.reject(new FeedUnavailable('only the stream knows every train'));
      },
      present: (calls, now) => ({ positions: tracker.markersWithin(bounds, calls, now), offersAllTrains: true }),
      reuseMs: 10 * SECOND_MS,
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

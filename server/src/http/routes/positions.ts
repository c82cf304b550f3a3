import { errorAnswer } from '@train-times/core/api/common';
import { areaAnswer, positionsAnswer, routeAnswer } from '@train-times/core/api/positions';
import * as z from 'zod';
import type { AnswerCache } from '../answer-cache.ts';
import type { Api } from '../api.ts';
import { optionalStationId, serviceId } from '../inputs.ts';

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

export function registerPositionRoutes(api: Api, answers: AnswerCache): void {
  api.get('/positions', { schema: positionsSchema }, ({ query: { station, service, area = '' } }, reply) => {
    if (station) return answers.send(reply, { type: 'stationPositions', stationId: station });
    if (service) return answers.send(reply, { type: 'servicePosition', serviceId: service });
    return answers.send(reply, { type: 'areaPositions', area });
  });

  api.get('/service/:id/route', { schema: routeSchema }, ({ params }, reply) =>
    answers.send(reply, { type: 'route', serviceId: params.id }),
  );
}

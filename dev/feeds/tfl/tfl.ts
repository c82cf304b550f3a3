import { stationTable } from '@train-times/data/stations';
import { undergroundLines } from '@train-times/data/underground-lines';
import type { FastifyReply } from 'fastify';
import type { StandIn } from '../stand-in.ts';
import { arrivalRows } from './arrivals.ts';
import { stationNoticesRoute } from './station-notices.ts';
import { lineStatusRoute } from './status.ts';

interface ById {
  Params: { id: string };
}

/** As TfL's does, it repeats the request, key and all. */
function refuseUnknown(reply: FastifyReply, id: string) {
  return reply.code(404).send({
    $type: 'Tfl.Api.Presentation.Entities.ApiError, Tfl.Api.Presentation.Entities',
    exceptionType: 'EntityNotFoundException',
    httpStatusCode: 404,
    relativeUri: reply.request.url,
    message: `The following id is not recognised: ${id}`,
  });
}

export const unifiedApi: StandIn = (routes, parts) => {
  const { clock, key } = parts;
  routes.addHook<{ Querystring: { app_key?: string } }>('onRequest', async ({ query }, reply) => {
    if (query.app_key !== key) return reply.code(429).type('text/plain').send('Invalid app_key is provided.');
  });
  lineStatusRoute(routes, parts);
  stationNoticesRoute(routes, parts);
  routes.get<ById>('/StopPoint/:id/Arrivals', ({ params }, reply) => {
    const stop = stationTable.stations.find(({ id }) => id === params.id);
    return stop ? arrivalRows(clock.now(), stop.lines, stop.id) : refuseUnknown(reply, params.id);
  });
  routes.get<ById>('/Line/:id/Arrivals', ({ params }, reply) => {
    const isLine = undergroundLines.some(({ id }) => id === params.id);
    return isLine ? arrivalRows(clock.now(), [params.id]) : refuseUnknown(reply, params.id);
  });
};

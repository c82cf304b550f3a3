import { errorAnswer } from '@train-times/core/api/common';
import { serviceDetail } from '@train-times/core/api/service';
import { serviceChanges } from '@train-times/core/api/service-changes';
import { SECOND_MS } from '@train-times/core/time/instant';
import * as z from 'zod';
import { serviceDetailOf } from '../../railway/service-detail.ts';
import { tripDetailOf } from '../../underground/service-detail.ts';
import { parseTrainId } from '../../underground/train-id.ts';
import { readTrip } from '../../underground/underground.ts';
import type { Api } from '../api.ts';
import { refuseService, requireService, serviceId } from '../inputs.ts';
import type { RouteParts } from '../route-parts.ts';
import { ServiceEditions } from '../service-editions.ts';

const schema = {
  summary: "A service's calling points, last report and formation",
  params: z.object({ id: serviceId }),
  querystring: z.object({ since: z.string().max(40).optional().describe('The `edition` that the caller holds.') }),
  response: { 200: z.union([serviceDetail, serviceChanges]), default: errorAnswer },
};

export function serviceRoute(api: Api, { answers, stations, rail, underground }: RouteParts): void {
  const editions = new ServiceEditions();
  api.get('/service/:id', { schema }, ({ params, query }, reply) => {
    const key = `service ${JSON.stringify([params.id, query.since])}`;
    const train = parseTrainId(params.id);
    if (train && stations.find(train.stopId)) {
      return answers.send(reply, {
        key,
        read: async () => (await readTrip(underground, train)) ?? refuseService(),
        present: (trip) => editions.answer(tripDetailOf(params.id, trip, stations), query.since),
        reuseMs: 15 * SECOND_MS,
      });
    }
    return answers.send(reply, {
      key,
      read: () => requireService(rail, params.id),
      present: (call, now) => editions.answer(serviceDetailOf(call, stations, now), query.since),
      reuseMs: 15 * SECOND_MS,
    });
  });
}

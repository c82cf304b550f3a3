import { errorAnswer } from '@train-times/core/api/common';
import { serviceDetail } from '@train-times/core/api/service';
import { SECOND_MS } from '@train-times/core/time/instant';
import * as z from 'zod';
import { serviceDetailOf } from '../../railway/service-detail.ts';
import type { Api } from '../api.ts';
import { requireService, serviceId } from '../inputs.ts';
import type { RouteParts } from '../route-parts.ts';

const schema = {
  summary: "A service's calling points, last report and formation",
  params: z.object({ id: serviceId }),
  response: { 200: serviceDetail, default: errorAnswer },
};

export function serviceRoute(api: Api, { answers, stations, rail }: RouteParts): void {
  api.get('/service/:id', { schema }, ({ params }, reply) =>
    answers.send(reply, {
      key: `service ${params.id}`,
      read: () => requireService(rail, params.id),
      present: (call, now) => serviceDetailOf(call, stations, now),
      reuseMs: 15 * SECOND_MS,
    }),
  );
}

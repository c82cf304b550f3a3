import { errorAnswer } from '@train-times/core/api/common';
import { serviceDetail } from '@train-times/core/api/service';
import { serviceChanges } from '@train-times/core/api/service-changes';
import * as z from 'zod';
import type { AnswerCache } from '../answer-cache.ts';
import type { Api } from '../api.ts';
import { serviceId } from '../inputs.ts';

const schema = {
  summary: "A service's calling points, last report and formation",
  params: z.object({ id: serviceId }),
  querystring: z.object({ since: z.string().max(40).optional().describe('The `edition` that the caller holds.') }),
  response: { 200: z.union([serviceDetail, serviceChanges]), default: errorAnswer },
};

export function registerServiceRoute(api: Api, answers: AnswerCache): void {
  api.get('/service/:id', { schema }, ({ params, query }, reply) =>
    answers.send(reply, { type: 'service', id: params.id, since: query.since }),
  );
}

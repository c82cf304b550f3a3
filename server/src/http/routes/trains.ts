import { errorAnswer } from '@train-times/core/api/common';
import { parseHeadcode, trainsAnswer } from '@train-times/core/api/trains';
import { SECOND_MS } from '@train-times/core/time/instant';
import * as z from 'zod';
import { trainSummaryOf } from '../../railway/train-summary.ts';
import type { Api } from '../api.ts';
import type { RouteParts } from '../route-parts.ts';

const NOT_A_HEADCODE = 'must be a digit, a letter and two digits, such as 1A23';

const schema = {
  summary: 'The running passenger trains that have a headcode. Several can share one',
  querystring: z.object({ headcode: z.string(NOT_A_HEADCODE).transform(parseHeadcode).pipe(z.string(NOT_A_HEADCODE)) }),
  response: { 200: trainsAnswer, default: errorAnswer },
};

export function trainsRoute(api: Api, { answers, rail }: RouteParts): void {
  api.get('/trains', { schema }, ({ query: { headcode } }, reply) =>
    answers.send(reply, {
      key: `trains ${headcode}`,
      read: () => rail.trainsWithHeadcode(headcode),
      present: (calls, now) => ({ trains: calls.map((call) => trainSummaryOf(call, now)) }),
      reuseMs: 15 * SECOND_MS,
    }),
  );
}

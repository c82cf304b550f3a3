import { errorAnswer } from '@train-times/core/api/common';
import { parseHeadcode, trainsAnswer } from '@train-times/core/api/trains';
import * as z from 'zod';
import type { AnswerCache } from '../answer-cache.ts';
import type { Api } from '../api.ts';

const NOT_A_HEADCODE = 'must be a digit, a letter and two digits, such as 1A23';

const schema = {
  summary: 'The running passenger trains that have a headcode. Several can share one',
  querystring: z.object({ headcode: z.string(NOT_A_HEADCODE).transform(parseHeadcode).pipe(z.string(NOT_A_HEADCODE)) }),
  response: { 200: trainsAnswer, default: errorAnswer },
};

export function registerTrainsRoute(api: Api, answers: AnswerCache): void {
  api.get('/trains', { schema }, ({ query }, reply) => answers.send(reply, { type: 'headcode', ...query }));
}

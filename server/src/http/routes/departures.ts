import { errorAnswer } from '@train-times/core/api/common';
import { boardKind, departuresAnswer } from '@train-times/core/api/departures';
import * as z from 'zod';
import type { AnswerCache } from '../answer-cache.ts';
import type { Api } from '../api.ts';
import { optionalStationId, stationId } from '../inputs.ts';

const schema = {
  summary: "A station's departures or arrivals in the next two hours, or its departures for the rest of the day",
  querystring: z.object({
    station: stationId,
    to: optionalStationId.describe('Keeps the trains that call there.'),
    board: boardKind.default('departures'),
  }),
  response: { 200: departuresAnswer, default: errorAnswer },
};

export function registerDeparturesRoute(api: Api, answers: AnswerCache): void {
  api.get('/departures', { schema }, ({ query }, reply) => answers.send(reply, { type: 'departures', ...query }));
}

import { errorAnswer } from '@train-times/core/api/common';
import { stationsAnswer, type StationsAnswer } from '@train-times/core/api/stations';
import { stationTable } from '@train-times/data/stations';
import * as z from 'zod';
import type { Api } from '../api.ts';
import { PreparedAnswer } from '../prepared-answer.ts';

const schema = {
  summary: 'Every rail and Underground station',
  querystring: z.object({
    version: z.coerce.number('must be a whole number').int().optional().describe('The version that the caller holds.'),
  }),
  response: { 200: stationsAnswer, default: errorAnswer },
};

const prepare = (answer: StationsAnswer) =>
  new PreparedAnswer(JSON.stringify(answer), { 'cache-control': 'public, max-age=0, s-maxage=3600' });

export function stationsRoute(api: Api): void {
  const { version, stations } = stationTable;
  const current = prepare({ version });
  const whole = prepare({ version, stations: [...stations] });
  api.get('/stations', { schema }, ({ query }, reply) => (query.version === version ? current : whole).send(reply));
}

import { errorAnswer } from '@train-times/core/api/common';
import { widgetBoard } from '@train-times/core/api/widget';
import * as z from 'zod';
import type { AnswerCache } from '../answer-cache.ts';
import type { Api } from '../api.ts';
import { stationId } from '../inputs.ts';

const schema = {
  summary: "A station's next departures and the state of the network, as text that a widget can draw",
  querystring: z.object({ station: stationId }),
  response: { 200: widgetBoard, default: errorAnswer },
};

export function registerWidgetRoute(api: Api, answers: AnswerCache): void {
  api.get('/widget', { schema }, ({ query }, reply) =>
    answers.send(reply, { type: 'widget', stationId: query.station }),
  );
}

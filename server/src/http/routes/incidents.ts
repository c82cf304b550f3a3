import { errorAnswer } from '@train-times/core/api/common';
import { incidentDetail, incidentsAnswer, upcomingAnswer } from '@train-times/core/api/incidents';
import * as z from 'zod';
import type { AnswerCache } from '../answer-cache.ts';
import type { Api } from '../api.ts';

const createSchema = (summary: string, answer: z.ZodType) => ({
  summary,
  response: { 200: answer, default: errorAnswer },
});

const allSchema = createSchema(
  'Current and upcoming incidents, and the status of each Underground line and rail operator',
  incidentsAnswer,
);
const currentSchema = createSchema(
  'Current incidents and statuses alone, which are a small part of the whole',
  incidentsAnswer,
);
const upcomingSchema = createSchema('Upcoming rail work alone, which seldom changes', upcomingAnswer);
const detailSchema = { ...createSchema('One incident in full', incidentDetail), params: z.object({ id: z.string() }) };

export function registerIncidentRoutes(api: Api, answers: AnswerCache): void {
  api.get('/incidents', { schema: allSchema }, (_request, reply) =>
    answers.send(reply, { type: 'disruption', includesUpcoming: true }),
  );
  api.get('/incidents/current', { schema: currentSchema }, (_request, reply) =>
    answers.send(reply, { type: 'disruption', includesUpcoming: false }),
  );
  api.get('/incidents/upcoming', { schema: upcomingSchema }, (_request, reply) =>
    answers.send(reply, { type: 'upcomingIncidents' }),
  );
  api.get('/incidents/:id', { schema: detailSchema }, ({ params }, reply) =>
    answers.send(reply, { type: 'incident', id: params.id }),
  );
}

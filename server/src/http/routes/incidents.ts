import { errorAnswer } from '@train-times/core/api/common';
import { incidentDetail, incidentsAnswer, upcomingAnswer } from '@train-times/core/api/incidents';
import { currentIncidents, upcomingIncidents } from '@train-times/core/incidents/relevance';
import { SECOND_MS } from '@train-times/core/time/instant';
import * as z from 'zod';
import type { IncidentSource } from '../../incidents/source.ts';
import type { Api } from '../api.ts';
import { ApiError } from '../errors.ts';
import type { RouteParts } from '../route-parts.ts';

const reuseMs = 30 * SECOND_MS;

const described = (summary: string, answer: z.ZodType) => ({
  summary,
  response: { 200: answer, default: errorAnswer },
});

const LISTS = [
  {
    path: '/incidents',
    summary: 'Current and upcoming incidents, and the status of each Underground line and rail operator',
    phases: [currentIncidents, upcomingIncidents],
  },
  {
    path: '/incidents/current',
    summary: 'Current incidents and statuses alone, which are a small part of the whole',
    phases: [currentIncidents],
  },
];
const upcomingSchema = described('Upcoming rail work alone, which seldom changes', upcomingAnswer);
const detailSchema = { ...described('One incident in full', incidentDetail), params: z.object({ id: z.string() }) };

async function requireReport(source: IncidentSource, id: string) {
  const report = await source.report(id);
  if (!report) throw new ApiError('unknown_incident', 'No such incident is listed. It may be over.');
  return report;
}

export function incidentsRoute(api: Api, { answers }: RouteParts, source: IncidentSource): void {
  for (const { path, summary, phases } of LISTS) {
    api.get(path, { schema: described(summary, incidentsAnswer) }, (_request, reply) =>
      answers.send(reply, {
        key: path,
        read: () => source.disruption(),
        present: (all, now) => ({ ...all, incidents: phases.flatMap((select) => select(all.incidents, now)) }),
        reuseMs,
      }),
    );
  }

  api.get('/incidents/upcoming', { schema: upcomingSchema }, (_request, reply) =>
    answers.send(reply, {
      key: '/incidents/upcoming',
      read: () => source.railIncidents(),
      present: (incidents, now) => ({ incidents: upcomingIncidents(incidents, now) }),
      reuseMs,
    }),
  );

  api.get('/incidents/:id', { schema: detailSchema }, ({ params: { id } }, reply) =>
    answers.send(reply, {
      key: `incident ${id}`,
      read: () => requireReport(source, id),
      present: ({ incident, ...rest }) => ({ ...incident, ...rest }),
      reuseMs,
    }),
  );
}

import * as z from 'zod';
import { MINUTE_MS } from '../time/instant.ts';
import { feedAnswer, isoInstant, richText } from './common.ts';

/** Incidents change slowly: a list no older than this is served as fresh while the next is fetched. */
export const RECENT_LIST_MS = 8 * MINUTE_MS;

const impact = z
  .enum(['severe', 'minor', 'notice', 'none'])
  .describe("Our ranking of the feed's own words. `notice` is anything expected, and `none` is a good service.");
export type Impact = z.infer<typeof impact>;

export const incident = z
  .object({
    id: z.string(),
    kind: z.enum(['rail', 'underground']),
    title: z.string(),
    summary: z.string().describe('The opening of the description, as plain text.'),
    routes: z.array(z.string()),
    start: isoInstant,
    end: isoInstant.nullable(),
    planned: z.boolean(),
    severity: z.string().describe('In words, such as "Major disruption" or "Part Suspended".'),
    impact,
    pageUrl: z.string().nullable(),
    mapUrl: z.string().nullable(),
    operators: z.array(z.string()).describe('Their names.'),
    stationIds: z.array(z.string()).describe('The stations that it is taken to affect.'),
  })
  .meta({ id: 'Incident' });
export type Incident = z.infer<typeof incident>;

export const incidentDetail = feedAnswer.extend({
  ...incident.shape,
  description: richText,
  updatedAt: isoInstant.nullable(),
  withdrawn: z.enum(['cleared', 'calledOff']).nullable().describe('Why it no longer applies, whatever its dates say.'),
});
export type IncidentDetail = z.infer<typeof incidentDetail>;

const serviceStatus = z.object({
  id: z.string(),
  name: z.string(),
  status: z.string().describe("In the feed's own words."),
  impact,
  incidentIds: z.array(z.string()).describe('The listed incidents that explain it, newest first.'),
});
export type ServiceStatus = z.infer<typeof serviceStatus>;

const lineStatus = serviceStatus.extend({
  colour: z.string(),
  statuses: z.array(z.object({ severity: z.string(), reason: z.string().nullable() })).describe('Worst first.'),
});
export type LineStatus = z.infer<typeof lineStatus>;

const feedState = z.object({
  state: z.enum(['fresh', 'stale', 'failed', 'off']).describe('When failed or off, an empty list means "unknown".'),
  lastHeardAt: isoInstant.nullable().describe('Set while it is stale.'),
});
export type FeedState = z.infer<typeof feedState>;

export const incidentsAnswer = feedAnswer.extend({
  incidents: z.array(incident).describe('Current ones, worst first, then upcoming ones by date.'),
  lines: z.array(lineStatus),
  operators: z.array(serviceStatus),
  feeds: z.object({ incidents: feedState, lines: feedState, operators: feedState }),
});
export type IncidentsAnswer = z.infer<typeof incidentsAnswer>;

export const upcomingAnswer = feedAnswer.extend({ incidents: z.array(incident).describe('By date.') });
export type UpcomingAnswer = z.infer<typeof upcomingAnswer>;

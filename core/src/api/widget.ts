import * as z from 'zod';
import { feedAnswer, isoInstant } from './common.ts';

export const tone = z.enum(['muted', 'good', 'warning', 'bad']).describe('The name of a status colour.');
export type Tone = z.infer<typeof tone>;

export const widgetRow = z
  .object({
    serviceId: z.string(),
    time: z.string().describe('HH:mm in Britain: the booked time of a train, or the predicted one on the Underground.'),
    destination: z.string(),
    status: z.string().describe('"On time", "Exp 08:09", "Delayed", "Cancelled", "No report", or the name of a line.'),
    tone,
    platform: z.string().nullable().describe('Null if none is given or the train is cancelled.'),
    isPlatformChanged: z.boolean(),
    isCancelled: z.boolean(),
    lineId: z.string().nullable().describe('Only on the Underground.'),
    accessibilityLabel: z.string(),
    expiresAt: isoInstant.describe('When to remove the row if no newer data has arrived.'),
  })
  .meta({ id: 'WidgetRow' });
export type WidgetRow = z.infer<typeof widgetRow>;

export const widgetStatus = z
  .object({
    subject: z.string(),
    text: z.string().describe('Empty if the subject says it all.'),
    tone,
    lineIds: z.array(z.string()).describe('The Underground lines whose colours go with it.'),
  })
  .meta({ id: 'WidgetStatus' });
export type WidgetStatus = z.infer<typeof widgetStatus>;

export const widgetSummary = z.object({ text: z.string(), tone }).meta({ id: 'WidgetSummary' });
export type WidgetSummary = z.infer<typeof widgetSummary>;

export const widgetSection = z
  .object({
    title: z.string(),
    summary: widgetSummary,
    statuses: z.array(widgetStatus).describe('The few that matter most to the station.'),
  })
  .meta({ id: 'WidgetSection' });
export type WidgetSection = z.infer<typeof widgetSection>;

export const widgetBoard = feedAnswer.extend({
  stationId: z.string(),
  rows: z.array(widgetRow),
  disruption: widgetSummary.describe('The count of current incidents that affect the station.'),
  sections: z.array(widgetSection).describe('Rail incidents, rail service status and Underground line status.'),
});
export type WidgetBoard = z.infer<typeof widgetBoard>;

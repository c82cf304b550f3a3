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
    subject: z.string().nullable().describe('The operator or line that `text` is about.'),
    text: z.string(),
    tone,
    lineId: z.string().nullable(),
  })
  .meta({ id: 'WidgetStatus' });
export type WidgetStatus = z.infer<typeof widgetStatus>;

export const widgetSection = z.object({
  title: z.string(),
  summary: widgetStatus,
  statuses: z.array(widgetStatus).describe('The worst few, worst first.'),
});
export type WidgetSection = z.infer<typeof widgetSection>;

export const widgetBoard = feedAnswer.extend({
  stationId: z.string(),
  rows: z.array(widgetRow),
  disruption: widgetStatus.describe('How many current incidents affect the station.'),
  sections: z.array(widgetSection).describe('Rail incidents, rail service status and Underground line status.'),
});
export type WidgetBoard = z.infer<typeof widgetBoard>;

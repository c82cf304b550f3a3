import * as z from 'zod';
import { feedAnswer, isoInstant } from './common.ts';
import { destination, vehicle } from './departures.ts';
import { undergroundService } from './underground.ts';

export const callingPoint = z
  .object({
    locationId: z.string().describe('A station id, else a TIPLOC.'),
    name: z.string(),
    scheduled: z
      .string()
      .describe('HH:mm in Britain. On the Underground it is the prediction, or empty if there is none.'),
    expected: z.string().nullable().describe('HH:mm, "On time", "Delayed" or "Cancelled". Null once it has happened.'),
    actual: z.string().nullable().describe('HH:mm or "No report". Null until it has happened.'),
    lateMinutes: z.number().nullable(),
    isPass: z.boolean(),
    isCancelled: z.boolean(),
    isPickUpOnly: z.boolean().optional().describe('Passengers may not alight here. Only the Push Port says so.'),
    isCallUncertain: z
      .boolean()
      .optional()
      .describe('The feed does not show whether this Underground train calls here.'),
    platform: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
  })
  .meta({ id: 'CallingPoint' });
export type CallingPoint = z.infer<typeof callingPoint>;

export const formation = z
  .object({
    carriages: z.number().nullable(),
    coaches: z.array(
      z.object({
        label: z.string(),
        seating: z.enum(['first', 'standard', 'mixed']).nullable(),
        toilet: z.enum(['standard', 'accessible']).nullable(),
        loadingPercent: z.number().nullable(),
      }),
    ),
    category: z.string().nullable(),
    powerType: z.string().nullable(),
    timingLoad: z.string().nullable(),
    maxSpeedMph: z.number().nullable(),
    seatingClasses: z.array(z.string()),
    reservations: z.string().nullable(),
    catering: z.string().nullable(),
    operatingChars: z.array(z.string()),
  })
  .meta({ id: 'Formation', description: 'What the train is made of, in plain words.' });
export type Formation = z.infer<typeof formation>;

const portion = z.object({
  kind: z.enum(['divides', 'joins', 'links']),
  atIndex: z.number().describe('Where it meets this service, as an index into its calling points.'),
  vehicle,
  end: z.enum(['front', 'rear']).nullable(),
  isCancelled: z.boolean(),
  callingPoints: z.array(callingPoint),
});

export const lastReport = z.object({
  name: z.string(),
  event: z.enum(['arrived', 'departed', 'passed']),
  at: isoInstant,
});

export const trainSummary = z
  .object({
    serviceId: z.string(),
    headcode: z.string().nullable(),
    operator: z.string(),
    scheduled: z.string().describe('When it is booked to start, as HH:mm in Britain.'),
    originName: z.string(),
    destinationName: z.string(),
    lastReport: lastReport.nullable(),
    lateMinutes: z.number(),
    isDelayUnknown: z.boolean(),
  })
  .meta({ id: 'TrainSummary' });
export type TrainSummary = z.infer<typeof trainSummary>;

const formedBy = trainSummary.extend({
  arrival: z.object({
    scheduled: z.string(),
    expected: z.string().describe('HH:mm, "On time", "Delayed", "Cancelled" or "No report".'),
    lateMinutes: z.number().nullable(),
    hasArrived: z.boolean(),
  }),
});

export const serviceDetail = feedAnswer
  .extend({
    serviceId: z.string(),
    edition: z.string().optional().describe('Send it as `since` to be told only what has changed.'),
    mode: z.enum(['rail', 'underground']),
    vehicle,
    headcode: z.string().nullable(),
    operator: z.string(),
    destinations: z.array(destination),
    callingPoints: z.array(callingPoint),
    boardIndex: z.number().describe('The calling point whose board lists the service under this id.'),
    portions: z.array(portion),
    lastReportedIndex: z.number().nullable(),
    lastReportedLocationId: z.string().nullable(),
    lastReportedAt: isoInstant.nullable(),
    lastReportedEvent: z.enum(['arrived', 'departed', 'passed']).nullable(),
    lateMinutes: z.number(),
    isDelayUnknown: z.boolean().describe('Delayed by an unknown amount; `lateMinutes` is then a floor.'),
    isCancelled: z.boolean(),
    reason: z.string().nullable(),
    isLive: z.boolean().describe('False once the feed has lost sight of the train.'),
    formation: formation.nullable(),
    formedBy: formedBy.nullable().describe('Until it starts: the passenger service whose train will form it.'),
    routeShape: z
      .array(z.tuple([z.number(), z.number()]))
      .nullable()
      .describe("An Underground train's route, as [lat, lon] pairs."),
    underground: undergroundService.optional(),
  })
  .meta({ id: 'ServiceDetail' });
export type ServiceDetail = z.infer<typeof serviceDetail>;

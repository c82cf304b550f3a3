import * as z from 'zod';
import { feedAnswer, isoInstant, richText } from './common.ts';
import { undergroundTrain } from './underground.ts';

export const vehicle = z.enum(['train', 'bus', 'ferry']);

export const boardKind = z
  .enum(['departures', 'arrivals', 'later'])
  .describe('"later" is every departure through to the last train of the night.');
export type BoardKind = z.infer<typeof boardKind>;

export const destination = z.object({
  id: z.string(),
  name: z.string(),
  via: z.string().nullable().describe('With its leading word: "via Crewe".'),
});

/** How a departure serves the station named by `to`. */
const journey = z.object({
  arrivesAt: isoInstant.nullable().describe('The expected arrival, else the booked one.'),
  isArrivalUncertain: z.boolean().describe('The train is delayed by an unknown amount.'),
  minutes: z.number().nullable(),
  isFirstToArrive: z.boolean(),
  isCallCancelled: z.boolean().describe('The train no longer calls there.'),
  isCallUncertain: z
    .boolean()
    .optional()
    .describe('The feed does not show whether this Underground train calls there.'),
  portion: z
    .object({ destinationName: z.string(), dividesAtName: z.string(), end: z.enum(['front', 'rear']).nullable() })
    .nullable()
    .describe('The part of a dividing train to travel in.'),
});
export type Journey = z.infer<typeof journey>;

export const departure = z
  .object({
    serviceId: z.string(),
    stationId: z.string(),
    scheduled: z.string().describe('HH:mm in Britain.'),
    expected: z.string().describe('HH:mm, "On time", "Delayed", "Cancelled" or "No report".'),
    scheduledAt: isoInstant,
    expectedAt: isoInstant.nullable(),
    lateMinutes: z.number().nullable(),
    minutesAway: z.number().nullable(),
    platform: z.string().nullable(),
    formerPlatform: z.string().nullable().describe('The platform shown before this one, if it has changed.'),
    originName: z.string().optional().describe('Only on an arrivals board, whose times are those of arrival.'),
    destinationId: z.string(),
    destinationName: z.string().describe('Every destination, joined by "&".'),
    destinations: z.array(destination),
    bookedDestinationName: z.string().nullable().describe('Where the train was to go, if it now ends short.'),
    operator: z.string(),
    vehicle,
    carriages: z.number().nullable(),
    isCancelled: z.boolean(),
    reason: z.string().nullable().describe('Why it is cancelled, cut short or late.'),
    journey: journey.nullable(),
    underground: undergroundTrain
      .optional()
      .describe('Only on the Underground, where every time is a predicted arrival.'),
  })
  .meta({ id: 'Departure' });
export type Departure = z.infer<typeof departure>;

export const departuresAnswer = feedAnswer.extend({
  departures: z.array(departure),
  boards: z.array(boardKind).describe('The boards on offer at present.'),
  messages: z.array(richText).describe("The station's notices."),
  listedUntil: isoInstant.optional().describe('Only on a stale board whose later trains could not be fetched.'),
});
export type DeparturesAnswer = z.infer<typeof departuresAnswer>;

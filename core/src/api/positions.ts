import * as z from 'zod';
import { feedAnswer, isoInstant } from './common.ts';

/** The next few minutes of a train's estimated movement. The arrays are keyframes, with straight lines between. */
export const trajectory = z
  .object({
    path: z.string().describe('The track that the estimate and its uncertainty cover, as an encoded polyline.'),
    startsAt: isoInstant,
    seconds: z
      .array(z.number())
      .describe('From `startsAt`, never falling. The train is held at the first and the last, and jumps at a repeat.'),
    metres: z.array(z.number()).describe('How far along the path the train probably is.'),
    behindMetres: z
      .array(z.number())
      .optional()
      .describe("How far behind that it may be. With `aheadMetres`, an 80% bound. An area's trains go without."),
    aheadMetres: z.array(z.number()).optional(),
  })
  .meta({ id: 'Trajectory' });
export type Trajectory = z.infer<typeof trajectory>;

/** As much as it takes to draw and name a train. */
export const trainMarker = z
  .object({
    serviceId: z.string(),
    runKey: z.string().describe('The same for one train under any of its service ids. Not for storing.'),
    status: z.enum(['early', 'onTime', 'late', 'cancelled']),
    lateMinutes: z.number(),
    isDelayUnknown: z.boolean(),
    stale: z.boolean().describe('Its last report is over 15 minutes old, and it is shown there.'),
    staleAt: isoInstant.optional().describe('When it turns stale, if that falls within the trajectory.'),
    headcode: z.string().nullable(),
    destinationName: z.string(),
    trajectory,
  })
  .meta({ id: 'TrainMarker' });
export type TrainMarker = z.infer<typeof trainMarker>;

export const trainPosition = trainMarker
  .extend({
    lat: z.number(),
    lon: z.number(),
    bearingDeg: z.number(),
    estimated: z.literal(true),
    uncertaintyMetres: z.number().describe('Unless it is stale, the train is within this distance four times in five.'),
    computedAt: isoInstant,
    operator: z.string(),
    isLive: z.boolean().describe('False once the feed has lost sight of the train: no more reports will come.'),
    lastReport: z
      .object({ name: z.string(), event: z.enum(['arrived', 'departed', 'passed']), at: isoInstant })
      .nullable(),
    call: z
      .object({
        stationId: z.string(),
        scheduled: z.string(),
        expected: z.string(),
        arrivesAt: isoInstant.nullable(),
        departsAt: isoInstant.nullable(),
        platform: z.string().nullable(),
      })
      .nullable()
      .describe('Its call at the station that was asked about, or whose board gave the service id.'),
  })
  .meta({ id: 'TrainPosition' });
export type TrainPosition = z.infer<typeof trainPosition>;

const trainsAnswer = feedAnswer.extend({
  offersAllTrains: z.boolean().describe('Whether the server now knows every train, and so answers for an area.'),
});

export const positionsAnswer = trainsAnswer.extend({ positions: z.array(trainPosition) });
export type PositionsAnswer = z.infer<typeof positionsAnswer>;

export const areaAnswer = trainsAnswer.extend({ positions: z.array(trainMarker) });
export type AreaAnswer = z.infer<typeof areaAnswer>;

/** The whole of one service's way over the track. */
export const routeAnswer = feedAnswer.extend({
  paths: z.array(z.string()).describe('Encoded polylines in running order: several if part of the way is unknown.'),
  calls: z.array(z.object({ stationId: z.string(), name: z.string(), lat: z.number(), lon: z.number() })),
});
export type RouteAnswer = z.infer<typeof routeAnswer>;

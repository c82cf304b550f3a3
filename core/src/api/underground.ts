import * as z from 'zod';
import { isoInstant } from './common.ts';

export const undergroundTrain = z
  .object({
    lineId: z.string(),
    lineName: z.string(),
    direction: z.string().nullable().describe('As the platform is signed: "Northbound", "Inner Rail".'),
    towards: z.string().nullable().describe('As the platform\'s indicator has it: "Edgware via CX".'),
    location: z.string().nullable().describe('Where the train is: "Approaching Green Park".'),
    isArrivalOnly: z.boolean().describe('The train ends here. When and for where it leaves again is not published.'),
  })
  .meta({ id: 'UndergroundTrain' });
export type UndergroundTrain = z.infer<typeof undergroundTrain>;

export const undergroundService = undergroundTrain.extend({
  expectedAt: isoInstant.nullable().describe("When it reaches the board's station. Null once it has left."),
  isNumbered: z.boolean().describe('A train with no number cannot be followed, so it has a time at one station only.'),
  lineShape: z.array(z.string()).describe("The whole line's track, as encoded polylines."),
});
export type UndergroundService = z.infer<typeof undergroundService>;

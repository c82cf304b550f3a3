import type { Itinerary } from '@train-times/core/estimate/course';
import { estimateRun } from '@train-times/core/estimate/estimate';
import { uncertaintyMetres } from '@train-times/core/estimate/trajectory';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import type { Timing } from '@train-times/core/railway/run';
import type { Instant } from '@train-times/core/time/instant';
import { bundledGeography } from '@train-times/server/railway/positions/geography';
import { createInterface } from 'node:readline';
import * as z from 'zod';

const MOST_POINTS = 1000;

const instant = z.iso.datetime({ offset: true }).transform(Date.parse);
const optionalInstant = instant.nullable().default(null);
const identified = z.object({ id: z.union([z.number(), z.string()]) });
const question = identified.extend({
  now: instant,
  points: z
    .array(
      z
        .object({
          tiploc: z.string().trim().toUpperCase(),
          isPass: z.boolean().default(false),
          bookedArrival: optionalInstant,
          bookedDeparture: optionalInstant,
          expectedArrival: optionalInstant,
          expectedDeparture: optionalInstant,
          actualArrival: optionalInstant,
          actualDeparture: optionalInstant,
        })
        .refine((point) => point.bookedArrival ?? point.bookedDeparture, 'needs a booked time'),
    )
    .min(2)
    .max(MOST_POINTS),
});

function timing(working: Instant | null, expected: Instant | null, actual: Instant | null): Timing | null {
  return working === null
    ? null
    : { booked: null, working, expected, actual, isDelayUnknown: false, isUnreported: false };
}

function runOf({ points }: z.infer<typeof question>): Itinerary {
  return {
    vehicle: 'train',
    points: points.map((point) => ({
      tiploc: point.tiploc,
      crs: null,
      name: point.tiploc,
      kind: point.isPass ? 'pass' : 'call',
      arrival: timing(point.bookedArrival, point.expectedArrival, point.actualArrival),
      departure: timing(point.bookedDeparture, point.expectedDeparture, point.actualDeparture),
      isCancelled: false,
      platform: null,
      formerPlatform: null,
      carriages: null,
    })),
  };
}

const geography = bundledGeography();

function answer(input: unknown): object {
  const asked = question.parse(input);
  const estimate = estimateRun(runOf(asked), geography);
  if (!estimate) throw new Error('no known track joins its timing points in the time booked');
  const at = locate(estimate.motion, asked.now, blankWhereabouts());
  return { id: asked.id, lat: at.lat, lon: at.lon, uncertaintyMetres: uncertaintyMetres(at) };
}

function explain(error: unknown): string {
  if (!(error instanceof z.ZodError)) return error instanceof Error ? error.message : String(error);
  const { path, message } = error.issues[0]!;
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber++;
  if (line.trim() === '') continue;
  let input: unknown;
  try {
    input = JSON.parse(line.trim());
    console.log(JSON.stringify(answer(input)));
  } catch (error) {
    const id = identified.safeParse(input).data?.id ?? null;
    console.log(JSON.stringify({ id, error: `line ${lineNumber}: ${explain(error)}` }));
    process.exitCode = 1;
  }
}

import * as z from 'zod';
import { lonLat, type Sources } from './sources.ts';

const manifest = z.object({
  lines: z.array(z.object({ id: z.string(), name: z.string(), mode: z.string() })),
});

const branch = z
  .object({
    direction: z.enum(['inbound', 'outbound']),
    stops: z.array(z.object({ id: z.string(), name: z.string(), lat: z.number(), lon: z.number() })).min(2),
    segments: z.array(z.array(lonLat).min(2)),
  })
  .refine(
    ({ stops, segments }) => segments.length === stops.length - 1,
    'Expected a segment between each pair of stops',
  );

/** A piece of a line between two forks or ends, in one direction. `segments[i]` leads on from `stops[i]`. */
export type Branch = z.infer<typeof branch>;

export interface SourceLine {
  readonly id: string;
  readonly name: string;
  readonly branches: readonly Branch[];
}

export function readUndergroundLines(sources: Sources): SourceLine[] {
  return sources
    .json('london/manifest.json', manifest)
    .lines.filter((line) => line.mode === 'tube')
    .map(({ id, name }) => ({
      id,
      name,
      branches: sources
        .json(`london/branches/${id}.json`, z.object({ branches: z.array(branch) }))
        .branches.filter((piece) => isInDailyUse(id, piece)),
    }));
}

/** The source gives the Metropolitan a branch of its own for Willesden Green, which its trains normally pass. */
function isInDailyUse(lineId: string, { stops }: Branch): boolean {
  return lineId !== 'metropolitan' || stops.every((stop) => stop.name !== 'Willesden Green');
}

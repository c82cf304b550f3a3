import * as z from 'zod';

export const station = z
  .object({
    id: z.string().describe('A CRS code or an Underground stop id.'),
    name: z.string(),
    type: z.enum(['rail', 'underground']),
    lat: z.number(),
    lon: z.number(),
    lines: z.array(z.string()).describe('Ids of the Underground lines that call here.'),
    interchanges: z.array(z.string()).describe('Ids of the stations of the other type that share this site.'),
  })
  .meta({ id: 'Station' });
export type Station = z.infer<typeof station>;

export const stationsAnswer = z.object({
  version: z.number().int(),
  stations: z.array(station).optional().describe("Left out when the caller's version is current."),
});
export type StationsAnswer = z.infer<typeof stationsAnswer>;

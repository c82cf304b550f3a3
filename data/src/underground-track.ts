import { decodePath, type Path } from '@train-times/core/geometry/path';
import table from '../tables/underground-track.json' with { type: 'json' };
import { once } from './once.ts';

/** A line's track between two adjacent stations. One link serves both directions. */
export interface UndergroundLink {
  readonly lineId: string;
  readonly fromId: string;
  readonly toId: string;
  readonly path: Path;
}

type Row = [lineId: string, fromId: string, toId: string, path: string];

/** All the links of one line meet at one point in each station. */
export const loadUndergroundTrack = once((): readonly UndergroundLink[] =>
  (table.links as Row[]).map(([lineId, fromId, toId, path]) => ({ lineId, fromId, toId, path: decodePath(path) })),
);

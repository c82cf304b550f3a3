import { slicePath, verticesOf } from '@train-times/core/geometry/path';
import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import type { Snap } from '@train-times/core/track/track-lines';
import { encodeLine, indexLines, simplifyLine, type Line } from './line.ts';
import type { Branch, SourceLine } from './underground-source.ts';

const TOLERANCE_METRES = 3;
/** Track that ends further than this from its station has been cut short. */
const FURTHEST_PLATFORM_METRES = 200;
/** Track that misses its platform bends towards it over this many metres for each metre of the miss. */
const TAPER = 4;
const LONGEST_BEND_METRES = 100;

type Stop = Branch['stops'][number];

interface Link {
  readonly from: Stop;
  readonly to: Stop;
  readonly line: Line;
}

export function buildUndergroundTrack(lines: readonly SourceLine[]) {
  const drawings = Map.groupBy(lines.flatMap(linksOf), pairOf);
  return {
    links: lines.flatMap((source) => {
      const links = [...Map.groupBy(linksOf(source), pairOf)].map(([pair, own]) => {
        const best = mostComplete(own);
        return shortfallMetres(best) > FURTHEST_PLATFORM_METRES ? mostComplete(drawings.get(pair)!) : best;
      });
      return links.map(({ from, to, line }) => {
        const joined = between(platformOf(from, links), platformOf(to, links), line);
        return [source.id, from.id, to.id, encodeLine(simplifyLine(joined, TOLERANCE_METRES))];
      });
    }),
  };
}

function linksOf({ branches }: SourceLine): Link[] {
  return branches.flatMap(({ stops, segments }) =>
    segments.map((line, i) => ({ from: stops[i]!, to: stops[i + 1]!, line })),
  );
}

function pairOf({ from, to }: Link): string {
  return [from.id, to.id].sort().join();
}

function shortfallMetres({ from, to, line }: Link): number {
  return Math.max(distanceMetres(from, line[0]!), distanceMetres(to, line.at(-1)!));
}

function mostComplete(links: readonly Link[]): Link {
  return links.toSorted((a, b) => shortfallMetres(a) - shortfallMetres(b))[0]!;
}

/** The one point at which all of a line's track meets at a station. */
function platformOf(stop: Stop, links: readonly Link[]): Place {
  const [closest] = links
    .flatMap(({ from, to, line }) => (from.id === stop.id ? line[0]! : to.id === stop.id ? line.at(-1)! : []))
    .sort((a, b) => distanceMetres(stop, a) - distanceMetres(stop, b));
  return distanceMetres(stop, closest!) <= FURTHEST_PLATFORM_METRES ? closest! : stop;
}

/** Trims or extends a line to run from one platform to another. */
function between(from: Place, to: Place, line: Line): Line {
  const index = indexLines([line]);
  const start = index.near(from, Infinity)[0]!;
  const end = index.near(to, Infinity)[0]!;
  const bendMetres = (snap: Snap) => Math.min(snap.offsetMetres * TAPER, LONGEST_BEND_METRES);
  const middle = slicePath(index.paths[0]!, start.alongMetres + bendMetres(start), end.alongMetres - bendMetres(end));
  return [from, ...verticesOf(middle), to];
}

import Flatbush from 'flatbush';
import { boundsAround, type Bounds } from '../geometry/bounds.ts';
import { slicePath, type Path } from '../geometry/path.ts';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';

/** Boxing each segment alone makes the index much slower to build and no quicker to search. */
const SEGMENTS_PER_BOX = 12;

/** The point of one line that is closest to a place. */
export interface Snap extends Place {
  /** The line's index in `paths`. */
  readonly line: number;
  readonly alongMetres: number;
  readonly offsetMetres: number;
}

/** Lines on the ground, found by where they are. */
export class TrackLines {
  readonly paths: readonly Path[];
  private index: RunIndex | null = null;

  constructor(paths: readonly Path[]) {
    this.paths = paths;
  }

  /** Each line that touches the box, cut down to the stretch from its first segment there to its last. */
  within(bounds: Bounds): Path[] {
    return [...this.segmentsByLine(bounds)].map(([line, segments]) => {
      const path = this.paths[line]!;
      return slicePath(path, path.metres[Math.min(...segments)]!, path.metres[Math.max(...segments) + 1]!);
    });
  }

  /** One snap for each line that comes within the radius, closest first. */
  near(place: Place, radiusMetres: number): Snap[] {
    const shrink = Math.cos(place.lat * RADIANS_PER_DEGREE);
    return [...this.segmentsByLine(boundsAround(place, radiusMetres))]
      .map(([line, segments]) => segments.map((segment) => this.snap(place, shrink, line, segment)).sort(byOffset)[0]!)
      .filter((snap) => snap.offsetMetres <= radiusMetres)
      .sort(byOffset);
  }

  private snap(place: Place, shrink: number, line: number, segment: number): Snap {
    const { lats, lons, metres } = this.paths[line]!;
    const north = lats[segment + 1]! - lats[segment]!;
    const east = (lons[segment + 1]! - lons[segment]!) * shrink;
    const towards = (place.lat - lats[segment]!) * north + (place.lon - lons[segment]!) * shrink * east;
    const share = towards > 0 ? Math.min(1, towards / (north * north + east * east)) : 0;
    const between = (series: readonly number[]) => series[segment]! * (1 - share) + series[segment + 1]! * share;
    const lat = between(lats);
    const lon = between(lons);
    const offsetMetres = Math.hypot(lat - place.lat, (lon - place.lon) * shrink) * METRES_PER_DEGREE;
    return { lat, lon, line, alongMetres: between(metres), offsetMetres };
  }

  private segmentsByLine({ south, west, north, east }: Bounds): Map<number, number[]> {
    // Built on first use: drawing every line needs no index.
    const { boxes, runs } = (this.index ??= indexRuns(this.paths));
    const found = new Map<number, number[]>();
    for (const box of boxes.search(west, south, east, north)) {
      const { line, first, last } = runs[box]!;
      const { lats, lons } = this.paths[line]!;
      const segments = found.get(line) ?? [];
      for (let i = first; i < last; i++) {
        if (spans(lats[i]!, lats[i + 1]!, south, north) && spans(lons[i]!, lons[i + 1]!, west, east)) segments.push(i);
      }
      if (segments.length > 0) found.set(line, segments);
    }
    return found;
  }
}

const byOffset = (a: Snap, b: Snap) => a.offsetMetres - b.offsetMetres;

const spans = (a: number, b: number, low: number, high: number) => (a >= low || b >= low) && (a <= high || b <= high);

/** Box `i` is around the vertices of `runs[i]`. */
interface RunIndex {
  readonly boxes: Flatbush;
  readonly runs: readonly { line: number; first: number; last: number }[];
}

function indexRuns(paths: readonly Path[]): RunIndex {
  const runs = paths.flatMap(({ lats }, line) =>
    Array.from({ length: Math.ceil(lats.length / SEGMENTS_PER_BOX) }, (_, i) => ({
      line,
      first: i * SEGMENTS_PER_BOX,
      last: Math.min((i + 1) * SEGMENTS_PER_BOX, lats.length - 1),
    })),
  );
  const boxes = new Flatbush(runs.length);
  for (const { line, first, last } of runs) {
    const lats = paths[line]!.lats.slice(first, last + 1);
    const lons = paths[line]!.lons.slice(first, last + 1);
    boxes.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  boxes.finish();
  return { boxes, runs };
}

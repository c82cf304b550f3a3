import Flatbush from 'flatbush';
import { boundsAround, type Bounds } from '../geometry/bounds.ts';
import { slicePath, type Path } from '../geometry/path.ts';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';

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
  private index: SegmentIndex | null = null;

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
    const { boxes, lines, segments } = (this.index ??= indexSegments(this.paths));
    const found = new Map<number, number[]>();
    for (const box of boxes.search(west, south, east, north)) {
      const ofLine = found.get(lines[box]!) ?? [];
      ofLine.push(segments[box]!);
      found.set(lines[box]!, ofLine);
    }
    return found;
  }
}

const byOffset = (a: Snap, b: Snap) => a.offsetMetres - b.offsetMetres;

/** A box around every segment, with the line that it belongs to and its number in that line. */
interface SegmentIndex {
  readonly boxes: Flatbush;
  readonly lines: Uint32Array;
  readonly segments: Uint32Array;
}

function indexSegments(paths: readonly Path[]): SegmentIndex {
  const count = paths.reduce((sum, path) => sum + path.lats.length - 1, 0);
  const index = { boxes: new Flatbush(count), lines: new Uint32Array(count), segments: new Uint32Array(count) };
  paths.forEach(({ lats, lons }, line) => {
    for (let i = 0; i < lats.length - 1; i++) {
      const box = index.boxes.add(
        Math.min(lons[i]!, lons[i + 1]!),
        Math.min(lats[i]!, lats[i + 1]!),
        Math.max(lons[i]!, lons[i + 1]!),
        Math.max(lats[i]!, lats[i + 1]!),
      );
      index.lines[box] = line;
      index.segments[box] = i;
    }
  });
  index.boxes.finish();
  return index;
}

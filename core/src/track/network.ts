import { LRUCache } from 'lru-cache';
import { intervalAt, lengthMetres, poseAlong, type Path } from '../geometry/path.ts';
import { bearingDeg, type Place } from '../geometry/place.ts';
import { spacePoint, type SpacePoint } from './space-point.ts';
import type { Snap, TrackLines } from './track-lines.ts';

/** A place further than this from the track is not on the railway. */
const FURTHEST_SNAP_METRES = 500;
/** The lines of one station lie within this of the closest, as Retford's two levels do. */
const SITE_WIDTH_METRES = 300;
/** Points part at a few degrees. The rest allows for how the lines are drawn. */
const SHARPEST_TURN_DEG = 60;
const BEARING_SPAN_METRES = 30;

/** A section of track between two junctions, in one direction. */
export interface Way {
  readonly id: number;
  readonly path: Path;
  readonly lengthMetres: number;
  readonly end: SpacePoint;
  /** The ways onto which a train can run from its end. */
  readonly ahead: Way[];
  /** The others that leave its end, for which a train would have to stop and turn back. */
  readonly behind: Way[];
}

/** Where on the track a train can be when it is at a place, and which way it faces. */
export interface Berth extends Place {
  readonly id: number;
  readonly way: Way;
  readonly alongMetres: number;
  /** The index of the first vertex of the way's path beyond it. */
  readonly nextVertex: number;
  readonly offsetMetres: number;
}

/** A place on the railway. Its berths come in pairs that face apart, so `index ^ 1` turns a train round. */
export interface Site {
  readonly point: SpacePoint;
  readonly berths: readonly Berth[];
  readonly berthIndexOn: ReadonlyMap<Way, number>;
}

/** The track as a graph that knows which turns a train can take. Lines join where their ends are the same. */
export class TrackNetwork {
  /** Line `i` gives way `2i`, and way `2i + 1` in the other direction. */
  readonly ways: readonly Way[];
  private readonly lines: TrackLines;
  private readonly sites = new LRUCache<number, Site>({ max: 20_000 });
  private berthCount = 0;

  constructor(lines: TrackLines) {
    this.lines = lines;
    this.ways = lines.paths.flatMap((path) => [path, reversed(path)]).map(newWay);
    connect(this.ways);
  }

  /** It has no berths if the place is off the railway. */
  siteAt(place: Place): Site {
    const squareMetre = Math.round(place.lat * 1e5) * 1e8 + Math.round(place.lon * 1e5);
    let site = this.sites.get(squareMetre);
    if (!site) this.sites.set(squareMetre, (site = this.survey(place)));
    return site;
  }

  private survey(place: Place): Site {
    const snaps = this.lines.near(place, FURTHEST_SNAP_METRES);
    const berths = snaps
      .filter((snap) => snap.offsetMetres <= snaps[0]!.offsetMetres + SITE_WIDTH_METRES)
      .flatMap((snap) => {
        const back = this.ways[2 * snap.line + 1]!;
        return [
          this.newBerth(snap, this.ways[2 * snap.line]!, snap.alongMetres),
          this.newBerth(snap, back, back.lengthMetres - snap.alongMetres),
        ];
      });
    return { point: spacePoint(place), berths, berthIndexOn: new Map(berths.map(({ way }, index) => [way, index])) };
  }

  private newBerth({ lat, lon, offsetMetres }: Snap, way: Way, alongMetres: number): Berth {
    const nextVertex = intervalAt(way.path.metres, alongMetres) + 1;
    return { id: this.berthCount++, way, alongMetres, nextVertex, lat, lon, offsetMetres };
  }
}

function reversed(path: Path): Path {
  const total = lengthMetres(path);
  return {
    lats: [...path.lats].reverse(),
    lons: [...path.lons].reverse(),
    metres: path.metres.map((metres) => total - metres).reverse(),
  };
}

function newWay(path: Path, id: number): Way {
  return {
    id,
    path,
    lengthMetres: lengthMetres(path),
    end: spacePoint(poseAlong(path, Infinity)),
    ahead: [],
    behind: [],
  };
}

function connect(ways: readonly Way[]): void {
  const junctions = new Map<string, Way[]>();
  for (const way of ways) {
    const start = `${way.path.lats[0]!},${way.path.lons[0]!}`;
    junctions.set(start, [...(junctions.get(start) ?? []), way]);
  }
  const bearings = ways.map(({ path }) => bearingDeg(poseAlong(path, 0), poseAlong(path, BEARING_SPAN_METRES)));
  for (const leaving of junctions.values()) {
    for (const { id } of leaving) {
      const arriving = ways[id ^ 1]!;
      for (const onward of leaving.filter((way) => way.id !== id)) {
        const turnDeg = Math.abs(Math.abs(bearings[id]! - bearings[onward.id]!) - 180);
        (turnDeg <= SHARPEST_TURN_DEG ? arriving.ahead : arriving.behind).push(onward);
      }
    }
  }
}

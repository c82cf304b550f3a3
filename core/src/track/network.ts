import { LRUCache } from 'lru-cache';
import { intervalAt } from '../geometry/path.ts';
import type { Place } from '../geometry/place.ts';
import { OFFSET_COST } from './costs.ts';
import { hubLabels, type HubLabels } from './hub-labels.ts';
import type { Snap, TrackLines } from './track-lines.ts';
import { waysOf, type Way } from './ways.ts';

/** A place further than this from the track is not on the railway. */
const FURTHEST_SNAP_METRES = 500;
/** The lines of one station lie within this of the closest, as Retford's two levels do. */
const SITE_WIDTH_METRES = 300;
/** More than there are stations and timing points. */
const CACHED_SITES = 20_000;

/** Where on the track a train can be when it is at a place, and which way it faces. */
export interface Berth extends Place {
  readonly id: number;
  readonly way: Way;
  readonly alongMetres: number;
  /** Indexes in the way's path. They are the same if it is on a vertex. */
  readonly vertexBehind: number;
  readonly vertexAhead: number;
  /** Negative if it comes before the middle of its way. */
  readonly costFromMiddle: number;
  /** For its distance from the place. */
  readonly offsetCost: number;
}

/** A place on the railway. Its berths come in pairs that face apart, so `index ^ 1` turns a train round. */
export interface Site {
  readonly berths: readonly Berth[];
}

/** The track as a graph that knows which turns a train can take. */
export class TrackNetwork {
  readonly ways: readonly Way[];
  readonly labels: HubLabels;
  private readonly lines: TrackLines;
  private readonly sites = new LRUCache<number, Site>({ max: CACHED_SITES });
  private berthCount = 0;

  constructor(lines: TrackLines) {
    this.lines = lines;
    this.ways = waysOf(lines.paths);
    this.labels = hubLabels(this.ways);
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
      .filter((snap, i) => !this.onlyLeadsTo(snap, snaps.slice(0, i)))
      .flatMap((snap) => this.bothWays(snap).map(({ way, alongMetres }) => this.newBerth(snap, way, alongMetres)));
    return { berths };
  }

  /** A line that comes closest at the junction where it meets a closer one is on the way to the place, not at it. */
  private onlyLeadsTo(snap: Snap, closer: readonly Snap[]): boolean {
    return this.bothWays(snap).some(
      ({ way, alongMetres }) =>
        alongMetres === way.lengthMetres &&
        way.turns.some(({ onto }) => closer.some(({ line }) => line === onto.id >> 1)),
    );
  }

  private bothWays({ line, alongMetres }: Snap) {
    const back = this.ways[2 * line + 1]!;
    return [
      { way: this.ways[2 * line]!, alongMetres },
      { way: back, alongMetres: back.lengthMetres - alongMetres },
    ];
  }

  private newBerth({ lat, lon, offsetMetres }: Snap, way: Way, alongMetres: number): Berth {
    const segment = intervalAt(way.path.metres, alongMetres);
    return {
      id: this.berthCount++,
      lat,
      lon,
      way,
      alongMetres,
      vertexBehind: alongMetres < way.path.metres[segment + 1]! ? segment : segment + 1,
      vertexAhead: alongMetres > way.path.metres[segment]! ? segment + 1 : segment,
      costFromMiddle: Math.round(((2 * alongMetres) / way.lengthMetres - 1) * way.halfCost),
      offsetCost: Math.round(offsetMetres * OFFSET_COST),
    };
  }
}

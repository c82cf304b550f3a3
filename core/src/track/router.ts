import { LRUCache } from 'lru-cache';
import type { Path } from '../geometry/path.ts';
import type { Place } from '../geometry/place.ts';
import { pathOfLeg } from './leg-path.ts';
import { cheapest, LegSearch, type Leg, type Stand } from './leg-search.ts';
import type { TrackNetwork } from './network.ts';

const CACHED_LEGS = 40_000;
/** A thousand times as many berths as the country has. Two ids then make one exact number. */
const BERTH_IDS = 2 ** 26;

/** Finds the rails that a train follows through a series of places. */
export class TrackRouter {
  private readonly network: TrackNetwork;
  private readonly search: LegSearch;
  /** A day's trains share a few thousand legs, so each is drawn and held in memory once. */
  private readonly paths = new LRUCache<number, Path>({ max: CACHED_LEGS });

  constructor(network: TrackNetwork) {
    this.network = network;
    this.search = new LegSearch(network.labels);
  }

  /**
   * One leg for each consecutive pair of places; null where either is off the railway or no track joins them.
   * Where a place has several lines, the choice is made over the whole series, so that legs meet wherever they can.
   */
  route(places: readonly Place[]): (Path | null)[] {
    let stands: Stand[] = [];
    const standsAt = places.map((place) => (stands = this.search.advance(stands, this.network.siteAt(place).berths)));

    const paths: (Path | null)[] = [];
    let leg: Leg | null | undefined;
    for (let i = places.length - 1; i > 0; i--) {
      leg = (leg?.from ?? cheapest(standsAt[i]!))?.leg;
      paths.push(leg ? this.pathOf(leg) : null);
    }
    return paths.reverse();
  }

  private pathOf(leg: Leg): Path {
    const key = leg.from.berth.id * BERTH_IDS + leg.to.id;
    let path = this.paths.get(key);
    if (!path) this.paths.set(key, (path = pathOfLeg(leg, this.network.ways)));
    return path;
  }
}

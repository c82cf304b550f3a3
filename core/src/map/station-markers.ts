import Flatbush from 'flatbush';
import type { Station } from '../api/stations.ts';
import type { Box, Point } from './plane.ts';
import { CITIES, HUBS, TOWNS } from './principal-stations.ts';
import { toWorld } from './projection.ts';

/** Why a station is on the map, most important first, with the zoom from which it is marked and from which it is named. */
const ROLES = {
  home: { markedFrom: 0, namedFrom: 7 },
  destination: { markedFrom: 0, namedFrom: 0 },
  call: { markedFrom: 6.5, namedFrom: 6.5 },
  city: { markedFrom: 0, namedFrom: 0 },
  town: { markedFrom: 6.25, namedFrom: 6.25 },
  hub: { markedFrom: 8, namedFrom: 8 },
  rail: { markedFrom: 9.75, namedFrom: 10.25 },
  undergroundHub: { markedFrom: 11, namedFrom: 11.75 },
  underground: { markedFrom: 11, namedFrom: 12.5 },
};
export type StationRole = keyof typeof ROLES;

const ROLE_ORDER = Object.keys(ROLES);
const LISTED_ORDER = new Map([...CITIES.keys(), ...TOWNS.keys(), ...HUBS].map((id, order) => [id, order]));
/** Closer in than this, a town's station goes by its own name. */
const TOWN_NAMES_BELOW_ZOOM = 10;

/** The parts of "London Victoria" and "Sutton (Surrey)" that only say where they are. */
const PLAIN_FROM_THE_MAP = /^London (?!Bridge|Fields|Road)| \(.*\)$/g;
/** Further out than this, an Underground station leaves its site's name to the rail station. */
const SHARED_NAMES_FROM_ZOOM = 15;

export interface StationMarker {
  readonly station: Station;
  readonly role: StationRole;
  readonly at: Point;
}

interface Highlights {
  /** The station whose trains are shown. */
  readonly homeId: string | null;
  /** The selected train's calls, in order. */
  readonly callIds: readonly string[];
}

/** Which stations the map marks and names at each zoom. */
export class StationMarkers {
  private readonly markers: readonly StationMarker[];
  private readonly index: Flatbush;

  constructor(stations: readonly Station[], highlights: Highlights) {
    this.markers = stations.map((station) => ({ station, role: roleOf(station, highlights), at: toWorld(station) }));
    this.index = new Flatbush(stations.length);
    for (const { at } of this.markers) this.index.add(at.x, at.y);
    this.index.finish();
  }

  /** Most important first. */
  markedIn({ left, top, right, bottom }: Box, zoom: number): StationMarker[] {
    return this.index
      .search(left, top, right, bottom, (i) => zoom >= ROLES[this.markers[i]!.role].markedFrom)
      .map((i) => this.markers[i]!)
      .sort((a, b) => rankOf(a) - rankOf(b) || a.at.y - b.at.y);
  }
}

/** Null where the zoom is too far out for a name. */
export function nameAt(zoom: number, { station, role }: StationMarker): string | null {
  const sharesSite = station.type === 'underground' && station.interchanges.length > 0;
  if (zoom < (sharesSite ? SHARED_NAMES_FROM_ZOOM : ROLES[role].namedFrom)) return null;
  const standsForTown = (role === 'city' || role === 'town') && zoom < TOWN_NAMES_BELOW_ZOOM;
  return standsForTown
    ? (CITIES.get(station.id) ?? TOWNS.get(station.id)!)
    : station.name.replace(PLAIN_FROM_THE_MAP, '');
}

function roleOf({ id, type, lines }: Station, { homeId, callIds }: Highlights): StationRole {
  if (id === homeId) return 'home';
  if (callIds.includes(id)) return id === callIds[callIds.length - 1] ? 'destination' : 'call';
  if (type === 'underground') return lines.length > 2 ? 'undergroundHub' : 'underground';
  if (CITIES.has(id)) return 'city';
  if (TOWNS.has(id)) return 'town';
  return LISTED_ORDER.has(id) ? 'hub' : 'rail';
}

function rankOf({ station, role }: StationMarker): number {
  const listed = LISTED_ORDER.get(station.id) ?? LISTED_ORDER.size;
  return ROLE_ORDER.indexOf(role) + listed / (LISTED_ORDER.size + 1);
}

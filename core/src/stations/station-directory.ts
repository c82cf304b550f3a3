import type { Station } from '../api/stations.ts';
import { distanceMetres, type Place } from '../geometry/place.ts';

export interface StationTable {
  readonly version: number;
  readonly stations: readonly Station[];
}

export interface NearbyStation {
  readonly station: Station;
  readonly distanceMetres: number;
}

/** Finds stations by id and by distance. */
export class StationDirectory {
  readonly version: number;
  readonly all: readonly Station[];
  private readonly byId: ReadonlyMap<string, Station>;

  constructor({ version, stations }: StationTable) {
    this.version = version;
    this.all = stations;
    this.byId = new Map(stations.map((station) => [station.id, station]));
  }

  /** Takes a CRS code or an Underground stop id, in any letter case. */
  find(id: string): Station | null {
    return this.byId.get(id) ?? this.byId.get(id.trim().toUpperCase()) ?? null;
  }

  /** Closest first. One pass over the table costs less than building an index for the few times that this is asked. */
  nearest(place: Place, count: number, type?: Station['type']): NearbyStation[] {
    const closest: NearbyStation[] = [];
    for (const station of this.all) {
      if (type && station.type !== type) continue;
      const metres = distanceMetres(place, station);
      if (metres >= (closest[count - 1]?.distanceMetres ?? Infinity)) continue;
      closest.push({ station, distanceMetres: metres });
      closest.sort((a, b) => a.distanceMetres - b.distanceMetres).splice(count);
    }
    return closest;
  }
}

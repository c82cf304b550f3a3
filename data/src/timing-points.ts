import type { Place } from '@train-times/core/geometry/place';
import stationTiplocs from '../tables/station-tiplocs.json' with { type: 'json' };
import table from '../tables/timing-points.json' with { type: 'json' };

type Row = [tiploc: string, lat: number, lon: number, name?: string];

const points = new Map(
  (table.points as Row[]).map(([tiploc, lat, lon, name]) => [tiploc, { place: { lat, lon }, name }]),
);
const tiplocsByCrs = new Map(stationTiplocs.stations.map(([crs, ...tiplocs]) => [crs, tiplocs]));

export function timingPointPlace(tiploc: string): Place | null {
  return points.get(tiploc)?.place ?? null;
}

export function timingPointName(tiploc: string): string | null {
  return points.get(tiploc)?.name ?? null;
}

/** A large station has one for each group of platforms. */
export function tiplocsOf(crs: string): readonly string[] {
  return tiplocsByCrs.get(crs) ?? [];
}

export function allTiplocs(): string[] {
  return [...points.keys()];
}

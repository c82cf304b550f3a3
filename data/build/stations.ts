import { crc32 } from 'node:zlib';
import type { Station } from '@train-times/core/api/stations';
import { distanceMetres } from '@train-times/core/geometry/place';
import * as z from 'zod';
import { stationName } from './names.ts';
import { decimal, type Sources } from './sources.ts';
import { toMetre } from './table-format.ts';
import type { SourceLine } from './underground-source.ts';

/** Namesakes further apart than this are separate stations, as the two Bethnal Greens are. */
const SAME_SITE_METRES = 350;

const INTERCHANGES_UNDER_OTHER_NAMES: Readonly<Record<string, readonly string[]>> = {
  FST: ['Tower Hill'],
  KGX: ["King's Cross St. Pancras"],
  STP: ["King's Cross St. Pancras"],
  KPA: ['Kensington (Olympia)'],
  WAE: ['Waterloo', 'Southwark'],
  WHP: ['West Hampstead'],
};

const railStation = z.object({
  crs: z.string().regex(/^[A-Z]{3}$/),
  name: z.string().min(1),
  lat: decimal,
  lon: decimal,
  tiploc: z.string(),
  other_tiplocs: z.string(),
});
export type SourceStation = z.infer<typeof railStation>;

export function readRailStations(sources: Sources): SourceStation[] {
  return sources.csv('stations/stations-joined.csv', railStation);
}

export function buildStations(railStations: readonly SourceStation[], lines: readonly SourceLine[]) {
  const rail = railStations.map((source) => newStation('rail', { ...source, id: source.crs }));
  const underground = undergroundStations(lines);
  for (const station of rail) {
    const linked = underground.filter((stop) => isInterchange(station, stop));
    for (const stop of linked.sort((a, b) => distanceMetres(station, a) - distanceMetres(station, b))) {
      station.interchanges.push(stop.id);
      stop.interchanges.push(station.id);
    }
  }

  const rows = { rail: rail.map(toRow), underground: underground.map(toRow) };
  return { version: crc32(JSON.stringify(rows)), ...rows };
}

function newStation(
  type: Station['type'],
  { id, name, lat, lon }: Pick<Station, 'id' | 'name' | 'lat' | 'lon'>,
): Station {
  return { id, name: stationName(id, name), type, lat, lon, lines: [], interchanges: [] };
}

function undergroundStations(lines: readonly SourceLine[]): Station[] {
  const stations = new Map<string, Station>();
  for (const line of lines) {
    for (const stop of line.branches.flatMap((branch) => branch.stops)) {
      const station = stations.get(stop.id) ?? newStation('underground', stop);
      if (!station.lines.includes(line.id)) station.lines.push(line.id);
      stations.set(stop.id, station);
    }
  }
  return [...stations.values()].sort((a, b) => a.name.localeCompare(b.name, 'en-GB'));
}

function isInterchange(rail: Station, underground: Station): boolean {
  if (INTERCHANGES_UNDER_OTHER_NAMES[rail.id]?.includes(underground.name)) return true;
  return distanceMetres(rail, underground) <= SAME_SITE_METRES && siteName(rail) === siteName(underground);
}

function siteName({ name }: Station): string {
  return name.replace(/^London | \(.*\)|'/g, '');
}

function toRow({ id, name, lines, interchanges, ...place }: Station) {
  const { lat, lon } = toMetre(place);
  const links = lines.length + interchanges.length > 0 ? [lines, interchanges] : [];
  return [id, name, lat, lon, ...links];
}

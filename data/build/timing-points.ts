import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import * as z from 'zod';
import { decimal, type Sources } from './sources.ts';
import type { SourceStation } from './stations.ts';
import { toMetre } from './table-format.ts';

/** Further than this from NaPTAN's position, a station's point is misplaced. */
const STATION_RADIUS_METRES = 250;
/** About 9 km from its neighbours, and no other source says where it belongs. */
const MISPLACED = ['BSAUWCP'];

/** Platforms that are newer than the sources' lists of TIPLOCs. */
const EXTRA_TIPLOCS: Readonly<Record<string, readonly string[]>> = {
  LST: ['LIVSTLL'],
  PAD: ['PADTLL'],
  ZFD: ['FRNDXR'],
};

export function buildTimingPoints(sources: Sources) {
  const surveyed = sources.csv(
    'tiplocs/tiploc-points.csv',
    z.object({ tiploc: z.string(), lat: decimal, lon: decimal }),
  );
  const places = new Map<string, Place>(surveyed.map((point) => [point.tiploc, point]));
  const names = readPlanningNames(sources);
  for (const tiploc of MISPLACED) places.delete(tiploc);
  for (const stop of readNaptanStops(sources)) {
    const place = places.get(stop.tiploc);
    if (!place || distanceMetres(place, stop) > STATION_RADIUS_METRES) places.set(stop.tiploc, stop);
    if (!names.has(stop.tiploc)) names.set(stop.tiploc, stop.name);
  }

  const points = [...places.keys()].sort().map((tiploc) => {
    const { lat, lon } = toMetre(places.get(tiploc)!);
    return [tiploc, lat, lon, ...(names.has(tiploc) ? [names.get(tiploc)] : [])];
  });
  return { points };
}

export function buildStationTiplocs(stations: readonly SourceStation[]) {
  return {
    stations: stations.map(({ crs, tiploc, other_tiplocs }) => [
      crs,
      ...new Set([tiploc, ...other_tiplocs.split(' '), ...(EXTRA_TIPLOCS[crs] ?? [])].filter(Boolean)),
    ]),
  };
}

function readPlanningNames(sources: Sources): Map<string, string> {
  const location = z.tuple([z.literal('LOC'), z.string(), z.string(), z.string()], z.string());
  return new Map(sources.tsv('tiplocs/bplan-loc.tsv.gz', location).map(([, , tiploc, name]) => [tiploc, name.trim()]));
}

function readNaptanStops(sources: Sources) {
  const stop = z.object({
    ATCOCode: z.string(),
    CommonName: z.string(),
    Latitude: decimal.or(z.literal('')),
    Longitude: decimal.or(z.literal('')),
    Status: z.string(),
  });
  return sources
    .csv('stations/naptan-910.csv', stop)
    .flatMap(({ ATCOCode, CommonName, Latitude, Longitude, Status }) => {
      if (Status !== 'active' || !Latitude || Longitude === '') return [];
      const tiploc = ATCOCode.replace(/^9100/, '');
      return { tiploc, name: CommonName.replace(/ (Rail )?Station$/, ''), lat: Latitude, lon: Longitude };
    });
}

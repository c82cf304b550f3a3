import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import * as z from 'zod';
import { pointName } from './names.ts';
import type { NaptanStop } from './naptan.ts';
import { decimal, type Sources } from './sources.ts';
import { toMetre } from './table-format.ts';

/** Further than this from NaPTAN's position, a station's point is misplaced. */
const STATION_RADIUS_METRES = 250;
/** About 9 km too far from its neighbours, and no other source says where it belongs. */
const MISPLACED = ['BSAUWCP'];
/** Passenger trains are timed at these. They are placed from Network Rail's track nodes and mileposts. */
const MISSING: Readonly<Record<string, Place>> = {
  LANBDRN: { lat: 52.40696, lon: -4.06391 },
  NWRKFC: { lat: 53.09065, lon: -0.80482 },
};
/** Codes for a whole station, where the source places only its groups of platforms. */
const PLACED_WITH: Readonly<Record<string, string>> = {
  LNDNBDG: 'LNDNBDE',
  VAUXHAL: 'VAUXHLM',
  WATRLOO: 'WATRLMN',
  WLSD: 'WLSDJHL',
};

const surveyedPoint = z.object({ tiploc: z.string(), lat: decimal, lon: decimal });
const planningLocation = z
  .tuple([z.literal('LOC'), z.string(), z.string(), z.string()], z.string())
  .transform(([, , tiploc, name]) => [tiploc, pointName(name)] as const);

export function buildTimingPoints(sources: Sources, stops: readonly NaptanStop[]) {
  const surveyed = sources.csv('tiplocs/tiploc-points.csv', surveyedPoint);
  const places = new Map([...Object.entries(MISSING), ...surveyed.map((point) => [point.tiploc, point] as const)]);
  const names = new Map(sources.tsv('tiplocs/bplan-loc.tsv.gz', planningLocation));
  for (const tiploc of MISPLACED) places.delete(tiploc);
  for (const stop of stops) {
    const place = places.get(stop.tiploc);
    if (!place || distanceMetres(place, stop) > STATION_RADIUS_METRES) places.set(stop.tiploc, stop);
    if (!names.has(stop.tiploc)) names.set(stop.tiploc, stop.name);
  }
  for (const [tiploc, platforms] of Object.entries(PLACED_WITH)) {
    const place = places.get(platforms);
    if (place) places.set(tiploc, place);
  }

  const points = [...places.keys()].sort().map((tiploc) => {
    const { lat, lon } = toMetre(places.get(tiploc)!);
    return [tiploc, lat, lon, ...(names.has(tiploc) ? [names.get(tiploc)] : [])];
  });
  return { points };
}

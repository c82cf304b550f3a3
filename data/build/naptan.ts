import type { Place } from '@train-times/core/geometry/place';
import * as z from 'zod';
import { decimal, type Sources } from './sources.ts';

export interface NaptanStop extends Place {
  readonly tiploc: string;
  readonly name: string;
}

const row = z.object({
  ATCOCode: z.string(),
  CommonName: z.string(),
  Latitude: decimal.or(z.literal('')),
  Longitude: decimal.or(z.literal('')),
  Status: z.string(),
});

/** The open rail stops that have a position. Their licence lets them correct any table. */
export function readNaptanStops(sources: Sources): NaptanStop[] {
  return sources.csv('stations/naptan-910.csv', row).flatMap((stop) => {
    if (stop.Status !== 'active' || !stop.Latitude || stop.Longitude === '') return [];
    return {
      tiploc: stop.ATCOCode.replace(/^9100/, ''),
      name: stop.CommonName.replace(/ (Rail )?Station$/, ''),
      lat: stop.Latitude,
      lon: stop.Longitude,
    };
  });
}

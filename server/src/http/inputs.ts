import type { Station } from '@train-times/core/api/stations';
import { parseServiceId } from '@train-times/core/railway/service-id';
import type { StationDirectory } from '@train-times/core/stations/station-directory';
import * as z from 'zod';
import type { RailSource, ServiceCall, Sourced } from '../railway/source.ts';
import { ApiError } from './errors.ts';

const STATION_ID = /^([A-Z]{3}|\d{3}[A-Z0-9]{3,17})$/;
const NOT_A_STATION_ID = 'must be a three-letter station code or an Underground stop id';

export const stationId = z
  .string(NOT_A_STATION_ID)
  .trim()
  .toUpperCase()
  .refine((id) => STATION_ID.test(id), NOT_A_STATION_ID)
  .describe('A CRS code or an Underground stop id, in any letter case.');

/** A form leaves an unset field blank, as in `?station=KGX&to=`. */
export const optionalStationId = z.preprocess((id) => (id === '' ? undefined : id), stationId.optional()).optional();

export const serviceId = z.string().trim().min(1).max(200).describe("A departure's `serviceId`.");

export function requireStation(stations: StationDirectory, id: string): Station {
  const station = stations.find(id);
  if (!station) throw new ApiError('unknown_station', `There is no station ${id}.`);
  return station;
}

export function refuseService(): never {
  throw new ApiError('unknown_service', 'That service is unknown, or is no longer live.');
}

/** Ids are opaque to callers, so one that cannot be read is as unknown as one that names no train. */
export async function requireService(rail: RailSource, id: string): Promise<Sourced<ServiceCall>> {
  const ref = parseServiceId(id);
  return (ref && (await rail.service(ref))) ?? refuseService();
}

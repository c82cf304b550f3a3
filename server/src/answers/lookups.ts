import type { Station } from '@train-times/core/api/stations';
import { parseServiceId } from '@train-times/core/railway/service-id';
import type { StationDirectory } from '@train-times/core/stations/station-directory';
import { ApiError } from '../http/errors.ts';
import type { RailSource, ServiceCall, Sourced } from '../railway/source.ts';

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

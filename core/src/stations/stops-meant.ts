import type { Station } from '../api/stations.ts';
import type { StationDirectory } from './station-directory.ts';

/**
 * Where a train from one station must call to take a passenger to another, which may be on the other network: by
 * Underground, "London Paddington" means either of its two stops. Empty if that network has no stop there.
 */
export function stopsMeant(stations: StationDirectory, from: Station, to: Station): string[] {
  if (to.type !== from.type) return to.interchanges.includes(from.id) ? [] : to.interchanges;
  // King's Cross and St Pancras share an Underground station, but are not the same place to go by train.
  if (to.type === 'rail') return [to.id];
  const twins = to.interchanges.flatMap((id) => stations.find(id)?.interchanges ?? []);
  return [to.id, ...twins.filter((id) => id !== to.id && id !== from.id)];
}

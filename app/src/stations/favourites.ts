import type { Station } from '@train-times/core/api/stations';
import type { AppModel } from '../model/app-model';

/** In the user's order. One that the table lacks is left out but not forgotten, as a newer table may have it. */
export function favouriteStations({ preferences, stations }: Pick<AppModel, 'preferences' | 'stations'>): Station[] {
  return preferences.current.favourites.flatMap((id) => stations.directory.find(id) ?? []);
}

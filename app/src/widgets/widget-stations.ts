import type { Station } from '@train-times/core/api/stations';
import type { AppModel } from '../model/app-model';
import { favouriteStations } from '../stations/favourites';

/** Returns the chosen station and then the favourites. With neither, it falls back to the station on Departures. */
export function listWidgetStations(model: Pick<AppModel, 'preferences' | 'stations'>): Station[] {
  const { widgetStationId, selectedStationId } = model.preferences.current;
  const findStations = (id: string | null) => {
    const station = id === null ? undefined : model.stations.directory.find(id);
    return station ? [station] : [];
  };
  const stations = [...new Set([...findStations(widgetStationId), ...favouriteStations(model)])];
  return stations.length > 0 ? stations : findStations(selectedStationId);
}

/** Returns the station with `selectedId`, or the default station if that one is not listed. */
export function getSelectedStation<T extends { id: string }>(stations: readonly T[], selectedId?: string): T | null {
  return stations.find(({ id }) => id === selectedId) ?? stations[0] ?? null;
}

/** Returns the id that follows the selected station's, wrapping at the end of `stations`. */
export function getNextStationId(stations: readonly { id: string }[], selectedId?: string): string | undefined {
  const selectedIndex = stations.findIndex(({ id }) => id === selectedId);
  return stations[(Math.max(selectedIndex, 0) + 1) % stations.length]?.id;
}

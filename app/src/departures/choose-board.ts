import type { Preferences } from '../model/preferences';

/** Makes a station's board the one that Departures shows, wherever the user is. */
export function chooseBoard(preferences: Preferences, stationId: string, toId: string | null = null): void {
  preferences.update({ selectedStationId: stationId, destinationFilterId: toId, nearestMode: false });
}

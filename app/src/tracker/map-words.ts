import type { TrainPosition } from '@train-times/core/api/positions';
import type { Viewport } from '@train-times/core/map/camera';
import { metresPerPoint, toPlace } from '@train-times/core/map/projection';
import type { AppModel } from '../model/app-model';
import { formatDistance } from '../ui/format-distance';
import { dotted } from '../ui/phrases';

/** "Map around East Croydon, 8.0 km across". */
export function viewWords(viewport: Viewport, { stations, preferences }: AppModel): string {
  const { station } = stations.directory.nearest(toPlace(viewport), 1, 'rail')[0]!;
  const acrossMetres = viewport.width * metresPerPoint(viewport, viewport.zoom);
  return `Map around ${station.name}, ${formatDistance(acrossMetres, preferences.current.units)} across`;
}

export function countWords(trains: number): string {
  return trains === 1 ? '1 train' : `${trains === 0 ? 'No' : trains.toLocaleString('en-GB')} trains`;
}

/** "East Croydon at 08:15 · Platform 4", with the best time that is known. */
export function callWords({ scheduled, expected, platform }: NonNullable<TrainPosition['call']>, name: string): string {
  const time = expected === 'On time' ? scheduled : expected;
  return dotted(
    time.includes(':') ? `${name} at ${time}` : `${name}, booked for ${scheduled}`,
    platform && `Platform ${platform}`,
  );
}

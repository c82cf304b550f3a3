import type { Geography } from '@train-times/core/estimate/course';
import { StationDirectory } from '@train-times/core/stations/station-directory';
import { TrackRouter } from '@train-times/core/track/router';
import { stationTable } from '@train-times/data/stations';
import { timingPointPlace } from '@train-times/data/timing-points';
import { loadTrack } from '@train-times/data/track';

export function bundledGeography(): Geography {
  const stations = new StationDirectory(stationTable);
  const router = new TrackRouter(loadTrack());
  return {
    // A TIPLOC comes first because it tells one group of a station's platforms from another.
    placeOf: ({ tiploc, crs }) => timingPointPlace(tiploc ?? '') ?? stations.find(crs ?? ''),
    route: (places) => router.route(places),
  };
}

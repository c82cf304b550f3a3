import type { Geography } from '@train-times/core/estimate/course';
import type { Path } from '@train-times/core/geometry/path';
import type { Place } from '@train-times/core/geometry/place';
import { StationDirectory } from '@train-times/core/stations/station-directory';
import { TrackRouter } from '@train-times/core/track/router';
import { stationTable } from '@train-times/data/stations';
import { timingPointPlace } from '@train-times/data/timing-points';
import { loadTrack } from '@train-times/data/track';
import { LRUCache } from 'lru-cache';

/** More than the stopping patterns in use at any one time. */
const MAX_CACHED_ROUTES = 5000;

/** Each report of a train asks for its route again, and many trains share a stopping pattern. */
function cacheRoutes(router: TrackRouter): Geography['route'] {
  const routeCache = new LRUCache<string, (Path | null)[], readonly Place[]>({
    max: MAX_CACHED_ROUTES,
    memoMethod: (_key, _staleValue, { context: places }) => router.route(places),
  });
  // Coordinates are rounded to about a metre, because integers are much faster to convert to strings.
  const getPlaceKey = ({ lat, lon }: Place) => `${Math.round(lat * 1e5)},${Math.round(lon * 1e5)}`;
  return (places) => routeCache.memo(places.map(getPlaceKey).join(' '), { context: places });
}

export function bundledGeography(): Geography {
  const stations = new StationDirectory(stationTable);
  return {
    // A TIPLOC comes first because it tells one group of a station's platforms from another.
    placeOf: ({ tiploc, crs }) => timingPointPlace(tiploc ?? '') ?? stations.find(crs ?? ''),
    route: cacheRoutes(new TrackRouter(loadTrack())),
  };
}

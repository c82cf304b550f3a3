import type { RouteAnswer } from '@train-times/core/api/positions';
import type { Station } from '@train-times/core/api/stations';
import { decodePath } from '@train-times/core/geometry/path';
import { Shapes } from '@train-times/core/map/shapes';
import { StationMarkers } from '@train-times/core/map/station-markers';
import { loadCoast } from '@train-times/data/coast';
import { once } from '@train-times/data/once';
import { loadTrackLines } from '@train-times/data/track-lines';
import { undergroundLines } from '@train-times/data/underground-lines';
import { loadUndergroundTrack } from '@train-times/data/underground-track';

const loadShapes = once(() => ({
  coast: new Shapes(loadCoast()),
  track: new Shapes(loadTrackLines().paths),
  underground: undergroundLines.map((line) => {
    const links = loadUndergroundTrack().filter(({ lineId }) => lineId === line.id);
    return { ...line, shapes: new Shapes(links.map(({ path }) => path)) };
  }),
}));

/** All that stands still on the map: the bundled geography, with the user's station and a train's route picked out. */
export function geographyOf(
  stations: readonly Station[],
  home: Station | null,
  route: Pick<RouteAnswer, 'paths' | 'calls'> | null,
) {
  const callIds = route?.calls.map(({ stationId }) => stationId) ?? [];
  return {
    ...loadShapes(),
    route: new Shapes(route?.paths.map(decodePath) ?? []),
    stations: new StationMarkers(stations, { homeId: home?.id ?? null, callIds }),
  };
}

export type Geography = ReturnType<typeof geographyOf>;

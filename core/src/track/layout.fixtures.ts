import { pathThrough } from '../geometry/path.ts';
import { METRES_PER_DEGREE } from '../geometry/place.ts';
import { TrackLines } from './track-lines.ts';

/** A place given in metres east and north of 0°, 0°, where both scales are the same. */
export const at = (east, north) => ({ lat: north / METRES_PER_DEGREE, lon: east / METRES_PER_DEGREE });

export const gridOf = ({ lat, lon }) => [lon, lat].map((degrees) => Math.round(degrees * METRES_PER_DEGREE) + 0).join();

/** Takes points as in "0,0 1000,0". */
export const placesOf = (points) => points.split(' ').map((point) => at(...point.split(',').map(Number)));

export const layout = (...lines) => new TrackLines(lines.map((line) => pathThrough(placesOf(line))));

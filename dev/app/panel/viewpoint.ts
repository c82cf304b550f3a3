import type { Station } from '@train-times/core/api/stations';
import { poseAlong } from '@train-times/core/geometry/path';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@train-times/core/geometry/place';
import { loadTrackLines } from '@train-times/data/track-lines';

const SNAP_METRES = 300;
const STAND_BACK_METRES = 90;
const OFF_THE_LINE_DEG = 3.5;

/** Somewhere to stand at a station, and a way to face, that put its line in view. */
export function viewpointAt(station: Station) {
  const track = loadTrackLines();
  const snap = station.type === 'rail' ? track.near(station, SNAP_METRES)[0] : undefined;
  if (!snap) return { place: { name: station.name, lat: station.lat, lon: station.lon } };

  const headingDeg = poseAlong(track.paths[snap.line]!, snap.alongMetres).bearingDeg;
  const angle = (headingDeg + OFF_THE_LINE_DEG) * RADIANS_PER_DEGREE;
  const back = STAND_BACK_METRES / METRES_PER_DEGREE;
  const lat = snap.lat - back * Math.cos(angle);
  const lon = snap.lon - (back * Math.sin(angle)) / Math.cos(lat * RADIANS_PER_DEGREE);
  return { place: { name: station.name, lat, lon }, headingDeg };
}

import { beside, spotOf, type Spot } from '@train-times/core/ar/ground';
import { ribbon } from '@train-times/core/ar/track-shapes';
import { poseAlong } from '@train-times/core/geometry/path';
import type { Place } from '@train-times/core/geometry/place';
import { loadTrackLines } from '@train-times/data/track-lines';
import { metresApart, ORIGIN, oval, post, range, wall, type Prop } from './props';

const BAYS = 14;
const BAY_METRES = 18;
const HEIGHT_METRES = 0.9;

/** One length of platform with its lamp, on the right (1) or left (-1) of the track. */
function bay(from: Spot, to: Spot, side: number): Prop {
  const at = (spot: Spot, metres: number) => beside(spot, from, to, side * metres);
  const surface = (width: number, metres: number) =>
    ribbon([from, to], width, side * metres).map((corner) => ({ ...corner, up: HEIGHT_METRES }));
  const corners = [at(from, 1.8), at(to, 1.8), at(to, 4.8), at(from, 4.8)];
  const lamp = at(from, 4.3);
  // A lamp at the viewer's elbow would hide the line.
  const lamps = metresApart(lamp, ORIGIN) > 2 * BAY_METRES ? [lamp] : [];
  return {
    spot: lamp,
    coats: [
      ['platformWall', corners.map((corner, i) => wall(corner, corners[(i + 1) % 4]!, 0, HEIGHT_METRES))],
      ['platform', [surface(3, 3.3)]],
      ['yellowLine', [surface(0.14, 2.5)]],
      ['iron', lamps.map((spot) => post(spot, 0.1, HEIGHT_METRES, 3.9))],
      ['lamp', lamps.map((spot) => oval(spot, 0, 3.9, 0.36, 0.09))],
    ],
  };
}

/** A platform on each side of the line through a station. */
export function platforms(origin: Place, station: Place): Prop[] {
  const track = loadTrackLines();
  const [snap] = track.near(station, 200);
  if (!snap) return [];
  const end = (i: number) =>
    spotOf(origin, poseAlong(track.paths[snap.line]!, snap.alongMetres + (i - BAYS / 2) * BAY_METRES));
  return range(BAYS)
    .filter((i) => metresApart(end(i), end(i + 1)) > 1)
    .flatMap((i) => [-1, 1].map((side) => bay(end(i), end(i + 1.02), side)));
}

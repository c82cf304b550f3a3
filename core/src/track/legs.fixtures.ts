import { poseAlong, verticesOf } from '../geometry/path.ts';
import { bearingDeg, distanceMetres, RADIANS_PER_DEGREE } from '../geometry/place.ts';

/** The vertices at which a path turns through more than a right angle. */
export function reversalsIn(path) {
  return verticesOf(path).filter((place, i, all) => {
    if (i === 0 || i === all.length - 1) return false;
    return Math.cos((bearingDeg(all[i - 1], place) - bearingDeg(place, all[i + 1])) * RADIANS_PER_DEGREE) < 0;
  });
}

export const gapMetres = (leg, next) => distanceMetres(poseAlong(leg, Infinity), poseAlong(next, 0));

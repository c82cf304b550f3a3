import { encodePath, lengthMetres, pathThrough } from '../geometry/path.ts';
import { toIso } from '../time/instant.ts';

/** A constructed trajectory that runs through `places` at one speed. */
export function steadyTrajectory(places, { startsAt, seconds = 180, uncertaintyMetres = 300 }) {
  const path = pathThrough(places);
  return {
    path: encodePath(path),
    startsAt: toIso(startsAt),
    seconds: [0, seconds],
    metres: [0, lengthMetres(path)],
    behindMetres: [uncertaintyMetres, uncertaintyMetres],
    aheadMetres: [uncertaintyMetres, uncertaintyMetres],
  };
}

import { lengthMetres, pathThrough, poseAlong, slicePath, verticesOf, type Path } from '../geometry/path.ts';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';
import type { Instant } from '../time/instant.ts';
import { blankWhereabouts, locate, type Motion, type Whereabouts } from './motion.ts';

export const EASE_MS = 2400;
/** The share of the correction still to make at even steps through the ease: gentle at both ends. */
const REMAINING = [1, 0.93, 0.74, 0.5, 0.26, 0.07, 0];
/** Encoding moves a path by up to a metre, so two paths this close are the same track. */
const SAME_TRACK_METRES = 3;

/** A path that holds both the place where a train is shown and the whole of its new path. */
interface Bridge {
  readonly path: Path;
  readonly shownMetres: number;
  readonly newPathStartMetres: number;
}

/**
 * A motion that starts where `shown` has the train now, and slides along the track to join `next`. If the two share no
 * track, the train jumps: there is no telling which rails lie between.
 */
export function easeMotion(shown: Motion, next: Motion, now: Instant): Motion {
  const target = locate(next, now, blankWhereabouts());
  const bridge = bridgeBetween(shown.path, locate(shown, now, blankWhereabouts()), next.path, target.metres);
  if (!bridge) return next;
  const offsetMetres = bridge.shownMetres - bridge.newPathStartMetres - target.metres;
  if (Math.abs(offsetMetres) < 1) return next;

  const times = REMAINING.map((_, step) => now + (EASE_MS * step) / (REMAINING.length - 1));
  const eased = times.map((time) => locate(next, time, blankWhereabouts()));
  const afterwards = (series: readonly number[]) => series.filter((_, i) => next.times[i]! > now + EASE_MS);
  const onBridge = (metres: number) =>
    Math.min(lengthMetres(bridge.path), Math.max(0, bridge.newPathStartMetres + metres));
  return {
    path: bridge.path,
    times: times.concat(afterwards(next.times)),
    metres: eased
      .map((at, step) => at.metres + offsetMetres * REMAINING[step]!)
      .concat(afterwards(next.metres))
      .map(onBridge),
    behindMetres: eased.map((at) => at.metres - at.fromMetres).concat(afterwards(next.behindMetres)),
    aheadMetres: eased.map((at) => at.toMetres - at.metres).concat(afterwards(next.aheadMetres)),
  };
}

function bridgeBetween(oldPath: Path, shown: Whereabouts, newPath: Path, targetMetres: number): Bridge | null {
  const shownMetres = metresAt(newPath, shown, targetMetres);
  if (shownMetres !== null) return { path: newPath, shownMetres, newPathStartMetres: 0 };

  const newStart = metresAt(oldPath, poseAlong(newPath, 0), shown.metres);
  if (newStart !== null && newStart > shown.metres) {
    const path = joined(slicePath(oldPath, shown.metres, newStart), newPath);
    return { path, shownMetres: 0, newPathStartMetres: lengthMetres(path) - lengthMetres(newPath) };
  }
  const newEnd = metresAt(oldPath, poseAlong(newPath, Infinity), shown.metres);
  if (newEnd !== null && newEnd < shown.metres) {
    const path = joined(newPath, slicePath(oldPath, newEnd, shown.metres));
    return { path, shownMetres: lengthMetres(path), newPathStartMetres: 0 };
  }
  return null;
}

const joined = (first: Path, second: Path) => pathThrough(verticesOf(first).concat(verticesOf(second).slice(1)));

/** How far along a path a place is; null if it is off it. Where the path doubles back, the pass nearest `nearMetres`. */
function metresAt({ lats, lons, metres }: Path, place: Place, nearMetres: number): number | null {
  const shrink = Math.cos(place.lat * RADIANS_PER_DEGREE);
  const toleranceSquared = (SAME_TRACK_METRES / METRES_PER_DEGREE) ** 2;
  let best = Infinity;
  for (let i = 1; i < metres.length; i++) {
    const east = (lons[i]! - lons[i - 1]!) * shrink;
    const north = lats[i]! - lats[i - 1]!;
    const placeEast = (place.lon - lons[i - 1]!) * shrink;
    const placeNorth = place.lat - lats[i - 1]!;
    const share = Math.min(
      1,
      Math.max(0, (placeEast * east + placeNorth * north) / (east * east + north * north) || 0),
    );
    if ((placeEast - east * share) ** 2 + (placeNorth - north * share) ** 2 > toleranceSquared) continue;
    const along = metres[i - 1]! + (metres[i]! - metres[i - 1]!) * share;
    if (Math.abs(along - nearMetres) < Math.abs(best - nearMetres)) best = along;
  }
  return best === Infinity ? null : best;
}

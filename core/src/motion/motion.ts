import type { Trajectory } from '../api/positions.ts';
import { decodePath, intervalAt, type Path } from '../geometry/path.ts';
import { RADIANS_PER_DEGREE } from '../geometry/place.ts';
import { SECOND_MS, type Instant } from '../time/instant.ts';

/** A trajectory made ready to evaluate. It is plain data, so that it can be handed to a worklet. */
export interface Motion {
  readonly path: Path;
  readonly times: readonly Instant[];
  readonly metres: readonly number[];
  readonly behindMetres: readonly number[];
  readonly aheadMetres: readonly number[];
}

/** Where a train is. Callers keep one and have it filled in, so that a frame allocates nothing. */
export interface Whereabouts {
  lat: number;
  lon: number;
  bearingDeg: number;
  /** Along the motion's path: the train, and the ends of the stretch that it is probably on. */
  metres: number;
  fromMetres: number;
  toMetres: number;
}

export function prepareMotion(trajectory: Trajectory): Motion {
  const startsAt = Date.parse(trajectory.startsAt);
  const nothing = trajectory.metres.map(() => 0);
  return {
    path: decodePath(trajectory.path),
    times: trajectory.seconds.map((seconds) => startsAt + seconds * SECOND_MS),
    metres: trajectory.metres,
    behindMetres: trajectory.behindMetres ?? nothing,
    aheadMetres: trajectory.aheadMetres ?? nothing,
  };
}

export function blankWhereabouts(): Whereabouts {
  'worklet';
  return { lat: 0, lon: 0, bearingDeg: 0, metres: 0, fromMetres: 0, toMetres: 0 };
}

/** How far `value` is through interval `i` of a series, from 0 to 1. */
function shareOf(series: readonly number[], i: number, value: number): number {
  'worklet';
  const start = series[i]!;
  const end = series[i + 1] ?? start;
  return value >= end ? 1 : Math.max(0, (value - start) / (end - start));
}

function between(series: readonly number[], i: number, share: number): number {
  'worklet';
  const start = series[i]!;
  return start + ((series[i + 1] ?? start) - start) * share;
}

/** Reads `ys` at a value of the rising `xs`, along straight lines, and held beyond the ends. */
export function interpolate(xs: readonly number[], ys: readonly number[], x: number): number {
  const i = intervalAt(xs, x);
  return between(ys, i, shareOf(xs, i, x));
}

/** Fills in the place and bearing at a distance along a path. */
export function placeAlong(path: Path, metres: number, into: Whereabouts): Whereabouts {
  'worklet';
  const i = intervalAt(path.metres, metres);
  const share = shareOf(path.metres, i, metres);
  into.lat = between(path.lats, i, share);
  into.lon = between(path.lons, i, share);
  const north = between(path.lats, i, 1) - path.lats[i]!;
  const east = (between(path.lons, i, 1) - path.lons[i]!) * Math.cos(into.lat * RADIANS_PER_DEGREE);
  into.bearingDeg = (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
  into.metres = metres;
  return into;
}

/** Fills in where one train is at an instant. For many trains a frame, see `placeFleet`. */
export function locate(motion: Motion, now: Instant, into: Whereabouts): Whereabouts {
  'worklet';
  const i = intervalAt(motion.times, now);
  const share = shareOf(motion.times, i, now);
  const metres = between(motion.metres, i, share);
  const pathMetres = motion.path.metres[motion.path.metres.length - 1]!;
  into.fromMetres = Math.max(0, metres - between(motion.behindMetres, i, share));
  into.toMetres = Math.min(pathMetres, metres + between(motion.aheadMetres, i, share));
  return placeAlong(motion.path, metres, into);
}

/** Visits the ends of the stretch of track that a train is probably on, and each bend between, in running order. */
export function traceStretch(
  { path }: Motion,
  { fromMetres, toMetres }: Whereabouts,
  visit: (lat: number, lon: number, isFirst: boolean) => void,
): void {
  'worklet';
  const first = intervalAt(path.metres, fromMetres);
  const last = intervalAt(path.metres, toMetres);
  const firstShare = shareOf(path.metres, first, fromMetres);
  const lastShare = shareOf(path.metres, last, toMetres);
  visit(between(path.lats, first, firstShare), between(path.lons, first, firstShare), true);
  for (let i = first + 1; i <= last; i++) visit(path.lats[i]!, path.lons[i]!, false);
  visit(between(path.lats, last, lastShare), between(path.lons, last, lastShare), false);
}

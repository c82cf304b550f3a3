import { pathThrough, type Path } from '../geometry/path.ts';
import type { Leg } from './leg-search.ts';
import type { Way } from './ways.ts';

/** The line on the ground that a leg follows. Distances come from the ways, so none is measured again. */
export function pathOfLeg(leg: Leg, allWays: readonly Way[]): Path {
  const from = leg.from.berth;
  const { to } = leg;
  const ways = waysOfLeg(leg, allWays);
  const last = ways.length - 1;
  if (last === 0 && from.alongMetres === to.alongMetres) return pathThrough([from]);

  // The engine slices and joins whole runs of vertices far faster than a loop copies them.
  const runs = { lats: [] as number[][], lons: [] as number[][], metres: [] as number[][] };
  let metresAtWayStart = -from.alongMetres;
  for (let i = 0; i <= last; i++) {
    const { path, lengthMetres } = ways[i]!;
    const start = i === 0 ? from.vertexBehind : 1;
    const end = i === last ? to.vertexAhead + 1 : path.lats.length;
    runs.lats.push(path.lats.slice(start, end));
    runs.lons.push(path.lons.slice(start, end));
    runs.metres.push(raise(path.metres.slice(start, end), metresAtWayStart));
    if (i < last) metresAtWayStart += lengthMetres;
  }
  return {
    lats: joinBetween(from.lat, runs.lats, to.lat),
    lons: joinBetween(from.lon, runs.lons, to.lon),
    metres: joinBetween(0, runs.metres, metresAtWayStart + to.alongMetres),
  };
}

/** The runs reach to a vertex outside each end of the leg, which gives its place to the end itself. */
function joinBetween(first: number, runs: number[][], last: number): number[] {
  const series = runs.length === 1 ? runs[0]! : runs.shift()!.concat(...runs);
  series[0] = first;
  series[series.length - 1] = last;
  return series;
}

function raise(series: number[], amount: number): number[] {
  for (let i = series.length - 1; i >= 0; i--) series[i]! += amount;
  return series;
}

function waysOfLeg({ toHub, fromHub }: Leg, allWays: readonly Way[]): Way[] {
  const before: Way[] = [];
  for (let spoke = toHub; spoke.previous; spoke = spoke.previous) before.push(allWays[spoke.way.id ^ 1]!);
  const onward = [fromHub.way];
  for (let spoke = fromHub.previous; spoke; spoke = spoke.previous) onward.push(spoke.way);
  return before.concat(onward.reverse());
}

import type { Path } from '../geometry/path.ts';
import type { Leg, Step } from './leg-search.ts';
import type { Way } from './network.ts';

/** A vertex this close to a leg's end would give the train a bearing made of rounding errors. */
const SHORTEST_SEGMENT_METRES = 0.01;

/** The line on the ground that a leg follows. Distances come from the ways, so none is measured again. */
export function pathOfLeg({ to, lastStep }: Leg): Path {
  const from = lastStep.from.berth;
  const ways: Way[] = [];
  for (let step: Step | null = lastStep; step; step = step.previous) ways.push(step.way);

  const lats = [from.lat];
  const lons = [from.lon];
  const metres = [0];
  let metresAtWayStart = -from.alongMetres;
  let vertex = from.nextVertex;
  if (from.way.path.metres[vertex]! - from.alongMetres < SHORTEST_SEGMENT_METRES) vertex++;
  for (let remaining = ways.length - 1; remaining >= 0; remaining--, vertex = 1) {
    const { path, lengthMetres } = ways[remaining]!;
    for (const end = remaining > 0 ? path.lats.length : to.nextVertex; vertex < end; vertex++) {
      lats.push(path.lats[vertex]!);
      lons.push(path.lons[vertex]!);
      metres.push(metresAtWayStart + path.metres[vertex]!);
    }
    if (remaining > 0) metresAtWayStart += lengthMetres;
  }

  const totalMetres = metresAtWayStart + to.alongMetres;
  const last = totalMetres - metres[metres.length - 1]! < SHORTEST_SEGMENT_METRES ? metres.length - 1 : metres.length;
  lats[last] = to.lat;
  lons[last] = to.lon;
  metres[last] = last > 0 ? totalMetres : 0;
  return { lats, lons, metres };
}

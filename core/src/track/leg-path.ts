import type { Path } from '../geometry/path.ts';
import type { Leg } from './leg-search.ts';
import type { Way } from './network.ts';

/** A vertex this close to a leg's end would give the train a bearing made of rounding errors. */
const SHORTEST_SEGMENT_METRES = 0.01;

/** The line on the ground that a leg follows. Distances come from the ways, so none is measured again. */
export function pathOfLeg(leg: Leg, allWays: readonly Way[]): Path {
  const {
    to,
    from: { berth: from },
  } = leg;
  const ways = waysOfLeg(leg, allWays);
  const lats = [from.lat];
  const lons = [from.lon];
  const metres = [0];
  let metresAtWayStart = -from.alongMetres;
  let count = 1;
  let vertex = from.nextVertex;
  if (from.way.path.metres[vertex]! - from.alongMetres < SHORTEST_SEGMENT_METRES) vertex++;
  for (let i = 0; i < ways.length; i++, vertex = 1) {
    const { lats: wayLats, lons: wayLons, metres: wayMetres } = ways[i]!.path;
    const isLast = i === ways.length - 1;
    for (const end = isLast ? to.nextVertex : wayLats.length; vertex < end; vertex++, count++) {
      lats[count] = wayLats[vertex]!;
      lons[count] = wayLons[vertex]!;
      metres[count] = metresAtWayStart + wayMetres[vertex]!;
    }
    if (!isLast) metresAtWayStart += ways[i]!.lengthMetres;
  }

  const totalMetres = metresAtWayStart + to.alongMetres;
  const last = totalMetres - metres[metres.length - 1]! < SHORTEST_SEGMENT_METRES ? metres.length - 1 : metres.length;
  lats[last] = to.lat;
  lons[last] = to.lon;
  metres[last] = last > 0 ? totalMetres : 0;
  return { lats, lons, metres };
}

function waysOfLeg({ toHub, fromHub }: Leg, allWays: readonly Way[]): Way[] {
  const before: Way[] = [];
  for (let spoke = toHub; spoke.previous; spoke = spoke.previous) before.push(allWays[spoke.way.id ^ 1]!);
  const onward = [fromHub.way];
  for (let spoke = fromHub.previous; spoke; spoke = spoke.previous) onward.push(spoke.way);
  return before.concat(onward.reverse());
}

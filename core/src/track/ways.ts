import { lengthMetres, poseAlong, type Path } from '../geometry/path.ts';
import { bearingDeg } from '../geometry/place.ts';

/** Points part at a few degrees. The rest allows for how the lines are drawn. */
const SHARPEST_TURN_DEG = 60;
const BEARING_SPAN_METRES = 30;

/** A section of track between two junctions, in one direction. */
export interface Way {
  readonly id: number;
  readonly path: Path;
  readonly lengthMetres: number;
  /** The ways that leave the junction at its end. */
  readonly turns: Turn[];
}

export interface Turn {
  readonly onto: Way;
  /** The train would have to stop and set off backwards. */
  readonly isReversal: boolean;
}

/** Line `i` gives way `2i`, and way `2i + 1` in the other direction. Lines join where their ends are the same. */
export function waysOf(lines: readonly Path[]): Way[] {
  const ways = lines
    .flatMap((path) => [path, reversed(path)])
    .map((path, id): Way => ({ id, path, lengthMetres: lengthMetres(path), turns: [] }));
  const bearings = ways.map(({ path }) => bearingDeg(poseAlong(path, 0), poseAlong(path, BEARING_SPAN_METRES)));
  for (const leaving of byJunction(ways)) {
    for (const { id } of leaving) {
      for (const onto of leaving.filter((way) => way.id !== id)) {
        const turnDeg = Math.abs(Math.abs(bearings[id]! - bearings[onto.id]!) - 180);
        ways[id ^ 1]!.turns.push({ onto, isReversal: turnDeg > SHARPEST_TURN_DEG });
      }
    }
  }
  return ways;
}

function reversed(path: Path): Path {
  const total = lengthMetres(path);
  return {
    lats: [...path.lats].reverse(),
    lons: [...path.lons].reverse(),
    metres: path.metres.map((metres) => total - metres).reverse(),
  };
}

function byJunction(ways: readonly Way[]): Iterable<Way[]> {
  const junctions = new Map<string, Way[]>();
  for (const way of ways) {
    const start = `${way.path.lats[0]!},${way.path.lons[0]!}`;
    junctions.set(start, [...(junctions.get(start) ?? []), way]);
  }
  return junctions.values();
}

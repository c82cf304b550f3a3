import { lengthMetres, poseAlong, verticesOf, type Path } from '../geometry/path.ts';
import { bearingDeg } from '../geometry/place.ts';
import { BEND_COST, REVERSING_AT_JUNCTION_COST } from './costs.ts';

/** Points part at a few degrees. The rest allows for how the lines are drawn. */
const SHARPEST_TURN_DEG = 60;
const BEARING_SPAN_METRES = 30;

/** A section of track between two junctions, in one direction. */
export interface Way {
  readonly id: number;
  readonly path: Path;
  readonly lengthMetres: number;
  /** The cost from either end to its middle. */
  readonly halfCost: number;
  /** The ways that leave the junction at its end. */
  readonly turns: Turn[];
}

export interface Turn {
  readonly onto: Way;
  /** The train would have to stop and set off backwards. */
  readonly isReversal: boolean;
  readonly cost: number;
}

/** Line `i` gives way `2i`, and way `2i + 1` in the other direction. Lines join where their ends are the same. */
export function waysOf(lines: readonly Path[]): Way[] {
  const ways = lines.flatMap((path, line): Way[] => {
    const both = { lengthMetres: lengthMetres(path), halfCost: Math.ceil(costOf(path) / 2) };
    return [
      { id: 2 * line, path, turns: [], ...both },
      { id: 2 * line + 1, path: reversed(path), turns: [], ...both },
    ];
  });
  const bearings = ways.map(({ path }) => bearingDeg(poseAlong(path, 0), poseAlong(path, BEARING_SPAN_METRES)));
  for (const leaving of byJunction(ways)) {
    for (const { id } of leaving) {
      for (const onto of leaving.filter((way) => way.id !== id)) {
        ways[id ^ 1]!.turns.push(newTurn(onto, 180 - degreesApart(bearings[id]!, bearings[onto.id]!)));
      }
    }
  }
  return ways;
}

function newTurn(onto: Way, turnDeg: number): Turn {
  const isReversal = turnDeg > SHARPEST_TURN_DEG;
  return { onto, isReversal, cost: isReversal ? REVERSING_AT_JUNCTION_COST : Math.round(turnDeg * BEND_COST) };
}

function costOf(path: Path): number {
  const vertices = verticesOf(path);
  const bearings = vertices.slice(1).map((to, i) => bearingDeg(vertices[i]!, to));
  const bendDeg = bearings.slice(1).reduce((sum, bearing, i) => sum + degreesApart(bearings[i]!, bearing), 0);
  return lengthMetres(path) + bendDeg * BEND_COST;
}

function degreesApart(bearing: number, other: number): number {
  return 180 - Math.abs(Math.abs(bearing - other) - 180);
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

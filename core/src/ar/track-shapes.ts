import { beside, partWay, type Spot } from './ground.ts';
import type { Shape } from './outline.ts';

export const BED_METRES = 3.6;
const GAUGE_METRES = 1.5;
const RAIL_METRES = 0.09;
const SLEEPER = { lengthMetres: 2.5, widthMetres: 0.25 };
/** Further off, sleepers are under a point apart on screen. */
const SLEEPER_REACH_METRES = 90;

interface TrackShapes {
  readonly beds: Shape[];
  readonly rails: Shape[];
  readonly sleepers: Shape[];
}

/** A strip of ground along a line, its middle `rightMetres` to one side. */
export function ribbon(line: readonly Spot[], widthMetres: number, rightMetres = 0): Shape {
  'worklet';
  const edge = (metres: number) =>
    line.map((spot, i) => {
      const { east, north } = beside(spot, line[i - 1] ?? spot, line[i + 1] ?? spot, metres);
      return { east, north, up: 0 };
    });
  return edge(rightMetres - widthMetres / 2).concat(edge(rightMetres + widthMetres / 2).reverse());
}

function sleepersBetween(from: Spot, to: Spot, spacingMetres: number): Shape[] {
  const length = Math.hypot(to.east - from.east, to.north - from.north);
  const along = (metres: number) => partWay(from, to, metres / length);
  const count = Math.round(length / spacingMetres);
  return Array.from({ length: count }, (_, i) => (i * length) / count)
    .filter((metres) => Math.hypot(along(metres).east, along(metres).north) < SLEEPER_REACH_METRES)
    .map((metres) => ribbon([along(metres), along(metres + SLEEPER.widthMetres)], SLEEPER.lengthMetres));
}

/** Lines as life-size track, with sleepers where they pass near the origin. */
export function trackShapes(lines: readonly Spot[][], sleeperSpacingMetres: number): TrackShapes {
  return {
    beds: lines.map((line) => ribbon(line, BED_METRES)),
    rails: lines.flatMap((line) => [-0.5, 0.5].map((side) => ribbon(line, RAIL_METRES, side * GAUGE_METRES))),
    sleepers: lines.flatMap((line) =>
      line.slice(1).flatMap((to, i) => sleepersBetween(line[i]!, to, sleeperSpacingMetres)),
    ),
  };
}

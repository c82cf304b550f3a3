import { distanceBetween, type Box, type Point } from './plane.ts';
import { worldPoints } from './projection.ts';

export const TILE_POINTS = 192;

/** A square of the world, `TILE_POINTS` across at its zoom. That need not be a whole level, so a still map is sharp. */
export interface Tile {
  readonly key: string;
  readonly zoom: number;
  readonly box: Box;
}

const middleOf = ({ left, top, right, bottom }: Box): Point => ({ x: (left + right) / 2, y: (top + bottom) / 2 });

/** From the middle of the area outwards. */
export function tilesCovering(area: Box, zoom: number): Tile[] {
  const side = TILE_POINTS / worldPoints(zoom);
  const tiles: Tile[] = [];
  for (let row = Math.floor(area.top / side); row * side < area.bottom; row++) {
    for (let column = Math.floor(area.left / side); column * side < area.right; column++) {
      const box = { left: column * side, top: row * side, right: (column + 1) * side, bottom: (row + 1) * side };
      tiles.push({ key: `${zoom}/${column}/${row}`, zoom, box });
    }
  }
  const remoteness = ({ box }: Tile) => distanceBetween(middleOf(box), middleOf(area));
  return tiles.sort((a, b) => remoteness(a) - remoteness(b));
}

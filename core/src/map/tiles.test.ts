import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { panned, worldInView, worldUnder } from './camera.ts';
import { anyScreenPoint, anyViewport } from './map.fixtures.ts';
import { boxAround, encloses, overlap } from './plane.ts';
import { tilesCovering } from './tiles.ts';

const tilesOf = (viewport) => tilesCovering(worldInView(viewport), viewport.zoom);

test('tiles cover the screen and no more, starting in the middle', () => {
  fc.assert(
    fc.property(anyViewport, anyScreenPoint, (viewport, point) => {
      const tiles = tilesOf(viewport);
      expect(tiles.some(({ box }) => encloses(box, worldUnder(viewport, boxAround(point, 0))))).toBe(true);
      expect(tiles.every(({ box }) => overlap(box, worldInView(viewport)))).toBe(true);
      expect(encloses(tiles[0].box, boxAround(viewport, 0))).toBe(true);
    }),
  );
});

test('a tile is the same tile after a pan', () => {
  fc.assert(
    fc.property(anyViewport, (viewport) => {
      expect(tilesOf({ ...viewport, ...panned(viewport, { x: 80, y: -150 }) })).toContainEqual(tilesOf(viewport)[0]);
    }),
  );
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { pathThrough, verticesOf } from '../geometry/path.ts';
import { metresOffPath } from '../motion/line.fixtures.ts';
import { between } from './map.fixtures.ts';
import { boxAround } from './plane.ts';
import { metresPerPoint, toPlace, toWorld, worldPoints } from './projection.ts';
import { Shapes } from './shapes.ts';

/** A ring with a coast's bays and headlands. */
function island(radiusDeg) {
  const places = Array.from({ length: 2000 }, (_, i) => {
    const turn = (2 * Math.PI * i) / 2000;
    const reach = radiusDeg * (1 + 0.3 * Math.sin(7 * turn) + 0.002 * Math.sin(301 * turn));
    return { lat: 54 + reach * Math.sin(turn), lon: -2 + reach * Math.cos(turn) };
  });
  return pathThrough([...places, places[0]]);
}

const isInside = ({ x, y }, rings) =>
  rings
    .flatMap((ring) => ring.map((from, i) => [from, ring[(i + 1) % ring.length]]))
    .filter(([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)).length %
    2 ===
  1;

const WORLD = { left: 0, top: 0, right: 1, bottom: 1 };

test('a line has fewer points from further out, and is never half a point from its course', () => {
  const path = island(1);
  const shapes = new Shapes([path]);
  const counts = [5, 8.3, 13].map((zoom) => {
    const drawn = pathThrough(shapes.ringsIn(WORLD, zoom)[0].map(toPlace));
    const strays = verticesOf(path)
      .filter((_, i) => i % 7 === 0)
      .map((place) => metresOffPath(drawn, place) / metresPerPoint(toWorld(place), zoom));
    expect(Math.max(...strays)).toBeLessThan(0.5);
    return drawn.lats.length;
  });
  expect(counts[0]).toBeLessThan(200);
  expect(counts[1]).toBeLessThan(counts[2]);
});

test('only the lines near a box are given', () => {
  const shapes = new Shapes([island(1)]);
  expect(shapes.linesIn(boxAround(toWorld({ lat: 54, lon: -1 }), 1e-5), 15).flat().length).toBeLessThan(70);
  expect(shapes.linesIn(boxAround(toWorld({ lat: 54, lon: -2 }), 1e-5), 15)).toEqual([]);
  expect(new Shapes([]).linesIn(WORLD, 5)).toEqual([]);
});

test('rings cut down to a box still tell land from sea and lake', () => {
  const rings = [island(1), island(0.4)];
  const whole = rings.map((ring) => verticesOf(ring).map(toWorld));
  const shapes = new Shapes(rings);
  fc.assert(
    fc.property(between(52.6, 55.4), between(-3.4, -0.6), between(1, 20_000), (lat, lon, reachPoints) => {
      const point = toWorld({ lat, lon });
      const cut = shapes.ringsIn(boxAround(point, reachPoints / worldPoints(16)), 16);
      expect(isInside(point, cut)).toBe(isInside(point, whole));
    }),
    { numRuns: 300 },
  );
});

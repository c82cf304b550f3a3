import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsAround } from '../geometry/bounds.ts';
import { lengthMetres, poseAlong, verticesOf } from '../geometry/path.ts';
import { distanceMetres } from '../geometry/place.ts';
import { at, gridOf, layout } from './layout.fixtures.ts';

const lines = layout('0,0 1000,0 2000,0 3000,0', '0,100 3000,100', '0,5000 3000,5000');

test('gives only the stretches that touch a box, even with no vertex in it', () => {
  const found = lines.within(boundsAround(at(1500, 0), 200)).map((path) => verticesOf(path).map(gridOf).join(' '));
  expect(found.sort()).toEqual(['0,100 3000,100', '1000,0 2000,0']);
  expect(lines.within(boundsAround(at(1500, 2500), 200))).toEqual([]);
});

test('snaps once to each line in reach, closest first', () => {
  expect(lines.near(at(1200, 70), 500)).toMatchObject([
    { line: 1, alongMetres: expect.closeTo(1200), offsetMetres: expect.closeTo(30) },
    { line: 0, alongMetres: expect.closeTo(1200), offsetMetres: expect.closeTo(70) },
  ]);
});

test('reaches in a circle, not a square', () => {
  expect(lines.near(at(-400, -400), 500)).toEqual([]);
});

test('no point of a line is closer than its snap', () => {
  const point = fc.tuple(fc.integer({ min: -2000, max: 2000 }), fc.integer({ min: -2000, max: 2000 }));
  fc.assert(
    fc.property(fc.array(point, { minLength: 2 }), point, (points, target) => {
      const line = layout(points.join(' '));
      const [path] = line.paths;
      const [snap] = line.near(at(...target), 10_000);
      expect(distanceMetres(snap, poseAlong(path, snap.alongMetres))).toBeLessThan(0.01);
      for (let metres = 0; metres <= lengthMetres(path); metres += 200) {
        expect(distanceMetres(at(...target), poseAlong(path, metres))).toBeGreaterThan(snap.offsetMetres - 0.01);
      }
    }),
  );
});

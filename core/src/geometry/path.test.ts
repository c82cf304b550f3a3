import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodePath, encodePath, lengthMetres, pathThrough, poseAlong, slicePath, verticesOf } from './path.ts';
import { bearingDeg, distanceMetres } from './place.ts';

const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
const anyPath = fc
  .array(fc.record({ lat: between(52, 52.05), lon: between(-1.05, -1) }), { minLength: 2 })
  .map(pathThrough);

test("King's Cross to Edinburgh is 531 km, north-north-west", () => {
  const kingsCross = { lat: 51.5309, lon: -0.1229 };
  const edinburgh = { lat: 55.9524, lon: -3.1882 };
  expect(Math.round(distanceMetres(kingsCross, edinburgh) / 1000)).toBe(531);
  expect(Math.round(bearingDeg(kingsCross, edinburgh))).toBe(339);
});

test('a pose follows the bend and is held at the ends', () => {
  const path = pathThrough([
    { lat: 0, lon: 0 },
    { lat: 0, lon: 0.01 },
    { lat: 0.01, lon: 0.01 },
  ]);
  expect(poseAlong(path, -5)).toEqual({ lat: 0, lon: 0, bearingDeg: 90 });
  expect(poseAlong(path, lengthMetres(path) * 0.75)).toEqual({
    lat: expect.closeTo(0.005, 8),
    lon: 0.01,
    bearingDeg: 0,
  });
  expect(poseAlong(path, 1e9)).toEqual({ lat: 0.01, lon: 0.01, bearingDeg: 0 });
});

test('a slice is as long as was asked for', () => {
  fc.assert(
    fc.property(anyPath, between(0, 1), between(0, 1), (path, a, b) => {
      const [from, to] = [Math.min(a, b), Math.max(a, b)].map((share) => share * lengthMetres(path));
      return Math.abs(lengthMetres(slicePath(path, from, to)) - (to - from)) < 1;
    }),
  );
});

test('encoding moves no vertex by a metre', () => {
  fc.assert(
    fc.property(anyPath, (path) => {
      const decoded = verticesOf(decodePath(encodePath(path)));
      return verticesOf(path).every((vertex, i) => distanceMetres(vertex, decoded[i]) < 1);
    }),
  );
});

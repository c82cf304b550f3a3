import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { boundsAround, contains } from '../geometry/bounds.ts';
import { areasCovering, boundsOfArea } from './areas.ts';

it('asks for the same area from anywhere in a city', () => {
  const [ealing, stratford] = [
    { lat: 51.515, lon: -0.3 },
    { lat: 51.541, lon: -0.003 },
  ];
  expect(areasCovering(boundsAround(ealing, 200))).toEqual(['s-5-2']);
  expect(areasCovering(boundsAround(stratford, 5000))).toEqual(['s-5-2']);
});

it('asks once for the whole country', () => {
  expect(areasCovering({ south: 48, west: -12, north: 62, east: 6 })).toEqual(['gb']);
});

it('covers every corner of any view of Britain with four areas at most', () => {
  const pair = (min, max) =>
    fc
      .array(fc.double({ min, max, noNaN: true }), { minLength: 2, maxLength: 2 })
      .map((two) => two.sort((a, b) => a - b));
  fc.assert(
    fc.property(pair(50, 59), pair(-6, 2), ([south, north], [west, east]) => {
      const areas = areasCovering({ south, west, north, east }).map(boundsOfArea);
      expect(areas.length).toBeLessThanOrEqual(4);
      const corners = [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
      expect(corners.filter((corner) => !areas.some((area) => contains(area, corner)))).toEqual([]);
    }),
  );
});

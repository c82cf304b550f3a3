import { verticesOf } from '@train-times/core/geometry/path';
import { expect, test } from 'vitest';
import { encloses } from '../build/shore.ts';
import { loadCoast } from './coast.ts';
import { stationTable } from './stations.ts';

const rings = loadCoast().map(verticesOf);
const isLand = (place) => rings.filter((ring) => encloses(ring, place)).length % 2 === 1;

test('every ring is closed', () => {
  for (const ring of rings) expect(ring.at(-1)).toEqual(ring[0]);
});

test.each([
  ['Belfast', 54.597, -5.95, true],
  ['Dublin', 53.35, -6.3, true],
  ['the Isle of Man', 54.22, -4.55, true],
  ['Lewis', 58.25, -6.55, true],
  ['Paris', 48.86, 2.35, true],
  ['the Thames at Tower Bridge', 51.5055, -0.0754, false],
  ['the Solent', 50.77, -1.2, false],
  ['the Strait of Dover', 51, 1.5, false],
])('%s at %d, %d is land: %s', (_, lat, lon, expected) => {
  expect(isLand({ lat, lon })).toBe(expected);
});

test('only the stations on piers are in the water', () => {
  const afloat = stationTable.stations.filter((station) => !isLand(station));
  expect(afloat.map(({ name }) => name)).toEqual(['Ryde Pier Head', 'Southampton Town Quay']);
});

import { StationSearch } from '@train-times/core/stations/search';
import { stationTable } from '@train-times/data/stations';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const { stations } = stationTable;
const search = new StationSearch(stations);
const idsFor = (text) => search.find(text).map(({ id }) => id);

test.each([
  ['kings cross', 'KGX'],
  ['King’s X', 'KGX'],
  ['  KINGSCROSS\n', 'KGX'],
  ['kgx', 'KGX'],
  ['kimgs x', 'KGX'],
  ['st pancras', 'STP'],
  ['Saint Pancras station', 'STP'],
  ['St. Pancreas', 'STP'],
  ['edinbrugh', 'EDB'],
  ['yorj', 'YRK'],
  ['manchester picadilly', 'MAN'],
  ['birm', 'BHM'],
  ['birmingham moor st', 'BMO'],
  ['clapham jn', 'CLJ'],
  ['croydon east', 'ECR'],
  ['stoke on trent', 'SOT'],
  ['harrow and wealdstone', 'HRW'],
  ['Tŷ Croes', 'TYC'],
  ['waterloo', 'WAT'],
])('%j finds %s first', (text, id) => {
  expect(idsFor(text)[0]).toBe(id);
});

test('offers the Underground station beside the rail one, and no near misses beside a match', () => {
  expect(idsFor('kings cross')).toEqual(['KGX', '940GZZLUKSX']);
});

test.each(['', '  ', '?!', 'zzzz', '(.*)', 'q'.repeat(100_000)])('finds nothing for nonsense %#', (text) => {
  expect(idsFor(text)).toEqual([]);
});

test('every station is near the top for its own name, and for its code', () => {
  const isFoundBy = (text, id) => idsFor(text).slice(0, 3).includes(id);
  const missed = stations.filter(
    ({ id, name, type }) => !isFoundBy(name, id) || (type === 'rail' && !isFoundBy(id, id)),
  );
  expect(missed).toEqual([]);
});

test('every longer name survives one wrong, extra, missing or swapped letter', () => {
  const slips = [
    (name, at) => `${name.slice(0, at)}q${name.slice(at + 1)}`,
    (name, at) => `${name.slice(0, at)}q${name.slice(at)}`,
    (name, at) => name.slice(0, at) + name.slice(at + 1),
    (name, at) => name.slice(0, at) + name.charAt(at + 1) + name.charAt(at) + name.slice(at + 2),
  ];
  const longer = stations.filter(({ name }) => /^[\w ]{10,}$/.test(name));
  fc.assert(
    fc.property(fc.constantFrom(...longer), fc.constantFrom(...slips), fc.nat(), ({ id, name }, slip, at) => {
      expect(idsFor(slip(name, at % name.length))).toContain(id);
    }),
    { numRuns: 500 },
  );
});

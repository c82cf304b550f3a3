import { expect, test } from 'vitest';
import { StationDirectory } from './station-directory.ts';
import { stopsMeant } from './stops-meant.ts';

const rail = { FPK: [], KGX: ['ksx'], STP: ['ksx'], PAD: ['pac', 'pah'] };
const underground = { oxc: [], ksx: ['KGX', 'STP'], pac: ['PAD'], pah: ['PAD'] };
const stations = Object.entries({ rail, underground }).flatMap(([type, links]) =>
  Object.entries(links).map(([id, interchanges]) => ({ id, type, interchanges })),
);
const directory = new StationDirectory({ version: 1, stations });

test.each([
  ['FPK', 'KGX', ['KGX']],
  ['FPK', 'ksx', ['KGX', 'STP']],
  ['FPK', 'oxc', []],
  ['KGX', 'ksx', []],
  ['oxc', 'PAD', ['pac', 'pah']],
  ['ksx', 'pah', ['pah', 'pac']],
  ['pac', 'pah', ['pah']],
])('from %s, %s means %j', (from, to, stops) => {
  expect(stopsMeant(directory, directory.find(from), directory.find(to))).toEqual(stops);
});

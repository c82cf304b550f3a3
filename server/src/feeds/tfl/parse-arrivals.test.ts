import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrival, NOON, stop } from './arrivals.fixtures.ts';
import { parseArrivals } from './parse-arrivals.ts';
import { stopsNamedIn } from './stop-names.ts';

const parse = (...rows) => parseArrivals(rows, Date.parse(NOON), stop('OXC')).predictions;
const toBrixton = (minutes, changes) => arrival('victoria', 'OXC', 'BXN', minutes, changes);

test.each([
  ['Northbound - Platform 1', 'Northbound', '1'],
  ['EastBound - Platform 3a', 'Eastbound', '3a'],
  ['Northbound Fast - Platform 3', 'Northbound', '3'],
  ['Westbound Platform 26', 'Westbound', '26'],
  ['Inner Rail - Platform 1', 'Inner Rail', '1'],
  ['North / South', null, null],
  ['Platform Unknown', null, null],
])('the platform %j', (platformName, direction, platform) => {
  expect(parse(toBrixton(2, { platformName }))).toMatchObject([{ direction, platform }]);
});

test('a row of names alone is enough', () => {
  const row = {
    lineName: 'Victoria',
    destinationName: 'Seven Sisters',
    timeToStation: 180,
    expectedArrival: '0001-01-01T00:00:00',
  };
  expect(parse(row)).toMatchObject([{ destination: { id: stop('SVS') }, expectedAt: Date.parse(NOON) + 180_000 }]);
});

test('a bad row costs only that row, but an answer with no good row is not an empty board', () => {
  const bad = [null, 7, {}, toBrixton(2, { expectedArrival: 'soon' }), toBrixton(1e6), arrival('dlr', 'OXC', 'BXN')];
  expect(parse(...bad, toBrixton(4))).toHaveLength(1);
  expect(() => parse(...bad)).toThrow('could be read');
  expect(parse()).toEqual([]);
});

test('only rows of one line, number, destination and visit are one train', () => {
  const trains = parse(
    toBrixton(2.5, { platformName: 'Southbound - Platform 5' }),
    toBrixton(2),
    toBrixton(20),
    arrival('victoria', 'OXC', 'WWL', 3),
    arrival('bakerloo', 'OXC', 'EAC', 3),
    toBrixton(4, { vehicleId: '000' }),
    toBrixton(4, { vehicleId: '000' }),
  );
  expect(trains).toHaveLength(6);
  expect(trains[0]).toMatchObject({ expectedAt: Date.parse(NOON) + 120_000, platform: null, direction: 'Southbound' });
});

test.each([
  ['via CX', ['CHX']],
  ['Between Regents Park and Oxford Circus', ['RGP', 'OXC']],
  ['At Ruislip Manor Platform 1', ['RSM']],
  ['Between South Woodford and Elephant and Castle', ['SWF', 'EAC']],
  ['At Platform', []],
])('%j names its stops', (phrase, codes) => expect(stopsNamedIn(phrase)).toEqual(codes.map(stop)));

test('any value in any field leaves the other rows whole, and gives no impossible time', () => {
  const field = fc.constantFrom(...Object.keys(toBrixton()), 'towards', 'destinationName', 'timeToStation');
  fc.assert(
    fc.property(fc.dictionary(field, fc.jsonValue()), (damage) => {
      const trains = parse(toBrixton(2, damage), arrival('bakerloo', 'OXC', 'EAC'));
      expect(trains.map(({ line }) => line.id)).toContain('bakerloo');
      for (const { expectedAt } of trains) expect(Math.abs(expectedAt - Date.parse(NOON))).toBeLessThan(1e7);
    }),
  );
});

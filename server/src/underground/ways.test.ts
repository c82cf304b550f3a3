import { undergroundRoutes } from '@train-times/data/underground-routes';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrival, NOON, stop } from '../feeds/tfl/arrivals.fixtures.ts';
import { parseArrivals } from '../feeds/tfl/parse-arrivals.ts';
import { callsAt } from './ways.ts';

const train = (line, at, to, changes) =>
  parseArrivals([arrival(line, at, to, 2, changes)], Date.parse(NOON)).predictions[0];

test.each([
  [
    'northern',
    'BZP',
    'MDN',
    { towards: 'Morden via Bank' },
    { AGL: 'yes', LSQ: 'no', MTC: 'no', OVL: 'yes', HTD: 'no' },
  ],
  ['northern', 'BZP', 'MDN', { towards: 'Morden via CX' }, { AGL: 'no', LSQ: 'yes', BZP: 'no' }],
  ['northern', 'BZP', 'MDN', { towards: 'Morden' }, { AGL: 'maybe', LSQ: 'maybe', EUS: 'yes', OVL: 'yes' }],
  ['northern', 'EUS', 'HBT', { towards: 'High Barnet via Bank' }, { MTC: 'no', KSH: 'yes', CFM: 'no', MHL: 'no' }],
  ['bakerloo', 'OXC', 'QPS', {}, { QPS: 'yes', KSL: 'no' }],
  ['central', 'STD', 'HLT', { towards: 'Hainault via Newbury Park' }, { GTH: 'yes', WOF: 'no' }],
  ['central', 'STD', 'GGH', { towards: 'Grange Hill via Woodford' }, { GTH: 'no', CWL: 'yes', HLT: 'no' }],
  ['central', 'STD', 'WOF', { towards: 'Woodford' }, { SNB: 'yes', HLT: 'no' }],
  ['central', 'STD', 'WOF', { towards: 'Woodford Via Hainault' }, { SNB: 'no', GTH: 'yes', CWL: 'yes' }],
  ['circle', 'VIC', 'ERC', {}, { NHG: 'yes', TWH: 'no' }],
  ['circle', 'WSP', 'ERC', {}, { VIC: 'yes', HSC: 'no' }],
  ['circle', 'ERC', 'ERC', { platformName: 'Eastbound - Platform 1' }, { KSX: 'yes' }],
  ['circle', 'ERC', 'HSC', {}, { WSP: 'yes' }],
  ['circle', 'KSX', 'BKG', {}, { WHM: 'yes', TWH: 'no' }],
  [
    'piccadilly',
    'GPK',
    'HR4',
    { towards: 'Heathrow via T4 Loop' },
    { HR4: 'yes', HRC: 'yes', HR5: 'no', TNG: 'maybe' },
  ],
  ['piccadilly', 'GPK', 'HRC', { towards: 'Heathrow T123 + 5' }, { HR4: 'no', HRC: 'yes', HR5: 'yes', ECM: 'no' }],
  ['metropolitan', 'BST', 'AMS', {}, { PNR: 'maybe', RKW: 'yes', WAF: 'no' }],
  ['metropolitan', 'WIG', 'BST', {}, { FYR: 'maybe', KBN: 'no' }],
  ['bakerloo', 'OXC', null, { currentLocation: 'At Maida Vale' }, { WLO: 'maybe', BST: 'no', BXN: 'no' }],
  ['bakerloo', 'OXC', null, {}, { WLO: 'maybe', BST: 'maybe' }],
  ['bakerloo', 'QPS', 'QPS', { currentLocation: 'At Maida Vale' }, { OXC: 'maybe', HAW: 'no' }],
  ['northern', 'MDN', 'MDN', { currentLocation: 'At Borough' }, { BNK: 'maybe', CHX: 'maybe' }],
])('%s at %s for %s with %j calls at %j', (line, at, to, changes, answers) => {
  const found = Object.keys(answers).map((code) => [code, callsAt(train(line, at, to, changes), [stop(code)])]);
  expect(Object.fromEntries(found)).toEqual(answers);
});

test('a train on any part of any route is never ruled out for a stop on the way', () => {
  const trips = fc
    .constantFrom(...undergroundRoutes.filter(({ stopIds, lineId }) => stopIds.length > 2 && lineId !== 'circle'))
    .chain(({ lineId, stopIds }) =>
      fc.tuple(fc.constant(lineId), fc.subarray(stopIds, { minLength: 3, maxLength: 3 })),
    );
  fc.assert(
    fc.property(trips, ([lineId, [naptanId, between, destinationNaptanId]]) => {
      expect(callsAt(train(lineId, '', 'ANY', { naptanId, destinationNaptanId }), [between])).not.toBe('no');
    }),
    { numRuns: 2000 },
  );
});

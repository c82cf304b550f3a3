import { stationTable } from '@train-times/data/stations';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { AffectedStations } from './affected-stations.ts';

const affected = new AffectedStations(stationTable.stations);

test.each([
  ['Delays at London King’s Cross', ['KGX']],
  ['Buses run to Portsmouth & Southsea', ['PMS']],
  ['No trains to Gatwick / Birmingham', ['GTW', 'BHM']],
  ['Trains from Clapham Junction to Victoria are delayed', ['CLJ', 'VIC']],
  ['Trains from Cardiff Central to Newport are delayed', ['CDF', 'NWP']],
  ['Trains from Audley End to Newport are delayed', ['AUD', 'NWE']],
  ['Trains will not call at March', ['MCH']],
  ['Delays at Reading West', ['RDW']],
])('"%s" names %j', (text, expected) => {
  expect(affected.idsFor([], [text])).toEqual(expected);
});

test.each([
  'Work continues from 1 March to 6 April',
  'Extra trains run to Reading Festival',
  'Flights to New York are delayed',
  'Stone has fallen on the line',
])('"%s" names no station', (text) => {
  expect(affected.idsFor([text], [])).toEqual([]);
});

test('a section of line in a headline includes its intermediate stations', () => {
  const ids = affected.idsFor(['No trains between Woking and Guildford'], []);
  expect(ids.sort()).toEqual(['GLD', 'WOK', 'WPL']);
});

test('a section of line in the details gives only its ends', () => {
  expect(affected.idsFor([], ['Buses run between Woking and Guildford'])).toEqual(['WOK', 'GLD']);
});

test('a section longer than 80 km gives only its ends, since its route is ambiguous', () => {
  expect(affected.idsFor(['Delays between London Euston and Glasgow Central'], [])).toEqual(['EUS', 'GLC']);
});

test('arbitrary text gives only rail station ids', () => {
  const word = fc.oneof(fc.constantFrom('between', 'and', '/', '&', '(', 'March', 'Ely', 'Victoria'), fc.string());
  fc.assert(
    fc.property(fc.array(word), (words) => {
      for (const id of affected.idsFor([words.join(' ')], [])) expect(id).toMatch(/^[A-Z]{3}$/);
    }),
  );
});

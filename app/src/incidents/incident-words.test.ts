import { expect, test } from 'vitest';
import { datesOf } from './incident-words';

const NOW = Date.parse('2027-07-06T09:00:00Z');

test.each([
  ['2027-07-06T05:58Z', null, 'Since 06:58 today'],
  ['2027-07-05T22:30Z', null, 'Since 23:30 yesterday'],
  ['2027-07-05T23:30Z', null, 'Since 00:30 today'],
  ['2027-07-07T17:00Z', null, 'From 18:00 tomorrow'],
  ['2027-07-06T23:00Z', '2027-07-07T22:59Z', 'Tomorrow'],
  ['2027-07-08T23:00Z', '2027-07-10T22:59Z', 'Fri 9 Jul to Sat 10 Jul'],
  ['2022-12-21T00:00Z', '2027-07-06T22:59Z', 'Wed 21 Dec 2022 to today'],
])('in British Summer Time, %s to %s is "%s"', (start, end, expected) => {
  expect(datesOf({ start, end }, NOW)).toBe(expected);
});

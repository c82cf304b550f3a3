import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, toIso } from './instant.ts';
import { nearestRailInstant, parseTimeOfDay, railClock, railDate, railInstantOn } from './rail-time.ts';

const minutesAround = (iso, spread) =>
  fc.integer({ min: -spread, max: spread }).map((minutes) => Date.parse(iso) + minutes * MINUTE_MS);
const anyMinute = fc.oneof(
  minutesAround('2027-01-01T00:00Z', 2_000_000),
  minutesAround('2027-03-28T01:00Z', 180),
  minutesAround('2027-10-31T01:00Z', 180),
);

test.each([
  ['after midnight', '00:10', '2027-01-07T23:50Z', '2027-01-08T00:10:00.000Z'],
  ['before midnight', '23:10', '2027-01-08T00:07Z', '2027-01-07T23:10:00.000Z'],
  ['in summer', '00:10', '2027-07-01T22:50Z', '2027-07-01T23:10:00.000Z'],
  ['across the spring change', '02:05', '2027-03-28T00:55Z', '2027-03-28T01:05:00.000Z'],
  ['in the skipped hour', '01:30', '2027-03-28T00:55Z', '2027-03-28T01:30:00.000Z'],
  ['in the first repeated hour', '01:20', '2027-10-31T00:10Z', '2027-10-31T00:20:00.000Z'],
  ['in the second repeated hour', '01:05', '2027-10-31T00:55Z', '2027-10-31T01:05:00.000Z'],
])('dates a clock time %s', (_, time, near, expected) => {
  expect(toIso(nearestRailInstant(parseTimeOfDay(time), Date.parse(near)))).toBe(expected);
});

test('shows the same clock and date as Intl', () => {
  const format = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/London', dateStyle: 'short', timeStyle: 'short' });
  fc.assert(fc.property(anyMinute, (at) => `${railDate(at)} ${railClock(at)}` === format.format(at)));
});

test('a clock time read within half an hour of its instant gives that instant back', () => {
  fc.assert(
    fc.property(
      anyMinute,
      fc.integer({ min: -29, max: 29 }),
      (at, minutes) => nearestRailInstant(parseTimeOfDay(railClock(at)), at + minutes * MINUTE_MS) === at,
    ),
    { numRuns: 1000 },
  );
});

test('a dated time that happens twice is the first', () => {
  expect(toIso(railInstantOn('2027-10-31', 1.5 * HOUR_MS))).toBe('2027-10-31T00:30:00.000Z');
  expect(toIso(railInstantOn('2027-01-07', 0))).toBe('2027-01-07T00:00:00.000Z');
});

test.each(['24:00', '9:30', '10:60', 'On time', ''])('%j is not a time', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, CANCELLED, DELAYED, departure } from '../../../test/support/rail-answers';
import { railRows } from './rail-rows';
import { walkMinutes } from './walking';

const now = Date.parse(at('10:05'));
const departures = [
  departure('09:40', 'Delayed', DELAYED),
  departure('09:55', 'Long gone'),
  departure('10:03', 'Just gone'),
  departure('10:04', 'Late', { expected: '10:20', expectedAt: at('10:20'), lateMinutes: 16 }),
  departure('10:08', 'Too soon'),
  departure('10:11', 'Only just'),
  departure('10:12', 'Cancelled', CANCELLED),
  departure('10:15', 'Comfortable'),
  departure('10:30', 'Later'),
];
const namesOf = (rows) => rows.map((row) => row.departure.destinationName);

test('an old board drops trains that have surely gone, and doubts those that may have', () => {
  const rows = railRows(departures, { now, isLive: false, walkMinutes: null });
  expect(namesOf(rows)).not.toContain('Long gone');
  expect(namesOf(rows.filter((row) => row.mayHaveGone))).toEqual(['Delayed', 'Just gone']);
});

test('the first three trains within reach say when to leave, with a margin for a late one', () => {
  const hinted = railRows(departures, { now, isLive: true, walkMinutes: 4 }).filter(
    (row) => row.leaveInMinutes !== null,
  );
  expect(namesOf(hinted)).toEqual(['Late', 'Only just', 'Comfortable']);
  expect(hinted.map((row) => row.leaveInMinutes)).toEqual([7, 0, 4]);
});

test('neither the walk nor the clock ever hides a train from a live board', () => {
  fc.assert(
    fc.property(fc.nat(60), fc.integer({ min: -1e8, max: 1e8 }), (walkMinutes, shiftMs) => {
      const rows = railRows(departures, { now: now + shiftMs, isLive: true, walkMinutes });
      expect(rows.map((row) => row.departure)).toEqual(departures);
    }),
  );
});

test.each([
  { metres: 100, accuracyMetres: 5, minutes: null },
  { metres: 600, accuracyMetres: 5, minutes: 10 },
  { metres: 600, accuracyMetres: 3000, minutes: null },
  { metres: 5000, accuracyMetres: 5, minutes: null },
])('$metres m away, give or take $accuracyMetres, the walk is $minutes', ({ metres, accuracyMetres, minutes }) => {
  expect(walkMinutes({ lat: 51 + metres / 111_195, lon: 0, accuracyMetres }, { lat: 51, lon: 0 })).toBe(minutes);
});

import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@train-times/core/time/instant';
import { parseTimeOfDay, railTimeOfDay } from '@train-times/core/time/rail-time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bookedTimeline, reportedInstant, timeStep } from './times.ts';

const short = (instant) => toIso(instant).slice(8, 16);

test.each([
  ['over midnight', '2027-01-07', '23:50 00:10', '07T23:50 08T00:10'],
  ['back over midnight', '2027-01-07', '23:58 00:01 23:59 00:05', '07T23:58 08T00:01 07T23:59 08T00:05'],
  ['a real step back', '2027-01-07', '12:00 06:00', '07T12:00 07T06:00'],
  ['a long wait', '2027-01-07', '05:00 22:59', '07T05:00 07T22:59'],
  ['in summer', '2027-07-01', '00:30 01:30', '30T23:30 01T00:30'],
  ['jumping with the clocks in spring', '2027-03-28', '00:50 02:10', '28T00:50 28T01:10'],
  ['staying on summer time in autumn', '2026-10-25', '00:50 01:50 02:10', '24T23:50 25T00:50 25T01:10'],
  ['starting after the autumn change', '2026-10-25', '02:10 03:00', '25T02:10 25T03:00'],
])('booked times: %s', (_, date, times, instants) => {
  expect(times.split(' ').map(parseTimeOfDay).map(bookedTimeline(date)).map(short).join(' ')).toBe(instants);
});

test.each([
  ['01:05', '2026-10-25T00:50Z', '25T01:05'],
  ['01:05', '2026-10-25T00:00Z', '25T00:05'],
  ['23:59', '2027-01-08T00:01Z', '07T23:59'],
  ['23:00', '2027-01-07T10:00Z', '07T23:00'],
])('a report of %s against a plan of %s is at %s', (time, planned, instant) => {
  expect(short(reportedInstant(parseTimeOfDay(time), Date.parse(planned)))).toBe(instant);
});

test('any step from 6 hours back to 18 on is recovered from the two times of day', () => {
  const steps = fc.integer({ min: -6 * HOUR_MS + 1, max: 18 * HOUR_MS - 1 });
  fc.assert(
    fc.property(fc.nat(DAY_MS - 1), steps, (from, step) => timeStep(from, (from + step + DAY_MS) % DAY_MS) === step),
  );
});

test('a report within half an hour of the plan is placed exactly, through both clock changes', () => {
  const changes = fc.constantFrom(Date.parse('2026-10-25T01:00Z'), Date.parse('2027-03-28T01:00Z'));
  const minutes = (most) => fc.integer({ min: -most, max: most }).map((count) => count * MINUTE_MS);
  fc.assert(
    fc.property(changes, minutes(180), minutes(29), (change, fromChange, late) => {
      const actual = change + fromChange + late;
      expect(reportedInstant(railTimeOfDay(actual), change + fromChange)).toBe(actual);
    }),
  );
});

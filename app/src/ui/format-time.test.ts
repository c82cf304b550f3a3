import { expect, test } from 'vitest';
import { formatMinutes, formatMoment } from './format-time';

test.each([
  ['2027-01-12T08:05Z', '2027-01-12T23:59Z', '08:05'],
  ['2027-07-01T22:50Z', '2027-07-01T23:10Z', '23:50 yesterday'],
  ['2027-03-27T23:30Z', '2027-03-28T23:10Z', '23:30 on 27 Mar'],
])('%s, seen at %s, is "%s"', (at, now, words) => {
  expect(formatMoment(Date.parse(at), Date.parse(now))).toBe(words);
});

test('long durations are in hours', () => {
  expect([59, 60, 260].map(formatMinutes)).toEqual(['59 min', '1 h', '4 h 20 min']);
});

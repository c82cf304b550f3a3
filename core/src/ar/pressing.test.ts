import { expect, test } from 'vitest';
import { mostPressing } from './pressing.ts';

const STATION = { lat: 52, lon: 0 };
const leavingIn = (minutes, more = {}) => ({
  minutes,
  lat: 53,
  lon: 0,
  call: { departsAt: minutes && new Date(minutes * 60_000).toISOString() },
  ...more,
});
const chosen = (trains) => mostPressing(trains, STATION, 0).map(({ minutes }) => minutes);

test('a train that has gone soon gives way to those still to come', () => {
  expect(chosen([9, -1, -3, 2].map((minutes) => leavingIn(minutes)))).toEqual([2, -1, 9, -3]);
});

test('a train that ends its journey here is left out, and a cancelled one is not', () => {
  expect(chosen([leavingIn(null)])).toEqual([]);
  expect(chosen([leavingIn(null, { status: 'cancelled' }), leavingIn(5)])).toEqual([5, null]);
});

test('a train that is already close comes first, then the next ten', () => {
  const distant = Array.from({ length: 20 }, (_, i) => leavingIn(i + 1));
  expect(chosen([leavingIn(30, STATION), ...distant])).toEqual([30, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

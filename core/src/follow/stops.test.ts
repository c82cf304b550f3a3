import { expect, test } from 'vitest';
import { CANCELLED, createPortion, createService } from './follow.fixtures.ts';
import { findOnwardStop, listOnwardStops } from './stops.ts';

const listStationIds = (changes) => listOnwardStops(createService('08:00', changes)).map(({ ref }) => ref.stationId);

test('lists the calls after the boarding station, without passing points', () => {
  expect(listStationIds()).toEqual(['GTW', 'HRH', 'PMH']);
});

test('omits a call that only picks up', () => {
  expect(listStationIds({ GTW: { isPickUpOnly: true } })).toEqual(['HRH', 'PMH']);
});

test("lists a dividing portion's stops without repeating the station where it divides", () => {
  expect(listStationIds({ portions: [createPortion()] })).toEqual(['GTW', 'HRH', 'PMH', 'ARU', 'BOG']);
});

test('omits the stops of a connecting bus', () => {
  expect(listStationIds({ portions: [createPortion({ kind: 'links' })] })).toEqual(['GTW', 'HRH', 'PMH']);
});

test('distinguishes two calls at one station by visitIndex', () => {
  const loop = createService('08:00', { PMH: { locationId: 'GTW' } });
  const findTime = (visitIndex) => findOnwardStop(loop, { stationId: 'GTW', visitIndex })?.point.scheduled;
  expect([0, 1, 2].map(findTime)).toEqual(['08:35', '09:40', undefined]);
});

test.each([
  ['the portion is cancelled', { portions: [createPortion({ isCancelled: true })] }],
  ['the train no longer reaches the division', { portions: [createPortion()], HRH: CANCELLED }],
])("a portion's stop is cancelled if %s", (_, changes) => {
  expect(findOnwardStop(createService('08:00', changes), { stationId: 'BOG', visitIndex: 0 }).isCancelled).toBe(true);
});

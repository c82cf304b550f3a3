import { HOUR_MS, MINUTE_MS } from '@train-times/core/time/instant';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { progressOf, WORST_DELAY_MS } from './progress.ts';
import { loadDemoRailway } from './railway.ts';
import { endOf, indexOfCall, startOf } from './train.ts';

const railway = loadDemoRailway();
const NOON = Date.parse('2027-01-12T12:00Z');

const reportsOf = (train, now) =>
  progressOf(train, now).stops.flatMap(({ arrival, departure }) => [arrival, departure].filter(Boolean));
const lateMinutes = ({ time, booked }) => (time - booked) / MINUTE_MS;
const scripted = (kind, at) => ({
  service: railway.services.find(({ mishap }) => mishap?.kind === kind && mishap.at === at),
  hour: NOON / HOUR_MS,
});
const stopAt = (train, crs, now) => progressOf(train, now).stops[indexOfCall(train.service, crs)];

test('actual times are in order, are never in the future, and are never taken back', () => {
  const anyTrain = fc.record({
    index: fc.nat(railway.services.length - 1),
    hour: fc.integer({ min: 490_000, max: 590_000 }),
  });
  fc.assert(
    fc.property(anyTrain, fc.nat(2 * HOUR_MS), fc.nat(HOUR_MS), ({ index, hour }, runningMs, laterMs) => {
      const train = { service: railway.services[index], hour };
      const now = startOf(train) + runningMs;
      const actualsAt = (instant) =>
        reportsOf(train, instant).flatMap(({ state, time }) => (state === 'actual' ? time : []));
      const actuals = actualsAt(now);
      expect([...actuals, now]).toEqual([...actuals, now].toSorted((a, b) => a - b));
      expect(actualsAt(now + laterMs).slice(0, actuals.length)).toEqual(actuals);
      expect(Math.max(...reportsOf(train, now).map(lateMinutes))).toBeLessThanOrEqual(WORST_DELAY_MS / MINUTE_MS);
    }),
    { numRuns: 1000 },
  );
});

test('most trains arrive on time, and some are early or late', () => {
  const lateness = railway
    .trains(NOON, NOON + HOUR_MS)
    .map((train) => lateMinutes(reportsOf(train, endOf(train) + HOUR_MS).at(-1)));
  const share = (isCounted) => lateness.filter(isCounted).length / lateness.length;
  expect(share((minutes) => minutes <= 1)).toBeGreaterThan(0.8);
  expect(share((minutes) => minutes < 0)).toBeGreaterThan(0.02);
  expect(share((minutes) => minutes > 5)).toBeGreaterThan(0.02);
});

test('a slowed train loses time, gives its reason, and wins some back', () => {
  const train = scripted('slowed', 'WRH');
  const end = endOf(train) + HOUR_MS;
  const [start, worst, last] = ['WRH', 'PRP', 'CLJ'].map((crs) => lateMinutes(stopAt(train, crs, end).departure));
  expect(start).toBe(0);
  expect(worst).toBeGreaterThan(9);
  expect(last).toBeLessThan(worst);
  expect([progressOf(train, startOf(train)).delayCause, progressOf(train, end).delayCause]).toEqual([
    null,
    'a speed restriction',
  ]);
});

test('a held train is "Delayed" only while it stands', () => {
  const train = scripted('held', 'GTW');
  const { booked } = stopAt(train, 'GTW', 0).departure;
  const states = [0, 5, 16].map((minutes) => stopAt(train, 'ECR', booked + minutes * MINUTE_MS).departure.state);
  expect(states).toEqual(['forecast', 'delayed', 'forecast']);
});

test('a platform changes a few minutes before the train leaves', () => {
  const train = scripted('changesPlatform', 'ECR');
  const { departure, platform } = stopAt(train, 'ECR', 0);
  expect(stopAt(train, 'ECR', departure.booked - 9 * MINUTE_MS).platform).toBe(platform);
  expect(stopAt(train, 'ECR', departure.booked - 7 * MINUTE_MS).platform).not.toBe(platform);
});

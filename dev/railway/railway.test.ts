import { lengthMetres } from '@train-times/core/geometry/path';
import { METRES_PER_MILE } from '@train-times/core/geometry/place';
import { HOUR_MS, MINUTE_MS } from '@train-times/core/time/instant';
import { TrackRouter } from '@train-times/core/track/router';
import { loadTrack } from '@train-times/data/track';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DemoRailway, loadDemoRailway } from './railway.ts';
import { STATIONS } from './survey.ts';
import { indexOfCall, isBus } from './train.ts';

const railway = loadDemoRailway();
const trains = railway.services.filter(({ pattern }) => !isBus(pattern));
const anyInstant = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2036-01-01') });

test('every station on the railway has a train in any hour', () => {
  fc.assert(
    fc.property(anyInstant, (now) => {
      const hasTrain = (crs) =>
        railway.departures(crs, now, now + HOUR_MS).some(({ train }) => !isBus(train.service.pattern));
      expect([...STATIONS.values()].filter(({ crs }) => !hasTrain(crs)).map(({ name }) => name)).toEqual([
        'Southampton Town Quay',
      ]);
    }),
    { numRuns: 10 },
  );
});

test('is the same railway every time that it is built', () => {
  const timetableOf = ({ services }) => JSON.stringify(services.map(({ stops, mishap }) => [stops, mishap]));
  expect(timetableOf(new DemoRailway()) === timetableOf(railway)).toBe(true);
});

test.each(['LBG', 'CLJ', 'ECR', 'VIC', 'WAT', 'LST', 'PAD', 'BHM', 'MAN', 'GLC'])(
  '%s needs more than one page',
  (crs) => {
    expect(railway.departures(crs, 0, 2 * HOUR_MS).length).toBeGreaterThan(25);
  },
);

test.each([
  ['VIC', 'ECR', 14, 19],
  ['ECR', 'GTW', 12, 17],
  ['KGX', 'EDB', 240, 270],
  ['EUS', 'MAN', 120, 140],
  ['PAD', 'BRI', 85, 105],
  ['INV', 'KYL', 130, 165],
])('the fastest train from %s to %s takes %i to %i minutes', (from, to, least, most) => {
  const minutes = railway.departures(from, 0, HOUR_MS).flatMap(({ train: { service }, index }) => {
    const end = service.stops[indexOfCall(service, to, index)];
    return end ? (end.arrivalMs - service.stops[index].departureMs) / MINUTE_MS : [];
  });
  expect(Math.min(...minutes)).toBeGreaterThanOrEqual(least);
  expect(Math.min(...minutes)).toBeLessThanOrEqual(most);
});

test('every train can be routed through its timing points, and has time for the distance', () => {
  const roundingMs = MINUTE_MS / 2;
  const router = new TrackRouter(loadTrack());
  const impossible = trains.flatMap(({ stops }) =>
    router.route(stops.map(({ location }) => location)).flatMap((leg, i) => {
      const hours =
        ((stops[i + 1].arrivalMs ?? stops[i + 1].departureMs) - stops[i].departureMs + roundingMs) / HOUR_MS;
      return leg && lengthMetres(leg) / METRES_PER_MILE / hours <= 125
        ? []
        : `${stops[i].location.name} to ${stops[i + 1].location.name}`;
    }),
  );
  expect([...new Set(impossible)]).toEqual([]);
});

test('no two trains are booked to stand at one East Croydon platform together', () => {
  const calls = trains.flatMap((service) => service.stops[indexOfCall(service, 'ECR')] ?? []);
  const slots = calls.map(
    ({ platform, arrivalMs, departureMs }) => `${platform} ${Math.floor((departureMs ?? arrivalMs) / MINUTE_MS) % 60}`,
  );
  expect(new Set(slots).size).toBe(slots.length);
});

test('a next working leaves later, from the platform where its carriages came in', () => {
  const turns = trains.flatMap(({ links }) => links.filter(({ kind }) => kind === 'next'));
  expect(turns.length).toBeGreaterThan(trains.length);
  for (const { main, other, hoursLater } of turns) {
    const [end, start] = [main.stops.at(-1), other.stops[0]];
    expect([start.location, start.platform]).toEqual([end.location, end.platform]);
    expect(start.departureMs + hoursLater * HOUR_MS).toBeGreaterThan(end.arrivalMs + 5 * MINUTE_MS);
  }
});

import { trainMarker, trainPosition } from '@train-times/core/api/positions';
import {
  at,
  CANCELLED,
  geographyOf,
  kilometresUp,
  publicRun,
  STRAIGHT_LINE,
} from '@train-times/core/estimate/runs.fixtures';
import { decodePath, lengthMetres, poseAlong } from '@train-times/core/geometry/path';
import { distanceMetres } from '@train-times/core/geometry/place';
import { blankWhereabouts, locate, prepareMotion } from '@train-times/core/motion/motion';
import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { bundledGeography } from './geography.ts';
import { routeOf } from './route.ts';
import { Tracker } from './tracker.ts';

const geography = geographyOf(STRAIGHT_LINE);
const callOf = (run, index = 1) => ({ serviceId: `id-${index}`, run, index, destinations: [{ name: 'Leeds' }] });
const positionOf = (run, clock) => trainPosition.parse(new Tracker(geography).positions([callOf(run)], at(clock))[0]);
const dueAt = (arrival, more = {}) => publicRun([0, null, '10:00='], [10, arrival, '10:25', more], [30, '10:40']);

describe('a position', () => {
  it('says where the train is, what was last heard and when it calls', () => {
    const position = positionOf(dueAt('10:10', { platform: '2' }), '10:05');
    expect(kilometresUp(position)).toBeCloseTo(5, 3);
    expect(position).toMatchObject({
      serviceId: 'id-1',
      bearingDeg: 0,
      stale: false,
      staleAt: undefined,
      computedAt: '2027-01-07T10:05:00.000Z',
      destinationName: 'Leeds',
      lastReport: { name: '0', event: 'departed', at: '2027-01-07T10:00:00.000Z' },
      call: { scheduled: '10:25', expected: 'On time', arrivesAt: '2027-01-07T10:10:00.000Z', platform: '2' },
    });
  });

  it('is halfway along the real track at 10:05, having left at 10:00 and being expected at 10:10', () => {
    const real = bundledGeography();
    const run = publicRun([0, null, '10:00=', { crs: 'RHD' }], [1, '10:10', null, { crs: 'DNT' }]);
    const [position] = new Tracker(real).positions([callOf(run)], at('10:05'));
    const [track] = real.route(run.points.map(real.placeOf));
    expect(distanceMetres(position, poseAlong(track, lengthMetres(track) / 2))).toBeLessThan(0.2);
  });

  it.each([
    ['10:09', -1, 'early'],
    ['10:10', 0, 'onTime'],
    ['10:11', 1, 'onTime'],
    ['10:12', 2, 'late'],
  ])('expected at %s for 10:10 is %i minutes late and %s', (expected, lateMinutes, status) => {
    expect(positionOf(dueAt(`10:10>${expected}`), '10:05')).toMatchObject({ lateMinutes, status });
  });

  it('shows a running train as cancelled at a station where it no longer calls', () => {
    expect(positionOf(dueAt('10:10', CANCELLED), '10:05')).toMatchObject({
      status: 'cancelled',
      call: { expected: 'Cancelled', arrivesAt: null, departsAt: null },
    });
  });

  it('does not call a "Delayed" train on time', () => {
    expect(positionOf(dueAt('10:10?'), '10:05')).toMatchObject({ status: 'late', isDelayUnknown: true });
  });

  it('gives notice of turning stale, and then is', () => {
    expect(positionOf(dueAt('10:20'), '10:14')).toMatchObject({ stale: false, staleAt: '2027-01-07T10:15:00.001Z' });
    expect(positionOf(dueAt('10:20'), '10:20')).toMatchObject({ stale: true, staleAt: undefined, lat: 52 });
  });
});

describe('Tracker', () => {
  it('shows a train that calls twice once, with the nearer call', () => {
    const loop = publicRun([0, null, '10:00='], [5, null, '10:05='], [0, '10:10', '10:11'], [5, '10:16']);
    const idsAt = (clock) =>
      new Tracker(geography).positions([callOf(loop, 0), callOf(loop, 2)], at(clock)).map(({ serviceId }) => serviceId);
    expect([idsAt('10:05'), idsAt('10:08')]).toEqual([['id-0'], ['id-2']]);
  });

  it('routes a run once, and moves the train back when a report is withdrawn', () => {
    const route = vi.fn(geography.route);
    const tracker = new Tracker({ ...geography, route });
    const kmAt = (run, clock) => Math.round(kilometresUp(tracker.positions([callOf(run)], at(clock))[0]));
    const arrived = dueAt('10:10=10:06');
    expect([kmAt(arrived, '10:06'), kmAt(arrived, '10:07')]).toEqual([10, 10]);
    expect(route).toHaveBeenCalledTimes(1);
    expect(kmAt(dueAt('10:10'), '10:07')).toBe(7);
  });

  it('gives a trajectory that passes through the position and lasts three minutes more', () => {
    const tracker = new Tracker(geography);
    const calls = [callOf(dueAt('10:10'))];
    fc.assert(
      fc.property(fc.integer({ min: at('10:00'), max: at('10:10') }), (now) => {
        const [position] = tracker.positions(calls, now);
        const motion = prepareMotion(position.trajectory);
        expect(distanceMetres(locate(motion, now, blankWhereabouts()), position)).toBeLessThan(5);
        expect(motion.times.at(-1)).toBeGreaterThanOrEqual(now + 180_000);
      }),
    );
  });

  it('lists in an area the trains that are in it or about to enter', async () => {
    const beyondSixKm = { south: 52.054, west: -2, north: 53, east: 0 };
    const markersAt = (clock) => new Tracker(geography).markersWithin(beyondSixKm, [callOf(dueAt('10:10'))], at(clock));
    expect(await markersAt('10:04')).toEqual([]);
    expect((await markersAt('10:05:30')).map((marker) => trainMarker.parse(marker).runKey)).toEqual(['one']);
  });
});

it('gives the route of each portion that runs, and no bus or cancelled call', () => {
  const portion = (kind, vehicle, km) => ({ ...publicRun([10, null, '10:26'], [km, '10:50']), kind, vehicle });
  const run = {
    ...publicRun([0, null, '10:00='], [10, '10:10', '10:25'], [30, '10:40', null, CANCELLED]),
    portions: [portion('divides', 'train', 15), portion('links', 'bus', 40)],
  };
  const { paths, calls } = routeOf(run, geography);
  expect(paths.map((path) => Math.round(lengthMetres(decodePath(path)) / 1000))).toEqual([10, 5]);
  expect(calls.map(({ name }) => name)).toEqual(['0', '10', '15']);
});

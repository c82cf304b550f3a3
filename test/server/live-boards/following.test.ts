import { serviceDetail } from '@train-times/core/api/service';
import { describe, expect, test } from 'vitest';
import { startRailway, train } from './darwin.fixtures.ts';

const SERVICE = '/service/ECR-20270107T1005Z-SN-GTW-BTN';
const toBrighton = (after, more = {}) =>
  train({ VIC: after - 10, ECR: after + 5, GTW: after + 20, HHE: after + 35, BTN: after + 50 }, more);
/** The train that is followed runs three minutes late, between two that look like it. */
const threeTrains = () => [toBrighton(-4), toBrighton(0, { late: 3 }), toBrighton(6)];
const codes = ({ callingPoints }) => callingPoints.map(({ locationId }) => locationId);

describe('a service that is open', () => {
  test.each([{ status: 400 }, { status: 500 }, 'null', { status: 204 }])(
    "is found again on each next call's board, when an expired id gets %j",
    async (expired) => {
      const { read, goTo } = await startRailway(threeTrains(), { expired, canLookBack: false });
      for (const [minute, lastReportedLocationId] of [
        [0, 'VIC'],
        [9, 'ECR'],
        [15, 'ECR'],
        [30, 'GTW'],
        [39, 'HHE'],
      ]) {
        goTo(minute);
        const detail = serviceDetail.parse(await read(SERVICE));
        expect(detail).toMatchObject({
          lastReportedLocationId,
          lateMinutes: 3,
          boardIndex: 1,
          isLive: true,
          stale: false,
        });
        expect(codes(detail)).toEqual(['VIC', 'ECR', 'GTW', 'HHE', 'BTN']);
      }
    },
  );

  test('costs one call a refresh once it has been found again', async () => {
    const { read, goTo, takeCalls } = await startRailway(threeTrains());
    for (const minute of [0, 15, 15.5]) {
      takeCalls();
      goTo(minute);
      await read(SERVICE);
    }
    expect(takeCalls()).toEqual(['GetServiceDetails']);
  });

  test('says that it is no longer live when no board lists it', async () => {
    const { read, goTo } = await startRailway(threeTrains(), { canLookBack: false });
    for (const minute of [0, 30, 39]) {
      goTo(minute);
      await read(SERVICE);
    }
    goTo(45);
    const lastHeard = { lastReportedLocationId: 'HHE', generatedAt: '2027-01-07T10:39:00.000Z' };
    expect(await read(SERVICE)).toMatchObject({ isLive: false, ...lastHeard });
  });

  test('is followed to its end on a board of the past, and then costs nothing', async () => {
    const { read, goTo, takeCalls } = await startRailway(threeTrains());
    await read(SERVICE);
    goTo(55);
    const detail = await read(SERVICE);
    expect(detail).toMatchObject({ isLive: true, lastReportedLocationId: 'BTN', lastReportedEvent: 'arrived' });
    expect(detail.callingPoints.map(({ actual }) => actual)).toEqual(['09:53', '10:08', '10:23', '10:38', '10:53']);

    takeCalls();
    goTo(70);
    expect(await read(SERVICE)).toMatchObject({ stale: false, lastReportedLocationId: 'BTN' });
    expect(takeCalls()).toEqual([]);
  });

  test('is followed from its own station onwards with the departures key alone', async () => {
    const { read, goTo } = await startRailway(threeTrains(), { env: { RAIL_SERVICE_KEY: '' } });
    for (const [minute, lastReportedLocationId] of [
      [0, null],
      [1, null],
      [30, 'GTW'],
    ]) {
      goTo(minute);
      const detail = await read(SERVICE);
      expect(detail).toMatchObject({ stale: false, isLive: true, lateMinutes: 3, lastReportedLocationId });
      expect(codes(detail)).toEqual(['ECR', 'GTW', 'HHE', 'BTN']);
    }
  });
});

describe('a server that never saw the train', () => {
  test.each([
    ['before it leaves', 0, false, 'VIC'],
    ['while it is late', 7, false, 'VIC'],
    ["on its next call's board", 12, false, 'ECR'],
    ['on a board of the past', 40, true, 'HHE'],
  ])('finds it %s', async (_where, minute, canLookBack, lastReportedLocationId) => {
    const { read, goTo } = await startRailway(threeTrains(), { canLookBack });
    goTo(minute);
    expect(await read(SERVICE)).toMatchObject({ lastReportedLocationId, lateMinutes: 3, isLive: true });
  });

  test('answers 404 where there is no such train, and asks nothing about one from another day', async () => {
    const { server, takeCalls } = await startRailway(threeTrains());
    const unknown = { status: 404, body: { error: { code: 'unknown_service' } } };
    expect(await server.get('/service/ECR-20270101T1005Z-SN-GTW-BTN')).toMatchObject(unknown);
    expect(await server.get('/service/nonsense')).toMatchObject(unknown);
    expect(takeCalls()).toEqual([]);
    expect(await server.get('/service/ECR-20270107T0955Z-SN-GTW-BTN')).toMatchObject(unknown);
  });
});

describe('the trains around a station', () => {
  const leaveTimes = ({ positions }) => positions.map(({ call }) => call.scheduled).sort();

  test('are those approaching and just gone, and never a bus', async () => {
    const { read } = await startRailway([
      toBrighton(-40),
      toBrighton(-9),
      toBrighton(0),
      toBrighton(1, { serviceType: 'bus' }),
    ]);
    expect(leaveTimes(await read('/positions?station=ECR'))).toEqual(['09:56', '10:05']);
  });

  test('include one that has gone when the feed cannot look back', async () => {
    const { read, goTo } = await startRailway([toBrighton(0)], { canLookBack: false });
    await read('/departures?station=ECR');
    goTo(9);
    expect(await read('/positions?station=ECR')).toMatchObject({
      stale: false,
      positions: [{ lastReport: { name: 'ECR station', event: 'departed' } }],
    });
  });

  test('cost a call for details only if they could be near', async () => {
    const everyFiveMinutes = Array.from({ length: 23 }, (_, number) => toBrighton(number * 5));
    const { read, takeCalls } = await startRailway([...everyFiveMinutes, train({ ECR: 8, BTN: 60 })]);
    await read('/positions?station=ECR');
    expect(takeCalls().filter((operation) => operation === 'GetServiceDetails')).toHaveLength(6);
  });
});

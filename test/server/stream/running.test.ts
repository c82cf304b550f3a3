import { describe, expect, test } from 'vitest';
import { envelope, update } from '../../../dev/feeds/push-port/messages.ts';
import {
  at,
  DONCASTER,
  KINGS_CROSS,
  PETERBOROUGH,
  plat,
  schedule,
  status,
  STEVENAGE,
  TO_YORK,
  YORK,
} from '../../support/push-port/constructed.ts';
import { startStreamServer } from '../../support/push-port/stream-server.ts';

const timetabled = [schedule('1', TO_YORK.with(0, [KINGS_CROSS, { plat: '3' }]))];
const ID = 'KGX-20270107T1000Z-GR-PBO-YRK';
const timesOf = ({ callingPoints }) => callingPoints.map(({ expected, actual }) => actual ?? `due ${expected}`);

describe('a train on the stream', () => {
  test('is listed from the timetable, with its via text and passing points', async () => {
    const stream = await startStreamServer({ timetabled });
    expect(await stream.board('KGX')).toMatchObject({
      stale: false,
      boards: ['departures', 'arrivals', 'later'],
      departures: [
        {
          serviceId: ID,
          expected: 'On time',
          platform: '3',
          operator: 'LNER',
          destinations: [{ id: 'YRK', via: 'via Peterborough & Doncaster' }],
        },
      ],
    });
    expect(await stream.rows('SVG')).toEqual([]);
    expect(await stream.rows('KGX&to=SVG')).toEqual([]);
    const { callingPoints } = await stream.service(ID);
    expect(callingPoints.map(({ isPass }) => isPass)).toEqual([false, true, false, false, false]);
  });

  test('takes each listed location as complete, and leaves the others alone', async () => {
    const stream = await startStreamServer({ timetabled });
    await stream.send(
      status(
        '1',
        at(KINGS_CROSS, '<dep et="10:05" wet="10:04"/>', plat(3), '<length>9</length>'),
        at(YORK, '<arr et="11:59"/>'),
      ),
    );
    expect(await stream.rows('KGX')).toMatchObject([{ expected: '10:05', platform: '3', carriages: 9 }]);
    await stream.send(status('1', at(KINGS_CROSS, '<dep et="10:06"/>', '<length>0</length>')));
    expect(await stream.rows('KGX')).toMatchObject([{ expected: '10:06', platform: null, carriages: null }]);
    expect(timesOf(await stream.service(ID)).at(-1)).toBe('due 11:59');
  });

  test('has no report where a later point has one, and moves back when an actual is withdrawn', async () => {
    const stream = await startStreamServer({ timetabled });
    await stream.sendAt('10:22', status('1', at(STEVENAGE, '<pass at="10:22"/>')));
    const passed = await stream.service(ID);
    expect(passed).toMatchObject({ lastReportedLocationId: 'SVG', lastReportedEvent: 'passed', lateMinutes: 2 });
    expect(timesOf(passed).slice(0, 2)).toEqual(['No report', '10:22']);
    await stream.send(status('1', at(STEVENAGE, '<pass et="10:25" atRemoved="true"/>')));
    expect(await stream.service(ID)).toMatchObject({ lastReportedLocationId: null });
  });

  test('stays on the board as "Delayed", with no time, until it leaves', async () => {
    const stream = await startStreamServer({ timetabled });
    await stream.sendAt('12:30', status('1', at(KINGS_CROSS, '<dep et="12:29" delayed="true"/>')));
    expect(await stream.rows('KGX')).toMatchObject([{ expected: 'Delayed', expectedAt: null }]);
    await stream.send(status('1', at(KINGS_CROSS, '<dep at="12:30"/>')));
    expect(await stream.rows('KGX')).toEqual([]);
  });

  test('keeps its id, platforms and surviving forecasts when its schedule is replaced', async () => {
    const stream = await startStreamServer({ timetabled });
    await stream.send(status('1', at(PETERBOROUGH, '<arr et="10:50"/>'), at(YORK, '<arr et="12:10"/>')));
    await stream.send(schedule('1', [KINGS_CROSS, 'IP STEVNGE 10:20 10:21', PETERBOROUGH, 'DT YORK 11:58']));
    const service = await stream.service(ID);
    expect(timesOf(service)).toEqual(['due On time', 'due On time', 'due 10:50', 'due On time']);
    expect(service.callingPoints[0].platform).toBe('3');
    expect(await stream.rows('DON')).toEqual([]);
  });

  test('tells apart its two visits to one place', async () => {
    const loop = [
      'OR KNGX 10:00',
      'IP FNPK 10:05 10:06',
      'IP HFDN 10:30 10:31',
      'IP FNPK 11:05 11:06',
      'DT KNGX 11:15',
    ];
    const stream = await startStreamServer({ timetabled: [schedule('1', loop)] });
    await stream.send(status('1', at(loop[3], '<dep et="11:10"/>')));
    expect(await stream.rows('FPK')).toMatchObject([{ expected: 'On time' }, { expected: '11:10' }]);
  });

  test('shows a change of platform, which an old message sent again does not undo', async () => {
    const stream = await startStreamServer({ timetabled });
    const first = update([status('1', at(KINGS_CROSS, plat(4)))], stream.clock.now());
    await stream.sendMessage(first);
    expect(await stream.rows('KGX')).toMatchObject([{ platform: '4', formerPlatform: '3' }]);
    await stream.send(status('1', at(KINGS_CROSS, plat(5))));
    await stream.send(status('1', at(KINGS_CROSS, '<dep et="10:02"/>', plat(5))));
    await stream.sendValues(envelope(first, 1));
    expect(await stream.board('KGX')).toMatchObject({
      stale: false,
      departures: [{ platform: '5', formerPlatform: '4' }],
    });
  });

  test('runs over midnight', async () => {
    const late = ['OR KNGX 23:40', 'IP STEVNGE 23:59 00:01', 'DT PBRO 00:30'];
    const stream = await startStreamServer({ now: '2027-01-07T23:50Z', timetabled: [schedule('1', late)] });
    await stream.send(status('1', at(late[0], '<dep et="00:05"/>')));
    expect(await stream.rows('KGX')).toMatchObject([{ expectedAt: '2027-01-08T00:05:00.000Z', lateMinutes: 25 }]);
    expect(await stream.rows('SVG')).toMatchObject([{ scheduledAt: '2027-01-08T00:01:00.000Z' }]);
  });
});

describe('disruption', () => {
  test('a train cut short has a new destination, and is named there by its arrival alone', async () => {
    const stream = await startStreamServer({ timetabled });
    const visits = [KINGS_CROSS, 'DT PBRO 10:45 10:47', [DONCASTER, { can: true }], [YORK, { can: true }]];
    await stream.send(
      schedule('1', visits, {}, '<cancelReason>1</cancelReason>'),
      status('1', at('DT PBRO 10:45', '<arr et="10:55"/>')),
    );
    expect(await stream.rows('KGX')).toMatchObject([
      { serviceId: ID, destinationId: 'PBO', bookedDestinationName: 'York', isCancelled: false, reason: 'Off: cows' },
    ]);
    expect(await stream.rows('PBO')).toMatchObject([{ expected: 'Cancelled', destinationId: 'YRK' }]);
    expect(await stream.rows('PBO&board=arrivals')).toMatchObject([{ expected: '10:55', isCancelled: false }]);
  });

  test('a train that starts short no longer arrives at its new origin', async () => {
    const visits = [[KINGS_CROSS, { can: true }], 'OR PBRO 10:45 10:47', DONCASTER, YORK];
    const stream = await startStreamServer({ timetabled: [schedule('1', visits)] });
    expect(await stream.rows('PBO')).toMatchObject([{ expected: 'On time' }]);
    expect(await stream.rows('PBO&board=arrivals')).toMatchObject([
      { expected: 'Cancelled', originName: 'London Kings Cross' },
    ]);
    expect(await stream.rows('DON&board=arrivals')).toMatchObject([
      { expected: 'On time', originName: 'Peterborough' },
    ]);
  });

  test("a location's reason overrides the train's", async () => {
    const stream = await startStreamServer({ timetabled });
    const reports = [
      at(KINGS_CROSS, '<dep et="10:10"/>'),
      at(PETERBOROUGH, '<dep et="11:00"/><LateReason>2</LateReason>'),
    ];
    await stream.send(status('1', '<LateReason>1</LateReason>', ...reports));
    expect(await stream.rows('KGX')).toMatchObject([{ reason: 'Late: cows' }]);
    expect(await stream.rows('PBO')).toMatchObject([{ reason: 'Late: snow' }]);
  });

  test('a false destination is announced at its own station only', async () => {
    const stream = await startStreamServer({
      timetabled: [schedule('1', TO_YORK.with(0, [KINGS_CROSS, { fd: 'DONC' }]))],
    });
    expect(await stream.rows('KGX')).toMatchObject([{ destinationId: 'DON' }]);
    expect(await stream.rows('PBO')).toMatchObject([{ destinationId: 'YRK' }]);
  });

  test('a change of route moves the working times from there on, and not the advertised ones', async () => {
    const visits = [KINGS_CROSS, 'PP HFDN 10:25', [STEVENAGE, { rdelay: 15 }], 'PP HNTNGDN 10:35', 'DT PBRO 10:45'];
    const stream = await startStreamServer({ timetabled: [schedule('1', visits)] });
    const { callingPoints } = await stream.firstAt('KGX');
    expect(callingPoints.map(({ scheduled }) => scheduled)).toEqual(['10:00', '10:25', '10:35', '10:50', '10:45']);
  });
});

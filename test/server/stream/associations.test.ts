import { describe, expect, test } from 'vitest';
import {
  association,
  at,
  DONCASTER,
  KINGS_CROSS,
  PETERBOROUGH,
  schedule,
  status,
  TO_YORK,
  YORK,
} from '../../support/push-port/constructed.ts';
import { startStreamServer } from '../../support/push-port/stream-server.ts';

const TO_HULL = ['OR DONC 11:36', 'DT HULL 12:30'];
const FROM_LEEDS = ['OR LEEDS 07:30', 'IP PBRO 08:55 08:57', 'DT KNGX 09:48'];
const start = (...others) => startStreamServer({ timetabled: [schedule('1', TO_YORK), ...others] });

describe('associations', () => {
  test('a train divides, until that is cancelled or deleted', async () => {
    const stream = await start();
    const divide = (attributes) => association('VV', ['1', DONCASTER], ['2', TO_HULL[0]], attributes);
    await stream.send(divide(), status('1', at(DONCASTER, '<detachFront>true</detachFront>')));
    expect(await stream.rows('KGX')).toMatchObject([{ destinationName: 'York' }]);
    await stream.send(schedule('2', TO_HULL));
    expect(await stream.rows('KGX&to=HUL')).toMatchObject([
      { destinationName: 'York & Hull', journey: { portion: { dividesAtName: 'Doncaster', end: 'front' } } },
    ]);
    expect(await stream.rows('DON')).toMatchObject([{ destinationName: 'York' }, { destinationName: 'Hull' }]);

    await stream.send(divide({ isCancelled: true }));
    expect(await stream.rows('KGX&to=HUL')).toMatchObject([
      { destinationName: 'York', journey: { isCallCancelled: true } },
    ]);
    await stream.send(divide({ isDeleted: true }));
    expect(await stream.rows('KGX&to=HUL')).toEqual([]);
  });

  test('a train that joins another goes on to its destination, and leaves the junction as one train', async () => {
    const joining = ['OR SHEFFLD 11:00', 'DT DONC 11:25'];
    const stream = await start(schedule('2', joining));
    await stream.send(association('JJ', ['1', DONCASTER], ['2', joining[1]]));
    expect(await stream.rows('SHF&to=YRK')).toMatchObject([{ serviceId: 'SHF-20270107T1100Z-GR-DON-YRK' }]);
    expect(await stream.rows('DON')).toMatchObject([{ serviceId: 'DON-20270107T1132Z-GR-YRK-YRK' }]);
    expect((await stream.firstAt('DON&board=arrivals')).callingPoints[0].name).toBe('Sheffield');
    expect((await stream.firstAt('KGX')).portions).toMatchObject([{ kind: 'joins', atIndex: 3 }]);

    await stream.sendAt('11:26', status('2', at(joining[1], '<arr at="11:25"/>')));
    expect((await stream.get('/trains?headcode=1A01')).body.trains).toMatchObject([{ scheduled: '10:00' }]);
  });

  test('a linked bus carries passengers on, and is never placed on the track', async () => {
    const bus = ['OR YORK 12:05', 'DT SCARBRO 13:15'];
    const stream = await start(schedule('2', bus, { status: '5', trainId: '0B00' }));
    await stream.send(association('LK', ['1', YORK], ['2', bus[0]]));
    expect((await stream.firstAt('KGX&to=SCA')).portions).toMatchObject([{ kind: 'links', vehicle: 'bus' }]);
    await stream.sendAt('12:04');
    expect(await stream.rows('YRK')).toMatchObject([{ vehicle: 'bus' }]);
    expect((await stream.get('/positions?station=YRK')).body.positions).toEqual([]);
  });

  test('a train shows the service that forms it until it starts, and keeps its own forecast', async () => {
    const stream = await start(schedule('2', FROM_LEEDS, { trainId: '1A99' }));
    await stream.sendAt(
      '09:55',
      association('NP', ['2', FROM_LEEDS[2]], ['1', KINGS_CROSS]),
      status('2', at(FROM_LEEDS[1], '<dep at="09:15"/>'), at(FROM_LEEDS[2], '<arr et="10:04"/>')),
    );
    const { serviceId, formedBy, callingPoints } = await stream.firstAt('KGX');
    expect(formedBy).toMatchObject({
      scheduled: '07:30',
      originName: 'Leeds',
      lastReport: { name: 'Peterborough', event: 'departed' },
      arrival: { scheduled: '09:48', expected: '10:04', lateMinutes: 16, hasArrived: false },
    });
    expect(callingPoints[0].expected).toBe('On time');
    expect(await stream.service(formedBy.serviceId)).toMatchObject({ headcode: '1A99' });
    expect((await stream.get('/positions?station=KGX')).body.positions).toEqual([]);

    await stream.sendAt('10:12', status('1', at(KINGS_CROSS, '<dep at="10:12"/>')));
    expect(await stream.service(serviceId)).toMatchObject({ formedBy: null });
  });
});

describe('formation', () => {
  const coaches = `<scheduleFormations rid="1"><formation fid="A"><coaches>
    <coach coachNumber="1" coachClass="First"><toilet>Accessible</toilet></coach>
    <coach coachNumber="2" coachClass="Standard"><toilet status="NotInService">Standard</toilet></coach>
  </coaches></formation><formation fid="B"><coaches><coach coachNumber="1"/></coaches></formation></scheduleFormations>`;
  const loading = `<formationLoading rid="1" fid="A" tpl="KNGX" wtd="10:00"><loading coachNumber="1">40</loading></formationLoading>`;
  const formed = (fid) =>
    schedule(
      '1',
      TO_YORK.map((visit) => [visit, { fid }]),
    );
  const formationOf = async (stream) => (await stream.firstAt('DON')).formation;

  test('has coaches, with loading that holds only until the next call', async () => {
    const stream = await start();
    await stream.send(
      '<serviceLoading rid="1" tpl="KNGX" wtd="10:00"><loadingPercentage>9</loadingPercentage></serviceLoading>',
    );
    expect(await formationOf(stream)).toBeNull();
    await stream.send(loading, coaches, formed('A'));
    expect(await formationOf(stream)).toMatchObject({
      carriages: 2,
      coaches: [
        { label: '1', seating: 'first', toilet: 'accessible', loadingPercent: 40 },
        { label: '2', seating: 'standard', toilet: null, loadingPercent: null },
      ],
    });
    await stream.sendAt('10:48', status('1', at(PETERBOROUGH, '<dep at="10:47"/>')));
    expect((await formationOf(stream)).coaches[0].loadingPercent).toBeNull();
  });

  test('loses its loading when the coaches change, and its coaches when the length disagrees', async () => {
    const stream = await start();
    await stream.send(loading, coaches, formed('B'));
    expect(await formationOf(stream)).toMatchObject({ carriages: 1, coaches: [{ loadingPercent: null }] });
    await stream.send(status('1', at(DONCASTER, '<length>5</length>')));
    expect(await formationOf(stream)).toMatchObject({ carriages: 5, coaches: [] });
  });
});

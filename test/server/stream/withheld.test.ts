import { describe, expect, test } from 'vitest';
import {
  association,
  at,
  KINGS_CROSS,
  notice,
  PETERBOROUGH,
  plat,
  schedule,
  status,
  TO_YORK,
} from '../../support/push-port/constructed.ts';
import { startStreamServer } from '../../support/push-port/stream-server.ts';

const ID = 'KGX-20270107T1000Z-GR-PBO-YRK';
const now = '2027-01-07T09:58Z';
const PATHS = [
  '/departures?station=KGX',
  '/departures?station=KGX&board=later',
  '/departures?station=PBO&board=arrivals',
  '/positions?station=KGX',
  '/positions?area=gb',
  '/trains?headcode=1A01',
  `/service/${ID}`,
];

/** The endpoints whose answers hold some text. */
async function pathsTelling(stream, text) {
  const answers = await Promise.all(PATHS.map((path) => stream.get(path)));
  return PATHS.filter((_, i) => JSON.stringify(answers[i].body).includes(text));
}

describe('never leaves the server:', () => {
  test.each([
    ['a non-passenger train', { isPassengerSvc: 'false' }],
    ['freight', { status: 'F' }],
    ['empty stock', { trainCat: 'EE' }],
    ['a deleted train', { deleted: true }],
    ['an inactive train', { isActive: 'false' }],
  ])('%s, until a new schedule says otherwise', async (_, attributes) => {
    const stream = await startStreamServer({ now });
    await stream.send(schedule('1', TO_YORK, attributes));
    expect(await pathsTelling(stream, 'York')).toEqual([]);
    await stream.send(schedule('1', TO_YORK));
    stream.clock.advance(30_000);
    expect(await pathsTelling(stream, 'York')).toEqual(PATHS);
  });

  test('a train that runs only as required, before it is activated and after it is deactivated', async () => {
    const stream = await startStreamServer({ now, timetabled: [schedule('1', TO_YORK, { qtrain: true })] });
    expect(await pathsTelling(stream, 'York')).toEqual([]);
    await stream.send(schedule('1', TO_YORK));
    expect(await stream.rows('KGX')).toHaveLength(1);
    await stream.send('<deactivated rid="1"/>');
    expect(await pathsTelling(stream, 'York')).toEqual([]);
  });

  test('empty stock that forms a train or divides from it', async () => {
    const stream = await startStreamServer({ now, timetabled: [schedule('1', TO_YORK)] });
    await stream.send(
      schedule('2', ['OR HRNSY 09:30', 'DT KNGX 09:45'], { isPassengerSvc: 'false' }),
      schedule('3', ['OR PBRO 10:50', 'DT HRNSY 11:45'], { isPassengerSvc: 'false' }),
      association('NP', ['2', 'DT KNGX 09:45'], ['1', KINGS_CROSS]),
      association('VV', ['1', PETERBOROUGH], ['3', 'OR PBRO 10:50']),
    );
    expect(await stream.service(ID)).toMatchObject({ formedBy: null, portions: [] });
    expect(await pathsTelling(stream, 'Hornsey')).toEqual([]);
  });

  test.each(['platsup', 'cisPlatsup'])('a platform with %s, even as a former platform', async (flag) => {
    const stream = await startStreamServer({
      now,
      timetabled: [schedule('1', TO_YORK.with(0, [KINGS_CROSS, { plat: '9Q' }]))],
    });
    await stream.send(status('1', at(KINGS_CROSS, plat('9Q', { [flag]: true }))));
    expect(await pathsTelling(stream, '"9Q"')).toEqual([]);
    await stream.send(status('1', at(KINGS_CROSS, plat(2))));
    expect(await stream.rows('KGX')).toMatchObject([{ platform: '2', formerPlatform: null }]);
  });

  test('a call at which the service is suppressed', async () => {
    const stream = await startStreamServer({ now, timetabled: [schedule('1', TO_YORK)] });
    await stream.send(status('1', at(PETERBOROUGH, plat('9Q'), '<suppr>true</suppr>')));
    expect(await stream.rows('PBO')).toEqual([]);
    expect(await stream.rows('KGX&to=PBO')).toEqual([]);
    expect(JSON.stringify(await stream.firstAt('KGX'))).not.toMatch(/Peterborough|9Q/);
  });

  test("a station's trains while a notice suppresses them, though the notice does", async () => {
    const stream = await startStreamServer({ now, timetabled: [schedule('1', TO_YORK)] });
    await stream.send(notice(7, ['KGX'], 'Closed.', { suppress: true }));
    expect(await stream.board('KGX')).toMatchObject({ departures: [], messages: [[{ spans: [{ text: 'Closed.' }] }]] });
    expect((await stream.get('/positions?station=KGX')).body.positions).toEqual([]);
    await stream.send(notice(7, [], 'Closed.', { suppress: true }));
    expect(await stream.board('KGX')).toMatchObject({ departures: [{ serviceId: ID }], messages: [] });
  });
});

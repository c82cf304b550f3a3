import { MINUTE_MS } from '@train-times/core/time/instant';
import { describe, expect, test } from 'vitest';
import { envelope, snapshotPart, update } from '../../../dev/feeds/push-port/messages.ts';
import {
  association,
  at,
  DONCASTER,
  KINGS_CROSS,
  notice,
  PETERBOROUGH,
  schedule,
  status,
  timetable,
  TO_YORK,
} from '../../support/push-port/constructed.ts';
import { PATIENTLY, startStreamServer } from '../../support/push-port/stream-server.ts';
import { startRailway, train } from '../live-boards/darwin.fixtures.ts';

const timetabled = [schedule('1', TO_YORK)];
const ID = 'KGX-20270107T1000Z-GR-PBO-YRK';
const leaves = (visit, time) => status('1', at(visit, `<dep et="${time}"/>`));
const beat = (stream, code) =>
  stream.sendMessage(`<Pport ts="${new Date(stream.clock.now()).toJSON()}"><FailureResp code="${code}"/></Pport>`);

describe('the stream', () => {
  test('counts and skips what it cannot read, and loses nothing beside it', async () => {
    const stream = await startStreamServer({ timetabled });
    const mixed = update(
      [leaves(PETERBOROUGH, '25:61'), '<novelty/>', leaves(KINGS_CROSS, '10:07')],
      stream.clock.now(),
    );
    await stream.sendValues('', '{"bytes":7}', envelope(mixed.slice(0, -20), 1), envelope(mixed, 2));
    stream.clock.advance(10_000);
    expect(await stream.health()).toMatchObject({ state: 'ok', ingest: { messages: 5, unreadable: 4 } });
    expect(await stream.rows('KGX')).toMatchObject([{ expected: '10:07' }]);
  });

  test.each(['HBFAIL', 'HBPENDING', 'HBINIT'])('is stale after %s, until Darwin is well again', async (code) => {
    const stream = await startStreamServer({ timetabled });
    await stream.send(notice(1, ['KGX'], 'Lifts.'));
    await beat(stream, code);
    expect(await stream.board('KGX')).toMatchObject({ stale: true, boards: ['departures'], departures: [{}] });
    await beat(stream, 'HBOK');
    expect(await stream.board('KGX')).toMatchObject({ stale: false, messages: code === 'HBINIT' ? [] : [[{}]] });
  });

  test('is stale after two silent minutes, and of no use once its timetable is old', async () => {
    const stream = await startStreamServer({ timetabled });
    stream.clock.advance(2 * MINUTE_MS);
    expect(await stream.board('KGX')).toMatchObject({ stale: true, generatedAt: '2027-01-07T09:50:00.000Z' });
    stream.clock.set('2027-01-08T09:00Z');
    stream.darwin.files.set('cut short', timetable('20270108020500', timetabled).slice(0, -20));
    await expect.poll(() => stream.logLines.join(), PATIENTLY).toContain('cut short: ');
    await stream.send();
    expect(await stream.health()).toMatchObject({ state: 'failing', problem: "Today's timetable has not been loaded" });
    expect((await stream.get('/departures?station=KGX')).status).toBe(503);
  });

  test('recovers from a gap with a snapshot taken since, laid under what came after it', async () => {
    const early = ['OR KNGX 09:00', 'DT STEVNGE 09:25'];
    const stream = await startStreamServer({
      timetabled: [...timetabled, schedule('2', early), schedule('3', ['OR DONC 11:36', 'DT HULL 12:30'])],
    });
    const divide = association('VV', ['1', DONCASTER], ['3', 'OR DONC 11:36']);
    await stream.send(
      divide,
      notice(1, ['KGX'], 'Lifts.'),
      status('2', at(early[0], '<dep et="09:51" delayed="true"/>')),
    );
    stream.darwin.snapshot = [snapshotPart([divide], stream.clock.now() - 1000)];
    stream.darwin.nextNumber += 3;
    await stream.sendAt('09:51');
    await stream.sendAt('09:53', leaves(PETERBOROUGH, '11:00'));
    await expect.poll(() => stream.logLines.join(), PATIENTLY).toContain('Loaded a snapshot');
    expect(await stream.board('KGX')).toMatchObject({
      stale: true,
      departures: [{ expected: 'Delayed' }, { destinationName: 'York & Hull' }],
    });

    const items = [timetabled[0], leaves(KINGS_CROSS, '10:09'), leaves(PETERBOROUGH, '10:56')];
    stream.darwin.snapshot = items.map((item) => snapshotPart([item], Date.parse('2027-01-07T09:52Z')));
    await expect.poll(stream.health, PATIENTLY).toMatchObject({ state: 'ok' });
    expect(await stream.board('KGX')).toMatchObject({
      stale: false,
      departures: [{ expected: '10:09', destinationName: 'York' }],
      messages: [],
    });
    expect(await stream.rows('PBO')).toMatchObject([{ expected: '11:00' }]);
  });
});

describe('with the live boards', () => {
  async function startBoth() {
    const live = await startRailway([train({ KGX: 0, PBO: 47, DON: 92, YRK: 115 }, { late: 3, operatorCode: 'GR' })], {
      canLookBack: false,
    });
    const { url } = live.feed;
    const env = { RAIL_DEPARTURES_KEY: 'a', RAIL_DEPARTURES_URL: url, RAIL_SERVICE_KEY: 'b', RAIL_SERVICE_URL: url };
    live.goTo(-10);
    return { live, stream: await startStreamServer({ timetabled, env }) };
  }

  test('they are called only while the stream is incomplete, and an id works on both', async () => {
    const { live, stream } = await startBoth();
    expect(await stream.firstAt('KGX')).toMatchObject({ serviceId: ID, headcode: '1A01' });
    expect((await stream.get('/positions?station=KGX')).status).toBe(200);
    expect((await stream.get('/service/KGX-20270107T1030Z-GR-PBO-YRK')).status).toBe(404);
    expect(live.takeCalls()).toEqual([]);

    await beat(stream, 'HBFAIL');
    expect(await stream.service(ID)).toMatchObject({ stale: false, headcode: null, lateMinutes: 3 });
    expect(await stream.board('KGX')).toMatchObject({
      stale: false,
      boards: ['departures'],
      departures: [{ serviceId: ID }],
    });
    await beat(stream, 'HBOK');
    expect(await stream.service(ID)).toMatchObject({ headcode: '1A01' });
  });

  test('a train that has long left its board is found again further on', async () => {
    const { live, stream } = await startBoth();
    live.goTo(70);
    stream.clock.set('2027-01-07T11:10Z');
    expect(await stream.service(ID)).toMatchObject({ serviceId: ID, stale: false, boardIndex: 0, lateMinutes: 3 });
  });

  test('alone, they offer neither arrivals nor a search by headcode', async () => {
    const { server } = await startRailway([train({ KGX: 0, YRK: 115 })]);
    expect((await server.get('/departures?station=KGX')).body.boards).toEqual(['departures']);
    expect((await server.get('/departures?station=KGX&board=arrivals')).status).toBe(503);
    expect((await server.get('/trains?headcode=1A01')).status).toBe(503);
  });
});

import { parseServiceId } from '@train-times/core/railway/service-id';
import { stationTable } from '@train-times/data/stations';
import { openEnvelope, parseMessage } from '@train-times/server/feeds/push-port/envelope';
import { fileAt } from '@train-times/server/feeds/push-port/files';
import { readReference } from '@train-times/server/feeds/push-port/read-reference';
import { readUpdates } from '@train-times/server/feeds/push-port/read-updates';
import { streamXml } from '@train-times/server/feeds/push-port/xml';
import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { startStreamServer } from '../support/push-port/stream-server.ts';
import { capturePath } from './folder.ts';

function read(name) {
  const bytes = readFileSync(capturePath('pushport', name));
  return String(name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}
const readJson = (name) => JSON.parse(read(`messages/kafka-json/2026-11-${name}.json`));
const inJsonMessage = (uR) => JSON.stringify({ ts: '2026-11-07T16:00:00Z', uR });
const updatesIn = (message) =>
  parseMessage(message)
    .filter(({ name }) => name !== 'uR')
    .flatMap(readUpdates);
const minute = (time) => Date.parse(`1970-01-01T${time}Z`);

async function startOn(now, ...names) {
  const stream = await startStreamServer({ now });
  for (const name of names) stream.darwin.files.set(name, read(`timetable/${name}.xml.gz`));
  await expect.poll(() => stream.logLines.join(), { timeout: 200_000 }).toContain(`"file":"${names.at(-1)}"`);
  expect(await stream.health()).toMatchObject({ state: 'ok', ingest: { unreadable: 0 } });
  return stream;
}

describe('XML messages', () => {
  test.each([
    [
      'v17/2024-06-10-staging.xml',
      [{ reports: [{ tiploc: 'STPXBOX', departure: { actual: minute('12:48') }, platform: 'B', carriages: 8 }] }],
    ],
    [
      'v16/2024-stomp-body.xml.gz',
      [{ reports: [{ isSuppressed: true, departure: { isDelayUnknown: true } }, {}, {}, { isSuppressed: true }] }],
    ],
    ['v16/2024-association.xml', [{ rid: '202403148704099' }, { association: { kind: 'forms' } }]],
    ['v16/2024-deactivated.xml', [{ type: 'deactivated' }]],
    ['v16/2024-OW.xml', [{ notice: { id: '129778', stations: [] } }]],
    ['v16/2019-alarm.xml', []],
    ['v16/2019-trainOrder.xml', []],
  ])('%s', (name, updates) => {
    expect(updatesIn(read(`messages/${name}`))).toMatchObject(updates);
  });

  test('v16/2024-TS.xml', () => {
    const [{ reports }] = updatesIn(read('messages/v16/2024-TS.xml'));
    expect(reports.filter(({ isPlatformSuppressed }) => isPlatformSuppressed)).toHaveLength(7);
    expect(reports[10]).toMatchObject({ tiploc: 'EDINBUR', platform: '2', arrival: { expected: minute('01:11') } });
  });

  test('v16/2024-schedule.xml runs over midnight to Norwich', async () => {
    const stream = await startOn('2024-03-14T23:30Z', '20260201020500_ref_v4');
    await stream.sendMessage(read('messages/v16/2024-schedule.xml'));
    expect(await stream.rows('NRW&board=arrivals')).toMatchObject([
      { scheduledAt: '2024-03-15T00:13:00.000Z', originName: 'Stansted Airport', operator: 'Greater Anglia' },
    ]);
    const { callingPoints } = await stream.firstAt('WMD');
    expect([callingPoints.length, callingPoints.filter(({ isPass }) => isPass).length]).toEqual([24, 13]);
  });

  test('the older v12 ones read too', () => {
    const updates = readdirSync(capturePath('pushport/messages/v12')).flatMap((name) =>
      updatesIn(read(`messages/v12/${name}`)),
    );
    const counts = Object.entries(Object.groupBy(updates, ({ type }) => type)).map(([type, all]) => [type, all.length]);
    expect(Object.fromEntries(counts)).toEqual({ schedule: 5, reports: 5, association: 4, notice: 3, deactivated: 1 });
  });
});

describe('JSON messages', () => {
  test('eight consecutive records', () => {
    const opened = readJson('03-records').map(({ value }) => openEnvelope(JSON.stringify(value)));
    expect(opened.map(({ number }) => number - 7_455_006)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
    const { heartbeat, reports } = Object.groupBy(
      opened.flatMap(({ message }) => updatesIn(message)),
      ({ type }) => type,
    );
    expect([heartbeat.length, reports.length]).toEqual([5, 3]);
  });

  test('three whole values', () => {
    const values = read('messages/kafka-json/2025-11-01-values.ndjson').trim().split('\n');
    const [{ loading }, { schedule }, { association }, , { reports }] = values.flatMap((value) =>
      updatesIn(openEnvelope(value).message),
    );
    expect(loading.coaches.map(({ percent }) => percent)).toEqual([3, 14, 14, 13, 5, 14, 9, 8, 10]);
    expect(
      schedule.visits
        .slice(0, 7)
        .map(({ tiploc }) => tiploc)
        .join(' '),
    ).toBe('MNCROXR MNCRDGT WATSTJN ORDSLLJ SLFDCT BDENJT BOLTON');
    expect(association).toMatchObject({ kind: 'forms', other: { rid: '202511018750847' } });
    expect(reports[0]).toMatchObject({ platform: '2', carriages: 3, departure: { expected: minute('16:57') } });
  });

  test('associations, formations and average loading', () => {
    const updatesOf = (name) => updatesIn(inJsonMessage({ [name]: readJson(`07-${name}`) }));
    const associations = [...new Set(updatesOf('association').map(({ association }) => association))];
    expect(associations.map(({ kind }) => kind[0]).join('')).toBe('fjddjfdjff');
    expect(updatesOf('scheduleFormations').map(({ lists }) => lists[0].coaches.length)).toEqual([9, 8, 9, 12]);
    expect(updatesOf('serviceLoading')).toEqual([]);
  });

  test('station messages, and a dividing train cut short at Horsham', async () => {
    const stream = await startOn('2026-11-07T16:00Z', '20260201020500_ref_v4');
    const { association, main, assoc } = readJson('07-divide-horsham');
    await stream.sendMessage(inJsonMessage({ schedule: [main, assoc], association, OW: readJson('07-OW') }));
    expect((await stream.board('NOT')).messages).toMatchObject([
      [{ spans: [{}, { text: 'National Rail website' }, { text: '.' }] }],
    ]);
    expect(await stream.rows('VIC')).toMatchObject([
      { destinationName: 'Horsham & Bognor Regis', bookedDestinationName: 'Portsmouth Harbour', isCancelled: false },
    ]);
    expect(await stream.rows('HRH')).toMatchObject([{ expected: 'Cancelled' }, { destinationId: 'BOG' }]);
    const times = (await stream.firstAt('VIC')).callingPoints.map(({ scheduled }) => scheduled);
    expect(times).toEqual(times.toSorted());

    await stream.sendMessage(inJsonMessage({ association: readJson('07-association')[3] }));
    expect(await stream.rows('VIC')).toMatchObject([{ destinationName: 'Horsham' }]);
  });
});

describe('daily files', () => {
  test.each([
    ['20220206022247_ref_v3', { locations: 11_597, operators: 41 }],
    [
      '20260201020500_ref_v4',
      { locations: 12_073, operators: 42, delayReasons: 502, cancelReasons: 502, vias: 12_667 },
    ],
  ])('%s', async (name, counts) => {
    const reference = await readReference(streamXml(fileAt(capturePath(`pushport/timetable/${name}.xml.gz`)).read()));
    for (const [part, count] of Object.entries(counts)) expect(reference[part]).toHaveLength(count);
  });

  test('the v8 timetable, in summer time', async () => {
    const stream = await startOn('2018-07-09T07:00Z', '20260201020500_ref_v4', '20180708020656_v8-excerpt');
    expect(await stream.rows('SBY')).toMatchObject([
      { scheduledAt: '2018-07-09T07:52:00.000Z', platform: '3', destinationId: 'MCV' },
    ]);
    const { headcode, callingPoints } = await stream.firstAt('SBY');
    expect([headcode, callingPoints.length]).toEqual(['1D79', 36]);
  });

  test('the national timetable gives every board the departures that are in its text', async () => {
    const stream = await startOn('2022-02-07T08:00Z', '20220206022247_ref_v3', '20220206022247_v6');
    const codes = read('timetable/20220206022247_ref_v3.xml.gz').matchAll(/tpl="(\w+)" crs="(\w+)"/g);
    const crsOf = new Map(codes.map(([, tiploc, crs]) => [tiploc, crs]));
    const booked = read('timetable/20220206022247_v6.xml.gz')
      .split('<Journey')
      .filter((journey) => /ssd="2022-02-07"/.test(journey) && !/deleted=|qtrain=/.test(journey))
      .flatMap((journey) => [...journey.matchAll(/ftl="(.{7}).*ptd="(0[89]:\d\d|10:00)"/g)]);
    const bookedAt = Map.groupBy(booked, ([, tiploc]) => crsOf.get(tiploc.trim()));
    expect(booked.length).toBeGreaterThan(20_000);

    for (const { id } of stationTable.stations.filter(({ type }) => type === 'rail')) {
      const rows = await stream.rows(id);
      expect
        .soft(
          rows.map(({ scheduled }) => scheduled),
          id,
        )
        .toEqual((bookedAt.get(id) ?? []).map(([, , time]) => time).sort());
      expect(new Set(rows.map(({ serviceId }) => serviceId).filter(parseServiceId)).size).toBe(rows.length);
    }
  });
});

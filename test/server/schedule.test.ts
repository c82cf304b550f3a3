import { readRecord } from '@train-times/server/feeds/schedule/records';
import * as fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { buildExtract, openImporter } from '../support/schedule-importer.ts';
import { stoppedClock } from '../support/server.ts';

const TUESDAY = '2027-01-12';

function buildSchedule(speed, fields = {}) {
  return JSON.stringify({
    JsonScheduleV1: {
      transaction_type: 'Create',
      CIF_train_uid: 'A00001',
      CIF_stp_indicator: 'P',
      schedule_start_date: '2027-01-01',
      schedule_end_date: '2027-01-31',
      schedule_days_runs: '1111100',
      schedule_segment: { CIF_speed: speed },
      ...fields,
    },
  });
}
const deletion = buildSchedule(null, { transaction_type: 'Delete' });

async function open() {
  const clock = stoppedClock('2027-01-12T08:00Z');
  const parts = await openImporter(clock);
  const getSpeed = async (date = TUESDAY) => (await parts.store.findCodes('A00001', date))?.speed ?? null;
  return { ...parts, clock, getSpeed };
}

test('a cancellation beats an overlay, which beats the base plan, each on its own days', async () => {
  const { deliver, getSpeed } = await open();
  const overlay = buildSchedule('075', { CIF_stp_indicator: 'O', schedule_days_runs: '0110000' });
  const cancellation = buildSchedule(null, { CIF_stp_indicator: 'C', schedule_days_runs: '0010000' });
  await deliver('full', buildExtract('full', 1, [buildSchedule('100'), cancellation, overlay]));
  const dates = ['2027-01-11', TUESDAY, '2027-01-13', '2027-01-16', '2027-02-01'];
  expect(await Promise.all(dates.map(getSpeed))).toEqual(['100', '075', null, null, null]);
});

test('updates are applied in sequence, and a missing one is named', async () => {
  const { deliver, importer, getSpeed } = await open();
  await deliver('c', buildExtract('update', 3, [deletion, buildSchedule('090')]));
  expect(importer.health().problem).toBe('a full file is needed first');
  await deliver('a', gzipSync(buildExtract('full', 1, [buildSchedule('100')])));
  expect([await getSpeed(), importer.health().problem]).toEqual(['100', 'update 2 or a newer full file is needed']);
  await deliver('b', buildExtract('update', 2, [deletion, buildSchedule('110')]));
  expect([await getSpeed(), importer.health().state]).toEqual(['090', 'ok']);
  await deliver('d', buildExtract('update', 4, [deletion]));
  expect(await getSpeed()).toBeNull();
});

test('a full file replaces everything, unless it is older', async () => {
  const { deliver, getSpeed } = await open();
  await deliver('b', buildExtract('full', 2, [buildSchedule('100')]));
  await deliver('a', buildExtract('full', 1, [buildSchedule('075')]));
  expect(await getSpeed()).toBe('100');
  await deliver('c', buildExtract('full', 9, [buildSchedule('125', { CIF_train_uid: 'B00002' })]));
  expect(await getSpeed()).toBeNull();
});

const longFile = buildExtract('full', 2, Array(5000).fill(buildSchedule('125')));

test.each([
  ['is cut short', longFile.slice(0, -500), 'it stops before its end-of-file record'],
  ['is cut short in its gzip', gzipSync(longFile).subarray(0, -40), 'unexpected end of file'],
  [
    'is mostly nonsense',
    buildExtract('full', 2, ['?', '{"JsonScheduleV1":{}}']),
    'most of its schedules cannot be read',
  ],
  ['has an endless line', buildExtract('full', 2, ['['.repeat(3e6)]), 'maximum buffer reached'],
])('a file that %s leaves the last import in place, and is tried again', async (_, damaged, reason) => {
  const { deliver, importer, clock, getSpeed } = await open();
  await deliver('old', buildExtract('full', 1, [buildSchedule('100')]));
  await deliver('new', damaged);
  expect([await getSpeed(), importer.health().problem]).toEqual(['100', `new was not imported: ${reason}`]);
  clock.advance(5 * 60_000);
  await deliver('new', longFile);
  expect([await getSpeed(), importer.health().state]).toEqual(['125', 'ok']);
});

test('an unreadable record is counted and costs only itself', async () => {
  const { deliver, logged, getSpeed } = await open();
  const bad = [
    buildSchedule('1\0'),
    buildSchedule('075', { schedule_end_date: '2027-02-30' }),
    buildSchedule('075', { schedule_start_date: '0000-01-01' }),
  ];
  await deliver('full', buildExtract('full', 1, [...Array(3).fill(buildSchedule('100')), ...bad]));
  expect(await getSpeed()).toBe('100');
  expect(logged.at(-1)).toMatchObject({ msg: 'Imported schedules', schedules: 3, unreadable: 3 });
});

test('reads a file as Windows saves it', async () => {
  const { deliver, getSpeed } = await open();
  await deliver('full.txt', `\uFEFF${buildExtract('full', 1, ['', buildSchedule('100')]).replaceAll('\n', '\r\n')}`);
  expect(await getSpeed()).toBe('100');
});

test('of two servers that see a file, one imports it', async () => {
  const { put, importer, another, logged } = await open();
  await put('full', longFile);
  await Promise.all([importer.importNewFiles(), another().importNewFiles()]);
  expect(logged.map(({ msg }) => msg)).toEqual(['Imported schedules']);
});

test('says when the files are of the wrong kind or have stopped coming', async () => {
  const { deliver, importer, clock } = await open();
  await deliver('toc-full.CIF', 'HDTPS.UDFROC1.PD270112\n');
  expect(importer.health().problem).toBe('toc-full.CIF does not start as a SCHEDULE file in JSON form does');
  await deliver('full', longFile);
  clock.advance(3 * 86_400_000);
  expect(importer.health().problem).toBe('no file has arrived for two days');
});

test('whatever a field holds, a record is read whole or refused', () => {
  const field = fc.constantFrom('CIF_stp_indicator', 'schedule_end_date', 'schedule_days_runs', 'schedule_segment');
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) => {
      const record = readRecord(buildSchedule('100', { [name]: value }));
      return record === null || record.change.plan.weekdays === '1111100';
    }),
  );
});

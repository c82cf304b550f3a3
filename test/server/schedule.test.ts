import { readRecord } from '@train-times/server/feeds/schedule/records';
import * as fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { extractOf, openImporter } from '../support/schedule-importer.ts';
import { stoppedClock } from '../support/server.ts';

const TUESDAY = '2027-01-12';

function schedule(speed, fields = {}) {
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
const deletion = schedule(null, { transaction_type: 'Delete' });

async function open() {
  const clock = stoppedClock('2027-01-12T08:00Z');
  const parts = await openImporter(clock);
  const speedOn = async (date = TUESDAY) => (await parts.store.codesOn('A00001', date))?.speed ?? null;
  return { ...parts, clock, speedOn };
}

test('a cancellation beats an overlay, which beats the base plan, each on its own days', async () => {
  const { deliver, speedOn } = await open();
  const overlay = schedule('075', { CIF_stp_indicator: 'O', schedule_days_runs: '0110000' });
  const cancellation = schedule(null, { CIF_stp_indicator: 'C', schedule_days_runs: '0010000' });
  await deliver('full', extractOf('full', 1, [schedule('100'), cancellation, overlay]));
  const dates = ['2027-01-11', TUESDAY, '2027-01-13', '2027-01-16', '2027-02-01'];
  expect(await Promise.all(dates.map(speedOn))).toEqual(['100', '075', null, null, null]);
});

test('updates are applied in sequence, and a missing one is named', async () => {
  const { deliver, importer, speedOn } = await open();
  await deliver('c', extractOf('update', 3, [deletion, schedule('090')]));
  expect(importer.health().problem).toBe('a full file is needed first');
  await deliver('a', gzipSync(extractOf('full', 1, [schedule('100')])));
  expect([await speedOn(), importer.health().problem]).toEqual(['100', 'update 2 or a newer full file is needed']);
  await deliver('b', extractOf('update', 2, [deletion, schedule('110')]));
  expect([await speedOn(), importer.health().state]).toEqual(['090', 'ok']);
  await deliver('d', extractOf('update', 4, [deletion]));
  expect(await speedOn()).toBeNull();
});

test('a full file replaces everything, unless it is older', async () => {
  const { deliver, speedOn } = await open();
  await deliver('b', extractOf('full', 2, [schedule('100')]));
  await deliver('a', extractOf('full', 1, [schedule('075')]));
  expect(await speedOn()).toBe('100');
  await deliver('c', extractOf('full', 9, [schedule('125', { CIF_train_uid: 'B00002' })]));
  expect(await speedOn()).toBeNull();
});

const longFile = extractOf('full', 2, Array(5000).fill(schedule('125')));

test.each([
  ['is cut short', longFile.slice(0, -500), 'it stops before its end-of-file record'],
  ['is cut short in its gzip', gzipSync(longFile).subarray(0, -40), 'unexpected end of file'],
  ['is mostly nonsense', extractOf('full', 2, ['?', '{"JsonScheduleV1":{}}']), 'most of its schedules cannot be read'],
  ['has an endless line', extractOf('full', 2, ['['.repeat(3e6)]), 'maximum buffer reached'],
])('a file that %s leaves the last import in place, and is tried again', async (_, damaged, reason) => {
  const { deliver, importer, clock, speedOn } = await open();
  await deliver('old', extractOf('full', 1, [schedule('100')]));
  await deliver('new', damaged);
  expect([await speedOn(), importer.health().problem]).toEqual(['100', `new was not imported: ${reason}`]);
  clock.advance(5 * 60_000);
  await deliver('new', longFile);
  expect([await speedOn(), importer.health().state]).toEqual(['125', 'ok']);
});

test('an unreadable record is counted and costs only itself', async () => {
  const { deliver, logged, speedOn } = await open();
  const bad = [
    schedule('1\0'),
    schedule('075', { schedule_end_date: '2027-02-30' }),
    schedule('075', { schedule_start_date: '0000-01-01' }),
  ];
  await deliver('full', extractOf('full', 1, [...Array(3).fill(schedule('100')), ...bad]));
  expect(await speedOn()).toBe('100');
  expect(logged.at(-1)).toMatchObject({ msg: 'Imported schedules', schedules: 3, unreadable: 3 });
});

test('reads a file as Windows saves it', async () => {
  const { deliver, speedOn } = await open();
  await deliver('full.txt', `\uFEFF${extractOf('full', 1, ['', schedule('100')]).replaceAll('\n', '\r\n')}`);
  expect(await speedOn()).toBe('100');
});

test('of two servers that see a file, one imports it', async () => {
  const { put, importer, another, logged } = await open();
  await put('full', longFile);
  await Promise.all([importer.catchUp(), another().catchUp()]);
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
      const record = readRecord(schedule('100', { [name]: value }));
      return record === null || record.change.plan.weekdays === '1111100';
    }),
  );
});

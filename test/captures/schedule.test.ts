import { describePlanningCodes } from '@train-times/server/feeds/schedule/descriptions';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { buildExtract, openImporter } from '../support/schedule-importer.ts';
import { stoppedClock } from '../support/server.ts';
import { capturePath } from './folder.ts';

const full = readFileSync(capturePath('schedule/json/2018-08-04-full-southern.ndjson.gz'));
const schedules = String(gunzipSync(full))
  .trim()
  .split('\n')
  .flatMap((line) => JSON.parse(line).JsonScheduleV1 ?? []);

async function importSouthern() {
  const parts = await openImporter(stoppedClock('2018-08-05T06:00Z'));
  await parts.deliver('toc-full.gz', full);
  return parts;
}

test("reads every one of Southern's schedules, showing progress", async () => {
  const { store, logged } = await importSouthern();
  expect(logged).toMatchObject([
    { msg: 'Importing schedules', schedules: 20_000 },
    { msg: 'Imported schedules', sequence: 2243, schedules: 20_093, unreadable: 0 },
  ]);
  expect(describePlanningCodes(await store.findCodes('W67319', '2018-12-08'))).toEqual({
    category: 'Stopping train',
    powerType: 'Electric unit',
    timingLoad: null,
    maxSpeedMph: 100,
    seatingClasses: ['Standard'],
    reservations: null,
    catering: null,
    operatingChars: ['Driver only'],
  });
});

test('resolves every train on a bank holiday as a plain reading of the file does', async () => {
  const { store } = await importSouthern();
  const monday = '2018-08-27';
  const covers = (s) =>
    s.schedule_start_date <= monday && monday <= s.schedule_end_date && s.schedule_days_runs[0] === '1';
  const indicatorsSeen = new Set();
  for (const [uid, candidates] of Map.groupBy(schedules.filter(covers), (s) => s.CIF_train_uid)) {
    const [effective] = [...'CNOP'].flatMap((letter) => candidates.filter((s) => s.CIF_stp_indicator === letter));
    indicatorsSeen.add(effective.CIF_stp_indicator);
    const { CIF_train_category, CIF_speed, CIF_train_class } = effective.schedule_segment;
    const { category = '', speed = null, seating = null } = (await store.findCodes(uid, monday)) ?? {};
    expect([uid, category, speed, seating]).toEqual([uid, CIF_train_category, CIF_speed, CIF_train_class]);
  }
  expect(indicatorsSeen).toEqual(new Set('CNOP'));
});

test('applies real delete records', async () => {
  const { deliver, store, logged } = await openImporter(stoppedClock('2018-06-10T06:00Z'));
  const dates = { schedule_start_date: '2018-06-10', schedule_days_runs: '0000001' };
  const scheduleToDelete = { ...schedules[0], CIF_train_uid: 'X64162', CIF_stp_indicator: 'N', ...dates };
  await deliver('full', buildExtract('full', 1, [JSON.stringify({ JsonScheduleV1: scheduleToDelete })]));
  expect(await store.findCodes('X64162', '2018-06-10')).not.toBeNull();

  await deliver(
    'update',
    buildExtract('update', 2, [readFileSync(capturePath('schedule/json/2018-update-deletes.ndjson'), 'utf8')]),
  );
  expect(await store.findCodes('X64162', '2018-06-10')).toBeNull();
  expect(logged.at(-1)).toMatchObject({ schedules: 1, unreadable: 0 });
});

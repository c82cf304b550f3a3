import { connectDatabase } from '@train-times/server/database/connect';
import { migrate } from '@train-times/server/database/migrate';
import { scheduleFolder } from '@train-times/server/feeds/schedule/extract';
import { Importer } from '@train-times/server/feeds/schedule/importer';
import { ScheduleStore } from '@train-times/server/feeds/schedule/store';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../dev/databases.ts';

/** The text of a SCHEDULE file around some lines. */
export function extractOf(type, sequence, lines) {
  const heading = { JsonTimetableV1: { timestamp: Date.parse('2027-01-12') / 1000, Metadata: { type, sequence } } };
  return [JSON.stringify(heading), ...lines, '{"EOF":true}', ''].join('\n');
}

/** An importer on a new folder and database, for the length of a test. */
export async function openImporter(clock) {
  const folder = await mkdtemp(join(tmpdir(), 'train-times-schedule-'));
  const database = await createThrowawayDatabase();
  const logged = [];
  const log = pino({}, { write: (line) => logged.push(JSON.parse(line)) });
  const db = connectDatabase(database.url, log);
  onTestFinished(() => Promise.all([db.destroy().then(database.drop), rm(folder, { recursive: true })]));
  await migrate(db);

  const store = new ScheduleStore(db);
  const another = () =>
    new Importer({ feed: scheduleFolder(folder), store, clock, log, signal: new AbortController().signal });
  const importer = another();
  const put = (name, contents) => writeFile(join(folder, name), contents);
  const deliver = (name, contents) => put(name, contents).then(() => importer.catchUp());
  return { importer, another, store, logged, put, deliver };
}

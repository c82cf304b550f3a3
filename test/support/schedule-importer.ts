import { connectDatabase } from '@train-times/server/database/connect';
import { migrate } from '@train-times/server/database/migrate';
import { createDirectoryFeed } from '@train-times/server/feeds/schedule/extract';
import { Importer } from '@train-times/server/feeds/schedule/importer';
import { ScheduleStore } from '@train-times/server/feeds/schedule/store';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../dev/databases.ts';
import { createTempDirectory } from './temp-directory.ts';

/** The text of a SCHEDULE file around some lines. */
export function buildExtract(type, sequence, lines) {
  const header = { JsonTimetableV1: { timestamp: Date.parse('2027-01-12') / 1000, Metadata: { type, sequence } } };
  return [JSON.stringify(header), ...lines, '{"EOF":true}', ''].join('\n');
}

/** An importer on a new directory and database, for the length of a test. */
export async function openImporter(clock) {
  const directory = await createTempDirectory();
  const database = await createThrowawayDatabase();
  const logged = [];
  const log = pino({}, { write: (line) => logged.push(JSON.parse(line)) });
  const db = connectDatabase(database.url, log);
  onTestFinished(() => db.destroy().then(database.drop));
  await migrate(db);

  const store = new ScheduleStore(db);
  const another = () =>
    new Importer({ feed: createDirectoryFeed(directory), store, clock, log, signal: new AbortController().signal });
  const importer = another();
  const put = (name, contents) => writeFile(join(directory, name), contents);
  const deliver = (name, contents) => put(name, contents).then(() => importer.importNewFiles());
  return { importer, another, store, logged, put, deliver };
}

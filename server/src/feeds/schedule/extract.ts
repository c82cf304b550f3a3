import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import split from 'split2';
import type { DailyFile } from '../push-port/feed.ts';
import { fileAt } from '../push-port/files.ts';
import { readRecord, type Heading, type ScheduleChange } from './records.ts';

/** The longest real record is a twentieth of this. */
const MAX_LINE_LENGTH = 2 ** 20;
const BATCH_SIZE = 2000;

/** The SCHEDULE files that have been delivered so far. */
export type ScheduleFeed = () => Promise<DailyFile[]>;

export interface Tally {
  schedules: number;
  unreadable: number;
}

/** A file is known by its first line, so its name does not matter. */
export function scheduleFolder(folder: string): ScheduleFeed {
  return async () => (await readdir(folder)).map((name) => fileAt(join(folder, name), name));
}

async function* recordsOf(file: DailyFile) {
  // A pipeline's error also destroys its last stream, and so is thrown by reading that.
  const lines: AsyncIterable<string> = pipeline(file.read(), split({ maxLength: MAX_LINE_LENGTH }), () => undefined);
  for await (const line of lines) {
    if (line.trim()) yield readRecord(line.trim());
  }
}

/** Null for a file that is not an extract. */
export async function headingOf(file: DailyFile): Promise<Heading | null> {
  await using records = recordsOf(file);
  const first = await records.next().catch(() => null);
  return first?.value?.heading ?? null;
}

/** A file's changes in batches, counted in `tally`. Throws at the end unless the file as a whole can be trusted. */
export async function* changesIn(file: DailyFile, tally: Tally): AsyncGenerator<ScheduleChange[]> {
  const batch: ScheduleChange[] = [];
  let hasEnded = false;
  for await (const record of recordsOf(file)) {
    hasEnded ||= record?.isEnd ?? false;
    if (!record) tally.unreadable++;
    if (!record?.change) continue;
    tally.schedules++;
    if (batch.push(record.change) === BATCH_SIZE) yield batch.splice(0);
  }
  if (!hasEnded) throw new Error('it stops before its end-of-file record');
  if (tally.unreadable > tally.schedules) throw new Error('most of its schedules cannot be read');
  yield batch;
}

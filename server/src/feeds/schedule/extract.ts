import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import split from 'split2';
import type { DailyFile } from '../push-port/feed.ts';
import { fileAt } from '../push-port/files.ts';
import { readRecord, type ExtractHeader, type ScheduleChange } from './records.ts';

/** The longest line in a real extract is about 15 kB. */
const MAX_LINE_LENGTH = 2 ** 20;
const BATCH_SIZE = 2000;

/** The SCHEDULE files that have been delivered so far. */
export type ScheduleFeed = () => Promise<DailyFile[]>;

export interface Extract {
  readonly file: DailyFile;
  readonly header: ExtractHeader;
}

export interface RecordCounts {
  schedules: number;
  unreadable: number;
}

/** A file is known by its first line, so its name does not matter. */
export function createDirectoryFeed(directory: string): ScheduleFeed {
  return async () => (await readdir(directory)).map((name) => fileAt(join(directory, name), name));
}

async function* readRecords(file: DailyFile) {
  // A pipeline's error also destroys its last stream, and so is thrown by reading that.
  const lines: AsyncIterable<string> = pipeline(file.read(), split({ maxLength: MAX_LINE_LENGTH }), () => undefined);
  for await (const line of lines) {
    if (line.trim()) yield readRecord(line.trim());
  }
}

/** Null for a file that is not an extract. */
export async function readHeader(file: DailyFile): Promise<ExtractHeader | null> {
  await using records = readRecords(file);
  const first = await records.next().catch(() => null);
  return first?.value?.header ?? null;
}

/** A file's changes in batches, counted in `counts`. Throws at the end unless the file as a whole can be trusted. */
export async function* readChangeBatches(file: DailyFile, counts: RecordCounts): AsyncGenerator<ScheduleChange[]> {
  const batch: ScheduleChange[] = [];
  let hasEnded = false;
  for await (const record of readRecords(file)) {
    hasEnded ||= record?.isEnd ?? false;
    if (!record) counts.unreadable++;
    if (!record?.change) continue;
    counts.schedules++;
    if (batch.push(record.change) === BATCH_SIZE) yield batch.splice(0);
  }
  if (!hasEnded) throw new Error('it stops before its end-of-file record');
  if (counts.unreadable > counts.schedules) throw new Error('most of its schedules cannot be read');
  yield batch;
}

/** Newest first. Of one day's two files the update comes first, being far smaller. */
export async function readExtractHeaders(files: DailyFile[]): Promise<Extract[]> {
  const extracts: Extract[] = [];
  for (const file of files) {
    const header = await readHeader(file);
    if (header) extracts.push({ file, header });
  }
  return extracts.sort(({ header: a }, { header: b }) => b.sequence - a.sequence || b.type.localeCompare(a.type));
}

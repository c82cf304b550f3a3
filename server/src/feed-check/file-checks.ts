import { HOUR_MS, toIso, type Clock, type Instant } from '@train-times/core/time/instant';
import type { Element } from '../feeds/push-port/element.ts';
import type { DailyFile } from '../feeds/push-port/feed.ts';
import { newestDailyFiles } from '../feeds/push-port/files.ts';
import { readMadeAt } from '../feeds/push-port/read-updates.ts';
import { streamXml } from '../feeds/push-port/xml.ts';
import { createDirectoryFeed, readExtractHeaders } from '../feeds/schedule/extract.ts';
import { MAX_EXTRACT_AGE_MS } from '../feeds/schedule/importer.ts';
import { MAX_TIMETABLE_AGE_MS } from '../railway/stream/status.ts';

function requireRecent(file: DailyFile, createdAt: Instant, maxAgeMs: number, clock: Clock): void {
  if (clock.now() - createdAt <= maxAgeMs) return;
  const age = `was created at ${toIso(createdAt)}, over ${maxAgeMs / HOUR_MS} hours ago`;
  throw new Error(`the newest file, ${file.name}, ${age}: check the file delivery`);
}

/** Parses the whole file, so that a truncated one is rejected. */
async function readRootElement(file: DailyFile): Promise<Element> {
  let root: Element | undefined;
  try {
    for await (const element of streamXml(file.read())) root ??= element;
  } catch (error) {
    throw new Error(`${file.name} cannot be parsed: ${(error as Error).message}`, { cause: error });
  }
  if (!root) throw new Error(`${file.name} contains no XML`);
  return root;
}

export async function checkTimetableDirectory(directory: string, clock: Clock): Promise<string> {
  const [reference, timetable] = await newestDailyFiles(directory);
  if (!reference || !timetable) {
    throw new Error('expected both <yyyymmddhhmmss>_v8.xml.gz and <yyyymmddhhmmss>_ref_v4.xml.gz');
  }
  await readRootElement(reference);
  requireRecent(timetable, readMadeAt(await readRootElement(timetable)), MAX_TIMETABLE_AGE_MS, clock);
  return `${timetable.name} and ${reference.name}`;
}

export async function checkScheduleDirectory(directory: string, clock: Clock): Promise<string> {
  const listFiles = createDirectoryFeed(directory);
  const [newest] = await readExtractHeaders(await listFiles());
  if (!newest) throw new Error('no file starts with the header of a SCHEDULE extract in JSON form');
  const { file, header } = newest;
  requireRecent(file, header.createdAt, MAX_EXTRACT_AGE_MS, clock);
  return `${file.name} (${header.type}, sequence ${header.sequence})`;
}

import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { DailyFile } from './feed.ts';

const GZIP_FIRST_BYTE = 0x1f;
/** Several layouts of each are delivered together. In name order, the last is the newest layout of the newest day. */
const DAILY_NAMES = [/\d{14}_ref_v[34]\.xml(\.gz)?$/, /\d{14}_v[68]\.xml(\.gz)?$/];

/** The text of a stream that may be gzipped. */
export async function* readText(bytes: Readable): AsyncGenerator<string> {
  await once(bytes, 'readable');
  const start = bytes.read() as Buffer | null;
  if (!start) return;
  bytes.unshift(start);
  // A pipeline's error also destroys its last stream, and so is thrown by reading that.
  const plain = start[0] === GZIP_FIRST_BYTE ? pipeline(bytes, createGunzip(), () => undefined) : bytes;
  yield* plain.setEncoding('utf8');
}

export const fileAt = (path: string, name = path): DailyFile => ({
  name,
  read: () => readText(createReadStream(path)),
});

export async function newestDailyFiles(folder: string): Promise<DailyFile[]> {
  const names = (await readdir(folder)).sort();
  const newest = DAILY_NAMES.flatMap((pattern) => names.findLast((name) => pattern.test(name)) ?? []);
  return newest.map((name) => fileAt(join(folder, name), name));
}

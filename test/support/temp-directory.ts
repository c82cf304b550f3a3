import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory that is removed when the test finishes. `files` maps file names to contents. */
export async function createTempDirectory(files = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'train-times-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, contents] of Object.entries(files)) await writeFile(join(directory, name), contents);
  return directory;
}

import { fileAt, newestDailyFiles } from '@train-times/server/feeds/push-port/files';
import { createReadStream, existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

export const committedIn = (folder) =>
  existsSync(join(folder, 'committed')) ? Number(readFileSync(join(folder, 'committed'), 'utf8')) : 0;

/**
 * A Push Port that several processes can share, kept in a folder beside the daily files. The topic is the lines of the
 * `*.topic` files in name order, `committed` counts those that have been committed, and `snapshot` is the snapshot.
 */
export function folderFeed(folder, batchSize) {
  const batchOf = (values, offset) => ({
    values,
    async commit() {
      writeFileSync(join(folder, 'committing'), String(offset));
      renameSync(join(folder, 'committing'), join(folder, 'committed'));
    },
  });

  return {
    dailyFiles: () => newestDailyFiles(folder),
    snapshot: async () => (existsSync(join(folder, 'snapshot')) ? fileAt(join(folder, 'snapshot')).read() : null),
    async *messages(signal) {
      const committed = committedIn(folder);
      for (let [segment, offset] = [0, 0]; ;) {
        const name = (await readdir(folder)).filter((file) => file.endsWith('.topic')).sort()[segment];
        if (!name) {
          await setTimeout(20, undefined, { signal });
          continue;
        }
        const values = [];
        for await (const line of createInterface({ input: createReadStream(join(folder, name)) })) {
          if (++offset > committed && values.push(line) === batchSize) yield batchOf(values.splice(0), offset);
        }
        if (values.length > 0) yield batchOf(values, offset);
        segment++;
      }
    },
  };
}

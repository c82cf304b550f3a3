import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import project from '../../../package.json' with { type: 'json' };

const PRODUCTION_FLAGS = project.scripts.start.match(/--\S+/g) ?? [];

/** The real server in a process of its own, with its clock stopped at `now` and its Push Port in `folder`. */
export async function startServerProcess({ databaseUrl, folder, now, batchSize }) {
  const options = JSON.stringify({ databaseUrl, folder, now, batchSize });
  const child = fork(join(import.meta.dirname, 'server-main.ts'), [options], { execArgv: PRODUCTION_FLAGS });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The server did not start');

  const get = async (path) => (await fetch(url + path)).json();
  return {
    url,
    get,
    health: async () => (await get('/health')).feeds.PUSH_PORT,
    startClock: () => child.send('start-clock'),
    async resourceUsage() {
      child.send('usage');
      return (await once(child, 'message'))[0];
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

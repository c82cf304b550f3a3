import { connectDatabase } from '@train-times/server/database/connect';
import { migrate } from '@train-times/server/database/migrate';
import { createServer } from '@train-times/server/server';
import { FEED_NAMES, readSettings } from '@train-times/server/settings';
import { pino } from 'pino';
import { createThrowawayDatabase } from '../../dev/databases.ts';

/** A clock that moves only when it is told to. */
export function stoppedClock(iso) {
  let now = Date.parse(iso);
  return { now: () => now, set: (later) => (now = Date.parse(later)), advance: (ms) => (now += ms) };
}

/** The real server on loopback and a throwaway database. Further `parts` go to `createServer`. */
export async function startServer({ clock, env = {}, ...parts }) {
  const unaimed = FEED_NAMES.find((name) => env[`${name}_KEY`] && !env[`${name}_URL`]);
  if (unaimed) throw new Error(`Set ${unaimed}_URL to a stand-in: a test must not call the real feed.`);

  const database = await createThrowawayDatabase();
  const settings = readSettings({ DATABASE_URL: database.url, ...env });
  const logLines = [];
  const log = pino({}, { write: (line) => logLines.push(line) });
  const db = connectDatabase(settings.databaseUrl, log);
  await migrate(db);
  const server = await createServer({ settings, clock, db, log, ...parts });
  const url = await server.listen({ port: 0, host: '127.0.0.1' });

  return {
    url,
    db,
    logLines,
    async get(path, headers = {}) {
      const response = await fetch(url + path, { headers });
      const text = await response.text();
      return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : null };
    },
    async close() {
      await server.close();
      await db.destroy();
      await database.drop();
    },
  };
}

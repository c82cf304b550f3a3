import closeWithGrace from 'close-with-grace';
import { sql } from 'kysely';
import { pino } from 'pino';
import { connectDatabase } from './database/connect.ts';
import { migrate } from './database/migrate.ts';
import { createServer } from './server.ts';
import { BadSetting, FEED_NAMES, readSettings, type Settings } from './settings.ts';

/** Long enough for a request that is waiting on a feed to be answered. */
const SHUTDOWN_GRACE_MS = 20_000;

function giveUp(advice: string): never {
  console.error(advice);
  process.exit(1);
}

function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

function requireSettings(): Settings {
  try {
    return readSettings(process.env);
  } catch (error) {
    if (error instanceof BadSetting) giveUp(error.message);
    throw error;
  }
}

const settings = requireSettings();
const log = pino({ level: settings.logLevel });

const db = connectDatabase(settings.databaseUrl, log);
await sql`select 1`.execute(db).catch((error: unknown) => {
  giveUp(`Cannot reach PostgreSQL (${reasonOf(error)}): start it, or correct DATABASE_URL.`);
});
await migrate(db);

const feedsOff = [...FEED_NAMES.filter((name) => !settings.feeds[name]), ...(settings.pushPort ? [] : ['PUSH_PORT'])];
if (feedsOff.length > 0) log.warn(`These feeds have no key and are off: ${feedsOff.join(', ')}`);

const server = await createServer({ settings, clock: Date, db, log });
closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: log }, async ({ err, signal }) => {
  if (err) log.fatal({ err }, 'Stopping after an error');
  else log.info({ signal }, 'Stopping');
  await server.close();
  await db.destroy();
});

await server.listen({ port: settings.port, host: settings.host }).catch((error: unknown) => {
  giveUp(`Cannot listen (${reasonOf(error)}): change PORT or HOST.`);
});

import closeWithGrace from 'close-with-grace';
import { sql } from 'kysely';
import { pino } from 'pino';
import { connectDatabase } from './database/connect.ts';
import { migrate } from './database/migrate.ts';
import { describeError } from './describe-error.ts';
import { startLiveDataThread } from './live-data/thread.ts';
import { createServer } from './server.ts';
import { exitWithError, readSettingsOrExit } from './startup.ts';

/** Long enough for a request that is waiting on a feed to be answered. */
const SHUTDOWN_GRACE_MS = 20_000;

const settings = readSettingsOrExit();
const log = pino({ level: settings.logLevel });

const db = connectDatabase(settings.databaseUrl, log);
await sql`select 1`.execute(db).catch((error: unknown) => {
  exitWithError(`Cannot reach PostgreSQL (${describeError(error)}): start it, or correct DATABASE_URL.`);
});
await migrate(db);

const liveData = await startLiveDataThread(new URL('./live-data/worker-main.ts', import.meta.url));
const server = await createServer({ settings, clock: Date, db, log, liveData });
closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: log }, async ({ err, signal }) => {
  if (err) log.fatal({ err }, 'Stopping after an error');
  else log.info({ signal }, 'Stopping');
  await server.close();
  await db.destroy();
});

await server.listen({ port: settings.port, host: settings.host }).catch((error: unknown) => {
  exitWithError(`Cannot listen (${describeError(error)}): change PORT or HOST.`);
});

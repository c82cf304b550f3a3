import { healthAnswer } from '@train-times/core/api/health';
import { toIso, type Instant } from '@train-times/core/time/instant';
import { parseTimeOfDay, railInstantOn } from '@train-times/core/time/rail-time';
import { connectDatabase } from '@train-times/server/database/connect';
import { migrate } from '@train-times/server/database/migrate';
import { fileAt } from '@train-times/server/feeds/push-port/files';
import { createServer } from '@train-times/server/server';
import { readSettings } from '@train-times/server/settings';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { levels, pino } from 'pino';
import { createThrowawayDatabase, requirePostgres } from './databases.ts';
import { Recording } from './replay/recording.ts';

const USAGE = 'Usage: npm run replay -- --at 2022-02-07T08:00Z FILE... (a time with no offset is British time)';

function parseInstant(text: string): Instant | null {
  const [, date = '', clock = '', offset] =
    /^(\d{4}-\d\d-\d\d)[T ]([\d:]+)(?:\.\d+)?(Z|[+-][\d:]+)?$/i.exec(text) ?? [];
  const time = parseTimeOfDay(clock);
  if (time === null || new Date(date).toJSON() !== `${date}T00:00:00.000Z`) return null;
  return offset ? Date.parse(text) || null : railInstantOn(date, time);
}

let database: Awaited<ReturnType<typeof createThrowawayDatabase>> | undefined;
let isEnding = false;

async function end(problem?: string): Promise<void> {
  if (isEnding) return;
  isEnding = true;
  if (problem) console.error(problem);
  await database?.drop();
  process.exit(problem ? 1 : 0);
}

/** The server would try again after an error, but a file will be no better the second time. */
function showLogLine(line: string): void {
  const { level, msg, reason } = JSON.parse(line) as { level: number; msg: string; reason?: string };
  const text = reason ? `${msg}: ${reason}` : msg;
  if (reason && levels.labels[level] === 'error') void end(text);
  else if (!isEnding) console.error(text);
}

async function replay(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { at: { type: 'string' } }, allowPositionals: true });
  const at = parseInstant(values.at?.trim() ?? '');
  if (at === null || positionals.length === 0) throw new Error(USAGE);
  const pushPort = new Recording(at);
  // npm runs a script in the project's root, wherever it was typed.
  for (const name of positionals) await pushPort.add(fileAt(resolve(process.env.INIT_CWD ?? '', name), name));

  await requirePostgres();
  database = await createThrowawayDatabase();
  const settings = readSettings({ ...process.env, DATABASE_URL: database.url });
  const log = pino({ level: 'warn' }, { write: showLogLine });
  const db = connectDatabase(database.url, log);
  await migrate(db);
  const server = await createServer({ settings, clock: { now: () => at }, db, log, pushPort });
  await pushPort.finished;
  if (isEnding) return;

  const { ingest } = healthAnswer.parse((await server.inject('/health')).json()).feeds.PUSH_PORT!;
  if (ingest?.unreadable) console.error(`Unreadable messages or items skipped: ${ingest.unreadable}`);
  if (pushPort.tooLate) console.error(`Messages left out because they were sent later: ${pushPort.tooLate}`);
  console.log(`Replaying ${toIso(at)} at ${await server.listen({ port: settings.port, host: settings.host })}`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end());
await replay().catch((error: unknown) => end((error as Error).message));

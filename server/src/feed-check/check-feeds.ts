import type { Clock } from '@train-times/core/time/instant';
import { sql } from 'kysely';
import { pino } from 'pino';
import { connectDatabase } from '../database/connect.ts';
import { openFeeds } from '../feeds/feeds.ts';
import type { Settings } from '../settings.ts';
import { runCheck, type Check, type CheckResult } from './check.ts';
import { checkScheduleDirectory, checkTimetableDirectory } from './file-checks.ts';
import { createHttpChecks } from './http-checks.ts';
import { checkGroup, checkTopic } from './kafka-checks.ts';

const silentLog = pino({ level: 'silent' });

async function checkDatabase(url: string): Promise<string> {
  await using db = connectDatabase(url, silentLog);
  const { rows } = await sql<{ server_version: string }>`show server_version`.execute(db);
  return `PostgreSQL ${rows[0]!.server_version}`;
}

/** Checks every configured input. It writes nothing and joins no consumer group, so it is safe beside a live server. */
export function checkFeeds(settings: Settings, clock: Clock): Promise<CheckResult[]> {
  const { databaseUrl, pushPort, scheduleDirectory } = settings;
  const checks: Check[] = [
    { name: 'DATABASE_URL', run: () => checkDatabase(databaseUrl) },
    ...createHttpChecks(openFeeds(settings.feeds, clock, silentLog), clock),
    { name: 'PUSH_PORT', run: pushPort && (() => checkTopic(pushPort)) },
    { name: 'PUSH_PORT_GROUP', run: pushPort && (() => checkGroup(pushPort)) },
    {
      name: 'TIMETABLE_DIRECTORY',
      run: pushPort && (() => checkTimetableDirectory(pushPort.timetableDirectory, clock)),
    },
    {
      name: 'SCHEDULE_DIRECTORY',
      run: scheduleDirectory ? () => checkScheduleDirectory(scheduleDirectory, clock) : null,
    },
  ];
  return Promise.all(checks.map(runCheck));
}

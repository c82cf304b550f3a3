import type { Clock } from '@train-times/core/time/instant';
import { connectDatabase } from '@train-times/server/database/connect';
import { migrate } from '@train-times/server/database/migrate';
import { createServer } from '@train-times/server/server';
import { readSettings } from '@train-times/server/settings';
import { pino } from 'pino';
import { startFeeds, type DemoFeeds } from './feeds/feeds.ts';
import { DemoPushPort } from './feeds/push-port/push-port.ts';
import { loadDemoRailway } from './railway/railway.ts';

/** The stand-ins have no quota, so the server need not ration its calls. */
const DEMO_SETTINGS = { LOG_LEVEL: 'error', RAIL_CALLS_PER_MONTH: '1000000000' };

export interface DemoOptions {
  readonly clock: Clock;
  readonly databaseUrl: string;
  /** Any free one by default. */
  readonly port?: number;
  /** False leaves the Push Port off, so that the live boards answer everything. */
  readonly stream?: boolean;
  /** Server settings to use in place of the demo's. An empty key turns that feed off. */
  readonly env?: Readonly<Record<string, string>>;
}

export interface Demo {
  /** The API's address. */
  readonly url: string;
  readonly feeds: DemoFeeds;
  readonly pushPort: DemoPushPort;
  close(): Promise<void>;
}

/** Starts the real server on the stand-in feeds. It never reads the environment, so it cannot reach a real feed. */
export async function startDemo({ clock, databaseUrl, port = 0, stream = true, env }: DemoOptions): Promise<Demo> {
  const railway = loadDemoRailway();
  const feeds = await startFeeds(railway, clock);
  const pushPort = new DemoPushPort(railway, clock);
  const settings = readSettings({ ...DEMO_SETTINGS, ...feeds.env, ...env, DATABASE_URL: databaseUrl });
  const log = pino({ level: settings.logLevel });
  const db = connectDatabase(settings.databaseUrl, log);
  await migrate(db);
  const server = await createServer({ settings, clock, db, log, ...(stream && { pushPort }) });

  return {
    url: await server.listen({ host: settings.host, port }),
    feeds,
    pushPort,
    async close() {
      // The feeds go first, so that no request is left waiting on one that hangs.
      await feeds.close();
      await server.close();
      await db.destroy();
    },
  };
}

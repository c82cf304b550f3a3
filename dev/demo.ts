import { setTimeout as sleep } from 'node:timers/promises';
import { healthAnswer } from '@train-times/core/api/health';
import { SECOND_MS, type Clock } from '@train-times/core/time/instant';
import { connectDatabase } from '@train-times/server/database/connect';
import { migrate } from '@train-times/server/database/migrate';
import { createServer } from '@train-times/server/server';
import { readSettings } from '@train-times/server/settings';
import { pino } from 'pino';
import { startFeeds, type DemoFeeds } from './feeds/feeds.ts';
import { createDemoScheduleFeed } from './feeds/network-rail-schedule.ts';
import { DemoPushPort, NEWS_INTERVAL_MS } from './feeds/push-port/push-port.ts';
import { loadDemoRailway } from './railway/railway.ts';
import { startSandboxStore, type SandboxStore } from './store/sandbox-store.ts';
import { registerStorefront } from './store/storefront.ts';

/** The stand-ins have no quota, so the server need not ration its calls. */
const DEMO_SETTINGS = { LOG_LEVEL: 'error', RAIL_CALLS_PER_MONTH: '1000000000' };

const HEALTH_POLL_MS = 50;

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
  readonly store: SandboxStore;
  /** Waits until the stream is complete and level with the clock. Until then the live boards answer. */
  whenStreaming(): Promise<void>;
  close(): Promise<void>;
}

async function whenStreaming(url: string): Promise<void> {
  for (;;) {
    const { feeds } = healthAnswer.parse(await (await fetch(`${url}/health`)).json());
    const { state, ageSeconds } = feeds.PUSH_PORT!;
    const isCurrent = state === 'ok' && ageSeconds! * SECOND_MS < NEWS_INTERVAL_MS;
    if (isCurrent && feeds.SCHEDULE!.state !== 'waiting') return;
    await sleep(HEALTH_POLL_MS);
  }
}

/** Starts the real server on the stand-in feeds. It never reads the environment, so it cannot reach a real feed. */
export async function startDemo({ clock, databaseUrl, port = 0, stream = true, env }: DemoOptions): Promise<Demo> {
  const railway = loadDemoRailway();
  const feeds = await startFeeds(railway, clock);
  const pushPort = new DemoPushPort(railway, clock);
  const schedule = createDemoScheduleFeed(railway.services, clock);
  const store = await startSandboxStore({ clock, databaseUrl });
  const settings = readSettings({ ...DEMO_SETTINGS, ...feeds.env, ...store.env, ...env, DATABASE_URL: databaseUrl });
  const log = pino({ level: settings.logLevel });
  const db = connectDatabase(settings.databaseUrl, log);
  await migrate(db);
  const server = await createServer({ settings, clock, db, log, ...(stream && { pushPort, schedule }) });
  registerStorefront(server, store);
  const url = await server.listen({ host: settings.host, port });

  return {
    url,
    feeds,
    pushPort,
    store,
    whenStreaming: () => whenStreaming(url),
    async close() {
      // The feeds go first, so that no request is left waiting on one that hangs.
      await feeds.close();
      await server.close();
      await store.close();
      await db.destroy();
    },
  };
}

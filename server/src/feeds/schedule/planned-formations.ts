import type { FeedHealth } from '@train-times/core/api/health';
import { MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { Database } from '../../database/connect.ts';
import type { FindPlannedFormation, PlannedFormation } from '../../railway/stream/formation.ts';
import { pause, repeat } from '../../railway/stream/repeat.ts';
import type { ScheduleFeed } from './extract.ts';
import { Importer } from './importer.ts';
import { ScheduleStore } from './store.ts';
import { describePlanningCodes } from './descriptions.ts';

/** After this timeout, a service is returned without its planned formation. */
const LOOKUP_TIMEOUT_MS = 500;

export interface PlannedFormations {
  readonly find: FindPlannedFormation;
  health(): FeedHealth;
  close(): Promise<void>;
}

/** What Network Rail plans each train to be, kept current from the files that it delivers. */
export function openPlannedFormations(feed: ScheduleFeed, db: Database, clock: Clock, log: Logger): PlannedFormations {
  const store = new ScheduleStore(db);
  const stop = new AbortController();
  const { signal } = stop;
  const importer = new Importer({ feed, store, clock, log, signal });
  const importing = repeat('read the SCHEDULE files', MINUTE_MS, { log, signal }, async () => {
    await importer.importNewFiles();
    await pause(MINUTE_MS, signal);
  });

  const found = new LRUCache<string, { planned: PlannedFormation | null }, { uid: string; date: string }>({
    max: 10_000,
    ttl: MINUTE_MS,
    ignoreFetchAbort: true,
    allowStaleOnFetchAbort: true,
    allowStaleOnFetchRejection: true,
    async fetchMethod(_key, _stale, { context }) {
      const codes = await store.findCodes(context.uid, context.date);
      return { planned: codes && describePlanningCodes(codes) };
    },
  });

  return {
    async find(uid, date) {
      const options = { context: { uid, date }, signal: AbortSignal.timeout(LOOKUP_TIMEOUT_MS) };
      return (await found.fetch(uid + date, options))?.planned ?? null;
    },
    health: () => importer.health(),
    close() {
      stop.abort();
      return importing;
    },
  };
}

import type { FeedHealth } from '@train-times/core/api/health';
import { MINUTE_MS, SECOND_MS, type Clock } from '@train-times/core/time/instant';
import type { Logger } from 'pino';
import type { PushPortFeed } from '../../feeds/push-port/feed.ts';
import { ingest } from './ingest.ts';
import { pause, repeat } from './repeat.ts';
import { StreamState } from './state.ts';
import { shortfallOf } from './status.ts';
import { Store } from './store.ts';

const FOLLOW_EVERY_MS = 200;
const LONGEST_RECONNECT_WAIT_MS = 4 * SECOND_MS;

interface ReplicaParts {
  readonly feed: PushPortFeed;
  readonly databaseUrl: string;
  readonly clock: Clock;
  readonly log: Logger;
}

/** Keeps this server's state level with the database, and feeds the database whenever no other server is doing so. */
export class Replica {
  readonly state = new StreamState();
  private role: 'connecting' | 'following' | 'ingesting' = 'connecting';
  private readonly parts: ReplicaParts;
  private readonly stopping = new AbortController();
  private readonly running: Promise<void>;
  private readonly pruning: NodeJS.Timeout;

  constructor(parts: ReplicaParts) {
    this.parts = parts;
    const supervision = { log: parts.log, signal: this.stopping.signal };
    this.running = repeat('follow the database', LONGEST_RECONNECT_WAIT_MS, supervision, () =>
      this.follow().finally(() => (this.role = 'connecting')),
    );
    this.pruning = setInterval(() => this.state.trains.removeExpired(parts.clock.now()), MINUTE_MS);
  }

  /** Why the state cannot be taken for the whole railway, or null if it can. */
  shortfall(): string | null {
    if (this.role === 'connecting') return 'This server is not level with the database';
    return shortfallOf(this.state.status, this.parts.clock.now());
  }

  health(): FeedHealth {
    const { heardAt, messages, unreadable } = this.state.status;
    const problem = this.shortfall();
    return {
      state: problem === null ? 'ok' : heardAt === null ? 'waiting' : 'failing',
      ageSeconds: heardAt === null ? null : Math.round((this.parts.clock.now() - heardAt) / SECOND_MS),
      problem,
      ingest: { isHere: this.role === 'ingesting', messages, unreadable },
    };
  }

  async close(): Promise<void> {
    clearInterval(this.pruning);
    this.stopping.abort();
    await this.running;
  }

  private async follow(): Promise<void> {
    await using store = new Store(this.parts.databaseUrl);
    const signal = AbortSignal.any([this.stopping.signal, store.failed]);
    // A consumer can be slow to stop, and the state must not pass for current meanwhile.
    store.failed.addEventListener('abort', () => (this.role = 'connecting'));
    await store.connect();

    while (!(await store.claim())) {
      await this.catchUp(store, signal);
      this.role = 'following';
      await pause(FOLLOW_EVERY_MS, signal);
    }
    await this.catchUp(store, signal);
    this.role = 'ingesting';
    this.parts.log.info('This server is now the one that reads the Push Port');
    await ingest({ ...this.parts, state: this.state, store, signal });
    signal.throwIfAborted();
  }

  private async catchUp(store: Store, signal: AbortSignal): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const page = await store.readSince(this.state.revision);
      await this.state.takeIn(page.records, page.revision);
      signal.throwIfAborted();
      hasMore = page.hasMore;
    }
  }
}

import { MINUTE_MS, SECOND_MS, type Clock } from '@train-times/core/time/instant';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { PushPortFeed } from '../../feeds/push-port/feed.ts';
import { coalesceBatches } from './coalesce-batches.ts';
import { Draft, type Change } from './draft.ts';
import { loadDailyFile, loadSnapshot } from './load-files.ts';
import { eachInSlices } from './pace.ts';
import { repeat } from './repeat.ts';
import type { StreamState } from './state.ts';
import { hasLostMessages, LONGEST_SILENCE_MS } from './status.ts';
import type { Store } from './store.ts';

export interface IngestParts {
  readonly feed: PushPortFeed;
  readonly state: StreamState;
  /** It holds the right to write. */
  readonly store: Store;
  readonly clock: Clock;
  readonly log: Logger;
  readonly signal: AbortSignal;
}

function changesTo({ state, store, clock, log, signal }: IngestParts): Change {
  const inTurn = pLimit(1);
  return (edit) =>
    inTurn(async () => {
      signal.throwIfAborted();
      const draft = new Draft(state, clock.now());
      await edit(draft);
      const records = await draft.toRecords();
      await store.write(records, state.revision);
      const count = draft.status.unreadable - state.status.unreadable;
      if (count > 0) log.warn({ count, reason: draft.problem }, 'Skipped unreadable Push Port messages');
      await state.takeIn(records, state.revision + records.length);
    });
}

async function consume({ feed, state, signal }: IngestParts, change: Change): Promise<void> {
  // A consumer can stall without failing, and Darwin is never quiet for long.
  const silence = new AbortController();
  const watchdog = setTimeout(() => silence.abort(), LONGEST_SILENCE_MS);
  try {
    const batches = feed.messages(AbortSignal.any([signal, silence.signal]));
    // A batch size proportional to the train count keeps the cost per message constant as the railway grows.
    for await (const batch of coalesceBatches(batches, () => state.trains.size / 2)) {
      await change((draft) => eachInSlices(batch.values, (value) => draft.addMessage(value)));
      await batch.commit();
      watchdog.refresh();
    }
  } finally {
    clearTimeout(watchdog);
  }
}

async function loadNewFiles({ feed, state, log }: IngestParts, change: Change): Promise<void> {
  const failures: string[] = [];
  for (const file of await feed.dailyFiles()) {
    if (state.status.loadedFiles.includes(file.name)) continue;
    await loadDailyFile(file, state, change).then(
      () => log.info({ file: file.name }, 'Loaded a daily file'),
      (error: unknown) => failures.push(`${file.name}: ${(error as Error).message}`),
    );
  }
  if (failures.length > 0) throw new Error(failures.join('; '));
}

async function recover({ feed, state, clock, log, signal }: IngestParts, change: Change): Promise<void> {
  const snapshot = hasLostMessages(state.status, clock.now()) && (await feed.snapshot(signal));
  if (!snapshot) return;
  await loadSnapshot(snapshot, state, change);
  log.info('Loaded a snapshot');
}

/** Feeds the database until `signal` aborts. Each of its jobs restarts itself, and none holds up another. */
export async function ingest(parts: IngestParts): Promise<void> {
  const change = changesTo(parts);
  await Promise.all([
    repeat('read the Push Port', 30 * SECOND_MS, parts, () => consume(parts, change)),
    repeat('load the daily files', 5 * MINUTE_MS, parts, () => loadNewFiles(parts, change)),
    repeat('load a snapshot', MINUTE_MS, parts, () => recover(parts, change)),
    // Doing this every second also shows PostgreSQL that this server is alive, and this server that PostgreSQL is.
    repeat('prune old trains', MINUTE_MS, parts, () => parts.store.prune(parts.clock.now())),
  ]);
}

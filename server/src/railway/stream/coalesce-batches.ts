import { setTimeout } from 'node:timers/promises';
import type { MessageBatch } from '../../feeds/push-port/feed.ts';

/** Live traffic is about 30 messages a second, so a batch this large means that there is a backlog. */
const MIN_BACKLOG_BATCH_SIZE = 200;
const NEXT_BATCH_TIMEOUT_MS = 250;

function mergeBatches(batches: readonly MessageBatch[]): MessageBatch {
  return {
    values: batches.flatMap(({ values }) => values),
    async commit() {
      for (const batch of batches) await batch.commit();
    },
  };
}

function resolvesWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return Promise.race([promise.then(() => true).catch(() => false), setTimeout(timeoutMs, false)]);
}

/**
 * During a backlog, merges consecutive batches up to `getTargetSize()` messages. A train is rewritten once per batch,
 * which costs more than parsing its messages. Small batches pass through without delay.
 */
export async function* coalesceBatches(
  batches: AsyncIterable<MessageBatch>,
  getTargetSize: () => number,
): AsyncGenerator<MessageBatch> {
  const iterator = batches[Symbol.asyncIterator]();
  const pending: MessageBatch[] = [];
  try {
    for (;;) {
      const next = iterator.next();
      if (pending.length > 0 && !(await resolvesWithin(next, NEXT_BATCH_TIMEOUT_MS))) {
        yield mergeBatches(pending.splice(0));
      }
      const result = await next;
      if (result.done) break;

      pending.push(result.value);
      const messageCount = pending.reduce((sum, { values }) => sum + values.length, 0);
      const isBacklog = result.value.values.length >= MIN_BACKLOG_BATCH_SIZE;
      if (!isBacklog || messageCount >= getTargetSize()) yield mergeBatches(pending.splice(0));
    }
    if (pending.length > 0) yield mergeBatches(pending);
  } finally {
    await iterator.return?.();
  }
}

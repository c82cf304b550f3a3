import { MINUTE_MS, SECOND_MS } from '@train-times/core/time/instant';
import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Ends early, and quietly, if `signal` aborts. */
export const pause = (ms: number, signal: AbortSignal) => setTimeout(ms, undefined, { signal }).catch(() => undefined);

/** Runs a job again a second after each time that it ends, until `signal` aborts. Failures in a row double the wait. */
export async function repeat(
  purpose: string,
  longestWaitMs: number,
  { log, signal }: { readonly log: Logger; readonly signal: AbortSignal },
  job: () => Promise<void>,
): Promise<void> {
  let failures = 0;
  while (!signal.aborted) {
    const startedAt = performance.now();
    const hasFailed = await job().then(
      () => false,
      (error: unknown) => {
        // Only the message: a client's errors can carry its settings.
        if (!signal.aborted) log.error({ reason: (error as Error).message }, `Could not ${purpose}`);
        return true;
      },
    );
    failures = hasFailed && performance.now() - startedAt < MINUTE_MS ? failures + 1 : 0;
    await pause(Math.min(longestWaitMs, SECOND_MS * 2 ** Math.max(0, failures - 1)), signal);
  }
}

import type { PushProvider } from '@train-times/core/api/follow';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@train-times/core/time/instant';
import { pause, repeat } from '../railway/stream/repeat.ts';
import { FollowChecker, type FollowParts } from './follow-checker.ts';

const BATCH_SIZE = 100;
const MAX_BACKOFF_MS = 10 * SECOND_MS;
const MAX_LIFETIME_MS = DAY_MS;
const PURGE_INTERVAL_MS = 10 * MINUTE_MS;

async function checkDueFollows(parts: FollowParts, providers: PushProvider[], signal: AbortSignal): Promise<void> {
  const { repository, clock, log } = parts;
  // Only the message is logged: a database error's details can include a token. The lease's expiry causes the retry.
  const logFailure = (error: unknown) => log.error({ reason: (error as Error).message }, 'Could not check a follow');
  while (!signal.aborted) {
    const follows = await repository.leaseDueFollows(providers, clock.now(), BATCH_SIZE);
    await Promise.all(follows.map((follow) => new FollowChecker(parts, follow).check().catch(logFailure)));
    if (follows.length < BATCH_SIZE) return;
  }
}

/** Checks due follows and purges old ones. The returned function stops it, and resolves once its batch is finished. */
export function startFollowWorker(parts: FollowParts): () => Promise<void> {
  const { repository, senders, clock, log } = parts;
  const controller = new AbortController();
  const { signal } = controller;
  const providers = (['apns', 'fcm'] as const).filter((provider) => senders[provider]);

  // The purge runs without credentials too, so that removing them leaves no tokens behind.
  const purging = repeat('purge old follows', PURGE_INTERVAL_MS, { log, signal }, async () => {
    await repository.deleteCreatedBefore(clock.now() - MAX_LIFETIME_MS + PURGE_INTERVAL_MS);
    await pause(PURGE_INTERVAL_MS, signal);
  });
  const checking =
    providers.length > 0
      ? repeat('check follows', MAX_BACKOFF_MS, { log, signal }, () => checkDueFollows(parts, providers, signal))
      : Promise.resolve();

  return async () => {
    controller.abort();
    await Promise.all([purging, checking]);
  };
}

import type { PushProvider } from '@train-times/core/api/follow';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@train-times/core/time/instant';
import { nullIfUnavailable } from '../feeds/feed-unavailable.ts';
import { pause, repeat } from '../railway/stream/repeat.ts';
import { FollowChecker, type FollowParts } from './follow-checker.ts';
import type { LeasedFollow, LeaseRelease } from './follow-repository.ts';

/** Each batch waits for its slowest push, so a larger one shortens a round. It also blocks the event loop for longer. */
const BATCH_SIZE = 200;
const MAX_BACKOFF_MS = 10 * SECOND_MS;
const MAX_LIFETIME_MS = DAY_MS;
const PURGE_INTERVAL_MS = 10 * MINUTE_MS;

/** Reads the service once for all of its `follows`. A follow whose check fails is retried when its lease expires. */
async function checkService(
  parts: FollowParts,
  serviceId: string,
  follows: LeasedFollow[],
  hasWholeRailway: boolean,
): Promise<LeaseRelease[]> {
  const { liveData, log } = parts;
  const service = liveData.readService(serviceId).catch(nullIfUnavailable);

  async function checkFollow(follow: LeasedFollow): Promise<LeaseRelease | null> {
    try {
      return await new FollowChecker(parts, follow).check(await service, hasWholeRailway);
    } catch (error) {
      // Only the message is logged: a database error's details can include a token.
      log.error({ reason: (error as Error).message }, 'Could not check a follow');
      return null;
    }
  }
  return (await Promise.all(follows.map(checkFollow))).filter((release) => release !== null);
}

async function checkDueFollows(parts: FollowParts, providers: PushProvider[], signal: AbortSignal): Promise<void> {
  const { repository, clock } = parts;
  while (!signal.aborted) {
    const batch = await repository.leaseDueFollows(providers, clock.now(), BATCH_SIZE);
    const hasWholeRailway = await parts.liveData.hasWholeRailway();
    const followsByService = Map.groupBy(batch, ({ serviceId }) => serviceId);
    const checks = [...followsByService].map(([serviceId, follows]) =>
      checkService(parts, serviceId, follows, hasWholeRailway),
    );
    await repository.releaseLeases((await Promise.all(checks)).flat());
    if (batch.length < BATCH_SIZE) return;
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

import { lockScreenMessage } from '@train-times/core/follow/lock-screen';
import { Api } from '../model/api';
import type { Services } from '../platform/services';
import { loadInstallId } from '../pro/install-id';
import { createFollowApi } from './follow-api';
import { openSavedFollows } from './saved-follows';

/** Draws a pushed state on the lock screen. It may run beside the app or without it, so it only reads the follows. */
export async function handleStatePush(payload: unknown, services: Services): Promise<void> {
  const { storage, lockScreen, createUuid } = services;
  const message = lockScreenMessage.safeParse(payload).data;
  if (!message) return;

  const follow = openSavedFollows(storage)
    .read()
    ?.follows.find(({ id }) => id === message.followId);
  if (!follow) {
    // The user stopped following while offline. If this request fails too, the next push repeats it.
    const followApi = createFollowApi(new Api(services), loadInstallId(storage, createUuid));
    await followApi.deleteFollow(message.followId).catch(() => undefined);
    return;
  }

  const isOutdated = follow.state.hasEnded || message.state.generatedAt < follow.state.generatedAt;
  if (follow.lockScreenEntryId !== null && (!isOutdated || message.state.hasEnded)) {
    await lockScreen?.updateEntry(follow.lockScreenEntryId, message.state);
  }
}

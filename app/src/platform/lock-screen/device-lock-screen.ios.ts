import { getDisplayDeadline } from '@train-times/core/follow/lock-screen';
import { createURL } from 'expo-linking';
import type { LockScreenService } from './types';

const tokenSubscriptions = new Map<string, { remove(): void }>();

const loadFactory = async () => (await import('./FollowActivity')).followActivityFactory;

/** Returns undefined once the activity has ended, or the user has dismissed it. */
async function findActivity(entryId: string) {
  return (await loadFactory()).getInstances().find((activity) => activity.getId() === entryId);
}

export const deviceLockScreen: LockScreenService = {
  async addEntry(_followId, state) {
    return (await loadFactory()).start(state, createURL('/'), new Date(getDisplayDeadline(state))).getId();
  },

  async updateEntry(entryId, state) {
    const activity = await findActivity(entryId);
    const deadline = new Date(getDisplayDeadline(state));
    if (state.hasEnded) await activity?.end({ after: deadline }, state);
    else await activity?.update(state, deadline);
  },

  async removeEntry(entryId) {
    tokenSubscriptions.get(entryId)?.remove();
    tokenSubscriptions.delete(entryId);
    await (await findActivity(entryId))?.end('immediate');
  },

  async getPushToken(entryId, onChange) {
    const activity = await findActivity(entryId);
    if (!activity) return null;
    if (!tokenSubscriptions.has(entryId)) tokenSubscriptions.set(entryId, activity.addPushTokenListener(onChange));
    return activity.getPushToken();
  },
};

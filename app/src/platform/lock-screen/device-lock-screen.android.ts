import type { LockScreenService } from './types';

/** expo-notifications is loaded only once a train is followed. */
const loadModule = () => import('./ongoing-notification');

export const deviceLockScreen: LockScreenService = {
  async addEntry(followId, state) {
    const { prepareOngoingNotifications, showOngoingNotification } = await loadModule();
    await prepareOngoingNotifications();
    await showOngoingNotification(followId, state);
    return followId;
  },
  updateEntry: async (entryId, state) => (await loadModule()).showOngoingNotification(entryId, state),
  removeEntry: async (entryId) => (await loadModule()).removeOngoingNotification(entryId),
  // Updates are pushed to the device token.
  getPushToken: () => Promise.resolve(null),
};

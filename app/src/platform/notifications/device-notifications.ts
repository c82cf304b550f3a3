import { Platform } from 'react-native';
import type { NotificationService } from './types';

/** expo-notifications is loaded only once a train is followed. */
const loadModule = () => import('./phone-notifications');

export const deviceNotifications: NotificationService | null = {
  provider: Platform.OS === 'ios' ? 'apns' : 'fcm',
  getPermission: async () => (await loadModule()).getPermission(),
  requestPermission: async () => (await loadModule()).requestPermission(),
  connect: async (listener) => (await loadModule()).connect(listener),
};

import { ALERT_CHANNEL_ID } from '@train-times/core/follow/lock-screen';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { permissionOf, type Permission } from '../permission';
import type { NotificationListener } from './types';

let subscriptions: Notifications.EventSubscription[] = [];

export const getPermission = (): Promise<Permission> => Notifications.getPermissionsAsync().then(permissionOf);

export async function requestPermission(): Promise<Permission> {
  // Android 13 shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
      name: 'Train alerts',
      description: 'Platform changes, delays, cancellations and your stop',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return permissionOf(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
}

export async function connect({ onDeviceToken, onOpen, shouldPresentAlert }: NotificationListener): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      // Only alerts carry a follow id. Android's ongoing notification also passes through here, and must be silent.
      const { title, data } = request.content;
      const followId = data?.followId;
      const isAlert = typeof followId === 'string';
      const isShown = Boolean(title) && (!isAlert || shouldPresentAlert(followId));
      return Promise.resolve({
        shouldShowBanner: isShown && isAlert,
        shouldShowList: isShown,
        shouldPlaySound: isShown && isAlert,
        shouldSetBadge: false,
      });
    },
  });

  const reportToken = ({ data }: Notifications.DevicePushToken) => onDeviceToken(String(data));
  subscriptions.forEach((subscription) => subscription.remove());
  subscriptions = [
    Notifications.addPushTokenListener(reportToken),
    Notifications.addNotificationResponseReceivedListener(onOpen),
  ];
  reportToken(await Notifications.getDevicePushTokenAsync());
}

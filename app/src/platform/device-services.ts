import { randomUUID } from 'expo-crypto';
import { deviceAttitude } from './attitude/device-attitude';
import { deviceCamera } from './camera/device-camera';
import { deviceLocation } from './location/device-location';
import { deviceLockScreen } from './lock-screen/device-lock-screen';
import { deviceNotifications } from './notifications/device-notifications';
import { devicePurchases } from './purchases/device-purchases';
import type { Services } from './services';
import { deviceStorage } from './storage/device-storage';
import { deviceWidgets } from './widgets/device-widgets';

/** The real services of the phone or browser. */
export function deviceServices(apiUrl: string | undefined): Services {
  if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, then bundle the app again.");
  return {
    apiUrl: apiUrl.trim().replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    clock: Date,
    createUuid: () => randomUUID(),
    storage: deviceStorage,
    location: deviceLocation,
    attitude: deviceAttitude,
    camera: deviceCamera,
    purchases: devicePurchases,
    widgets: deviceWidgets,
    notifications: deviceNotifications,
    lockScreen: deviceLockScreen,
  };
}

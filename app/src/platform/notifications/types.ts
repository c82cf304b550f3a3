import type { PushProvider } from '@train-times/core/api/follow';
import type { Permission } from '../permission';

export interface NotificationListener {
  /** Called with the device's push token, and again whenever it changes. Never called if the device gets none. */
  readonly onDeviceToken: (token: string) => void;
  /** Called when the user taps a notification. */
  readonly onOpen: () => void;
  /** Decides whether an alert that is pushed while the app is in the foreground is shown. */
  readonly shouldPresentAlert: (followId: string) => boolean;
}

export interface NotificationService {
  readonly provider: PushProvider;
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Registers the device with its push service, and sets the app's only listener. */
  connect(listener: NotificationListener): Promise<void>;
}

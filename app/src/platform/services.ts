import type { Clock } from '@train-times/core/time/instant';
import type { AttitudeService } from './attitude/types';
import type { CameraService } from './camera/types';
import type { LocationService } from './location/types';
import type { LockScreenService } from './lock-screen/types';
import type { NotificationService } from './notifications/types';
import type { PurchasesService } from './purchases/types';
import type { TextStorage } from './storage/types';
import type { WidgetService } from './widgets/types';

/** Everything that the app needs of the world outside it. An entry point hands these in. */
export interface Services {
  readonly apiUrl: string;
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
  readonly clock: Clock;
  readonly createUuid: () => string;
  readonly storage: TextStorage;
  readonly location: LocationService;
  readonly attitude: AttitudeService;
  readonly camera: CameraService;
  /** Null in a browser, which has no store. */
  readonly purchases: PurchasesService | null;
  /** Null where the platform has no widgets. */
  readonly widgets: WidgetService | null;
  readonly notifications: NotificationService | null;
  readonly lockScreen: LockScreenService | null;
}

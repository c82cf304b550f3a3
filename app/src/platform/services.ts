import type { Clock } from '@train-times/core/time/instant';
import type { AttitudeService } from './attitude/types';
import type { CameraService } from './camera/types';
import type { LocationService } from './location/types';
import type { TextStorage } from './storage/types';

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
}

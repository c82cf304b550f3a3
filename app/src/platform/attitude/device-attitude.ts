import { lazy } from 'react';
import type { AttitudeService } from './types';

export const deviceAttitude: AttitudeService = {
  // Phones give their rotation without asking.
  requestPermission: () => undefined,
  Sensor: lazy(() => import('./PhoneSensor')),
};

import { lazy } from 'react';
import type { AttitudeService } from './types';

interface SafariWindow {
  DeviceOrientationEvent?: { requestPermission?: () => Promise<PermissionState> };
}

export const deviceAttitude: AttitudeService = {
  requestPermission: () =>
    void (window as SafariWindow).DeviceOrientationEvent?.requestPermission?.().catch(() => null),
  Sensor: lazy(() => import('./BrowserSensor')),
};

import BrowserSensor from './BrowserSensor';
import type { AttitudeService } from './types';

interface SafariWindow {
  DeviceOrientationEvent?: { requestPermission?: () => Promise<PermissionState> };
}

export const deviceAttitude: AttitudeService = {
  requestPermission: () =>
    void (window as SafariWindow).DeviceOrientationEvent?.requestPermission?.().catch(() => null),
  Sensor: BrowserSensor,
};

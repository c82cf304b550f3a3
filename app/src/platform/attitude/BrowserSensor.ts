import { browserAttitude, safariAttitude, screenAttitude } from '@train-times/core/ar/sensor-readings';
import { useEffect } from 'react';
import type { SensorProps } from './types';

interface Reading extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  /** Negative until the compass is calibrated. */
  webkitCompassAccuracy?: number;
}

function attitudeOf({ alpha, beta, gamma, absolute, webkitCompassHeading }: Reading, declinationDeg: number) {
  if (alpha === null || beta === null || gamma === null) return null;
  const angles = { alpha, beta, gamma };
  if (webkitCompassHeading !== undefined) return safariAttitude(angles, webkitCompassHeading, declinationDeg);
  return absolute ? browserAttitude(angles, declinationDeg) : null;
}

export default function BrowserSensor({ attitude, declinationDeg, onAccuracy }: SensorProps) {
  useEffect(() => {
    const event = 'ondeviceorientationabsolute' in window ? 'deviceorientationabsolute' : 'deviceorientation';
    const take = (reading: Reading) => {
      const device = attitudeOf(reading, declinationDeg);
      if (device) attitude.set(screenAttitude(device, screen.orientation.angle));
      const accuracyDeg = reading.webkitCompassAccuracy;
      if (accuracyDeg !== undefined) onAccuracy(accuracyDeg < 0 ? Infinity : accuracyDeg);
    };
    addEventListener(event, take);
    return () => removeEventListener(event, take);
  }, [attitude, declinationDeg, onAccuracy]);

  return null;
}

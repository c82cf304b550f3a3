import { androidAttitude, iosAttitude, screenAttitude } from '@train-times/core/ar/sensor-readings';
import { watchHeadingAsync } from 'expo-location';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { IOSReferenceFrame, SensorType, useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';
import type { SensorProps } from './types';

const CONFIG = {
  interval: 16,
  iosReferenceFrame: IOSReferenceFrame.XTrueNorthZVertical,
  // The library's adjustment goes through Euler angles, which break down when the phone is upright.
  adjustToInterfaceOrientation: false,
};

/** Expo grades the compass from 0 to 3: over 50° out, then within 50°, 35° and 20°. Each is taken at its middle. */
const ACCURACY_DEG = [60, 42, 27, 10];

const attitudeOf = Platform.OS === 'ios' ? iosAttitude : androidAttitude;

export default function PhoneSensor({ attitude, declinationDeg, onAccuracy }: SensorProps) {
  const { sensor } = useAnimatedSensor(SensorType.ROTATION, CONFIG);

  useAnimatedReaction(
    () => sensor.get(),
    (reading, previous) => {
      // The first value is not a reading, but zeros or whatever the sensor last said.
      if (!previous || reading === previous) return;
      attitude.set(screenAttitude(attitudeOf(reading, declinationDeg), reading.interfaceOrientation));
    },
  );

  useEffect(() => {
    const subscription = watchHeadingAsync(({ accuracy }) => onAccuracy(ACCURACY_DEG[accuracy] ?? Infinity)).catch(
      () => null,
    );
    return () => void subscription.then((started) => started?.remove());
  }, [onAccuracy]);

  return null;
}

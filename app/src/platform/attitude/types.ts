import type { Attitude } from '@train-times/core/ar/attitude';
import type { ComponentType } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface SensorProps {
  /** Where readings go, so that none of them renders anything. A device with no compass never sets it. */
  attitude: SharedValue<Attitude | null>;
  /** How far east of true north a compass points here. */
  declinationDeg: number;
  /** Hears how far out the compass may be, on devices that say. */
  onAccuracy: (degrees: number) => void;
}

export interface AttitudeService {
  /** Call it from a tap: Safari asks the user at no other time. A refusal shows as a lack of readings. */
  requestPermission(): void;
  /** Draws nothing, and reads the sensors for as long as it is mounted. */
  readonly Sensor: ComponentType<SensorProps>;
}

import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { CameraRig } from './camera-rig';
import type { CameraListeners } from './map-gestures';

export type UseWheelAndKeys = (map: RefObject<View | null>, rig: CameraRig, listeners: CameraListeners) => void;

/** A phone has neither. */
export const useWheelAndKeys: UseWheelAndKeys = () => undefined;

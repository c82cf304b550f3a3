import type { Point } from '@train-times/core/map/plane';
import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A pinch's focal point, from the map's top left corner. */
export type GetFocalPoint = (pinch: { focalX: number; focalY: number }) => Point;
export type UseFocalPoint = (mapRef: RefObject<View | null>) => GetFocalPoint;

const getFocalPoint: GetFocalPoint = ({ focalX, focalY }) => {
  'worklet';
  return { x: focalX, y: focalY };
};

export const useFocalPoint: UseFocalPoint = () => getFocalPoint;

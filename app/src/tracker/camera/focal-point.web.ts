import { useCallback } from 'react';
import type { UseFocalPoint } from './focal-point';

/** In a browser, Gesture Handler reports a pinch in window coordinates instead of the view's. */
export const useFocalPoint: UseFocalPoint = (mapRef) =>
  useCallback(
    ({ focalX, focalY }) => {
      const { left, top } = (mapRef.current as unknown as HTMLElement).getBoundingClientRect();
      return { x: focalX - left, y: focalY - top };
    },
    [mapRef],
  );

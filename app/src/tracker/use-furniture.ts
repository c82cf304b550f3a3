import { boxAt, type Box } from '@train-times/core/map/plane';
import { useCallback, useRef } from 'react';
import type { View } from 'react-native';

/** Refs for the map and what floats over it, and a way to ask which parts of the map are hidden. */
export function useFurniture() {
  const mapRef = useRef<View>(null);
  const headerRef = useRef<View>(null);
  const scaleRef = useRef<View>(null);
  const controlsRef = useRef<View>(null);
  const sheetRef = useRef<View>(null);

  const hiddenBoxes = useCallback((): Box[] => {
    const map = mapRef.current?.getBoundingClientRect();
    return [headerRef, scaleRef, controlsRef, sheetRef].flatMap(({ current }) => {
      const rect = current?.getBoundingClientRect();
      return map && rect ? boxAt({ x: rect.x - map.x, y: rect.y - map.y }, rect) : [];
    });
  }, []);
  return { mapRef, headerRef, scaleRef, controlsRef, sheetRef, hiddenBoxes };
}

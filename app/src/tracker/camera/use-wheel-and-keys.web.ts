import type { Point } from '@train-times/core/map/plane';
import { useEffect } from 'react';
import { panBy, zoomBy } from './camera-rig';
import type { UseWheelAndKeys } from './use-wheel-and-keys';

const WHEEL_PIXELS_PER_LEVEL = 240;
/** A browser reports a trackpad's pinch as a slow wheel with Ctrl held. */
const PINCH_PIXELS_PER_LEVEL = 60;
const STEP_POINTS = 100;

const PAN_KEYS: Record<string, Point> = {
  ArrowLeft: { x: STEP_POINTS, y: 0 },
  ArrowRight: { x: -STEP_POINTS, y: 0 },
  ArrowUp: { x: 0, y: STEP_POINTS },
  ArrowDown: { x: 0, y: -STEP_POINTS },
};
const ZOOM_KEYS: Record<string, number> = { '+': 1, '=': 1, '-': -1 };

export const useWheelAndKeys: UseWheelAndKeys = (map, rig, { onPan, onZoom }) => {
  useEffect(() => {
    const element = map.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const levels = -event.deltaY / (event.ctrlKey ? PINCH_PIXELS_PER_LEVEL : WHEEL_PIXELS_PER_LEVEL);
      onZoom();
      zoomBy(rig, levels, { x: event.clientX - left, y: event.clientY - top });
    };
    const onKeyDown = ({ key, ctrlKey, metaKey, altKey }: KeyboardEvent) => {
      if (ctrlKey || metaKey || altKey) return;
      const [step, levels] = [PAN_KEYS[key], ZOOM_KEYS[key]];
      if (step) {
        onPan();
        panBy(rig, step);
      } else if (levels) {
        onZoom();
        zoomBy(rig, levels, null);
      }
    };
    const listening = new AbortController();
    element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
    element.addEventListener('keydown', onKeyDown, { signal: listening.signal });
    return () => listening.abort();
  }, [map, rig, onPan, onZoom]);
};

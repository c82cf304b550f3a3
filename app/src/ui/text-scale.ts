import { createContext, use } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';
import { readableWidth } from './theme';

const SMALLEST_PHONE_POINTS = 320;
const MIN_COLUMNS_POINTS = 240;

/** The limit for text over the map or the camera, which would otherwise cover the view. */
export const MAX_OVERLAY_SCALE = 1.3;

/** Limits the scale of every `Text` inside it. The value is for the smallest phone: see `fitLimitToWindow`. */
export const MaxTextScale = createContext<number | null>(null);

/** Raises `maxScale`, a limit that suits the smallest phone, in proportion to the window's shorter side. */
export function fitLimitToWindow(maxScale: number): number {
  const { width, height } = Dimensions.get('window');
  return maxScale * Math.max(1, Math.min(width, height, readableWidth.maxWidth) / SMALLEST_PHONE_POINTS);
}

/** Whether text is too large for a row's columns to stay side by side, if at the default size they need `minPoints`. */
export function useIsStacked(minPoints = MIN_COLUMNS_POINTS): boolean {
  const maxScale = use(MaxTextScale);
  const scale = Math.min(useFontScale(), maxScale ? fitLimitToWindow(maxScale) : Infinity);
  return Math.min(useWindowDimensions().width, readableWidth.maxWidth) < minPoints * scale;
}

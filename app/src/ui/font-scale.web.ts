import { StyleSheet } from 'react-native';
import type { ScaleTextStyle } from './font-scale';

const DEFAULT_FONT_SIZE_PX = 16;

/** React Native for Web sizes text in pixels, which the browser's font size setting does not affect. */
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;

export function useFontScale(): number {
  return fontScale;
}

export const scaleTextStyle: ScaleTextStyle = (style, maxScale) => {
  if (fontScale === 1) return style;
  const scale = maxScale ? Math.min(fontScale, maxScale) : fontScale;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
};

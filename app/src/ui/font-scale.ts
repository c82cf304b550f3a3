import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** The user's text size, where 1 is the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export type ScaleTextStyle = (style: StyleProp<TextStyle>, maxScale?: number | null) => StyleProp<TextStyle>;

/** iOS and Android apply the user's text size themselves. */
export const scaleTextStyle: ScaleTextStyle = (style) => style;

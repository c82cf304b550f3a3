import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { scaleTextStyle } from './font-scale';
import { usePalette, type Colour } from './theme';
import { typeface } from './typeface';

export const textStyles = StyleSheet.create({
  title: { fontFamily: typeface.strong, fontSize: 28, letterSpacing: -0.7 },
  time: { fontFamily: typeface.strong, fontSize: 24, letterSpacing: -0.7, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: typeface.strong, fontSize: 20, letterSpacing: -0.35 },
  strong: { fontFamily: typeface.strong, fontSize: 17, letterSpacing: -0.25 },
  body: { fontFamily: typeface.regular, fontSize: 16, letterSpacing: -0.15 },
  prose: { fontFamily: typeface.regular, fontSize: 16, letterSpacing: -0.15, lineHeight: 23 },
  label: { fontFamily: typeface.strong, fontSize: 14, letterSpacing: -0.1 },
  detail: { fontFamily: typeface.regular, fontSize: 14, letterSpacing: -0.1, lineHeight: 19 },
  tag: { fontFamily: typeface.strong, fontSize: 12 },
});

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  colour?: Colour;
}

export function Text({ variant = 'body', colour = 'ink', style, ...props }: Props) {
  const textStyle = [textStyles[variant], { color: usePalette()[colour] }, style];
  return <NativeText {...props} style={scaleTextStyle(textStyle, props.maxFontSizeMultiplier)} />;
}

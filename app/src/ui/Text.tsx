import { use, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { scaleTextStyle } from './font-scale';
import { fitLimitToWindow, MaxTextScale } from './text-scale';
import { palettes, useScheme, type Colour, type Palette } from './theme';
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

function createColourStyles(palette: Palette) {
  return StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])));
}

const COLOUR_STYLES = { light: createColourStyles(palettes.light), dark: createColourStyles(palettes.dark) };

type Variant = keyof typeof textStyles;

/** As in the system's own styles, large text grows less than body text, so that a long word still fits on one line. */
const MAX_SCALE_BY_VARIANT: Partial<Record<Variant, number>> = { title: 1.35, time: 1.55, heading: 1.8 };

interface Props extends TextProps {
  variant?: Variant;
  colour?: Colour;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', colour = 'ink', style, ...props }: Props) {
  const textStyle = [textStyles[variant], COLOUR_STYLES[useScheme()][colour], style];
  const limit = use(MaxTextScale) ?? MAX_SCALE_BY_VARIANT[variant];
  const maxScale = props.maxFontSizeMultiplier ?? (limit && fitLimitToWindow(limit));
  const scaledStyle = props.allowFontScaling === false ? textStyle : scaleTextStyle(textStyle, maxScale);
  return <NativeText {...props} maxFontSizeMultiplier={maxScale} style={scaledStyle} />;
}

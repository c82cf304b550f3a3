import type { ReactElement, ReactNode } from 'react';
import { palettes, type Palette } from '../../ui/theme';

export type WidgetSize = 'small' | 'medium' | 'large';
export type WidgetAction = 'refresh' | 'swap';

export const ROW_COUNTS: Record<WidgetSize, number> = { small: 3, medium: 5, large: 5 };
export const ACTION_LABELS: Record<WidgetAction, string> = { refresh: 'Refresh', swap: 'Next favourite station' };
export const CORNER_RADIUS = 22;
export const EDGE_PADDING = 14;
export const BUTTON_SIZES = { circle: 28, icon: 14 };

/** Points, the parent's whole length (`fill`), or an equal share of its free length (`flex`). Omitted: the content's. */
export type Length = number | 'fill' | 'flex';

export interface BoxProps {
  width?: Length;
  height?: Length;
  /** A row centres its children vertically. The default is a column. */
  isRow?: boolean;
  isCentred?: boolean;
  gap?: number;
  background?: string;
  borderRadius?: number;
  paddingTop?: number;
  paddingBottom?: number;
  paddingLeft?: number;
  paddingRight?: number;
  paddingHorizontal?: number;
  children?: ReactNode;
}

export interface LabelProps {
  text: string;
  fontSize: number;
  colour: string;
  width?: Length;
  isBold?: boolean;
  isStruckThrough?: boolean;
  /** The default is 1. Text of more lines is centred. */
  maxLineCount?: number;
}

export interface ButtonProps {
  action: WidgetAction;
  palette: Palette;
}

/**
 * The elements that a layout is made of, implemented by the Android widget and by the preview in Settings.
 * react-native-android-widget calls components as plain functions: a layout may not use hooks, fragments or null results.
 */
export interface Primitives {
  Box: (props: BoxProps) => ReactElement;
  Label: (props: LabelProps) => ReactElement;
  Button: (props: ButtonProps) => ReactElement;
}

export interface Toolkit extends Primitives {
  scheme: keyof typeof palettes;
  palette: Palette;
}

export function createToolkit(primitives: Primitives, scheme: Toolkit['scheme']): Toolkit {
  return { ...primitives, scheme, palette: palettes[scheme] };
}

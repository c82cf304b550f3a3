import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

export interface DrawingProps {
  children: ReactNode;
}

export interface OutlinesProps {
  /** An SVG path. */
  path: DerivedValue<string>;
  colour: string;
  fillOpacity: number;
  strokeWidth: number;
}

import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

export interface DrawingProps {
  children: ReactNode;
}

export interface Paint {
  fill: string;
  fillOpacity: number;
  /** An edge one point wide, which also keeps a far shape from thinning away. */
  stroke?: string;
}

export interface OutlinesProps extends Paint {
  /** An SVG path. */
  path: DerivedValue<string>;
}

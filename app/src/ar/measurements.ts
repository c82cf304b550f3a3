import type { Size } from '@train-times/core/ar/lens';
import type { Box } from '@train-times/core/ar/stacking';
import { makeAutoObservable, observableRef } from 'mobx';
import type { LayoutChangeEvent } from 'react-native';

/** The sizes that React's layout gave to things, for the frame loop to place them by. */
export class Measurements {
  view: Size | null = null;
  /** What the bars and panels leave clear. */
  area: Box | null = null;
  labelSizes: Readonly<Partial<Record<string, Size>>> = {};

  constructor() {
    makeAutoObservable(this, { view: observableRef, area: observableRef, labelSizes: observableRef });
  }

  measure(part: 'view' | 'area', { nativeEvent }: LayoutChangeEvent): void {
    const { x, y, width, height } = nativeEvent.layout;
    this[part] = { x, y, width, height };
  }

  measureLabel(id: string, { nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A browser reports a label that has just been removed as having no size.
    if (height > 0) this.labelSizes = { ...this.labelSizes, [id]: { width, height } };
  }
}

import { lazy, type ComponentType } from 'react';
import { loadSkia } from './load-skia';

/** React's `lazy`, for a component that draws with Skia. In a browser, Skia cannot be imported until it has loaded. */
export function lazyWithSkia<Props>(load: () => Promise<{ default: ComponentType<Props> }>) {
  return lazy(() => loadSkia().then(load));
}

import { lazy, type ComponentType } from 'react';
import { loadSkia } from './load-skia';

/** React's `lazy`, for a component that draws with Skia. In a browser, its module must not be evaluated until Skia has loaded. */
export function lazyWithSkia<Props>(requireModule: () => { default: ComponentType<Props> }) {
  return lazy(() => loadSkia().then(requireModule));
}

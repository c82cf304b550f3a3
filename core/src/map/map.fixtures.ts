import * as fc from 'fast-check';
import { toWorld } from './projection.ts';

/** Spread evenly, which fast-check's doubles are not. */
export const between = (min, max) => fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);

export const PHONE = { width: 390, height: 760 };
export const anyPlace = fc.record({ lat: between(51, 58), lon: between(-5, 1) });
export const anyScreenPoint = fc.record({ x: between(0, PHONE.width), y: between(0, PHONE.height) });
export const anyViewport = fc
  .tuple(anyPlace, between(10, 15))
  .map(([place, zoom]) => ({ ...toWorld(place), zoom, ...PHONE }));

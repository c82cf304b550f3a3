import type { Bounds } from '../geometry/bounds.ts';
import type { Place } from '../geometry/place.ts';
import { heldWithin, type Box, type Point, type Size } from './plane.ts';
import { metresPerPoint, toPlace, toWorld, worldPoints } from './projection.ts';

/** The world point in the middle of the map, and how closely it is seen. North is always up. */
export interface Camera extends Point {
  readonly zoom: number;
}

/** What the map shows: a camera, on a screen of some size. */
export type Viewport = Camera & Size;

export const MIN_ZOOM = 4.5;
export const MAX_ZOOM = 17;

const NORTH_WEST = toWorld({ lat: 59.5, lon: -7.5 });
const SOUTH_EAST = toWorld({ lat: 49.5, lon: 2.5 });
const BRITAIN: Box = { left: NORTH_WEST.x, top: NORTH_WEST.y, right: SOUTH_EAST.x, bottom: SOUTH_EAST.y };

function heldZoom(zoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

export function toScreen(viewport: Viewport, world: Point): Point {
  'worklet';
  const scale = worldPoints(viewport.zoom);
  return {
    x: (world.x - viewport.x) * scale + viewport.width / 2,
    y: (world.y - viewport.y) * scale + viewport.height / 2,
  };
}

/** The part of the world under a box on the screen. */
export function worldUnder({ x, y, zoom, width, height }: Viewport, screen: Box): Box {
  const scale = worldPoints(zoom);
  return {
    left: x + (screen.left - width / 2) / scale,
    top: y + (screen.top - height / 2) / scale,
    right: x + (screen.right - width / 2) / scale,
    bottom: y + (screen.bottom - height / 2) / scale,
  };
}

export function worldInView(viewport: Viewport): Box {
  return worldUnder(viewport, { left: 0, top: 0, right: viewport.width, bottom: viewport.height });
}

export function boundsInView(viewport: Viewport): Bounds {
  const { left, top, right, bottom } = worldInView(viewport);
  const northWest = toPlace({ x: left, y: top });
  const southEast = toPlace({ x: right, y: bottom });
  return { south: southEast.lat, west: northWest.lon, north: northWest.lat, east: southEast.lon };
}

/** Drags the map by some screen points. It stops before Britain leaves the screen. */
export function panned({ x, y, zoom }: Camera, by: Point): Camera {
  'worklet';
  const scale = worldPoints(zoom);
  const centre = heldWithin(BRITAIN, { x: x - by.x / scale, y: y - by.y / scale });
  return { x: centre.x, y: centre.y, zoom };
}

/** Zooms in by some levels, keeping the same ground under a point on the screen. */
export function zoomed({ x, y, zoom, width, height }: Viewport, levels: number, about: Point): Camera {
  'worklet';
  const nextZoom = heldZoom(zoom + levels);
  const growth = 2 ** (nextZoom - zoom) - 1;
  return panned({ x, y, zoom: nextZoom }, { x: (width / 2 - about.x) * growth, y: (height / 2 - about.y) * growth });
}

/** A place, and how much of the ground to either side of it to show. */
export interface Shot {
  readonly centre: Place;
  readonly radiusMetres: number;
}

export function framing({ centre, radiusMetres }: Shot, { width, height }: Size): Camera {
  const world = toWorld(centre);
  const radiusPoints = Math.min(width, height) / 2;
  return { ...world, zoom: heldZoom(Math.log2((metresPerPoint(world, 0) * radiusPoints) / radiusMetres)) };
}

/** Moves a viewport by under a pixel, so that the map's pixels fall on the screen's and all of it moves as one. */
export function onWholePixels(viewport: Viewport, pixelsPerPoint: number): Viewport {
  'worklet';
  const scale = worldPoints(viewport.zoom);
  const snap = (centre: number, extent: number) =>
    (Math.round((centre * scale - extent / 2) * pixelsPerPoint) / pixelsPerPoint + extent / 2) / scale;
  return { ...viewport, x: snap(viewport.x, viewport.width), y: snap(viewport.y, viewport.height) };
}

export function isSameViewport(a: Viewport, b: Viewport): boolean {
  'worklet';
  return a.x === b.x && a.y === b.y && a.zoom === b.zoom && a.width === b.width && a.height === b.height;
}

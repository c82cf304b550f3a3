import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contains } from '../geometry/bounds.ts';
import { distanceMetres } from '../geometry/place.ts';
import { cameraDuring, glide } from './camera-move.ts';
import {
  boundsInView,
  framing,
  MAX_ZOOM,
  MIN_ZOOM,
  onWholePixels,
  panned,
  toScreen,
  worldUnder,
  zoomed,
} from './camera.ts';
import { anyPlace, anyScreenPoint, anyViewport, between, PHONE } from './map.fixtures.ts';
import { boxAround, distanceBetween } from './plane.ts';
import { metresPerPoint, toPlace, toWorld } from './projection.ts';

const LONDON = { ...toWorld({ lat: 51.5, lon: -0.1 }), zoom: 12, ...PHONE };

function groundUnder(viewport, point) {
  const { left, top } = worldUnder(viewport, boxAround(point, 0));
  return { x: left, y: top };
}

describe('the projection', () => {
  test('is that of tiled web maps', () => {
    const { x, y } = toWorld({ lat: 51.5074, lon: -0.1278 });
    expect([x, y].map((part) => Math.floor(part * 2 ** 10))).toEqual([511, 340]);
    expect(metresPerPoint(toWorld({ lat: 60, lon: 0 }), 10)).toBeCloseTo(76.35, 1);
  });

  test('can be undone', () => {
    fc.assert(fc.property(anyPlace, (place) => distanceMetres(place, toPlace(toWorld(place))) < 0.001));
  });
});

describe('the camera', () => {
  test('keeps the ground under a dragging finger', () => {
    fc.assert(
      fc.property(anyViewport, anyScreenPoint, anyScreenPoint, (viewport, from, to) => {
        const after = { ...viewport, ...panned(viewport, { x: to.x - from.x, y: to.y - from.y }) };
        expect(distanceBetween(toScreen(after, groundUnder(viewport, from)), to)).toBeLessThan(0.001);
      }),
    );
  });

  test('keeps the ground under a zoom, all the way through the move', () => {
    fc.assert(
      fc.property(anyViewport, anyScreenPoint, between(-1, 4), between(0, 500), (from, about, levels, now) => {
        const camera = cameraDuring({ from, to: zoomed(from, levels, about), startsAt: 0, durationMs: 400 }, now);
        expect(distanceBetween(toScreen({ ...from, ...camera }, groundUnder(from, about)), about)).toBeLessThan(0.01);
      }),
    );
  });

  test('stops at its limits', () => {
    expect(zoomed(LONDON, 99, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
    expect(zoomed(LONDON, -Infinity, { x: 0, y: 0 }).zoom).toBe(MIN_ZOOM);
    expect(toPlace(panned(LONDON, { x: -1e9, y: -1e9 }))).toEqual({
      lat: expect.closeTo(49.5),
      lon: expect.closeTo(2.5),
    });
  });

  test('frames a radius across the narrower side', () => {
    fc.assert(
      fc.property(anyPlace, between(500, 20_000), (centre, radiusMetres) => {
        const bounds = boundsInView({ ...framing({ centre, radiusMetres }, PHONE), ...PHONE });
        expect(contains(bounds, centre)).toBe(true);
        expect(distanceMetres(centre, { ...centre, lon: bounds.east }) / radiusMetres).toBeCloseTo(1, 3);
      }),
    );
  });

  test('glides off at the speed of the finger, and comes to rest', () => {
    const move = glide(LONDON, { x: 1000, y: 0 }, 0);
    const pointsAt = (ms) => toScreen({ ...LONDON, ...cameraDuring(move, ms) }, LONDON).x - PHONE.width / 2;
    expect(pointsAt(1)).toBeCloseTo(1, 1);
    expect(pointsAt(move.durationMs) - pointsAt(move.durationMs - 16)).toBeLessThan(0.01);
    expect(cameraDuring(move, 60_000)).toBe(move.to);
  });

  test('puts the world on whole pixels by moving it less than one', () => {
    fc.assert(
      fc.property(anyViewport, fc.constantFrom(1, 2, 2.625, 3), (viewport, ratio) => {
        const [before, after] = [viewport, onWholePixels(viewport, ratio)].map(
          (each) => toScreen(each, { x: 0, y: 0 }).y * ratio,
        );
        expect(after).toBeCloseTo(Math.round(after), 4);
        expect(Math.abs(after - before)).toBeLessThan(0.501);
      }),
    );
  });
});

import { beside, partWay, type Spot } from '@train-times/core/ar/ground';
import type { Shape } from '@train-times/core/ar/outline';
import type { Material } from './lighting';

/** Shapes of one material. */
export type Coat = readonly [Material, Shape[]];

/** A piece of scenery, built to be seen from the origin, with its coats in the order that they are painted. */
export interface Prop {
  readonly spot: Spot;
  readonly coats: Coat[];
}

export type Random = () => number;

export const ORIGIN = { east: 0, north: 0 };
const STOREY_METRES = 3.4;

export const range = (count: number) => Array.from({ length: count }, (_, i) => i);
export const metresApart = (a: Spot, b: Spot) => Math.hypot(a.east - b.east, a.north - b.north);

export function wall(from: Spot, to: Spot, low: number, high: number): Shape {
  return [
    { ...from, up: low },
    { ...to, up: low },
    { ...to, up: high },
    { ...from, up: high },
  ];
}

/** An upright ellipse that faces the origin, its middle `right` and `up` from a spot. */
export function oval(spot: Spot, right: number, up: number, across: number, tall = across): Shape {
  return range(28).map((i) => {
    const angle = (i / 28) * 2 * Math.PI;
    return { ...beside(spot, ORIGIN, spot, right + across * Math.cos(angle)), up: up + tall * Math.sin(angle) };
  });
}

export function post(spot: Spot, width: number, low: number, high: number): Shape {
  return wall(beside(spot, ORIGIN, spot, -width / 2), beside(spot, ORIGIN, spot, width / 2), low, high);
}

export function tree(spot: Spot, random: Random): Prop {
  const size = 1.7 + random() * 1.5;
  const bough = (right: number, up: number, radius: number) => oval(spot, right * size, up * size, radius * size);
  return {
    spot,
    coats: [
      ['trunk', [post(spot, size / 6, 0, size * 1.5)]],
      ['leafShade', [bough(0, 2.1, 0.95), bough(-0.65, 1.45, 0.7), bough(0.7, 1.4, 0.68), bough(0, 1.4, 0.6)]],
      ['leaf', [bough(-0.17, 2.27, 0.7), bough(-0.75, 1.6, 0.5)]],
    ],
  };
}

export function shrub(spot: Spot, random: Random): Prop {
  const size = 0.5 + random() * 0.6;
  const mound = (right: number, up: number, radius: number) =>
    oval(spot, right * size, up * size, radius * size).map((corner) => ({ ...corner, up: Math.max(0, corner.up) }));
  return {
    spot,
    coats: [
      ['leafShade', [mound(0, 0.5, 1), mound(-1, 0.2, 0.7), mound(1, 0.2, 0.65)]],
      ['leaf', [mound(-0.2, 0.72, 0.66), mound(-1.1, 0.38, 0.44)]],
    ],
  };
}

function windowsOf(from: Spot, to: Spot, storeys: number): Shape[] {
  const bays = Math.round(metresApart(from, to) / 3.6);
  return range(bays * storeys).map((i) => {
    const sill = Math.floor(i / bays) * STOREY_METRES + 1.1;
    return wall(
      partWay(from, to, ((i % bays) + 0.25) / bays),
      partWay(from, to, ((i % bays) + 0.75) / bays),
      sill,
      sill + 1.7,
    );
  });
}

export function building(spot: Spot, storeys: number, random: Random): Prop {
  const material = storeys > 9 ? 'glass' : random() < 0.5 ? 'brick' : 'stone';
  const east = Math.sign(spot.east) * (8 + random() * 5);
  const north = Math.sign(spot.north) * (8 + random() * 8);
  const nearest = { east: spot.east - east, north: spot.north - north };
  const sunnyEnd = { ...nearest, east: spot.east + east };
  const shadyEnd = { ...nearest, north: spot.north + north };
  const height = storeys * STOREY_METRES + 1;
  const windows = [...windowsOf(nearest, sunnyEnd, storeys), ...windowsOf(nearest, shadyEnd, storeys)];
  return {
    spot,
    coats: [
      [`${material}Shade`, [wall(nearest, shadyEnd, 0, height)]],
      [material, [wall(nearest, sunnyEnd, 0, height)]],
      ['window', windows],
      ['litWindow', windows.filter(() => random() < 0.35)],
    ],
  };
}

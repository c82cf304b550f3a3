import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrangeLabels, labelBox, lengthInside } from './labels.ts';
import { anyScreenPoint, between, PHONE } from './map.fixtures.ts';
import { boxAround, boxAt, encloses, overlap } from './plane.ts';

const frame = boxAt({ x: 0, y: 0 }, PHONE);
const MIDDLE = { x: 200, y: 400 };
const request = (key, at, changes = {}) => ({
  key,
  at,
  size: { width: 80, height: 16 },
  gap: 6,
  mostClutter: Infinity,
  ...changes,
});
const arrange = (requests, changes = {}) =>
  arrangeLabels(requests, { frame, obstacles: [], clutter: () => 0, previous: new Map(), ...changes });
const across = (y) => [
  { x: 0, y },
  { x: 390, y },
];

test('no label touches another, an obstacle or the edge, even after things move', () => {
  const anyThing = fc.record({
    before: anyScreenPoint,
    after: anyScreenPoint,
    size: fc.record({ width: between(20, 160), height: between(12, 40) }),
  });
  fc.assert(
    fc.property(fc.array(anyThing, { minLength: 20, maxLength: 60 }), fc.array(anyScreenPoint), (things, trains) => {
      const obstacles = trains.map((at) => boxAround(at, 12));
      let previous = new Map();
      for (const moment of ['before', 'after']) {
        const requests = things.map((thing, i) => request(String(i), thing[moment], { size: thing.size }));
        const arrangement = arrange(requests, { obstacles, previous });
        const taken = [...obstacles];
        for (const [key, offset] of arrangement) {
          const box = labelBox(requests[key], offset);
          expect(taken.some((other) => overlap(box, other))).toBe(false);
          expect(previous.has(key) || encloses(frame, box)).toBe(true);
          taken.push(box);
        }
        previous = arrangement;
      }
    }),
  );
});

test('where there is room for one, the first asked for has it', () => {
  const narrow = { left: 195, top: 390, right: 300, bottom: 410 };
  expect([...arrange([request('city', MIDDLE), request('halt', MIDDLE)], { frame: narrow }).keys()]).toEqual(['city']);
});

test('a label goes on the right, or above a line that runs there', () => {
  expect(arrange([request('a', MIDDLE)]).get('a')).toEqual({ x: 6, y: -8 });
  const clutter = (box) => lengthInside(box, [across(400)]);
  expect(arrange([request('a', MIDDLE)], { clutter }).get('a')).toEqual({ x: -40, y: -22 });
});

test('a minor label goes without a place rather than hide the track', () => {
  const clutter = (box) => lengthInside(box, [385, 400, 415].map(across));
  const requests = [request('halt', MIDDLE, { mostClutter: 20 }), request('city', MIDDLE)];
  expect([...arrange(requests, { clutter }).keys()]).toEqual(['city']);
});

test('a label steps aside for a train, and does not jump back when it has gone', () => {
  const previous = arrange([request('a', MIDDLE)], { obstacles: [boxAround({ x: 240, y: 400 }, 12)] });
  expect(previous.get('a').x).toBe(-86);
  expect(arrange([request('a', MIDDLE)], { previous })).toEqual(previous);
});

test('only the part of a line inside a box is measured', () => {
  const box = { left: 0, top: 0, right: 30, bottom: 40 };
  expect(
    lengthInside(box, [
      [
        { x: -30, y: -40 },
        { x: 60, y: 80 },
      ],
    ]),
  ).toBeCloseTo(50);
  expect(
    lengthInside(box, [
      [
        { x: 10, y: 90 },
        { x: 10, y: 25 },
      ],
      across(41),
    ]),
  ).toBeCloseTo(15);
});

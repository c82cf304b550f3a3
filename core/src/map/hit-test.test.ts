import { expect, test } from 'vitest';
import { hitTest } from './hit-test.ts';
import { boxAround } from './plane.ts';

const marker = (subject, x) => ({ subject, box: boxAround({ x, y: 0 }, 0) });
const tapAt = (x, ...targets) => hitTest({ x, y: 0 }, targets);

test('a marker is a 44-point target', () => {
  expect(tapAt(22, marker('train', 0))).toEqual(['train']);
  expect(tapAt(23, marker('train', 0))).toEqual([]);
});

test('the nearest wins, and a pile comes whole and in order', () => {
  expect(tapAt(14, marker('train', 0), marker('station', 16))).toEqual(['station']);
  expect(tapAt(10, marker('top', 0), marker('beneath', 3), marker('apart', 30))).toEqual(['top', 'beneath']);
});

test('a name can be tapped anywhere along it, even beside a train', () => {
  const name = { subject: 'station', box: { left: 14, top: -8, right: 120, bottom: 8 } };
  expect([20, 110].map((x) => tapAt(x, marker('train', 0), name))).toEqual([['station'], ['station']]);
});

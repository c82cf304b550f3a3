import { gridOf, placesOf } from '@train-times/core/track/layout.fixtures';
import { expect, test } from 'vitest';
import { joinLines } from './track-joins.ts';
import { checkFollows } from './track.ts';

const MAIN = '0,0 1000,0';
const joined = (...lines) => joinLines(lines.map(placesOf)).map((section) => section.map(gridOf).join(' '));

test('cuts a line where a branch ends on it', () => {
  expect(joined(MAIN, '0,100 500,1')).toEqual(['0,0 500,1', '500,1 1000,0', '0,100 500,1']);
});

test('closes a small gap in the direction of travel', () => {
  expect(joined(MAIN, '0,100 500,10')).toEqual(['0,0 550,0', '550,0 1000,0', '0,100 500,10', '500,10 550,0']);
  expect(joined(MAIN, '500,10 1000,100')).toContain('500,10 450,0');
});

test('leaves a bridge and a wide gap unjoined', () => {
  const lines = [MAIN, '500,-100 500,100', '0,100 300,20'];
  expect(joined(...lines)).toEqual(lines);
});

test('makes one junction of two that nearly coincide', () => {
  expect(joined(MAIN, '0,100 500,0', '503,0 1000,100')).toEqual([
    '0,0 503,0',
    '503,0 1000,0',
    '0,100 503,0',
    '503,0 1000,100',
  ]);
});

test('refuses track that strays over 5 m from its source', () => {
  expect(() => checkFollows([placesOf(MAIN)], [placesOf('0,0 500,4.9 1000,0')])).not.toThrow();
  expect(() => checkFollows([placesOf(MAIN)], [placesOf('0,0 500,5.1 1000,0')])).toThrow('over 5 m from its source');
});

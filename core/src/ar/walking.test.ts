import { expect, test } from 'vitest';
import { METRES_PER_DEGREE } from '../geometry/place.ts';
import { isWalking } from './walking.ts';

const everySecond = (fixes) =>
  fixes.map((fix, i) => ({
    at: (i + 1 - fixes.length) * 1000,
    lat: 52,
    lon: 0,
    accuracyMetres: 5,
    metresPerSecond: null,
    ...fix,
  }));
const atSpeeds = (...speeds) => everySecond(speeds.map((metresPerSecond) => ({ metresPerSecond })));
const atMetres = (...metres) => everySecond(metres.map((north) => ({ lat: 52 + north / METRES_PER_DEGREE })));

test.each([
  ['no fixes', [], false],
  ['a walking pace', atSpeeds(0, 1.2, 1.4), true],
  ['one stray speed', atSpeeds(0, 0.1, 3, 0), false],
  ['a stop after a walk', atSpeeds(1.4, 1.4, 0, 0, 0, 0), false],
  ['steady progress with no speeds', atMetres(0, 1.4, 2.8, 4.2, 5.6, 7, 8.4), true],
  ['a fix that wanders', atMetres(0, 3, -2, 4, 0, -3, 2), false],
  ['a fix that jumps', atMetres(0, 1, 0, 40, 41, 40), false],
])('%s', (_, fixes, expected) => {
  expect(isWalking(fixes, 0)).toBe(expected);
});

test('a walk ends when the fixes stop, as they do on a phone at rest', () => {
  expect(isWalking(atSpeeds(1.4, 1.4, 1.4), 5000)).toBe(false);
});

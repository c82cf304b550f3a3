import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { between } from './map.fixtures.ts';
import { scaleStep } from './scale.ts';

test.each([
  [999, 'metric', '500 m', 500],
  [1000, 'metric', '1 km', 1000],
  [200, 'imperial', '200 yd', 182.88],
  [1000, 'imperial', '0.5 mi', 804.672],
])('in %d m of room, the %s scale is %s', (roomMetres, units, words, metres) => {
  expect(scaleStep(roomMetres, units)).toEqual({ words, metres: expect.closeTo(metres) });
});

test('the bar fits its room and fills at least two fifths of it', () => {
  fc.assert(
    fc.property(between(1.4, 5.6), fc.constantFrom('metric', 'imperial'), (power, units) => {
      const share = scaleStep(10 ** power, units).metres / 10 ** power;
      return share >= 0.4 && share <= 1;
    }),
  );
});

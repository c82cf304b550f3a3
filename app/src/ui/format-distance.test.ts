import { expect, test } from 'vitest';
import { formatDistance } from './format-distance';

test.each([
  [2, '10 m', '10 yd'],
  [344, '340 m', '380 yd'],
  [996, '1.0 km', '0.6 mi'],
  [9970, '10 km', '6.2 mi'],
  [48_300, '48 km', '30 mi'],
])('%d metres reads as %s or %s', (metres, metric, imperial) => {
  expect([formatDistance(metres, 'metric'), formatDistance(metres, 'imperial')]).toEqual([metric, imperial]);
});

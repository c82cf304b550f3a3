import { expect, test } from 'vitest';
import { getYearlySavingPercent } from './yearly-saving';

test.each([
  { yearlyPrice: 19.99, monthlyPrice: 2.99, expected: 44 },
  { yearlyPrice: 18.1, monthlyPrice: 3, expected: 49 },
  { yearlyPrice: 36, monthlyPrice: 3, expected: null },
  { yearlyPrice: 40, monthlyPrice: 3, expected: null },
  { yearlyPrice: null, monthlyPrice: 3, expected: null },
])('$yearlyPrice a year against $monthlyPrice a month saves $expected', ({ yearlyPrice, monthlyPrice, expected }) => {
  const offers = [
    { period: 'year', price: yearlyPrice },
    { period: 'month', price: monthlyPrice },
  ];
  expect(getYearlySavingPercent(offers)).toBe(expected);
});

import { DAY_MS, HOUR_MS } from '@train-times/core/time/instant';
import { expect, test } from 'vitest';
import { CallBudget } from './budget.ts';

function spendAll(budget) {
  for (let calls = 0; ; calls++) {
    try {
      budget.spend();
    } catch {
      return calls;
    }
  }
}

test.each([1, 100, 5000, 200_000])(
  'a month of unlimited demand, after a rest, spends a budget of %i and no more',
  (most) => {
    let now = 0;
    const budget = new CallBudget(most, { now: () => now });
    let spent = 0;
    for (now = 60 * DAY_MS; now <= 91 * DAY_MS; now += HOUR_MS) spent += spendAll(budget);
    expect(spent).toBeLessThanOrEqual(most);
    expect(spent).toBeGreaterThanOrEqual(most - 1);
  },
);

test('a spike can spend no more than a day of it', () => {
  let now = 0;
  const budget = new CallBudget(310_000, { now: () => now });
  now += 20 * DAY_MS;
  expect(budget.isShort()).toBe(false);
  expect(spendAll(budget)).toBe(10_000);
  expect(budget.isShort()).toBe(true);
});

import { expect, test } from 'vitest';
import { isProAt } from './pro-deadline.ts';

const expiresAt = '2027-02-01T12:00:00.000Z';

test('a cached entitlement grants Pro until exactly three days after expiresAt', () => {
  expect(isProAt({ isPro: true, expiresAt }, Date.parse('2027-02-04T11:59:59.999Z'))).toBe(true);
  expect(isProAt({ isPro: true, expiresAt }, Date.parse('2027-02-04T12:00:00.000Z'))).toBe(false);
});

test.each([null, { isPro: false, expiresAt }, { isPro: true, expiresAt: null }])(
  '%o never grants Pro',
  (entitlement) => {
    expect(isProAt(entitlement, Date.parse('2027-01-01T00:00:00Z'))).toBe(false);
  },
);

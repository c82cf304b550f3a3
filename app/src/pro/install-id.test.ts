import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { memoryStorage } from '../../../test/support/memory-storage';
import { loadInstallId } from './install-id';

test('the install id is the same at every launch', () => {
  const storage = memoryStorage();
  expect(loadInstallId(storage, randomUUID)).toBe(loadInstallId(storage, randomUUID));
});

test('a stored value that is not a UUID is replaced', () => {
  const expected = randomUUID();
  expect(loadInstallId(memoryStorage({ 'install-id': 'damaged' }), () => expected)).toBe(expected);
});

test('an install id is returned even if storage is full', () => {
  const expected = randomUUID();
  expect(loadInstallId({ ...memoryStorage(), isFull: true }, () => expected)).toBe(expected);
});

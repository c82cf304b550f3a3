import { expect, test, vi } from 'vitest';
import { batchLookups } from './batch-lookups.ts';

const loadDoubles = async (keys) => new Map(keys.map((key) => [key, key * 2]));

test('simultaneous lookups share one load, and each gets its own value', async () => {
  const loadValues = vi.fn(loadDoubles);
  expect(await Promise.all([1, 2, 1].map(batchLookups(loadValues)))).toEqual([2, 4, 2]);
  expect(loadValues).toHaveBeenCalledExactlyOnceWith([1, 2]);
});

test('a lookup does not join a load that has already started', async () => {
  const slowLoad = Promise.withResolvers();
  const loadValues = vi.fn(loadDoubles).mockReturnValueOnce(slowLoad.promise);
  const getValue = batchLookups(loadValues);
  const firstValue = getValue(1);
  await vi.waitUntil(() => loadValues.mock.calls.length > 0);

  const secondValue = getValue(1);
  slowLoad.resolve(new Map([[1, 'outdated']]));
  expect(await Promise.all([firstValue, secondValue])).toEqual(['outdated', 2]);
});

test('a failed load rejects only its own lookups', async () => {
  const getValue = batchLookups(vi.fn(loadDoubles).mockRejectedValueOnce(new Error('connection lost')));
  await expect(getValue(1)).rejects.toThrow('connection lost');
  expect(await getValue(1)).toBe(2);
});

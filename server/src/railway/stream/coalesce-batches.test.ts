import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { coalesceBatches } from './coalesce-batches.ts';

const createBatches = (sizes) =>
  sizes.map((size, batchIndex) => ({
    values: Array.from({ length: size }, (_, index) => `${batchIndex}.${index}`),
    commit: vi.fn(),
  }));

function coalesce(batches, afterLastBatch = async () => {}) {
  async function* readFeed() {
    yield* batches;
    await afterLastBatch();
  }
  return coalesceBatches(readFeed(), () => 1000);
}

test.each([
  ['passes small batches through', [3, 1, 50], [3, 1, 50]],
  ['merges a backlog up to the target size', [400, 400, 400, 400, 10, 5], [1200, 410, 5]],
])('%s', async (_, sizes, expectedSizes) => {
  const merged = await Array.fromAsync(coalesce(createBatches(sizes)));
  expect(merged.map(({ values }) => values.length)).toEqual(expectedSizes);
});

test.each([
  ['stalls', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('connection lost'))],
])('yields the pending messages when the feed %s', async (_, afterLastBatch) => {
  const { value } = await coalesce(createBatches([400]), afterLastBatch).next();
  expect(value.values).toHaveLength(400);
});

test('commits the source batches only when the merged batch is committed', async () => {
  const batches = createBatches([600, 600]);
  const getCommitCounts = () => batches.map(({ commit }) => commit.mock.calls.length);
  const { value } = await coalesce(batches).next();
  expect(getCommitCounts()).toEqual([0, 0]);
  await value.commit();
  expect(getCommitCounts()).toEqual([1, 1]);
});

test('keeps every message, in order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(600)), async (sizes) => {
      const batches = createBatches(sizes);
      const merged = await Array.fromAsync(coalesce(batches));
      expect(merged.flatMap(({ values }) => values).join()).toBe(batches.flatMap(({ values }) => values).join());
    }),
  );
});

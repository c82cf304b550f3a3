import Fastify from 'fastify';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { AnswerBuilder } from '../answers/answer-builder.ts';
import { AnswerCache } from './answer-cache.ts';

/** A route whose answer says when it was made, on a source that the test controls. */
function setUp(revision, isSaturated = false) {
  const source = { now: 0, value: 'first', revision, reads: 0, beforeRead: () => {} };
  const clock = { now: () => source.now };
  const recipe = {
    read: async () => {
      source.reads++;
      await source.beforeRead();
      return { value: source.value, stale: false, generatedAt: source.now };
    },
    present: (value, madeAt) => ({ value, madeAt }),
    reuseMs: 5000,
    getRevision: () => source.revision,
  };
  const builder = new AnswerBuilder(clock);
  const liveData = { buildAnswer: (_request, cachedBuildId) => builder.build(recipe, cachedBuildId) };
  const answers = new AnswerCache(liveData, clock, () => isSaturated);
  const server = Fastify()
    .decorate('getHttpDate', () => '')
    .addHook('onRequest', answers.sendIfCached)
    .get('/:key', ({ params }, reply) => answers.send(reply, params));
  async function askAt(now, key = 'board') {
    source.now = now;
    return (await server.inject(`/${key}`)).json();
  }
  return { source, askAt };
}

test.each([
  [null, 4],
  [1, 3],
])('with revision %j, an answer lasts until there is news or it has had its time', async (revision, reads) => {
  const { source, askAt } = setUp(revision);
  await askAt(0);
  expect(await askAt(2000)).toMatchObject({ value: 'first', madeAt: 0 });

  Object.assign(source, { value: 'second', revision: revision && 2 });
  expect(await askAt(3000)).toMatchObject({ value: 'second', madeAt: 3000 });
  expect(await askAt(8000)).toMatchObject({ value: 'second', madeAt: 8000 });
  expect(source.reads).toBe(reads);
});

test('a clock that is set back does not keep an answer', async () => {
  const { askAt } = setUp(1);
  await askAt(60_000);
  expect(await askAt(0)).toMatchObject({ madeAt: 0 });
});

/** Caches an answer at time 0 among `cachedMegabytes` of others, and then updates its source. */
async function setUpWithUpdate({ isSaturated, cachedMegabytes }) {
  const { source, askAt } = setUp(1, isSaturated);
  await askAt(0);
  source.value = 'x'.repeat(cachedMegabytes * 1e6);
  await askAt(0, 'large');
  Object.assign(source, { value: 'second', revision: 2, reads: 0 });
  return { source, askAt };
}

describe.each([
  { isSaturated: false, cachedMegabytes: 40, maxAgeMs: 1000 },
  { isSaturated: true, cachedMegabytes: 1, maxAgeMs: 1000 },
  { isSaturated: true, cachedMegabytes: 40, maxAgeMs: 10_000 },
  { isSaturated: true, cachedMegabytes: 130, maxAgeMs: 30_000 },
])('with $cachedMegabytes MB cached and isSaturated $isSaturated', ({ maxAgeMs, ...load }) => {
  test(`an answer is served for ${maxAgeMs} ms`, async () => {
    const { askAt } = await setUpWithUpdate(load);
    expect(await askAt(maxAgeMs - 100)).toMatchObject({ value: 'first' });
  });

  test(`an answer is not served after ${maxAgeMs} ms`, async () => {
    const { askAt } = await setUpWithUpdate(load);
    expect(await askAt(maxAgeMs + 100)).toMatchObject({ value: 'second' });
  });
});

test('a saturated server refreshes an answer in the background before it expires', async () => {
  const { askAt } = await setUpWithUpdate({ isSaturated: true, cachedMegabytes: 40 });
  expect(await askAt(8000)).toMatchObject({ value: 'first' });
  await expect.poll(() => askAt(8000)).toMatchObject({ value: 'second' });
});

test('a failed background refresh is not retried until the answer expires', async () => {
  const { source, askAt } = await setUpWithUpdate({ isSaturated: true, cachedMegabytes: 40 });
  source.beforeRead = () => Promise.reject(new Error('The feed failed'));
  await askAt(8000);
  await expect.poll(() => source.reads).toBe(1);
  expect(await askAt(9000)).toMatchObject({ value: 'first' });
  await setImmediate();
  expect(source.reads).toBe(1);
  expect(await askAt(11_000)).toMatchObject({ statusCode: 500 });
});

test('a backlog of refreshes sheds load, though this thread is idle', async () => {
  const { source, askAt } = await setUpWithUpdate({ isSaturated: false, cachedMegabytes: 40 });
  source.beforeRead = () => new Promise(() => {});
  for (let key = 0; key < 16; key++) void askAt(0, key);
  await expect.poll(() => source.reads).toBe(16);
  expect(await askAt(5000)).toMatchObject({ value: 'first' });
});

test('URLs with the same key share one answer', async () => {
  const { source, askAt } = setUp(1);
  await askAt(0, 'board');
  await askAt(0, 'board?unused=1');
  expect(source.reads).toBe(1);
});

test('an answer rebuilt through one URL replaces it for the others', async () => {
  const { askAt } = setUp(1);
  await askAt(0, 'board');
  await askAt(6000, 'board?unused=1');
  expect(await askAt(6500, 'board')).toMatchObject({ madeAt: 6000 });
});

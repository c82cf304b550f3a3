import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { AnswerCache } from './answer-cache.ts';

/** A route whose answer says when it was made, on a source that the test controls. */
function setUp(revision, isSaturated = false) {
  const source = { now: 0, value: 'first', revision, reads: 0 };
  const answers = new AnswerCache({ now: () => source.now }, () => isSaturated);
  const server = Fastify()
    .decorate('getHttpDate', () => '')
    .addHook('onRequest', answers.sendIfCached);
  server.get('/:key', ({ params }, reply) =>
    answers.send(reply, {
      key: params.key,
      read: async () => {
        source.reads++;
        return { value: source.value, stale: false, generatedAt: source.now };
      },
      present: (value, madeAt) => ({ value, madeAt }),
      reuseMs: 5000,
      revision: () => source.revision,
    }),
  );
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

test.each([
  { isSaturated: false, cachedMegabytes: 20, intervalMs: 1000 },
  { isSaturated: true, cachedMegabytes: 1, intervalMs: 1000 },
  { isSaturated: true, cachedMegabytes: 20, intervalMs: 10_000 },
  { isSaturated: true, cachedMegabytes: 80, intervalMs: 30_000 },
])(
  'with $cachedMegabytes MB cached and saturated: $isSaturated, an update is served after $intervalMs ms',
  async ({ isSaturated, cachedMegabytes, intervalMs }) => {
    const { source, askAt } = setUp(1, isSaturated);
    await askAt(0);
    source.value = 'x'.repeat(cachedMegabytes * 1e6);
    await askAt(0, 'large');

    Object.assign(source, { value: 'second', revision: 2 });
    expect(await askAt(intervalMs - 100)).toMatchObject({ value: 'first' });
    expect(await askAt(intervalMs + 100)).toMatchObject({ value: 'second' });
  },
);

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

import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { AnswerCache } from './answer-cache.ts';

/** A route whose answer says when it was made, on a source that the test controls. */
function setUp(revision, isSaturated = false) {
  const source = { now: 0, value: 'first', revision, reads: 0 };
  const answers = new AnswerCache({ now: () => source.now }, () => isSaturated);
  const server = Fastify().get('/:key', ({ params }, reply) =>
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
  { isSaturated: false, elapsedMs: 1000, expected: 'second' },
  { isSaturated: true, elapsedMs: 29_000, expected: 'first' },
  { isSaturated: true, elapsedMs: 30_000, expected: 'second' },
])(
  'with 500 entries, saturated: $isSaturated, serves the $expected value after $elapsedMs ms',
  async ({ isSaturated, elapsedMs, expected }) => {
    const { source, askAt } = setUp(1, isSaturated);
    for (let key = 0; key < 500; key++) await askAt(0, key);
    Object.assign(source, { value: 'second', revision: 2 });
    expect(await askAt(elapsedMs, 0)).toMatchObject({ value: expected });
  },
);

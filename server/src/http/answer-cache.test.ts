import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { AnswerCache } from './answer-cache.ts';

/** A route whose answer says when it was made, on a source that the test controls. */
function setUp(revision) {
  const source = { now: 0, value: 'first', revision, reads: 0 };
  const answers = new AnswerCache({ now: () => source.now });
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

test('a busy server makes answers last longer, but not past news', async () => {
  const { source, askAt } = setUp(1);
  for (let key = 0; key < 500; key++) await askAt(0, key);
  expect(await askAt(10_000, 0)).toMatchObject({ madeAt: 0 });
  Object.assign(source, { value: 'second', revision: 2 });
  expect(await askAt(11_000, 0)).toMatchObject({ value: 'second' });
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { noteNumber } from './sequence.ts';

/** Each message is `[number, sentAt]`. */
function lossesAfter(messages) {
  const sequence = { newest: null, gaps: [] };
  for (const [number, sentAt] of messages) noteNumber(sequence, number, sentAt, 0);
  return sequence.gaps.map(({ lostAt }) => lostAt);
}

test.each([
  ['counting from 0', [0, 1, 2], []],
  ['joining part-way', [7, 8], [0]],
  ['a wrap, beyond the loss on joining', [9_999_998, 9_999_999, 0, 1], [0]],
  ['a restart', [0, 1, 2, 0, 1], []],
  ['a jump', [0, 1, 5, 6], [2]],
  ['a restart whose first messages were missed', [0, 1, 2, 3, 2], [4]],
])('%s', (_, numbers, losses) => {
  expect(lossesAfter(numbers.map((number, sentAt) => [number, sentAt]))).toEqual(losses);
});

test('in any order and with any repeats, there is a loss exactly when a number never came', () => {
  const numbers = Array.from({ length: 20 }, (_, i) => i + 1);
  const deliveries = fc.shuffledSubarray([...numbers, ...numbers], { minLength: 30 });
  fc.assert(
    fc.property(deliveries, fc.integer({ min: 1, max: 30 }), (delivered, perMillisecond) => {
      const losses = lossesAfter([0, ...delivered].map((number) => [number, Math.floor(number / perMillisecond)]));
      expect(losses.length > 0).toBe(new Set(delivered).size < Math.max(...delivered));
    }),
  );
});

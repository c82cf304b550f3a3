import { expect, test } from 'vitest';
import { toRichText } from '../feeds/rich-text.ts';
import { removeTravelAdvice } from './travel-advice.ts';

test('removes a ticket acceptance list, and keeps the list after the next paragraph', () => {
  const description = toRichText(`
    <p>You can use your ticket at no extra cost on:</p><ul><li>Avanti West Coast to London Euston</li></ul>
    <p>Trains will not call at:</p><ul><li>Denham</li></ul>`);
  expect(removeTravelAdvice(description)).toEqual(['Trains will not call at:', 'Denham']);
});

test.each(['Tickets will be accepted via Reading.', 'Use London Underground to Amersham.'])(
  'removes "%s" and keeps the rest of its paragraph',
  (advice) => {
    expect(removeTravelAdvice(toRichText(`No trains run to Denham. ${advice}`))).toEqual(['No trains run to Denham.']);
  },
);

import { expect, test } from 'vitest';
import { approachWords } from './approach.ts';

const NOW = Date.parse('2027-01-12T08:00:00Z');
const inSeconds = (seconds) => (seconds === null ? null : new Date(NOW + seconds * 1000).toISOString());

test.each([
  ['Arrives in 2 min, from your left', 179, 240, 'left', {}],
  ['Arrives in 4 min, from behind you', null, 240, 'behind', {}],
  ['Arriving now, from ahead', 59, 120, 'ahead', {}],
  ['Departs in 1 min, to your right', -10, 70, 'right', { isAtStation: true }],
  ['Departs in 5 min, ahead of you', null, 300, 'ahead', { isAtStation: true }],
  ['Departing now, ahead of you', -200, -90, 'ahead', { isAtStation: true }],
  ['Departed, behind you', -200, -90, 'behind', {}],
  ['Last reported to your left', 120, 180, 'left', { isStale: true }],
  ['No longer live, to your left', -200, -150, 'left', { isLive: false }],
  ['Probably to your left', -200, -150, 'left', { isDelayUnknown: true }],
  ['Probably to your right', null, null, 'right', { status: 'cancelled' }],
])('%s', (words, arrives, departs, side, running) => {
  const call = { arrivesAt: inSeconds(arrives), departsAt: inSeconds(departs) };
  expect(approachWords({ call, status: 'onTime', isLive: true, ...running }, side, NOW)).toBe(words);
});

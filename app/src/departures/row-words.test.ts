import { expect, test } from 'vitest';
import { at, CANCELLED, DELAYED, departure, journey } from '../../../test/support/rail-answers';
import { rowWords } from './row-words';

function wordsFor(changes, isLive = true) {
  const row = { departure: departure('10:10', 'Brighton', changes), mayHaveGone: false, leaveInMinutes: null };
  return rowWords(row, isLive, 'Hove');
}

const portion = (end) => journey({ portion: { end, destinationName: 'Ore', dividesAtName: 'Lewes' } });
const dividing = [
  { name: 'Ore', via: 'via Lewes' },
  { name: 'Hove', via: null },
];

test.each([
  [{}, '10:10 to Brighton, On time, platform 4, Southern'],
  [{ expected: '10:14', lateMinutes: 4 }, 'Brighton, expected 10:14,'],
  [
    { ...CANCELLED, reason: 'This train has been cancelled because of snow' },
    'Cancelled, Southern, Cancelled because of snow',
  ],
  [{ formerPlatform: '2' }, 'platform changed from 2 to 4'],
  [{ vehicle: 'bus', platform: null }, 'no platform given, Bus'],
  [{ destinations: dividing }, '10:10 to Ore via Lewes & Hove,'],
  [{ originName: 'Bedford' }, '10:10 from Bedford,'],
  [{ bookedDestinationName: 'Seaford' }, 'No longer runs to Seaford'],
  [journey({ isCallCancelled: true }), 'No longer calls at Hove'],
  [
    journey({ arrivesAt: at('11:15'), minutes: 65, isFirstToArrive: true }),
    'First to arrive, Arrives 11:15 · 1 h 5 min',
  ],
  [journey({ arrivesAt: at('10:50'), minutes: 40, isArrivalUncertain: true }), 'Arrival delayed · 40 min'],
  [portion('rear'), 'Rear coaches only: divides at Lewes'],
  [portion(null), 'Ore portion only: divides at Lewes'],
])('a row with %j says "%s"', (changes, words) => {
  expect(wordsFor(changes).label).toContain(words);
});

test('only a live answer is green, but a warning keeps its colour', () => {
  const rows = [{}, { expected: 'No report' }, DELAYED, { expected: '10:16', lateMinutes: 6 }];
  const tones = (isLive) => rows.map((changes) => wordsFor(changes, isLive).status.tone);
  expect(tones(true)).toEqual(['good', 'muted', 'warning', 'bad']);
  expect(tones(false)).toEqual(['muted', 'muted', 'warning', 'bad']);
});

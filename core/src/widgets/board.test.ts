import { expect, test } from 'vitest';
import { at } from '../../../test/support/rail-answers.ts';
import { tubeTrain } from '../../../test/support/underground-answers.ts';
import { createWidgetBoard, MAX_ROW_COUNT } from './board.ts';

const NOW = Date.parse(at('10:05'));
const BRIXTON = { id: '940GZZLUBXN', type: 'underground', lines: ['victoria'], interchanges: [] };
const INCOMING = tubeTrain('10:06', 'Incoming train', { isArrivalOnly: true });
const OUTGOING = tubeTrain('10:08', 'Seven Sisters');

function listDestinations(departures) {
  const { rows } = createWidgetBoard({ station: BRIXTON, departures, listedAt: NOW, network: null }, NOW);
  return rows.map(({ destination }) => destination);
}

test('omits trains that terminate at the station', () => {
  expect(listDestinations([INCOMING, OUTGOING])).toEqual(['Seven Sisters']);
});

test('keeps terminating trains when there are no others', () => {
  expect(listDestinations([INCOMING])).toEqual(['Incoming train']);
});

test('limits the row count', () => {
  expect(listDestinations(Array(100).fill(OUTGOING))).toHaveLength(MAX_ROW_COUNT);
});

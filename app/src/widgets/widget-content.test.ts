import { expect, test } from 'vitest';
import { at } from '../../../test/support/rail-answers';
import { createWidgetAnswer } from '../../../test/support/widget-answers';
import { createBoardContent } from './widget-content';

function createContent(instant, boardOverrides = {}, refreshState = 'idle') {
  const board = createWidgetAnswer('ECR', boardOverrides);
  return createBoardContent({ stationName: 'East Croydon', canSwap: false, board, refreshState }, Date.parse(instant));
}

test('a row stays until the end of its minute', () => {
  expect(createContent('2027-01-12T10:10:59Z').rows[0].time).toBe('10:10');
  expect(createContent('2027-01-12T10:11:00Z').rows[0].time).toBe('10:12');
});

test('"On time" is muted once the data is ten minutes old', () => {
  expect(createContent(at('10:14')).rows[0].tone).toBe('good');
  expect(createContent(at('10:15')).rows[0].tone).toBe('muted');
});

test('a failed refresh mutes good tones only', () => {
  const [onTime, cancelled] = createContent(at('10:05'), {}, 'failed').rows;
  expect([onTime.tone, cancelled.tone]).toEqual(['muted', 'bad']);
});

test('a stale response is not live', () => {
  expect(createContent(at('10:05'), { stale: true }).freshness.label).toBe('Not live');
});

test('the data time is in British time', () => {
  const generatedAt = '2027-07-01T23:30:00Z';
  expect(createContent(generatedAt, { generatedAt }).freshness.dataTime).toBe('00:30');
});

test('the data time becomes a date after twelve hours', () => {
  expect(createContent(at('22:05')).freshness.dataTime).toBe('12 Jan');
});

test.each([
  ['a live empty board', '10:05', { rows: [] }, 'No trains are due'],
  ['an old empty board', '10:30', { rows: [] }, 'Refresh for the next trains'],
  ['a stale empty board', '10:05', { rows: [], stale: true }, 'No live data. Try refreshing.'],
  ['a board whose rows have all expired', '11:00', {}, 'Refresh for the next trains'],
])('%s explains why it has no rows', (_board, time, overrides, expectedMessage) => {
  expect(createContent(at(time), overrides)).toMatchObject({ rows: [], emptyMessage: expectedMessage });
});

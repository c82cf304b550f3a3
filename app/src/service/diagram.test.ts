import { expect, test } from 'vitest';
import { point, service } from '../../../test/support/rail-answers';
import { lineRows, serviceRows } from './diagram';

const trainIn = (rows) => rows.flatMap(({ point, train }) => (train ? [point.name, train.isThere, train.words] : []));
const lineOf = (rows) => rows.map(({ above, below }) => `${above}/${below}`).join(' ');

test('a moving train is on the way to the point after its last report', () => {
  const rows = serviceRows(service());
  expect(trainIn(rows)).toEqual(['East Croydon', false, 'Between Purley and East Croydon']);
  expect(lineOf(rows)).toBe('none/spent spent/spent ahead/ahead ahead/none');
});

test('a train that has arrived stands at its point', () => {
  const rows = serviceRows(service({ lastReportedIndex: 2, lastReportedEvent: 'arrived' }));
  expect(trainIn(rows)).toEqual(['East Croydon', true, 'At East Croydon']);
  expect(lineOf(rows)).toBe('none/spent spent/spent spent/ahead ahead/none');
});

test('an unreported train is not drawn, and the line is inked only where it will run', () => {
  const callingPoints = [true, false, true, false, true].map((isCancelled) => point('10:00', 'Halt', { isCancelled }));
  const rows = serviceRows(service({ callingPoints, lastReportedIndex: null }));
  expect(trainIn(rows)).toEqual([]);
  expect(lineOf(rows)).toBe('none/spent spent/ahead ahead/ahead ahead/spent spent/none');
});

test.each([
  [{}, 'muted', 'On time'],
  [{ expected: '10:07', lateMinutes: 7 }, 'bad', 'Expected 10:07 · 7 min late'],
  [{ expected: 'Delayed', lateMinutes: null }, 'warning', 'Delayed'],
  [{ actual: '09:59', lateMinutes: -1 }, 'muted', 'Left 09:59'],
  [{ actual: 'No report', lateMinutes: null }, 'muted', 'No report'],
  [{ isCancelled: true }, 'bad', 'Cancelled'],
])('a point with %j is %s: "%s"', (changes, tone, words) => {
  const [row] = lineRows([point('10:00', 'Halt', changes), point('10:30', 'Terminus')], 0);
  expect(row.status).toEqual({ tone, words });
});

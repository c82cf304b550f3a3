import { stationTable } from '@train-times/data/stations';
import { expect, test } from 'vitest';
import { createWireStatus } from './status.fixtures.ts';
import { parseLineStatus } from './status.ts';

const NOW = '2027-01-12T10:00:00.000Z';
const CONTEXT = { now: Date.parse(NOW), stations: stationTable.stations };

const parseVictoria = (...lineStatuses) => parseLineStatus([{ id: 'victoria', lineStatuses }], CONTEXT)[0];

test.each([
  [0, 'minor'],
  [3, 'severe'],
  [9, 'minor'],
  [10, 'none'],
  [11, 'severe'],
  [20, 'notice'],
  [99, 'minor'],
])('severity %d has the impact %s', (severity, expected) => {
  expect(parseVictoria(createWireStatus(severity)).line.impact).toBe(expected);
});

test.each([10, 20])('severity %d is not an incident', (severity) => {
  expect(parseVictoria(createWireStatus(severity))).toMatchObject({ line: { incidentIds: [] }, report: null });
});

test('several statuses are sorted worst first', () => {
  const { line } = parseVictoria(createWireStatus(9), createWireStatus(11));
  expect(line).toMatchObject({ status: 'Part Closed, Minor Delays', impact: 'severe' });
});

test("a repeated reason is given once, without the line's name", () => {
  const reason = 'Victoria Line: A signal has failed. ';
  const { report } = parseVictoria(createWireStatus(9, { reason }), createWireStatus(6, { reason }));
  expect(report.incident.summary).toBe('A signal has failed.');
});

test('an incident affects the stops that TfL lists', () => {
  const disruption = { category: 'PlannedWork', affectedStops: [{ naptanId: '940GZZLUBXN' }] };
  const { report } = parseVictoria(createWireStatus(11, { disruption }));
  expect(report.incident).toMatchObject({ planned: true, stationIds: ['940GZZLUBXN'] });
});

test('an incident with no listed stops affects the whole line', () => {
  expect(parseVictoria(createWireStatus(6)).report.incident.stationIds).toHaveLength(16);
});

test('a start in the year 1 counts as unset', () => {
  const { report } = parseVictoria(createWireStatus(6, { validityPeriods: [{ fromDate: '0001-01-01T00:00:00Z' }] }));
  expect(report.incident.start).toBe(NOW);
});

test('a line with no valid status is omitted, not reported as good', () => {
  const json = [
    { id: 'central', lineStatuses: [] },
    { id: 'victoria', lineStatuses: [createWireStatus(10)] },
  ];
  expect(parseLineStatus(json, CONTEXT).map(({ line }) => line.id)).toEqual(['victoria']);
});

test.each([[[]], [{}], [null], [[{ id: 'victoria' }]]])('%j is rejected', (json) => {
  expect(() => parseLineStatus(json, CONTEXT)).toThrow();
});

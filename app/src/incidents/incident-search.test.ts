import { StationDirectory } from '@train-times/core/stations/station-directory';
import { stationTable } from '@train-times/data/stations';
import { expect, test } from 'vitest';
import { createMatcher } from './incident-search';

const STATIONS = new StationDirectory(stationTable);
const OPERATORS = [{ id: 'GR', name: 'London North Eastern Railway', incidentIds: ['1'] }];
const INCIDENT = {
  id: '1',
  title: 'Delays at Stevenage',
  summary: 'A signal has failed.',
  routes: ['Trains to Leeds/York'],
  operators: ['LNER'],
  stationIds: ['KGX'],
};

test.each([
  ['steve', true],
  ['SIGNAL lner', true],
  ['york', true],
  ['King’s Cross', true],
  ['kgx', true],
  ['London North Eastern Railway', true],
  ['venage', false],
  ['stevenage brighton', false],
])('the query "%s" matches: %s', (query, expected) => {
  expect(createMatcher(query, STATIONS, OPERATORS)(INCIDENT)).toBe(expected);
});

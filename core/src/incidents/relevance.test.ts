import { expect, test } from 'vitest';
import { currentIncidents, phaseOf, upcomingIncidents } from './relevance.ts';

const toIsoTime = (time) => time && `2027-01-12T${time}:00Z`;
const NOW = Date.parse(toIsoTime('10:00'));

const createIncident = (start, end = null, impact = 'minor') => ({
  start: toIsoTime(start),
  end: toIsoTime(end),
  impact,
});

test.each([
  ['10:01', null, 'upcoming'],
  ['10:00', null, 'current'],
  ['09:00', '10:00', 'current'],
  ['09:00', '09:59', 'over'],
])('at 10:00, an incident from %s to %s is %s', (start, end, expected) => {
  expect(phaseOf(createIncident(start, end), NOW)).toBe(expected);
});

test('current incidents are sorted worst first, then newest first', () => {
  const [older, newer, severe] = [
    createIncident('07:00'),
    createIncident('09:00'),
    createIncident('06:00', null, 'severe'),
  ];
  expect(currentIncidents([older, newer, severe, createIncident('11:00')], NOW)).toEqual([severe, newer, older]);
});

test('upcoming incidents are sorted by start', () => {
  const [later, sooner] = [createIncident('15:00', null, 'severe'), createIncident('11:00')];
  expect(upcomingIncidents([later, sooner, createIncident('09:00')], NOW)).toEqual([sooner, later]);
});

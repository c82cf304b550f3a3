import { describe, expect, test } from 'vitest';
import {
  createIncident,
  createLineStatus,
  createListAnswers,
  createOperatorStatus,
  TOMORROW_WORK,
} from '../../../test/support/incident-answers.ts';
import { at } from '../../../test/support/rail-answers.ts';
import { createSections, summariseDisruption } from './disruption.ts';

const NOW = Date.parse(at('10:05'));
const EAST_CROYDON = { id: 'ECR', type: 'rail', lines: [], interchanges: [] };
const BRIXTON = { id: '940GZZLUBXN', type: 'underground', lines: ['victoria'], interchanges: ['BRX'] };
const SEVERE_DELAYS = { status: 'Severe Delays', impact: 'severe' };
const MINOR_DELAYS = { status: 'Minor Delays', impact: 'minor' };

const createNetwork = (options) => createListAnswers(options)['/incidents/current'];
const getSummary = (options, station = EAST_CROYDON) => summariseDisruption(createNetwork(options), station, NOW);
const listStatuses = ({ statuses }) => statuses.map(({ subject, text }) => `${subject} ${text}`.trim());

function getSection(title, options, station = EAST_CROYDON) {
  const sections = createSections(createNetwork(options), station, ['Southern'], NOW);
  return sections.find((section) => section.title === title);
}

describe('the disruption count', () => {
  test('includes only current incidents at the station, and takes the worst tone', () => {
    const current = [
      createIncident('Minor', { stationIds: ['ECR'] }),
      createIncident('Severe', { stationIds: ['ECR'], impact: 'severe' }),
      createIncident('Tomorrow', { stationIds: ['ECR'], ...TOMORROW_WORK }),
      createIncident('Elsewhere', { stationIds: ['YRK'] }),
    ];
    expect(getSummary({ current })).toEqual({ text: '2 disruptions', tone: 'bad' });
  });

  test('is good news when a fresh feed lists nothing', () => {
    expect(getSummary({})).toEqual({ text: 'No disruption', tone: 'good' });
  });

  test.each(['stale', 'failed', 'off'])('is unknown when the incident feed is %s', (state) => {
    expect(getSummary({ feeds: { incidents: { state } } }).text).toBe('Disruption unknown');
  });

  test('depends on the line status feed at an Underground station', () => {
    expect(getSummary({ feeds: { lines: { state: 'failed' } } }, BRIXTON).text).toBe('Disruption unknown');
  });
});

describe('rail incidents', () => {
  const remoteIncidents = [createIncident('Flooding'), createIncident('Track renewal', { planned: true })];

  test('include those at an interchange', () => {
    const current = [...remoteIncidents, createIncident('Points failure', { stationIds: ['BRX'] })];
    const section = getSection('Rail incidents', { current }, BRIXTON);
    expect(section.summary.text).toBe('1 here, 1 elsewhere');
    expect(listStatuses(section)).toEqual(['Points failure']);
  });

  test('fall back to unplanned incidents elsewhere', () => {
    const section = getSection('Rail incidents', { current: remoteIncidents });
    expect(section.summary.text).toBe('None here, 1 elsewhere');
    expect(listStatuses(section)).toEqual(['Flooding']);
  });
});

describe('rail services', () => {
  test("list the station's operators, then disrupted ones", () => {
    const operators = [
      createOperatorStatus('c2c'),
      createOperatorStatus('Northern', SEVERE_DELAYS),
      createOperatorStatus('Southern'),
    ];
    const statuses = listStatuses(getSection('Rail services', { operators }));
    expect(statuses).toEqual(['Southern Good service', 'Northern Severe Delays']);
  });

  test('shorten a long status', () => {
    const operators = [createOperatorStatus('Southern', { status: 'An amended service is running', impact: 'minor' })];
    expect(listStatuses(getSection('Rail services', { operators }))).toEqual(['Southern Some disruption']);
  });
});

describe('Underground lines', () => {
  const goodLines = ['Bakerloo', 'Circle', 'District', 'Northern'].map((name) => createLineStatus(name));
  const lines = [
    ...goodLines,
    createLineStatus('Victoria', MINOR_DELAYS),
    createLineStatus('Central', SEVERE_DELAYS),
    createLineStatus('Jubilee', SEVERE_DELAYS),
  ];

  test('are grouped by severity, worst first', () => {
    const statuses = listStatuses(getSection('Underground', { lines }));
    expect(statuses).toEqual(['Central, Jubilee Severe delays', 'Victoria Minor delays', '4 lines Good service']);
  });

  test("put the station's own disrupted line first", () => {
    expect(getSection('Underground', { lines }, BRIXTON).statuses[0].lineIds).toEqual(['victoria']);
  });

  test('take one row when they all have the same status', () => {
    expect(listStatuses(getSection('Underground', { lines: goodLines }))).toEqual(['All lines Good service']);
  });

  test('are unavailable when their feed is stale', () => {
    const section = getSection('Underground', { lines, feeds: { lines: { state: 'stale' } } });
    expect(section).toMatchObject({ summary: { text: 'Unavailable' }, statuses: [] });
  });
});

test.each([EAST_CROYDON, BRIXTON])('a $type station gets at most seven statuses', (station) => {
  const names = [...'ABCDEFGH'];
  const network = createNetwork({
    current: names.map((name) => createIncident(name)),
    operators: names.map((name) => createOperatorStatus(name, MINOR_DELAYS)),
    lines: names.map((name) => createLineStatus(name, { status: name, impact: 'minor' })),
  });
  expect(createSections(network, station, [], NOW).flatMap(listStatuses)).toHaveLength(7);
});

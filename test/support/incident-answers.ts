// Constructed incident answers, for tests of the app alone. Times are on 12 January 2027.
import { at } from './rail-answers.ts';

const FRESH_ANSWER = { stale: false, generatedAt: at('10:05') };
const FRESH_FEED = { state: 'fresh', lastHeardAt: null };

export const TOMORROW_WORK = {
  planned: true,
  impact: 'notice',
  start: '2027-01-13T00:00:00.000Z',
  end: '2027-01-13T23:59:00.000Z',
};

/** An unplanned rail incident that started at 09:00. Its id is `title` in kebab case. */
export function createIncident(title, overrides = {}) {
  return {
    id: title.toLowerCase().replace(/\W+/g, '-'),
    kind: 'rail',
    title,
    summary: 'A signal has failed.',
    routes: [],
    start: at('09:00'),
    end: null,
    planned: false,
    severity: 'Disruption',
    impact: 'minor',
    pageUrl: null,
    mapUrl: null,
    operators: [],
    stationIds: [],
    ...overrides,
  };
}

export function createOperatorStatus(name, overrides = {}) {
  return { id: name.toLowerCase(), name, status: 'Good service', impact: 'none', incidentIds: [], ...overrides };
}

export function createLineStatus(name, overrides = {}) {
  return createOperatorStatus(name, { colour: '#000000', statuses: [], ...overrides });
}

/** The answers of both list endpoints, by path. */
export function createListAnswers({ current = [], upcoming = [], lines = [], operators = [], feeds = {} } = {}) {
  const stale = Object.values(feeds).some(({ state }) => state === 'stale' || state === 'failed');
  const allFeeds = { incidents: FRESH_FEED, lines: FRESH_FEED, operators: FRESH_FEED, ...feeds };
  return {
    '/incidents/current': { ...FRESH_ANSWER, stale, incidents: current, lines, operators, feeds: allFeeds },
    '/incidents/upcoming': { ...FRESH_ANSWER, incidents: upcoming },
  };
}

export function createDetailAnswer(incident) {
  return { ...FRESH_ANSWER, description: [], updatedAt: null, withdrawn: null, ...incident };
}

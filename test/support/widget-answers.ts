// Constructed responses of GET /widget, for tests of the app alone. Times are on 12 January 2027.
import { createWidgetBoard } from '@train-times/core/widgets/board';
import { createIncident, createLineStatus, createListAnswers, createOperatorStatus } from './incident-answers.ts';
import { at, CANCELLED, departure } from './rail-answers.ts';

const NETWORK = createListAnswers({
  current: [createIncident('Signal failure at Purley', { stationIds: ['ECR'] })],
  operators: [createOperatorStatus('Southern')],
  lines: [createLineStatus('Central', { status: 'Severe Delays', impact: 'severe' })],
})['/incidents/current'];

const DEPARTURES = {
  ECR: [
    departure('10:10', 'Brighton'),
    departure('10:12', 'Reigate', CANCELLED),
    departure('10:15', 'Bedford'),
    departure('10:20', 'Uckfield'),
    departure('10:25', 'Horsham'),
    departure('10:50', 'Cambridge'),
  ],
  VIC: [departure('10:30', 'Dover Priory')],
  KGX: [departure('10:30', 'Edinburgh')],
};

export function createWidgetAnswer(stationId, overrides = {}) {
  const now = Date.parse(at('10:05'));
  const station = { id: stationId, type: 'rail', lines: [], interchanges: [] };
  const board = createWidgetBoard({ station, departures: DEPARTURES[stationId], listedAt: now, network: NETWORK }, now);
  return { stale: false, generatedAt: at('10:05'), ...board, ...overrides };
}

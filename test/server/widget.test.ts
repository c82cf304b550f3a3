import { widgetBoard } from '@train-times/core/api/widget';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { expect, test } from 'vitest';
import { openDemo } from '../../dev/demo.fixtures.ts';
import { stoppedClock } from '../support/server.ts';

async function startDemo() {
  const clock = stoppedClock('2027-01-12T08:15:00Z');
  const demo = await openDemo({ clock, stream: false });
  return {
    ...demo,
    clock,
    getBoard: async (stationId) => widgetBoard.parse(await demo.get(`/widget?station=${stationId}`)),
    failFeeds: (...names) => names.forEach((name) => demo.feeds.faults.set(name, 'refuse')),
  };
}

test('lists the same services as GET /departures', async () => {
  const demo = await startDemo();
  const { rows } = await demo.getBoard('ecr');
  const { departures } = await demo.board('ECR');
  expect(rows.map(({ serviceId }) => serviceId)).toEqual(departures.slice(0, 30).map(({ serviceId }) => serviceId));
});

test('includes cancellations', async () => {
  const { rows } = await (await startDemo()).getBoard('ECR');
  expect(rows).toContainEqual(expect.objectContaining({ time: '08:26', destination: 'Reigate', status: 'Cancelled' }));
});

test('includes incidents, operators and Underground lines', async () => {
  const { sections } = await (await startDemo()).getBoard('ECR');
  const firstSubjects = sections.map(({ statuses }) => statuses[0].subject);
  expect(firstSubjects).toEqual(['Some trains to Reigate are cancelled', 'Southern', 'Central']);
});

test('serves an Underground station', async () => {
  const { rows } = await (await startDemo()).getBoard('940GZZLUOXC');
  expect(new Set(rows.map(({ lineId }) => lineId))).toEqual(new Set(['bakerloo', 'central', 'victoria']));
});

test('departures stay fresh when every incident feed fails', async () => {
  const demo = await startDemo();
  demo.failFeeds('RAIL_INCIDENTS', 'RAIL_STATUS', 'TFL');
  const board = await demo.getBoard('ECR');
  expect(board).toMatchObject({ stale: false, disruption: { text: 'Disruption unknown' } });
  expect(board.rows).toHaveLength(30);
});

test('a failed departures feed gives the cached board, marked stale', async () => {
  const demo = await startDemo();
  const { generatedAt } = await demo.getBoard('ECR');
  demo.failFeeds('RAIL_DEPARTURES');
  demo.clock.advance(5 * MINUTE_MS);
  expect(await demo.getBoard('ECR')).toMatchObject({ stale: true, generatedAt });
});

test('a failed departures feed with no cached board gives an error', async () => {
  const demo = await startDemo();
  demo.failFeeds('RAIL_DEPARTURES');
  expect((await demo.get('/widget?station=ECR')).error.code).toBe('unavailable');
});

test.each([
  ['/widget', 'malformed'],
  ['/widget?station=ZZZ', 'unknown_station'],
])('%s is rejected as %s', async (path, expectedCode) => {
  const demo = await startDemo();
  expect((await demo.get(path)).error.code).toBe(expectedCode);
});

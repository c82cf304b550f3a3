import { expect, test } from 'vitest';
import { startRailway, train } from './live-boards/darwin.fixtures.ts';

const startTestServer = () => startRailway([train({ VIC: 14, ECR: 30, BTN: 75 })]);
const fetchMetrics = async (server) => (await fetch(`${server.url}/metrics`)).text();

test('counts requests by route pattern and status, never by URL', async () => {
  const { server } = await startTestServer();
  for (const path of ['/departures?station=ECR', '/service/first', '/service/second', '/third']) await server.get(path);

  const counts = (await fetchMetrics(server)).match(/^http_request_duration_seconds_count.*/gm);
  expect(counts).toEqual([
    'http_request_duration_seconds_count{route="/departures",status="200"} 1',
    'http_request_duration_seconds_count{route="/service/:id",status="404"} 2',
    'http_request_duration_seconds_count{route="unmatched",status="404"} 1',
  ]);
});

test('reports a failing feed', async () => {
  const { server, feed } = await startTestServer();
  feed.answer = () => ({ status: 500 });
  await server.get('/departures?station=ECR');
  expect(await fetchMetrics(server)).toContain('feed_failing{feed="RAIL_DEPARTURES"} 1');
});

test('is not served through a proxy', async () => {
  const { server } = await startTestServer();
  expect((await server.get('/metrics', { 'x-forwarded-for': '192.0.2.1' })).status).toBe(404);
});

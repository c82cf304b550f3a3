import { place } from '@train-times/server/feeds/live-boards/wire.fixtures';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { testDatabaseUrl } from '../../../dev/demo.fixtures.ts';
import { startDatabaseProxy } from '../../support/database-proxy.ts';
import { startLoopbackFeed } from '../../support/loopback-feed.ts';
import { spawnProductionServer } from '../../support/production-server.ts';

const STATION_IDS = ['KGX', 'EUS', 'PAD', 'VIC', 'WAT', 'LBG', 'ECR', 'YRK', 'EDB', 'BHM'];
const SMALL_HEAP = { NODE_OPTIONS: '--max-old-space-size=256' };
const POLL_OPTIONS = { timeout: 30_000 };

const buildEmptyBoard = () => JSON.stringify({ generatedAt: new Date().toISOString(), ...place('KGX') });

async function fetchStatus(url, init) {
  const response = await fetch(url, init);
  await response.arrayBuffer();
  return response.status;
}

/** The production entry point, with every HTTP feed that it polls pointed at one loopback feed. */
async function startProcess(env = {}) {
  const feed = await startLoopbackFeed(buildEmptyBoard);
  onTestFinished(feed.close);
  const feedSettings = ['RAIL_DEPARTURES', 'RAIL_INCIDENTS', 'RAIL_STATUS', 'TFL'].flatMap((name) => [
    [`${name}_KEY`, 'key'],
    [`${name}_URL`, feed.url],
  ]);
  const databaseUrl = env.DATABASE_URL ?? (await testDatabaseUrl());
  const server = spawnProductionServer({ ...Object.fromEntries(feedSettings), ...env, DATABASE_URL: databaseUrl });
  return { feed, server, url: await server.waitForUrl() };
}

test('SIGTERM lets in-flight requests finish, then exits with status 0', async () => {
  const { feed, server, url } = await startProcess();
  const feedRelease = Promise.withResolvers();
  feed.answer = () => feedRelease.promise.then(buildEmptyBoard);
  const statuses = Promise.all(STATION_IDS.map((id) => fetchStatus(`${url}/departures?station=${id}`)));
  await expect.poll(() => feed.requests.length, POLL_OPTIONS).toBe(STATION_IDS.length);

  server.child.kill('SIGTERM');
  await expect.poll(() => server.output, POLL_OPTIONS).toContain('Stopping');
  feedRelease.resolve();

  expect(await statuses).toEqual(STATION_IDS.map(() => 200));
  expect(await server.exitCode).toBe(0);
});

test('SIGTERM under continuous load sends no error response', async () => {
  const { server, url } = await startProcess({ RATE_LIMIT_PER_MINUTE: '1000000' });
  const statuses = [];
  async function requestUntilDisconnected() {
    for (;;) statuses.push(await fetchStatus(`${url}/departures?station=KGX`));
  }
  const clients = Promise.allSettled(Array.from({ length: 32 }, requestUntilDisconnected));
  await expect.poll(() => statuses.length, POLL_OPTIONS).toBeGreaterThan(500);

  server.child.kill('SIGTERM');
  await clients;

  expect(new Set(statuses)).toEqual(new Set([200]));
  expect(await server.exitCode).toBe(0);
});

test.each([
  ['/departures?station=KGX', 200],
  ['/entitlement', 503],
])('%s responds %i while PostgreSQL is unreachable', async (path, expectedStatus) => {
  const request = { headers: { 'x-install-id': randomUUID() } };
  const proxy = await startDatabaseProxy(await testDatabaseUrl());
  onTestFinished(proxy.close);
  const { server, url } = await startProcess({ DATABASE_URL: proxy.url });
  await fetchStatus(`${url}/entitlement`, request);

  proxy.cut();
  await expect.poll(() => server.output, POLL_OPTIONS).toContain('Lost a connection to PostgreSQL');

  expect(await fetchStatus(url + path, request)).toBe(expectedStatus);
});

test.each([
  ['oversized', JSON.stringify({ purchaseToken: 'x'.repeat(100_000) }), 413],
  ['deeply nested', '['.repeat(30_000) + ']'.repeat(30_000), 400],
])('200 concurrent %s request bodies are refused within a 256 MB heap', async (_, body, expectedStatus) => {
  const { url } = await startProcess(SMALL_HEAP);
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-install-id': randomUUID() },
    body,
  };
  const statuses = await Promise.all(
    Array.from({ length: 200 }, () => fetchStatus(`${url}/entitlement/purchase`, request)),
  );
  expect(new Set(statuses)).toEqual(new Set([expectedStatus]));
});

test.each([
  [
    'a gzip bomb',
    () => ({ headers: { 'content-encoding': 'gzip' }, body: gzipSync(Buffer.alloc(300e6), { level: 1 }) }),
  ],
  ['deeply nested JSON', () => '['.repeat(2e6) + ']'.repeat(2e6)],
  ['a million JSON objects', () => `[${'{},'.repeat(1.3e6)}{}]`],
  ['deeply nested XML', () => `<Incidents>${'<PtIncident>'.repeat(1e6)}`],
  ['millions of XML elements', () => `<Incidents><PtIncident>${'<a/>'.repeat(3e6)}`],
])('a feed that sends %s is refused within a 256 MB heap', async (_, buildResponse) => {
  const { feed, url } = await startProcess(SMALL_HEAP);
  const response = buildResponse();
  feed.answer = () => response;
  for (const path of ['/departures?station=KGX', '/departures?station=940GZZLUOXC', '/incidents']) {
    expect(await fetchStatus(url + path), path).toBe(503);
  }
});

import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { registerRateLimit } from './rate-limit.ts';

function createStatusGetter() {
  const server = Fastify();
  registerRateLimit(server, 1);
  server.get('/default', () => 'ok').get('/own', { config: { rateLimit: { max: 2 } } }, () => 'ok');
  return async (path) => (await server.inject(path)).statusCode;
}

test('a route with its own limit is counted separately', async () => {
  const getStatus = createStatusGetter();
  const statuses = [];
  for (const path of ['/own', '/own', '/own', '/default']) statuses.push(await getStatus(path));
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('the count resets a minute after the first request, however many were refused', async () => {
  const now = vi.spyOn(performance, 'now').mockReturnValue(1000);
  onTestFinished(() => now.mockRestore());
  const getStatus = createStatusGetter();
  await getStatus('/default');
  now.mockReturnValue(60_000);
  expect(await getStatus('/default')).toBe(429);
  now.mockReturnValue(61_001);
  await expect.poll(() => getStatus('/default')).toBe(200);
});

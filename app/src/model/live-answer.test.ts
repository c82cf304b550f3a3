import { observable, runInAction } from 'mobx';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';
import { Api } from './api';
import { createRequest, LiveAnswer } from './live-answer';

const NOW = Date.parse('2027-01-12T10:00:00Z');
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const answerOf = (body, headers = {}) => ({ ok: true, headers: new Headers(headers), json: async () => body });

beforeEach(() => {
  vi.useFakeTimers({ now: NOW });
  return () => vi.useRealTimers();
});

function watch(fetch, path = () => '/board', schema = z.any()) {
  const api = new Api({ apiUrl: '', fetch, clock: Date });
  const live = new LiveAnswer(api, path, createRequest(schema));
  const stop = live.watch();
  onTestFinished(stop);
  return { api, live, stop };
}

test("a slow answer for the last station is never shown as this one's", async () => {
  const path = observable.box('/slow');
  const fetch = (url) => new Promise((resolve) => setTimeout(resolve, url === '/slow' ? 3000 : 100, answerOf({ url })));
  const { live } = watch(fetch, () => path.get());
  runInAction(() => path.set('/quick'));
  expect(live.answer).toBeNull();
  await pass(4000);
  expect(live.answer).toEqual({ url: '/quick' });
});

test('a failure keeps the last answer, and stands until a request succeeds', async () => {
  const fetch = vi.fn().mockResolvedValue(answerOf({ rows: 1 }));
  const { live } = watch(fetch);
  await pass();
  fetch.mockResolvedValueOnce(Response.json({}, { status: 503 }));
  await live.refresh();
  expect([live.answer, live.failure.status]).toEqual([{ rows: 1 }, 503]);

  const retry = live.refresh();
  expect(live.failure.status).toBe(503);
  await retry;
  expect(live.failure).toBeNull();
});

test('a body that fails the schema is a failure, and keeps the last answer', async () => {
  const fetch = vi
    .fn()
    .mockResolvedValueOnce(answerOf({ rows: 1 }))
    .mockResolvedValue(answerOf({ rows: 'many' }));
  const { live } = watch(fetch, undefined, z.object({ rows: z.number() }));
  await pass();
  await live.refresh();
  expect([live.answer, live.failure.status]).toEqual([{ rows: 1 }, null]);
});

test("an HTML 404 counts as no connection, not as the server's 404", async () => {
  const { live } = watch(async () => new Response('', { status: 404, headers: { 'Content-Type': 'text/html' } }));
  await pass();
  expect(live.failure.status).toBeNull();
});

test('a request that hangs fails after 12 seconds', async () => {
  const { live } = watch((_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  await pass(11_900);
  expect(live.failure).toBeNull();
  await pass(200);
  expect(live.failure.status).toBeNull();
});

test.each([-3_600_000, 90_000])("corrects a phone's clock that is out by %d ms", async (errorMs) => {
  const headers = { Date: new Date(NOW - errorMs - 4000).toUTCString(), Age: '4' };
  const { api } = watch(async () => answerOf({ generatedAt: '' }, headers));
  await pass();
  expect(Math.abs(api.clock.now() - (NOW - errorMs))).toBeLessThan(1000);
});

import { onTestFinished } from 'vitest';
import { NOON } from '../../server/src/feeds/tfl/arrivals.fixtures.ts';
import { startLoopbackFeed } from './loopback-feed.ts';
import { startServer, stoppedClock } from './server.ts';

export { arrival, stop } from '../../server/src/feeds/tfl/arrivals.fixtures.ts';

export const TFL_KEY = 'a-secret-tfl-key';

/**
 * The real server for one test, on a TfL stand-in that filters `rows` by stop or line, and serves `noticesResponse` as
 * the station notices.
 */
export async function startUnderground(rows, now = NOON, noticesResponse = '[]') {
  const feed = await startLoopbackFeed(({ url }) => {
    if (url.pathname.endsWith('/Disruption')) return noticesResponse;
    const id = url.pathname.split('/')[2];
    return JSON.stringify(rows.filter(({ naptanId, lineId }) => naptanId === id || lineId === id));
  });
  const clock = stoppedClock(now);
  const server = await startServer({ clock, env: { TFL_KEY, TFL_URL: feed.url } });
  onTestFinished(() => {
    feed.close();
    return server.close();
  });
  const body = async (path) => (await server.get(path)).body;
  return {
    feed,
    clock,
    server,
    board: (stopId, to = '') => body(`/departures?station=${stopId}&to=${to}`),
    service: (id) => body(`/service/${id}`),
  };
}

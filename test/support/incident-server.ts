import { onTestFinished } from 'vitest';
import { startIncidentFeeds } from './incident-feeds.ts';
import { startServer, stoppedClock } from './server.ts';

/** The real server for one test, with its clock stopped at `now`, on feeds that serve `bodies`. */
export async function startIncidentServer(bodies, now = '2027-01-12T10:00:00Z') {
  const feeds = await startIncidentFeeds(bodies);
  const clock = stoppedClock(now);
  const server = await startServer({ clock, env: feeds.env });
  onTestFinished(() => {
    feeds.close();
    return server.close();
  });
  return { feeds, clock, server, getBody: async (path = '/incidents') => (await server.get(path)).body };
}

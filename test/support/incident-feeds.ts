import { startLoopbackFeed } from './loopback-feed.ts';

const PATHS = { RAIL_INCIDENTS: '/incidents.xml', RAIL_STATUS: '/indicators.xml', TFL: '/tfl' };

/**
 * Serves `bodies`, by feed name, on loopback, and gives the settings that lead there. A feed with no body is off. A
 * body may be replaced at any time.
 */
export async function startIncidentFeeds(bodies) {
  const nameOf = ({ pathname }) => Object.keys(PATHS).find((name) => pathname.startsWith(PATHS[name]));
  const feed = await startLoopbackFeed(({ url }) => bodies[nameOf(url)]);
  const settings = Object.entries(PATHS).flatMap(([name, path]) => [
    [`${name}_KEY`, name in bodies ? `key-for-${name}` : ''],
    [`${name}_URL`, feed.url + path],
  ]);
  return {
    bodies,
    env: Object.fromEntries(settings),
    requestsTo: (name) => feed.requests.filter(({ url }) => nameOf(url) === name),
    close: feed.close,
  };
}

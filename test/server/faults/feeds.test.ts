import { FEED_NAMES } from '@train-times/server/settings';
import { describe, expect, test } from 'vitest';
import { openDemo } from '../../../dev/demo.fixtures.ts';
import { stoppedClock } from '../../support/server.ts';

/** Longer than any feed's refresh interval. */
const CACHE_EXPIRY_MS = 11 * 60_000;
const CACHED_PATHS = [
  '/departures?station=ECR',
  '/positions?station=ECR',
  '/departures?station=940GZZLUOXC',
  '/incidents',
  '/widget?station=ECR',
];
const UNCACHED_PATHS = ['/departures?station=YRK', '/positions?station=EDB', '/departures?station=940GZZLUBZP'];
const FAULTS = ['hang', 'refuse', 'throttle', 'truncate', 'nonsense'];

/** Returns "fresh", "stale" or the error status for each path. */
function fetchStates(demo, paths) {
  return Promise.all(
    paths.map(async (path) => {
      const response = await fetch(demo.url + path);
      if (!response.ok) return response.status;
      return (await response.json()).stale ? 'stale' : 'fresh';
    }),
  );
}

describe.each([
  ['Marketplace JSON', {}],
  ['SOAP', { RAIL_DEPARTURES_KEY: '', RAIL_SERVICE_KEY: '' }],
])('with boards over %s', (_, env) => {
  test.each(FAULTS)('responses go stale or 503 during a "%s" fault on every feed, then recover', async (fault) => {
    const clock = stoppedClock('2027-01-12T08:00Z');
    const demo = await openDemo({ clock, stream: false, env });
    await fetchStates(demo, CACHED_PATHS);

    for (const name of FEED_NAMES) demo.feeds.faults.set(name, fault);
    clock.advance(CACHE_EXPIRY_MS);
    expect(await fetchStates(demo, [...CACHED_PATHS, ...UNCACHED_PATHS])).toEqual([
      ...CACHED_PATHS.map(() => 'stale'),
      ...UNCACHED_PATHS.map(() => 503),
    ]);

    demo.feeds.faults.clear();
    clock.advance(CACHE_EXPIRY_MS);
    await expect
      .poll(() => fetchStates(demo, CACHED_PATHS), { timeout: 30_000 })
      .toEqual(CACHED_PATHS.map(() => 'fresh'));
  });
});

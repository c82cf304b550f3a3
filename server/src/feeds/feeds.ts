import type { FeedHealth } from '@train-times/core/api/health';
import type { Clock } from '@train-times/core/time/instant';
import type { Logger } from 'pino';
import { FEED_NAMES, type FeedName, type Settings } from '../settings.ts';
import { Feed } from './feed.ts';

/** A feed with no key is null, so nothing can contact it. */
export type Feeds = Readonly<Record<FeedName, Feed | null>>;

export const FEED_OFF: FeedHealth = { state: 'off', ageSeconds: null, problem: null };

/** Overrides of the default limit. The incidents file is about 2 MB on an ordinary day. */
const MAX_RESPONSE_BYTES: Partial<Record<FeedName, number>> = { RAIL_INCIDENTS: 16 * 1024 * 1024 };

export function openFeeds(settings: Settings['feeds'], clock: Clock, log: Logger): Feeds {
  const open = (name: FeedName) =>
    settings[name] && new Feed(settings[name], clock, log.child({ feed: name }), MAX_RESPONSE_BYTES[name]);
  return Object.fromEntries(FEED_NAMES.map((name) => [name, open(name)])) as Feeds;
}

export function logDisabledFeeds(health: Record<string, FeedHealth>, log: Logger): void {
  const names = Object.keys(health).filter((name) => health[name]!.state === 'off');
  if (names.length > 0) log.info(`These feeds have no key and are off: ${names.join(', ')}`);
}

export function healthOf(feeds: Feeds): Record<string, FeedHealth> {
  return Object.fromEntries(FEED_NAMES.map((name) => [name, feeds[name]?.health() ?? FEED_OFF]));
}

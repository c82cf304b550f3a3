import { HOUR_MS, MINUTE_MS, toIso, type Clock, type Instant } from '@train-times/core/time/instant';
import { Readable } from 'node:stream';
import { FeedUnavailable } from '../feed-unavailable.ts';
import type { Feed } from '../feed.ts';
import { webUrl } from '../rich-text.ts';
import type { PushPortFeed } from './feed.ts';
import { readText } from './files.ts';

/** The Marketplace answers quick repeats with 429. */
const ASK_EVERY_MS = MINUTE_MS;
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** The reply's field names are not published, so this takes the first web address in it. */
function addressIn(reply: string): string {
  const quoted = /"https?:[^"]+"/.exec(reply)?.[0];
  const address = webUrl(quoted ? (JSON.parse(quoted) as string) : reply);
  if (!address) throw new FeedUnavailable('the feed named no snapshot');
  return address;
}

export async function* downloadSnapshot(url: string, signal: AbortSignal): AsyncGenerator<string> {
  const response = await fetch(url, {
    signal: AbortSignal.any([signal, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)]),
  });
  if (!response.ok || !response.body) throw new FeedUnavailable(`the snapshot's host answered HTTP ${response.status}`);
  yield* readText(Readable.fromWeb(response.body));
}

/** Returns the download URL of the snapshot for the UTC hour that contains `time`. */
export function requestSnapshotUrl(feed: Feed, time: Instant): Promise<string> {
  const body = JSON.stringify({ date: toIso(time).slice(0, 10), hour: toIso(time).slice(11, 13) });
  const headers = { 'x-apikey': feed.key, 'content-type': 'application/json' };
  return feed.request({ headers, body }, addressIn);
}

/** Darwin takes a snapshot each hour. This gives the present hour's until it has been read to the end, and then waits. */
export function hourlySnapshots(feed: Feed, clock: Clock): PushPortFeed['snapshot'] {
  let askedAt: Instant = 0;
  let hourRead: Instant = 0;

  async function* read(hour: Instant, signal: AbortSignal) {
    yield* downloadSnapshot(await requestSnapshotUrl(feed, hour), signal);
    hourRead = hour;
  }

  return (signal) => {
    const now = clock.now();
    const hour = now - (now % HOUR_MS);
    if (hour === hourRead || now - askedAt < ASK_EVERY_MS) return Promise.resolve(null);
    askedAt = now;
    return Promise.resolve(read(hour, signal));
  };
}

import { HOUR_MS, SECOND_MS, toIso, type Clock } from '@train-times/core/time/instant';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';
import type { Feed } from '../feeds/feed.ts';
import { readSentAt } from '../feeds/push-port/read-updates.ts';
import { downloadSnapshot, requestSnapshotUrl } from '../feeds/push-port/snapshots.ts';
import { streamXml } from '../feeds/push-port/xml.ts';

const DOWNLOAD_TIMEOUT_MS = 20 * SECOND_MS;

/** Downloads a snapshot only as far as its first element. */
export async function checkSnapshot(feed: Feed, clock: Clock): Promise<string> {
  // The current hour's snapshot may not exist yet.
  const url = await requestSnapshotUrl(feed, clock.now() - HOUR_MS);
  try {
    await using elements = streamXml(downloadSnapshot(url, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)));
    const { value: root } = await elements.next();
    return `a snapshot taken at ${toIso(readSentAt(root))}`;
  } catch (error) {
    // The URL is signed, so neither it nor an error that may quote it is printed.
    const reason = error instanceof FeedUnavailable ? error.message : 'the snapshot could not be downloaded and parsed';
    throw new Error(`${reason}: check access to ${new URL(url).host}`, { cause: error });
  }
}

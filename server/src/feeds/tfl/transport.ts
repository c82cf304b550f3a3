import { MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import { parseFeedJson } from '../feed-json.ts';
import { FeedUnavailable } from '../feed-unavailable.ts';
import type { Feed, FeedRequest } from '../feed.ts';

/** TfL allows a key 500. Stopping short costs a few stale boards, where being throttled would cost them all. */
const MOST_CALLS_A_MINUTE = 480;

/** TfL answers a wrong key with 429 too, so only the body tells whether waiting will help. */
function explainRefusal(status: number, body: string): string | null {
  if (status !== 429) return null;
  return /invalid app_key/i.test(body) ? 'TfL does not accept TFL_KEY' : 'TfL is limiting the rate of calls';
}

/** The way to TfL's Unified API. All callers share one, since they share the key's allowance. */
export class TflTransport {
  private readonly feed: Feed;
  private readonly clock: Clock;
  private spent = { minute: 0, calls: 0 };

  constructor(feed: Feed, clock: Clock) {
    this.feed = feed;
    this.clock = clock;
  }

  /** Any failure, `read`'s included, is thrown as `FeedUnavailable`. */
  async get<T>({ path, query }: Pick<FeedRequest, 'path' | 'query'>, read: (json: unknown) => T): Promise<T> {
    this.spendCall();
    const request = { path, query: { ...query, app_key: this.feed.key }, explainRefusal };
    return this.feed.request(request, (text) => read(parseFeedJson(text)));
  }

  private spendCall(): void {
    const minute = Math.floor(this.clock.now() / MINUTE_MS);
    if (minute !== this.spent.minute) this.spent = { minute, calls: 0 };
    if (++this.spent.calls > MOST_CALLS_A_MINUTE) throw new FeedUnavailable("this minute's calls to TfL are used up");
  }
}

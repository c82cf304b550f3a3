import type { FeedHealth } from '@train-times/core/api/health';
import { SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import type { Logger } from 'pino';
import type { FeedSettings } from '../settings.ts';
import { FeedUnavailable } from './feed-unavailable.ts';

export const FEED_TIMEOUT_MS = 8 * SECOND_MS;
export const NO_ANSWER_IN_TIME = 'the feed did not answer in time';
/** Parsed JSON can take 30 times the memory of its text. */
const DEFAULT_MAX_RESPONSE_BYTES = 4 * 1024 * 1024;
// The Marketplace refuses some libraries' default agents, even with a good key.
const USER_AGENT = 'TrainTimes/1.0';

export interface FeedRequest {
  /** Follows the feed's URL. Encode any part that came from outside. */
  readonly path?: string;
  readonly query?: Readonly<Record<string, string | number>>;
  readonly headers?: Readonly<Record<string, string>>;
  /** Makes the request a POST. */
  readonly body?: string;
  /** A status that a healthy feed may give to this request, and that so says nothing of its state. */
  readonly ordinaryStatus?: number;
  /** Words of our own for a refusal that its status does not explain. Never quote the body: it may hold the key. */
  readonly explainRefusal?: (status: number, body: string) => string | null;
}

async function readText(response: Response, maxBytes = DEFAULT_MAX_RESPONSE_BYTES): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new FeedUnavailable("the feed's answer was too large");
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

async function refusalOf(response: Response, { explainRefusal }: FeedRequest): Promise<FeedUnavailable> {
  const { status } = response;
  if (!explainRefusal) await response.body?.cancel();
  const reason = explainRefusal?.(status, await readText(response));
  return new FeedUnavailable(reason ?? `the feed answered HTTP ${status}`, status);
}

// The cause is dropped, because errors from fetch and from parsers quote addresses, headers and bodies.
function explain(error: unknown, otherwise: string): FeedUnavailable {
  return error instanceof FeedUnavailable ? error : new FeedUnavailable(otherwise);
}

/** The way to one HTTP feed, and a record of how it has been answering. */
export class Feed {
  readonly key: string;
  readonly url: string;
  private readonly clock: Clock;
  private readonly log: Logger;
  private readonly maxResponseBytes: number;
  private answeredAt: Instant | null = null;
  private problem: string | null = null;

  constructor({ key, url }: FeedSettings, clock: Clock, log: Logger, maxResponseBytes = DEFAULT_MAX_RESPONSE_BYTES) {
    this.maxResponseBytes = maxResponseBytes;
    this.key = key;
    this.url = url;
    this.clock = clock;
    this.log = log;
  }

  /** Any failure, `parse`'s included, is thrown as `FeedUnavailable`. */
  async request<T>(request: FeedRequest, parse: (text: string) => T | Promise<T>): Promise<T> {
    try {
      const value = await parse(await this.download(request));
      this.answeredAt = this.clock.now();
      this.note(null);
      return value;
    } catch (error) {
      const failure = explain(error, "the feed's answer could not be read");
      // Until the feed has answered once, "not found" is more likely a wrong URL.
      const isUnknown = failure.isUnknownToFeed && this.answeredAt !== null;
      if (!isUnknown && failure.status !== request.ordinaryStatus) this.note(failure.message);
      throw failure;
    }
  }

  health(): FeedHealth {
    const { answeredAt, problem } = this;
    const ageSeconds = answeredAt === null ? null : Math.round((this.clock.now() - answeredAt) / SECOND_MS);
    if (problem) return { state: 'failing', ageSeconds, problem };
    return { state: answeredAt === null ? 'waiting' : 'ok', ageSeconds, problem };
  }

  private async download(request: FeedRequest): Promise<string> {
    const { path, query = {}, headers, body } = request;
    const url = new URL(this.url);
    if (path) url.pathname = url.pathname.replace(/\/$/, '') + path;
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
    const signal = AbortSignal.timeout(FEED_TIMEOUT_MS);
    try {
      const method = body === undefined ? 'GET' : 'POST';
      const named = { 'user-agent': USER_AGENT, ...headers };
      // Following a redirect would hand the key to another host.
      const response = await fetch(url, { method, headers: named, body, signal, redirect: 'manual' });
      if (!response.ok) throw await refusalOf(response, request);
      return await readText(response, this.maxResponseBytes);
    } catch (error) {
      throw explain(error, signal.aborted ? NO_ANSWER_IN_TIME : 'the connection to the feed failed');
    }
  }

  /** Logs changes only, so that an outage is two lines however busy the server is. */
  private note(problem: string | null): void {
    if (problem === this.problem) return;
    this.problem = problem;
    if (problem) this.log.warn({ problem }, 'A feed is failing');
    else this.log.info('A feed has recovered');
  }
}

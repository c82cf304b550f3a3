import { QueryClient } from '@tanstack/query-core';
import { GENERATED_AT_HEADER } from '@train-times/core/api/common';
import { SECOND_MS } from '@train-times/core/time/instant';
import type { ZodType } from 'zod';
import type { Services } from '../platform/services';
import { ServerClock } from './server-clock';

/** Longer than the server waits for a feed, so that its stale answer has time to arrive. */
const TIMEOUT_MS = 12 * SECOND_MS;

export class ApiFailure extends Error {
  /** The HTTP status, or null if no readable answer came. */
  readonly status: number | null;

  constructor(status: number | null) {
    super(status === null ? 'The server could not be reached' : `The server answered ${status}`);
    this.status = status;
  }
}

/** A path with a query string. Parameters that are null are left out. */
export function apiPath(path: string, query: Record<string, string | null>): string {
  const given = Object.entries(query).filter((entry): entry is [string, string] => entry[1] !== null);
  return `${path}?${new URLSearchParams(given).toString()}`;
}

/** The server sends only JSON, so an HTML error comes from a captive portal or proxy and its status means nothing. */
const isHtml = ({ headers }: Response) => headers.get('Content-Type')?.startsWith('text/html') === true;

type Connection = Pick<Services, 'apiUrl' | 'fetch' | 'clock'>;

/** The app's one way to the server. */
export class Api {
  readonly clock: ServerClock;
  /** Recent answers by path, shared between screens. */
  readonly answers = new QueryClient();
  private readonly connection: Connection;

  constructor(connection: Connection) {
    this.connection = connection;
    this.clock = new ServerClock(connection.clock);
  }

  /** As `request`, and also rejects a body that does not match `schema`. */
  async requestValid<Answer>(path: string, schema: ZodType<Answer>, init?: RequestInit): Promise<Answer> {
    const result = schema.safeParse(await this.request(path, init));
    if (!result.success) throw new ApiFailure(null);
    return result.data;
  }

  /** Rejects with an `ApiFailure`. */
  async request<Answer>(path: string, init: RequestInit = {}): Promise<Answer> {
    const { apiUrl, fetch, clock } = this.connection;
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    const askedAt = clock.now();
    try {
      const response = await fetch(apiUrl + path, { ...init, signal: abort.signal });
      if (!response.ok) throw new ApiFailure(isHtml(response) ? null : response.status);
      const answer = (await response.json()) as Answer & object;
      if (!('generatedAt' in answer)) return answer;
      // Only feed answers set the clock: the others may have sat in a cache for hours.
      this.clock.learn(response.headers, clock.now() - askedAt);
      // An unchanged answer is not sent again, so its body keeps the time at which it was first sent.
      return { ...answer, generatedAt: response.headers.get(GENERATED_AT_HEADER) ?? answer.generatedAt };
    } catch (error) {
      throw error instanceof ApiFailure ? error : new ApiFailure(null);
    } finally {
      clearTimeout(timer);
    }
  }
}

import { QueryObserver, skipToken, type QueryObserverOptions } from '@tanstack/query-core';
import { SECOND_MS } from '@train-times/core/time/instant';
import { createAtom, reaction } from 'mobx';
import type { ZodType } from 'zod';
import type { Api, ApiFailure } from './api';

export const REFRESH_MS = 30 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;

/** Fetches a path. Knowing the answer that is `held`, it may ask only for what has changed. */
type Request<Answer> = (api: Api, path: string, held: Answer | undefined) => Promise<Answer>;

/** A `Request` that downloads the whole answer and validates it against `schema`. */
export function createRequest<Answer>(schema: ZodType<Answer>): Request<Answer> {
  return (api, path) => api.requestValid(path, schema);
}

/**
 * The server's answer for a path, as observable state. The path may depend on other observables; answers are kept by
 * path, so a slow one for the last station is never taken for this one's.
 */
export class LiveAnswer<Answer> {
  private readonly api: Api;
  private readonly path: () => string | null;
  private readonly request: Request<Answer>;
  private readonly news = createAtom('LiveAnswer');
  private lastFailure: ApiFailure | null = null;

  constructor(api: Api, path: () => string | null, request: Request<Answer>) {
    this.api = api;
    this.path = path;
    this.request = request;
  }

  /** The last good answer, even if a later request has failed. */
  get answer(): Answer | null {
    return this.state?.data ?? null;
  }

  /** Why the latest request failed. It stands until one succeeds, so that a message does not flicker on each retry. */
  get failure(): ApiFailure | null {
    const state = this.state;
    if (!state || state.errorUpdateCount === 0 || state.status === 'success') return null;
    return state.error ?? this.lastFailure;
  }

  /** Fetches now and every 30 seconds, sooner after a failure, until the returned function is called. */
  watch(): () => void {
    const observer = new QueryObserver(this.api.answers, this.options(this.path()));
    const stopFollowing = reaction(this.path, (path) => observer.setOptions(this.options(path)));
    const unsubscribe = observer.subscribe(({ error }) => {
      this.lastFailure = error ?? this.lastFailure;
      this.news.reportChanged();
    });
    this.news.reportChanged();
    return () => {
      stopFollowing();
      unsubscribe();
    };
  }

  refresh(): Promise<void> {
    return this.api.answers.refetchQueries({ queryKey: [this.path()] });
  }

  private get state() {
    this.news.reportObserved();
    return this.api.answers.getQueryState<Answer, ApiFailure>([this.path()]);
  }

  private options(path: string | null): QueryObserverOptions<Answer, ApiFailure> {
    return {
      queryKey: [path],
      queryFn: path === null ? skipToken : () => this.request(this.api, path, this.api.answers.getQueryData([path])),
      refetchInterval: ({ state }) => (state.error?.status === null ? RETRY_MS : REFRESH_MS),
      staleTime: RETRY_MS,
      retry: false,
      networkMode: 'always',
      notifyOnChangeProps: ['data', 'error'],
    };
  }
}

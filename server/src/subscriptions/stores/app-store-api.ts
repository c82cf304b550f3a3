import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import type { AppStoreSettings } from '../settings.ts';

interface Endpoint {
  readonly environment: Environment;
  readonly url: string;
  readonly timeoutMs: number;
}

type LibraryResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

/** Apple's client, with the timeout and the configurable URL that it lacks. */
export class AppStoreApi extends AppStoreServerAPIClient {
  private readonly endpoint: Endpoint;

  constructor({ privateKey, keyId, issuerId, bundleId }: AppStoreSettings, endpoint: Endpoint) {
    super(privateKey, keyId, issuerId, bundleId, endpoint.environment);
    this.endpoint = endpoint;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): LibraryResponse {
    const url = `${this.endpoint.url.replace(/\/$/, '')}${path}?${query.toString()}`;
    const signal = AbortSignal.timeout(this.endpoint.timeoutMs);
    // The library declares node-fetch's Response, but reads only `ok`, `status` and `json()`.
    return fetch(url, { method, body, headers, signal }) as unknown as LibraryResponse;
  }
}

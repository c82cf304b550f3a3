import { JWT } from 'google-auth-library';
import type { ServiceAccount } from './credential-files.ts';

interface GoogleApi {
  readonly url: string;
  readonly scope: string;
  readonly timeoutMs: number;
}

/** Creates a client that authorises requests to one API as `account`. It does not retry. */
export function createGoogleAuthClient(account: ServiceAccount, { url, scope, timeoutMs }: GoogleApi): JWT {
  const client = new JWT({
    email: account.email,
    key: account.privateKey,
    scopes: scope,
    transporterOptions: { timeout: timeoutMs, retryConfig: { retry: 0 } },
  });
  // The library ignores the key file's `token_uri`. Its only request outside the API is the token exchange.
  const apiOrigin = new URL(url).origin;
  client.transporter.interceptors.request.add({
    resolved: (request) =>
      Promise.resolve(request.url.origin === apiOrigin ? request : { ...request, url: new URL(account.tokenUrl) }),
  });
  return client;
}

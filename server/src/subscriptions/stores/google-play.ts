import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { gaxios } from 'google-auth-library';
import * as z from 'zod';
import { createGoogleAuthClient } from '../../credentials/google-auth-client.ts';
import { PurchaseRefusedError, StoreUnavailableError } from '../errors.ts';
import type { GooglePlaySettings } from '../settings.ts';
import { GooglePlayNotifications } from './google-play-notifications.ts';
import { parseSubscriptionStatus } from './google-play-status.ts';
import type { PurchaseKey, PurchaseStatus, StoreClient, StoreNotification } from './store-client.ts';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A token becomes a URL path segment: printable ASCII, of bounded length, and not "." or "..". */
const TOKEN_PATTERN = /^(?!\.+$)[!-~]{1,2000}$/;

const apiErrorBody = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

const createKey = (externalId: string): PurchaseKey => ({ store: 'google', environment: 'production', externalId });

/** Distinguishes a verdict on the token from a 400 or 404 caused by our credentials, our package name or a proxy. */
function isUnknownTokenError(error: unknown): boolean {
  if (!(error instanceof gaxios.GaxiosError)) return false;
  if (error.status === 410) return true;
  if (error.status !== 400 && error.status !== 404) return false;
  const body = apiErrorBody.safeParse(error.response?.data);
  return body.success && body.data.error.errors.every(({ reason }) => reason !== 'applicationNotFound');
}

function toUnavailableError(error: unknown): StoreUnavailableError {
  return new StoreUnavailableError('google', error instanceof gaxios.GaxiosError ? error.status : undefined);
}

export class GooglePlayClient implements StoreClient {
  private readonly packageName: string;
  private readonly purchases: androidpublisher_v3.Resource$Purchases;
  private readonly notifications: GooglePlayNotifications;

  constructor(settings: GooglePlaySettings, timeoutMs: number) {
    const auth = createGoogleAuthClient(settings.account, { url: settings.url, scope: SCOPE, timeoutMs });
    this.packageName = settings.packageName;
    this.purchases = androidpublisher({ version: 'v3', auth, rootUrl: settings.url }).purchases;
    this.notifications = new GooglePlayNotifications(settings, timeoutMs);
  }

  identifyPurchase(purchaseToken: string): Promise<PurchaseKey> {
    return TOKEN_PATTERN.test(purchaseToken)
      ? Promise.resolve(createKey(purchaseToken))
      : Promise.reject(new PurchaseRefusedError('purchaseToken is not a Google Play purchase token'));
  }

  async fetchStatus({ externalId }: PurchaseKey): Promise<PurchaseStatus | null> {
    try {
      const response = await this.purchases.subscriptionsv2.get({ packageName: this.packageName, token: externalId });
      return parseSubscriptionStatus(response.data);
    } catch (error) {
      if (isUnknownTokenError(error)) return null;
      throw toUnavailableError(error);
    }
  }

  async verifyNotification(notification: StoreNotification): Promise<PurchaseKey | null> {
    const purchaseToken = await this.notifications.readPurchaseToken(notification);
    return purchaseToken ? createKey(purchaseToken) : null;
  }

  async acknowledgePurchase({ externalId }: PurchaseKey, productId: string): Promise<void> {
    const request = { packageName: this.packageName, subscriptionId: productId, token: externalId, requestBody: {} };
    await this.purchases.subscriptions.acknowledge(request).catch((error: unknown) => {
      throw toUnavailableError(error);
    });
  }
}

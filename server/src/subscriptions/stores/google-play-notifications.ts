import { gaxios, OAuth2Client } from 'google-auth-library';
import * as z from 'zod';
import { NotificationRefusedError, StoreUnavailableError } from '../errors.ts';
import type { GooglePlaySettings } from '../settings.ts';
import type { StoreNotification } from './store-client.ts';

const purchaseEvent = z.object({ purchaseToken: z.string() });

const developerNotification = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEvent.optional(),
  voidedPurchaseNotification: purchaseEvent.optional(),
});

function decodeNotification(base64: string) {
  try {
    return developerNotification.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
  } catch {
    // Pub/Sub redelivers after any error status, and an undecodable message would never succeed.
    return null;
  }
}

/** Reads real-time developer notifications that arrive as authenticated Pub/Sub pushes. */
export class GooglePlayNotifications {
  private readonly settings: GooglePlaySettings;
  private readonly verifier: OAuth2Client;

  constructor(settings: GooglePlaySettings, timeoutMs: number) {
    this.settings = settings;
    this.verifier = new OAuth2Client({
      endpoints: { oauth2FederatedSignonPemCertsUrl: settings.certificatesUrl },
      transporterOptions: { timeout: timeoutMs, retryConfig: { retry: 0 } },
    });
  }

  /** Returns null for a test notification, or for one about another app. */
  async readPurchaseToken({ payload, authorization }: StoreNotification): Promise<string | null> {
    await this.authenticatePush(authorization);
    const notification = decodeNotification(payload);
    if (notification?.packageName !== this.settings.packageName) return null;
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken ?? null;
  }

  private async authenticatePush(authorization = ''): Promise<void> {
    const idToken = /^Bearer (\S+)$/.exec(authorization)?.[1];
    if (!idToken) throw new NotificationRefusedError();

    const { pushAudience, pushEmail } = this.settings;
    const ticket = await this.verifier.verifyIdToken({ idToken, audience: pushAudience }).catch((error: unknown) => {
      const isNetworkError = error instanceof gaxios.GaxiosError;
      throw isNetworkError ? new StoreUnavailableError('google', error.status) : new NotificationRefusedError();
    });
    // Any Google account can obtain a token for any audience, so the email is what identifies the sender.
    const claims = ticket.getPayload();
    if (claims?.email !== pushEmail || !claims.email_verified) throw new NotificationRefusedError();
  }
}

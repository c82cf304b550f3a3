import { randomUUID } from 'node:crypto';
import type { Clock } from '@train-times/core/time/instant';
import type { FastifyInstance } from 'fastify';
import { APP_ID, type SubscriptionState } from './catalogue.ts';
import { createCertificateChain } from './certificate-chain.ts';
import { exportPem, generateEcKeyPair, verifyJwt } from './jwt.ts';
import { GRACE_PERIOD_MS, type Ledger, type Subscription } from './ledger.ts';
import type { NotificationRequest, StoreStandIn, WriteCredential } from './store-stand-in.ts';

const APP_APPLE_ID = 1234567890;
const ISSUER_ID = 'sandbox-issuer';
const TRANSACTION_NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

/** A pending purchase has no transaction, so the API has no status for it. */
const WIRE_STATES: Record<SubscriptionState, { status?: number; notificationType?: string }> = {
  pending: {},
  active: { status: 1, notificationType: 'DID_RENEW' },
  cancelled: { status: 1, notificationType: 'DID_CHANGE_RENEWAL_STATUS' },
  expired: { status: 2, notificationType: 'EXPIRED' },
  onHold: { status: 3, notificationType: 'GRACE_PERIOD_EXPIRED' },
  grace: { status: 4, notificationType: 'DID_FAIL_TO_RENEW' },
  refunded: { status: 5, notificationType: 'REFUND' },
};

interface StatusRequest {
  Params: Pick<Subscription, 'environment' | 'id'>;
}

/** StoreKit's signed transactions, the App Store Server API's status endpoint, and version 2 notifications. */
export class AppStoreStandIn implements StoreStandIn {
  readonly chain = createCertificateChain();
  private readonly apiKey = generateEcKeyPair();
  private readonly ledger: Ledger;
  private readonly clock: Clock;

  constructor(ledger: Ledger, clock: Clock) {
    this.ledger = ledger;
    this.clock = clock;
  }

  registerRoutes(routes: FastifyInstance): void {
    routes.get<StatusRequest>('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
      const claims = verifyJwt(headers.authorization?.replace('Bearer ', '') ?? '', this.apiKey.publicKey);
      if (claims?.iss !== ISSUER_ID || claims.bid !== APP_ID) return reply.code(401).send('Unauthenticated');

      const [subscription] = await this.ledger.findSubscriptions({ store: 'apple', appId: APP_ID, ...params });
      if (!subscription || subscription.state === 'pending') return reply.code(404).send(TRANSACTION_NOT_FOUND);
      const lastTransactions = [{ originalTransactionId: subscription.id, ...this.createSignedStatus(subscription) }];
      return { ...describeApp(subscription), data: [{ subscriptionGroupIdentifier: '1', lastTransactions }] };
    });
  }

  createSettings(url: string, writeCredential: WriteCredential): Record<string, string> {
    return {
      APP_STORE_KEY_FILE: writeCredential('app-store.p8', exportPem(this.apiKey.privateKey)),
      APP_STORE_KEY_ID: 'SANDBOXKEY',
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_APPLE_ID: String(APP_APPLE_ID),
      APP_STORE_ROOT_CERTIFICATE_FILE: writeCredential('root.cer', this.chain.rootCertificate.raw),
      APP_STORE_URL: `${url}/Production`,
      APP_STORE_SANDBOX_URL: `${url}/Sandbox`,
    };
  }

  createPurchaseToken({ id, appId, productId, state, expiresAt, environment }: Subscription): string {
    return this.chain.signPayload({
      transactionId: id,
      originalTransactionId: id,
      bundleId: appId,
      productId,
      type: 'Auto-Renewable Subscription',
      expiresDate: expiresAt,
      environment,
      signedDate: this.clock.now(),
      ...(state === 'refunded' && { revocationDate: this.clock.now(), revocationReason: 0 }),
    });
  }

  createNotification(subscription: Subscription): NotificationRequest {
    const signedPayload = this.chain.signPayload({
      notificationType: WIRE_STATES[subscription.state].notificationType,
      notificationUUID: randomUUID(),
      version: '2.0',
      signedDate: this.clock.now(),
      data: { ...describeApp(subscription), ...this.createSignedStatus(subscription) },
    });
    return { headers: {}, body: { signedPayload } };
  }

  private createSignedStatus(subscription: Subscription) {
    const { id, productId, state, expiresAt, environment } = subscription;
    return {
      status: WIRE_STATES[state].status,
      signedTransactionInfo: this.createPurchaseToken(subscription),
      signedRenewalInfo: this.chain.signPayload({
        originalTransactionId: id,
        productId,
        environment,
        signedDate: this.clock.now(),
        ...(state === 'grace' && { gracePeriodExpiresDate: expiresAt + GRACE_PERIOD_MS }),
      }),
    };
  }
}

/** Apple omits `appAppleId` outside production. */
function describeApp({ appId, environment }: Subscription) {
  return { bundleId: appId, environment, ...(environment === 'Production' && { appAppleId: APP_APPLE_ID }) };
}

import { randomUUID } from 'node:crypto';
import { SECOND_MS, toIso } from '@train-times/core/time/instant';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { APP_ID, type SubscriptionState } from './catalogue.ts';
import { exportPem, generateRsaKeyPair, signJwt, verifyJwt } from './jwt.ts';
import { GRACE_PERIOD_MS, type Ledger, type Subscription } from './ledger.ts';
import type { NotificationRequest, StoreStandIn, WriteCredential } from './store-stand-in.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/:appId/purchases';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PUSH_EMAIL = 'push@sandbox-store.example';
const PUSH_AUDIENCE = 'train-times';
const SIGNING_KEY_ID = 'sandbox';
const TOKEN_LIFETIME_SECONDS = 3600;

const WIRE_STATES: Record<SubscriptionState, { name: string; notificationType?: number }> = {
  pending: { name: 'PENDING' },
  active: { name: 'ACTIVE', notificationType: 2 },
  cancelled: { name: 'CANCELED', notificationType: 3 },
  onHold: { name: 'ON_HOLD', notificationType: 5 },
  grace: { name: 'IN_GRACE_PERIOD', notificationType: 6 },
  refunded: { name: 'EXPIRED', notificationType: 12 },
  expired: { name: 'EXPIRED', notificationType: 13 },
};

type PurchaseRequest = FastifyRequest<{ Params: Pick<Subscription, 'appId' | 'id'> }>;

function sendApiError(reply: FastifyReply, code: number, reason: string) {
  return reply.code(code).send({ error: { code, message: reason, errors: [{ domain: 'androidpublisher', reason }] } });
}

function toSubscriptionResource({ productId, state, expiresAt, isAcknowledged, linkedId, expiredId }: Subscription) {
  const expiryTime = toIso(state === 'grace' ? expiresAt + GRACE_PERIOD_MS : expiresAt);
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${WIRE_STATES[state].name}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [{ productId, ...(state !== 'pending' && { expiryTime }) }],
    linkedPurchaseToken: linkedId,
    testPurchase: {},
    ...(expiredId && !isAcknowledged && { outOfAppPurchaseContext: { expiredPurchaseToken: expiredId } }),
  };
}

/** Google's token exchange and signing keys, the Play Developer API's subscriptions, and Pub/Sub pushes. */
export class GooglePlayStandIn implements StoreStandIn {
  private readonly serviceAccountKey = generateRsaKeyPair();
  private readonly signingKey = generateRsaKeyPair();
  private readonly accessToken = randomUUID();
  private readonly ledger: Ledger;

  constructor(ledger: Ledger) {
    this.ledger = ledger;
  }

  registerRoutes(routes: FastifyInstance): void {
    routes.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
      done(null, new URLSearchParams(body.toString())),
    );
    routes.post<{ Body: URLSearchParams }>('/token', ({ body }, reply) => {
      const claims = verifyJwt(body.get('assertion') ?? '', this.serviceAccountKey.publicKey);
      if (claims?.scope !== SCOPE) return reply.code(400).send({ error: 'invalid_grant' });
      return { access_token: this.accessToken, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS };
    });
    // Google's verifier caches the keys only for the response's `max-age`.
    routes.get('/certs', (_request, reply) =>
      reply
        .header('cache-control', `public, max-age=${TOKEN_LIFETIME_SECONDS}`)
        .send({ [SIGNING_KEY_ID]: exportPem(this.signingKey.publicKey) }),
    );

    routes.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:id`, this.createHandler(toSubscriptionResource));
    routes.post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:id(^\\d+)::acknowledge`,
      this.createHandler(({ id }) => this.ledger.updateSubscription(id, { isAcknowledged: true }).then(() => '')),
    );
  }

  createSettings(url: string, writeCredential: WriteCredential): Record<string, string> {
    const serviceAccount = {
      type: 'service_account',
      client_email: 'server@sandbox-store.example',
      private_key: exportPem(this.serviceAccountKey.privateKey),
      token_uri: `${url}/token`,
    };
    return {
      GOOGLE_PLAY_KEY_FILE: writeCredential('google-play.json', JSON.stringify(serviceAccount)),
      GOOGLE_PLAY_URL: url,
      GOOGLE_PLAY_CERTIFICATES_URL: `${url}/certs`,
      GOOGLE_PLAY_PUSH_EMAIL: PUSH_EMAIL,
      GOOGLE_PLAY_PUSH_AUDIENCE: PUSH_AUDIENCE,
    };
  }

  createPurchaseToken({ id }: Subscription): string {
    return id;
  }

  createNotification({ id, appId, state }: Subscription): NotificationRequest {
    const { notificationType } = WIRE_STATES[state];
    return this.createPush({ packageName: appId, subscriptionNotification: { notificationType, purchaseToken: id } });
  }

  /** Google's verifier reads the system clock, so the token is dated by it and not by the demo's. */
  createPush(notification: object, claimOverrides: object = {}): NotificationRequest {
    const issuedAt = Math.floor(Date.now() / SECOND_MS);
    const claims = {
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      email: PUSH_EMAIL,
      email_verified: true,
      iat: issuedAt,
      exp: issuedAt + TOKEN_LIFETIME_SECONDS,
      ...claimOverrides,
    };
    const data = Buffer.from(JSON.stringify({ version: '1.0', ...notification })).toString('base64');
    return {
      headers: { authorization: `Bearer ${signJwt(claims, this.signingKey.privateKey, { kid: SIGNING_KEY_ID })}` },
      body: { message: { data, messageId: randomUUID() }, subscription: 'projects/sandbox/subscriptions/play' },
    };
  }

  /** Wraps `respond` in the API's checks of the access token, the package name and the purchase token. */
  private createHandler(respond: (subscription: Subscription) => unknown) {
    return async ({ headers, params: { appId, id } }: PurchaseRequest, reply: FastifyReply) => {
      if (headers.authorization !== `Bearer ${this.accessToken}`) return sendApiError(reply, 401, 'authError');
      if (appId !== APP_ID) return sendApiError(reply, 404, 'applicationNotFound');
      const [subscription] = await this.ledger.findSubscriptions({ store: 'google', appId, id });
      return subscription ? respond(subscription) : sendApiError(reply, 400, 'invalid');
    };
  }
}

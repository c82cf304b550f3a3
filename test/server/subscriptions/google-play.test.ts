import { describe, expect, onTestFinished } from 'vitest';
import { APP_ID } from '../../../dev/store/catalogue.ts';
import { GooglePlayStandIn } from '../../../dev/store/google-play.ts';
import { startServer } from '../../support/server.ts';
import {
  createInstall,
  createProResponse,
  FREE,
  PRO,
  REFUSED,
  requestJson,
  test,
  UNAVAILABLE,
} from '../../support/subscriptions.ts';

const postPush = (server, push) => requestJson(`${server.url}/notifications/google`, push);

describe('acknowledgement', () => {
  test('follows a purchase', async ({ subscribe, sandbox }) => {
    const { subscription } = await subscribe('google');
    await sandbox.expectAcknowledgement(subscription);
  });

  test('follows a notification, even if the app never reports the purchase', async ({ sandbox, notify }) => {
    const subscription = await sandbox.buyProduct('google');
    await notify(subscription);
    await sandbox.expectAcknowledgement(subscription);
  });

  test('is retried after a failure, which does not delay Pro', async ({ subscribe, sandbox }) => {
    let remainingFailures = 2;
    sandbox.interceptRequests(({ url }, reply, proceed) =>
      url.endsWith(':acknowledge') && remainingFailures-- > 0 ? reply.code(500).send({}) : proceed(),
    );
    const { subscription, response } = await subscribe('google');
    expect(response).toMatchObject(PRO);
    await sandbox.expectAcknowledgement(subscription);
    expect(sandbox.countRequests(`${subscription.id}:acknowledge`)).toBe(3);
  });
});

describe('a plan change', () => {
  test('moves the installs of the old purchase to the new one', async ({ subscribe, sandbox, notify }) => {
    const { subscription, install } = await subscribe('google', { productId: 'pro_yearly' });
    const replacement = await sandbox.buyProduct('google', { linkedId: subscription.id });
    await notify(replacement);
    expect(await install.getEntitlement()).toEqual(createProResponse(replacement.expiresAt));
  });

  test('invalidates the old purchase token', async ({ subscribe, sandbox, server }) => {
    const original = await sandbox.buyProduct('google');
    await subscribe('google', { linkedId: original.id });
    expect(await createInstall(server).postRestore(original.receipt)).toMatchObject(REFUSED);
  });

  test('leaves the old purchase valid while the new one is unpaid', async ({ subscribe, sandbox, notify }) => {
    const { subscription, install } = await subscribe('google');
    await notify(await sandbox.buyProduct('google', { linkedId: subscription.id, state: 'pending' }));
    expect(await install.getEntitlement()).toMatchObject(PRO);
  });
});

test('a resubscription in Google Play serves the installs of the expired purchase', async ({
  subscribe,
  sandbox,
  notify,
}) => {
  const { subscription, install } = await subscribe('google');
  await sandbox.setState(subscription, 'expired');
  await notify({ ...subscription, state: 'expired' });
  await notify(await sandbox.buyProduct('google', { expiredId: subscription.id }));
  expect(await install.getEntitlement()).toMatchObject(PRO);
});

describe('a push', () => {
  test('about a voided purchase ends Pro', async ({ subscribe, sandbox, server }) => {
    const { subscription, install } = await subscribe('google');
    await sandbox.setState(subscription, 'refunded');
    const voidedPurchaseNotification = { purchaseToken: subscription.id, productType: 1, refundType: 1 };
    await postPush(server, sandbox.standIns.google.createPush({ packageName: APP_ID, voidedPurchaseNotification }));
    expect(await install.getEntitlement()).toEqual(FREE);
  });

  test('with a test notification is accepted', async ({ sandbox, server }) => {
    const push = sandbox.standIns.google.createPush({ packageName: APP_ID, testNotification: { version: '1.0' } });
    expect(await postPush(server, push)).toMatchObject({ status: 200 });
  });

  test.for([
    { aud: 'another-audience' },
    { email: 'another@sandbox-store.example' },
    { email_verified: false },
    { iss: 'https://issuer.example' },
    { iat: 1000, exp: 2000 },
  ])('whose token has %o gets 401', async (claims, { sandbox, server }) => {
    const push = sandbox.standIns.google.createPush({ packageName: APP_ID }, claims);
    expect(await postPush(server, push)).toMatchObject({ status: 401 });
  });

  test('whose token is signed with another key gets 401', async ({ sandbox, server }) => {
    const push = new GooglePlayStandIn(sandbox.ledger).createPush({ packageName: APP_ID });
    expect(await postPush(server, push)).toMatchObject({ status: 401 });
  });

  test('with no token gets 401', async ({ sandbox, server }) => {
    const { body } = sandbox.standIns.google.createPush({ packageName: APP_ID });
    expect(await postPush(server, { body })).toMatchObject({ status: 401 });
  });
});

describe('a misconfigured server gives 503, not a refusal,', () => {
  async function buyOnNewServer({ sandbox, clock }, env = {}) {
    const server = await startServer({ clock, env: { ...sandbox.env, ...env } });
    onTestFinished(server.close);
    return createInstall(server).postPurchase((await sandbox.buyProduct('google')).receipt);
  }

  test('when Google does not know its package name', async ({ sandbox, clock }) => {
    const response = await buyOnNewServer({ sandbox, clock }, { GOOGLE_PLAY_PACKAGE_NAME: 'com.example.typo' });
    expect(response).toMatchObject(UNAVAILABLE);
  });

  test('when Google rejects its service account key', async ({ sandbox, clock }) => {
    sandbox.interceptRequests((_request, reply) => reply.code(400).send({ error: 'invalid_grant' }));
    expect(await buyOnNewServer({ sandbox, clock })).toMatchObject(UNAVAILABLE);
  });
});

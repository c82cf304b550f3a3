import { expect } from 'vitest';
import { AppStoreStandIn } from '../../../dev/store/app-store.ts';
import { APP_ID } from '../../../dev/store/catalogue.ts';
import { createInstall, PRO, REFUSED, requestJson, test } from '../../support/subscriptions.ts';

test.for(['Production', 'Sandbox'])(
  'a %s purchase is checked in that environment',
  async (environment, { subscribe, sandbox }) => {
    const { subscription, response } = await subscribe('apple', { environment });
    expect(response).toMatchObject(PRO);
    expect(sandbox.countRequests(`/${environment}/inApps/v1/subscriptions/${subscription.id}`)).toBe(1);
  },
);

test('a transaction from the Xcode environment is refused without a request to the store', async ({
  subscribe,
  sandbox,
}) => {
  const { subscription, response } = await subscribe('apple', { environment: 'Xcode' });
  expect(response).toMatchObject(REFUSED);
  expect(sandbox.countRequests(subscription.id)).toBe(0);
});

test('a real transaction id signed under another root certificate is refused', async ({ sandbox, server, clock }) => {
  const subscription = await sandbox.buyProduct('apple');
  const purchaseToken = new AppStoreStandIn(sandbox.ledger, clock).createPurchaseToken(subscription);
  expect(await createInstall(server).postPurchase({ ...subscription.receipt, purchaseToken })).toMatchObject(REFUSED);
});

test('a transaction with the signature of another is refused', async ({ sandbox, server }) => {
  const { receipt } = await sandbox.buyProduct('apple');
  const { receipt: otherReceipt } = await sandbox.buyProduct('apple');
  const otherSignature = otherReceipt.purchaseToken.split('.')[2];
  const purchaseToken = receipt.purchaseToken.split('.').with(2, otherSignature).join('.');
  expect(await createInstall(server).postPurchase({ ...receipt, purchaseToken })).toMatchObject(REFUSED);
});

test('a notification signed under another root certificate gets 401', async ({ sandbox, server, clock }) => {
  const notification = new AppStoreStandIn(sandbox.ledger, clock).createNotification(await sandbox.buyProduct('apple'));
  expect(await requestJson(`${server.url}/notifications/apple`, notification)).toMatchObject({ status: 401 });
});

test('a notification about another app gets 401', async ({ sandbox, notify }) => {
  expect(await notify(await sandbox.buyProduct('apple', { appId: 'com.example.other' }))).toMatchObject({
    status: 401,
  });
});

test('a production notification is accepted', async ({ sandbox, notify }) => {
  expect(await notify(await sandbox.buyProduct('apple', { environment: 'Production' }))).toMatchObject({ status: 200 });
});

test('a TEST notification, which has no transaction, is accepted', async ({ sandbox, server }) => {
  const payload = { notificationType: 'TEST', data: { bundleId: APP_ID, environment: 'Sandbox' } };
  const body = { signedPayload: sandbox.standIns.apple.chain.signPayload(payload) };
  expect(await requestJson(`${server.url}/notifications/apple`, { body })).toMatchObject({ status: 200 });
});

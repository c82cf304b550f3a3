import { DAY_MS } from '@train-times/core/time/instant';
import { describe, expect } from 'vitest';
import { createInstall, createProResponse, FREE, PRO, REFUSED, STORES, test } from '../../support/subscriptions.ts';

describe.each(STORES)('%s', (store) => {
  test('a verified purchase grants Pro until the expiry that the store reports', async ({ subscribe }) => {
    const { subscription, install, response } = await subscribe(store);
    expect(response).toEqual(createProResponse(subscription.expiresAt));
    expect(await install.getEntitlement()).toEqual(response);
  });

  test('a purchase grants nothing to another install', async ({ subscribe, server }) => {
    await subscribe(store);
    expect(await createInstall(server).getEntitlement()).toEqual(FREE);
  });

  test('a restore adds an install and keeps the first', async ({ subscribe, server }) => {
    const { subscription, install } = await subscribe(store);
    expect(await createInstall(server).postRestore(subscription.receipt)).toMatchObject(PRO);
    expect(await install.getEntitlement()).toMatchObject(PRO);
  });

  test.for([
    ['is expired', { state: 'expired' }],
    ['is refunded', { state: 'refunded' }],
    ['is unpaid', { state: 'pending' }],
    ['is on hold', { state: 'onHold' }],
    ['belongs to another app', { appId: 'com.example.other' }],
    ['is of another product', { productId: 'tip_jar' }],
  ])('a purchase that %s is refused', async ([, fields], { subscribe }) => {
    const { install, response } = await subscribe(store, fields);
    expect(response).toMatchObject(REFUSED);
    expect(await install.getEntitlement()).toEqual(FREE);
  });

  test('another product is refused even if the request names a Pro productId', async ({ sandbox, server }) => {
    const { receipt } = await sandbox.buyProduct(store, { productId: 'tip_jar' });
    expect(await createInstall(server).postPurchase({ ...receipt, productId: 'pro_yearly' })).toMatchObject(REFUSED);
  });

  test('a receipt saved before a refund is refused after it', async ({ sandbox, server }) => {
    const subscription = await sandbox.buyProduct(store);
    await sandbox.setState(subscription, 'refunded');
    expect(await createInstall(server).postRestore(subscription.receipt)).toMatchObject(REFUSED);
  });

  test('a receipt from an earlier period restores the renewed subscription', async ({ sandbox, server, clock }) => {
    const { receipt, expiresAt } = await sandbox.buyProduct(store);
    clock.advance(40 * DAY_MS);
    expect(await createInstall(server).postRestore(receipt)).toEqual(createProResponse(expiresAt + 30 * DAY_MS));
  });

  test.for(['forged', 'a.b.c', 'e30.e30.', '..', '../../token', 'é\u0000', 'x'.repeat(20_000)])(
    'invented token %# is refused',
    async (purchaseToken, { server }) => {
      const receipt = { store, productId: 'pro_monthly', purchaseToken };
      expect(await createInstall(server).postPurchase(receipt)).toMatchObject(REFUSED);
    },
  );

  test('simultaneous and repeated requests make one record and one link an install', async ({ sandbox, server }) => {
    const { id, receipt } = await sandbox.buyProduct(store);
    const installs = Array.from({ length: 4 }, () => createInstall(server));
    const responses = await Promise.all(
      installs.flatMap(({ postPurchase, postRestore }) =>
        [postPurchase, postPurchase, postRestore].map((post) => post(receipt)),
      ),
    );
    expect(responses).toMatchObject(Array(12).fill(PRO));

    const links = await server.db
      .selectFrom('purchases')
      .leftJoin('purchase_installs', 'purchase_id', 'purchases.id')
      .select('purchases.id')
      .where('external_id', '=', id)
      .execute();
    expect(links).toEqual(Array(4).fill(links[0]));
  });
});

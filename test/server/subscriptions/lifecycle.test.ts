import { DAY_MS, HOUR_MS } from '@train-times/core/time/instant';
import { describe, expect } from 'vitest';
import { openDemo, testDatabaseUrl } from '../../../dev/demo.fixtures.ts';
import { GRACE_PERIOD_MS } from '../../../dev/store/ledger.ts';
import { createInstall, createProResponse, FREE, PRO, requestJson, STORES, test } from '../../support/subscriptions.ts';

describe.each(STORES)('%s', (store) => {
  test('a refund notification ends Pro at once', async ({ subscribe, sandbox, notify }) => {
    const { subscription, install } = await subscribe(store);
    await sandbox.setState(subscription, 'refunded');
    expect(await notify({ ...subscription, state: 'refunded' })).toMatchObject({ status: 200 });
    expect(await install.getEntitlement()).toEqual(FREE);
  });

  test('a renewal notification extends expiresAt', async ({ subscribe, sandbox, notify }) => {
    const { subscription, install } = await subscribe(store);
    const expiresAt = subscription.expiresAt + 30 * DAY_MS;
    await sandbox.ledger.updateSubscription(subscription.id, { expiresAt });
    await notify({ ...subscription, expiresAt });
    expect(await install.getEntitlement()).toEqual(createProResponse(expiresAt));
  });

  test('a grace period notification extends expiresAt to its end', async ({ subscribe, sandbox, notify }) => {
    const { subscription, install } = await subscribe(store);
    await sandbox.setState(subscription, 'grace');
    await notify({ ...subscription, state: 'grace' });
    expect(await install.getEntitlement()).toEqual(createProResponse(subscription.expiresAt + GRACE_PERIOD_MS));
  });

  test('a notification repeated after a refund grants nothing', async ({ subscribe, sandbox, notify }) => {
    const { subscription, install } = await subscribe(store);
    await notify(subscription);
    await sandbox.setState(subscription, 'refunded');
    await notify({ ...subscription, state: 'refunded' });
    expect(await notify(subscription)).toMatchObject({ status: 200 });
    expect(await install.getEntitlement()).toEqual(FREE);
  });

  test('a refund of an earlier period leaves the current one active', async ({ subscribe, notify }) => {
    const { subscription, install } = await subscribe(store);
    await notify({ ...subscription, state: 'refunded', expiresAt: subscription.expiresAt - 30 * DAY_MS });
    expect(await install.getEntitlement()).toMatchObject(PRO);
  });

  test('Pro returns when a subscription on hold recovers', async ({ subscribe, sandbox, notify }) => {
    const { subscription, install } = await subscribe(store);
    await sandbox.setState(subscription, 'onHold');
    await notify({ ...subscription, state: 'onHold' });
    expect(await install.getEntitlement()).toEqual(FREE);
    await sandbox.setState(subscription, 'active');
    await notify(subscription);
    expect(await install.getEntitlement()).toMatchObject(PRO);
  });

  test('a cancelled subscription lasts until the end of its period', async ({ subscribe, sandbox, clock }) => {
    const { subscription, install } = await subscribe(store);
    await sandbox.setState(subscription, 'cancelled');
    clock.advance(30 * DAY_MS - 1);
    expect(await install.getEntitlement()).toMatchObject(PRO);
    clock.advance(1);
    expect(await install.getEntitlement()).toEqual(FREE);
  });

  test('a renewal whose notification is lost is found at expiry', async ({ subscribe, clock }) => {
    const { subscription, install } = await subscribe(store, { expiresAt: clock.now() + HOUR_MS });
    clock.advance(HOUR_MS);
    expect(await install.getEntitlement()).toEqual(createProResponse(subscription.expiresAt + 30 * DAY_MS));
  });

  test('a refund whose notification is lost is found within a day', async ({ subscribe, sandbox, clock }) => {
    const { subscription, install } = await subscribe(store);
    await sandbox.setState(subscription, 'refunded');
    clock.advance(DAY_MS);
    expect(await install.getEntitlement()).toEqual(FREE);
  });

  test('a recent record is served without a request to the store', async ({ subscribe, sandbox, clock }) => {
    const { subscription, install } = await subscribe(store, { isAcknowledged: true });
    clock.advance(DAY_MS - 1);
    expect(await install.getEntitlement()).toMatchObject(PRO);
    expect(sandbox.countRequests(subscription.id)).toBe(1);
  });
});

test("a purchase and a refund on one server show in another's next answer", async ({ sandbox, clock }) => {
  const options = { clock, databaseUrl: await testDatabaseUrl(), stream: false, env: sandbox.env };
  const [writer, reader] = [await openDemo(options), await openDemo(options)];
  const subscription = await sandbox.buyProduct('apple');
  const { installId, getEntitlement } = createInstall(reader);
  expect(await getEntitlement()).toEqual(FREE);

  await createInstall(writer, installId).postPurchase(subscription.receipt);
  expect(await getEntitlement()).toMatchObject(PRO);

  await sandbox.setState(subscription, 'refunded');
  await requestJson(`${writer.url}/notifications/apple`, sandbox.standIns.apple.createNotification(subscription));
  expect(await getEntitlement()).toEqual(FREE);
});

import { DAY_MS } from '@train-times/core/time/instant';
import { migrate } from '@train-times/server/database/migrate';
import { PurchaseRepository } from '@train-times/server/subscriptions/purchase-repository';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { startServer } from '../../support/server.ts';

const NOW = Date.parse('2027-01-12T08:00:00Z');

let db;
let repository;

beforeAll(async () => {
  const server = await startServer({ clock: Date });
  db = server.db;
  repository = new PurchaseRepository(db);
  return server.close;
});

async function recordPurchase(fields = {}) {
  const purchase = {
    store: 'google',
    environment: 'production',
    externalId: randomUUID(),
    productId: 'pro_monthly',
    expiresAt: NOW + 30 * DAY_MS,
    replacedExternalId: null,
    needsAcknowledgement: false,
    checkedAt: NOW,
    ...fields,
  };
  const installId = randomUUID();
  await repository.savePurchase(purchase, await repository.allocateRevision());
  await repository.linkInstall(purchase, installId);
  return { purchase, installId };
}

test('migrating an up-to-date database keeps its purchases', async () => {
  const { purchase, installId } = await recordPurchase();
  await migrate(db);
  expect(await repository.findByInstall(installId)).toEqual([purchase]);
});

test('simultaneous lookups each find only their own purchases', async () => {
  const [first, second] = [await recordPurchase(), await recordPurchase()];
  const lookups = [first.installId, randomUUID(), second.installId].map((id) => repository.findByInstall(id));
  expect(await Promise.all(lookups)).toEqual([[first.purchase], [], [second.purchase]]);
});

test('a slow status from before a refund does not overwrite the refund', async () => {
  const { purchase, installId } = await recordPurchase();
  const earlierRevision = await repository.allocateRevision();
  await repository.savePurchase({ ...purchase, expiresAt: null }, await repository.allocateRevision());
  await repository.savePurchase(purchase, earlierRevision);
  expect(await repository.findByInstall(installId)).toMatchObject([{ expiresAt: null }]);
});

test('a slow revocation does not overwrite a later status', async () => {
  const earlierRevision = await repository.allocateRevision();
  const { purchase, installId } = await recordPurchase();
  await repository.revokePurchase(purchase, NOW, earlierRevision);
  expect(await repository.findByInstall(installId)).toEqual([purchase]);
});

test('the same externalId in another environment is another purchase', async () => {
  const { purchase, installId } = await recordPurchase({ store: 'apple' });
  await recordPurchase({ ...purchase, environment: 'sandbox', expiresAt: null });
  expect(await repository.findByInstall(installId)).toEqual([purchase]);
});

test('replacedExternalId is kept when a later status omits it', async () => {
  const { purchase, installId } = await recordPurchase({ replacedExternalId: 'previous' });
  await repository.savePurchase({ ...purchase, replacedExternalId: null }, await repository.allocateRevision());
  expect(await repository.findByInstall(installId)).toEqual([purchase]);
});

test('deleteInactive deletes a lapsed purchase with its install ids', async () => {
  const { installId } = await recordPurchase({ expiresAt: null });
  await repository.deleteInactive(NOW + DAY_MS);
  expect(await db.selectFrom('purchase_installs').selectAll().where('install_id', '=', installId).execute()).toEqual(
    [],
  );
});

test('deleteInactive keeps a purchase that expires after the cutoff', async () => {
  const { purchase, installId } = await recordPurchase();
  await repository.deleteInactive(NOW + DAY_MS);
  expect(await repository.findByInstall(installId)).toEqual([purchase]);
});

import { MINUTE_MS } from '@train-times/core/time/instant';
import { connectDatabase } from '@train-times/server/database/connect';
import { up as createFollowsTable } from '@train-times/server/database/migrations/004-follows';
import { up as migrateFollowChecks } from '@train-times/server/database/migrations/005-follow-checks';
import { FollowRepository } from '@train-times/server/follows/follow-repository';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { testDatabaseUrl } from '../../../dev/demo.fixtures.ts';
import { createTokens, TO_VICTORIA } from './follows.fixtures.ts';

const NOW = Date.parse('2027-01-12T08:00Z');
const AFTER_LEASE_EXPIRY = NOW + 2 * MINUTE_MS;
const OLD_STATE = { headline: 'old' };
const NEW_STATE = { headline: 'new' };

const createRelease = (follow, isPublished) => ({ follow, state: NEW_STATE, isPublished, nextCheckAt: NOW });

/** Stores one follow of each service in the table of migration 004, and then applies migration 005. */
async function storeFollows(...serviceIds) {
  const db = connectDatabase(await testDatabaseUrl(), pino({ level: 'silent' }));
  onTestFinished(() => db.destroy());
  const repository = new FollowRepository(db);
  const follows = serviceIds.map((serviceId) => ({
    installId: randomUUID(),
    id: randomUUID(),
    serviceId,
    stop: TO_VICTORIA.stop,
    tokens: createTokens('fcm'),
    state: OLD_STATE,
    alertHistory: { platform: '2' },
  }));
  await createFollowsTable(db);
  for (const follow of follows) await repository.upsertFollow(follow, NOW);
  await migrateFollowChecks(db);
  return { repository, follows, leaseFollows: (now, limit = 10) => repository.leaseDueFollows(['fcm'], now, limit) };
}

test('migration 005 keeps a stored follow', async () => {
  const { follows, leaseFollows } = await storeFollows('A');
  expect(await leaseFollows(NOW)).toMatchObject([{ ...follows[0], unconfirmedAlertCount: 0 }]);
});

test('the follows of one service are leased together', async () => {
  const { leaseFollows } = await storeFollows('A', 'B', 'A', 'B');
  expect(await leaseFollows(NOW, 2)).toMatchObject([{ serviceId: 'A' }, { serviceId: 'A' }]);
});

test('a batch release changes publishedState only where isPublished is true', async () => {
  const { repository, leaseFollows } = await storeFollows('A', 'B');
  const [published, unpublished] = await leaseFollows(NOW);
  await repository.releaseLeases([createRelease(published, true), createRelease(unpublished, false)]);
  const followsById = Object.groupBy(await leaseFollows(NOW), ({ id }) => id);
  expect(followsById).toMatchObject({
    [published.id]: [{ state: NEW_STATE, publishedState: NEW_STATE }],
    [unpublished.id]: [{ state: NEW_STATE, publishedState: null }],
  });
});

test('a lease that has been taken over is no longer held', async () => {
  const { repository, leaseFollows } = await storeFollows('A');
  const [expired] = await leaseFollows(NOW);
  await leaseFollows(AFTER_LEASE_EXPIRY);
  expect(await repository.isLeaseHeld(expired)).toBe(false);
});

test("releasing a lease that has been taken over leaves its successor's", async () => {
  const { repository, leaseFollows } = await storeFollows('A');
  const [expired] = await leaseFollows(NOW);
  const [successor] = await leaseFollows(AFTER_LEASE_EXPIRY);
  await repository.releaseLeases([createRelease(expired, true)]);
  expect(await repository.isLeaseHeld(successor)).toBe(true);
});

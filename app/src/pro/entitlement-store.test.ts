import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@train-times/core/time/instant';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { memoryStorage } from '../../../test/support/memory-storage';
import { FREE_ENTITLEMENT } from '../../../test/support/pro-answers';
import { Api } from '../model/api';
import { EntitlementStore } from './entitlement-store';

const NOW = Date.parse('2027-01-12T10:00:00Z');
const PRO_FOR_AN_HOUR = { isPro: true, expiresAt: toIso(NOW + HOUR_MS), checkedAt: toIso(NOW) };
const RECEIPT = { store: 'apple', productId: 'pro_yearly', purchaseToken: 'token' };

beforeEach(() => {
  vi.useFakeTimers({ now: NOW });
  return () => vi.useRealTimers();
});

const failRequest = () => Promise.reject(new TypeError('Network request failed'));

function createStore(fetch, storage = memoryStorage({ entitlement: PRO_FOR_AN_HOUR })) {
  return new EntitlementStore(new Api({ apiUrl: '', fetch, clock: Date }), storage, 'install-id');
}

test('while the server is unreachable, Pro ends three days after expiresAt', async () => {
  const store = createStore(failRequest);
  onTestFinished(store.watch());
  await vi.advanceTimersByTimeAsync(HOUR_MS + 3 * DAY_MS - MINUTE_MS);
  expect(store.isPro).toBe(true);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(store.isPro).toBe(false);
});

test.each([
  ['HTTP 503', () => Response.json({}, { status: 503 })],
  ["a captive portal's JSON", () => Response.json({ captive: true })],
])('%s leaves the cached entitlement in force', async (_, createResponse) => {
  const store = createStore(async () => createResponse());
  await store.refresh();
  expect(store.isPro).toBe(true);
});

test('a reported refund is remembered at the next launch, even offline', async () => {
  const storage = memoryStorage({ entitlement: PRO_FOR_AN_HOUR });
  await createStore(async () => Response.json(FREE_ENTITLEMENT), storage).refresh();
  expect(createStore(failRequest, storage).isPro).toBe(false);
});

test('an app that stays open learns of a refund within 16 minutes', async () => {
  const fetch = vi
    .fn(async () => Response.json(FREE_ENTITLEMENT))
    .mockResolvedValueOnce(Response.json(PRO_FOR_AN_HOUR));
  const store = createStore(fetch);
  onTestFinished(store.watch());
  await vi.advanceTimersByTimeAsync(16 * MINUTE_MS);
  expect(fetch).toHaveBeenCalledTimes(2);
  expect(store.isPro).toBe(false);
});

test('a slow answer from before a purchase does not undo it', async () => {
  const slowResponse = Promise.withResolvers();
  const fetch = async (url) => (url === '/entitlement' ? slowResponse.promise : Response.json(PRO_FOR_AN_HOUR));
  const store = createStore(fetch, memoryStorage());
  const refresh = store.refresh();
  await store.submitReceipt('purchase', RECEIPT);
  slowResponse.resolve(Response.json(FREE_ENTITLEMENT));
  await refresh;
  expect(store.isPro).toBe(true);
});

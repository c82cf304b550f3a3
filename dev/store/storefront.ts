import { storeName } from '@train-times/core/api/entitlement';
import type { Api } from '@train-times/server/http/api';
import * as z from 'zod';
import { STOREFRONT_PATH, SUBSCRIPTION_STATES, type SubscriptionState } from './catalogue.ts';
import type { SandboxStore } from './sandbox-store.ts';

const OWNED_STATES = new Set<SubscriptionState>(['active', 'cancelled', 'grace']);
const FINAL_STATES = new Set<SubscriptionState>(['expired', 'refunded']);

const state = z.enum(SUBSCRIPTION_STATES);
const listSchema = { hide: true, params: z.object({ store: storeName, accountId: z.string() }) };
const createSchema = { ...listSchema, body: z.object({ productId: z.string(), state: state.default('active') }) };
const updateSchema = { ...listSchema, body: z.object({ state }) };

/** The phone's side of the sandbox store. It is mounted on the demo's API, whose address the dev app already has. */
export function registerStorefront(api: Api, sandbox: SandboxStore): void {
  const { ledger, standIns } = sandbox;
  const path = `${STOREFRONT_PATH}/:store/:accountId`;

  api.get(path, { schema: listSchema }, async ({ params }) => {
    const owned = (await ledger.findSubscriptions(params)).filter(({ state }) => OWNED_STATES.has(state));
    return owned.map((subscription) => sandbox.createReceipt(subscription));
  });

  api.post(path, { schema: createSchema }, async ({ params, body }) =>
    sandbox.createReceipt(await ledger.createSubscription({ ...params, ...body })),
  );

  // Changes the account's current subscriptions, and notifies the server as the store would.
  api.post(`${path}/state`, { schema: updateSchema }, async ({ params, body }) => {
    const current = (await ledger.findSubscriptions(params)).filter(({ state }) => !FINAL_STATES.has(state));
    for (const subscription of current) {
      await ledger.updateSubscription(subscription.id, body);
      const notification = standIns[params.store].createNotification({ ...subscription, ...body });
      await api.inject({ method: 'POST', url: `/notifications/${params.store}`, ...notification });
    }
    return { changedCount: current.length };
  });
}

import { randomUUID } from 'node:crypto';
import { test as base, expect, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../dev/databases.ts';
import { startSandboxStore } from '../../dev/store/sandbox-store.ts';
import { FREE_ENTITLEMENT } from './pro-answers.ts';
import { startServer, stoppedClock } from './server.ts';

export const STORES = ['apple', 'google'];

export const FREE = { status: 200, body: FREE_ENTITLEMENT };
export const PRO = { status: 200, body: { isPro: true } };
export const REFUSED = { status: 422, body: { error: { code: 'purchase_refused' } } };
export const UNAVAILABLE = { status: 503, body: { error: { code: 'unavailable' } } };

export function createProResponse(expiresAt) {
  return { status: 200, body: { isPro: true, expiresAt: new Date(expiresAt).toISOString() } };
}

/** Sends a POST if there is a `body`, and otherwise a GET. */
export async function requestJson(url, { headers = {}, body = undefined } = {}) {
  const post = { method: 'POST', headers: { ...headers, 'content-type': 'application/json' } };
  const response = await fetch(url, body ? { ...post, body: JSON.stringify(body) } : { headers });
  return { status: response.status, body: await response.json() };
}

/** One installation of the app, as the server at `url` sees it. */
export function createInstall({ url }, installId = randomUUID()) {
  const headers = { 'x-install-id': installId };
  return {
    installId,
    getEntitlement: () => requestJson(`${url}/entitlement`, { headers }),
    postPurchase: (body) => requestJson(`${url}/entitlement/purchase`, { headers, body }),
    postRestore: (body) => requestJson(`${url}/entitlement/restore`, { headers, body }),
  };
}

/** The sandbox store on a database of its own, with a log of its requests and a way to fail them. */
export async function startTestStore(clock) {
  const database = await createThrowawayDatabase();
  const requestUrls = [];
  let interceptor = null;
  const sandbox = await startSandboxStore({
    clock,
    databaseUrl: database.url,
    addHooks(routes) {
      routes.addHook('onRequest', (request, reply, proceed) => {
        requestUrls.push(request.url);
        if (interceptor) interceptor(request, reply, proceed);
        else proceed();
      });
    },
  });

  return {
    ...sandbox,
    countRequests: (text) => requestUrls.filter((url) => url.includes(text)).length,
    /** Passes requests to the Fastify hook `handler`, until the test ends or the returned function is called. */
    interceptRequests(handler) {
      const stopIntercepting = () => void (interceptor = null);
      interceptor = handler;
      onTestFinished(stopIntercepting);
      return stopIntercepting;
    },
    async buyProduct(store, fields = {}) {
      const defaults = { store, accountId: randomUUID(), productId: 'pro_monthly' };
      const subscription = await sandbox.ledger.createSubscription({ ...defaults, ...fields });
      return { ...subscription, receipt: sandbox.createReceipt(subscription) };
    },
    setState: ({ id }, state) => sandbox.ledger.updateSubscription(id, { state }),
    expectAcknowledgement: ({ id }) =>
      expect
        .poll(() => sandbox.ledger.findSubscriptions({ id }), { timeout: 30_000 })
        .toMatchObject([{ isAcknowledged: true }]),
    close: () => sandbox.close().then(database.drop),
  };
}

/**
 * Fixtures: the `clock`, the `sandbox` store, and the real `server` configured for it. `subscribe` buys Pro for a new
 * install, and `notify` sends the server a store's notification about a subscription.
 */
export const test = base
  .extend('clock', { scope: 'file' }, () => stoppedClock('2027-01-12T08:00:00Z'))
  .extend('sandbox', { scope: 'file' }, async ({ clock }, { onCleanup }) => {
    const sandbox = await startTestStore(clock);
    onCleanup(sandbox.close);
    return sandbox;
  })
  .extend('server', { scope: 'file' }, async ({ clock, sandbox }, { onCleanup }) => {
    const server = await startServer({ clock, env: sandbox.env });
    onCleanup(server.close);
    return server;
  })
  .extend('subscribe', ({ sandbox, server }) => async (store, fields = {}) => {
    const subscription = await sandbox.buyProduct(store, fields);
    const install = createInstall(server);
    return { subscription, install, response: await install.postPurchase(subscription.receipt) };
  })
  .extend('notify', ({ sandbox, server }) => (subscription) => {
    const { store } = subscription;
    return requestJson(
      `${server.url}/notifications/${store}`,
      sandbox.standIns[store].createNotification(subscription),
    );
  });

import { DAY_MS } from '@train-times/core/time/instant';
import { describe, expect, onTestFinished } from 'vitest';
import { startServer } from '../../support/server.ts';
import { createInstall, PRO, STORES, test, UNAVAILABLE } from '../../support/subscriptions.ts';

const sendServerError = (_request, reply) => reply.code(500).send({});

const FAULTS = {
  'HTTP 500': sendServerError,
  'HTTP 429': (_request, reply) => reply.code(429).send({}),
  'HTTP 401': (_request, reply) => reply.code(401).send('Unauthenticated'),
  "a proxy's HTTP 404": (_request, reply) => reply.code(404).type('text/html').send('<h1>Not found</h1>'),
  'HTML with HTTP 200': (_request, reply) => reply.type('text/html').send('<p>Back soon</p>'),
  'an empty JSON object': (_request, reply) => reply.send({}),
  'a dropped connection': (request) => request.socket.destroy(),
};

describe.each(STORES)('%s', (store) => {
  test.for(Object.keys(FAULTS))('%s from the store gives 503, not a refusal', async (fault, { subscribe, sandbox }) => {
    const { subscription, install } = await subscribe(store, { isAcknowledged: true });
    sandbox.interceptRequests(FAULTS[fault]);
    expect(await install.postRestore(subscription.receipt)).toMatchObject(UNAVAILABLE);
    expect(await install.getEntitlement()).toMatchObject(PRO);
  });

  test('a store that exceeds STORE_TIMEOUT_MS gives 503', async ({ sandbox, clock }) => {
    const server = await startServer({ clock, env: { ...sandbox.env, STORE_TIMEOUT_MS: '50' } });
    onTestFinished(server.close);
    const { receipt } = await sandbox.buyProduct(store);
    sandbox.interceptRequests((_request, reply) => reply.hijack());
    expect(await createInstall(server).postPurchase(receipt)).toMatchObject(UNAVAILABLE);
  });

  test('an unexpired record keeps granting Pro during an outage', async ({ subscribe, sandbox, clock }) => {
    const { install } = await subscribe(store);
    sandbox.interceptRequests(sendServerError);
    clock.advance(29 * DAY_MS);
    expect(await install.getEntitlement()).toMatchObject(PRO);
  });

  test('a renewal that cannot be checked gives 503 until the store recovers', async ({ subscribe, sandbox, clock }) => {
    const { install } = await subscribe(store);
    const stopIntercepting = sandbox.interceptRequests(sendServerError);
    clock.advance(31 * DAY_MS);
    expect(await install.getEntitlement()).toMatchObject(UNAVAILABLE);
    stopIntercepting();
    expect(await install.getEntitlement()).toMatchObject(PRO);
  });

  test('a notification during an outage gets 503, so that the store repeats it', async ({ sandbox, notify }) => {
    const subscription = await sandbox.buyProduct(store);
    sandbox.interceptRequests(sendServerError);
    expect(await notify(subscription)).toMatchObject(UNAVAILABLE);
  });

  test('a failure is logged without the purchase id or the install id', async ({ subscribe, sandbox, server }) => {
    sandbox.interceptRequests(FAULTS['a dropped connection']);
    const { subscription, install } = await subscribe(store);
    const log = server.logLines.join('');
    expect(log).toContain('Could not fetch the status of a purchase');
    expect(log).not.toContain(subscription.id);
    expect(log).not.toContain(install.installId);
  });
});

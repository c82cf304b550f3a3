import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../../dev/databases.ts';
import { STOREFRONT_PATH } from '../../../dev/store/catalogue.ts';
import { startDatabaseProxy } from '../../support/database-proxy.ts';
import { spawnProductionServer } from '../../support/production-server.ts';
import { createInstall, FREE, PRO, REFUSED, requestJson, startTestStore, STORES } from '../../support/subscriptions.ts';

let sandbox;
let database;

beforeAll(async () => {
  sandbox = await startTestStore(Date);
  return sandbox.close;
});

beforeEach(async () => {
  database = await createThrowawayDatabase();
  return database.drop;
});

async function startProcess(env = {}) {
  const { child, exitCode, waitForUrl } = spawnProductionServer({ DATABASE_URL: database.url, ...env });
  return {
    url: await waitForUrl(),
    async kill() {
      child.kill('SIGKILL');
      await exitCode;
    },
  };
}

/** Buys Pro on a process that trusts the sandbox store, then kills it. */
async function buyAndKill(store) {
  const server = await startProcess(sandbox.env);
  const subscription = await sandbox.buyProduct(store);
  const { installId, postPurchase } = createInstall(server);
  expect(await postPurchase(subscription.receipt)).toMatchObject(PRO);
  await server.kill();
  return { installId, subscription };
}

async function postSandboxReceipts(server) {
  const subscriptions = await Promise.all(STORES.map((store) => sandbox.buyProduct(store)));
  return Promise.all(subscriptions.map(({ receipt }) => createInstall(server).postPurchase(receipt)));
}

test("with no store credentials, the sandbox store's receipts are refused", async () => {
  expect(await postSandboxReceipts(await startProcess())).toMatchObject([REFUSED, REFUSED]);
});

test("with another store's credentials, the sandbox store's receipts are refused", async () => {
  const otherStore = await startTestStore(Date);
  onTestFinished(otherStore.close);
  expect(await postSandboxReceipts(await startProcess(otherStore.env))).toMatchObject([REFUSED, REFUSED]);
});

test('the sandbox storefront is not served', async () => {
  const { url } = await startProcess();
  expect(await requestJson(`${url}${STOREFRONT_PATH}/apple/demo`)).toMatchObject({ status: 404 });
});

test('with no store credentials, a recorded purchase grants nothing', async () => {
  const { installId } = await buyAndKill('apple');
  expect(await createInstall(await startProcess(), installId).getEntitlement()).toEqual(FREE);
});

test('a purchase that was answered 200 survives SIGKILL', async () => {
  const { installId } = await buyAndKill('apple');
  expect(await createInstall(await startProcess(sandbox.env), installId).getEntitlement()).toMatchObject(PRO);
});

test('an acknowledgement that SIGKILL interrupted is made at the next start', async () => {
  const stopIntercepting = sandbox.interceptRequests(({ url }, reply, proceed) =>
    url.endsWith(':acknowledge') ? reply.hijack() : proceed(),
  );
  const { subscription } = await buyAndKill('google');
  stopIntercepting();
  await startProcess(sandbox.env);
  await sandbox.expectAcknowledgement(subscription);
});

test('a purchase gets no verdict while PostgreSQL is unreachable, and succeeds afterwards', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.close);
  const install = createInstall(await startProcess({ ...sandbox.env, DATABASE_URL: proxy.url }));
  const { receipt } = await sandbox.buyProduct('google');
  proxy.cut();
  expect((await install.postPurchase(receipt)).status).toBeGreaterThanOrEqual(500);
  proxy.mend();
  expect(await install.postPurchase(receipt)).toMatchObject(PRO);
});

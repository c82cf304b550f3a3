import { connectDatabase } from '@train-times/server/database/connect';
import { randomBytes, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { testDatabaseUrl } from '../../../dev/demo.fixtures.ts';
import { startDemo } from '../../../dev/demo.ts';
import { startApns } from '../../../dev/push/apns.ts';
import { startFcm } from '../../../dev/push/fcm.ts';
import { stoppedClock } from '../../support/server.ts';
import { createTempDirectory } from '../../support/temp-directory.ts';

/** Changes from platform 2 to 1 at 08:15, leaves Clapham Junction at 08:34, and arrives at 08:39. */
export const TO_VICTORIA = { serviceId: 'ECR-20270112T0823Z-SN-CLJ-VIC', stop: { stationId: 'VIC', visitIndex: 0 } };
export const PLATFORM_CHANGE = 'Platform changed from 2 to 1';

export const createToken = () => randomBytes(32).toString('hex');
export const toIsoTime = (time) => `2027-01-12T${time}Z`;
export const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 30_000 });
const getAlertTitle = (payload) => (payload.aps?.alert ?? payload.notification)?.title;

export function createTokens(provider) {
  return { provider, deviceToken: createToken(), activityToken: provider === 'apns' ? createToken() : null };
}

export async function sendRequest(server, method, { installId, id }, body) {
  const response = await fetch(`${server.url}/follows/${id}`, {
    method,
    headers: { 'x-install-id': installId, ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** Follows the train to Victoria from a new install, unless `changes` say otherwise. */
export async function putFollow(server, provider, { installId = randomUUID(), id = randomUUID(), ...changes } = {}) {
  const request = { ...TO_VICTORIA, tokens: createTokens(provider), ...changes };
  return { installId, id, tokens: request.tokens, ...(await sendRequest(server, 'PUT', { installId, id }, request)) };
}

/** Starts the push stand-ins and a database, to which `startServer` adds servers on the demo railway at 08:10. */
export async function startCluster() {
  const clock = stoppedClock(toIsoTime('08:10'));
  const directory = await createTempDirectory();
  const writeCredential = (name, content) => {
    writeFileSync(join(directory, name), content);
    return join(directory, name);
  };
  const standIns = { apns: await startApns(writeCredential), fcm: await startFcm(writeCredential) };
  const pushEnv = { ...standIns.apns.env, ...standIns.fcm.env };
  const databaseUrl = await testDatabaseUrl();
  const db = connectDatabase(databaseUrl, pino({ level: 'silent' }));
  const servers = new Set();
  onTestFinished(async () => {
    await Promise.all([standIns.apns, standIns.fcm, ...servers].map((each) => each.close()));
    await db.destroy();
  });

  const listRows = () => db.selectFrom('follows').selectAll().execute();
  const listPushes = (provider, token) => standIns[provider].inbox.pushes.filter((push) => push.token === token);
  const isChecked = (row) => row.lease_id === null && row.next_check_at > clock.now();
  const waitForChecks = () => waitUntil(async () => (await listRows()).every(isChecked));

  return {
    clock,
    standIns,
    pushEnv,
    listRows,
    listPushes,
    waitForChecks,
    async startServer({ env, stream = false } = {}) {
      const server = await startDemo({ clock, databaseUrl, stream, env: { ...pushEnv, ...env } });
      servers.add(server);
      return server;
    },
    async stopServer(server) {
      servers.delete(server);
      await server.close();
    },
    /** Sets the clock to each time in turn, and waits until every follow that is then due has been checked. */
    async advanceTo(...times) {
      for (const time of times) {
        await waitForChecks();
        clock.set(toIsoTime(time));
      }
      await waitForChecks();
    },
    listAlertTitles({ tokens: { provider, deviceToken } }) {
      return listPushes(provider, deviceToken).flatMap(({ payload }) => getAlertTitle(payload) ?? []);
    },
    /** The alerts that a phone would be left showing, since each replaces any earlier one with its collapse id. */
    listDisplayedTitles({ tokens: { provider, deviceToken } }) {
      const titlesById = new Map();
      for (const { headers, payload } of listPushes(provider, deviceToken)) {
        const collapseId = headers['apns-collapse-id'] ?? payload.android?.notification?.tag ?? randomUUID();
        if (getAlertTitle(payload)) titlesById.set(collapseId, getAlertTitle(payload));
      }
      return [...titlesById.values()];
    },
    listStates({ tokens: { provider, deviceToken, activityToken } }) {
      return provider === 'apns'
        ? listPushes(provider, activityToken).map(({ payload }) => JSON.parse(payload.aps['content-state'].props))
        : listPushes(provider, deviceToken).flatMap(({ payload }) => JSON.parse(payload.data.body).state ?? []);
    },
  };
}

/** A cluster of one server, with one follow that has had its first check. */
export async function startWithFollow(provider, changes, serverOptions) {
  const cluster = await startCluster();
  const server = await cluster.startServer(serverOptions);
  const follow = await putFollow(server, provider, changes);
  await cluster.waitForChecks();
  return { ...cluster, server, follow };
}

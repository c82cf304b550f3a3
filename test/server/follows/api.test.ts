import { readSettings } from '@train-times/server/settings';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createToken, createTokens, PLATFORM_CHANGE, putFollow, sendRequest } from './follows.fixtures.ts';
import { startCluster, startWithFollow } from './follows.fixtures.ts';

const WITHOUT_CREDENTIALS = { env: { APNS_KEY_FILE: '', FCM_KEY_FILE: '' } };

test.each([
  ['an install id that is not a UUID', { installId: 'me' }, 400, 'malformed'],
  ['a token that is not hexadecimal', { tokens: { ...createTokens('apns'), deviceToken: '../x' } }, 400, 'malformed'],
  ['no token', { tokens: { provider: 'apns', deviceToken: null, activityToken: null } }, 400, 'malformed'],
  ['an unknown service', { serviceId: 'ECR-20270112T0823Z-XX-CLJ-VIC' }, 404, 'unknown_service'],
  ['a stop before the boarding station', { stop: { stationId: 'GTW', visitIndex: 0 } }, 404, 'unknown_station'],
])('rejects %s', async (_, changes, status, code) => {
  const server = await (await startCluster()).startServer();
  expect(await putFollow(server, 'apns', changes)).toMatchObject({ status, body: { error: { code } } });
});

test('a server without credentials says so, and stores nothing', async () => {
  const { follow, listRows } = await startWithFollow('fcm', {}, WITHOUT_CREDENTIALS);
  expect(follow).toMatchObject({ status: 501, body: { error: { code: 'push_not_configured' } } });
  expect(await listRows()).toEqual([]);
});

test('concurrent requests to two servers cannot exceed the limit of one install', async () => {
  const { startServer } = await startCluster();
  const servers = [await startServer(), await startServer()];
  const installId = randomUUID();
  const follows = await Promise.all([0, 1, 0, 1, 0, 1].map((index) => putFollow(servers[index], 'fcm', { installId })));
  expect(follows.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409, 409]);
  expect((await putFollow(servers[0], 'fcm')).status).toBe(200);
});

test("a repeated request keeps the server's alert history", async () => {
  const { server, follow, advanceTo, listRows, listAlertTitles } = await startWithFollow('fcm');
  const [{ alert_history: alertHistory }] = await listRows();
  await advanceTo('08:16');
  const { installId, id, tokens } = follow;
  expect((await putFollow(server, 'fcm', { installId, id, tokens, alertHistory })).status).toBe(200);
  await advanceTo('08:17');
  expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE]);
});

test('a change between what the app showed and the registration still alerts', async () => {
  const { server, advanceTo, waitForChecks, listRows, listAlertTitles } = await startWithFollow('fcm');
  const [{ alert_history: alertHistory }] = await listRows();
  await advanceTo('08:16');
  const lateFollow = await putFollow(server, 'fcm', { alertHistory });
  await waitForChecks();
  expect(listAlertTitles(lateFollow)).toEqual([PLATFORM_CHANGE]);
});

test('alerts go to a replaced token', async () => {
  const { server, follow, advanceTo, listAlertTitles } = await startWithFollow('apns');
  const tokens = { ...follow.tokens, deviceToken: createToken() };
  await sendRequest(server, 'PATCH', follow, { tokens });
  await advanceTo('08:16');
  expect([listAlertTitles(follow), listAlertTitles({ tokens })]).toEqual([[], [PLATFORM_CHANGE]]);
});

test('unfollowing deletes the follow, and can be repeated', async () => {
  const { server, follow, listRows } = await startWithFollow('apns');
  await sendRequest(server, 'DELETE', follow);
  expect(await listRows()).toEqual([]);
  expect((await sendRequest(server, 'DELETE', follow)).status).toBe(200);
});

test("one install cannot change or delete another's follow", async () => {
  const { server, follow, listRows } = await startWithFollow('apns');
  const otherInstall = { id: follow.id, installId: randomUUID() };
  expect((await sendRequest(server, 'PATCH', otherInstall, { tokens: createTokens('apns') })).status).toBe(404);
  await sendRequest(server, 'DELETE', otherInstall);
  expect(await listRows()).toMatchObject([{ device_token: follow.tokens.deviceToken }]);
});

test('a day-old follow is purged even after the credentials are removed', async () => {
  const { server, clock, stopServer, startServer, listRows } = await startWithFollow('apns');
  await stopServer(server);
  clock.set('2027-01-13T08:10Z');
  await startServer(WITHOUT_CREDENTIALS);
  await expect.poll(listRows, { timeout: 30_000 }).toEqual([]);
});

test.each([
  [{ APNS_TEAM_ID: '' }, 'APNS_TEAM_ID must be set, since APNS_KEY_FILE is.'],
  [{ APNS_URL: 'http://127.0.0.1' }, 'APNS_URL must be an https address.'],
  [{ FCM_PROJECT_ID: '' }, 'FCM_PROJECT_ID must be set, since FCM_KEY_FILE is.'],
])('names the invalid setting in %j', async (changes, expectedMessage) => {
  const { pushEnv } = await startCluster();
  expect(() => readSettings({ DATABASE_URL: 'postgres://unused', ...pushEnv, ...changes })).toThrow(expectedMessage);
});

import { MAX_UNCONFIRMED_SENDS } from '@train-times/server/follows/follow-checker';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startServer as startLoggedServer } from '../../support/server.ts';
import {
  createTokens,
  PLATFORM_CHANGE,
  putFollow,
  startCluster,
  startWithFollow,
  toIsoTime,
  waitUntil,
} from './follows.fixtures.ts';

const SHORT_TIMEOUT = { env: { NOTIFICATION_TIMEOUT_MS: '1500' } };

describe.each(['apns', 'fcm'])('%s', (provider) => {
  test('an alert that the service refuses is sent at the next check', async () => {
    const { follow, standIns, advanceTo, listAlertTitles } = await startWithFollow(provider);
    standIns[provider].inbox.fault = 'refuse';
    await advanceTo('08:16');
    standIns[provider].inbox.fault = null;
    await advanceTo('08:17', '08:18');
    expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE]);
  });

  test('an alert stays due if the service cannot be reached', async () => {
    const { standIns, advanceTo, listRows } = await startWithFollow(provider);
    await standIns[provider].close();
    await advanceTo('08:16');
    expect(await listRows()).toMatchObject([{ state: { row: { platform: '1' } }, alert_history: { platform: '2' } }]);
  });

  test('an alert that times out undelivered is sent at the next check', async () => {
    const { follow, standIns, advanceTo, listAlertTitles } = await startWithFollow(provider, {}, SHORT_TIMEOUT);
    standIns[provider].inbox.fault = 'drop';
    await advanceTo('08:16');
    standIns[provider].inbox.fault = null;
    await advanceTo('08:17', '08:18');
    expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE]);
  });

  test('an alert whose response is lost is replaced by its repeat', async () => {
    const { follow, standIns, advanceTo, ...cluster } = await startWithFollow(provider, {}, SHORT_TIMEOUT);
    standIns[provider].inbox.fault = 'hang';
    await advanceTo('08:16');
    standIns[provider].inbox.fault = null;
    await advanceTo('08:17', '08:18');
    expect(cluster.listAlertTitles(follow)).toEqual([PLATFORM_CHANGE, PLATFORM_CHANGE]);
    expect(cluster.listDisplayedTitles(follow)).toEqual([PLATFORM_CHANGE]);
  });

  test('a dead device token deletes its follows and no others', async () => {
    const { server, follow, standIns, advanceTo, listRows } = await startWithFollow(provider);
    const toGatwick = { serviceId: 'ECR-20270112T0951Z-SN-GTW-PMH', stop: { stationId: 'GTW', visitIndex: 0 } };
    await putFollow(server, provider, { ...toGatwick, tokens: follow.tokens });
    const otherFollow = await putFollow(server, provider);
    expect(await listRows()).toHaveLength(3);
    standIns[provider].inbox.deadTokens.add(follow.tokens.deviceToken);
    await advanceTo('08:16');
    expect(await listRows()).toMatchObject([{ id: otherFollow.id }]);
  });

  test('wrong credentials delete no token, and are logged without one', async () => {
    const { clock, pushEnv, startServer } = await startCluster();
    const { feeds } = await startServer();
    const env = { ...feeds.env, ...pushEnv, APNS_TEAM_ID: 'WRONG', FCM_PROJECT_ID: 'wrong' };
    const server = await startLoggedServer({ clock, env });
    onTestFinished(server.close);
    const { tokens } = await putFollow(server, provider);
    await waitUntil(() => server.logLines.some((line) => line.includes('"outcome":"failed"')));
    expect(server.logLines.join()).not.toContain(tokens.activityToken ?? tokens.deviceToken);
    expect(await server.db.selectFrom('follows').select('id').execute()).toHaveLength(1);
  });
});

test('an alert that never gets a response is sent MAX_UNCONFIRMED_SENDS times', async () => {
  const tokens = { ...createTokens('apns'), activityToken: null };
  const { follow, standIns, advanceTo, listAlertTitles } = await startWithFollow('apns', { tokens }, SHORT_TIMEOUT);
  standIns.apns.inbox.fault = 'hang';
  await advanceTo('08:16', '08:17', '08:18', '08:19', '08:20', '08:21');
  expect(listAlertTitles(follow)).toHaveLength(MAX_UNCONFIRMED_SENDS);
});

test('a dismissed Live Activity loses its token, and alerts continue', async () => {
  const { follow, standIns, advanceTo, listRows, listAlertTitles } = await startWithFollow('apns');
  standIns.apns.inbox.deadTokens.add(follow.tokens.activityToken);
  await advanceTo('08:14', '08:16');
  expect(await listRows()).toMatchObject([{ activity_token: null }]);
  expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE]);
});

describe('when the rail feed fails', () => {
  const failFeeds = ({ feeds }) => feeds.faults.set('RAIL_DEPARTURES', 'refuse').set('RAIL_SERVICE', 'refuse');

  test('the lock screen is marked not live, and the alert waits for live data', async () => {
    const { server, follow, advanceTo, listStates, listAlertTitles } = await startWithFollow('apns');
    failFeeds(server);
    await advanceTo('08:16');
    expect(listStates(follow).at(-1)).toMatchObject({ isLive: false, updatedTime: '08:10' });
    expect(listAlertTitles(follow)).toEqual([]);

    server.feeds.faults.clear();
    await advanceTo('08:18');
    expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE]);
  });

  test('the follow expires, and is deleted', async () => {
    const { server, follow, advanceTo, listStates, listRows } = await startWithFollow('fcm');
    failFeeds(server);
    await advanceTo('09:10');
    expect(listStates(follow).at(-1)).toMatchObject({ headline: 'No longer live', hasEnded: true });
    expect(await listRows()).toEqual([]);
  });
});

test('a final state that the service refuses is sent at the next check', async () => {
  const { follow, standIns, advanceTo, listStates } = await startWithFollow('fcm');
  standIns.fcm.inbox.fault = 'refuse';
  await advanceTo('08:41');
  standIns.fcm.inbox.fault = null;
  await advanceTo('08:43');
  expect(listStates(follow).at(-1).headline).toBe('Arrived');
});

describe('several servers', () => {
  test('two servers send each alert and each state of 250 follows once', async () => {
    const { startServer, advanceTo, listAlertTitles, listStates } = await startCluster();
    const servers = [await startServer(), await startServer()];
    const follows = await Promise.all(
      Array.from({ length: 250 }, (_, index) => putFollow(servers[index % 2], index < 125 ? 'apns' : 'fcm')),
    );
    await advanceTo('08:16', '08:17', '08:36', '08:37', '08:41');
    for (const follow of follows) {
      expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE, 'Your stop is next']);
      expect(listStates(follow).map(({ phase }) => phase)).toEqual(['waiting', 'waiting', 'approaching', 'arrived']);
    }
  }, 180_000);

  test('a restarted server does not repeat an alert', async () => {
    const { server, follow, advanceTo, stopServer, startServer, listAlertTitles } = await startWithFollow('apns');
    await advanceTo('08:16');
    await stopServer(server);
    await startServer();
    await advanceTo('08:17', '08:36');
    expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE, 'Your stop is next']);
  });

  test('a restarted server sends the alert that fell due while it was down', async () => {
    const { server, follow, clock, listAlertTitles, ...cluster } = await startWithFollow('fcm');
    await cluster.stopServer(server);
    clock.set(toIsoTime('08:16'));
    await cluster.startServer();
    await cluster.waitForChecks();
    expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE]);
  });

  test('a server that takes over an expired lease replaces the alert that is in flight', async () => {
    const env = { NOTIFICATION_TIMEOUT_MS: '8000' };
    const { follow, clock, standIns, listAlertTitles, ...cluster } = await startWithFollow('apns', {}, { env });
    standIns.apns.inbox.fault = 'hang';
    clock.set(toIsoTime('08:16'));
    await waitUntil(() => listAlertTitles(follow).length > 0);

    standIns.apns.inbox.fault = null;
    clock.set(toIsoTime('08:18'));
    await cluster.startServer();
    await cluster.waitForChecks();
    expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE, PLATFORM_CHANGE]);
    expect(cluster.listDisplayedTitles(follow)).toEqual([PLATFORM_CHANGE]);
  });
});

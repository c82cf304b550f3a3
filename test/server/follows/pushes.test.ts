import { describe, expect, test } from 'vitest';
import { createTokens, PLATFORM_CHANGE, putFollow, startWithFollow, toIsoTime } from './follows.fixtures.ts';

const toUnixSeconds = (time) => Date.parse(toIsoTime(time)) / 1000;

describe.each(['apns', 'fcm'])('%s', (provider) => {
  test('a train is followed through a platform change to arrival, and the follow is then deleted', async () => {
    const { follow, advanceTo, listAlertTitles, listStates, listRows } = await startWithFollow(provider);
    await advanceTo('08:16', '08:17', '08:25', '08:36', '08:37', '08:41');

    expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE, 'Your stop is next']);
    expect(listStates(follow)).toMatchObject([
      { headline: 'Leaves East Croydon', row: { platform: '2' } },
      { headline: 'Leaves East Croydon', row: { platform: '1', isPlatformChanged: true } },
      { headline: 'Next stop Clapham Junction' },
      { headline: 'Your stop is next' },
      { headline: 'Arrived', hasEnded: true },
    ]);
    expect(await listRows()).toEqual([]);
  });
});

test('a delay of unknown length alerts, and so does its later forecast', async () => {
  const toStPancras = { serviceId: 'ECR-20270112T0834Z-TL-LBG-CBG', stop: { stationId: 'STP', visitIndex: 0 } };
  const { follow, advanceTo, listAlertTitles } = await startWithFollow('fcm', toStPancras);
  await advanceTo('08:25', '08:30', '08:36', '08:40');
  expect(listAlertTitles(follow)).toEqual(['Delayed', 'Now 12 min late']);
});

test('the live boards follow a portion to its destination after the train divides', async () => {
  const toBognor = { serviceId: 'ECR-20270112T0821Z-SN-GTW-PMH', stop: { stationId: 'BOG', visitIndex: 0 } };
  const { follow, advanceTo, listStates } = await startWithFollow('fcm', toBognor);
  await advanceTo('08:47', '09:00', '09:31', '09:36');
  expect(listStates(follow).slice(1)).toMatchObject([
    { phase: 'travelling', isLive: true },
    { phase: 'travelling', isLive: true },
    { phase: 'approaching', isLive: true },
    { headline: 'Arrived' },
  ]);
});

test('a Live Activity gets urgent changes, low-priority heartbeats, stale dates and an end', async () => {
  const { follow, advanceTo, listPushes } = await startWithFollow('apns');
  await advanceTo('08:12', '08:14', '08:41');
  const pushes = listPushes('apns', follow.tokens.activityToken);
  expect(pushes.map(({ headers, payload }) => ({ priority: headers['apns-priority'], ...payload.aps }))).toMatchObject([
    { priority: '10', event: 'update', 'stale-date': toUnixSeconds('08:18') },
    { priority: '5', event: 'update', 'stale-date': toUnixSeconds('08:22') },
    { priority: '10', event: 'end', 'dismissal-date': toUnixSeconds('08:49') },
  ]);
});

test('an Android alert has the same tag whether the system or the app displays it', async () => {
  const { follow, advanceTo, listPushes } = await startWithFollow('fcm');
  await advanceTo('08:16');
  const { payload } = listPushes('fcm', follow.tokens.deviceToken).find((push) => push.payload.notification);
  const tag = `${follow.id}:platform`;
  expect(payload).toMatchObject({ data: { tag }, android: { notification: { tag } } });
});

test('with notifications refused, only the Live Activity is updated', async () => {
  const tokens = { ...createTokens('apns'), deviceToken: null };
  const { advanceTo, standIns } = await startWithFollow('apns', { tokens });
  await advanceTo('08:16');
  const pushTypes = standIns.apns.inbox.pushes.map(({ headers }) => headers['apns-push-type']);
  expect(pushTypes).toEqual(['liveactivity', 'liveactivity']);
});

test('twenty follows of one train share one call to the live boards', async () => {
  const { server, advanceTo, listAlertTitles } = await startWithFollow('fcm');
  const follows = await Promise.all(Array.from({ length: 19 }, () => putFollow(server, 'fcm')));
  const countCalls = () => server.feeds.callsTo('RAIL_DEPARTURES') + server.feeds.callsTo('RAIL_SERVICE');
  const initialCallCount = countCalls();
  await advanceTo('08:16');
  expect(follows.flatMap(listAlertTitles)).toHaveLength(19);
  expect(countCalls() - initialCallCount).toBe(1);
});

test('the Push Port alone is enough to alert', async () => {
  const env = { RAIL_DEPARTURES_KEY: '', RAIL_SERVICE_KEY: '', RAIL_SOAP_KEY: '' };
  const { server, advanceTo, listAlertTitles } = await startWithFollow('fcm', {}, { stream: true, env });
  await server.whenStreaming();
  const follow = await putFollow(server, 'fcm');
  await advanceTo('08:16');
  await server.whenStreaming();
  await advanceTo('08:17:30');
  await server.whenStreaming();
  await advanceTo('08:17:40');
  expect(listAlertTitles(follow)).toEqual([PLATFORM_CHANGE]);
}, 120_000);

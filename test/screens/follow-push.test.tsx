import { screen } from 'expo-router/testing-library';
import { press } from './support/actions';
import { ACTIVITY_TOKEN, createBackend, createPhone, DEVICE_TOKEN, IN_APP_NOTE } from './support/follow';
import { launchAndFollow, PLATFORM_CHANGE, queryCard, STOP_FOLLOWING } from './support/follow';
import { wait } from './support/launch';

const REFRESH_MS = 30_000;

async function changePlatform(backend) {
  backend.serviceChanges = { ECR: { platform: '5' } };
  await wait(REFRESH_MS);
}

test('a phone registers its tokens, and what the user has already seen', async () => {
  const { backend } = await launchAndFollow(createPhone());
  expect(backend.listFollows()).toMatchObject([
    {
      serviceId: 'ECR-1010',
      stop: { stationId: 'VIC', visitIndex: 0 },
      tokens: { provider: 'apns', deviceToken: DEVICE_TOKEN, activityToken: ACTIVITY_TOKEN },
      alertHistory: { platform: '4' },
    },
  ]);
  expect(screen.queryByText(IN_APP_NOTE)).toBeNull();
});

test('while the server alerts, its push is presented and the app adds no alert', async () => {
  const { backend, notifications } = await launchAndFollow(createPhone());
  await changePlatform(backend);
  expect(notifications.listener.shouldPresentAlert(backend.listFollows()[0].followId)).toBe(true);
  expect(screen.queryByText(PLATFORM_CHANGE)).toBeNull();
});

test('without push credentials, the app alerts, updates the lock screen and says that it must stay open', async () => {
  const backend = createBackend({ followStatus: 501 });
  const { lockScreen } = await launchAndFollow({ ...createPhone(), backend });
  await changePlatform(backend);
  expect(screen.getByText(PLATFORM_CHANGE)).toBeTruthy();
  expect(lockScreen.listStates()).toMatchObject([{ row: { platform: '5' } }]);
  expect(screen.getByText(IN_APP_NOTE)).toBeOnTheScreen();
});

test('the app does not alert after a registration whose response was lost', async () => {
  const backend = createBackend({ losesFollowResponses: true });
  await launchAndFollow({ ...createPhone(), backend });
  await changePlatform(backend);
  expect(queryCard()).toHaveAccessibleName(/platform changed/);
  expect(screen.queryByText(PLATFORM_CHANGE)).toBeNull();
});

test('the app alerts while registration fails, and then hands its history to the server', async () => {
  const backend = createBackend({ followStatus: 500 });
  await launchAndFollow({ ...createPhone(), backend });
  await changePlatform(backend);
  expect(screen.getByText(PLATFORM_CHANGE)).toBeTruthy();
  backend.followStatus = 200;
  await wait(REFRESH_MS);
  expect(backend.listFollows()).toMatchObject([{ alertHistory: { platform: '5' } }]);
});

test('the app takes over alerts when the server drops a dead token', async () => {
  const { backend } = await launchAndFollow(createPhone());
  backend.follows.clear();
  await wait(REFRESH_MS);
  await changePlatform(backend);
  expect(screen.getByText(PLATFORM_CHANGE)).toBeTruthy();
  expect(backend.listFollows()).toEqual([]);
});

test('with notifications refused, only the Live Activity is registered, and the card says so', async () => {
  const { backend } = await launchAndFollow(createPhone({ permission: 'refused' }));
  expect(backend.listFollows()).toMatchObject([{ tokens: { deviceToken: null, activityToken: ACTIVITY_TOKEN } }]);
  expect(screen.getByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen();
});

test('allowing notifications later turns pushed alerts on', async () => {
  const { backend, notifications } = await launchAndFollow(createPhone({ permission: 'refused' }));
  notifications.permission = 'granted';
  await wait(REFRESH_MS);
  expect(backend.listFollows()).toMatchObject([{ tokens: { deviceToken: DEVICE_TOKEN } }]);
  expect(screen.queryByText(/only while the app is open/)).toBeNull();
});

test('with Live Activities turned off, alerts are still registered', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const phone = createPhone();
  phone.lockScreen.addEntry = () => Promise.reject(new Error('Live Activities are not supported'));
  const { backend } = await launchAndFollow(phone);
  expect(backend.listFollows()).toMatchObject([{ tokens: { deviceToken: DEVICE_TOKEN, activityToken: null } }]);
});

test('unfollowing clears the card, the lock screen and the server', async () => {
  const { backend, lockScreen } = await launchAndFollow(createPhone());
  await press(STOP_FOLLOWING);
  expect([queryCard(), lockScreen.listStates(), backend.listFollows()]).toEqual([null, [], []]);
});

test('unfollowing offline warns, and reaches the server after a restart', async () => {
  const { backend, restart } = await launchAndFollow(createPhone());
  backend.isReachable = false;
  await press(STOP_FOLLOWING);
  expect(screen.getByText('You may still get alerts for this train')).toBeTruthy();
  expect(backend.listFollows()).toHaveLength(1);

  backend.isReachable = true;
  await restart();
  expect(backend.listFollows()).toEqual([]);
});

test('an app that opens offline does not overwrite a pushed lock screen', async () => {
  const { backend, lockScreen, restart } = await launchAndFollow(createPhone());
  const updateEntry = jest.spyOn(lockScreen, 'updateEntry');
  backend.isReachable = false;
  await restart();
  await wait(REFRESH_MS);
  expect(updateEntry).not.toHaveBeenCalled();
});

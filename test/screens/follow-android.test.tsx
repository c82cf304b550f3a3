import { deviceLockScreen } from '@train-times/app/src/platform/lock-screen/device-lock-screen.android';
import { registerFollowTask } from '@train-times/app/src/platform/lock-screen/register-follow-task.android';
import { deviceNotifications } from '@train-times/app/src/platform/notifications/device-notifications';
import * as Notifications from 'expo-notifications';
import { screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { press } from './support/actions';
import { launchAndFollow, STOP_FOLLOWING } from './support/follow';
import { NOW } from './support/launch';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ status: 'granted' }),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addPushTokenListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const MINUTE_MS = 60_000;

const listRequests = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

/** Follows a train through the real adapters. `pushState` runs the background task as a data message would. */
async function followOnAndroid() {
  jest.clearAllMocks();
  const app = await launchAndFollow({ notifications: deviceNotifications, lockScreen: deviceLockScreen });
  registerFollowTask(app);
  const [{ id: followId, state }] = JSON.parse(app.storage.read('follows')).value.follows;
  const [taskName, runTask] = defineTask.mock.lastCall;
  const pushState = (changes) => {
    Notifications.scheduleNotificationAsync.mockClear();
    return runTask({ data: { data: { dataString: JSON.stringify({ followId, state: { ...state, ...changes } }) } } });
  };
  return { ...app, followId, taskName, pushState };
}

test('following shows an ongoing notification, and schedules its "Not live" replacement', async () => {
  const { followId } = await followOnAndroid();
  expect(listRequests()).toMatchObject([
    {
      identifier: followId,
      content: {
        title: '10:10 London Victoria · On time',
        body: 'Platform 4 · Leaves East Croydon\nArrives 10:28',
        subtitle: 'Updated 10:05',
        sticky: true,
      },
    },
    {
      identifier: followId,
      content: { subtitle: 'Not live · last updated 10:05', sticky: false },
      trigger: { date: NOW + 8 * MINUTE_MS },
    },
  ]);
});

test('a push redraws the notification while the app is closed', async () => {
  const { pushState, taskName } = await followOnAndroid();
  screen.unmount();
  await pushState({ headline: 'Your stop is next' });
  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
  expect(listRequests()[0].content.body).toContain('Your stop is next');
});

test('a push that arrives late is drawn as not live', async () => {
  const { pushState } = await followOnAndroid();
  jest.setSystemTime(NOW + 20 * MINUTE_MS);
  await pushState({});
  expect(listRequests()).toMatchObject([{ content: { subtitle: 'Not live · last updated 10:05' } }]);
});

test('the final state can be dismissed', async () => {
  const { pushState } = await followOnAndroid();
  await pushState({ hasEnded: true });
  expect(listRequests()).toMatchObject([{ content: { sticky: false, autoDismiss: true } }]);
});

test('a push for a train that was unfollowed offline is not drawn, and deletes the follow', async () => {
  const { pushState, backend } = await followOnAndroid();
  backend.isReachable = false;
  await press(STOP_FOLLOWING);
  screen.unmount();
  backend.isReachable = true;
  await pushState({});
  expect([listRequests(), backend.listFollows()]).toEqual([[], []]);
});

test('in the foreground, alerts sound, the ongoing notification is silent, and data messages are hidden', async () => {
  const { followId } = await followOnAndroid();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const contents = [{ title: 'Platform 5', data: { followId } }, { title: '10:10' }, { data: { followId } }];
  expect(await Promise.all(contents.map((content) => handleNotification({ request: { content } })))).toMatchObject([
    { shouldShowList: true, shouldPlaySound: true },
    { shouldShowList: true, shouldPlaySound: false },
    { shouldShowList: false, shouldPlaySound: false },
  ]);
});

import { deviceLockScreen } from '@train-times/app/src/platform/lock-screen/device-lock-screen.ios';
import { press } from './support/actions';
import { ACTIVITY_TOKEN, createPhone, launchAndFollow, STOP_FOLLOWING } from './support/follow';
import { NOW, wait } from './support/launch';

const MINUTE_MS = 60_000;
const REFRESH_MS = 30_000;

const mockFactory = { start: jest.fn(), getInstances: jest.fn() };
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockFactory }));
// createURL reads the app's manifest, which does not exist under Jest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `traintimes://${path}`,
}));

/** Follows a train through the real iOS adapter. The activity has no push token at first. */
async function followOnIos() {
  const activityId = expect.getState().currentTestName;
  const activity = {
    getId: () => activityId,
    update: jest.fn(),
    end: jest.fn(),
    getPushToken: jest.fn(async () => null),
    addPushTokenListener: jest.fn(() => ({ remove() {} })),
  };
  mockFactory.start.mockReset().mockReturnValue(activity);
  mockFactory.getInstances.mockReturnValue([activity]);
  return { ...(await launchAndFollow({ ...createPhone(), lockScreen: deviceLockScreen })), activity };
}

test('following starts a Live Activity with a stale date', async () => {
  await followOnIos();
  expect(mockFactory.start.mock.calls).toMatchObject([
    [{ headline: 'Leaves East Croydon' }, expect.any(String), new Date(NOW + 8 * MINUTE_MS)],
  ]);
});

test('a token that is issued later is registered at once', async () => {
  const { activity, backend } = await followOnIos();
  activity.getPushToken.mockResolvedValue(ACTIVITY_TOKEN);
  const [onTokenChange] = activity.addPushTokenListener.mock.lastCall;
  onTokenChange();
  await wait();
  expect(backend.listFollows()).toMatchObject([{ tokens: { activityToken: ACTIVITY_TOKEN } }]);
});

test('arrival ends the activity, which stays for ten minutes', async () => {
  const { activity, backend } = await followOnIos();
  backend.serviceChanges = { VIC: { actual: '10:28' } };
  jest.setSystemTime(NOW + 23 * MINUTE_MS);
  await wait(REFRESH_MS);
  expect(activity.end.mock.calls).toMatchObject([[{ after: new Date(NOW + 33 * MINUTE_MS) }, { headline: 'Arrived' }]]);
});

test('unfollowing after a restart ends the activity that was started before it', async () => {
  const { activity, restart } = await followOnIos();
  await restart();
  await press(STOP_FOLLOWING);
  expect(activity.end.mock.calls).toEqual([['immediate']]);
});

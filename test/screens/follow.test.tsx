import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { press } from './support/actions';
import { createBackend, IN_APP_NOTE, launchAndFollow, PLATFORM_CHANGE, queryCard } from './support/follow';
import { STOP_FOLLOWING } from './support/follow';
import { launch, NOW, wait } from './support/launch';

const REFRESH_MS = 30_000;
const MINUTE_MS = 60_000;
const CANCELLED = { isCancelled: true, expected: 'Cancelled', lateMinutes: null };

const listStopLabels = () =>
  screen.getAllByRole('button', { name: /^Follow to/ }).map(({ props }) => props.accessibilityLabel);

async function skipMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  await wait(REFRESH_MS);
}

async function openStopChooser(serviceId) {
  act(() => router.navigate(`/follow/${serviceId}`));
  await wait();
}

test('a free user follows a train, which is pinned above Departures', async () => {
  await launchAndFollow();
  expect(screen).toHavePathname('/');
  expect(queryCard()).toHaveAccessibleName('Following: 10:10 London Victoria, On time, platform 4, Arrives 10:28');
  expect(screen.getByText('Leaves East Croydon in 5 min')).toBeOnTheScreen();
  expect(screen.getByText(IN_APP_NOTE)).toBeOnTheScreen();
});

test("the board's destination is offered first", async () => {
  await launch({ path: '/follow/ECR-1010', fetch: createBackend().fetch, preferences: { destinationFilterId: 'VIC' } });
  expect(listStopLabels()[0]).toBe('Follow to London Victoria, 10:28');
});

test.each([
  ['cancelled', CANCELLED],
  ['already reached', { actual: '10:04' }],
])('a stop that is %s is not offered', async (_, CLJ) => {
  await launch({ path: '/follow/ECR-1010', fetch: createBackend({ serviceChanges: { CLJ } }).fetch });
  expect(listStopLabels()).toEqual(['Follow to London Victoria, 10:28']);
});

test.each([{ isCancelled: true }, { isLive: false }])('a service with %j has no Follow button', async (changes) => {
  await launch({ path: '/service/ECR-1010', fetch: createBackend({ serviceChanges: changes }).fetch });
  expect(screen.getByText('Calling points')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});

test('a platform change alerts on any screen', async () => {
  const { backend } = await launchAndFollow();
  await press('Stations', 'tab');
  backend.serviceChanges = { ECR: { platform: '5' } };
  await wait(REFRESH_MS);
  expect(screen.getAllByText(PLATFORM_CHANGE)).toHaveLength(1);
});

test('a restart keeps the follow and does not repeat its alert', async () => {
  const { backend, restart } = await launchAndFollow();
  backend.serviceChanges = { ECR: { platform: '5' } };
  await wait(REFRESH_MS);
  await restart();
  await skipMinutes(1);
  expect(queryCard()).toHaveAccessibleName(/platform changed from 4 to 5/);
  expect(screen.queryByText(PLATFORM_CHANGE)).toBeNull();
});

test('a cancellation alerts with its reason', async () => {
  const { backend } = await launchAndFollow();
  backend.serviceChanges = { isCancelled: true, ECR: CANCELLED, reason: 'No driver.' };
  await wait(REFRESH_MS);
  expect(screen.getByText('The 10:10 to London Victoria will not run from East Croydon. No driver.')).toBeTruthy();
  expect(queryCard()).toHaveAccessibleName(/Cancelled/);
});

test('offline, the card gives its data time and stops counting down', async () => {
  const { backend } = await launchAndFollow();
  backend.isReachable = false;
  await wait(REFRESH_MS);
  expect(queryCard()).toHaveAccessibleName(/Not live · last updated 10:05/);
  expect(screen.getByText('Leaves East Croydon')).toBeOnTheScreen();
});

test('a phone that is offline past the booked arrival resumes following a late train', async () => {
  const { backend } = await launchAndFollow();
  backend.isReachable = false;
  await skipMinutes(60);
  backend.isReachable = true;
  backend.serviceChanges = { ECR: { expected: '11:15', lateMinutes: 65 } };
  await wait(REFRESH_MS);
  expect(queryCard()).toHaveAccessibleName(/Exp 11:15/);
});

test('the card shows the arrival for ten minutes, and then goes', async () => {
  const { backend } = await launchAndFollow();
  backend.serviceChanges = { VIC: { actual: '10:28' } };
  await skipMinutes(23);
  expect(screen.getByText('Arrived')).toBeOnTheScreen();
  await skipMinutes(10);
  expect(queryCard()).toBeNull();
});

test("the morning's follow is not shown when the app is next opened in the evening", async () => {
  const { storage } = await launchAndFollow();
  screen.unmount();
  await launch({ storage, clock: { now: () => NOW + 480 * MINUTE_MS } });
  expect(queryCard()).toBeNull();
  expect(storage.read('follows')).not.toContain('Victoria');
});

test('a fourth train can be followed once another is stopped', async () => {
  await launchAndFollow();
  for (const serviceId of ['second', 'third']) {
    await openStopChooser(serviceId);
    await press(/^Follow to Clapham/);
  }
  await openStopChooser('fourth');
  expect(screen.getByText('You can follow 3 trains at once')).toBeOnTheScreen();

  fireEvent.press(screen.getAllByRole('button', { name: STOP_FOLLOWING })[0]);
  await wait();
  expect(listStopLabels()).toHaveLength(2);
});

test('a follow that cannot be saved still works, and says so', async () => {
  const { storage } = await launch({ path: '/follow/ECR-1010', fetch: createBackend().fetch });
  storage.isFull = true;
  await press(/^Follow to Clapham/);
  expect(queryCard()).toBeOnTheScreen();
  expect(screen.getByText(/followed only until the app closes/)).toBeTruthy();
});

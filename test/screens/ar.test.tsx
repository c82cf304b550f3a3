import { useReducedMotion } from '@train-times/app/src/platform/reduced-motion';
import { steadyTrajectory } from '@train-times/core/motion/motion.fixtures';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';
import { createPositionsAnswer, placedTrain } from '../support/placed-train';
import { press } from './support/actions';
import { fixedAttitude, fixedCamera } from './support/ar-devices';
import { BESIDE_EAST_CROYDON, launch, NOW, wait } from './support/launch';

// The router's test library swaps Reanimated for its mock, which runs no frames.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@shopify/react-native-skia', () => ({ Canvas: 'Canvas', Path: 'Path' }));

const BANNER = 'Estimated positions · not all trains shown · freight never shown';
const DUE_NORTH = { ...BESIDE_EAST_CROYDON, lat: 51.3855 };
const DUE_EAST = { ...BESIDE_EAST_CROYDON, lon: -0.08 };

const positions = (...trains) => ({ '/positions': createPositionsAnswer(trains, NOW) });
const button = (name) => screen.queryByRole('button', { name });
const layOut = (element, layout) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...layout } } });

/** Presses a control that opens the view, and gives the view the sizes that Jest does not. */
async function enterBy(name, role) {
  await press(name, role);
  if (!screen.queryByTestId('viewfinder')) return;
  layOut(screen.getByTestId('viewfinder'), { width: 390, height: 750 });
  layOut(screen.getByTestId('label-area'), { y: 70, width: 390, height: 520 });
  await wait(500);
}

async function openAr(options = {}) {
  const phone = await launch({ path: '/ar', answers: positions(placedTrain(DUE_NORTH, NOW)), ...options });
  await enterBy('Accept');
  return phone;
}

test('a train 90° right of the heading has an edge arrow on the right, until the user turns to it', async () => {
  const { attitude } = await openAr({ answers: positions(placedTrain(DUE_EAST, NOW)) });
  expect(button(/^Turn right for the 10:08 Brighton, 840 m/)).toHaveStyle({ marginLeft: 'auto' });
  expect(button(/^Turn left|Arrives/)).toBeNull();

  attitude.turnTo(90);
  await wait(1000);
  expect(button(/^Turn/)).toBeNull();
  expect(button(/^10:08 Brighton, Arrives in 2 min, from ahead/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Compass: facing east')).toBeOnTheScreen();
});

test('a beacon gives destination, expected time, distance and doubt', async () => {
  const { call } = placedTrain(DUE_NORTH, NOW);
  const late = { status: 'late', lateMinutes: 4, call: { ...call, scheduled: '10:04', expected: '10:08' } };
  await openAr({ answers: positions(placedTrain(DUE_NORTH, NOW, late)) });
  expect(screen.getByText('10:04 Brighton')).toBeOnTheScreen();
  expect(screen.getByText('Expected 10:08 · 1.2 km ± 150 m')).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('a train turns stale between answers, and distances follow the units', async () => {
  const staleAt = new Date(NOW + 2000).toISOString();
  await openAr({ answers: positions(placedTrain(DUE_NORTH, NOW, { staleAt })), preferences: { units: 'imperial' } });
  expect(button(/On time/)).toBeOnTheScreen();
  await wait(2000);
  expect(button(/Last reported ahead of you, Stale, 0.7 mi/)).toBeOnTheScreen();
});

test('beside the Underground, it is marked and the trains are those of the nearest rail station', async () => {
  const { server } = await openAr({ place: { lat: 51.5102, lon: -0.1284 } });
  expect(server.requests).toContain('/positions?station=CHX');
  expect(screen.getByLabelText(/^Leicester Square Underground station/)).toBeOnTheScreen();
});

test('the safety notice comes before the camera, once a launch', async () => {
  const { camera, attitude } = await launch({ path: '/ar', answers: positions() });
  expect(screen.getByText('Stay safe near the railway')).toBeOnTheScreen();
  expect(camera.isOn).toBe(false);
  await enterBy('Accept');
  expect(attitude.requestPermission).toHaveBeenCalled();
  await press('Stations', 'tab');
  await enterBy('AR', 'tab');
  expect(button('Accept')).toBeNull();
  expect(camera.isOn).toBe(true);
});

afterEach(async () => {
  // Reanimated must see its last frame before the next test's timers replace these.
  await wait(100);
  AppState.currentState = 'active';
});

async function leaveApp() {
  AppState.currentState = 'background';
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
}

test.each([
  ['on another tab', () => press('Stations', 'tab')],
  ['in the background', leaveApp],
])('the camera, sensors and polling stop %s', async (_, hide) => {
  const { camera, attitude, server } = await openAr();
  const running = () => [
    camera.isOn,
    attitude.listeners.size,
    server.requests.filter((path) => path.startsWith('/positions')).length,
  ];
  expect(running()).toEqual([true, 1, 1]);
  await hide();
  await wait(65_000);
  expect(running()).toEqual([false, 0, 1]);
});

test('offline, it says so and draws no trains until the server is back', async () => {
  const { server } = await openAr();
  server.isReachable = false;
  await wait(30_000);
  expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
  expect(button(/Brighton/)).toBeNull();
  server.isReachable = true;
  await wait(6000);
  expect(button(/Brighton/)).toBeOnTheScreen();
});

test('a view with no trains does not pass for a clear line', async () => {
  await openAr({ answers: positions() });
  expect(screen.getByText('Trains can pass at any time.')).toBeOnTheScreen();
});

test('a compass more than 30° out asks to be calibrated', async () => {
  const { attitude } = await openAr();
  attitude.reportAccuracy(31);
  expect(screen.getByText('Calibrate compass')).toBeOnTheScreen();
  attitude.reportAccuracy(30);
  expect(screen.queryByText('Calibrate compass')).toBeNull();
});

test('walking dims the view until the user stands still', async () => {
  const { location } = await openAr();
  for (const metresPerSecond of [1.3, 1.4]) location.moveTo({ ...BESIDE_EAST_CROYDON, metresPerSecond });
  expect(screen.getByRole('alert')).toHaveTextContent(/Please stand still/);
  expect(button(/Brighton/)).toBeNull();
  await wait(6000);
  expect(button(/Brighton/)).toBeOnTheScreen();
});

test('a refused camera is explained, with a button to the settings', async () => {
  await openAr({ camera: fixedCamera('refused') });
  expect(screen.getByText('AR needs the camera')).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ['The camera did not start', { camera: fixedCamera('unavailable') }],
  ['No compass', { attitude: fixedAttitude(null) }],
  ['AR needs your location', { place: null }],
])('"%s" keeps the banner and offers the map', async (title, phone) => {
  await openAr(phone);
  await wait(3000);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(button('See trains on the map')).toBeOnTheScreen();
  expect(button(/Brighton/)).toBeNull();
});

test.each([true, false])(
  'a corrected train jumps to its new position only with reduced motion: %s',
  async (isReduced) => {
    useReducedMotion.mockReturnValue(isReduced);
    const leavingAt = (startsAt) =>
      positions(
        placedTrain(DUE_EAST, NOW, {
          trajectory: steadyTrajectory([DUE_EAST, BESIDE_EAST_CROYDON], { startsAt, seconds: 120 }),
        }),
      );
    const { server } = await openAr({ answers: leavingAt(NOW) });
    Object.assign(server.answers, leavingAt(NOW + 60_000));
    await wait(NOW + 30_300 - Date.now());
    expect(button(/10:08 Brighton.*840 m/) !== null).toBe(isReduced);
  },
);

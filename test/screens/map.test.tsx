import { useReducedMotion } from '@train-times/app/src/platform/reduced-motion';
import { encodePath, pathThrough } from '@train-times/core/geometry/path';
import { distanceBetween } from '@train-times/core/map/plane';
import { steadyTrajectory } from '@train-times/core/motion/motion.fixtures';
import { MINUTE_MS, toIso } from '@train-times/core/time/instant';
import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';
import { createPositionsAnswer, placedTrain } from '../support/placed-train';
import { pointOnMap, trainMarkersIn } from '../support/train-markers';
import { press } from './support/actions';
import { launch, NOW, wait } from './support/launch';
import { loadCanvasKit, shownPicture, shownPixels } from './support/skia';

// The router's test library swaps Reanimated for its mock, which runs no frames.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@shopify/react-native-skia', () => require('./support/skia').skiaOnCanvasKit());
beforeAll(loadCanvasKit);
// Runs after the automatic unmount. Reanimated must see its last frame before the next test replaces the timers.
afterEach(() => wait(100));
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 0, height: 0 });

const SIZE = { width: 390, height: 760 };
const EAST_CROYDON = { lat: 51.37545, lon: -0.09278 };
// Two straights of one length, so that the bend is half-way along the track and far from half-way as the crow flies.
const A = { lat: 51.39545, lon: -0.09278 };
const BEND = { lat: 51.38545, lon: -0.07278 };
const LINE = [A, BEND, EAST_CROYDON];

/** It left A at 10:00 and is expected at East Croydon at 10:10. The clock says 10:05. */
const running = (changes = {}) =>
  placedTrain(BEND, NOW, {
    headcode: '1A23',
    operator: 'Southern',
    uncertaintyMetres: 300,
    lastReport: { name: 'Selhurst', event: 'departed', at: toIso(NOW - 5 * MINUTE_MS) },
    call: { stationId: 'ECR', scheduled: '10:07', expected: '10:10', platform: '3' },
    trajectory: steadyTrajectory(LINE, { startsAt: NOW - 5 * MINUTE_MS, seconds: 600 }),
    ...changes,
  });
const standingAtA = (changes) => running({ ...A, trajectory: placedTrain(A, NOW).trajectory, ...changes });

async function openMap(positions, options = {}) {
  const answers = {
    '/positions': Array.isArray(positions) ? () => createPositionsAnswer(positions, Date.now()) : positions,
    '/service/brighton/route': {
      stale: false,
      generatedAt: toIso(NOW),
      paths: [encodePath(pathThrough(LINE))],
      calls: [{ stationId: 'ECR', name: 'East Croydon', ...EAST_CROYDON }],
    },
  };
  const phone = await launch({ path: '/map', answers, ...options });
  fireEvent(screen.getByRole('img', { name: /^Map/ }), 'layout', { nativeEvent: { layout: SIZE } });
  await wait(800);
  return phone;
}

const markers = () => trainMarkersIn(shownPixels(SIZE));
const pointsFrom = (marker, place) =>
  distanceBetween(marker, pointOnMap(place, { centre: EAST_CROYDON, acrossMetres: 8000, ...SIZE }));

test.each([
  [{ lateMinutes: -2 }, 'green', '2 min early'],
  [{ lateMinutes: 1 }, 'green', 'On time'],
  [{ lateMinutes: 2 }, 'amber', '2 min late'],
  [{ lateMinutes: 5 }, 'amber', '5 min late'],
  [{ lateMinutes: 6 }, 'red', '6 min late'],
  [{ status: 'cancelled' }, 'red', 'Cancelled'],
])('half-way through its time, a train with %j is half-way along the track and %s', async (changes, colour, words) => {
  await openMap([running(changes)]);
  expect(markers()).toMatchObject([{ colour }]);
  expect(pointsFrom(markers()[0], BEND)).toBeLessThan(2);

  await press('List the trains');
  expect(
    screen.getByRole('button', { name: new RegExp(`^Train to Brighton, ${words}, estimated near`) }),
  ).toBeVisible();
});

test('a train last reported 20 minutes ago is grey, stays there and is labelled stale', async () => {
  const lastReport = { name: 'Selhurst', event: 'departed', at: toIso(NOW - 20 * MINUTE_MS) };
  await openMap([standingAtA({ stale: true, lateMinutes: 9, lastReport })]);
  expect(markers()).toMatchObject([{ colour: 'grey' }]);
  expect(pointsFrom(markers()[0], A)).toBeLessThan(2);

  await press('List the trains');
  await press(/^Train to Brighton, Stale/);
  expect(screen.getByText('Stale')).toBeVisible();
  expect(screen.getByText('Left Selhurst at 09:45, 20 min ago')).toBeVisible();
  expect(screen.queryByText(/Probably within/)).toBeNull();
});

test('a train turns grey when its report gets too old, without waiting for the next answer', async () => {
  await openMap([standingAtA({ staleAt: toIso(NOW + 2000) })]);
  expect(markers()).toMatchObject([{ colour: 'green' }]);
  await wait(2500);
  expect(markers()).toMatchObject([{ colour: 'grey' }]);
});

test('a link to a service follows it, with a card that leads to its details', async () => {
  const byService = (url) =>
    createPositionsAnswer(url.searchParams.has('service') ? [running({ lateMinutes: 3, isLive: false })] : [], NOW);
  await openMap(byService, { path: '/map?service=brighton' });
  expect(Math.abs(markers()[0].x - SIZE.width / 2)).toBeLessThan(3);
  expect(screen.getByRole('switch', { name: 'Keep in view' })).toBeChecked();
  for (const words of [
    'Brighton',
    '1A23 · Southern',
    '3 min late',
    'Estimated',
    'No longer live',
    'Probably within 300 m of here',
  ]) {
    expect(screen.getByText(words)).toBeVisible();
  }
  await press('Service details');
  expect(screen).toHavePathname('/service/brighton');
});

test.each([
  ['cannot be placed', () => createPositionsAnswer([], NOW), 'This train is not on the map'],
  ['is unknown', () => new Response('{}', { status: 404 }), 'Train not found'],
])('a link to a service that %s says so', async (_, answer, title) => {
  await openMap((url) => (url.searchParams.has('service') ? answer() : createPositionsAnswer([], NOW)), {
    path: '/map?service=gone',
  });
  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('positions refresh every 30 seconds, and offline no train is drawn', async () => {
  const { server } = await openMap([standingAtA()]);
  await wait(30_000);
  expect(server.requests.filter((path) => path === '/positions?station=ECR')).toHaveLength(2);

  server.isReachable = false;
  await wait(30_000);
  expect(screen.getByText('Live data unavailable')).toBeVisible();
  expect(markers()).toEqual([]);

  server.isReachable = true;
  await wait(6000);
  expect(markers()).toHaveLength(1);
});

test("the server's last answer is not drawn once its feed has failed", async () => {
  await openMap(createPositionsAnswer([running()], NOW, { stale: true }));
  expect(screen.getByText('Live data unavailable')).toBeVisible();
  expect(markers()).toEqual([]);
});

test.each([
  ['the chosen station', { preferences: { nearestMode: false, selectedStationId: 'YRK' } }, 'YRK'],
  [
    'rail beside a chosen Underground station',
    { preferences: { nearestMode: false, selectedStationId: '940GZZLUBXN' } },
    'BRX',
  ],
  ['the nearest rail station when the Underground is nearer', { place: { lat: 51.4891, lon: -0.1338 } }, 'VXH'],
])('shows the trains of %s', async (_, options, crs) => {
  const { server } = await openMap([], options);
  expect(server.requests.filter((path) => path.startsWith('/positions'))).toEqual([`/positions?station=${crs}`]);
  expect(screen.queryByRole('switch', { name: 'All trains' })).toBeNull();
});

test('with no location and no station, it leads to Stations', async () => {
  await openMap([], { place: null });
  await press('Choose a station');
  expect(screen).toHavePathname('/stations');
});

test('nothing is drawn while nothing moves', async () => {
  await openMap([standingAtA()]);
  await wait(1000);
  expect(markers()).toHaveLength(1);
  const picture = shownPicture();
  await wait(5000);
  expect(shownPicture() === picture).toBe(true);
});

test('drawing and polling stop while another tab is showing', async () => {
  const { server } = await openMap([running()]);
  await press('Stations', 'tab');
  const picture = shownPicture();
  server.requests.length = 0;
  await wait(65_000);
  expect(shownPicture() === picture).toBe(true);
  expect(server.requests.filter((path) => path.startsWith('/positions'))).toEqual([]);

  await press('Map', 'tab');
  await wait(800);
  expect(pointsFrom(markers()[0], BEND)).toBeGreaterThan(15);
});

describe.each([true, false])('when reduced motion is %s', (isReduced) => {
  beforeEach(() => void useReducedMotion.mockReturnValue(isReduced));

  test(`a corrected train ${isReduced ? 'jumps' : 'slides'} to its new position`, async () => {
    const { server } = await openMap([running()]);
    // Half a minute later than first thought, which puts it back at the bend when the next answer comes.
    const trajectory = steadyTrajectory(LINE, { startsAt: NOW - 4.5 * MINUTE_MS, seconds: 600 });
    server.answers['/positions'] = () => createPositionsAnswer([running({ trajectory })], Date.now());
    await wait(NOW + 30_300 - Date.now());
    expect(pointsFrom(markers()[0], BEND) < 2).toBe(isReduced);
  });

  test(`the camera ${isReduced ? 'jumps' : 'glides'} to a new zoom`, async () => {
    await openMap([standingAtA()]);
    await press('Zoom in');
    await wait(100);
    const expected = pointOnMap(A, { centre: EAST_CROYDON, acrossMetres: 4000, ...SIZE });
    expect(distanceBetween(markers()[0], expected) < 2).toBe(isReduced);
  });
});

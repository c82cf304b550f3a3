import { expect } from 'vitest';
import { createPositionsAnswer, placedTrain } from '../support/placed-train.ts';
import { bearingTo, errorDeg, FOOTBRIDGE, openAr } from './support/ar.ts';
import { journeys } from './support/journey.ts';

const test = journeys();

const EAST_CROYDON = { lat: 51.37545, lon: -0.09278 };
const WINDMILL_BRIDGE = { lat: 51.384, lon: -0.0908 };

async function nextArrival({ demo, clock }) {
  const { positions } = await (await fetch(`${demo.url}/positions?station=ECR`)).json();
  const arrivesAt = ({ call }) => Date.parse(call.arrivesAt);
  return positions
    .filter((train) => train.call.departsAt && arrivesAt(train) > clock.now() + 150_000)
    .sort((a, b) => arrivesAt(a) - arrivesAt(b))[0];
}

/** Opens AR with one train, which stands still, in place of the server's. */
function openWithOneTrain(open, clock) {
  const json = createPositionsAnswer([placedTrain(WINDMILL_BRIDGE, clock.now())], clock.now());
  return openAr(async (options) => {
    const page = await open(options);
    await page.route('**/positions?*', (route) => route.fulfill({ json }));
    return page;
  });
}

const pinX = async (page, id) => (await page.getByTestId(`pin-${id}`).boundingBox()).x;
const beacons = (page) => page.getByRole('group', { name: 'In view' }).getByRole('button');

test('a train 90° to the right has an edge arrow on the right, and a beacon once faced', async ({
  open,
  demo,
  clock,
}) => {
  const train = await nextArrival({ demo, clock });
  const { page, point } = await openAr(open);
  await point({ heading: bearingTo(train) - 90 });
  const arrow = await page.getByRole('button', { name: /^Turn right for the/ }).boundingBox();
  expect(arrow.x + arrow.width).toBeGreaterThan(370);
  expect(await page.getByTestId(`pin-${train.runKey}`).count()).toBe(0);

  await page.getByRole('button', { name: /departures placed/ }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${train.call.scheduled} ${train.destinationName}.*from your right`) })
    .waitFor();
  await page.getByRole('button', { name: 'Close' }).click();

  await point({ heading: bearingTo(train) });
  await page.getByTestId(`pin-${train.runKey}`).waitFor();
});

test('on a laptop, the demo shows track and trains, turns when dragged, and opens a beacon', async ({ open }) => {
  const page = await open({ path: '/ar' });
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('img', { name: /^East Croydon station/ }).waitFor();
  expect(await page.getByTestId('ground').locator('path').first().getAttribute('d')).toMatch(/^M.+Z$/);
  await beacons(page).first().waitFor();

  await beacons(page).first().press('Enter');
  await page.getByRole('list', { name: 'Calling points' }).getByText('East Croydon', { exact: true }).waitFor();
  await page.getByText(/^(Left|Passed|Arrived at) .+ at \d\d:\d\d|^No report of this train/).waitFor();

  await page.getByRole('button', { name: 'Close' }).click();
  await drag(page, { x: 380, y: 560 }, -360);
  await page.getByLabel('Compass: facing north-east').waitFor();
});

test('pins are within 0.5° of their places, pitched, rolled and across north', async ({ open, clock }) => {
  const { page, point } = await openWithOneTrain(open, clock);
  const holds = [
    { heading: 359 },
    { heading: 1 },
    { heading: 10, pitch: 18 },
    { heading: 357, pitch: -15 },
    { heading: 358, pitch: 8, roll: 35 },
    { heading: 12, pitch: -6, roll: -70 },
  ];
  for (const hold of holds) {
    await point(hold);
    await expect.poll(() => errorDeg(page, 'brighton', WINDMILL_BRIDGE, hold)).toBeLessThan(0.5);
    await expect.poll(() => errorDeg(page, 'ECR', EAST_CROYDON, hold)).toBeLessThan(0.5);
  }
});

test('sensor readings and frames move the beacons without rendering React', async ({ open, clock }) => {
  const { page, point, send } = await openWithOneTrain(open, clock);
  await point({ heading: 0 });
  await beacons(page).waitFor();
  const commits = () => page.evaluate(() => window.seen.commits);
  const places = new Set();
  async function shake(readings) {
    for (let reading = 0; reading < readings; reading++) {
      await send({ heading: 0.4 * Math.sin(reading), pitch: 0.2 * Math.cos(reading) });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      places.add(await pinX(page, 'brighton'));
    }
  }
  await shake(30);
  const before = await commits();
  await shake(120);
  expect(before).toBeGreaterThan(0);
  expect(places.size).toBeGreaterThan(60);
  // A refresh or a new minute may fall within the run.
  expect((await commits()) - before).toBeLessThan(10);
});

test('the track can be dragged and pinched into line, and the lens is remembered', async ({ open }) => {
  const { page, point } = await openAr(open);
  const hold = { heading: bearingTo(EAST_CROYDON) };
  await point(hold);
  await expect.poll(() => errorDeg(page, 'ECR', EAST_CROYDON, hold)).toBeLessThan(0.2);
  await page.getByRole('button', { name: 'Line up' }).click();
  const start = await pinX(page, 'ECR');
  const shift = async () => (await pinX(page, 'ECR')) - start;

  await drag(page, { x: 100, y: 500 }, 80);
  await expect.poll(shift).toBeCloseTo(80, -1.3);
  await pinch(page);
  await expect.poll(shift).toBeGreaterThan(95);

  await page.getByRole('button', { name: 'Done' }).click();
  const lens = await page.evaluate(() => JSON.parse(localStorage.getItem('train-times/lens')));
  expect(lens.value.zoom).toBeGreaterThan(1.2);

  await page.getByRole('button', { name: 'Line up' }).click();
  await page.getByRole('button', { name: 'Reset' }).click();
  await expect.poll(shift).toBeCloseTo(0, -1);
});

test('the camera, sensors and exact location stop on another tab, and start again', async ({ open }) => {
  const { page, point } = await openAr(open);
  const running = () =>
    page.evaluate(() => {
      const { tracks, listeners, exactWatches } = window.seen;
      return [tracks.filter((track) => track.readyState === 'live').length, listeners, exactWatches.size];
    });
  await point({ heading: 0 });
  expect(await running()).toEqual([1, 1, 1]);
  await page.getByRole('tab', { name: 'Departures' }).click();
  await expect.poll(running).toEqual([0, 0, 0]);
  await page.getByRole('tab', { name: 'AR', exact: true }).click();
  await expect.poll(running).toEqual([1, 1, 1]);
});

test('a browser that refuses the camera is told how to allow it', async ({ open }) => {
  const { page, point } = await openAr(open, { permissions: ['geolocation'] });
  await page.getByRole('heading', { name: 'AR needs the camera' }).waitFor();
  await page.context().grantPermissions(['camera', 'accelerometer', 'gyroscope', 'magnetometer']);
  await page.getByRole('button', { name: 'Try again' }).click();
  await point({ heading: 0 });
});

test('no compass and a poor location are each reported', async ({ open }) => {
  const { page, point } = await openAr(open, {
    geolocation: { latitude: FOOTBRIDGE.lat, longitude: FOOTBRIDGE.lon, accuracy: 400 },
  });
  await page.getByRole('heading', { name: 'No compass' }).waitFor();
  await point({ heading: 0 });
  await page.getByText('Poor location').waitFor();
});

async function drag(page, { x, y }, across) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + across, y, { steps: 20 });
  await page.mouse.up();
}

async function pinch(page) {
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, reach) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reach ? [-reach, reach].map((by, id) => ({ id, x: 195, y: 400 + by })) : [],
    });
  await touch('touchStart', 60);
  for (let reach = 65; reach <= 110; reach += 5) await touch('touchMove', reach);
  await touch('touchEnd');
}

import { decodePath } from '@train-times/core/geometry/path';
import { distanceBetween } from '@train-times/core/map/plane';
import { stationTable } from '@train-times/data/stations';
import CheapRuler from 'cheap-ruler';
import { describe, expect } from 'vitest';
import { startRailway, train } from '../server/live-boards/darwin.fixtures.ts';
import { pointOnMap } from '../support/train-markers.ts';
import { heading } from './support/board.ts';
import { journeys } from './support/journey.ts';
import { mapOn } from './support/map.ts';

const test = journeys({ stream: false });
const station = (crs) => stationTable.stations.find(({ id }) => id === crs);
const AT_FIRST = 'Map around Crystal Palace, 8.0 km across';

/** Its last report was 20 minutes ago, so it keeps still and can serve as a landmark. */
const STALE_TRAIN = train({ NWD: -15, CYP: 15, GIP: 18 });

/** The map of Crystal Palace at 10:05, from the real server on a feed with one train. */
async function openMap(open, only, { isClockStopped = false, isMotionReduced = isClockStopped, ...options } = {}) {
  const railway = await startRailway([only]);
  railway.goTo(5);
  const page = await open({
    path: 'about:blank',
    apiUrl: railway.server.url,
    preferences: { nearestMode: false, selectedStationId: 'CYP' },
    reducedMotion: isMotionReduced ? 'reduce' : 'no-preference',
    ...options,
  });
  if (isClockStopped) await page.clock.setFixedTime('2027-01-07T10:05:00Z');
  await page.goto('/map');
  const map = await mapOn(page);
  const view = { centre: station('CYP'), acrossMetres: 8000, width: map.width, height: map.height };
  return { railway, page, map, pointOf: (place) => pointOnMap(place, view) };
}

async function openOnLandmark(open, options) {
  const opened = await openMap(open, STALE_TRAIN, options);
  return { ...opened, landmark: await opened.map.expectTrainAt(opened.pointOf(station('NWD')), 3) };
}

test('a train that left at 10:00 and is due at 10:10 is half-way along the track at 10:05', async ({ open }) => {
  const threeLate = train({ NWD: -3, CYP: 7, GIP: 10 }, { late: 3 });
  const { railway, map, pointOf } = await openMap(open, threeLate, { isClockStopped: true });
  const { positions } = await railway.read('/positions?station=CYP');
  const { lats, lons } = decodePath((await railway.read(`/service/${positions[0].serviceId}/route`)).paths[0]);
  const [from, to] = [station('NWD'), station('CYP')];
  const ruler = new CheapRuler(to.lat);
  const leg = ruler.lineSlice(
    [from.lon, from.lat],
    [to.lon, to.lat],
    lats.map((lat, i) => [lons[i], lat]),
  );
  const [lon, lat] = ruler.along(leg, ruler.lineDistance(leg) / 2);

  const marker = await map.expectTrainAt(pointOf({ lat, lon }), 2);
  expect(marker.colour).toBe('amber');
  // Over twice the tolerance above, so a straight-line estimate could not have passed.
  const straightLineMidpoint = pointOf({ lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 });
  expect(distanceBetween(marker, straightLineMidpoint)).toBeGreaterThan(4);
});

test('a train last reported 20 minutes ago is grey, and a tap on it says that it is stale', async ({ open }) => {
  // Selecting the train pans the map. With reduced motion, the next tap cannot stop that pan part-way.
  const { page, map, landmark } = await openOnLandmark(open, { isMotionReduced: true });
  expect(landmark.colour).toBe('grey');

  await map.tap(landmark);
  const card = page.getByRole('region', { name: /GIP|Gipsy Hill/ });
  await expect.poll(() => card.innerText()).toMatch(/Stale\s+Estimated.*at 09:45, 2\d\smin\sago/s);
  await map.tap({ x: 20, y: 420 });
  await card.waitFor({ state: 'detached' });

  await expect.poll(map.markers).toHaveLength(1);
  await map.tap((await map.markers())[0]);
  await card.getByRole('button', { name: 'Service details' }).click();
  await page.waitForURL(/\/service\/CYP-/);
});

test.for([1, 2])(
  'on a small phone with text scaled by %i, nothing covers a tracked train',
  async (fontScale, { open }) => {
    const { page, map } = await openMap(open, train({ NWD: 0, CYP: 10, GIP: 13 }), {
      viewport: { width: 320, height: 640 },
      fontScale,
    });
    await page.getByRole('button', { name: 'List the trains' }).click();
    await page.getByRole('button', { name: /^Train to/ }).click();
    await page.getByRole('switch', { name: 'Keep in view' }).waitFor();
    const isCentred = ({ x }) => Math.abs(x - map.width / 2) < 3;
    await expect.poll(async () => (await map.markers()).filter(isCentred)).toHaveLength(1);
  },
);

test('a tap on a station opens its board, and the map moves there', async ({ open }) => {
  const { page, map, pointOf } = await openOnLandmark(open);
  await map.tap(pointOf(station('WDU')));
  await page.waitForURL((url) => url.pathname === '/');
  await heading(page, 'West Dulwich').waitFor();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect.poll(map.words).toBe('Map around West Dulwich, 8.0 km across');
});

test('offline, the map says so and draws no train until it is back', async ({ open }) => {
  const { page, map, landmark } = await openOnLandmark(open);
  await page.context().setOffline(true);
  await page.getByText('Live data unavailable').waitFor();
  await expect.poll(map.markers).toEqual([]);
  await page.context().setOffline(false);
  await map.expectTrainAt(landmark, 2);
});

test('a map that cannot be downloaded says so, and leaves the other tabs working', async ({ open }) => {
  const page = await open();
  await page.route('**/*spatial-chunk*', (route) => route.abort());
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByText('This screen did not load').waitFor();
  expect(await page.getByRole('tab', { name: 'Departures' }).count()).toBe(1);
});

describe('the camera', () => {
  test('moves with a finger, glides on after a flick, and recentres', async ({ open }) => {
    const { page, map, landmark } = await openOnLandmark(open);
    const recentre = async () => {
      await page.getByRole('button', { name: 'Recentre' }).click();
      await map.expectTrainAt(landmark, 1);
    };
    await map.drag({ x: 100, y: 500 }, { x: 90, y: -120 });
    await map.expectTrainAt({ x: landmark.x + 90, y: landmark.y - 120 }, 25);
    await recentre();

    await map.drag({ x: 100, y: 500 }, { x: 0, y: -120 }, 10);
    await expect.poll(async () => landmark.y - (await map.markers())[0]?.y).toBeGreaterThan(200);
    await recentre();
  });

  test('with reduced motion, stops where a flick ends', async ({ open }) => {
    const { page, map, landmark } = await openOnLandmark(open, { isMotionReduced: true });
    await map.drag({ x: 100, y: 500 }, { x: 0, y: -120 }, 10);
    // Long enough for a glide to have moved the landmark.
    await page.waitForTimeout(1000);
    await map.expectTrainAt({ x: landmark.x, y: landmark.y - 120 }, 25);
  });

  test('zooms about a pinch', async ({ open }) => {
    const { map, landmark } = await openOnLandmark(open);
    await map.pinch(landmark, 40, 160);
    await expect.poll(map.words).toMatch(/ [23]\.\d km across/);
    await map.expectTrainAt(landmark, 12);
  });

  test('zooms about a double tap, and about the mouse for its wheel', async ({ open }) => {
    const { page, map, landmark } = await openOnLandmark(open);
    await map.doubleTap(landmark);
    await expect.poll(map.words).toMatch(/ 4\.0 km across/);
    await map.expectTrainAt(landmark, 2);
    expect(await page.getByRole('button', { name: 'Close' }).count()).toBe(0);

    await map.surface.hover({ position: landmark });
    await page.mouse.wheel(0, 240);
    await expect.poll(map.words).toBe(AT_FIRST);
    await map.expectTrainAt(landmark, 2);
  });

  test('obeys the keyboard and the buttons', async ({ open }) => {
    const { page, map, landmark } = await openOnLandmark(open);
    await map.surface.press('ArrowRight');
    await map.expectTrainAt({ ...landmark, x: landmark.x - 100 }, 2);
    await map.surface.press('-');
    await expect.poll(map.words).toMatch(/ 16 km across/);
    await page.getByRole('button', { name: 'Zoom in' }).dblclick();
    await expect.poll(map.words).toMatch(/ 4\.0 km across/);
    await page.getByRole('button', { name: 'Show where I am' }).click();
    await expect.poll(map.words).toBe('Map around East Croydon, 1.6 km across');
  });
});

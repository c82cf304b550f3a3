import { expect } from 'vitest';
import { heading } from './support/board.ts';
import { journeys } from './support/journey.ts';
import { mapOn } from './support/map.ts';

const test = journeys({ stream: true });

async function trainCount(page) {
  const summary = await page.getByText(/trains · estimated positions/).innerText();
  return Number.parseInt(summary.replace(',', ''));
}

/** The Peterborough train with the furthest to go in the next few minutes. */
async function fastestTrain(demo) {
  const { positions } = await (await fetch(`${demo.url}/positions?station=PBO`)).json();
  const metresToGo = ({ trajectory }) => trajectory.metres.at(-1) - trajectory.metres[0];
  return positions.sort((a, b) => metresToGo(b) - metresToGo(a))[0];
}

/** Runs in the page, to count React's commits and the frames that clear the canvas. */
function countWork() {
  const work = (window.work = { commits: 0, frames: 0 });
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => work.commits++,
  };
  const { clear } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.clear = function (mask) {
    if (mask & this.COLOR_BUFFER_BIT) work.frames++;
    clear.call(this, mask);
  };
}

test('the camera follows a tracked train until the map is dragged', async ({ open, demo }) => {
  await demo.whenStreaming();
  const { serviceId, destinationName, headcode } = await fastestTrain(demo);
  const page = await open({ path: `/map?service=${serviceId}` });
  await page.getByRole('region', { name: destinationName }).getByText(headcode).waitFor();
  const map = await mapOn(page);
  const isHeld = async () =>
    (await map.markers()).some(({ x, y }) => Math.hypot(x - map.width / 2, y - map.height / 2 + 72) < 3);
  await expect.poll(isHeld).toBe(true);

  // From this close, the train would leave its place within a fraction of a second.
  await map.surface.hover();
  await page.mouse.wheel(0, -3000);
  await expect.poll(map.words).toMatch(/ \d+ m across/);
  await page.waitForTimeout(1000);
  await expect.poll(isHeld).toBe(true);

  await map.drag({ x: 100, y: 200 }, { x: 80, y: 0 });
  await page.getByRole('switch', { name: 'Keep in view', checked: false }).waitFor();
  await expect.poll(isHeld).toBe(false);
  await page.getByRole('switch', { name: 'Keep in view' }).click();
  await expect.poll(isHeld).toBe(true);
});

test('"All trains" shows those in view, up to the whole country', async ({ open, demo }) => {
  await demo.whenStreaming();
  const page = await open({ path: '/map' });
  const map = await mapOn(page);
  expect(await trainCount(page)).toBeLessThan(100);

  await page.getByRole('switch', { name: 'All trains' }).click();
  await expect.poll(() => trainCount(page)).toBeGreaterThan(100);
  const aroundLondon = await trainCount(page);
  await map.surface.hover();
  await page.mouse.wheel(0, 3000);
  await expect.poll(() => trainCount(page)).toBeGreaterThan(2 * aroundLondon);

  await page.getByRole('button', { name: 'List the trains' }).click();
  await page
    .getByRole('button', { name: /^Train to .*, On time/ })
    .first()
    .click();
  await page.getByText(/Probably within/).waitFor();

  await page.getByRole('switch', { name: 'All trains' }).click();
  await heading(page, 'East Croydon').waitFor();
  await expect.poll(() => trainCount(page)).toBeLessThan(100);
});

test('React does not render for frames, with the trains moving or the map panning', async ({ open }) => {
  const page = await open({ path: 'about:blank' });
  await page.addInitScript(countWork);
  await page.goto('/map');
  const map = await mapOn(page);
  await trainCount(page);
  const work = () => page.evaluate(() => window.work);
  const before = await work();
  expect(before.commits).toBeGreaterThan(0);

  await map.drag({ x: 100, y: 400 }, { x: 150, y: 0 });
  await expect.poll(async () => (await work()).frames - before.frames, { timeout: 60_000 }).toBeGreaterThan(150);
  // The map's description changes as it passes other stations, and an answer may arrive.
  expect((await work()).commits - before.commits).toBeLessThan(10);
});

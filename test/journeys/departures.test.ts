import { expect } from 'vitest';
import { heading, pickStation, pullToRefresh, rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys({ startsAt: '2027-01-12T08:17:00Z' });

const OWN_LOCATION = { demo: { place: null } };

test('acceptance 1: a fresh install accepts the notice and sees the nearest board, which follows the user', async ({
  open,
}) => {
  const geolocation = { latitude: 53.9583, longitude: -1.0925 };
  const page = await open({ ...OWN_LOCATION, preferences: null, permissions: ['geolocation'], geolocation });
  await page.getByRole('button', { name: 'Accept' }).click();
  await heading(page, 'York').waitFor();
  await expect.poll(() => rows(page).count()).toBeGreaterThan(3);

  await page.context().setGeolocation({ latitude: 53.795, longitude: -1.5475 });
  await heading(page, 'Leeds').waitFor();
});

test('acceptance 2: with location refused, a station is chosen by hand and remembered', async ({ open }) => {
  const page = await open({ ...OWN_LOCATION, preferences: null, permissions: [] });
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByText('Location is off').waitFor();
  await page.getByRole('button', { name: 'Choose a station' }).click();
  await pickStation(page, 'King’s X', 'London Kings Cross');
  await rows(page).first().waitFor();

  await page.reload();
  await heading(page, 'London Kings Cross').waitFor();
  expect(await page.getByRole('switch', { name: 'Nearest' }).isChecked()).toBe(false);
});

test('acceptance 3: an intermediate stop keeps the trains that call there, and an unserved one says so', async ({
  open,
}) => {
  const page = await open();
  await rows(page, /to London Victoria/)
    .first()
    .waitFor();
  await page.getByRole('button', { name: 'Where to?' }).click();
  await pickStation(page, 'gatwik', 'Gatwick Airport');
  await rows(page, /to Brighton.*Arrives/)
    .first()
    .waitFor();
  expect(await rows(page, /to London Victoria/).count()).toBe(0);

  await page.getByRole('button', { name: 'To Gatwick Airport', exact: true }).click();
  await pickStation(page, 'inv', 'Inverness');
  await heading(page, 'No trains to Inverness').waitFor();
  await page.getByRole('button', { name: 'Clear destination' }).click();
  await rows(page, /to London Victoria/)
    .first()
    .waitFor();
});

test('acceptance 4: a cancelled train is struck through, and says so and why', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=REI' });
  const row = rows(page, /^08:26 to Reigate/);
  const decorationOf = (text) => row.getByText(text).evaluate((node) => getComputedStyle(node).textDecorationLine);
  expect([await decorationOf('08:26'), await decorationOf('Reigate')]).toEqual(['line-through', 'line-through']);
  expect(await row.innerText()).toMatch(/^08:26\sCancelled\s.*Cancelled because of/s);
});

test('acceptance 11: offline, a pull keeps the rows and says how old they are', async ({ open }) => {
  const page = await open();
  const firstRow = await rows(page)
    .first()
    .getByText(/^\d\d:\d\d$/)
    .innerText();
  await page.context().setOffline(true);
  await pullToRefresh(page);
  // Well before the next automatic refresh would fail.
  await page.getByText(/^Last updated 08:\d\d$/).waitFor({ timeout: 15_000 });
  expect(await rows(page).first().innerText()).toContain(firstRow);

  await page.context().setOffline(false);
  await page.getByText('Last updated').waitFor({ state: 'hidden' });
});

test('the last board opens with the server out of reach, even from a damaged file', async ({ open, demo }) => {
  const page = await open();
  await rows(page).first().waitFor();
  await page.route(`${demo.url}/**`, (route) => route.abort());
  await page.clock.setFixedTime('2027-01-12T08:20:00Z');
  await page.evaluate(() => localStorage.setItem('train-times/boards', '{"version":1,"val'));
  await page.reload();
  await page.getByRole('button', { name: 'Not live' }).waitFor();
  await page.getByText(/^Last updated 08:\d\d$/).waitFor();
  await expect.poll(() => rows(page).count()).toBeGreaterThan(3);
});

test('a station is found, opened and refreshed from the keyboard', async ({ open }) => {
  const page = await open({ path: '/stations' });
  await page.getByRole('searchbox').pressSequentially('brighton');
  await page.keyboard.press('Enter');
  await heading(page, 'Brighton').waitFor();
  const refresh = page.getByRole('button', { name: 'Live. Refresh' });
  await refresh.focus();
  const [request] = await Promise.all([page.waitForRequest(/departures/), page.keyboard.press('Enter')]);
  expect(request.url()).toContain('station=BTN');
});

// It moves the clock on, so it comes last.
test('the row being read holds still as the trains above it leave', async ({ open, clock }) => {
  clock.advance(Date.parse('2027-01-12T09:17:00Z') - clock.now());
  const page = await open({ path: '/station/ECR?to=GTW' });
  const reading = rows(page, /^09:49 to/);
  await rows(page, /^10:34 to/).waitFor();
  await reading.evaluate((row) => row.scrollIntoView({ block: 'start' }));
  const before = await reading.boundingBox();
  clock.advance(8 * 60_000);
  // A real click would scroll up to the button.
  await page.getByRole('button', { name: 'Refresh' }).dispatchEvent('click');
  await rows(page, /^09:19 to/).waitFor({ state: 'detached', timeout: 90_000 });
  expect(Math.abs((await reading.boundingBox()).y - before.y)).toBeLessThan(2);
});

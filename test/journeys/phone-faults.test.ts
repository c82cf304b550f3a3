import { expect } from 'vitest';
import { rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys({ startsAt: '2027-07-06T07:00:00Z' });

/** Runs in the page, and leaves less than one character of the quota free. */
function fillLocalStorage() {
  let filler = '';
  for (let size = 2 ** 23; size >= 1; size /= 2) {
    try {
      localStorage.setItem('filler', filler + 'x'.repeat(size));
      filler += 'x'.repeat(size);
    } catch {
      // Over the quota: the next iteration tries half the size.
    }
  }
}

test.for(['America/Los_Angeles', 'Pacific/Auckland'])(
  'in %s, times and dates are British',
  async (timezoneId, { open }) => {
    const page = await open({ path: '/station/ECR?to=GTW', timezoneId });
    expect(await rows(page, /First to arrive/).innerText()).toMatch(/^08:\d\d.*Arrives 08:\d\d/s);
    await page.getByRole('tab', { name: 'Incidents' }).click();
    expect(await rows(page, /^Some trains to Reigate/).innerText()).toContain('Since 05:00 today');
    expect(await rows(page, /^Buses replace some trains/).innerText()).toContain('Yesterday to Thu 8 Jul');
  },
);

test("a clock that is a year fast is corrected by the server's Date header", async ({ open }) => {
  const page = await open({ path: 'about:blank' });
  await page.clock.setSystemTime('2028-07-06T12:00:00Z');
  await page.goto('/station/940GZZLUPCO');
  await page.getByRole('button', { name: 'Live. Refresh', exact: true }).waitFor();
  expect(
    await rows(page, /^Victoria line/)
      .first()
      .innerText(),
  ).toMatch(/^(Due|\d min)/);
});

test('behind a captive portal the map draws no trains, and recovers after it', async ({ open, demo }) => {
  const page = await open({ path: 'about:blank', reducedMotion: 'reduce' });
  await page.route(`${demo.url}/**`, (route) => route.fulfill({ json: { captive: true } }));
  await page.goto('/map');
  await page.getByText('Live data unavailable').waitFor();
  expect(await page.getByText('No trains shown').isVisible()).toBe(true);
  await page.unrouteAll();
  await expect.poll(() => page.getByText(/\d+ trains · estimated/).isVisible()).toBe(true);
});

test('with storage full, a new favourite is reported as unsaved and is saved once there is room', async ({ open }) => {
  const page = await open({ path: '/stations', preferences: { favourites: ['BTN'] } });
  const addFavourite = (name) => page.getByRole('button', { name: `Add ${name} to favourites` }).click();
  await page.getByRole('searchbox').waitFor();
  await page.evaluate(fillLocalStorage);
  await addFavourite('East Croydon');
  await page.getByText('Your change is not saved yet').waitFor();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await addFavourite('West Croydon');
  await page.goto('/settings');
  await expect.poll(() => rows(page, /^Remove .* from favourites/).count()).toBe(3);
});

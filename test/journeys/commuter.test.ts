import { expect } from 'vitest';
import { heading, refreshUntil, rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys({ startsAt: '2027-01-12T08:00:00Z' });

async function sharedLink(page, buttonName) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  // Some systems give Chromium a share sheet, which a test cannot read.
  await page.evaluate(() => delete Navigator.prototype.share);
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByText('Link copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('with a destination, rows give the arrival and the duration, and one is first to arrive', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=GTW' });
  const first = rows(page, /First to arrive/);
  expect(await first.innerText()).toMatch(/Arrives 08:\d\d · \d+ min/);
  expect(await first.count()).toBe(1);
});

test('a dividing train says which portion goes there', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=ARU' });
  expect(await rows(page, /^08:21 to/).innerText()).toMatch(
    /(Rear coaches|Bognor Regis portion) only: divides at Horsham/,
  );
});

test('a train that ends short says that it no longer calls there', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=EBN' });
  expect(await rows(page, /^08:40 to Lewes/).innerText()).toContain('No longer calls at Eastbourne');
});

test('one tap gives the return journey', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=BTN' });
  await page.getByRole('button', { name: 'Return journey' }).click();
  await heading(page, 'Brighton').waitFor();
  await page.getByRole('button', { name: 'To East Croydon', exact: true }).waitFor();
  expect(
    await rows(page, /to London Victoria/)
      .first()
      .innerText(),
  ).toMatch(/Arrives \d\d:\d\d/);
});

test('a walker is told when to leave, and still sees the trains that are out of reach', async ({ open }) => {
  const place = { name: 'Park Hill', lat: 51.3706, lon: -0.0925 };
  const page = await open({ path: '/station/ECR', demo: { place } });
  await page.getByText('9 min walk').waitFor();
  await page
    .getByText(/^Leave (now|in \d+ min)$/)
    .first()
    .waitFor();
  expect(
    await rows(page, /On time/)
      .first()
      .innerText(),
  ).not.toContain('Leave');
});

test('a late train gives its reason and its length', async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=VIC' });
  expect(await rows(page, /^08:02 to/).innerText()).toMatch(/Exp 08:1\d.*8\scoaches.*Delayed by/s);
});

test('a favourite shows its next train', async ({ open }) => {
  const page = await open({ path: '/station/BTN' });
  await page.getByRole('button', { name: 'Add Brighton to favourites' }).click();
  await page.getByRole('tab', { name: 'Stations' }).click();
  const favourite = page.getByRole('button', { name: /^Brighton, National Rail/ });
  await expect.poll(() => favourite.innerText()).toMatch(/0[78]:\d\d to \w/);
});

test('a rail station and its Underground station are one tap apart', async ({ open }) => {
  const page = await open({ path: '/station/KGX' });
  await page.getByRole('button', { name: 'Underground', exact: true }).click();
  await heading(page, "King's Cross St. Pancras").waitFor();
  await page.getByRole('button', { name: 'London St Pancras International', exact: true }).click();
  await expect.poll(() => page.getByRole('heading', { level: 1 }).innerText()).toBe('London St Pancras International');
});

test("a board's link opens it, filter and all, on a fresh install", async ({ open }) => {
  const link = await sharedLink(await open({ path: '/station/kgx?to=yrk' }), 'Share this board');
  expect(link).toMatch(/\/station\/KGX\?to=YRK$/);
  const friend = await open({ path: link, preferences: null });
  await friend.getByRole('button', { name: 'Accept' }).click();
  await heading(friend, 'London Kings Cross').waitFor();
  await rows(friend, /Arrives/)
    .first()
    .waitFor();
});

test("a service's link opens it on a fresh install, with the board behind it", async ({ open }) => {
  const page = await open({ path: '/station/ECR?to=BTN' });
  await rows(page, /^08:19 to Brighton/).click();
  const friend = await open({ path: await sharedLink(page, 'Share this service'), preferences: null });
  await friend.getByRole('button', { name: 'Accept' }).click();
  await heading(friend, '08:19 to Brighton').waitFor();
  expect(friend.url()).toBe(page.url());
  await friend.getByRole('button', { name: 'Back' }).click();
  await heading(friend, 'East Croydon').waitFor();
});

// It moves the clock on, so it comes last.
test('a changed platform stands out', async ({ open, clock }) => {
  clock.advance(Date.parse('2027-01-12T09:12:00Z') - clock.now());
  const page = await open({ path: '/station/ECR?to=VIC' });
  const row = rows(page, /^09:23 to/);
  const [, before] = /platform (\d+)/.exec(await row.ariaSnapshot());
  clock.advance(4 * 60_000);
  await refreshUntil(page, row.getByText(`was ${before}`));
  expect(await row.ariaSnapshot()).toContain(`platform changed from ${before} to`);
});

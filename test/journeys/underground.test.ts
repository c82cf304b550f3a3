import { expect } from 'vitest';
import { heading, refreshUntil, rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys({ stream: false });

const boardOf = (code) => `/station/940GZZLU${code}`;
const minutesOf = async (row) => Number(/(\d+) min/.exec(await row.innerText())[1]);

test('a board goes by line and direction, with colour and platform', async ({ open }) => {
  const page = await open({ path: boardOf('OXC') });
  await page.getByRole('switch', { name: 'Victoria' }).click();
  const group = heading(page, 'Victoria Southbound').locator('..');
  expect(await group.innerText()).toContain('Platform 6');
  expect(await group.evaluate((node) => getComputedStyle(node).borderBottomColor)).toBe('rgb(3, 155, 229)');
  await expect.poll(() => rows(page, /^Victoria line to Walthamstow/).count()).toBe(3);
  await page
    .getByRole('button', { name: /^Then / })
    .first()
    .click();
  await expect.poll(() => rows(page, /^Victoria line to Walthamstow/).count()).toBeGreaterThan(4);
});

test('minutes count down with no new answer', async ({ open }) => {
  const page = await open({ path: 'about:blank' });
  await page.clock.install();
  await page.goto(boardOf('MHL'));
  const train = rows(page, /^Northern line/).last();
  const before = await minutesOf(train);
  await page.context().setOffline(true);
  await page.clock.fastForward(120_000);
  await expect.poll(() => minutesOf(train)).toBeOneOf([before - 2, before - 3]);
});

test('a terminus lists incoming trains, under a filter too', async ({ open }) => {
  const page = await open({ path: `${boardOf('STD')}?to=940GZZLUWSM` });
  await heading(page, 'Jubilee Incoming trains').waitFor();
  await page
    .getByText(/^Arrives in \d+ min, departure time not published$/)
    .first()
    .waitFor();
  expect(await rows(page, /to Stratford|^Central/).count()).toBe(0);
});

test('trains that share the vehicle id 000 are listed separately', async ({ open }) => {
  const page = await open({ path: `${boardOf('BZP')}?to=940GZZLULSQ` });
  const trains = rows(page, /^Northern line .* via CX/);
  await trains.first().waitFor();
  expect(await trains.count()).toBeGreaterThan(1);
});

test("a board shows TfL's notice for its station", async ({ open }) => {
  const page = await open({ path: boardOf('GPK') });
  await page.getByRole('button', { name: /^Station notice/ }).click();
  expect(await page.getByText(/^Green Park: /).innerText()).toContain('The lift to the Jubilee line is out of service');
});

test('the destination filter knows the branches', async ({ open }) => {
  const page = await open({ path: boardOf('BZP') });
  await rows(page, /to Battersea Power Station via CX/)
    .first()
    .waitFor();
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('searchbox').fill('angel');
  await page.getByRole('button', { name: 'Angel, Underground' }).click();
  await rows(page, /to Morden via Bank.*First to arrive, Arrives 08:/).waitFor();
  expect(await rows(page, /via CX|line to Edgware/).count()).toBe(0);
});

test('"Check Front of Train" stays under a filter, with a warning', async ({ open }) => {
  const page = await open({ path: `${boardOf('OXC')}?to=940GZZLULBN` });
  expect(
    await rows(page, /check front of train/)
      .first()
      .innerText(),
  ).toContain('May not call at Lambeth North');
});

test('a train opens on its calling times and route map', async ({ open }) => {
  const page = await open({ path: boardOf('PCO') });
  await rows(page, /^Victoria line to Brixton/)
    .nth(1)
    .click();
  await page.getByRole('img', { name: 'Route map from Pimlico to Brixton' }).waitFor();
  await page.reload();
  const calls = page.getByRole('list', { name: 'Calling points' });
  expect(await calls.innerText()).toMatch(/08:\d\d\sPimlico.*08:\d\d\sVauxhall.*08:\d\d\sBrixton/s);
});

test('rail and Underground boards are one tap apart, both ways', async ({ open }) => {
  const page = await open({ path: '/station/VIC' });
  await page.getByRole('button', { name: 'Underground', exact: true }).click();
  await rows(page, /^Circle line to/)
    .first()
    .waitFor();
  await page.getByRole('button', { name: 'National Rail', exact: true }).click();
  expect(await rows(page).first().innerText()).toMatch(/0[78]:\d\d/);
});

test('a destination on the other network means its linked stations, and has a way back', async ({ open }) => {
  const page = await open({ path: `${boardOf('OXC')}?to=KGX` });
  await rows(page, /to Walthamstow Central.*Arrives/)
    .first()
    .waitFor();
  await page.getByRole('button', { name: 'Return journey' }).click();
  await heading(page, "King's Cross St. Pancras").waitFor();
  await rows(page, /to Brixton.*Arrives/)
    .first()
    .waitFor();
  await page.goto('/station/ECR?to=940GZZLUKSX');
  expect(
    await rows(page, /Arrives/)
      .first()
      .innerText(),
  ).toContain('Thameslink');
});

test('a favourite shows its next train', async ({ open }) => {
  const page = await open({ path: '/stations', preferences: { favourites: ['940GZZLUPCO'] } });
  await expect.poll(() => rows(page, /^Pimlico/).innerText()).toMatch(/Victoria line to .*, due (now|in \d min)/);
});

test('when TfL fails, the board stays and says how old it is', async ({ open, demo, clock, onTestFinished }) => {
  const page = await open({ path: boardOf('PCO') });
  await rows(page, /^Victoria line/)
    .first()
    .waitFor();
  demo.feeds.faults.set('TFL', 'throttle');
  onTestFinished(() => demo.feeds.faults.clear());
  clock.advance(30_000);
  await refreshUntil(page, page.getByText(/^Last updated 08:/));
  expect(await rows(page, /^Victoria line/).count()).toBeGreaterThan(3);
});

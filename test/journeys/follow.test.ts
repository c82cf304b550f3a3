import { expect } from 'vitest';
import { findAxeViolations, findLayoutFaults } from './support/accessibility.ts';
import { rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys({ startsAt: '2027-01-12T08:00:00Z' });

const DIVIDING_TRAIN = 'ECR-20270112T0951Z-SN-GTW-PMH';

const getPinned = (page) => page.getByRole('region', { name: 'Followed trains' });
const findFaults = async (page) => [...(await findAxeViolations(page)), ...(await findLayoutFaults(page))];

test.for([
  ['light', {}],
  ['dark', { colorScheme: 'dark' }],
  ['320 points wide with 200% text', { viewport: { width: 320, height: 568 }, fontScale: 2 }],
])('choosing a stop and the pinned card are accessible: %s', async ([, options], { open }) => {
  const page = await open({ path: `/follow/${DIVIDING_TRAIN}`, ...options });
  const stop = page.getByRole('button', { name: /^Follow to Arundel/ });
  await stop.waitFor();
  expect(await findFaults(page)).toEqual([]);

  await stop.press('Enter');
  await getPinned(page).getByText('Bognor Regis portion only: divides at Horsham').waitFor();
  expect(await findFaults(page)).toEqual([]);
});

test('the pinned card opens its service, where the follow can be stopped', async ({ open }) => {
  const page = await open({ path: `/follow/${DIVIDING_TRAIN}` });
  await page.getByRole('button', { name: /^Follow to Crawley/ }).click();
  await page.getByRole('button', { name: /^Following: 09:51/ }).click();
  await page.getByRole('button', { name: 'Stop following', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await rows(page).first().waitFor();
  expect(await getPinned(page).count()).toBe(0);
});

test('a free user follows a train through a platform change and a restart to arrival', async ({ open, clock }) => {
  const page = await open({ isPro: false });
  await page.clock.install();
  await page.reload();
  const pinned = getPinned(page);
  /** Moves the railway to `time`, and skips the app's refresh intervals until `locator` is visible. */
  async function advanceUntil(time, locator) {
    clock.advance(Date.parse(`2027-01-12T${time}Z`) - clock.now());
    const refreshAndCheck = async () => (await locator.isVisible()) || page.clock.fastForward(5000);
    await expect.poll(refreshAndCheck, { interval: 500, timeout: 60_000 }).toBe(true);
  }

  await page.goto('/station/ECR?to=VIC');
  await rows(page, /^08:23 to London Victoria/).click();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page
    .getByRole('button', { name: /^Follow to London Victoria/ })
    .first()
    .click();
  await pinned.getByRole('button', { name: /platform 2, Arrives 08:39/ }).waitFor();
  expect(await pinned.innerText()).toContain('Alerts come only while the app is open.');

  const platformAlert = page.getByText('Platform changed from 2 to 1');
  await advanceUntil('08:16', platformAlert);
  expect(await pinned.innerText()).toContain('was 2');
  expect(await findAxeViolations(page)).toEqual([]);

  await page.reload();
  await advanceUntil('08:18', pinned.getByText(/^Leaves East Croydon in [34]\smin/));
  expect(await platformAlert.count()).toBe(0);

  await advanceUntil('08:26', pinned.getByText(/^Next stop Clapham Junction/));
  await advanceUntil('08:35', page.getByText('London Victoria at 08:39.'));
  await advanceUntil('08:41', pinned.getByText('Arrived'));
  await pinned.getByRole('button', { name: /^Dismiss/ }).click();
  expect(await pinned.count()).toBe(0);
});

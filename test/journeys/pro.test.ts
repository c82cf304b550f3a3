import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { findAxeViolations, findLayoutFaults } from './support/accessibility.ts';
import { heading, rows } from './support/board.ts';
import { journeys } from './support/journey.ts';

const test = journeys();

const getPaywall = (page) => heading(page, 'Train Times Pro');
const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const expectVisible = (locator) => expect.poll(() => locator.isVisible(), { timeout: 45_000 }).toBe(true);

async function clickInDevPanel(page, name) {
  await clickButton(page, /^Demo data/);
  await page.getByRole('switch', { name: 'Store' }).click();
  await clickButton(page, name);
}

describe.each(['apple', 'google'])('%s', (store) => {
  test('acceptance 5: AR opens the paywall for a free user, and opens itself after a purchase', async ({ open }) => {
    const page = await open({ isPro: false, demo: { store } });
    await page.getByRole('tab', { name: 'AR', exact: true }).click();
    await expectVisible(getPaywall(page));
    await clickButton(page, 'Subscribe');
    await clickButton(page, 'Accept');
    await expectVisible(page.getByText('Estimated positions · not all trains shown'));
  });

  test('acceptance 6: Restore unlocks Incidents on a reinstalled app', async ({ open }) => {
    const options = { isPro: false, path: '/incidents', demo: { store, storeAccountId: randomUUID() } };
    const firstInstall = await open(options);
    await clickButton(firstInstall, 'Subscribe');
    await expectVisible(heading(firstInstall, 'Incidents'));

    const secondInstall = await open(options);
    await clickButton(secondInstall, 'Restore');
    await expectVisible(heading(secondInstall, 'Incidents'));
  });

  test('a pending payment unlocks Pro when it is approved', async ({ open }) => {
    const page = await open({ isPro: false, path: '/incidents', demo: { store, paymentOutcome: 'pending' } });
    await clickButton(page, 'Subscribe');
    await expectVisible(page.getByText('Your payment is pending'));
    await clickInDevPanel(page, 'Approve');
    await expectVisible(heading(page, 'Incidents'));
  });
});

test('a forged receipt shows a toast and leaves the user free', async ({ open }) => {
  const page = await open({ isPro: false, path: '/map', demo: { paymentOutcome: 'forged' } });
  await clickButton(page, 'Subscribe');
  await expectVisible(page.getByText('That purchase was not accepted'));
  await expectVisible(getPaywall(page));
});

test('a refund locks the screen that is open', async ({ open }) => {
  const page = await open({ path: '/incidents' });
  await expectVisible(heading(page, 'Incidents'));
  await clickInDevPanel(page, 'Refund');
  await expectVisible(getPaywall(page));
});

test('a purchase that never reached the server completes at the next launch', async ({ open }) => {
  const page = await open({ isPro: false, path: '/incidents' });
  await page.route('**/entitlement/purchase', (route) => route.abort());
  await clickButton(page, 'Subscribe');
  await expectVisible(page.getByText('We can’t confirm your purchase yet'));
  await page.close();

  const relaunched = await page.context().newPage();
  await relaunched.goto('/incidents');
  await expectVisible(heading(relaunched, 'Incidents'));
});

test('a purchase after Track opens the map on that train', async ({ open }) => {
  const page = await open({ isPro: false });
  await rows(page, /^08:12 to London Victoria/).click();
  await clickButton(page, 'Track');
  await clickButton(page, 'Subscribe');
  await expectVisible(page.getByRole('button', { name: 'Service details' }));
  await expectVisible(heading(page, 'London Victoria'));
});

test('a plan can be chosen and bought with the keyboard', async ({ open }) => {
  const page = await open({ isPro: false, path: '/settings' });
  await page.getByRole('button', { name: 'Get Pro' }).press('Enter');
  await page.getByRole('radio', { name: /^Monthly/ }).press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expectVisible(page.getByText('The current period ends on 11 February 2027.'));
});

test.for([{ colorScheme: 'light' }, { colorScheme: 'dark' }, { viewport: { width: 320, height: 568 }, fontScale: 2 }])(
  'the paywall has no accessibility or layout faults with %j',
  async (options, { open }) => {
    const page = await open({ isPro: false, path: '/ar', ...options });
    await page.getByRole('button', { name: 'Subscribe' }).waitFor();
    expect(await findAxeViolations(page)).toEqual([]);
    expect(await findLayoutFaults(page)).toEqual([]);
  },
);

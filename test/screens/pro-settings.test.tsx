import { screen } from 'expo-router/testing-library';
import { PRO_ENTITLEMENT } from '../support/pro-answers';
import { press } from './support/actions';
import { createFakePurchases, createStorePurchase } from './support/fake-purchases';
import { launchFreeUser } from './support/free-user';
import { launch } from './support/launch';

const path = '/settings';

test('Restore purchases turns Pro on and shows when the period ends', async () => {
  await launchFreeUser({ path, purchases: createFakePurchases({ owned: [createStorePurchase()] }) });
  await press('Restore purchases');
  expect(screen.getByText('The current period ends on 12 January 2099.')).toBeVisible();
});

test('Get Pro returns to Settings after a purchase', async () => {
  await launchFreeUser({ path });
  await press('Get Pro');
  await press('Subscribe');
  expect(screen).toHavePathname(path);
  expect(screen.getByText('Pro is on')).toBeVisible();
});

test("Manage subscription opens the store's settings", async () => {
  const { purchases } = await launch({ path });
  await press('Manage subscription');
  expect(purchases.openSubscriptionSettings).toHaveBeenCalledTimes(1);
});

test('an unconfirmed renewal shows when Pro will end', async () => {
  await launch({ path, stored: { entitlement: { ...PRO_ENTITLEMENT, expiresAt: '2027-01-11T12:00:00.000Z' } } });
  expect(screen.getByText(/Pro stays on until 14 January 2027\.$/)).toBeVisible();
});

test.each(['Terms of use', 'Privacy policy'])('Settings links to the %s', async (name) => {
  await launch({ path });
  expect(screen.getByRole('button', { name })).toBeVisible();
});

import { screen } from 'expo-router/testing-library';
import { FREE_ENTITLEMENT } from '../support/pro-answers';
import { service } from '../support/rail-answers';
import { press } from './support/actions';
import { createFakePurchases, createStorePurchase } from './support/fake-purchases';
import { launchFreeUser, queryPaywall } from './support/free-user';
import { launch, wait } from './support/launch';

// AR needs useFrameCallback, which the Reanimated mock of the router's test library lacks.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@shopify/react-native-skia', () => ({ Canvas: 'Canvas', Path: 'Path' }));

const SERVICE = { path: '/service/ECR-1010', answers: { '/service/ECR-1010': service() } };
const FORMATION_TEXT = 'Operator does not supply carriage data';

test('acceptance 5: AR opens the paywall for a free user, and opens itself after a purchase', async () => {
  await launchFreeUser();
  await press('AR', 'tab');
  expect(queryPaywall()).toBeVisible();
  await press('Subscribe');
  await press('Accept');
  expect(screen.getByText(/Estimated positions · not all trains shown/)).toBeVisible();
});

test('acceptance 6: Restore unlocks Incidents on a reinstalled app', async () => {
  await launchFreeUser({ purchases: createFakePurchases({ owned: [createStorePurchase()] }) });
  await press('Incidents', 'tab');
  await press('Restore');
  expect(screen.getByRole('heading', { name: 'Incidents' })).toBeVisible();
});

test.each(['/map', '/ar', '/incidents', '/incident/1'])(
  'the link %s shows the paywall and loads no data',
  async (path) => {
    const { server } = await launchFreeUser({ path });
    expect(queryPaywall()).toBeVisible();
    expect(server.requests.filter((request) => /^\/(positions|incidents)/.test(request))).toEqual([]);
  },
);

test('Close returns to the previous tab', async () => {
  await launchFreeUser({ path: '/stations' });
  await press('Map', 'tab');
  await press('Close');
  expect(screen).toHavePathname('/stations');
});

test('Close leads to Departures from a link', async () => {
  await launchFreeUser({ path: '/ar' });
  await press('Close');
  expect(screen).toHavePathname('/');
});

test('a free user sees passing points but not the formation', async () => {
  await launchFreeUser(SERVICE);
  expect(screen.getByText(/^pass · /)).toBeVisible();
  expect(screen.queryByText(FORMATION_TEXT)).toBeNull();
});

test('a purchase from the formation card returns to the service, with its formation', async () => {
  await launchFreeUser(SERVICE);
  await press(/^Unlock with Pro/);
  await press('Subscribe');
  expect(screen).toHavePathname(SERVICE.path);
  expect(screen.getByText(FORMATION_TEXT)).toBeVisible();
});

test('a reported refund locks the screen that is open', async () => {
  await launch({ path: '/incidents', answers: { '/entitlement': FREE_ENTITLEMENT } });
  expect(queryPaywall()).toBeNull();
  await wait(2000);
  expect(queryPaywall()).toBeVisible();
});

test('the link /pro leads a Pro user to Departures', async () => {
  await launch({ path: '/pro' });
  expect(screen).toHavePathname('/');
});

test('the link /pro ignores an unknown feature', async () => {
  await launchFreeUser({ path: '/pro?feature=constructor' });
  expect(screen.getByRole('heading', { name: 'See the whole railway' })).toBeVisible();
});

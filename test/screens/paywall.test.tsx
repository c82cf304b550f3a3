import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { PLANS_ANSWER } from '../support/pro-answers';
import { press } from './support/actions';
import { createFakePurchases, createStorePurchase } from './support/fake-purchases';
import { launchFreeUser, queryPaywall, respondWithStatus } from './support/free-user';
import { wait } from './support/launch';

const REFUSING_SERVER = { '/entitlement/purchase': respondWithStatus(422) };

const openPaywall = (store = {}, options = {}) =>
  launchFreeUser({ path: '/incidents', purchases: createFakePurchases(store), ...options });

describe('the offer', () => {
  test("shows the store's prices", async () => {
    await openPaywall();
    expect(screen.getByRole('radio', { name: 'Yearly, 18,00 € a year · save 50%' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, 3,00 € a month' })).not.toBeChecked();
  });

  test('states the renewal terms of the selected plan', async () => {
    await openPaywall({ store: 'google' });
    await press(/^Monthly/, 'radio');
    expect(screen.getByText(/^Renews automatically at 3,00 € a month unless you cancel in Google Play/)).toBeVisible();
  });

  test.each([
    ['Terms of use', PLANS_ANSWER.termsUrl],
    ['Privacy policy', PLANS_ANSWER.privacyUrl],
  ])('links to the %s', async (label, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openPaywall();
    await press(label, 'link');
    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('cannot be bought until the store supplies prices', async () => {
    const getProducts = jest.fn(createFakePurchases().getProducts).mockRejectedValueOnce(new Error('Offline'));
    await openPaywall({ getProducts });
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
    await press('Try again');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('in a browser says that Pro is bought in the phone app', async () => {
    await launchFreeUser({ path: '/map', purchases: null });
    expect(screen.getByText('Pro is bought in the phone app')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });
});

describe('a purchase', () => {
  test('sends the receipt of the selected plan with the install id', async () => {
    const installId = '0b5a8d1e-3c4f-4a6b-9d7e-1f2a3b4c5d6e';
    const { submissions } = await openPaywall({}, { stored: { 'install-id': installId } });
    await press(/^Monthly/, 'radio');
    await press('Subscribe');
    const { receipt } = createStorePurchase('pro_monthly');
    expect(submissions).toEqual([{ pathname: '/entitlement/purchase', installId, receipt }]);
  });

  test('that the store reports both as an event and as a result is sent once', async () => {
    const { purchases, submissions } = await openPaywall();
    purchases.requestPurchase = async () => {
      purchases.emitPurchase(createStorePurchase());
      return createStorePurchase();
    };
    await press('Subscribe');
    expect(submissions).toHaveLength(1);
  });

  test('in progress disables Subscribe and Restore', async () => {
    await openPaywall({ requestPurchase: () => new Promise(() => {}) });
    await press('Subscribe');
    expect(screen.getByRole('button', { name: 'Subscribing…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test.each([
    ['cancelled', async () => 'cancelled', /^Purchase cancelled/],
    ['pending', async () => 'pending', /^Your payment is pending/],
    ['failed by the store', () => Promise.reject(new Error('Declined')), /^That didn’t go through with the App Store/],
  ])('that is %s says so and leaves the user free', async (_, requestPurchase, expectedMessage) => {
    await openPaywall({ requestPurchase });
    await press('Subscribe');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryPaywall()).toBeVisible();
  });

  test('that the server refuses shows a toast and leaves the user free', async () => {
    await openPaywall({}, { answers: REFUSING_SERVER });
    await press('Subscribe');
    expect(screen.getByText(/^That purchase was not accepted/)).toBeOnTheScreen();
    expect(queryPaywall()).toBeVisible();
  });

  test.each([
    ['apple', 1],
    ['google', 0],
  ])('from %s that the server refuses is finished %i times', async (store, expectedCount) => {
    const { purchases } = await openPaywall({ store }, { answers: REFUSING_SERVER });
    await press('Subscribe');
    expect(purchases.owned[0].finish).toHaveBeenCalledTimes(expectedCount);
  });

  test('of a subscription that the account already owns restores it', async () => {
    await openPaywall({ owned: [createStorePurchase()], requestPurchase: async () => 'alreadyOwned' });
    await press('Subscribe');
    expect(queryPaywall()).toBeNull();
  });

  test('that was pending unlocks Pro when the store reports it', async () => {
    const { purchases } = await openPaywall({ requestPurchase: async () => 'pending' });
    await press('Subscribe');
    purchases.emitPurchase(createStorePurchase());
    await wait();
    expect(queryPaywall()).toBeNull();
  });
});

describe('a purchase that is paid while the server is unreachable', () => {
  async function payWhileUnreachable() {
    const app = await openPaywall();
    app.server.isReachable = false;
    await press('Subscribe');
    return app;
  }

  test('is left unfinished, and cannot be bought twice', async () => {
    const { purchases } = await payWhileUnreachable();
    expect(screen.getByText('We can’t confirm your purchase yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect(purchases.owned[0].finish).not.toHaveBeenCalled();
  });

  test('completes when the server is reachable again', async () => {
    const { server, purchases } = await payWhileUnreachable();
    server.isReachable = true;
    await wait(15_000);
    expect(queryPaywall()).toBeNull();
    expect(purchases.owned[0].finish).toHaveBeenCalledTimes(1);
  });

  test('stops blocking Subscribe once the store no longer lists it', async () => {
    const { purchases } = await payWhileUnreachable();
    purchases.owned.pop();
    await wait(15_000);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('completes at the next launch', async () => {
    const { storage, purchases } = await payWhileUnreachable();
    screen.unmount();
    await launchFreeUser({ path: '/incidents', storage, purchases });
    await wait(2000);
    expect(screen.getByRole('heading', { name: 'Incidents' })).toBeVisible();
  });
});

test('Restore says so when the account has no subscription', async () => {
  await openPaywall();
  await press('Restore');
  expect(screen.getByText('This Apple Account has no Pro subscription to restore.')).toBeOnTheScreen();
});

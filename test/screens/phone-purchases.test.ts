import { PhonePurchases } from '@train-times/app/src/platform/purchases/phone-purchases';
import * as iap from 'expo-iap';
import { EventEmitter } from 'node:events';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  restorePurchases: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const PURCHASE = { productId: 'pro_yearly', purchaseToken: 'token', purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const RECEIPT = { store: 'google', productId: 'pro_yearly', purchaseToken: 'token' };
const TRIAL_PHASE = { formattedPrice: 'Free', priceAmountMicros: '0' };
const BASE_PHASE = { formattedPrice: '£19.99', priceAmountMicros: '19990000' };
const ANDROID_PRODUCT = {
  id: 'pro_yearly',
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, BASE_PHASE] } },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [BASE_PHASE] } },
  ],
};

const purchases = new PhonePurchases('google');
let events;

function addListener(eventName, listener) {
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

/** Makes `requestPurchase` resolve with nothing, and deliver its outcome later as an event. */
function respondWithEvent(eventName, payload) {
  iap.requestPurchase.mockImplementation(async () => {
    setImmediate(() => events.emit(eventName, payload));
    return [];
  });
}

beforeEach(() => {
  events = new EventEmitter();
  Object.values(iap).forEach((member) => member.mockReset?.());
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([ANDROID_PRODUCT]);
  iap.purchaseUpdatedListener.mockImplementation((listener) => addListener('update', listener));
  iap.purchaseErrorListener.mockImplementation((listener) => addListener('failure', listener));
});

test("an App Store product has the store's price", async () => {
  const price = { displayPrice: '$24.99', price: 24.99 };
  iap.fetchProducts.mockResolvedValue([{ id: 'pro_yearly', type: 'subs', platform: 'ios', ...price }]);
  expect(await new PhonePurchases('apple').getProducts(['pro_yearly'])).toEqual([
    { productId: 'pro_yearly', ...price },
  ]);
});

test('a Google Play product has the price of its base plan, not of a trial', async () => {
  expect(await purchases.getProducts(['pro_yearly'])).toMatchObject([{ displayPrice: '£19.99', price: 19.99 }]);
});

test('a Google Play purchase is of the base plan', async () => {
  iap.requestPurchase.mockResolvedValue([PURCHASE]);
  await purchases.requestPurchase('pro_yearly');
  const [{ request }] = iap.requestPurchase.mock.lastCall;
  expect(request.google.subscriptionOffers).toEqual([{ sku: 'pro_yearly', offerToken: 'base' }]);
});

test('a purchase that arrives only as an event is returned, and its listeners are removed', async () => {
  respondWithEvent('update', PURCHASE);
  expect(await purchases.requestPurchase('pro_yearly')).toMatchObject({ receipt: RECEIPT });
  expect(events.eventNames()).toEqual([]);
});

test('a purchase is finished only when the caller asks', async () => {
  iap.requestPurchase.mockResolvedValue(PURCHASE);
  const purchase = await purchases.requestPurchase('pro_yearly');
  expect(iap.finishTransaction).not.toHaveBeenCalled();
  await purchase.finish();
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('an unpaid purchase is pending', async () => {
  respondWithEvent('update', PENDING_PURCHASE);
  expect(await purchases.requestPurchase('pro_yearly')).toBe('pending');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
])('the error event %s gives the result %s', async (code, expected) => {
  respondWithEvent('failure', { code });
  expect(await purchases.requestPurchase('pro_yearly')).toBe(expected);
});

test('any other error is rethrown', async () => {
  iap.requestPurchase.mockRejectedValue({ code: 'network-error' });
  await expect(purchases.requestPurchase('pro_yearly')).rejects.toEqual({ code: 'network-error' });
});

test('restore does not synchronise when the device has the purchase', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  expect(await purchases.restorePurchases()).toMatchObject([{ receipt: RECEIPT }]);
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

test('restore synchronises when the device has no purchase', async () => {
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.restorePurchases.mockImplementation(async () => iap.getAvailablePurchases.mockResolvedValue([PURCHASE]));
  expect(await purchases.restorePurchases()).toMatchObject([{ receipt: RECEIPT }]);
});

test('watchPurchases reports only paid purchases', () => {
  const receipts = [];
  purchases.watchPurchases(({ receipt }) => receipts.push(receipt));
  events.emit('update', PENDING_PURCHASE);
  events.emit('update', PURCHASE);
  expect(receipts).toEqual([RECEIPT]);
});

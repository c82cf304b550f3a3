const PRODUCTS = [
  { productId: 'pro_monthly', displayPrice: '3,00 €', price: 3 },
  { productId: 'pro_yearly', displayPrice: '18,00 €', price: 18 },
];

export function createStorePurchase(productId = 'pro_yearly', store = 'apple') {
  return { receipt: { store, productId, purchaseToken: `token-for-${productId}` }, finish: jest.fn(async () => {}) };
}

/** A store in which every payment succeeds. `owned` lists the account's current purchases. */
export function createFakePurchases({ store = 'apple', owned = [], ...overrides } = {}) {
  const listeners = new Set();
  return {
    store,
    owned,
    getProducts: async (productIds) => PRODUCTS.filter(({ productId }) => productIds.includes(productId)),
    async requestPurchase(productId) {
      owned.push(createStorePurchase(productId, store));
      return owned.at(-1);
    },
    getPurchases: async () => owned,
    restorePurchases: async () => owned,
    watchPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPurchase: (purchase) => listeners.forEach((listener) => listener(purchase)),
    openSubscriptionSettings: jest.fn(async () => {}),
    ...overrides,
  };
}

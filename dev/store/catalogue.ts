export const APP_ID = 'app.traintimes.ar';

/** Where the demo server mounts the storefront. */
export const STOREFRONT_PATH = '/sandbox-store';

export const PRODUCTS = [
  { productId: 'pro_yearly', displayPrice: '£19.99', price: 19.99, periodDays: 365 },
  { productId: 'pro_monthly', displayPrice: '£2.99', price: 2.99, periodDays: 30 },
];

/** "cancelled" has auto-renewal off. "grace" and "onHold" follow a failed payment, with and without access. */
export const SUBSCRIPTION_STATES = [
  'pending',
  'active',
  'cancelled',
  'grace',
  'onHold',
  'expired',
  'refunded',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

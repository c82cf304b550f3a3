export const FREE_ENTITLEMENT = { isPro: false, expiresAt: null };

/** Serves both as the server's answer and as the app's cached value. */
export const PRO_ENTITLEMENT = {
  isPro: true,
  expiresAt: '2099-01-12T12:00:00.000Z',
  checkedAt: '2027-01-12T10:00:00.000Z',
};

export const PLANS_ANSWER = {
  plans: [
    { productId: 'pro_yearly', period: 'year' },
    { productId: 'pro_monthly', period: 'month' },
  ],
  termsUrl: 'https://trains.example/terms',
  privacyUrl: 'https://trains.example/privacy',
};

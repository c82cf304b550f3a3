import { readSettings } from '@train-times/server/settings';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished } from 'vitest';
import { startServer } from '../../support/server.ts';
import { createInstall, PRO, test } from '../../support/subscriptions.ts';

const RECEIPT = { store: 'apple', productId: 'pro_monthly', purchaseToken: 'token' };
const MALFORMED = { status: 400, body: { error: { code: 'malformed' } } };

test('/plans lists the configured product ids and legal URLs', async ({ clock }) => {
  const [termsUrl, privacyUrl] = ['https://trains.example/terms', 'https://trains.example/privacy'];
  const env = { PRO_MONTHLY_PRODUCT_ID: 'monthly.v2', TERMS_URL: termsUrl, PRIVACY_URL: privacyUrl };
  const server = await startServer({ clock, env });
  onTestFinished(server.close);
  const plans = [
    { productId: 'pro_yearly', period: 'year' },
    { productId: 'monthly.v2', period: 'month' },
  ];
  expect((await server.get('/plans')).body).toEqual({ plans, termsUrl, privacyUrl });
});

test.for([{}, { 'x-install-id': 'not-a-uuid' }])(
  '/entitlement with headers %o gets 400',
  async (headers, { server }) => {
    const response = await server.get('/entitlement', headers);
    expect(response).toMatchObject(MALFORMED);
    expect(response.body.error.message).toContain('x-install-id must be a UUID');
  },
);

test('an install id is case-insensitive', async ({ subscribe, server }) => {
  const { install } = await subscribe('apple');
  expect(await createInstall(server, install.installId.toUpperCase()).getEntitlement()).toMatchObject(PRO);
});

test('an entitlement is not cacheable', async ({ server }) => {
  const { headers } = await server.get('/entitlement', { 'x-install-id': randomUUID() });
  expect(headers.get('cache-control')).toBe('no-store');
});

test.for([
  ['an unknown store', { store: 'sandbox' }],
  ['no productId', { productId: undefined }],
  ['an empty purchaseToken', { purchaseToken: '' }],
  ['a purchaseToken over the limit', { purchaseToken: 'x'.repeat(20_001) }],
])('a receipt with %s gets 400', async ([, fields], { server }) => {
  expect(await createInstall(server).postPurchase({ ...RECEIPT, ...fields })).toMatchObject(MALFORMED);
});

test('receipts beyond RECEIPTS_PER_MINUTE get 429', async ({ clock }) => {
  const server = await startServer({ clock, env: { RECEIPTS_PER_MINUTE: '1' } });
  onTestFinished(server.close);
  expect(await createInstall(server).postPurchase(RECEIPT)).toMatchObject({ status: 422 });
  expect(await createInstall(server).postPurchase(RECEIPT)).toMatchObject({ status: 429 });
});

describe('start-up names an invalid store setting', () => {
  test.for([
    ['APP_STORE_KEY_FILE', '/missing/key.p8', 'must be the path of a .p8 private key'],
    ['APP_STORE_ISSUER_ID', '', 'must be set, since APP_STORE_KEY_FILE is'],
    ['APP_STORE_ROOT_CERTIFICATE_FILE', '', 'must be the path of an X.509 certificate'],
    ['GOOGLE_PLAY_KEY_FILE', import.meta.filename, "must be the path of a service account's JSON key"],
    ['GOOGLE_PLAY_PUSH_EMAIL', '', 'must be set, since GOOGLE_PLAY_KEY_FILE is'],
    ['PRIVACY_URL', '', 'must be an http or https address'],
  ])('%s', ([name, value, message], { sandbox }) => {
    const env = { ...sandbox.env, DATABASE_URL: 'postgres://localhost/unused', [name]: value };
    expect(() => readSettings(env)).toThrow(`${name} ${message}.`);
  });
});

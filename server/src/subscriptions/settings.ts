import type { PlansAnswer } from '@train-times/core/api/plans';
import * as z from 'zod';
import { certificateFile, privateKeyFile, serviceAccountFile } from '../credentials/credential-files.ts';
import { createIntegerSchema, httpUrlSchema, type ReadSetting } from '../setting-reader.ts';

const DEFAULT_APP_ID = 'app.traintimes.ar';
const APP_STORE_URL = 'https://api.storekit.apple.com';
const APP_STORE_SANDBOX_URL = 'https://api.storekit-sandbox.apple.com';
const GOOGLE_PLAY_URL = 'https://androidpublisher.googleapis.com';
const GOOGLE_CERTIFICATES_URL = 'https://www.googleapis.com/oauth2/v1/certs';

export type AppStoreSettings = NonNullable<ReturnType<typeof readAppStoreSettings>>;
export type GooglePlaySettings = NonNullable<ReturnType<typeof readGooglePlaySettings>>;
export type SubscriptionSettings = ReturnType<typeof readSubscriptionSettings>;

function readAppStoreSettings(readSetting: ReadSetting) {
  const privateKey = readSetting('APP_STORE_KEY_FILE', privateKeyFile.optional());
  if (!privateKey) return null;
  const required = z.string('must be set, since APP_STORE_KEY_FILE is');
  return {
    privateKey,
    keyId: readSetting('APP_STORE_KEY_ID', required),
    issuerId: readSetting('APP_STORE_ISSUER_ID', required),
    appAppleId: readSetting('APP_STORE_APPLE_ID', createIntegerSchema(1)),
    bundleId: readSetting('APP_STORE_BUNDLE_ID', z.string().default(DEFAULT_APP_ID)),
    rootCertificate: readSetting('APP_STORE_ROOT_CERTIFICATE_FILE', certificateFile),
    urls: {
      production: readSetting('APP_STORE_URL', httpUrlSchema.default(APP_STORE_URL)),
      sandbox: readSetting('APP_STORE_SANDBOX_URL', httpUrlSchema.default(APP_STORE_SANDBOX_URL)),
    },
  };
}

function readGooglePlaySettings(readSetting: ReadSetting) {
  const account = readSetting('GOOGLE_PLAY_KEY_FILE', serviceAccountFile.optional());
  if (!account) return null;
  const required = z.string('must be set, since GOOGLE_PLAY_KEY_FILE is');
  return {
    account,
    packageName: readSetting('GOOGLE_PLAY_PACKAGE_NAME', z.string().default(DEFAULT_APP_ID)),
    url: readSetting('GOOGLE_PLAY_URL', httpUrlSchema.default(GOOGLE_PLAY_URL)),
    pushEmail: readSetting('GOOGLE_PLAY_PUSH_EMAIL', required),
    pushAudience: readSetting('GOOGLE_PLAY_PUSH_AUDIENCE', required),
    certificatesUrl: readSetting('GOOGLE_PLAY_CERTIFICATES_URL', httpUrlSchema.default(GOOGLE_CERTIFICATES_URL)),
  };
}

export function readSubscriptionSettings(readSetting: ReadSetting) {
  const appStore = readAppStoreSettings(readSetting);
  const googlePlay = readGooglePlaySettings(readSetting);
  // Both stores reject a paywall without these links.
  const legalUrl = appStore || googlePlay ? httpUrlSchema : httpUrlSchema.optional();
  const catalogue: PlansAnswer = {
    plans: [
      { productId: readSetting('PRO_YEARLY_PRODUCT_ID', z.string().default('pro_yearly')), period: 'year' },
      { productId: readSetting('PRO_MONTHLY_PRODUCT_ID', z.string().default('pro_monthly')), period: 'month' },
    ],
    termsUrl: readSetting('TERMS_URL', legalUrl) ?? null,
    privacyUrl: readSetting('PRIVACY_URL', legalUrl) ?? null,
  };
  return {
    catalogue,
    appStore,
    googlePlay,
    storeTimeoutMs: readSetting('STORE_TIMEOUT_MS', createIntegerSchema(1, 60_000).default(5000)),
    receiptsPerMinute: readSetting('RECEIPTS_PER_MINUTE', createIntegerSchema(1).default(300)),
  };
}

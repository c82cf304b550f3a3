import { X509Certificate } from 'node:crypto';
import * as z from 'zod';
import { certificateFile, privateKeyFile, serviceAccountFile } from '../credentials/credential-files.ts';
import { createIntegerSchema, httpUrlSchema, type ReadSetting } from '../setting-reader.ts';

const APNS_URL = 'https://api.push.apple.com';
const FCM_URL = 'https://fcm.googleapis.com';

export type ApnsSettings = NonNullable<ReturnType<typeof readApnsSettings>>;
export type FcmSettings = NonNullable<ReturnType<typeof readFcmSettings>>;
export type FollowSettings = ReturnType<typeof readFollowSettings>;

const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https address' });
const pemCertificateFile = certificateFile.transform((der) => new X509Certificate(der).toString());

function readApnsSettings(readSetting: ReadSetting) {
  const key = readSetting('APNS_KEY_FILE', privateKeyFile.optional());
  if (!key) return null;
  const required = z.string('must be set, since APNS_KEY_FILE is');
  return {
    token: { key, keyId: readSetting('APNS_KEY_ID', required), teamId: readSetting('APNS_TEAM_ID', required) },
    bundleId: readSetting('APNS_BUNDLE_ID', required),
    url: readSetting('APNS_URL', httpsUrl.default(APNS_URL)),
    caCertificate: readSetting('APNS_CA_FILE', pemCertificateFile.optional()),
  };
}

function readFcmSettings(readSetting: ReadSetting) {
  const account = readSetting('FCM_KEY_FILE', serviceAccountFile.optional());
  if (!account) return null;
  return {
    account,
    projectId: readSetting('FCM_PROJECT_ID', z.string('must be set, since FCM_KEY_FILE is')),
    url: readSetting('FCM_URL', httpUrlSchema.default(FCM_URL)),
  };
}

/** A push service with no key file is null, and is never contacted. */
export function readFollowSettings(readSetting: ReadSetting) {
  return {
    apns: readApnsSettings(readSetting),
    fcm: readFcmSettings(readSetting),
    timeoutMs: readSetting('NOTIFICATION_TIMEOUT_MS', createIntegerSchema(1, 8000).default(5000)),
  };
}

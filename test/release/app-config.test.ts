import { createRequire } from 'node:module';
import { afterEach, expect, test, vi } from 'vitest';

const require = createRequire(import.meta.url);
const extendConfig = require('../../app/app.config.js');
const easConfig = require('../../app/eas.json');
const config = require('../../app/app.json').expo;

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, 'http://api.example'])('an EAS build fails when EXPO_PUBLIC_API_URL is %s', (apiUrl) => {
  vi.stubEnv('EAS_BUILD', 'true').stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  expect(() => extendConfig({ config })).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});

test('an EAS build takes the Firebase configuration from GOOGLE_SERVICES_FILE', () => {
  vi.stubEnv('EAS_BUILD', 'true').stubEnv('EXPO_PUBLIC_API_URL', 'https://api.example');
  vi.stubEnv('GOOGLE_SERVICES_FILE', '/secrets/google-services.json');
  expect(extendConfig({ config }).android.googleServicesFile).toBe('/secrets/google-services.json');
});

test.each(['preview', 'production'])('the %s profile builds with the supported Node version', (name) => {
  const profile = easConfig.build[name];
  const { node } = { ...easConfig.build[profile.extends], ...profile };
  expect(`>=${parseInt(node)}`).toBe(require('../../package.json').engines.node);
});

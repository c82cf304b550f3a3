import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const read = (env) => readSettings({ DATABASE_URL: 'postgres://localhost/trains', ...env });

test('with only a database, the server is private, limited and has every feed off', () => {
  const settings = read({});
  expect(settings).toMatchObject({ host: '127.0.0.1', trustedProxies: undefined, railCallsPerMonth: 5_000_000 });
  expect(Object.values(settings.feeds).filter(Boolean)).toEqual([]);
});

test('values are trimmed, and a blank one is unset', () => {
  const settings = read({ PORT: ' 8080\r', HOST: '', TFL_KEY: '  ', RAIL_SOAP_KEY: ' abc\n', RAIL_SOAP_URL: ' ' });
  expect(settings).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
    feeds: { TFL: null, RAIL_SOAP: { key: 'abc', url: expect.stringMatching(/^https:.*asmx$/) } },
  });
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://user:secret@host/db'],
  ['PORT', 'secret'],
  ['PORT', '70000'],
  ['PORT', '1.5'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'secret'],
  ['TRUSTED_PROXIES', 'true'],
  ['TFL_URL', 'secret.example.org'],
  ['TFL_KEY', 'secret\nkey'],
])('%s=%j gets one line that names the setting and not its value', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*secret).*\\.$`));
});

import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { STOREFRONT_PATH } from '../../dev/store/catalogue.ts';

const PLATFORMS = ['web', 'ios', 'android'];

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'train-times-bundles-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'all', '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: join(import.meta.dirname, '../../app'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example' },
    },
  );
  return () => rm(outputDirectory, { recursive: true });
});

function readOutputFiles(pattern) {
  return globSync(join(outputDirectory, '_expo/static/js', pattern)).map((file) => readFileSync(file, 'utf8'));
}

/** Lists the source files of the bundles that match `pattern`. */
function listSources(pattern) {
  return readOutputFiles(`${pattern}.map`).flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

test.each(PLATFORMS)('the %s bundle holds the app, and no stand-in or server code', (platform) => {
  const ownSources = listSources(`${platform}/*`).filter((source) => !source.includes('node_modules'));
  expect(ownSources).toContain('/app/src/Root.tsx');
  expect(ownSources.filter((source) => /^\/(dev|test|bench|server)\/|\.(test|fixtures)\./.test(source))).toEqual([]);
});

test('the web app starts without map code or track data', () => {
  const startUpSources = listSources('web/{index,__common}-*');
  expect(startUpSources).toContain('/data/src/stations.ts');
  expect(
    startUpSources.filter((source) =>
      /skia|canvaskit|react-native-reanimated|\/tables\/(track|coast|underground-track)/.test(source),
    ),
  ).toEqual([]);
});

test.each(PLATFORMS)('the %s bundle names the entitlement endpoint, and not the sandbox store', (platform) => {
  const code = readOutputFiles(`${platform}/*.{js,hbc}`).join('');
  expect(code.includes('/entitlement')).toBe(true);
  expect(code.includes(STOREFRONT_PATH)).toBe(false);
});

test('expo-iap is in the phone bundles only', () => {
  const hasExpoIap = (platform) => listSources(`${platform}/*`).some((source) => source.includes('/expo-iap/'));
  expect(PLATFORMS.filter(hasExpoIap)).toEqual(['ios', 'android']);
});

test.each(['ios', 'android'])('the %s bundle has its own widget service', (platform) => {
  expect(listSources(`${platform}/*`)).toContain(`/app/src/platform/widgets/device-widgets.${platform}.ts`);
});

// Inline requires turn `const alias = imported` into a plain require, which resolves to the CommonJS build.
test.each(PLATFORMS)('the %s bundle has no module in both its ES and its CommonJS build', (platform) => {
  const removeFormat = (path) => path.replace(/\.[cm]?js$/, '').replace(/\/(esm|cjs|module|commonjs)\//, '/');
  const builds = Map.groupBy(new Set(listSources(`${platform}/*`)), removeFormat);
  expect([...builds.values()].filter((paths) => paths.length > 1)).toEqual([]);
});

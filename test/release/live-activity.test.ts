import { transformFileAsync } from '@babel/core';
import { LIVE_ACTIVITY_NAME } from '@train-times/core/follow/lock-screen';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { createContext, runInContext, runInNewContext } from 'node:vm';
import { beforeAll, expect, test } from 'vitest';
import { CANCELLED, createPortion, createReport } from '../../core/src/follow/follow.fixtures.ts';
import { createService, parseTime, startFollow } from '../../core/src/follow/follow.fixtures.ts';

const require = createRequire(import.meta.url);
const APP_DIRECTORY = join(import.meta.dirname, '../../app');
const WIDGETS_DIRECTORY = dirname(require.resolve('expo-widgets/package.json'));

/** Builds the JavaScript runtime of the widget extension, with the command that its Xcode build phase runs. */
async function buildExtensionRuntime() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'train-times-'));
  const outputPath = join(outputDirectory, 'ExpoWidgets.bundle');
  const entryPath = join(WIDGETS_DIRECTORY, 'bundle/index.ts');
  const options = ['--platform', 'ios', '--dev', 'false', '--skip-server'];
  const paths = ['--entry-file', entryPath, '--bundle-output', outputPath];
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OVERRIDE_METRO_CONFIG: join(WIDGETS_DIRECTORY, 'metro.config.js'),
  };
  try {
    const args = [require.resolve('expo/bin/cli'), 'export:embed', ...options, ...paths];
    await promisify(execFile)(process.execPath, args, { cwd: APP_DIRECTORY, env });
    return await readFile(outputPath, 'utf8');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** Returns the name and the compiled layout that the app passes to `createLiveActivity`. */
async function compileActivity() {
  const { code } = await transformFileAsync(join(APP_DIRECTORY, 'src/platform/lock-screen/FollowActivity.tsx'), {
    cwd: APP_DIRECTORY,
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const exports = {};
  const imports = { LIVE_ACTIVITY_NAME, createLiveActivity: (name, layout) => ({ name, layout }) };
  runInNewContext(code, { exports, require: () => imports });
  return exports.followActivityFactory;
}

let activity;
const extension = createContext({ console });

beforeAll(async () => {
  activity = await compileActivity();
  runInContext(await buildExtensionRuntime(), extension);
  extension.__expoWidgetLayout = runInContext(`(${activity.layout})`, extension);
});

function render(service, { stationId, ...environment } = {}) {
  const props = JSON.parse(JSON.stringify(startFollow(service, stationId).state));
  return extension.__expoWidgetRender(props, { colorScheme: 'dark', ...environment });
}

const listNodes = (node) => (node?.type ? [node, ...[node.props.children].flat().flatMap(listNodes)] : []);
const listTexts = (node) => listNodes(node).flatMap(({ props }) => props.text ?? []);
const listTimers = (node) => listNodes(node).flatMap(({ props }) => props.timerInterval ?? []);

test('is registered under the name that the server pushes to', () => {
  expect(activity.name).toBe(LIVE_ACTIVITY_NAME);
});

test('shows the departure, and counts down to it', () => {
  const { banner, compactLeading } = render(createService('08:10'));
  expect(listTexts(banner).join(' | ')).toBe(
    'Leaves East Croydon | 08:20 | Portsmouth | Plat 4 | On time | Updated 08:10 | Arrives 08:42 at Horsham',
  );
  expect(listTimers(banner)).toMatchObject([{ upper: parseTime('08:20') }]);
  expect(listTexts(compactLeading)).toEqual(['P4']);
});

test('shows the portion to travel in and a progress bar once the train has left', () => {
  const service = createService('08:25', { ECR: createReport('08:20'), portions: [createPortion()] });
  const { banner } = render(service, { stationId: 'BOG' });
  expect(listTexts(banner)).toContain('Rear coaches only: divides at Horsham');
  expect(listNodes(banner).map(({ type }) => type)).toContain('ProgressView');
});

test('says that it is not live, and stops its timers, after the stale date', () => {
  const { banner, compactTrailing } = render(createService('08:10'), { isStale: true });
  expect(listTexts(banner)).toContain('Not live · last updated 08:10');
  expect(listTimers(banner)).toEqual([]);
  expect(listTexts(compactTrailing)).toEqual(['Not live']);
});

test('shows a cancellation in the Dynamic Island, without a platform', () => {
  const { compactLeading, compactTrailing } = render(createService('08:10', { ECR: CANCELLED }));
  expect([...listTexts(compactLeading), ...listTexts(compactTrailing)]).toEqual(['Cancelled']);
});

import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

let folder;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'train-times-bundles-'));
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'all', '--source-maps', '--output-dir', folder], {
    cwd: join(import.meta.dirname, '../../app'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example' },
  });
  return () => rm(folder, { recursive: true });
});

/** The files that went into the bundles that match a pattern. */
function sourcesOf(pattern) {
  const maps = globSync(join(folder, '_expo/static/js', `${pattern}.map`));
  return maps.flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);
}

test.each(['web', 'ios', 'android'])('the %s bundle holds the app, and no stand-in or server code', (platform) => {
  const ours = sourcesOf(`${platform}/*`).filter((source) => !source.includes('node_modules'));
  expect(ours).toContain('/app/src/Root.tsx');
  expect(ours.filter((source) => /^\/(dev|test|bench|server)\/|\.(test|fixtures)\./.test(source))).toEqual([]);
});

test('the web app starts without map code or track data', () => {
  const atStart = sourcesOf('web/{index,__common}-*');
  expect(atStart).toContain('/data/src/stations.ts');
  expect(atStart.filter((source) => /skia|canvaskit|\/tables\/(track|coast|underground-track)/.test(source))).toEqual(
    [],
  );
});

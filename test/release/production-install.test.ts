import { execFile } from 'node:child_process';
import { cpSync, existsSync, globSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { testDatabaseUrl } from '../../dev/demo.fixtures.ts';
import { spawnProductionServer } from '../support/production-server.ts';
import { createTempDirectory } from '../support/temp-directory.ts';

const DEPLOYED_PATHS = [
  'package.json',
  'package-lock.json',
  '*/package.json',
  'core/src',
  'data/{src,tables}',
  'server/src',
];

test('the server runs from a production-only install of its workspace', async () => {
  const directory = await createTempDirectory();
  for (const path of globSync(DEPLOYED_PATHS)) cpSync(path, join(directory, path), { recursive: true });
  await promisify(execFile)('npm', ['ci', '--omit=dev', '--workspace=server'], { cwd: directory });
  expect(existsSync(join(directory, 'node_modules/expo'))).toBe(false);

  const url = await spawnProductionServer({ DATABASE_URL: await testDatabaseUrl() }, directory).waitForUrl();
  for (const path of ['/health', '/stations', '/plans', '/metrics', '/openapi.json']) {
    expect((await fetch(url + path)).status, path).toBe(200);
  }
});

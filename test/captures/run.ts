import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const [folder, ...filters] = process.argv.slice(2);
if (!folder || !existsSync(folder)) {
  console.error('Name the folder of feed captures: npm run test:captures -- DIR');
  process.exit(1);
}

const { status } = spawnSync('vitest', ['run', '--project', 'captures', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, CAPTURES_FOLDER: resolve(folder) },
});
process.exit(status ?? 1);

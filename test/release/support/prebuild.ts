import { execFile } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'app');
const GENERATED_DIRECTORIES = ['ios', 'android', 'dist', '.expo'];

/** Runs `expo prebuild` on a temporary copy of the app, because it also rewrites package.json. */
export async function runPrebuild(platform) {
  const workspaceDirectory = mkdtempSync(join(tmpdir(), 'train-times-prebuild-'));
  const projectDirectory = join(workspaceDirectory, 'app');
  const outputDirectory = join(projectDirectory, platform);
  const removeOutput = () => rmSync(workspaceDirectory, { recursive: true });

  const isSource = (path) => !GENERATED_DIRECTORIES.includes(relative(APP_DIRECTORY, path));
  cpSync(APP_DIRECTORY, projectDirectory, { recursive: true, filter: isSource });
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(workspaceDirectory, 'node_modules'));
  try {
    await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  } catch (error) {
    removeOutput();
    throw error;
  }
  return {
    outputDirectory,
    readFile: (path) => readFileSync(join(outputDirectory, path), 'utf8'),
    listFiles: (pattern) => globSync(pattern, { cwd: outputDirectory }),
    removeOutput,
  };
}

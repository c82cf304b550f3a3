import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

/** The production entry point, with nothing from this process's environment but PostgreSQL's own variables. */
export function spawnProductionServer(env, cwd = process.cwd()) {
  const postgres = Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG')));
  const child = spawn(process.execPath, ['server/src/main.ts'], { cwd, env: { ...postgres, PORT: '0', ...env } });
  onTestFinished(() => child.kill('SIGKILL'));
  const run = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    async waitForUrl() {
      await expect.poll(() => run.output, { timeout: 50_000 }).toMatch(/listening at/);
      return /listening at (http:[^"]+)/.exec(run.output)[1];
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  return run;
}

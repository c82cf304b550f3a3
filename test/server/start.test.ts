import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/databases.ts';

/** The production entry point, with nothing from this process's environment but PostgreSQL's own variables. */
function start(env) {
  const postgres = Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG')));
  const child = spawn(process.execPath, ['server/src/main.ts'], { env: { ...postgres, PORT: '0', ...env } });
  onTestFinished(() => child.kill('SIGKILL'));
  const run = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  return run;
}

test('the server starts with no keys, says which feeds are off, and stops cleanly', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const run = start({ DATABASE_URL: database.url });
  await expect.poll(() => run.output, { timeout: 50_000 }).toMatch(/listening at/);

  expect(run.output).toMatch(/no key and are off: RAIL_DEPARTURES/);
  const health = await fetch(`${/http:[^"]+/.exec(run.output)[0]}/health`);
  expect(await health.json()).toMatchObject({ feeds: { RAIL_DEPARTURES: { state: 'off' } } });
  run.child.kill('SIGTERM');
  expect(await run.exitCode).toBe(0);
});

test('a bad setting gets one line', async () => {
  const run = start({});
  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/^DATABASE_URL must be .*\n$/);
});

test('a database that is not there gets one line', async () => {
  const database = await createThrowawayDatabase();
  await database.drop();
  const run = start({ DATABASE_URL: database.url });
  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/^Cannot reach PostgreSQL .*DATABASE_URL\.\n$/);
});

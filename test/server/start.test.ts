import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/databases.ts';
import { spawnProductionServer } from '../support/production-server.ts';

test('the server starts with no keys, says which feeds are off, and stops cleanly', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const run = spawnProductionServer({ DATABASE_URL: database.url });
  const url = await run.waitForUrl();

  expect(run.output).toMatch(/no key and are off: RAIL_DEPARTURES/);
  const health = await fetch(`${url}/health`);
  expect(await health.json()).toMatchObject({ feeds: { RAIL_DEPARTURES: { state: 'off' } } });
  run.child.kill('SIGTERM');
  expect(await run.exitCode).toBe(0);
});

test('a bad setting gets one line', async () => {
  const run = spawnProductionServer({});
  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/^DATABASE_URL must be .*\n$/);
});

test('a database that is not there gets one line', async () => {
  const database = await createThrowawayDatabase();
  await database.drop();
  const run = spawnProductionServer({ DATABASE_URL: database.url });
  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/^Cannot reach PostgreSQL .*DATABASE_URL\.\n$/);
});

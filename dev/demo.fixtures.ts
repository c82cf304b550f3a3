import { onTestFinished } from 'vitest';
import { createThrowawayDatabase } from './databases.ts';
import { startDemo } from './demo.ts';

export async function testDatabaseUrl() {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** A demo that lasts as long as the test, with shorthands for its API. */
export async function openDemo(options) {
  const demo = await startDemo({ ...options, databaseUrl: options.databaseUrl ?? (await testDatabaseUrl()) });
  onTestFinished(demo.close);
  const get = async (path) => (await fetch(demo.url + path)).json();
  return { ...demo, get, board: (query) => get(`/departures?station=${query}`) };
}

import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { describeError } from '@train-times/server/describe-error';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE = '42P04';

/** A database's address on the server of `DATABASE_URL`, else on the local one as the current user. */
function addressOf(database: string): string {
  const host = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`)) ?? 'localhost';
  const local = `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}`;
  const url = new URL(process.env.DATABASE_URL ?? local);
  url.pathname = database;
  return url.href;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: addressOf('postgres'), connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Ends the program with one line of advice unless PostgreSQL answers. */
export async function requirePostgres(): Promise<void> {
  try {
    await administer('select 1');
  } catch (error) {
    console.error(`Cannot reach PostgreSQL (${describeError(error)}): start it, or set DATABASE_URL to its address.`);
    process.exit(1);
  }
}

/** Creates a database unless it is there, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(`create database ${pg.escapeIdentifier(name)}`).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE)) throw error;
  });
  return addressOf(name);
}

export async function createThrowawayDatabase(): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `train_times_throwaway_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => administer(`drop database if exists ${name} with (force)`) };
}

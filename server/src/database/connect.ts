import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../describe-error.ts';

/** Each part of the server declares the tables that it owns, with `$extendTables`. */
export type Database = Kysely<object>;

const CONNECT_TIMEOUT_MS = 5000;

/** No connection could be opened. The message can name the host, so it is for logs and not for responses. */
export class DatabaseUnavailableError extends Error {}

export function connectDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true });
  const noteLoss = (error: Error) => log.warn({ reason: error.message }, 'Lost a connection to PostgreSQL');
  // Node ends the process on an 'error' event that nobody hears. The pool repeats those of its idle clients.
  pool.on('connect', (client) => client.on('error', noteLoss));
  pool.on('error', () => undefined);
  async function connect() {
    try {
      return await pool.connect();
    } catch (error) {
      throw new DatabaseUnavailableError(describeError(error));
    }
  }
  const dialect = new PostgresDialect({ pool: { connect, end: () => pool.end(), options: pool.options } });
  return new Kysely({ dialect });
}

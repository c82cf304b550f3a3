import { SECOND_MS, type Instant } from '@train-times/core/time/instant';
import pLimit from 'p-limit';
import pg from 'pg';

export interface StoredRecord {
  readonly key: string;
  /** JSON. */
  readonly body: string;
}

export interface NewRecord extends StoredRecord {
  readonly expiresAt: Instant | null;
}

const INGEST_LOCK = 4_774_001;
const PAGE_ROWS = 1000;
const TIMEOUT_MS = 10 * SECOND_MS;

/**
 * One connection to the stream's table. Every write of a record gives it the next revision, so a server catches up by
 * asking for those above the last that it saw. The right to write is a lock held by this same connection: a server that
 * has lost the lock has thereby lost the means to write.
 */
export class Store {
  private readonly client: pg.Client;
  private readonly failure = new AbortController();
  private readonly inTurn = pLimit(1);
  /** Aborts at the first failure. Nobody can tell what a failed write did, so the store is then of no more use. */
  readonly failed = this.failure.signal;

  constructor(databaseUrl: string) {
    this.client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    this.client.on('error', (error) => this.failure.abort(error));
  }

  async connect(): Promise<void> {
    await this.client.connect();
    // A server that freezes or is cut off closes nothing, so PostgreSQL must end its session to free the lock.
    await this.query(`set idle_session_timeout = ${2 * TIMEOUT_MS}`);
  }

  /** Takes the right to write, if no other server has it. */
  async claim(): Promise<boolean> {
    const [row] = await this.query<{ held: boolean }>(`select pg_try_advisory_lock(${INGEST_LOCK}) as held`);
    return row?.held === true;
  }

  /** The next page of records written since a revision, oldest first. */
  async readSince(revision: number): Promise<{ records: StoredRecord[]; revision: number; hasMore: boolean }> {
    const rows = await this.query<StoredRecord & { revision: string }>(
      `select key, revision, body from stream_records where revision > $1 order by revision limit ${PAGE_ROWS}`,
      [revision],
    );
    return { records: rows, revision: Number(rows.at(-1)?.revision ?? revision), hasMore: rows.length === PAGE_ROWS };
  }

  /** Writes all of the records or none, numbering them on from `revision`. */
  async write(records: readonly NewRecord[], revision: number): Promise<void> {
    // The bodies go as lines, which JSON never breaks. As an array, each of their many quotes would need escaping.
    await this.query(
      `insert into stream_records (key, revision, expires_at, body)
       select key, $1 + n, to_timestamp(expires_ms / 1000), body
       from unnest($2::text[], $3::bigint[], string_to_array($4, E'\\n')) with ordinality as r (key, expires_ms, body, n)
       on conflict (key) do update
       set revision = excluded.revision, expires_at = excluded.expires_at, body = excluded.body`,
      [
        revision,
        records.map(({ key }) => key),
        records.map(({ expiresAt }) => expiresAt),
        records.map(({ body }) => body).join('\n'),
      ],
    );
  }

  async prune(now: Instant): Promise<void> {
    await this.query('delete from stream_records where expires_at < $1', [new Date(now)]);
  }

  [Symbol.asyncDispose](): Promise<void> {
    return this.client.end();
  }

  private query<Row extends object>(text: string, values: unknown[] = []): Promise<Row[]> {
    return this.inTurn(async () => {
      this.failed.throwIfAborted();
      try {
        return (await this.client.query<Row>(text, values)).rows;
      } catch (error) {
        this.failure.abort(error);
        throw error;
      }
    });
  }
}

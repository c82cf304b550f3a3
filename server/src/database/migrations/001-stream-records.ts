import type { Database } from '../connect.ts';

export async function up(db: Database): Promise<void> {
  await db.schema
    .createTable('stream_records')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('revision', 'bigint', (column) => column.notNull().unique())
    .addColumn('expires_at', 'timestamptz')
    .addColumn('body', 'text', (column) => column.notNull())
    .execute();
}

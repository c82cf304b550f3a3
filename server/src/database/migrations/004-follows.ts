import type { Database } from '../connect.ts';

export async function up(db: Database): Promise<void> {
  await db.schema
    .createTable('follows')
    .addColumn('install_id', 'uuid')
    .addColumn('id', 'uuid')
    .addColumn('service_id', 'text', (column) => column.notNull())
    .addColumn('stop', 'jsonb', (column) => column.notNull())
    .addColumn('provider', 'text', (column) => column.notNull())
    .addColumn('device_token', 'text')
    .addColumn('activity_token', 'text')
    .addColumn('state', 'jsonb', (column) => column.notNull())
    .addColumn('published_state', 'jsonb')
    .addColumn('alert_history', 'jsonb', (column) => column.notNull())
    .addColumn('lease_id', 'uuid')
    .addColumn('next_check_at', 'timestamptz', (column) => column.notNull())
    .addColumn('created_at', 'timestamptz', (column) => column.notNull())
    .addPrimaryKeyConstraint('follows_pkey', ['install_id', 'id'])
    .execute();
  await db.schema.createIndex('follows_next_check').on('follows').column('next_check_at').execute();
}

import type { Database } from '../connect.ts';

export async function up(db: Database): Promise<void> {
  await db.schema
    .alterTable('follows')
    .addColumn('unconfirmed_alert_count', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await db.schema.dropIndex('follows_next_check').execute();
  await db.schema.createIndex('follows_next_check').on('follows').columns(['next_check_at', 'service_id']).execute();
}

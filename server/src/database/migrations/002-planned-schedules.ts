import type { Database } from '../connect.ts';

export async function up(db: Database): Promise<void> {
  await db.schema
    .createTable('planned_schedules')
    .addColumn('uid', 'text')
    .addColumn('starts_on', 'date')
    .addColumn('precedence', 'text')
    .addColumn('ends_on', 'date', (column) => column.notNull())
    .addColumn('weekdays', 'text', (column) => column.notNull())
    .addColumn('codes', 'jsonb', (column) => column.notNull())
    .addPrimaryKeyConstraint('planned_schedules_pkey', ['uid', 'starts_on', 'precedence'])
    .execute();
  await db.schema
    .createTable('schedule_imports')
    .addColumn('sequence', 'integer', (column) => column.primaryKey())
    .addColumn('made_at', 'timestamptz', (column) => column.notNull())
    .execute();
}

import { sql } from 'kysely';
import type { Database } from '../connect.ts';

export async function up(db: Database): Promise<void> {
  await sql`create sequence purchase_revisions`.execute(db);
  await db.schema
    .createTable('purchases')
    .addColumn('id', 'bigint', (column) => column.generatedAlwaysAsIdentity().primaryKey())
    .addColumn('store', 'text', (column) => column.notNull())
    .addColumn('environment', 'text', (column) => column.notNull())
    .addColumn('external_id', 'text', (column) => column.notNull())
    .addColumn('product_id', 'text', (column) => column.notNull())
    .addColumn('expires_at', 'timestamptz')
    .addColumn('replaced_external_id', 'text')
    .addColumn('needs_acknowledgement', 'boolean', (column) => column.notNull())
    .addColumn('checked_at', 'timestamptz', (column) => column.notNull())
    .addColumn('revision', 'bigint', (column) => column.notNull())
    .addUniqueConstraint('purchases_key', ['store', 'environment', 'external_id'])
    .execute();
  await db.schema.createIndex('purchases_replaced').on('purchases').column('replaced_external_id').execute();

  await db.schema
    .createTable('purchase_installs')
    .addColumn('install_id', 'uuid')
    .addColumn('purchase_id', 'bigint', (column) => column.references('purchases.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('purchase_installs_pkey', ['install_id', 'purchase_id'])
    .execute();
  await db.schema.createIndex('purchase_installs_purchase').on('purchase_installs').column('purchase_id').execute();
}

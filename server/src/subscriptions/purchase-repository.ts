import type { Instant } from '@train-times/core/time/instant';
import { sql, type Generated, type Kysely, type Selectable } from 'kysely';
import { batchLookups } from '../database/batch-lookups.ts';
import type { Database } from '../database/connect.ts';
import type { PurchaseKey, PurchaseStatus } from './stores/store-client.ts';

export interface Purchase extends PurchaseKey, PurchaseStatus {
  /** When the store last reported the status. */
  readonly checkedAt: Instant;
}

type Tables = {
  purchases: {
    id: Generated<string>;
    store: PurchaseKey['store'];
    environment: PurchaseKey['environment'];
    external_id: string;
    product_id: string;
    expires_at: Date | null;
    replaced_external_id: string | null;
    needs_acknowledgement: boolean;
    checked_at: Date;
    revision: string;
  };
  purchase_installs: { install_id: string; purchase_id: string };
};

function toKeyColumns({ store, environment, externalId }: PurchaseKey) {
  return { store, environment, external_id: externalId };
}

function toPurchase(row: Selectable<Tables['purchases']>): Purchase {
  return {
    store: row.store,
    environment: row.environment,
    externalId: row.external_id,
    productId: row.product_id,
    expiresAt: row.expires_at?.getTime() ?? null,
    replacedExternalId: row.replaced_external_id,
    needsAcknowledgement: row.needs_acknowledgement,
    checkedAt: row.checked_at.getTime(),
  };
}

function selectId(db: Kysely<Tables>, key: PurchaseKey) {
  return db
    .selectFrom('purchases')
    .select('id')
    .where((row) => row.and(toKeyColumns(key)));
}

async function upsertPurchase(db: Kysely<Tables>, purchase: Purchase, revision: string): Promise<void> {
  const columns = {
    product_id: purchase.productId,
    expires_at: purchase.expiresAt === null ? null : new Date(purchase.expiresAt),
    // Google Play stops reporting a resubscription's predecessor after acknowledgement. Undefined keeps the column.
    replaced_external_id: purchase.replacedExternalId ?? undefined,
    needs_acknowledgement: purchase.needsAcknowledgement,
    checked_at: new Date(purchase.checkedAt),
    revision,
  };
  await db
    .insertInto('purchases')
    .values({ ...toKeyColumns(purchase), ...columns })
    .onConflict((conflict) =>
      conflict.constraint('purchases_key').doUpdateSet(columns).where('purchases.revision', '<', revision),
    )
    .execute();
}

async function copyInstalls(db: Kysely<Tables>, source: PurchaseKey, target: PurchaseKey): Promise<void> {
  const links = db
    .selectFrom('purchase_installs')
    .select(['install_id', selectId(db, target).as('purchase_id')])
    .where('purchase_id', '=', selectId(db, source));
  await db
    .insertInto('purchase_installs')
    .columns(['install_id', 'purchase_id'])
    .expression(links)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function selectByInstalls(db: Kysely<Tables>, installIds: string[]) {
  const rows = await db
    .selectFrom('purchase_installs')
    .innerJoin('purchases', 'purchases.id', 'purchase_id')
    .leftJoin('purchases as successor', 'successor.replaced_external_id', 'purchases.external_id')
    .select('install_id')
    .selectAll('purchases')
    .where((row) => row('install_id', '=', row.fn.any(row.val(installIds))))
    .where('successor.id', 'is', null)
    .execute();
  return Map.groupBy(rows, (row) => row.install_id);
}

/** Purchases and the install ids that they serve. Every write is idempotent. */
export class PurchaseRepository {
  private readonly db: Kysely<Tables>;
  private readonly getInstallRows = batchLookups((installIds: string[]) => selectByInstalls(this.db, installIds));

  constructor(db: Database) {
    this.db = db.$extendTables<Tables>().$pickTables<keyof Tables>();
  }

  /** Call it before asking the store, so that a slow response cannot overwrite that of a later request. */
  async allocateRevision(): Promise<string> {
    const { rows } = await sql<{ nextval: string }>`select nextval('purchase_revisions')`.execute(this.db);
    return rows[0]!.nextval;
  }

  /** Has no effect on a record with a higher `revision`. A purchase inherits the installs of the one it replaces. */
  async savePurchase(purchase: Purchase, revision: string): Promise<void> {
    const { replacedExternalId } = purchase;
    if (replacedExternalId === null) return upsertPurchase(this.db, purchase, revision);
    await this.db.transaction().execute(async (transaction) => {
      await upsertPurchase(transaction, purchase, revision);
      await copyInstalls(transaction, { ...purchase, externalId: replacedExternalId }, purchase);
    });
  }

  /** Ends the access of a recorded purchase. Has no effect on a record with a higher `revision`. */
  async revokePurchase(key: PurchaseKey, checkedAt: Instant, revision: string): Promise<void> {
    await this.updatePurchase(key)
      .set({ expires_at: null, needs_acknowledgement: false, checked_at: new Date(checkedAt), revision })
      .where('revision', '<', revision)
      .execute();
  }

  async markAcknowledged(key: PurchaseKey): Promise<void> {
    await this.updatePurchase(key).set({ needs_acknowledgement: false }).execute();
  }

  async linkInstall(key: PurchaseKey, installId: string): Promise<void> {
    await this.db
      .insertInto('purchase_installs')
      .values({ install_id: installId, purchase_id: selectId(this.db, key) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  /** Omits purchases that another has replaced. `installId` must be in lower case. */
  async findByInstall(installId: string): Promise<Purchase[]> {
    const rows = (await this.getInstallRows(installId)) ?? [];
    return rows.map(toPurchase);
  }

  async findUnacknowledged(): Promise<Purchase[]> {
    const rows = await this.db.selectFrom('purchases').selectAll().where('needs_acknowledgement', '=', true).execute();
    return rows.map(toPurchase);
  }

  /** Deletes purchases that have neither granted access nor been checked since `cutoff`, with their install ids. */
  async deleteInactive(cutoff: Instant): Promise<void> {
    await this.db
      .deleteFrom('purchases')
      .where(sql`greatest(expires_at, checked_at)`, '<', new Date(cutoff))
      .execute();
  }

  private updatePurchase(key: PurchaseKey) {
    return this.db.updateTable('purchases').where((row) => row.and(toKeyColumns(key)));
  }
}

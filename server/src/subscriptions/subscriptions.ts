import { storeName, type Entitlement, type Receipt, type StoreName } from '@train-times/core/api/entitlement';
import { DAY_MS, toIso, type Clock, type Instant } from '@train-times/core/time/instant';
import type { Logger } from 'pino';
import type { Database } from '../database/connect.ts';
import { NotificationRefusedError, PurchaseRefusedError, StoreUnavailableError } from './errors.ts';
import { PurchaseRepository, type Purchase } from './purchase-repository.ts';
import { PurchaseSync, type SyncDependencies } from './purchase-sync.ts';
import type { SubscriptionSettings } from './settings.ts';
import { loadStoreClients } from './stores/load-store-clients.ts';
import type { StoreNotification } from './stores/store-client.ts';

/** Bounds how long a lost notification can leave a record wrong. */
const MAX_STATUS_AGE_MS = DAY_MS;

/** The recorded period has ended, and the store has not reported whether the subscription renewed. */
function isRenewalUnknown({ expiresAt }: Purchase, now: Instant): boolean {
  return expiresAt !== null && expiresAt <= now;
}

function isSyncDue(purchase: Purchase, now: Instant): boolean {
  return isRenewalUnknown(purchase, now) || now - purchase.checkedAt >= MAX_STATUS_AGE_MS;
}

function toEntitlement(purchases: readonly Purchase[], now: Instant): Entitlement {
  const latestExpiry = Math.max(...purchases.map(({ expiresAt }) => expiresAt ?? -Infinity));
  return latestExpiry > now ? { isPro: true, expiresAt: toIso(latestExpiry) } : { isPro: false, expiresAt: null };
}

/** Decides who has Pro. Receipts and notifications only name a purchase: its status always comes from the store. */
export class Subscriptions {
  private readonly dependencies: SyncDependencies;
  private readonly sync: PurchaseSync;

  constructor(dependencies: SyncDependencies) {
    this.dependencies = dependencies;
    this.sync = new PurchaseSync(dependencies);
    if (Object.keys(dependencies.clients).length > 0) this.sync.startMaintenance();
  }

  /** Rejects with `StoreUnavailableError` instead of ending Pro while a renewal cannot be checked. */
  async getEntitlement(installId: string): Promise<Entitlement> {
    const now = this.dependencies.clock.now();
    const purchases = await this.findPurchases(installId);
    const duePurchases = purchases.filter((purchase) => isSyncDue(purchase, now));
    if (duePurchases.length === 0) return toEntitlement(purchases, now);

    const isSynced = await Promise.all(duePurchases.map((purchase) => this.sync.trySyncPurchase(purchase)));
    const entitlement = toEntitlement(await this.findPurchases(installId), now);
    const unchecked = duePurchases.find((purchase, index) => !isSynced[index] && isRenewalUnknown(purchase, now));
    if (unchecked && !entitlement.isPro) throw new StoreUnavailableError(unchecked.store);
    return entitlement;
  }

  /** Verifies `receipt` with its store, and commits it for `installId` before resolving. */
  async redeemReceipt(installId: string, { store, productId, purchaseToken }: Receipt): Promise<Entitlement> {
    const { clients, productIds, repository, clock } = this.dependencies;
    const client = clients[store];
    if (!client) throw new PurchaseRefusedError(`this server has no credentials for the store "${store}"`);
    if (!productIds.has(productId)) throw new PurchaseRefusedError('productId is not listed by /plans');

    const purchase = await this.sync.syncPurchase(await client.identifyPurchase(purchaseToken));
    if (!purchase) throw new PurchaseRefusedError('the store has no Pro subscription for purchaseToken');
    if (!toEntitlement([purchase], clock.now()).isPro) {
      throw new PurchaseRefusedError('the subscription is expired, refunded or unpaid');
    }

    await repository.linkInstall(purchase, installId);
    const entitlement = toEntitlement(await this.findPurchases(installId), clock.now());
    if (!entitlement.isPro) throw new PurchaseRefusedError('the subscription has been replaced or revoked');
    return entitlement;
  }

  /** Idempotent, and independent of the order in which notifications arrive. */
  async handleNotification(store: StoreName, notification: StoreNotification): Promise<void> {
    const client = this.dependencies.clients[store];
    if (!client) throw new NotificationRefusedError();
    const key = await client.verifyNotification(notification);
    if (key) await this.sync.syncPurchase(key);
  }

  close(): Promise<void> {
    return this.sync.close();
  }

  /** A record from a store that is not configured grants nothing. */
  private async findPurchases(installId: string): Promise<Purchase[]> {
    const { repository, clients } = this.dependencies;
    return (await repository.findByInstall(installId)).filter(({ store }) => store in clients);
  }
}

export async function openSubscriptions(
  settings: SubscriptionSettings,
  { db, clock, log }: { readonly db: Database; readonly clock: Clock; readonly log: Logger },
): Promise<Subscriptions> {
  const clients = await loadStoreClients(settings);
  const disabledStores = storeName.options.filter((store) => !clients[store]);
  if (disabledStores.length > 0) {
    log.info(`These stores have no key, and their purchases are refused: ${disabledStores.join(', ')}`);
  }
  return new Subscriptions({
    clients,
    productIds: new Set(settings.catalogue.plans.map(({ productId }) => productId)),
    repository: new PurchaseRepository(db),
    clock,
    log,
  });
}

import { DAY_MS, MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import pRetry from 'p-retry';
import type { Logger } from 'pino';
import { pause, repeat } from '../railway/stream/repeat.ts';
import { StoreUnavailableError } from './errors.ts';
import type { Purchase, PurchaseRepository } from './purchase-repository.ts';
import type { PurchaseKey, StoreClient, StoreClients } from './stores/store-client.ts';

const ACKNOWLEDGEMENT_RETRIES = 3;
const MAINTENANCE_INTERVAL_MS = 10 * MINUTE_MS;
const RETENTION_MS = 365 * DAY_MS;

export interface SyncDependencies {
  readonly clients: StoreClients;
  readonly productIds: ReadonlySet<string>;
  readonly repository: PurchaseRepository;
  readonly clock: Clock;
  readonly log: Logger;
}

/** Copies the status of purchases from the stores to the database, and acknowledges those that it has saved. */
export class PurchaseSync {
  private readonly dependencies: SyncDependencies;
  private readonly shutdown = new AbortController();
  /** In progress, by `externalId`. */
  private readonly acknowledgements = new Map<string, Promise<void>>();
  private maintenance: Promise<void> | undefined;

  constructor(dependencies: SyncDependencies) {
    this.dependencies = dependencies;
  }

  /** Returns null unless the store knows `key` as a Pro subscription. Rejects with `StoreUnavailableError`. */
  async syncPurchase(key: PurchaseKey): Promise<Purchase | null> {
    const { clients, productIds, repository, clock, log } = this.dependencies;
    const client = clients[key.store];
    if (!client) return null;

    const revision = await repository.allocateRevision();
    const status = await client.fetchStatus(key).catch((error: unknown) => {
      log.warn({ reason: (error as Error).message }, 'Could not fetch the status of a purchase');
      throw error;
    });
    if (!status || !productIds.has(status.productId)) {
      await repository.revokePurchase(key, clock.now(), revision);
      return null;
    }

    const purchase = { ...key, ...status, checkedAt: clock.now() };
    await repository.savePurchase(purchase, revision);
    if (purchase.needsAcknowledgement && !this.acknowledgements.has(key.externalId)) {
      this.acknowledgements.set(key.externalId, this.acknowledgePurchase(client, purchase));
    }
    return purchase;
  }

  /** As `syncPurchase`, but returns whether the store answered instead of rejecting when it does not. */
  async trySyncPurchase(key: PurchaseKey): Promise<boolean> {
    try {
      await this.syncPurchase(key);
      return true;
    } catch (error) {
      if (error instanceof StoreUnavailableError) return false;
      throw error;
    }
  }

  /** Now and periodically, resumes acknowledgements that failed or were interrupted, and deletes old records. */
  startMaintenance(): void {
    const { repository, clock, log } = this.dependencies;
    const { signal } = this.shutdown;
    this.maintenance = repeat('maintain purchases', MAINTENANCE_INTERVAL_MS, { log, signal }, async () => {
      await repository.deleteInactive(clock.now() - RETENTION_MS);
      for (const purchase of await repository.findUnacknowledged()) {
        if (!signal.aborted) await this.trySyncPurchase(purchase);
      }
      await pause(MAINTENANCE_INTERVAL_MS, signal);
    });
  }

  async close(): Promise<void> {
    this.shutdown.abort();
    await this.maintenance;
    await Promise.all(this.acknowledgements.values());
  }

  /** Never rejects. Google Play refunds a purchase that is still unacknowledged after three days. */
  private async acknowledgePurchase(client: StoreClient, purchase: Purchase): Promise<void> {
    const { repository, log } = this.dependencies;
    const retryOptions = { retries: ACKNOWLEDGEMENT_RETRIES, signal: this.shutdown.signal };
    try {
      await pRetry(() => client.acknowledgePurchase?.(purchase, purchase.productId), retryOptions);
      await repository.markAcknowledged(purchase);
    } catch (error) {
      log.warn({ reason: (error as Error).message }, 'Could not acknowledge a purchase; maintenance will retry it');
    } finally {
      this.acknowledgements.delete(purchase.externalId);
    }
  }
}

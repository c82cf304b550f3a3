import { SECOND_MS } from '@train-times/core/time/instant';
import { action, makeObservable, observable, runInAction } from 'mobx';
import * as z from 'zod';
import { ApiFailure } from '../model/api';
import { StoredValue } from '../model/stored-value';
import type { PurchasesService, StorePurchase } from '../platform/purchases/types';
import type { TextStorage } from '../platform/storage/types';
import { START_UP_DELAY_MS, type EntitlementStore, type ReceiptEndpoint } from './entitlement-store';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;
const HTTP_PURCHASE_REFUSED = 422;

/** "unconfirmed" is paid for, but the server gave no verdict. */
type Verdict = 'accepted' | 'refused' | 'unconfirmed';

export type CheckoutOutcome = Verdict | 'cancelled' | 'pending' | 'nothingToRestore' | 'storeFailed';

/** Buys and restores Pro, and delivers each paid purchase to the server until the server gives a verdict. */
export class CheckoutStore {
  /** What the user is waiting for. */
  operation: ReceiptEndpoint | null = null;
  /** Why the last purchase has not completed yet. */
  delayReason: 'pending' | 'unconfirmed' | null = null;
  readonly purchases: PurchasesService;
  private readonly entitlement: EntitlementStore;
  /** Saved before the payment sheet opens, so that a purchase is found again if the app is killed. */
  private readonly hasUsedStore: StoredValue<boolean>;
  /** In progress, by purchase token. The store reports a new purchase both as a result and as an event. */
  private readonly submissions = new Map<string, Promise<Verdict>>();

  constructor(purchases: PurchasesService, entitlement: EntitlementStore, storage: TextStorage) {
    this.purchases = purchases;
    this.entitlement = entitlement;
    this.hasUsedStore = new StoredValue(storage, { name: 'has-used-store', version: 1, schema: z.boolean() });
    makeObservable<this, 'recordOutcome'>(this, {
      operation: observable,
      delayReason: observable,
      recordOutcome: action,
    });
  }

  buyProduct(productId: string): Promise<CheckoutOutcome> {
    return this.runOperation('purchase', async () => {
      const result = await this.purchases.requestPurchase(productId);
      if (result === 'alreadyOwned') return this.submitPurchases('restore', await this.purchases.getPurchases());
      return typeof result === 'string' ? result : this.submitPurchase('purchase', result);
    });
  }

  restorePurchases(): Promise<CheckoutOutcome> {
    return this.runOperation('restore', async () =>
      this.submitPurchases('restore', await this.purchases.restorePurchases()),
    );
  }

  /** Completes interrupted and delayed purchases, until the returned function is called. */
  watch(): () => void {
    const stopListening = this.purchases.watchPurchases((purchase) => {
      void this.submitPurchase('purchase', purchase).then((verdict) => this.recordOutcome(verdict));
    });
    const startUpTimer = setTimeout(() => {
      if (!this.entitlement.isPro && this.hasUsedStore.read()) void this.resumePurchases();
    }, START_UP_DELAY_MS);
    const retryInterval = setInterval(() => {
      if (this.delayReason) void this.resumePurchases();
    }, RETRY_INTERVAL_MS);
    return () => {
      stopListening();
      clearTimeout(startUpTimer);
      clearInterval(retryInterval);
    };
  }

  private async runOperation(operation: ReceiptEndpoint, run: () => Promise<CheckoutOutcome>) {
    this.hasUsedStore.write(true);
    runInAction(() => (this.operation = operation));
    const outcome = await run().catch(() => 'storeFailed' as const);
    runInAction(() => (this.operation = null));
    this.recordOutcome(outcome);
    return outcome;
  }

  private async resumePurchases(): Promise<void> {
    const purchases = await this.purchases.getPurchases().catch(() => null);
    if (purchases) this.recordOutcome(await this.submitPurchases('purchase', purchases));
  }

  private async submitPurchases(endpoint: ReceiptEndpoint, purchases: StorePurchase[]): Promise<CheckoutOutcome> {
    const verdicts = await Promise.all(purchases.map((purchase) => this.submitPurchase(endpoint, purchase)));
    if (verdicts.includes('accepted')) return 'accepted';
    if (verdicts.includes('unconfirmed')) return 'unconfirmed';
    return verdicts.length > 0 ? 'refused' : 'nothingToRestore';
  }

  private submitPurchase(endpoint: ReceiptEndpoint, purchase: StorePurchase): Promise<Verdict> {
    const { purchaseToken } = purchase.receipt;
    const submission =
      this.submissions.get(purchaseToken) ??
      this.verifyAndFinish(endpoint, purchase).finally(() => this.submissions.delete(purchaseToken));
    this.submissions.set(purchaseToken, submission);
    return submission;
  }

  private async verifyAndFinish(endpoint: ReceiptEndpoint, purchase: StorePurchase): Promise<Verdict> {
    const verdict = await this.entitlement.submitReceipt(endpoint, purchase.receipt).then(
      () => 'accepted' as const,
      (error: unknown) => (isRefusal(error) ? 'refused' : 'unconfirmed'),
    );
    // Google Play refunds a purchase that is left unfinished. The App Store only redelivers it at every launch.
    const shouldFinish = verdict === 'accepted' || (verdict === 'refused' && purchase.receipt.store === 'apple');
    // If this fails, the server acknowledges a Google Play purchase, and the App Store redelivers its own.
    if (shouldFinish) await purchase.finish().catch(() => undefined);
    // StoreKit reports a refund by delivering the transaction again.
    if (verdict === 'refused') await this.entitlement.refresh();
    return verdict;
  }

  private recordOutcome(outcome: CheckoutOutcome): void {
    if (outcome === 'pending' || outcome === 'unconfirmed') this.delayReason = outcome;
    if (outcome === 'accepted' || outcome === 'refused') this.delayReason = null;
    // The unconfirmed purchase has since expired or been refunded. A pending one is not listed until it is paid.
    if (outcome === 'nothingToRestore' && this.delayReason === 'unconfirmed') this.delayReason = null;
  }
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiFailure && error.status === HTTP_PURCHASE_REFUSED;
}

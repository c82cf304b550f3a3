import type { Receipt, StoreName } from '@train-times/core/api/entitlement';

export interface StoreProduct {
  readonly productId: string;
  /** Formatted by the store in the account's currency, such as "£2.99". */
  readonly displayPrice: string;
  /** In major units of that currency. Null if the store omits it. */
  readonly price: number | null;
}

/** A subscription that the user has paid for. */
export interface StorePurchase {
  readonly receipt: Receipt;
  /** Tells the store that the server has recorded the purchase. Idempotent. */
  finish(): Promise<void>;
}

/** "pending" awaits a parent's approval or a delayed payment, and arrives later through `watchPurchases`. */
export type PurchaseResult = StorePurchase | 'cancelled' | 'pending' | 'alreadyOwned';

/** The App Store or Google Play. Each promise rejects when the store cannot be reached. */
export interface PurchasesService {
  readonly store: StoreName;
  /** Omits ids that the store does not sell. */
  getProducts(productIds: readonly string[]): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. */
  requestPurchase(productId: string): Promise<PurchaseResult>;
  /** Lists the account's current subscriptions, without a prompt. */
  getPurchases(): Promise<StorePurchase[]>;
  /** As `getPurchases`, after synchronising with the store. It may prompt for sign-in, so call it only on a tap. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `requestPurchase`, until the returned function is called. */
  watchPurchases(onPurchase: (purchase: StorePurchase) => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}

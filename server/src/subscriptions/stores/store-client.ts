import type { StoreName } from '@train-times/core/api/entitlement';
import type { Instant } from '@train-times/core/time/instant';

/** Identifies a subscription across its renewals. */
export interface PurchaseKey {
  readonly store: StoreName;
  /** Google Play has only "production". */
  readonly environment: 'production' | 'sandbox';
  /** The App Store's `originalTransactionId`, or Google Play's purchase token. */
  readonly externalId: string;
}

export interface PurchaseStatus {
  readonly productId: string;
  /** The end of the paid or grace period. Null when the store grants no access. */
  readonly expiresAt: Instant | null;
  /** The purchase that this one supersedes, after a plan change or a resubscription. */
  readonly replacedExternalId: string | null;
  readonly needsAcknowledgement: boolean;
}

export interface StoreNotification {
  /** The App Store's `signedPayload`, or the `data` of a Pub/Sub message. */
  readonly payload: string;
  readonly authorization?: string | undefined;
}

/** Each method rejects with `StoreUnavailableError` when it needs the store and gets no verdict. */
export interface StoreClient {
  /** Rejects with `PurchaseRefusedError` if the store cannot have issued `purchaseToken` for this app. */
  identifyPurchase(purchaseToken: string): Promise<PurchaseKey>;
  /** Returns null if the store does not know `key`. */
  fetchStatus(key: PurchaseKey): Promise<PurchaseStatus | null>;
  /** Returns null if it concerns no subscription. Rejects with `NotificationRefusedError` if it is not authentic. */
  verifyNotification(notification: StoreNotification): Promise<PurchaseKey | null>;
  /** Only Google Play has acknowledgements. */
  acknowledgePurchase?(key: PurchaseKey, productId: string): Promise<void>;
}

export type StoreClients = Partial<Record<StoreName, StoreClient>>;

import type { StoreName } from '@train-times/core/api/entitlement';
import * as iap from 'expo-iap';
import { Linking } from 'react-native';
import { fetchStoreProducts } from './store-products';
import type { PurchaseResult, PurchasesService, StoreProduct, StorePurchase } from './types';

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** expo-iap reports these outcomes as errors. */
const RESULT_BY_ERROR_CODE = new Map<unknown, PurchaseResult>([
  [iap.ErrorCode.UserCancelled, 'cancelled'],
  [iap.ErrorCode.DeferredPayment, 'pending'],
  [iap.ErrorCode.Pending, 'pending'],
  [iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
]);

function toPurchaseResult(error: unknown): PurchaseResult {
  const result = RESULT_BY_ERROR_CODE.get((error as { code?: unknown }).code);
  if (!result) throw error;
  return result;
}

/** expo-iap delivers the outcome as an event, as the result of the call, or as both. The first one counts. */
function showPaymentSheet(sku: string, offerToken: string | undefined): Promise<iap.Purchase> {
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const listeners: { remove(): void }[] = [];
  return new Promise<iap.Purchase>((resolve, reject) => {
    const resolveIfRequested = (purchase: iap.Purchase) => {
      if (purchase.productId === sku) resolve(purchase);
    };
    listeners.push(iap.purchaseUpdatedListener(resolveIfRequested), iap.purchaseErrorListener(reject));
    iap
      .requestPurchase({ type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } })
      .then((result) => {
        // Not compared with `sku`: a deferred plan change returns the transaction of the current plan.
        const purchase = Array.isArray(result) ? result[0] : result;
        if (purchase) resolve(purchase);
      }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** StoreKit 2 or Google Play Billing, through expo-iap. */
export class PhonePurchases implements PurchasesService {
  readonly store: StoreName;

  constructor(store: StoreName) {
    this.store = store;
  }

  async getProducts(productIds: readonly string[]): Promise<StoreProduct[]> {
    await this.connect();
    return fetchStoreProducts(productIds);
  }

  async requestPurchase(productId: string): Promise<PurchaseResult> {
    await this.connect();
    const [product] = await fetchStoreProducts([productId]);
    if (!product) throw new Error(`The store does not sell productId "${productId}"`);
    return showPaymentSheet(productId, product.offerToken).then(
      (purchase) => this.toStorePurchase(purchase) ?? 'pending',
      toPurchaseResult,
    );
  }

  async getPurchases(): Promise<StorePurchase[]> {
    await this.connect();
    return (await iap.getAvailablePurchases()).flatMap((purchase) => this.toStorePurchase(purchase) ?? []);
  }

  async restorePurchases(): Promise<StorePurchase[]> {
    // Synchronising prompts for the Apple Account password, which is needless if the device has the purchase.
    const purchases = await this.getPurchases();
    if (purchases.length > 0) return purchases;
    await iap.restorePurchases();
    return this.getPurchases();
  }

  watchPurchases(onPurchase: (purchase: StorePurchase) => void): () => void {
    const listener = iap.purchaseUpdatedListener((update) => {
      const purchase = this.toStorePurchase(update);
      if (purchase) onPurchase(purchase);
    });
    // Events start with the connection. After a failure, the next call to any method connects again.
    this.connect().catch(() => undefined);
    return () => listener.remove();
  }

  async openSubscriptionSettings(): Promise<void> {
    if (this.store === 'apple') await iap.deepLinkToSubscriptions();
    else await Linking.openURL(PLAY_SUBSCRIPTIONS_URL);
  }

  /** Called before every use, because Google Play can drop the connection at any time. */
  private async connect(): Promise<void> {
    if (!(await iap.initConnection())) throw new Error('initConnection returned false: billing is unavailable');
  }

  /** Returns null for a purchase that is not yet paid for. */
  private toStorePurchase(purchase: iap.Purchase): StorePurchase | null {
    const { productId, purchaseToken, purchaseState } = purchase;
    if (purchaseState === 'pending' || !purchaseToken) return null;
    return {
      receipt: { store: this.store, productId, purchaseToken },
      finish: () => iap.finishTransaction({ purchase, isConsumable: false }),
    };
  }
}

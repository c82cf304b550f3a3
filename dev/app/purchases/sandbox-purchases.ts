import type {
  PurchaseResult,
  PurchasesService,
  StoreProduct,
  StorePurchase,
} from '@train-times/app/src/platform/purchases/types';
import type { Services } from '@train-times/app/src/platform/services';
import type { Receipt, StoreName } from '@train-times/core/api/entitlement';
import { PRODUCTS, STOREFRONT_PATH, type SubscriptionState } from '../../store/catalogue';
import type { DemoControls } from '../demo-controls';

type Connection = Pick<Services, 'apiUrl' | 'fetch'>;

/** `finish` does nothing here, which leaves acknowledgement to the server. */
const toStorePurchase = (receipt: Receipt): StorePurchase => ({ receipt, finish: () => Promise.resolve() });

/** Buys from the demo server's sandbox store. The dev panel decides the outcome in place of a payment sheet. */
export class SandboxPurchases implements PurchasesService {
  private readonly controls: DemoControls;
  private readonly connection: Connection;
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  constructor(controls: DemoControls, connection: Connection) {
    this.controls = controls;
    this.connection = connection;
  }

  get store(): StoreName {
    return this.controls.settings.store;
  }

  getProducts(productIds: readonly string[]): Promise<StoreProduct[]> {
    return Promise.resolve(PRODUCTS.filter(({ productId }) => productIds.includes(productId)));
  }

  async requestPurchase(productId: string): Promise<PurchaseResult> {
    if ((await this.getPurchases()).length > 0) return 'alreadyOwned';
    switch (this.controls.settings.paymentOutcome) {
      case 'paid':
        return toStorePurchase(await this.request<Receipt>('', { productId }));
      case 'pending':
        await this.request('', { productId, state: 'pending' });
        return 'pending';
      case 'cancelled':
        return 'cancelled';
      case 'forged':
        return toStorePurchase({ store: this.store, productId, purchaseToken: 'forged' });
    }
  }

  async getPurchases(): Promise<StorePurchase[]> {
    return (await this.request<Receipt[]>('')).map(toStorePurchase);
  }

  restorePurchases(): Promise<StorePurchase[]> {
    return this.getPurchases();
  }

  watchPurchases(onPurchase: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(onPurchase);
    return () => this.listeners.delete(onPurchase);
  }

  /** The dev panel takes the place of the store's subscription settings. */
  openSubscriptionSettings(): Promise<void> {
    this.controls.showPanelPage('store');
    return Promise.resolve();
  }

  /** Changes the account's subscription in the store, then reports the transaction to the app as StoreKit does. */
  async setSubscriptionState(state: SubscriptionState): Promise<void> {
    const previousPurchases = await this.getPurchases();
    await this.request('/state', { state });
    const [purchase] = [...(await this.getPurchases()), ...previousPurchases];
    if (purchase) this.listeners.forEach((listener) => listener(purchase));
  }

  private async request<Answer>(path: string, body?: object): Promise<Answer> {
    const { apiUrl, fetch } = this.connection;
    const url = `${apiUrl}${STOREFRONT_PATH}/${this.store}/${this.controls.settings.storeAccountId}${path}`;
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(url, body ? { method: 'POST', headers, body: JSON.stringify(body) } : {});
    if (!response.ok) throw new Error(`The sandbox store answered HTTP ${response.status}`);
    return (await response.json()) as Answer;
  }
}

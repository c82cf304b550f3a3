import { fetchProducts, type ProductSubscription } from 'expo-iap';
import type { StoreProduct } from './types';

const MICROS_PER_UNIT = 1_000_000;

interface PurchasableProduct extends StoreProduct {
  /** Google Play only: selects the base plan. */
  readonly offerToken?: string;
}

function toProduct(product: ProductSubscription): PurchasableProduct | null {
  if (product.platform === 'ios') {
    return { productId: product.id, displayPrice: product.displayPrice, price: product.price ?? null };
  }
  // The paywall states one recurring price, so it must sell the base plan: the offer with no introductory phase.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !basePlan.offerTokenAndroid) return null;
  return {
    productId: product.id,
    displayPrice: phase.formattedPrice,
    price: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** Requires an open store connection. */
export async function fetchStoreProducts(productIds: readonly string[]): Promise<PurchasableProduct[]> {
  const products = (await fetchProducts({ skus: [...productIds], type: 'subs' })) ?? [];
  return products.flatMap((product) => (product.type === 'subs' && toProduct(product)) || []);
}

import { plansAnswer, type Plan, type PlansAnswer } from '@train-times/core/api/plans';
import { useMemo } from 'react';
import type { Api } from '../model/api';
import { useAppModel } from '../model/app-model';
import { LiveAnswer } from '../model/live-answer';
import { useWatch } from '../model/use-watch';
import type { PurchasesService, StoreProduct } from '../platform/purchases/types';

const PLANS_PATH = '/plans';

export type Offer = Plan & StoreProduct;

export interface Catalogue extends PlansAnswer {
  /** The plans that the store has priced. Empty if it could not be reached. */
  readonly offers: Offer[];
}

async function fetchCatalogue(api: Api, purchases: PurchasesService | null): Promise<Catalogue> {
  const answer = await api.requestValid(PLANS_PATH, plansAnswer);
  const productIds = answer.plans.map(({ productId }) => productId);
  const products = (await purchases?.getProducts(productIds).catch(() => null)) ?? [];
  const offers = answer.plans.flatMap((plan) => {
    const product = products.find(({ productId }) => productId === plan.productId);
    return product ? { ...plan, ...product } : [];
  });
  return { ...answer, offers };
}

/** The server's plans with the store's prices, kept current while the screen shows. Read it inside an `observer`. */
export function useCatalogue(): LiveAnswer<Catalogue> {
  const { api, services } = useAppModel();
  const catalogue = useMemo(() => {
    const fetchAnswer = () => fetchCatalogue(api, services.purchases);
    return new LiveAnswer(api, () => PLANS_PATH, fetchAnswer);
  }, [api, services]);
  useWatch(catalogue);
  return catalogue;
}

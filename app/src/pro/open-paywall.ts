import { router } from 'expo-router';
import type { ProFeature } from './features';

/** Opens the paywall over the current screen, to which it returns after a purchase. */
export function openPaywall(feature?: ProFeature): void {
  router.navigate({ pathname: '/pro', params: feature ? { feature } : {} });
}

import type { SubscriptionSettings } from '../settings.ts';
import type { StoreClients } from './store-client.ts';

/** Each vendor's library is slow to import, so only those of configured stores are loaded. */
export async function loadStoreClients(settings: SubscriptionSettings): Promise<StoreClients> {
  const clients: StoreClients = {};
  if (settings.appStore) {
    const { AppStoreClient } = await import('./app-store.ts');
    clients.apple = new AppStoreClient(settings.appStore, settings.storeTimeoutMs);
  }
  if (settings.googlePlay) {
    const { GooglePlayClient } = await import('./google-play.ts');
    clients.google = new GooglePlayClient(settings.googlePlay, settings.storeTimeoutMs);
  }
  return clients;
}

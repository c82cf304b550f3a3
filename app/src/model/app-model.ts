import { createContext, use } from 'react';
import { BoardStore } from '../departures/board-store';
import { Following } from '../follow/following';
import type { Services } from '../platform/services';
import { CheckoutStore } from '../pro/checkout-store';
import { EntitlementStore } from '../pro/entitlement-store';
import { loadInstallId } from '../pro/install-id';
import { syncWidgets } from '../widgets/sync-widgets';
import { Api } from './api';
import { Preferences } from './preferences';
import { Stations } from './stations';
import { Whereabouts } from './whereabouts';

/** The state that screens share. What only one feature needs is in that feature's own store. */
export function createAppModel(services: Services) {
  const api = new Api(services);
  const stations = new Stations(api, services.storage);
  const preferences = new Preferences(services.storage);
  const whereabouts = new Whereabouts(services.location, stations);
  const installId = loadInstallId(services.storage, services.createUuid);
  const entitlement = new EntitlementStore(api, services.storage, installId);
  const checkout = services.purchases && new CheckoutStore(services.purchases, entitlement, services.storage);
  const following = new Following(api, services, installId);
  const board = new BoardStore({ services, api, stations, preferences, whereabouts });
  return {
    services,
    api,
    clock: api.clock,
    stations,
    preferences,
    whereabouts,
    installId,
    entitlement,
    checkout,
    following,
    board,
  };
}

export type AppModel = ReturnType<typeof createAppModel>;

/** Starts what runs whenever the app is in the foreground, and returns the way to stop it. */
export function wakeAppModel(model: AppModel): () => void {
  const { preferences, stations, whereabouts, entitlement, checkout, following } = model;
  if (preferences.isUnsaved) preferences.save();
  const stops = [
    whereabouts.watch(),
    stations.watch(),
    entitlement.watch(),
    checkout?.watch(),
    following.watch(),
    syncWidgets(model),
  ];
  return () => stops.forEach((stop) => stop?.());
}

export const AppModelContext = createContext<AppModel | null>(null);

export function useAppModel(): AppModel {
  const model = use(AppModelContext);
  if (!model) throw new Error('Screens must be inside <AppModelProvider>.');
  return model;
}

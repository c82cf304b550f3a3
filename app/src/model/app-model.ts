import { createContext, use } from 'react';
import type { Services } from '../platform/services';
import { EntitlementStore } from '../pro/entitlement-store';
import { loadInstallId } from '../pro/install-id';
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
  return { services, api, clock: api.clock, stations, preferences, whereabouts, installId, entitlement };
}

export type AppModel = ReturnType<typeof createAppModel>;

/** Starts what runs whenever the app is in the foreground, and returns the way to stop it. */
export function wakeAppModel({ preferences, stations, whereabouts, entitlement }: AppModel): () => void {
  if (preferences.isUnsaved) preferences.save();
  const stops = [whereabouts.watch(), stations.watch(), entitlement.watch()];
  return () => stops.forEach((stop) => stop());
}

export const AppModelContext = createContext<AppModel | null>(null);

export function useAppModel(): AppModel {
  const model = use(AppModelContext);
  if (!model) throw new Error('Screens must be inside <AppModelProvider>.');
  return model;
}

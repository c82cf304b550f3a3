import { registerFollows } from './follows/follows.ts';
import { AnswerCache } from './http/answer-cache.ts';
import { createApi, type Api } from './http/api.ts';
import { registerDeparturesRoute } from './http/routes/departures.ts';
import { healthRoute } from './http/routes/health.ts';
import { registerIncidentRoutes } from './http/routes/incidents.ts';
import { registerMetrics } from './http/routes/metrics.ts';
import { openApiRoute } from './http/routes/openapi.ts';
import { registerPositionRoutes } from './http/routes/positions.ts';
import { registerServiceRoute } from './http/routes/service.ts';
import { stationsRoute } from './http/routes/stations.ts';
import { registerSubscriptionRoutes } from './http/routes/subscriptions.ts';
import { registerTrainsRoute } from './http/routes/trains.ts';
import { registerWidgetRoute } from './http/routes/widget.ts';
import type { LiveData } from './live-data/live-data.ts';
import type { SourceParts } from './live-data/sources.ts';
import { retainTickObject } from './next-tick-workaround.ts';
import { openSubscriptions } from './subscriptions/subscriptions.ts';

export interface ServerParts extends SourceParts {
  /** Defaults to running the feeds in this thread, which a `clock` or feed that is handed in requires. */
  readonly liveData?: LiveData;
}

/** The whole server, ready to listen. Closing it closes `liveData`. */
export async function createServer(parts: ServerParts): Promise<Api> {
  const { settings, clock, db, log } = parts;
  retainTickObject();
  // Imported on demand, so that the feeds' code and the geography are not loaded in two threads.
  const liveData = parts.liveData ?? (await import('./live-data/live-data.ts')).openLiveData(parts);
  const subscriptions = await openSubscriptions(settings.subscriptions, { db, clock, log });
  const answers = new AnswerCache(liveData, clock);

  const api = await createApi(settings, clock, log);
  // Close hooks run last first, so the follows stop before the data that they read.
  api.addHook('onClose', () => Promise.all([liveData.close(), subscriptions.close()]));
  registerMetrics(api, liveData.getFeedHealth);
  api.addHook('onRequest', answers.sendIfCached);
  registerDeparturesRoute(api, answers);
  registerServiceRoute(api, answers);
  registerPositionRoutes(api, answers);
  registerTrainsRoute(api, answers);
  registerIncidentRoutes(api, answers);
  registerWidgetRoute(api, answers);
  registerSubscriptionRoutes(api, subscriptions, settings.subscriptions);
  await registerFollows(api, settings.follows, { liveData, db, clock, log });
  stationsRoute(api);
  healthRoute(api, liveData.getFeedHealth);
  openApiRoute(api);
  return api;
}

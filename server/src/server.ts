import type { Clock } from '@train-times/core/time/instant';
import type { Logger } from 'pino';
import type { Database } from './database/connect.ts';
import { logDisabledFeeds } from './feeds/feeds.ts';
import type { PushPortFeed } from './feeds/push-port/feed.ts';
import type { ScheduleFeed } from './feeds/schedule/extract.ts';
import { registerFollows } from './follows/follows.ts';
import { AnswerCache } from './http/answer-cache.ts';
import { createApi, type Api } from './http/api.ts';
import { departuresRoute } from './http/routes/departures.ts';
import { healthRoute } from './http/routes/health.ts';
import { incidentsRoute } from './http/routes/incidents.ts';
import { registerMetrics } from './http/routes/metrics.ts';
import { openApiRoute } from './http/routes/openapi.ts';
import { positionsRoute } from './http/routes/positions.ts';
import { serviceRoute } from './http/routes/service.ts';
import { stationsRoute } from './http/routes/stations.ts';
import { registerSubscriptionRoutes } from './http/routes/subscriptions.ts';
import { trainsRoute } from './http/routes/trains.ts';
import { registerWidgetRoute } from './http/routes/widget.ts';
import { retainTickObject } from './next-tick-workaround.ts';
import type { Settings } from './settings.ts';
import { openSources } from './sources.ts';
import { openSubscriptions } from './subscriptions/subscriptions.ts';

export interface ServerParts {
  readonly settings: Settings;
  readonly clock: Clock;
  /** Already migrated. The caller closes it. */
  readonly db: Database;
  readonly log: Logger;
  /** Defaults to the Kafka topic and files in `settings.pushPort`. */
  readonly pushPort?: PushPortFeed;
  /** Defaults to the files in `settings.scheduleDirectory`. */
  readonly schedule?: ScheduleFeed;
}

/** The whole server, ready to listen. */
export async function createServer(serverParts: ServerParts): Promise<Api> {
  const { settings, clock, db, log } = serverParts;
  retainTickObject();
  const sources = openSources(serverParts);
  logDisabledFeeds(sources.getFeedHealth(), log);
  const subscriptions = await openSubscriptions(settings.subscriptions, { db, clock, log });
  const parts = { ...sources, answers: new AnswerCache(clock) };

  const api = await createApi(settings, clock, log);
  registerMetrics(api, sources.getFeedHealth);
  api.addHook('onRequest', parts.answers.sendIfCached);
  departuresRoute(api, parts);
  serviceRoute(api, parts);
  positionsRoute(api, parts, clock);
  trainsRoute(api, parts);
  incidentsRoute(api, parts, sources.incidents);
  registerWidgetRoute(api, parts, sources.incidents);
  registerSubscriptionRoutes(api, subscriptions, settings.subscriptions);
  await registerFollows(api, settings.follows, { ...parts, db, clock, log });
  stationsRoute(api, parts);
  healthRoute(api, sources.getFeedHealth);
  openApiRoute(api);
  api.addHook('onClose', () => Promise.all([sources.close(), subscriptions.close()]));
  return api;
}

import { StationDirectory } from '@train-times/core/stations/station-directory';
import type { Clock } from '@train-times/core/time/instant';
import { stationTable } from '@train-times/data/stations';
import type { Logger } from 'pino';
import type { Database } from './database/connect.ts';
import { FEED_OFF, healthOf, logDisabledFeeds, openFeeds } from './feeds/feeds.ts';
import { createLiveBoards } from './feeds/live-boards/source.ts';
import type { PushPortFeed } from './feeds/push-port/feed.ts';
import { marketplacePushPort } from './feeds/push-port/marketplace.ts';
import { createDirectoryFeed, type ScheduleFeed } from './feeds/schedule/extract.ts';
import { openPlannedFormations } from './feeds/schedule/planned-formations.ts';
import { TflArrivals } from './feeds/tfl/arrivals.ts';
import { TflStationNotices } from './feeds/tfl/station-notices.ts';
import { TflTransport } from './feeds/tfl/transport.ts';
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
import { trainsRoute } from './http/routes/trains.ts';
import { IncidentSource } from './incidents/source.ts';
import { Railway } from './railway/stream/railway.ts';
import { Replica } from './railway/stream/replica.ts';
import { StreamSource } from './railway/stream/source.ts';
import type { Settings } from './settings.ts';

export interface ServerParts {
  readonly settings: Settings;
  readonly clock: Clock;
  /** Already migrated. Whoever opened it closes it. */
  readonly db: Database;
  readonly log: Logger;
  /** By default, the one that the settings name. */
  readonly pushPort?: PushPortFeed;
  /** Defaults to the files in `settings.scheduleDirectory`. */
  readonly schedule?: ScheduleFeed;
}

/** The whole server, ready to listen. */
export async function createServer({ settings, clock, db, log, pushPort, schedule }: ServerParts): Promise<Api> {
  const feeds = openFeeds(settings.feeds, clock, log);
  const feed = pushPort ?? (settings.pushPort && marketplacePushPort(settings.pushPort, feeds.RAIL_SNAPSHOT, clock));
  const replica = feed && new Replica({ feed, databaseUrl: settings.databaseUrl, clock, log });
  const scheduleFeed =
    schedule ?? (settings.scheduleDirectory ? createDirectoryFeed(settings.scheduleDirectory) : null);
  const formations = scheduleFeed && openPlannedFormations(scheduleFeed, db, clock, log);
  const stream = replica && new StreamSource(replica, clock, formations?.find ?? (() => Promise.resolve(null)));
  const tfl = feeds.TFL && new TflTransport(feeds.TFL, clock);
  const parts = {
    answers: new AnswerCache(clock),
    stations: new StationDirectory(stationTable),
    rail: new Railway(createLiveBoards(feeds, settings.railCallsPerMonth, clock), stream),
    underground: new TflArrivals(tfl, clock),
    stationNotices: new TflStationNotices(tfl, clock),
  };

  const getFeedHealth = () => ({
    ...healthOf(feeds),
    PUSH_PORT: replica?.health() ?? FEED_OFF,
    SCHEDULE: formations?.health() ?? FEED_OFF,
  });
  logDisabledFeeds(getFeedHealth(), log);

  const api = await createApi(settings, clock, log);
  registerMetrics(api, getFeedHealth);
  departuresRoute(api, parts);
  serviceRoute(api, parts);
  positionsRoute(api, parts, clock);
  trainsRoute(api, parts);
  incidentsRoute(api, parts, new IncidentSource(feeds, tfl, parts.stations, clock));
  stationsRoute(api, parts);
  healthRoute(api, getFeedHealth);
  openApiRoute(api);
  api.addHook('onClose', () => Promise.all([replica?.close(), formations?.close()]));
  return api;
}

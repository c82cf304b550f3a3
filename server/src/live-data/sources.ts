import { StationDirectory } from '@train-times/core/stations/station-directory';
import type { Clock } from '@train-times/core/time/instant';
import { stationTable } from '@train-times/data/stations';
import type { Logger } from 'pino';
import { ServiceEditions } from '../answers/service-editions.ts';
import type { Database } from '../database/connect.ts';
import { FEED_OFF, healthOf, openFeeds } from '../feeds/feeds.ts';
import { createLiveBoards } from '../feeds/live-boards/source.ts';
import type { PushPortFeed } from '../feeds/push-port/feed.ts';
import { marketplacePushPort } from '../feeds/push-port/marketplace.ts';
import { createDirectoryFeed, type ScheduleFeed } from '../feeds/schedule/extract.ts';
import { openPlannedFormations } from '../feeds/schedule/planned-formations.ts';
import { TflArrivals } from '../feeds/tfl/arrivals.ts';
import { TflStationNotices } from '../feeds/tfl/station-notices.ts';
import { TflTransport } from '../feeds/tfl/transport.ts';
import { IncidentSource } from '../incidents/source.ts';
import { createCensus } from '../railway/positions/census.ts';
import { bundledGeography } from '../railway/positions/geography.ts';
import { Tracker } from '../railway/positions/tracker.ts';
import { Railway } from '../railway/stream/railway.ts';
import { Replica } from '../railway/stream/replica.ts';
import { StreamSource } from '../railway/stream/source.ts';
import type { Settings } from '../settings.ts';

export interface SourceParts {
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

export type Sources = ReturnType<typeof openSources>;

/** Opens the configured feeds, and builds the data sources that answers are made from. */
export function openSources({ settings, clock, db, log, pushPort, schedule }: SourceParts) {
  const feeds = openFeeds(settings.feeds, clock, log);
  const stations = new StationDirectory(stationTable);
  const tfl = feeds.TFL && new TflTransport(feeds.TFL, clock);

  const { scheduleDirectory, databaseUrl } = settings;
  const scheduleFeed = schedule ?? (scheduleDirectory ? createDirectoryFeed(scheduleDirectory) : null);
  const formations = scheduleFeed && openPlannedFormations(scheduleFeed, db, clock, log);
  const findPlannedFormation = formations?.find ?? (() => Promise.resolve(null));

  const pushPortFeed =
    pushPort ?? (settings.pushPort && marketplacePushPort(settings.pushPort, feeds.RAIL_SNAPSHOT, clock));
  const replica = pushPortFeed && new Replica({ feed: pushPortFeed, databaseUrl, clock, log });
  const stream = replica && new StreamSource(replica, clock, findPlannedFormation);

  const rail = new Railway(createLiveBoards(feeds, settings.railCallsPerMonth, clock), stream);
  const geography = bundledGeography();

  return {
    clock,
    stations,
    rail,
    geography,
    tracker: new Tracker(geography),
    listRunningTrains: createCensus(rail, clock),
    editions: new ServiceEditions(),
    underground: new TflArrivals(tfl, clock),
    stationNotices: new TflStationNotices(tfl, clock),
    incidents: new IncidentSource(feeds, tfl, stations, clock),
    getFeedHealth: () => ({
      ...healthOf(feeds),
      PUSH_PORT: replica?.health() ?? FEED_OFF,
      SCHEDULE: formations?.health() ?? FEED_OFF,
    }),
    close: async () => {
      await Promise.all([replica?.close(), formations?.close()]);
    },
  };
}

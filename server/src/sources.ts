import { StationDirectory } from '@train-times/core/stations/station-directory';
import { stationTable } from '@train-times/data/stations';
import { FEED_OFF, healthOf, openFeeds } from './feeds/feeds.ts';
import { createLiveBoards } from './feeds/live-boards/source.ts';
import { marketplacePushPort } from './feeds/push-port/marketplace.ts';
import { createDirectoryFeed } from './feeds/schedule/extract.ts';
import { openPlannedFormations } from './feeds/schedule/planned-formations.ts';
import { TflArrivals } from './feeds/tfl/arrivals.ts';
import { TflStationNotices } from './feeds/tfl/station-notices.ts';
import { TflTransport } from './feeds/tfl/transport.ts';
import { IncidentSource } from './incidents/source.ts';
import { Railway } from './railway/stream/railway.ts';
import { Replica } from './railway/stream/replica.ts';
import { StreamSource } from './railway/stream/source.ts';
import type { ServerParts } from './server.ts';

/** Opens the configured feeds, and builds the data sources that the routes read. */
export function openSources({ settings, clock, db, log, pushPort, schedule }: ServerParts) {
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

  return {
    stations,
    rail: new Railway(createLiveBoards(feeds, settings.railCallsPerMonth, clock), stream),
    underground: new TflArrivals(tfl, clock),
    stationNotices: new TflStationNotices(tfl, clock),
    incidents: new IncidentSource(feeds, tfl, stations, clock),
    getFeedHealth: () => ({
      ...healthOf(feeds),
      PUSH_PORT: replica?.health() ?? FEED_OFF,
      SCHEDULE: formations?.health() ?? FEED_OFF,
    }),
    close: () => Promise.all([replica?.close(), formations?.close()]),
  };
}

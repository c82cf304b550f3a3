import { StationDirectory } from '@train-times/core/stations/station-directory';
import type { Clock } from '@train-times/core/time/instant';
import { stationTable } from '@train-times/data/stations';
import type { Logger } from 'pino';
import type { Database } from './database/connect.ts';
import { healthOf, openFeeds } from './feeds/feeds.ts';
import { createLiveBoards } from './feeds/live-boards/source.ts';
import { AnswerCache } from './http/answer-cache.ts';
import { createApi, type Api } from './http/api.ts';
import { departuresRoute } from './http/routes/departures.ts';
import { healthRoute } from './http/routes/health.ts';
import { openApiRoute } from './http/routes/openapi.ts';
import { serviceRoute } from './http/routes/service.ts';
import { stationsRoute } from './http/routes/stations.ts';
import type { Settings } from './settings.ts';

export interface ServerParts {
  readonly settings: Settings;
  readonly clock: Clock;
  /** Already migrated. Whoever opened it closes it. */
  readonly db: Database;
  readonly log: Logger;
}

/** The whole server, ready to listen. */
export async function createServer({ settings, clock, log }: ServerParts): Promise<Api> {
  const feeds = openFeeds(settings.feeds, clock, log);
  const parts = {
    answers: new AnswerCache(clock),
    stations: new StationDirectory(stationTable),
    rail: createLiveBoards(feeds, settings.railCallsPerMonth, clock),
  };

  const api = await createApi(settings, clock, log);
  departuresRoute(api, parts);
  serviceRoute(api, parts);
  stationsRoute(api, parts);
  healthRoute(api, () => healthOf(feeds));
  openApiRoute(api);
  return api;
}

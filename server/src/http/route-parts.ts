import type { StationDirectory } from '@train-times/core/stations/station-directory';
import type { TflArrivals } from '../feeds/tfl/arrivals.ts';
import type { TflStationNotices } from '../feeds/tfl/station-notices.ts';
import type { Railway } from '../railway/stream/railway.ts';
import type { AnswerCache } from './answer-cache.ts';

/** What the feed routes answer from. */
export interface RouteParts {
  readonly answers: AnswerCache;
  readonly stations: StationDirectory;
  readonly rail: Railway;
  readonly underground: TflArrivals;
  readonly stationNotices: TflStationNotices;
}

import { toIso, type Clock } from '@train-times/core/time/instant';
import { stationTable } from '@train-times/data/stations';
import type { Feed } from '../feeds/feed.ts';
import { TflArrivals } from '../feeds/tfl/arrivals.ts';
import { fetchStationNotices } from '../feeds/tfl/station-notices.ts';
import { fetchLineStatus } from '../feeds/tfl/status.ts';
import { TflTransport } from '../feeds/tfl/transport.ts';

const KINGS_CROSS_STOP_ID = '940GZZLUKSX';
/** It has the most trains, and so the largest response. */
const LINE_ID = 'northern';

export async function checkTfl(feed: Feed, clock: Clock): Promise<string> {
  const tfl = new TflTransport(feed, clock);
  const arrivals = new TflArrivals(tfl, clock);
  const lines = await fetchLineStatus(tfl, stationTable.stations, clock);
  const notices = await fetchStationNotices(tfl);
  await arrivals.atStop(KINGS_CROSS_STOP_ID);
  const { value: predictions, stale, generatedAt } = await arrivals.onLine(LINE_ID);
  if (stale) {
    throw new Error(`the predictions were made at ${toIso(generatedAt)}: check the clock, or try again later`);
  }
  return `${lines.length} lines, ${notices.length} station notices, ${predictions.length} arrivals on one line`;
}

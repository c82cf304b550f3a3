import { MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import { stationTable } from '@train-times/data/stations';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';
import type { Feed } from '../feeds/feed.ts';
import type { Feeds } from '../feeds/feeds.ts';
import { parseIncidents } from '../feeds/knowledgebase/incidents.ts';
import { parseServiceIndicator } from '../feeds/knowledgebase/service-indicator.ts';
import { requestKnowledgebaseFile } from '../feeds/knowledgebase/transport.ts';
import { marketplaceTransport } from '../feeds/live-boards/marketplace.ts';
import { parseBoard, parseDetails, type Board } from '../feeds/live-boards/parse.ts';
import { soapTransport } from '../feeds/live-boards/soap.ts';
import type { Transport } from '../feeds/live-boards/transport.ts';
import { requestSnapshotUrl } from '../feeds/push-port/snapshots.ts';
import { parseLineStatus } from '../feeds/tfl/status.ts';
import { TflTransport } from '../feeds/tfl/transport.ts';
import { AffectedStations } from '../incidents/affected-stations.ts';
import { FEED_NAMES, type FeedName } from '../settings.ts';
import type { Check } from './check.ts';

/** Gatwick Airport has departures all night, so its board is almost never empty. */
const BOARD_QUERY = { crs: 'GTW', numRows: 5, timeOffset: 0, timeWindow: 120 };
const MAX_CLOCK_SKEW_MINUTES = 2;

function fetchBoard(transport: Transport): Promise<Board> {
  return transport.board('GetDepBoardWithDetails', BOARD_QUERY, (body) => parseBoard(body, 0));
}

async function checkBoard(transport: Transport, clock: Clock): Promise<string> {
  const { generatedAt, rows } = await fetchBoard(transport);
  const skewMinutes = Math.round(Math.abs(clock.now() - generatedAt) / MINUTE_MS);
  if (skewMinutes > MAX_CLOCK_SKEW_MINUTES) {
    throw new Error(`the board's time differs from the system clock by ${skewMinutes} minutes: check the clock`);
  }
  return `${rows.length} departures from ${BOARD_QUERY.crs}`;
}

async function checkServiceDetails(departuresFeed: Feed | null, serviceFeed: Feed): Promise<string> {
  if (!departuresFeed) throw new Error('RAIL_SERVICE is unused without RAIL_DEPARTURES_KEY');
  const transport = marketplaceTransport(departuresFeed, serviceFeed);
  const board = await fetchBoard(transport).catch(() => null);
  const row = board?.rows.at(-1);
  if (!row) throw new Error('not checked: RAIL_DEPARTURES returned no service id to look up');
  const details = await transport.details?.(row.darwinId, (body) => parseDetails(body, row.bookedAt));
  if (!details) throw new Error('the feed returned no details for a service on the current board');
  return `${details.call.run.points.length} calling points of one service`;
}

function getAdvice(name: FeedName, { status }: FeedUnavailable): string {
  if (status === 401 || status === 403) return `check ${name}_KEY, and that it belongs to this product`;
  if (status === 429) return `check ${name}_KEY and its quota`;
  if (status !== null && status >= 500) return 'the provider is failing, so try again later';
  return `check ${name}_URL and the network`;
}

/** Each check makes a real request through the same transport and parser as the server. */
export function createHttpChecks(feeds: Feeds, clock: Clock): Check[] {
  const { stations } = stationTable;
  const probes: Record<FeedName, (feed: Feed) => Promise<string>> = {
    RAIL_DEPARTURES: (feed) => checkBoard(marketplaceTransport(feed, null), clock),
    RAIL_SERVICE: (feed) => checkServiceDetails(feeds.RAIL_DEPARTURES, feed),
    RAIL_SOAP: (feed) => checkBoard(soapTransport(feed), clock),
    async RAIL_INCIDENTS(feed) {
      const context = { now: clock.now(), affected: new AffectedStations(stations) };
      const incidents = await requestKnowledgebaseFile(feed, (xml) => parseIncidents(xml, context));
      return `${incidents.length} incidents`;
    },
    async RAIL_STATUS(feed) {
      const operators = await requestKnowledgebaseFile(feed, parseServiceIndicator);
      return `${operators.length} operators`;
    },
    async RAIL_SNAPSHOT(feed) {
      // The current hour's snapshot may not exist yet.
      await requestSnapshotUrl(feed, clock.now() - 60 * MINUTE_MS);
      return "the previous hour's snapshot is available";
    },
    async TFL(feed) {
      const parse = (body: unknown) => parseLineStatus(body, { now: clock.now(), stations });
      const statuses = await new TflTransport(feed, clock).get({ path: '/Line/Mode/tube/Status' }, parse);
      return `${statuses.length} lines`;
    },
  };

  async function probeFeed(name: FeedName, feed: Feed): Promise<string> {
    try {
      return await probes[name](feed);
    } catch (error) {
      if (!(error instanceof FeedUnavailable)) throw error;
      throw new Error(`${error.message}: ${getAdvice(name, error)}`, { cause: error });
    }
  }

  return FEED_NAMES.map((name) => {
    const feed = feeds[name];
    return { name, run: feed && (() => probeFeed(name, feed)) };
  });
}

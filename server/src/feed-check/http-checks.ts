import type { Clock } from '@train-times/core/time/instant';
import { stationTable } from '@train-times/data/stations';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';
import type { Feed } from '../feeds/feed.ts';
import type { Feeds } from '../feeds/feeds.ts';
import { parseIncidents } from '../feeds/knowledgebase/incidents.ts';
import { parseServiceIndicator } from '../feeds/knowledgebase/service-indicator.ts';
import { requestKnowledgebaseFile } from '../feeds/knowledgebase/transport.ts';
import { marketplaceTransport } from '../feeds/live-boards/marketplace.ts';
import { soapTransport } from '../feeds/live-boards/soap.ts';
import { AffectedStations } from '../incidents/affected-stations.ts';
import { FEED_NAMES, type FeedName } from '../settings.ts';
import { checkBoards, checkServiceDetails } from './board-checks.ts';
import type { Check } from './check.ts';
import { checkSnapshot } from './snapshot-check.ts';
import { checkTfl } from './tfl-check.ts';

function getAdvice(name: FeedName, { status }: FeedUnavailable): string {
  if (status === 401 || status === 403) return `check ${name}_KEY, and that it belongs to this product`;
  if (status === 429) return `check ${name}_KEY and its quota`;
  if (status !== null && status >= 500) return 'the provider is failing, so try again later';
  return `check ${name}_URL and the network`;
}

/** Each check sends every kind of request that the server sends to its feed, through the server's own code. */
export function createHttpChecks(feeds: Feeds, clock: Clock): Check[] {
  const { stations } = stationTable;
  const probes: Record<FeedName, (feed: Feed) => Promise<string>> = {
    RAIL_DEPARTURES: (feed) => checkBoards(marketplaceTransport(feed, null), clock),
    RAIL_SERVICE(feed) {
      if (!feeds.RAIL_DEPARTURES) throw new Error('RAIL_SERVICE is unused without RAIL_DEPARTURES_KEY');
      return checkServiceDetails(marketplaceTransport(feeds.RAIL_DEPARTURES, feed), clock);
    },
    async RAIL_SOAP(feed) {
      const transport = soapTransport(feed);
      return `${await checkBoards(transport, clock)}, ${await checkServiceDetails(transport, clock)}`;
    },
    async RAIL_INCIDENTS(feed) {
      const context = { now: clock.now(), affected: new AffectedStations(stations) };
      const incidents = await requestKnowledgebaseFile(feed, (xml) => parseIncidents(xml, context));
      return `${incidents.length} incidents`;
    },
    async RAIL_STATUS(feed) {
      const operators = await requestKnowledgebaseFile(feed, parseServiceIndicator);
      return `${operators.length} operators`;
    },
    RAIL_SNAPSHOT: (feed) => checkSnapshot(feed, clock),
    TFL: (feed) => checkTfl(feed, clock),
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

import { parseFeedJson } from '../feed-json.ts';
import type { Feed, FeedRequest } from '../feed.ts';
import type { Parse, Transport } from './transport.ts';

function get<T>(feed: Feed, operation: string, subject: string, query: FeedRequest['query'], parse: Parse<T>) {
  const path = `/LDBWS/api/20220120/${operation}/${encodeURIComponent(subject)}`;
  const headers = { 'x-apikey': feed.key, accept: 'application/json' };
  return feed.request({ path, query, headers }, (text) => parse(text ? parseFeedJson(text) : null));
}

/** The Rail Data Marketplace, where departures and service details are separate products. */
export function marketplaceTransport(departures: Feed, service: Feed | null): Transport {
  return {
    board(operation, { crs, filterCrs, ...window }, parse) {
      return get(departures, operation, crs, filterCrs ? { ...window, filterCrs, filterType: 'to' } : window, parse);
    },
    details: service && ((darwinId, parse) => get(service, 'GetServiceDetails', darwinId, {}, parse)),
  };
}

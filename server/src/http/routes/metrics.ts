import type { FeedHealth } from '@train-times/core/api/health';
import { SECOND_MS } from '@train-times/core/time/instant';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { LiveData } from '../../live-data/live-data.ts';
import type { Api } from '../api.ts';
import { ApiError } from '../errors.ts';

const DURATION_BUCKETS_SECONDS = [0.001, 0.005, 0.025, 0.1, 0.5, 2, 10];
const PRIVATE_RANGES = ['loopback', 'private', 'uniqueLocal'];

const FEED_GAUGES: { name: string; help: string; getValue: (health: FeedHealth) => number | null }[] = [
  {
    name: 'feed_failing',
    help: '1 while the feed is failing, otherwise 0',
    getValue: ({ state }) => (state === 'off' ? null : Number(state === 'failing')),
  },
  {
    name: 'feed_age_seconds',
    help: 'Time since the last valid response from the feed',
    getValue: ({ ageSeconds }) => ageSeconds,
  },
  {
    name: 'feed_ingested_messages',
    help: 'Stream messages ingested by all servers together',
    getValue: ({ ingest }) => ingest?.messages ?? null,
  },
  {
    name: 'feed_unreadable_messages',
    help: 'Stream messages and items skipped by all servers together',
    getValue: ({ ingest }) => ingest?.unreadable ?? null,
  },
];

/** Returns a function that updates the gauges. */
function registerFeedGauges(registry: Registry): (healthByFeed: Record<string, FeedHealth>) => void {
  const gauges = FEED_GAUGES.map(({ name, help, getValue }) => ({
    gauge: new Gauge({ name, help, labelNames: ['feed'], registers: [registry] }),
    getValue,
  }));
  return (healthByFeed) => {
    for (const { gauge, getValue } of gauges) {
      gauge.reset();
      for (const [feed, health] of Object.entries(healthByFeed)) {
        const value = getValue(health);
        if (value !== null) gauge.set({ feed }, value);
      }
    }
  };
}

/** A reverse proxy also connects from a private address, but it adds a forwarding header. */
function isInternalRequest({ headers, socket }: FastifyRequest): boolean {
  if (headers['x-forwarded-for'] || headers.forwarded || !socket.remoteAddress) return false;
  return PRIVATE_RANGES.includes(ipaddr.process(socket.remoteAddress).range());
}

/** Serves Prometheus metrics. Call it before registering the routes that it should measure. */
export function registerMetrics(api: Api, getFeedHealth: LiveData['getFeedHealth']): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const updateFeedGauges = registerFeedGauges(registry);

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Request duration by route pattern and status code',
    labelNames: ['route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  api.addHook('onResponse', (request, reply, done) => {
    // The route pattern keeps label cardinality bounded; the URL would not.
    const labels = { route: request.routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  api.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (!isInternalRequest(request)) {
      throw new ApiError('not_found', '/metrics is served only to direct connections from private addresses.');
    }
    updateFeedGauges(await getFeedHealth());
    void reply.header('cache-control', 'no-store').type(registry.contentType);
    return registry.metrics();
  });
}

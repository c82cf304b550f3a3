import { MINUTE_MS, SECOND_MS } from '@train-times/core/time/instant';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import { isIPv6 } from 'node:net';
import { ApiError } from './errors.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `false` exempts a route. With `max`, it is counted apart from all others, against that many requests a minute. */
    rateLimit?: false | { readonly max: number };
  }
}

/** A client that is near its limit is never the least recently used, so this need not cover every client. */
const MAX_COUNTERS = 5000;

/** An IPv6 subscriber has a whole /64 to choose from. `ip` is undefined once the client has disconnected. */
function getClientKey(ip = ''): string {
  if (!ip.includes(':') || !isIPv6(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip.replace(/%.*/, ''));
  return address.isIPv4MappedAddress() ? address.toIPv4Address().toString() : address.parts.slice(0, 4).join(':');
}

/** Limits each client's requests a minute. `@fastify/rate-limit` is asynchronous, and slows a cached answer by a fifth. */
export function registerRateLimit(api: FastifyInstance, defaultMax: number): void {
  const counters = new LRUCache<string, { requestCount: number }>({
    max: MAX_COUNTERS,
    ttl: MINUTE_MS,
    memoMethod: () => ({ requestCount: 0 }),
  });

  function enforceLimit(request: FastifyRequest, reply: FastifyReply): void {
    const { rateLimit, url } = request.routeOptions.config;
    if (rateLimit === false) return;
    const clientKey = getClientKey(request.ip);
    const key = rateLimit ? `${url} ${clientKey}` : clientKey;
    const counter = counters.memo(key);
    counter.requestCount++;
    if (counter.requestCount <= (rateLimit?.max ?? defaultMax)) return;

    const retryAfterSeconds = Math.max(1, Math.ceil(counters.getRemainingTTL(key) / SECOND_MS));
    void reply.header('retry-after', retryAfterSeconds);
    throw new ApiError('too_fast', `Too many requests. Try again in ${retryAfterSeconds} s.`);
  }

  api.addHook('onRequest', (request, reply, done) => {
    enforceLimit(request, reply);
    done();
  });
}

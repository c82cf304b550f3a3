import cors from '@fastify/cors';
import { GENERATED_AT_HEADER } from '@train-times/core/api/common';
import { DAY_MS, SECOND_MS, type Clock } from '@train-times/core/time/instant';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyInstance {
    /** The `Date` header. The app corrects a wrong phone clock by it, so it must come from the server's `Clock`. */
    getHttpDate(): string;
  }
}

export const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': `Date,Age,ETag,Retry-After,${GENERATED_AT_HEADER}`,
};

/** Formats the time once a second, not once a request. */
function createDateFormatter(clock: Clock): () => string {
  let cached = { second: NaN, text: '' };
  return () => {
    const second = Math.floor(clock.now() / SECOND_MS);
    if (second !== cached.second) cached = { second, text: new Date(second * SECOND_MS).toUTCString() };
    return cached.text;
  };
}

/** Adds `Date` and the CORS headers to each reply. A `PreparedAnswer` bypasses `onSend`, and includes them itself. */
export async function registerCommonHeaders(api: FastifyInstance, clock: Clock): Promise<void> {
  api.decorate('getHttpDate', createDateFormatter(clock));
  api.addHook('onSend', (_request, reply, _payload, done) => {
    void reply.headers(CORS_HEADERS).header('date', api.getHttpDate());
    done();
  });
  // In its own scope, the plugin runs only for preflight requests.
  await api.register(async (scope) => {
    await scope.register(cors, { maxAge: DAY_MS / SECOND_MS });
  });
}

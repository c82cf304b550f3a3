import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { GENERATED_AT_HEADER } from '@train-times/core/api/common';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Clock } from '@train-times/core/time/instant';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Settings } from '../settings.ts';
import { ApiError, sendConnectionError, sendError } from './errors.ts';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_ID_LENGTH = 200;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export type Api = ReturnType<typeof createFastify>;

function createFastify(settings: Settings, log: FastifyBaseLogger) {
  return Fastify({
    loggerInstance: log,
    // Requests are not logged, so a child logger for each would be wasted work.
    childLoggerFactory: () => log,
    // An address beside a station is a record of where somebody was.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_ID_LENGTH, ignoreTrailingSlash: true },
    // A request that arrives on an open connection during shutdown is answered, and the connection then closed.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  }).withTypeProvider<ZodTypeProvider>();
}

/** Formats the time once a second, not once a request. */
function httpDate(clock: Clock): () => string {
  let shown = { second: NaN, text: '' };
  return () => {
    const second = Math.floor(clock.now() / SECOND_MS);
    if (second !== shown.second) shown = { second, text: new Date(second * SECOND_MS).toUTCString() };
    return shown.text;
  };
}

/** Everything that the routes share: validation, errors, limits, CORS and their description. */
export async function createApi(settings: Settings, clock: Clock, log: FastifyBaseLogger): Promise<Api> {
  const api = createFastify(settings, log);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);

  // The app corrects a wrong phone clock by this header, so it must agree with the times in the answers.
  const date = httpDate(clock);
  api.addHook('onRequest', (_request, reply, done) => {
    void reply.header('date', date());
    done();
  });

  // Otherwise a connection whose request was in flight stays open, and delays shutdown, for the whole keep-alive timeout.
  api.addHook('preClose', (done) => {
    api.server.keepAliveTimeout = 1;
    done();
  });

  await api.register(cors, {
    exposedHeaders: `Date,Age,ETag,Retry-After,${GENERATED_AT_HEADER}`,
    maxAge: DAY_MS / SECOND_MS,
  });
  await api.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    // A CDN would repeat one caller's allowance to everyone.
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('too_fast', `Too many requests. Try again in ${after}.`),
  });
  await api.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Train Times', version: '1.0.0' } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  api.setNotFoundHandler({ preHandler: api.rateLimit() }, () => {
    throw new ApiError('not_found', 'There is no such endpoint. /openapi.json lists them.');
  });
  return api;
}

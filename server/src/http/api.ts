import swagger from '@fastify/swagger';
import { SECOND_MS, type Clock } from '@train-times/core/time/instant';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Settings } from '../settings.ts';
import { registerCommonHeaders } from './common-headers.ts';
import { ApiError, sendConnectionError, sendError } from './errors.ts';
import { registerRateLimit } from './rate-limit.ts';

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

/** Everything that the routes share: validation, errors, limits, CORS and their description. */
export async function createApi(settings: Settings, clock: Clock, log: FastifyBaseLogger): Promise<Api> {
  const api = createFastify(settings, log);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);

  // Otherwise a connection whose request was in flight stays open, and delays shutdown, for the whole keep-alive timeout.
  api.addHook('preClose', (done) => {
    api.server.keepAliveTimeout = 1;
    done();
  });

  await registerCommonHeaders(api, clock);
  registerRateLimit(api, settings.rateLimitPerMinute);
  await api.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Train Times', version: '1.1.0' } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  api.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such endpoint. /openapi.json lists them.');
  });
  return api;
}

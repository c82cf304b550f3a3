import type { FastifyInstance } from 'fastify';

const fault = (faultstring: string, errorcode: string) => ({ fault: { faultstring, detail: { errorcode } } });
const NO_KEY = fault(
  'Failed to resolve API Key variable request.header.x-apikey',
  'steps.oauth.v2.FailedToResolveAPIKey',
);
const WRONG_KEY = fault('Invalid ApiKey', 'oauth.v2.InvalidApiKey');

/** The gateway in front of every Rail Data Marketplace product. */
export function requireMarketplaceKey(routes: FastifyInstance, key: string): void {
  routes.addHook('onRequest', async ({ headers }, reply) => {
    if (headers['x-apikey'] !== key) return reply.code(401).send(headers['x-apikey'] ? WRONG_KEY : NO_KEY);
  });
}

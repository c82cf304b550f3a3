import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireMarketplaceKey } from '../marketplace.ts';
import type { StandIn } from '../stand-in.ts';
import { BadRequest, getBoard, getServiceDetails } from './operations.ts';

const MOST_DETAILED_ROWS = 25;

type Request = FastifyRequest<{ Params: { subject: string }; Querystring: Record<string, string> }>;

function operation(routes: FastifyInstance, name: string, answer: (request: Request) => object): void {
  routes.get(`/LDBWS/api/20220120/${name}/:subject`, (request: Request, reply) => {
    try {
      return { ...answer(request), Xmlns: { Count: 8 } };
    } catch (error) {
      if (!(error instanceof BadRequest)) throw error;
      return reply.code(400).send({ Message: error.message });
    }
  });
}

export const departuresProduct: StandIn = (routes, parts) => {
  const board = (detailedRows: number | null) => (request: Request) =>
    getBoard(parts, { ...request.query, crs: request.params.subject }, detailedRows);
  requireMarketplaceKey(routes, parts.key);
  operation(routes, 'GetDepartureBoard', board(null));
  operation(routes, 'GetDepBoardWithDetails', board(MOST_DETAILED_ROWS));
};

export const serviceProduct: StandIn = (routes, parts) => {
  requireMarketplaceKey(routes, parts.key);
  operation(routes, 'GetServiceDetails', ({ params }) => getServiceDetails(parts, params.subject));
};

import type { Clock } from '@train-times/core/time/instant';
import { FEED_NAMES, type FeedName } from '@train-times/server/settings';
import { fastify } from 'fastify';
import type { DemoRailway } from '../railway/railway.ts';
import { injectFaults, type Fault } from './faults.ts';
import { incidentsFile } from './knowledgebase/incidents.ts';
import { serviceIndicatorFile } from './knowledgebase/service-indicator.ts';
import { departuresProduct, serviceProduct } from './live-boards/json.ts';
import { soapEndpoint } from './live-boards/soap.ts';
import type { StandIn } from './stand-in.ts';
import { unifiedApi } from './tfl/tfl.ts';

const STAND_INS: Partial<Record<FeedName, StandIn>> = {
  RAIL_DEPARTURES: departuresProduct,
  RAIL_SERVICE: serviceProduct,
  RAIL_SOAP: soapEndpoint,
  RAIL_INCIDENTS: incidentsFile,
  RAIL_STATUS: serviceIndicatorFile,
  TFL: unifiedApi,
};

export interface DemoFeeds {
  /** The server settings that lead to these feeds. */
  readonly env: Readonly<Record<string, string>>;
  /** A feed misbehaves while it has an entry here. */
  readonly faults: Map<FeedName, Fault>;
  callsTo(feed: FeedName): number;
  close(): Promise<void>;
}

/** Serves every stand-in feed on one loopback port. */
export async function startFeeds(railway: DemoRailway, clock: Clock): Promise<DemoFeeds> {
  const server = fastify({ forceCloseConnections: true });
  const names = FEED_NAMES.filter((name) => name in STAND_INS);
  const keyOf = (name: FeedName) => `demo-key-for-${name}`;
  const faults = new Map<FeedName, Fault>();
  const calls = new Map<FeedName, number>();
  const callsTo = (name: FeedName) => calls.get(name) ?? 0;

  for (const name of names) {
    await server.register(
      (routes, _options, done) => {
        routes.addHook('onRequest', (_request, _reply, carryOn) => {
          calls.set(name, callsTo(name) + 1);
          carryOn();
        });
        injectFaults(routes, () => faults.get(name));
        STAND_INS[name]!(routes, { clock, railway, key: keyOf(name) });
        done();
      },
      { prefix: name },
    );
  }

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const settings = names.flatMap((name) => [
    [`${name}_KEY`, keyOf(name)] as const,
    [`${name}_URL`, `${url}/${name}`] as const,
  ]);
  return { env: Object.fromEntries(settings), faults, callsTo, close: () => server.close() };
}

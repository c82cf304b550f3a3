import { writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Receipt } from '@train-times/core/api/entitlement';
import type { Clock } from '@train-times/core/time/instant';
import Fastify, { type FastifyInstance } from 'fastify';
import { AppStoreStandIn } from './app-store.ts';
import { GooglePlayStandIn } from './google-play.ts';
import { Ledger, type Subscription } from './ledger.ts';
import type { WriteCredential } from './store-stand-in.ts';

interface SandboxStoreOptions {
  readonly clock: Clock;
  readonly databaseUrl: string;
  /** Lets a test add hooks that observe or fail the stores' APIs. */
  readonly addHooks?: (routes: FastifyInstance) => void;
}

export type SandboxStore = Awaited<ReturnType<typeof startSandboxStore>>;

/** Serves copies of both stores' APIs on loopback. Every key is generated at start-up, so no other server trusts it. */
export async function startSandboxStore({ clock, databaseUrl, addHooks }: SandboxStoreOptions) {
  const ledger = new Ledger(databaseUrl, clock);
  await ledger.createTable();
  const standIns = { apple: new AppStoreStandIn(ledger, clock), google: new GooglePlayStandIn(ledger) };

  const server = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 8000 } });
  addHooks?.(server);
  standIns.apple.registerRoutes(server);
  standIns.google.registerRoutes(server);
  server.get('/terms', () => 'This is the demo. In production, TERMS_URL names your terms of use.');
  server.get('/privacy', () => 'This is the demo. In production, PRIVACY_URL names your privacy policy.');
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const credentialsDirectory = await mkdtemp(join(tmpdir(), 'train-times-store-'));
  const writeCredential: WriteCredential = (fileName, content) => {
    const path = join(credentialsDirectory, fileName);
    writeFileSync(path, content);
    return path;
  };

  return {
    ledger,
    standIns,
    writeCredential,
    /** The server settings that select this store. */
    env: {
      ...standIns.apple.createSettings(url, writeCredential),
      ...standIns.google.createSettings(url, writeCredential),
      TERMS_URL: `${url}/terms`,
      PRIVACY_URL: `${url}/privacy`,
    },
    createReceipt(subscription: Subscription): Receipt {
      const { store, productId } = subscription;
      return { store, productId, purchaseToken: standIns[store].createPurchaseToken(subscription) };
    },
    async close(): Promise<void> {
      await server.close();
      await ledger.close();
      await rm(credentialsDirectory, { recursive: true });
    },
  };
}

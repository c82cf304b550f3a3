import type { FastifyInstance } from 'fastify';
import type { Subscription } from './ledger.ts';

export interface NotificationRequest {
  readonly headers: Record<string, string>;
  readonly body: object;
}

/** Writes a credential to a temporary file and returns its path. */
export type WriteCredential = (fileName: string, content: string | Buffer) => string;

/** One store's side of the protocol, in its wire format. */
export interface StoreStandIn {
  registerRoutes(routes: FastifyInstance): void;
  /** The server settings that direct every request for this store to `url`. */
  createSettings(url: string, writeCredential: WriteCredential): Record<string, string>;
  /** What the phone's store library would give the app. */
  createPurchaseToken(subscription: Subscription): string;
  createNotification(subscription: Subscription): NotificationRequest;
}

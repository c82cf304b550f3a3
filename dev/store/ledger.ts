import { randomInt } from 'node:crypto';
import type { StoreName } from '@train-times/core/api/entitlement';
import { DAY_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import pg from 'pg';
import { APP_ID, PRODUCTS, type SubscriptionState } from './catalogue.ts';

export const GRACE_PERIOD_MS = 16 * DAY_MS;
const DEFAULT_PERIOD_DAYS = 30;

export interface Subscription {
  /** The App Store's `originalTransactionId`, or Google Play's purchase token. */
  readonly id: string;
  readonly store: StoreName;
  readonly accountId: string;
  readonly appId: string;
  readonly productId: string;
  readonly state: SubscriptionState;
  /** The end of the paid period. */
  readonly expiresAt: Instant;
  /** App Store only. */
  readonly environment: 'Production' | 'Sandbox' | 'Xcode';
  /** Google Play only. */
  readonly isAcknowledged: boolean;
  /** Google Play only: the subscription that a plan change replaces. */
  readonly linkedId?: string;
  /** Google Play only: the lapsed subscription that was bought again outside the app. */
  readonly expiredId?: string;
}

export type NewSubscription = Pick<Subscription, 'store' | 'accountId' | 'productId'> & Partial<Subscription>;

function getPeriodMs(productId: string): number {
  return (PRODUCTS.find((product) => product.productId === productId)?.periodDays ?? DEFAULT_PERIOD_DAYS) * DAY_MS;
}

/** Applies the renewals and expiries that are due by `now`. */
function advanceSubscription(subscription: Subscription, now: Instant): Subscription {
  const { state, expiresAt, productId } = subscription;
  if (now < expiresAt) return subscription;
  if (state === 'cancelled') return { ...subscription, state: 'expired' };
  if (state === 'grace' && now >= expiresAt + GRACE_PERIOD_MS) return { ...subscription, state: 'onHold' };
  if (state !== 'active') return subscription;
  const periodMs = getPeriodMs(productId);
  const renewalCount = Math.floor((now - expiresAt) / periodMs) + 1;
  return { ...subscription, expiresAt: expiresAt + renewalCount * periodMs };
}

/** The sandbox store's own records. They are in PostgreSQL so that they last as long as the server's. */
export class Ledger {
  private readonly pool: pg.Pool;
  private readonly clock: Clock;

  constructor(databaseUrl: string, clock: Clock) {
    // The pool discards an idle client that fails. Without a listener, the event would end the process.
    this.pool = new pg.Pool({ connectionString: databaseUrl, max: 2 }).on('error', () => undefined);
    this.clock = clock;
  }

  async createTable(): Promise<void> {
    await this.pool.query('create table if not exists sandbox_store (id text primary key, body jsonb not null)');
  }

  async createSubscription(fields: NewSubscription): Promise<Subscription> {
    const subscription: Subscription = {
      id: String(2e15 + randomInt(1e14)),
      appId: APP_ID,
      state: 'active',
      expiresAt: this.clock.now() + getPeriodMs(fields.productId),
      environment: 'Sandbox',
      isAcknowledged: false,
      ...fields,
    };
    await this.pool.query('insert into sandbox_store values ($1, $2)', [subscription.id, subscription]);
    return subscription;
  }

  async updateSubscription(id: string, change: Partial<Subscription>): Promise<void> {
    await this.pool.query('update sandbox_store set body = body || $2 where id = $1', [id, change]);
  }

  /** Returns the subscriptions whose stored fields equal those of `filter`, as they stand now. */
  async findSubscriptions(filter: Partial<Subscription>): Promise<Subscription[]> {
    const query = 'select body from sandbox_store where body @> $1 and ($2::text is null or id = $2)';
    const { rows } = await this.pool.query<{ body: Subscription }>(query, [filter, filter.id]);
    return rows.map(({ body }) => advanceSubscription(body, this.clock.now()));
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}

import { MAX_FOLLOWS_PER_INSTALL } from '@train-times/core/api/follow';
import type { AlertHistory, PushProvider, PushTokens, StopRef } from '@train-times/core/api/follow';
import type { FollowState } from '@train-times/core/follow/state-schema';
import { MINUTE_MS, toIso, type Instant } from '@train-times/core/time/instant';
import { sql, type Generated, type Kysely, type Selectable, type Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connect.ts';

/** How long a server has to check a follow before another may take it over. */
const LEASE_MS = MINUTE_MS;

export interface FollowKey {
  readonly installId: string;
  readonly id: string;
}

export interface Follow extends FollowKey {
  readonly serviceId: string;
  readonly stop: StopRef;
  readonly tokens: PushTokens;
  readonly state: FollowState;
  readonly alertHistory: AlertHistory;
}

export interface LeasedFollow extends Follow {
  readonly leaseId: string;
  /** The state last accepted by the push service for the lock screen. */
  readonly publishedState: FollowState | null;
  /** How many alerts were sent with no response since the last one that was recorded in `alertHistory`. */
  readonly unconfirmedAlertCount: number;
}

export interface LeaseRelease {
  readonly follow: LeasedFollow;
  readonly state: FollowState;
  /** Whether `state` becomes the follow's `publishedState`. */
  readonly isPublished: boolean;
  readonly nextCheckAt: Instant;
}

type Tables = {
  follows: {
    install_id: string;
    id: string;
    service_id: string;
    stop: StopRef;
    provider: PushProvider;
    device_token: string | null;
    activity_token: string | null;
    state: FollowState;
    published_state: FollowState | null;
    alert_history: AlertHistory;
    unconfirmed_alert_count: Generated<number>;
    lease_id: string | null;
    next_check_at: Date;
    created_at: Date;
  };
};

const toKeyColumns = ({ installId, id }: FollowKey) => ({ install_id: installId, id });
const toLeaseColumns = (follow: LeasedFollow) => ({ ...toKeyColumns(follow), lease_id: follow.leaseId });

function toTokenColumns({ provider, deviceToken, activityToken }: PushTokens) {
  return { provider, device_token: deviceToken, activity_token: activityToken };
}

function toLeasedFollow(row: Selectable<Tables['follows']>): LeasedFollow {
  return {
    installId: row.install_id,
    id: row.id,
    serviceId: row.service_id,
    stop: row.stop,
    tokens: { provider: row.provider, deviceToken: row.device_token, activityToken: row.activity_token },
    state: row.state,
    alertHistory: row.alert_history,
    leaseId: row.lease_id!,
    publishedState: row.published_state,
    unconfirmedAlertCount: row.unconfirmed_alert_count,
  };
}

export class FollowRepository {
  private readonly db: Kysely<Tables>;

  constructor(db: Database) {
    this.db = db.$extendTables<Tables>();
  }

  /** Inserts `follow`, or updates only its tokens if it exists. Returns false if the install is at its limit. */
  upsertFollow(follow: Follow, now: Instant): Promise<boolean> {
    return this.db.transaction().execute(async (transaction) => {
      // Serialises the requests of one install, so that concurrent ones cannot exceed the limit.
      await sql`select pg_advisory_xact_lock(hashtext('follows'), hashtext(${follow.installId}))`.execute(transaction);
      const otherFollows = await transaction
        .selectFrom('follows')
        .select('id')
        .where('install_id', '=', follow.installId)
        .where('id', '!=', follow.id)
        .execute();
      if (otherFollows.length >= MAX_FOLLOWS_PER_INSTALL) return false;

      await transaction
        .insertInto('follows')
        .values({
          ...toKeyColumns(follow),
          ...toTokenColumns(follow.tokens),
          service_id: follow.serviceId,
          stop: follow.stop,
          state: follow.state,
          alert_history: follow.alertHistory,
          next_check_at: new Date(now),
          created_at: new Date(now),
        })
        .onConflict((conflict) => conflict.constraint('follows_pkey').doUpdateSet(toTokenColumns(follow.tokens)))
        .execute();
      return true;
    });
  }

  /** Returns false if there is no such follow. */
  updateTokens(key: FollowKey, tokens: PushTokens): Promise<boolean> {
    return this.updateWhere(toKeyColumns(key), toTokenColumns(tokens));
  }

  async deleteFollow(key: FollowKey): Promise<void> {
    await this.db
      .deleteFrom('follows')
      .where((row) => row.and(toKeyColumns(key)))
      .execute();
  }

  /** A dead device token deletes its follows. A dead activity token deletes only a follow that has no other token. */
  async deleteToken(token: string): Promise<void> {
    await this.db
      .deleteFrom('follows')
      .where((row) => row('device_token', '=', token).or(row.and({ activity_token: token, device_token: null })))
      .execute();
    await this.updateWhere({ activity_token: token }, { activity_token: null });
  }

  async deleteCreatedBefore(cutoff: Instant): Promise<void> {
    await this.db.deleteFrom('follows').where('created_at', '<', new Date(cutoff)).execute();
  }

  /** Leases up to `limit` due follows of `providers`, those of one service together. Concurrent callers get disjoint sets. */
  async leaseDueFollows(providers: readonly PushProvider[], now: Instant, limit: number): Promise<LeasedFollow[]> {
    const rows = await this.db
      .with(
        (cte) => cte('due').materialized(),
        (query) =>
          query
            .selectFrom('follows')
            .select(['install_id', 'id'])
            .where('next_check_at', '<=', new Date(now))
            .where('provider', 'in', providers)
            .orderBy('next_check_at')
            .orderBy('service_id')
            .limit(limit)
            .forUpdate()
            .skipLocked(),
      )
      .updateTable('follows')
      .from('due')
      .set({ lease_id: randomUUID(), next_check_at: new Date(now + LEASE_MS) })
      .whereRef('follows.install_id', '=', 'due.install_id')
      .whereRef('follows.id', '=', 'due.id')
      .returningAll('follows')
      .execute();
    return rows.map(toLeasedFollow);
  }

  /** False if the lease has been taken over or the follow deleted. The caller must then send nothing. */
  async isLeaseHeld(follow: LeasedFollow): Promise<boolean> {
    const rows = await this.db
      .selectFrom('follows')
      .select('id')
      .where((row) => row.and(toLeaseColumns(follow)))
      .execute();
    return rows.length > 0;
  }

  /** Has no effect unless the lease is held. */
  async saveAlertProgress(
    follow: LeasedFollow,
    { alertHistory, unconfirmedAlertCount }: Pick<LeasedFollow, 'alertHistory' | 'unconfirmedAlertCount'>,
  ): Promise<void> {
    const columns = { alert_history: alertHistory, unconfirmed_alert_count: unconfirmedAlertCount };
    await this.updateWhere(toLeaseColumns(follow), columns);
  }

  /** Saves the results of a batch of checks in one statement. It skips each follow whose lease is no longer held. */
  async releaseLeases(releases: readonly LeaseRelease[]): Promise<void> {
    if (releases.length === 0) return;
    const records = releases.map(({ follow, state, isPublished, nextCheckAt }) => ({
      ...toLeaseColumns(follow),
      state,
      is_published: isPublished,
      next_check_at: toIso(nextCheckAt),
    }));
    await sql`
      update follows set
        state = released.state,
        published_state = case when released.is_published then released.state else follows.published_state end,
        next_check_at = released.next_check_at,
        lease_id = null
      from jsonb_to_recordset(${JSON.stringify(records)}) as released
        (install_id uuid, id uuid, lease_id uuid, state jsonb, is_published boolean, next_check_at timestamptz)
      where (follows.install_id, follows.id, follows.lease_id) = (released.install_id, released.id, released.lease_id)
    `.execute(this.db);
  }

  private async updateWhere(
    filter: Partial<Record<'install_id' | 'id' | 'lease_id' | 'activity_token', string>>,
    columns: Updateable<Tables['follows']>,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.db
      .updateTable('follows')
      .set(columns)
      .where((row) => row.and(filter))
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0n;
  }
}

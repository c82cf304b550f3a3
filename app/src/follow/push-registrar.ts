import type { PushTokens } from '@train-times/core/api/follow';
import { router } from 'expo-router';
import { makeObservable, observable, runInAction } from 'mobx';
import type { ApiFailure } from '../model/api';
import type { LockScreenService } from '../platform/lock-screen/types';
import type { NotificationService } from '../platform/notifications/types';
import type { Permission } from '../platform/permission';
import type { FollowApi } from './follow-api';
import type { FollowStore } from './follow-store';
import { isAlertedByServer, type Follow } from './saved-follows';

/** A malformed request, an unknown service or follow, the install's limit, and a server without credentials. */
const PERMANENT_FAILURE_STATUSES = new Set([400, 404, 409, 501]);

/** Keeps the server's copy of each follow, and its push tokens, in step with the device. */
export class PushRegistrar {
  /** Null until it has been read. */
  permission: Permission | null = null;
  private deviceToken: string | null = null;
  private lastSync = Promise.resolve();
  private isSyncQueued = false;
  private readonly store: FollowStore;
  private readonly followApi: FollowApi;
  private readonly notifications: NotificationService;
  private readonly lockScreen: LockScreenService | null;

  constructor(
    store: FollowStore,
    followApi: FollowApi,
    notifications: NotificationService,
    lockScreen: LockScreenService | null,
  ) {
    this.store = store;
    this.followApi = followApi;
    this.notifications = notifications;
    this.lockScreen = lockScreen;
    makeObservable(this, { permission: observable });
  }

  /** Syncs run one at a time, so a deletion cannot overtake a registration. Never rejects: the next sync retries. */
  sync(): Promise<void> {
    if (this.isSyncQueued) return this.lastSync;
    this.isSyncQueued = true;
    this.lastSync = this.lastSync.then(() => {
      this.isSyncQueued = false;
      return this.runSync().catch(() => undefined);
    });
    return this.lastSync;
  }

  /** Asks for the device token without waiting for it, since an offline phone may never get one. */
  connect(): void {
    if (this.deviceToken !== null) return;
    const connecting = this.notifications.connect({
      onDeviceToken: (token) => {
        this.deviceToken = token;
        void this.sync();
      },
      onOpen: () => router.dismissTo('/'),
      shouldPresentAlert: (followId) => {
        const follow = this.store.findFollow(followId);
        return follow !== undefined && isAlertedByServer(follow);
      },
    });
    // Without a token the app alerts by itself, and the next sync asks again.
    connecting.catch(() => undefined);
  }

  private async runSync(): Promise<void> {
    const { store, followApi } = this;
    if (store.follows.length > 0) this.connect();
    // Deletions go first, because they count towards the install's limit.
    for (const followId of store.pendingDeletionIds) {
      await followApi.deleteFollow(followId);
      store.confirmDeletion(followId);
    }
    if (store.follows.length === 0) return;

    const permission = await this.notifications.getPermission();
    runInAction(() => (this.permission = permission));
    await Promise.allSettled(store.follows.map((follow) => this.syncFollow(follow)));
  }

  private async syncFollow({ id, lockScreenEntryId }: Follow): Promise<void> {
    const isAllowed = this.permission === 'granted';
    // A sync without the awaited token would turn off the alerts of a follow that is already registered.
    if (isAllowed && this.deviceToken === null) return;
    const activityToken =
      lockScreenEntryId === null
        ? null
        : await this.lockScreen?.getPushToken(lockScreenEntryId, () => void this.sync());
    const tokens = {
      provider: this.notifications.provider,
      deviceToken: isAllowed ? this.deviceToken : null,
      activityToken: activityToken ?? null,
    };

    const follow = this.store.findFollow(id);
    if (!follow || follow.state.hasEnded || follow.registration === 'rejected') return;
    if (tokens.deviceToken ?? tokens.activityToken) {
      await this.registerFollow(follow, tokens);
    } else if (follow.registration !== 'none') {
      await this.followApi.deleteFollow(id);
      this.store.updateFollow(id, { registration: 'none' });
    }
  }

  private async registerFollow(follow: Follow, tokens: PushTokens): Promise<void> {
    const { store, followApi } = this;
    const { id, serviceId, stop, alertHistory } = follow;
    const registration = tokens.deviceToken === null ? 'lockScreenOnly' : 'alerts';
    try {
      if (follow.registration === registration) {
        // A 404 also reveals that the server has dropped the follow.
        await followApi.updateTokens(id, tokens);
        return;
      }
      // If the response is lost, the server may be alerting already, so the app stops before it asks.
      if (registration === 'alerts') store.updateFollow(id, { registration: 'pending' });
      await followApi.putFollow(id, { serviceId, stop, alertHistory }, tokens);
      store.updateFollow(id, { registration });
    } catch (error) {
      const { status } = error as ApiFailure;
      if (status === null) return;
      store.updateFollow(id, {
        registration: PERMANENT_FAILURE_STATUSES.has(status) ? 'rejected' : getFallback(follow),
      });
    }
  }
}

/** The registration that stands after the server has reported a temporary failure. */
const getFallback = ({ registration }: Follow) => (registration === 'pending' ? 'none' : registration);

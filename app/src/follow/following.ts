import { MAX_FOLLOWS_PER_INSTALL } from '@train-times/core/api/follow';
import type { ServiceDetail } from '@train-times/core/api/service';
import { createAlertHistory } from '@train-times/core/follow/alerts';
import { getDisplayDeadline } from '@train-times/core/follow/lock-screen';
import { getFollowState } from '@train-times/core/follow/state';
import type { OnwardStop } from '@train-times/core/follow/stops';
import { HOUR_MS, type Instant } from '@train-times/core/time/instant';
import { reaction } from 'mobx';
import type { Api } from '../model/api';
import { REFRESH_MS } from '../model/live-answer';
import type { Services } from '../platform/services';
import { toast } from '../platform/toast/toast';
import { createFollowApi } from './follow-api';
import { FollowStore } from './follow-store';
import { PushRegistrar } from './push-registrar';
import { isAlertedByServer, type Follow } from './saved-follows';
import { watchFollow } from './watch-follow';

/** A follow whose end the app did not see is dropped, without a request, this long after its saved `endsAt`. */
const ASSUME_ENDED_AFTER_MS = 2 * HOUR_MS;

function getRemovalTime({ state }: Follow): Instant {
  return state.hasEnded ? getDisplayDeadline(state) : state.endsAt + ASSUME_ENDED_AFTER_MS;
}

/** Starts and stops follows, and keeps them up to date while the app is in the foreground. */
export class Following {
  private readonly api: Api;
  private readonly services: Services;
  private readonly store: FollowStore;
  /** Null where the platform receives no pushes. */
  private readonly registrar: PushRegistrar | null;

  constructor(api: Api, services: Services, installId: string) {
    const { storage, notifications, lockScreen } = services;
    this.api = api;
    this.services = services;
    this.store = new FollowStore(storage);
    this.registrar =
      notifications && new PushRegistrar(this.store, createFollowApi(api, installId), notifications, lockScreen);
  }

  /** The follows to show, including those that have just ended. */
  get follows(): Follow[] {
    return this.store.follows.filter((follow) => this.api.clock.now() < getRemovalTime(follow));
  }

  get activeFollows(): Follow[] {
    return this.follows.filter(({ state }) => !state.hasEnded);
  }

  get isAtLimit(): boolean {
    return this.activeFollows.length >= MAX_FOLLOWS_PER_INSTALL;
  }

  get isPermissionRefused(): boolean {
    return this.registrar?.permission === 'refused';
  }

  findActiveFollow(serviceId: string): Follow | undefined {
    return this.activeFollows.find((follow) => follow.serviceId === serviceId);
  }

  /** Pins the follow at once, replacing any of the same service, then sets up the lock screen and pushes. */
  async startFollow(service: ServiceDetail, stop: OnwardStop): Promise<void> {
    const { store, registrar } = this;
    const { createUuid, notifications } = this.services;
    const { serviceId } = service;
    this.removeFollows((follow) => follow.state.hasEnded || follow.serviceId === serviceId);

    const id = createUuid();
    const state = getFollowState(service, stop, null, this.api.clock.now());
    const alertHistory = createAlertHistory(state);
    store.addFollow({
      id,
      serviceId,
      stop: stop.ref,
      state,
      alertHistory,
      registration: 'none',
      lockScreenEntryId: null,
    });
    if (store.isUnsaved) toast.error('This train is followed only until the app closes. Free some storage to keep it.');

    registrar?.connect();
    await notifications?.requestPermission().catch(() => undefined);
    await this.addLockScreenEntry(id);
    await registrar?.sync();
  }

  async stopFollow(follow: Follow): Promise<void> {
    this.removeFollows(({ id }) => id === follow.id);
    await this.registrar?.sync();
    if (isAlertedByServer(follow) && !follow.state.hasEnded && this.store.pendingDeletionIds.includes(follow.id)) {
      toast('You may still get alerts for this train', { description: 'They stop once the app is back online.' });
    }
  }

  /** Keeps every follow up to date, until the returned function is called. */
  watch(): () => void {
    const { api, store } = this;
    const { lockScreen } = this.services;
    const pruneAndSync = () => {
      this.removeFollows((follow) => api.clock.now() >= getRemovalTime(follow));
      void this.registrar?.sync();
    };
    pruneAndSync();
    const interval = setInterval(pruneAndSync, REFRESH_MS);

    let disposers: (() => void)[] = [];
    const stopWatchers = () => disposers.forEach((dispose) => dispose());
    const restartWatchers = () => {
      stopWatchers();
      disposers = this.activeFollows.map((follow) => watchFollow(follow, { api, store, lockScreen }));
    };
    const getActiveIds = () => this.activeFollows.map(({ id }) => id).join();
    const stopReacting = reaction(getActiveIds, restartWatchers, { fireImmediately: true });

    return () => {
      clearInterval(interval);
      stopReacting();
      stopWatchers();
    };
  }

  /** The follow works without an entry, as when Live Activities are turned off. */
  private async addLockScreenEntry(followId: string): Promise<void> {
    const { store } = this;
    const { lockScreen } = this.services;
    const follow = store.findFollow(followId);
    if (!follow || !lockScreen) return;
    const lockScreenEntryId = await lockScreen.addEntry(followId, follow.state).catch((error: unknown) => {
      console.warn('Could not add the lock screen entry', error);
      return null;
    });
    if (store.findFollow(followId)) store.updateFollow(followId, { lockScreenEntryId });
    else this.removeLockScreenEntry(lockScreenEntryId);
  }

  private removeLockScreenEntry(entryId: string | null): void {
    if (entryId !== null) this.services.lockScreen?.removeEntry(entryId).catch(() => undefined);
  }

  private removeFollows(predicate: (follow: Follow) => boolean): void {
    for (const { id, registration, lockScreenEntryId } of this.store.follows.filter(predicate)) {
      // A registration of "none" may have a request in flight.
      this.store.removeFollow(id, { needsServerDeletion: this.registrar !== null && registration !== 'rejected' });
      this.removeLockScreenEntry(lockScreenEntryId);
    }
  }
}

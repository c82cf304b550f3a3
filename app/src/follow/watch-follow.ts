import { getDueAlerts } from '@train-times/core/follow/alerts';
import { markNotLive, updateFollowState } from '@train-times/core/follow/state';
import { reaction } from 'mobx';
import type { Api } from '../model/api';
import { LiveAnswer, REFRESH_MS } from '../model/live-answer';
import type { LockScreenService } from '../platform/lock-screen/types';
import { requestService } from '../service/request-service';
import { servicePath } from '../service/service-path';
import type { FollowStore } from './follow-store';
import { isAlertedByServer, type Follow } from './saved-follows';
import { showAlert } from './show-alert';

interface WatchParts {
  readonly api: Api;
  readonly store: FollowStore;
  readonly lockScreen: LockScreenService | null;
}

/** Returns the new history. It also advances while the server alerts, so that the app can take over without repeats. */
function raiseDueAlerts(follow: Follow): Follow['alertHistory'] {
  let history = follow.alertHistory;
  // Until the server responds, alerts stay due for whichever side turns out to be responsible.
  if (follow.registration === 'pending') return history;
  for (const alert of getDueAlerts(follow.state, history)) {
    if (!isAlertedByServer(follow)) showAlert(alert);
    history = { ...history, ...alert.historyUpdate };
  }
  return history;
}

/** Polls a follow's service and updates its state, alerts and lock screen, until the returned function is called. */
export function watchFollow({ id, serviceId }: Follow, { api, store, lockScreen }: WatchParts): () => void {
  const live = new LiveAnswer(api, () => servicePath(serviceId), requestService);

  function applyLatestAnswer(): void {
    const follow = store.findFollow(id);
    if (!follow || follow.state.hasEnded) return;
    const { answer, failure } = live;
    // An offline phone must not end a follow: the train may be late, and the server still following it.
    const state =
      failure?.status === null
        ? markNotLive(follow.state)
        : updateFollowState(follow.state, failure ? null : answer, follow.stop, api.clock.now());
    store.updateFollow(id, { state, alertHistory: raiseDueAlerts({ ...follow, state }) });

    // Without newer data, an update could overwrite a more recent one that was pushed.
    const isNewer = state.generatedAt > follow.state.generatedAt || state.hasEnded;
    if (isNewer && follow.lockScreenEntryId !== null) {
      lockScreen?.updateEntry(follow.lockScreenEntryId, state).catch(() => undefined);
    }
  }

  const stopPolling = live.watch();
  const stopReacting = reaction(() => live.failure ?? live.answer, applyLatestAnswer);
  // A feed that is stuck repeats one answer, and the follow must still age and expire.
  const interval = setInterval(applyLatestAnswer, REFRESH_MS);
  return () => {
    clearInterval(interval);
    stopReacting();
    stopPolling();
  };
}

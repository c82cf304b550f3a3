import type { FollowState } from '@train-times/core/follow/state-schema';

/** Shows follows outside the app: as Live Activities on iOS, and as ongoing notifications on Android. */
export interface LockScreenService {
  /** Returns the id of the new entry. Rejects if the user has turned Live Activities off. */
  addEntry(followId: string, state: FollowState): Promise<string>;
  /** A state that `hasEnded` is the entry's last. */
  updateEntry(entryId: string, state: FollowState): Promise<void>;
  removeEntry(entryId: string): Promise<void>;
  /** Returns the entry's own push token, if it has one. `onChange` is called when a new one is issued. */
  getPushToken(entryId: string, onChange: () => void): Promise<string | null>;
}

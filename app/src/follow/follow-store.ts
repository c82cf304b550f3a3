import { action, makeObservable, observableRef } from 'mobx';
import type { StoredValue } from '../model/stored-value';
import type { TextStorage } from '../platform/storage/types';
import { openSavedFollows, type Follow, type SavedFollows } from './saved-follows';

/** The followed trains, as observable state that is saved on every change. */
export class FollowStore {
  isUnsaved = false;
  private saved: SavedFollows;
  private readonly stored: StoredValue<SavedFollows>;

  constructor(storage: TextStorage) {
    this.stored = openSavedFollows(storage);
    this.saved = this.stored.read() ?? { follows: [], pendingDeletionIds: [] };
    makeObservable<this, 'saved' | 'save'>(this, { saved: observableRef, save: action });
  }

  get follows(): readonly Follow[] {
    return this.saved.follows;
  }

  get pendingDeletionIds(): readonly string[] {
    return this.saved.pendingDeletionIds;
  }

  findFollow(followId: string): Follow | undefined {
    return this.follows.find(({ id }) => id === followId);
  }

  addFollow(follow: Follow): void {
    this.save({ follows: [...this.follows, follow] });
  }

  /** Does nothing if the follow has been removed. */
  updateFollow(followId: string, changes: Partial<Follow>): void {
    this.save({ follows: this.follows.map((follow) => (follow.id === followId ? { ...follow, ...changes } : follow)) });
  }

  removeFollow(followId: string, { needsServerDeletion }: { needsServerDeletion: boolean }): void {
    this.save({
      follows: this.follows.filter(({ id }) => id !== followId),
      pendingDeletionIds: [...this.pendingDeletionIds, ...(needsServerDeletion ? [followId] : [])],
    });
  }

  confirmDeletion(followId: string): void {
    this.save({ pendingDeletionIds: this.pendingDeletionIds.filter((id) => id !== followId) });
  }

  private save(changes: Partial<SavedFollows>): void {
    this.saved = { ...this.saved, ...changes };
    this.isUnsaved = !this.stored.write(this.saved);
  }
}

import { alertHistory, stopRef } from '@train-times/core/api/follow';
import { followState } from '@train-times/core/follow/state-schema';
import * as z from 'zod';
import { StoredValue } from '../model/stored-value';
import type { TextStorage } from '../platform/storage/types';

/** What the server does for a follow. */
const registration = z.enum([
  'none',
  /** The server was asked to push alerts, and its response has not arrived. */
  'pending',
  'alerts',
  /** The server updates the Live Activity, but notifications are not allowed. */
  'lockScreenOnly',
  /** The server refused or dropped the follow, and is not asked again. */
  'rejected',
]);
export type Registration = z.infer<typeof registration>;

const follow = z.object({
  id: z.string(),
  serviceId: z.string(),
  stop: stopRef,
  state: followState,
  alertHistory,
  registration,
  lockScreenEntryId: z.string().nullable(),
});
export type Follow = Readonly<z.infer<typeof follow>>;

const savedFollows = z.object({
  follows: z.array(follow),
  /** Follows that the server has yet to be told to delete. */
  pendingDeletionIds: z.array(z.string()),
});
export type SavedFollows = z.infer<typeof savedFollows>;

export function openSavedFollows(storage: TextStorage): StoredValue<SavedFollows> {
  return new StoredValue(storage, { name: 'follows', version: 1, schema: savedFollows });
}

/** Exactly one side alerts for a follow, so no alert arrives both by push and in the app. */
export function isAlertedByServer({ registration }: Follow): boolean {
  return registration === 'alerts' || registration === 'pending';
}

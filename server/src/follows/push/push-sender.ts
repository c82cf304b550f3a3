import type { PushProvider, PushTokens } from '@train-times/core/api/follow';
import type { FollowAlert } from '@train-times/core/follow/alerts';
import type { FollowState } from '@train-times/core/follow/state-schema';
import { MINUTE_MS } from '@train-times/core/time/instant';

/** How long a push service keeps an alert for a phone that is offline. After that it could mislead. */
export const ALERT_TTL_MS = 10 * MINUTE_MS;

/** A phone shows only the latest of the alerts that have the same collapse id. */
export const getCollapseId = (followId: string, topic: FollowAlert['topic']) => `${followId}:${topic}`;

export interface PushResult {
  /** `failed` is certainly undelivered. `unconfirmed` got no response, and may have been delivered. */
  readonly outcome: 'accepted' | 'deadToken' | 'failed' | 'unconfirmed';
  /** A status or error code that is safe to log. */
  readonly reason?: string;
}

/** One push service. Its methods never reject. */
export interface PushSender {
  getLockScreenToken(tokens: PushTokens): string | null;
  sendAlert(token: string, followId: string, alert: FollowAlert): Promise<PushResult>;
  /** An update that is not `isUrgent` may be deferred by the phone to save power. */
  sendState(token: string, followId: string, state: FollowState, isUrgent: boolean): Promise<PushResult>;
}

/** Null for a service that has no credentials. */
export type PushSenders = Readonly<Record<PushProvider, PushSender | null>>;

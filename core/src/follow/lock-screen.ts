import * as z from 'zod';
import { MINUTE_MS, type Instant } from '../time/instant.ts';
import { followState, type FollowState } from './state-schema.ts';

// The names and formats on which the server's pushes and the app must agree.

export const LIVE_ACTIVITY_NAME = 'FollowActivity';
export const ALERT_CHANNEL_ID = 'follow-alerts';

const ENDED_DISPLAY_MS = 10 * MINUTE_MS;
/** The lock screen is sent unchanged content this often, to postpone its stale date. */
export const HEARTBEAT_INTERVAL_MS = 3 * MINUTE_MS;
const STALE_AFTER_MS = 8 * MINUTE_MS;

/** When the phone acts without a further update: it removes a final state, and marks any other as not live. */
export function getDisplayDeadline({ hasEnded, endsAt, generatedAt }: FollowState): Instant {
  return hasEnded ? endsAt + ENDED_DISPLAY_MS : generatedAt + STALE_AFTER_MS;
}

/** The data of an FCM message that updates the ongoing notification. */
export const lockScreenMessage = z.object({ followId: z.string(), state: followState });
export type LockScreenMessage = z.infer<typeof lockScreenMessage>;

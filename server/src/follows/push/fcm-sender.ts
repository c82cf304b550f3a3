import type { PushTokens } from '@train-times/core/api/follow';
import type { FollowAlert } from '@train-times/core/follow/alerts';
import { ALERT_CHANNEL_ID, type LockScreenMessage } from '@train-times/core/follow/lock-screen';
import type { FollowState } from '@train-times/core/follow/state-schema';
import { HOUR_MS, SECOND_MS } from '@train-times/core/time/instant';
import { gaxios, type JWT } from 'google-auth-library';
import * as z from 'zod';
import { createGoogleAuthClient } from '../../credentials/google-auth-client.ts';
import type { FcmSettings } from '../settings.ts';
import { ALERT_TTL_MS, getCollapseId, type PushResult, type PushSender } from './push-sender.ts';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** A late state is harmless: it carries its data time, and the app marks it as not live. */
const STATE_TTL_MS = HOUR_MS;
const CONNECT_ERROR_CODES = new Set(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ENETUNREACH', 'EHOSTUNREACH']);

const errorDetail = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string() })).default([]),
});
const errorBody = z.object({ error: z.object({ details: z.array(errorDetail) }) });

const toDuration = (ms: number) => `${ms / SECOND_MS}s`;

/** A bare 400 or 404 can come from a wrong project id or a proxy, and says nothing about the token. */
function isDeadTokenDetail({ errorCode, fieldViolations }: z.infer<typeof errorDetail>): boolean {
  return errorCode === 'UNREGISTERED' || fieldViolations.some(({ field }) => field === 'message.token');
}

function classifyFailure(error: unknown): PushResult {
  if (!(error instanceof gaxios.GaxiosError)) return { outcome: 'unconfirmed' };
  if (!error.response) {
    const reason = String(error.code);
    return { outcome: CONNECT_ERROR_CODES.has(reason) ? 'failed' : 'unconfirmed', reason };
  }
  const details = errorBody.safeParse(error.response.data).data?.error.details ?? [];
  return { outcome: details.some(isDeadTokenDetail) ? 'deadToken' : 'failed', reason: `HTTP ${error.response.status}` };
}

/** Sends through the FCM HTTP v1 API. */
export class FcmSender implements PushSender {
  private readonly client: JWT;
  private readonly sendUrl: URL;

  constructor({ account, projectId, url }: FcmSettings, timeoutMs: number) {
    this.client = createGoogleAuthClient(account, { url, scope: SCOPE, timeoutMs });
    this.sendUrl = new URL(`/v1/projects/${encodeURIComponent(projectId)}/messages:send`, url);
  }

  getLockScreenToken({ deviceToken }: PushTokens): string | null {
    return deviceToken;
  }

  /** A notification message, which Android displays without starting the app. */
  sendAlert(token: string, followId: string, { topic, title, body }: FollowAlert): Promise<PushResult> {
    const tag = getCollapseId(followId, topic);
    return this.send({
      token,
      notification: { title, body },
      // expo-notifications parses `body` into the notification's `data`. While the app is in the foreground it also
      // displays the notification, and takes the tag from here.
      data: { body: JSON.stringify({ followId }), tag },
      android: {
        priority: 'HIGH',
        ttl: toDuration(ALERT_TTL_MS),
        notification: { channel_id: ALERT_CHANNEL_ID, tag, default_sound: true },
      },
    });
  }

  /** A data message, from which the app's background task redraws the ongoing notification. */
  sendState(token: string, followId: string, state: FollowState, isUrgent: boolean): Promise<PushResult> {
    return this.send({
      token,
      data: { body: JSON.stringify({ followId, state } satisfies LockScreenMessage) },
      android: { priority: isUrgent ? 'HIGH' : 'NORMAL', ttl: toDuration(STATE_TTL_MS), collapse_key: followId },
    });
  }

  private async send(message: object): Promise<PushResult> {
    try {
      await this.client.getAccessToken();
    } catch (error) {
      return { outcome: 'failed', reason: `token exchange: ${classifyFailure(error).reason ?? 'invalid response'}` };
    }
    try {
      await this.client.request({ url: this.sendUrl, method: 'POST', data: { message } });
      return { outcome: 'accepted' };
    } catch (error) {
      return classifyFailure(error);
    }
  }
}

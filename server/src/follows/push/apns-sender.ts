import apn from '@parse/node-apn';
import type { PushTokens } from '@train-times/core/api/follow';
import type { FollowAlert } from '@train-times/core/follow/alerts';
import { getDisplayDeadline, LIVE_ACTIVITY_NAME } from '@train-times/core/follow/lock-screen';
import type { FollowState } from '@train-times/core/follow/state-schema';
import { SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import type { ApnsSettings } from '../settings.ts';
import { ALERT_TTL_MS, getCollapseId, type PushResult, type PushSender } from './push-sender.ts';

const HTTPS_PORT = 443;
const IMMEDIATE_PRIORITY = 10;
/** Updates at this priority do not count against a Live Activity's hourly budget. */
const POWER_SAVING_PRIORITY = 5;
const DEAD_TOKEN_REASONS = new Set(['BadDeviceToken', 'Unregistered', 'ExpiredToken']);

const toUnixSeconds = (instant: Instant) => Math.floor(instant / SECOND_MS);

function classifyFailure({ status, response, error }: apn.ResponseFailure): PushResult {
  if (typeof status === 'number') {
    const reason = response?.reason ?? `HTTP ${status}`;
    return { outcome: DEAD_TOKEN_REASONS.has(reason) ? 'deadToken' : 'failed', reason };
  }
  // The client wraps network errors in a VError. Node cancels a stream whose connection never opened.
  const code = (error as { cause?: () => NodeJS.ErrnoException | undefined } | undefined)?.cause?.()?.code;
  return { outcome: code === 'ERR_HTTP2_STREAM_CANCEL' ? 'failed' : 'unconfirmed', reason: error?.message };
}

export class ApnsSender implements PushSender {
  private readonly providerOptions: apn.ProviderOptions;
  private readonly bundleId: string;
  private readonly clock: Clock;
  private provider: apn.Provider;

  constructor({ token, bundleId, url, caCertificate }: ApnsSettings, timeoutMs: number, clock: Clock) {
    const { hostname, port } = new URL(url);
    this.providerOptions = {
      token,
      address: hostname,
      port: Number(port || HTTPS_PORT),
      requestTimeout: timeoutMs,
      // The next check retries instead, with current data.
      connectionRetryLimit: 0,
      ...(caCertificate && { ca: [caCertificate] }),
    };
    this.provider = new apn.Provider(this.providerOptions);
    this.bundleId = bundleId;
    this.clock = clock;
  }

  getLockScreenToken({ activityToken }: PushTokens): string | null {
    return activityToken;
  }

  sendAlert(token: string, followId: string, { topic, title, body }: FollowAlert): Promise<PushResult> {
    return this.send(token, {
      topic: this.bundleId,
      pushType: 'alert',
      priority: IMMEDIATE_PRIORITY,
      collapseId: getCollapseId(followId, topic),
      expiry: toUnixSeconds(this.clock.now() + ALERT_TTL_MS),
      aps: { alert: { title, body }, sound: 'default', 'thread-id': followId, 'interruption-level': 'time-sensitive' },
      // expo-notifications exposes `body` as the notification's `data`.
      payload: { body: { followId } },
    });
  }

  sendState(token: string, _followId: string, state: FollowState, isUrgent: boolean): Promise<PushResult> {
    const deadline = toUnixSeconds(getDisplayDeadline(state));
    return this.send(token, {
      topic: `${this.bundleId}.push-type.liveactivity`,
      pushType: 'liveactivity',
      priority: isUrgent ? IMMEDIATE_PRIORITY : POWER_SAVING_PRIORITY,
      aps: {
        timestamp: toUnixSeconds(this.clock.now()),
        // This is the `ContentState` of expo-widgets' `LiveActivityAttributes`.
        'content-state': { name: LIVE_ACTIVITY_NAME, props: JSON.stringify(state) },
        ...(state.hasEnded
          ? { event: 'end', 'dismissal-date': deadline }
          : { event: 'update', 'stale-date': deadline }),
      },
    });
  }

  close(): Promise<void> {
    return this.provider.shutdown();
  }

  private async send(token: string, fields: Partial<apn.Notification>): Promise<PushResult> {
    const { provider } = this;
    const { failed } = await provider.send(new apn.Notification(fields), token);
    if (!failed[0]) return { outcome: 'accepted' };
    const result = classifyFailure(failed[0]);
    if (result.outcome === 'unconfirmed' && provider === this.provider) this.replaceProvider();
    return result;
  }

  /** The library keeps a connection that has stopped responding, on which every retry would also time out. */
  private replaceProvider(): void {
    // Shutdown lets the requests in flight finish.
    void this.provider.shutdown();
    this.provider = new apn.Provider(this.providerOptions);
  }
}

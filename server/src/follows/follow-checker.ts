import { getDueAlerts } from '@train-times/core/follow/alerts';
import { getDisplayDeadline, HEARTBEAT_INTERVAL_MS } from '@train-times/core/follow/lock-screen';
import { updateFollowState } from '@train-times/core/follow/state';
import type { FollowState } from '@train-times/core/follow/state-schema';
import type { Clock } from '@train-times/core/time/instant';
import { isDeepStrictEqual } from 'node:util';
import type { Logger } from 'pino';
import { nullIfUnavailable } from '../feeds/feed-unavailable.ts';
import { getNextCheckAt } from './check-schedule.ts';
import type { FollowRepository, LeasedFollow } from './follow-repository.ts';
import type { PushResult, PushSender, PushSenders } from './push/push-sender.ts';
import { readService, type RailParts } from './read-service.ts';

export interface FollowParts extends RailParts {
  readonly repository: FollowRepository;
  readonly senders: PushSenders;
  readonly clock: Clock;
  readonly log: Logger;
}

/** Compares two states, apart from the fields that advance with every check. */
function hasSameContent(published: FollowState, state: FollowState): boolean {
  const { generatedAt, updatedTime, endsAt } = state;
  return isDeepStrictEqual({ ...published, generatedAt, updatedTime, endsAt }, state);
}

/** Brings one leased follow up to date, and sends the pushes that are due. */
export class FollowChecker {
  private readonly parts: FollowParts;
  private readonly follow: LeasedFollow;
  private readonly sender: PushSender;

  constructor(parts: FollowParts, follow: LeasedFollow) {
    this.parts = parts;
    this.follow = follow;
    this.sender = parts.senders[follow.tokens.provider]!;
  }

  async check(): Promise<void> {
    const { follow, parts } = this;
    const { repository, rail, clock } = parts;
    const service = await readService(parts, follow.serviceId, clock).catch(nullIfUnavailable);
    const state = updateFollowState(follow.state, service, follow.stop, clock.now());

    await this.sendAlerts(state);
    if (!(await repository.saveLeased(follow, { state }))) return;
    const isPublished = await this.publishState(state);

    const isFinished = state.hasEnded && (isPublished || clock.now() >= getDisplayDeadline(state));
    if (isFinished) await repository.deleteFollow(follow);
    else await repository.releaseLease(follow, getNextCheckAt(state, clock.now(), rail.hasWholeRailway()));
  }

  /**
   * Delivery is at most once. An alert is recorded before it is sent, so no crash or second server repeats it. The
   * record is undone only if the alert certainly was not delivered.
   */
  private async sendAlerts(state: FollowState): Promise<void> {
    const { follow, sender } = this;
    const { repository } = this.parts;
    const { deviceToken } = follow.tokens;
    let history = follow.alertHistory;

    for (const alert of getDueAlerts(state, history)) {
      const previousHistory = history;
      history = { ...history, ...alert.historyUpdate };
      if (!(await repository.saveLeased(follow, { alertHistory: history }))) return;
      if (!deviceToken) continue;

      const result = await sender.sendAlert(deviceToken, follow.id, alert);
      await this.handleResult(result, deviceToken);
      if (result.outcome === 'failed') {
        await repository.saveLeased(follow, { alertHistory: previousHistory });
        return;
      }
    }
  }

  /** Sends `state` to the lock screen if it has changed or a heartbeat is due. Returns false if a retry is needed. */
  private async publishState(state: FollowState): Promise<boolean> {
    const { follow, sender } = this;
    const { publishedState } = follow;
    const token = sender.getLockScreenToken(follow.tokens);
    if (!token) return true;
    const isUnchanged = publishedState !== null && hasSameContent(publishedState, state);
    if (isUnchanged && state.generatedAt - publishedState.generatedAt < HEARTBEAT_INTERVAL_MS) return true;

    const result = await sender.sendState(token, follow.id, state, !isUnchanged);
    await this.handleResult(result, token);
    if (result.outcome !== 'accepted') return result.outcome === 'deadToken';
    await this.parts.repository.saveLeased(follow, { publishedState: state });
    return true;
  }

  private async handleResult({ outcome, reason }: PushResult, token: string): Promise<void> {
    const { repository, log } = this.parts;
    const { provider } = this.follow.tokens;
    if (outcome !== 'accepted') log.warn({ provider, outcome, reason }, 'A push was not accepted');
    if (outcome === 'deadToken') await repository.deleteToken(token);
  }
}

import type { ServiceDetail } from '@train-times/core/api/service';
import { getDueAlerts, type FollowAlert } from '@train-times/core/follow/alerts';
import { getDisplayDeadline, HEARTBEAT_INTERVAL_MS } from '@train-times/core/follow/lock-screen';
import { updateFollowState } from '@train-times/core/follow/state';
import type { FollowState } from '@train-times/core/follow/state-schema';
import type { Clock } from '@train-times/core/time/instant';
import { isDeepStrictEqual } from 'node:util';
import type { Logger } from 'pino';
import type { LiveData } from '../live-data/live-data.ts';
import { getNextCheckAt } from './check-schedule.ts';
import type { FollowRepository, LeasedFollow, LeaseRelease } from './follow-repository.ts';
import type { PushResult, PushSender, PushSenders } from './push/push-sender.ts';

/** A repeat replaces the notification but can sound again, so the repeats of what may have been delivered are bounded. */
export const MAX_UNCONFIRMED_SENDS = 2;

export interface FollowParts {
  readonly liveData: LiveData;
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

  /** Returns what the caller must pass to `releaseLeases`, or null if the follow has finished and been deleted. */
  async check(service: ServiceDetail | null, hasWholeRailway: boolean): Promise<LeaseRelease | null> {
    const { follow } = this;
    const { repository, clock } = this.parts;
    const state = updateFollowState(follow.state, service, follow.stop, clock.now());

    await this.sendAlerts(state);
    const publication = await this.publishState(state);

    if (state.hasEnded && (publication !== 'pending' || clock.now() >= getDisplayDeadline(state))) {
      await repository.deleteFollow(follow);
      return null;
    }
    const nextCheckAt = getNextCheckAt(state, clock.now(), hasWholeRailway);
    return { follow, state, isPublished: publication === 'accepted', nextCheckAt };
  }

  /**
   * Delivery is at least once: an alert is recorded after it is sent, so a failure or a crash leaves it due. A repeat has
   * the same collapse id, and so replaces the first on the phone.
   */
  private async sendAlerts(state: FollowState): Promise<void> {
    const { follow } = this;
    const { repository } = this.parts;
    let { alertHistory, unconfirmedAlertCount } = follow;

    for (const alert of getDueAlerts(state, alertHistory)) {
      if (!(await repository.isLeaseHeld(follow))) return;
      const outcome = await this.sendAlert(alert);
      if (outcome === 'failed') return;
      if (outcome === 'unconfirmed' && unconfirmedAlertCount + 1 < MAX_UNCONFIRMED_SENDS) {
        await repository.saveAlertProgress(follow, { alertHistory, unconfirmedAlertCount: unconfirmedAlertCount + 1 });
        return;
      }
      alertHistory = { ...alertHistory, ...alert.historyUpdate };
      unconfirmedAlertCount = 0;
      await repository.saveAlertProgress(follow, { alertHistory, unconfirmedAlertCount });
    }
  }

  /** Returns null if the follow has no device token. */
  private async sendAlert(alert: FollowAlert): Promise<PushResult['outcome'] | null> {
    const { id, tokens } = this.follow;
    if (!tokens.deviceToken) return null;
    const result = await this.sender.sendAlert(tokens.deviceToken, id, alert);
    await this.handleResult(result, tokens.deviceToken);
    return result.outcome;
  }

  /** Sends `state` to the lock screen if it has changed or a heartbeat is due. "pending" needs another check. */
  private async publishState(state: FollowState): Promise<'accepted' | 'unnecessary' | 'pending'> {
    const { follow, sender } = this;
    const { publishedState } = follow;
    const token = sender.getLockScreenToken(follow.tokens);
    if (!token) return 'unnecessary';
    const isUnchanged = publishedState !== null && hasSameContent(publishedState, state);
    if (isUnchanged && state.generatedAt - publishedState.generatedAt < HEARTBEAT_INTERVAL_MS) return 'unnecessary';
    if (!(await this.parts.repository.isLeaseHeld(follow))) return 'pending';

    const result = await sender.sendState(token, follow.id, state, !isUnchanged);
    await this.handleResult(result, token);
    if (result.outcome === 'accepted') return 'accepted';
    return result.outcome === 'deadToken' ? 'unnecessary' : 'pending';
  }

  private async handleResult({ outcome, reason }: PushResult, token: string): Promise<void> {
    const { repository, log } = this.parts;
    const { provider } = this.follow.tokens;
    if (outcome !== 'accepted') log.warn({ provider, outcome, reason }, 'A push was not accepted');
    if (outcome === 'deadToken') await repository.deleteToken(token);
  }
}

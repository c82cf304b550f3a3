import type { StopRef } from '../api/follow.ts';
import type { ServiceDetail } from '../api/service.ts';
import { MINUTE_MS, type Instant } from '../time/instant.ts';
import { railClock } from '../time/rail-time.ts';
import { createFollowContent } from './content.ts';
import { getProgress, type Progress } from './progress.ts';
import type { FollowState } from './state-schema.ts';
import { findOnwardStop, type OnwardStop } from './stops.ts';

const MAX_LIVE_AGE_MS = 2 * MINUTE_MS;
/** How long a follow waits for a reinstatement after a cancellation, or for live data after the train was due. */
const GRACE_PERIOD_MS = 30 * MINUTE_MS;

function getEndsAt({ phase, boarding, alighting }: Progress, generatedAt: Instant, previous: FollowState | null) {
  if (phase === 'arrived') return Math.min(alighting.likelyAt ?? generatedAt, generatedAt);
  if (phase === 'cancelled' || phase === 'stopCancelled') {
    if (previous?.phase === phase) return previous.endsAt;
    const noticedAt = Math.min(generatedAt, previous?.endsAt ?? generatedAt);
    return Math.max(boarding.scheduledAt, noticedAt) + GRACE_PERIOD_MS;
  }
  return Math.max(alighting.likelyAt ?? alighting.scheduledAt, generatedAt) + GRACE_PERIOD_MS;
}

/** Marks `state` as not live. A good status loses its colour, and a warning keeps it. */
export function markNotLive(state: FollowState): FollowState {
  const { row } = state;
  return { ...state, isLive: false, row: row.tone === 'good' ? { ...row, tone: 'muted' } : row };
}

/** Marks `state` as not live if its data is too old at `now`. A final state does not age. */
export function ageFollowState(state: FollowState, now: Instant): FollowState {
  return !state.hasEnded && now - state.generatedAt > MAX_LIVE_AGE_MS ? markNotLive(state) : state;
}

function endIfDue(state: FollowState, now: Instant): FollowState {
  const { phase, endsAt } = state;
  if (phase === 'arrived') return { ...state, hasEnded: true };
  if (now < endsAt) return state;
  if (phase === 'cancelled' || phase === 'stopCancelled') return { ...state, hasEnded: true };
  return { ...markNotLive(state), phase: 'expired', headline: 'No longer live', hasEnded: true };
}

/** Computes the ready-to-draw state of a follow. `previous` is null for a new follow. */
export function getFollowState(
  service: ServiceDetail,
  stop: OnwardStop,
  previous: FollowState | null,
  now: Instant,
): FollowState {
  const generatedAt = Date.parse(service.generatedAt);
  const progress = getProgress(service, stop);
  const state: FollowState = {
    ...createFollowContent(service, stop, progress, previous),
    isLive: true,
    generatedAt,
    updatedTime: railClock(generatedAt),
    endsAt: getEndsAt(progress, generatedAt, previous),
    hasEnded: false,
  };
  return endIfDue(service.isLive && !service.stale ? ageFollowState(state, now) : markNotLive(state), now);
}

/**
 * Applies the latest `service` to a follow. If it is null, older than `previous`, or silent about the stop, the previous
 * content is kept. A missing stop is not a cancellation: feeds list cancelled calls.
 */
export function updateFollowState(
  previous: FollowState,
  service: ServiceDetail | null,
  stopRef: StopRef,
  now: Instant,
): FollowState {
  if (previous.hasEnded) return previous;
  const stop = service && findOnwardStop(service, stopRef);
  if (!stop) return endIfDue(markNotLive(previous), now);
  if (Date.parse(service.generatedAt) < previous.generatedAt) return endIfDue(ageFollowState(previous, now), now);
  return getFollowState(service, stop, previous, now);
}

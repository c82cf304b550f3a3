import type { TrainMarker } from '@train-times/core/api/positions';
import { getTrainStatus } from '@train-times/core/railway/train-status';
import type { Instant } from '@train-times/core/time/instant';

/** The colour and the words for a placed train, which can turn stale between two answers. */
export function positionStatus({ status, lateMinutes, isDelayUnknown, stale, staleAt }: TrainMarker, now: Instant) {
  const isStale = stale || (staleAt !== undefined && now >= Date.parse(staleAt));
  return getTrainStatus({ lateMinutes, isDelayUnknown, isStale, isCancelled: status === 'cancelled' });
}

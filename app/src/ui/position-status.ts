import type { TrainMarker } from '@train-times/core/api/positions';
import type { Instant } from '@train-times/core/time/instant';
import { trainStatus } from './train-status';

/** The colour and the words for a placed train, which can turn stale between two answers. */
export function positionStatus({ status, lateMinutes, isDelayUnknown, stale, staleAt }: TrainMarker, now: Instant) {
  const isStale = stale || (staleAt !== undefined && now >= Date.parse(staleAt));
  return trainStatus({ lateMinutes, isDelayUnknown, isStale, isCancelled: status === 'cancelled' });
}

import { minutesLate } from '@train-times/core/railway/lateness';
import type { Call, Timing, TimingPoint } from '@train-times/core/railway/run';

const isLate = (timing: Timing | null) => timing !== null && (timing.isDelayUnknown || (minutesLate(timing) ?? 0) > 0);

/** A train that now ends at this station still calls here, but its departure is cancelled all the same. */
export function isCancelledFrom({ run: { points }, index }: Call): boolean {
  if (points[index]!.isCancelled) return true;
  const lastBooked = points.findLastIndex(({ kind }) => kind === 'call');
  const lastServed = points.findLastIndex(({ kind, isCancelled }) => kind === 'call' && !isCancelled);
  return lastServed === index && lastBooked > index;
}

/**
 * The reason for whatever is wrong from this call onwards. Darwin leaves a reason on a train that has made up its time,
 * or was cancelled only on an earlier stretch, and that would alarm for nothing.
 */
export function reasonFor({ run, index }: Call): string | null {
  if (!run.cancelReason && !run.delayReason) return null;
  const calls = run.points.slice(index).filter(({ kind }) => kind === 'call');
  if (calls[0]?.isCancelled) return run.cancelReason;
  const parts = [...calls, ...run.portions.filter(({ atIndex }) => atIndex >= index)];
  if (run.cancelReason && parts.some(({ isCancelled }) => isCancelled)) return run.cancelReason;
  return calls.some(({ arrival, departure }) => isLate(arrival) || isLate(departure)) ? run.delayReason : null;
}

/** The last booked call, if the train is no longer announced as going there. */
export function abandonedDestination({ run, destinations }: Call): TimingPoint | null {
  const last = run.points.findLast(({ kind }) => kind === 'call');
  return last?.isCancelled && !destinations.some(({ id }) => id === last.crs) ? last : null;
}

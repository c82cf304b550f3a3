import { knownAt, leaving, pointOf } from '@train-times/core/railway/timings';
import { MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import type { Sighting } from './sightings.ts';

export const APPROACHING_MS = 30 * MINUTE_MS;
export const JUST_GONE_MS = 10 * MINUTE_MS;
/** A quiet station shows its next few trains however far off they are. */
const LEAST_APPROACHING = 4;
// Each train costs a call at every refresh.
const MOST_APPROACHING = 30;
const MOST_GONE = 15;

/** With no time to go by, a train had not left when it was last seen. */
export const leavesAt = ({ call, bookedAt, seenAt }: Sighting): Instant =>
  knownAt(leaving(pointOf(call))) ?? Math.max(bookedAt, seenAt);

const isTrain = ({ call }: Sighting) => call.run.vehicle === 'train';
const soonestFirst = (a: Sighting, b: Sighting) => leavesAt(a) - leavesAt(b);

/** The trains that could be near a station, each once: from its board, and from those that were on it lately. */
export function nearbyTrains(listed: readonly Sighting[], seenLately: readonly Sighting[], now: Instant): Sighting[] {
  const approaching = listed
    .filter(isTrain)
    .sort(soonestFirst)
    .filter((row, place) => place < LEAST_APPROACHING || leavesAt(row) <= now + APPROACHING_MS)
    .slice(0, MOST_APPROACHING);

  const listedIds = new Set(listed.map(({ call }) => call.serviceId));
  const gone = seenLately
    .filter((row) => isTrain(row) && !listedIds.has(row.call.serviceId) && !pointOf(row.call).isCancelled)
    .filter((row) => row.bookedAt <= now + MINUTE_MS && leavesAt(row) >= now - JUST_GONE_MS)
    .sort(soonestFirst)
    .slice(-MOST_GONE);

  const trains = [...gone, ...approaching];
  return trains.filter((row) => row === trains.find(({ call }) => call.run.key === row.call.run.key));
}

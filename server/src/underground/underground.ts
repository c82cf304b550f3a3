import type { RichText } from '@train-times/core/api/common';
import { FeedUnavailable, nullIfUnavailable } from '../feeds/feed-unavailable.ts';
import type { TflArrivals } from '../feeds/tfl/arrivals.ts';
import type { TflStationNotices } from '../feeds/tfl/station-notices.ts';
import type { Sourced } from '../railway/source.ts';
import type { StopBoard } from './board.ts';
import type { TrainRef } from './train-id.ts';
import { tripOf, type Trip } from './trip.ts';

/** Arrival times are an extra, and a board waits no longer than this for them. */
const EXTRA_WAIT_MS = 3000;

/** `toIds` are the destination filter's stops. */
export async function readBoard(
  arrivals: TflArrivals,
  stopId: string,
  toIds: readonly string[] | null,
): Promise<Sourced<StopBoard>> {
  const [here, ...there] = await Promise.all([
    arrivals.atStop(stopId),
    ...(toIds ?? []).map((id) => arrivals.atStop(id, AbortSignal.timeout(EXTRA_WAIT_MS)).catch(nullIfUnavailable)),
  ]);
  const current = there.flatMap((answer) => (answer && (here.stale || !answer.stale) ? answer.value : []));
  return {
    ...here,
    value: { trains: here.value, to: toIds && { stopIds: toIds, arrivals: current }, isOld: here.stale },
  };
}

/** Adds the notices of the station `stopId` to its `board`. */
export async function addNotices(
  board: Sourced<StopBoard>,
  stationNotices: TflStationNotices,
  stopId: string,
): Promise<Sourced<StopBoard & { messages: RichText[] }>> {
  return { ...board, value: { ...board.value, messages: await stationNotices.getMessages(stopId) } };
}

/**
 * The line's predictions give a train's times at every stop. Its own stop's are asked for too: they are fetched at
 * another moment, and a train that is on a board must open even if the line's are older or cannot be had.
 */
export async function readTrip(arrivals: TflArrivals, ref: TrainRef): Promise<Sourced<Trip> | null> {
  const asked = [...(ref.number === null ? [] : [arrivals.onLine(ref.lineId)]), arrivals.atStop(ref.stopId)];
  const answers = await Promise.all(asked.map((answer) => answer.catch(nullIfUnavailable)));
  const trips = answers.flatMap((answer) => {
    const value = answer && tripOf(ref, answer.value);
    return value ? { ...answer, value } : [];
  });
  const trip = trips.find(({ stale }) => !stale) ?? trips[0] ?? null;
  // Only a fresh answer, and the widest one, can show that a train has finished.
  if (!trip && answers[0]?.stale !== false) throw new FeedUnavailable('there is no recent word of Underground trains');
  return trip;
}

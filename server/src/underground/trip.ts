import type { Prediction } from './prediction.ts';
import { findAtStop, isBoundAsNamed, type TrainRef } from './train-id.ts';
import { endsHere, prefer, waysOf, type Way } from './ways.ts';

/** What is left of one train's journey. It always holds the stop that the train's id names. */
export interface Trip {
  /** The train as it is, or was, shown at that stop. */
  readonly train: Prediction;
  readonly calls: readonly { readonly stopId: string; readonly prediction: Prediction | undefined }[];
  readonly boardIndex: number;
}

/** As far as the ways agree. */
function sharedStops([first = [], ...others]: readonly Way[]): Way {
  const fork = first.findIndex((id, index) => others.some((way) => way[index] !== id));
  return fork < 0 ? first : first.slice(0, fork);
}

/** The stops from `start`, on the branch that its predictions point to, for as far as the train is known to go. */
function stopsFrom(start: Prediction, predictions: readonly Prediction[], boardStopId: string): Way {
  if (endsHere(start)) return [start.stopId];
  const { ways, isBound } = waysOf(start);
  const predicted = predictions.map(({ stopId }) => stopId);
  // A train with no destination is predicted down every branch, so only its next stops are a clue.
  const clues = [boardStopId, ...(isBound ? predicted : predicted.slice(0, 2))];
  const stopIds = sharedStops(clues.reduce((left, id) => prefer(left, (way) => way.includes(id)), ways));
  return isBound ? stopIds : stopIds.slice(0, stopIds.findLastIndex((id) => predicted.includes(id)) + 1);
}

/** The one train's predictions, soonest first. A train with no number has only the one at its board's stop. */
function predictionsOf(ref: TrainRef, here: Prediction | null, all: readonly Prediction[]): readonly Prediction[] {
  const alone = here ? [here] : [];
  if (ref.number === null) return alone;
  const own = all.filter(
    (other) =>
      other.line.id === ref.lineId &&
      other.number === ref.number &&
      (here ? other.destination?.id === here.destination?.id : isBoundAsNamed(other, ref)),
  );
  // Two trains can carry one number, and then nothing tells their times apart.
  const visits = new Set(own.map((call) => `${call.stopId} ${endsHere(call)}`));
  return visits.size === own.length ? own : alone;
}

/** Picks a train out of the predictions for its line or its stop. Null if it is no longer among them. */
export function tripOf(ref: TrainRef, all: readonly Prediction[]): Trip | null {
  const here = findAtStop(all, ref);
  const predictions = predictionsOf(ref, here, all);
  const [next] = predictions;
  if (!next) return null;

  const train = here ?? { ...next, stopId: ref.stopId, platform: null };
  const stopIds = stopsFrom(here ? next : train, predictions, ref.stopId);
  const routed = stopIds.map((stopId, index) => ({
    stopId,
    prediction: predictions.find(
      // The Circle is at Edgware Road twice, and ends there the second time.
      (call) =>
        call.stopId === stopId &&
        (call.destination?.id !== stopId || endsHere(call) !== stopIds.includes(stopId, index + 1)),
    ),
  }));
  // A train of that number that is not beyond the stop is on a later journey.
  if (!here) return stopIds.includes(next.stopId) ? { train, calls: routed, boardIndex: 0 } : null;

  const isOnRoute = routed.some(({ prediction }) => prediction === here);
  const calls = isOnRoute ? routed : predictions.map((prediction) => ({ stopId: prediction.stopId, prediction }));
  return { train, calls, boardIndex: calls.findIndex(({ prediction }) => prediction === here) };
}

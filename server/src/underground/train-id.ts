import { MINUTE_MS, SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { undergroundLines } from '@train-times/data/underground-lines';
import type { Prediction } from './prediction.ts';

/** Names a train on one stop's board: by its number, or if it has none, by when it was then expected. */
export interface TrainRef {
  readonly stopId: string;
  readonly lineId: string;
  readonly number: string | null;
  readonly expectedAt: Instant | null;
  readonly destinationCode: string;
  /** From 1, among trains that are alike in all of that. */
  readonly ordinal: number;
}

/** How far the time of a train with no number may move before it is more likely to be another train's. */
const MOST_DRIFT_MS = 1.5 * MINUTE_MS;
const ID = /^(940G[A-Z0-9]+)-([a-z-]+)-(?:at(\d{1,12})|(\w+))-([A-Z0-9]{3})(?:-([2-9]|[1-9]\d))?$/;

const destinationCodeOf = ({ destination }: Prediction) => destination?.id.slice(-3) || 'ZZZ';

export const isBoundAsNamed = (train: Prediction, ref: TrainRef) => destinationCodeOf(train) === ref.destinationCode;

/** An id for each train on a board, such as `940GZZLUOXC-victoria-203-BXN`. */
export function trainIds(board: readonly Prediction[]): string[] {
  const counts = new Map<string, number>();
  return board.map((train) => {
    const which = train.number ?? `at${Math.round(train.expectedAt / SECOND_MS)}`;
    const id = [train.stopId, train.line.id, which, destinationCodeOf(train)].join('-');
    const ordinal = (counts.get(id) ?? 0) + 1;
    counts.set(id, ordinal);
    return ordinal === 1 ? id : `${id}-${ordinal}`;
  });
}

export function parseTrainId(id: string): TrainRef | null {
  const [, stopId, lineId = '', seconds, number = null, destinationCode = '', ordinal = 1] = ID.exec(id) ?? [];
  if (!stopId || !undergroundLines.some((line) => line.id === lineId)) return null;
  const expectedAt = seconds ? Number(seconds) * SECOND_MS : null;
  return { stopId, lineId, number, expectedAt, destinationCode, ordinal: Number(ordinal) };
}

/** The train's prediction for the stop that its id names, while it is still due there. */
export function findAtStop(predictions: readonly Prediction[], ref: TrainRef): Prediction | null {
  const { expectedAt, ordinal } = ref;
  const alike = predictions.filter(
    ({ stopId, line, number }) => stopId === ref.stopId && line.id === ref.lineId && number === ref.number,
  );
  const bound = alike.filter((train) => isBoundAsNamed(train, ref));
  // A train with a number is the same train when its destination changes.
  if (expectedAt === null) return bound[ordinal - 1] ?? bound[0] ?? alike[0] ?? null;
  const driftMs = (train: Prediction) => Math.abs(train.expectedAt - expectedAt);
  const near = bound.filter((train) => driftMs(train) <= MOST_DRIFT_MS).sort((a, b) => driftMs(a) - driftMs(b));
  return near[ordinal - 1] ?? null;
}

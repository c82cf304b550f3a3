import { distanceBetween, heldWithin, type Box, type Point } from './plane.ts';

/** Half of a 44-point target. */
const REACH_POINTS = 22;
/** Markers this close cannot be told apart by aim. */
const PILE_POINTS = 6;

export interface Target<Subject> {
  readonly subject: Subject;
  /** Where it is on the screen. A marker's box has no size. */
  readonly box: Box;
}

/** What a tap was aimed at: the nearest target within reach, and any piled up with it, in the order given. */
export function hitTest<Subject>(tap: Point, targets: readonly Target<Subject>[]): Subject[] {
  const reached = targets
    .map(({ subject, box }) => ({ subject, distance: distanceBetween(tap, heldWithin(box, tap)) }))
    .filter(({ distance }) => distance <= REACH_POINTS);
  const nearest = Math.min(...reached.map(({ distance }) => distance));
  return reached.filter(({ distance }) => distance <= nearest + PILE_POINTS).map(({ subject }) => subject);
}

import type { Instant } from '../time/instant.ts';

const PLACE_TOLERANCE_METRES = 3;
const BOUND_TOLERANCE_METRES = 50;

/** Where a train probably is along its course, and the stretch that it is on four times in five. */
export interface Keyframe {
  readonly at: Instant;
  readonly metres: number;
  readonly fromMetres: number;
  readonly toMetres: number;
}

/** How badly a straight line between two keyframes misses one between them. Up to 1 is tolerable. */
function misfit(first: Keyframe, frame: Keyframe, last: Keyframe): number {
  const share = (frame.at - first.at) / (last.at - first.at);
  const miss = (start: number, value: number, end: number) => Math.abs(start + (end - start) * share - value);
  return Math.max(
    miss(first.metres, frame.metres, last.metres) / PLACE_TOLERANCE_METRES,
    miss(first.fromMetres, frame.fromMetres, last.fromMetres) / BOUND_TOLERANCE_METRES,
    miss(first.toMetres, frame.toMetres, last.toMetres) / BOUND_TOLERANCE_METRES,
  );
}

/** Drops the keyframes that their neighbours imply, by Douglas and Peucker's method. */
export function thin(frames: readonly Keyframe[]): Keyframe[] {
  const kept = [frames[0]!];
  const keepUpTo = (first: number, last: number): void => {
    let split = first;
    let worst = 1;
    for (let i = first + 1; i < last; i++) {
      const error = misfit(frames[first]!, frames[i]!, frames[last]!);
      if (error > worst) [split, worst] = [i, error];
    }
    if (split === first) {
      kept.push(frames[last]!);
    } else {
      keepUpTo(first, split);
      keepUpTo(split, last);
    }
  };
  keepUpTo(0, frames.length - 1);
  return kept;
}

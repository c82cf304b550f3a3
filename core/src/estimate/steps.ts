import type { Timing } from '../railway/run.ts';
import { likelyAt } from '../railway/timings.ts';
import type { Instant } from '../time/instant.ts';
import type { Course } from './course.ts';

/** One thing that a train does, at a distance along its course. */
export interface Step {
  readonly kind: 'arrival' | 'departure' | 'pass';
  readonly timing: Timing;
  /** Into the course's points. */
  readonly pointIndex: number;
  readonly metres: number;
}

export interface Train {
  readonly course: Course;
  readonly steps: readonly Step[];
  readonly topSpeedMph: number;
}

/** The step from which an estimate is reckoned: normally the last to have been reported. */
export interface Anchor {
  readonly index: number;
  readonly at: Instant;
}

export function stepsOf(course: Course): Step[] {
  const steps: Step[] = [];
  course.points.forEach(({ kind, arrival, departure }, pointIndex) => {
    const metres = course.metres[pointIndex]!;
    if (arrival) steps.push({ kind: 'arrival', timing: arrival, pointIndex, metres });
    if (departure) steps.push({ kind: kind === 'pass' ? 'pass' : 'departure', timing: departure, pointIndex, metres });
  });
  return steps;
}

export const hasHappened = ({ actual, isUnreported }: Timing): boolean => actual !== null || isUnreported;

/** The last report; failing that, the last step that the feed takes to have happened; failing that, the start. */
export function anchorOf(steps: readonly Step[]): Anchor {
  const reported = steps.findLastIndex(({ timing }) => timing.actual !== null);
  const presumed = steps.findLastIndex(({ timing }) => timing.isUnreported);
  const index = reported >= 0 ? reported : Math.max(0, presumed);
  return { index, at: likelyAt(steps[index]!.timing) };
}

import type { Motion } from '../motion/motion.ts';
import type { Run, Timing, TimingPoint } from '../railway/run.ts';
import { MINUTE_MS, type Instant } from '../time/instant.ts';
import { coursesOf, isVisited, trackBetween, workingAt, type Course, type Geography } from './course.ts';
import { impliedTopSpeedMph } from './driving.ts';
import type { Keyframe } from './keyframes.ts';
import { reckon } from './reckoning.ts';
import { stepsOf, type Anchor, type Step } from './steps.ts';
import { isReported, knownAt, leaving, reaching } from '../railway/timings.ts';

const STALE_AFTER_MS = 15 * MINUTE_MS;
const SHOWN_BEFORE_START_MS = 10 * MINUTE_MS;
const SHOWN_AFTER_END_MS = 5 * MINUTE_MS;

/** As much of a run as bears on where it is. */
export interface RunFacts extends Pick<Run, 'vehicle' | 'points'> {
  readonly formation: { readonly maxSpeedMph: number | null } | null;
}

/** Where a train is at any instant, for as long as there is no more news of it. */
export interface Estimate {
  readonly motion: Motion;
  /** Outside these instants it is left off the map. */
  readonly shownFrom: Instant;
  readonly shownUntil: Instant;
  /** From this instant it is stale, and the motion keeps it at its last report. */
  readonly staleAt: Instant;
}

const bestTime = (timing: Timing) => knownAt(timing) ?? workingAt(timing);
const hasHappened = ({ actual, isUnreported }: Timing) => actual !== null || isUnreported;

/** Null for a bus, a ferry, a train cancelled throughout, and one whose way over the track is not known. */
export function estimateRun(run: RunFacts, geography: Geography): Estimate | null {
  const visited = run.points.filter(isVisited);
  const lastSeen =
    visited.findLast(isReported) ?? visited.findLast((point) => reaching(point).isUnreported) ?? visited[0];
  const course = lastSeen && coursesOf(run, geography).find((candidate) => spans(candidate, lastSeen, visited));
  if (!course) return null;

  const steps = stepsOf(course);
  const anchor = anchorOf(steps);
  const { timing, pointIndex, metres } = steps[anchor.index]!;
  const freshUntil = anchor.at + STALE_AFTER_MS;
  const topSpeedMph = run.formation?.maxSpeedMph ?? impliedTopSpeedMph(course);
  const frames = reckon({ course, steps, topSpeedMph }, anchor, freshUntil);
  const staleAt = freshUntil + 1;
  const last = { ...frames.at(-1)!, at: staleAt };

  // Without a report on the track there is nowhere to keep a stale train.
  const canTurnStale = timing.actual !== null && course.points[pointIndex] === lastSeen;
  return {
    motion: motionAlong(course, [...frames, last, { ...last, metres, fromMetres: metres }]),
    shownFrom: hasHappened(timing) ? -Infinity : anchor.at - SHOWN_BEFORE_START_MS,
    shownUntil: Math.min(canTurnStale ? Infinity : freshUntil, endOf(course, visited)),
    staleAt: canTurnStale ? staleAt : Infinity,
  };
}

export const isShownAt = ({ shownFrom, shownUntil }: Estimate, now: Instant): boolean =>
  shownFrom <= now && now <= shownUntil;

function spans({ points }: Course, point: TimingPoint, visited: readonly TimingPoint[]): boolean {
  const index = visited.indexOf(point);
  return visited.indexOf(points[0]!) <= index && index <= visited.indexOf(points.at(-1)!);
}

/** The last report; failing that, the last step that the feed takes to have happened; failing that, the start. */
function anchorOf(steps: readonly Step[]): Anchor {
  const reported = steps.findLastIndex(({ timing }) => timing.actual !== null);
  const presumed = steps.findLastIndex(({ timing }) => timing.isUnreported);
  const index = reported >= 0 ? reported : Math.max(0, presumed);
  return { index, at: bestTime(steps[index]!.timing) };
}

/** When the train has finished its journey, or runs on to track that is not known. */
function endOf({ points }: Course, visited: readonly TimingPoint[]): Instant {
  const last = points.at(-1)!;
  if (last !== visited.at(-1)) return bestTime(leaving(last));
  return hasHappened(reaching(last)) ? bestTime(reaching(last)) + SHOWN_AFTER_END_MS : Infinity;
}

function motionAlong(course: Course, frames: readonly Keyframe[]): Motion {
  return {
    path: trackBetween(course, frames[0]!.fromMetres, Math.max(...frames.map(({ toMetres }) => toMetres))),
    times: frames.map(({ at }) => at),
    metres: frames.map(({ metres }) => metres),
    behindMetres: frames.map(({ metres, fromMetres }) => metres - fromMetres),
    aheadMetres: frames.map(({ metres, toMetres }) => toMetres - metres),
  };
}

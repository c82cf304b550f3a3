import type { Motion } from '../motion/motion.ts';
import type { Timing, TimingPoint } from '../railway/run.ts';
import { isReported, leaving, likelyAt, reaching } from '../railway/timings.ts';
import { MINUTE_MS, type Instant } from '../time/instant.ts';
import { coursesOf, isVisited, trackBetween, type Course, type Geography, type Itinerary } from './course.ts';
import { impliedTopSpeedMph } from './driving.ts';
import type { Keyframe } from './keyframes.ts';
import { reckon } from './reckoning.ts';
import { anchorOf, hasHappened, stepsOf } from './steps.ts';

const STALE_AFTER_MS = 15 * MINUTE_MS;
const SHOWN_BEFORE_START_MS = 10 * MINUTE_MS;
const SHOWN_OVERDUE_TO_START_MS = 3 * MINUTE_MS;
const SHOWN_AFTER_END_MS = 5 * MINUTE_MS;

/** Where a train is at any instant, for as long as there is no more news of it. */
export interface Estimate {
  readonly motion: Motion;
  /** Outside these instants it is left off the map. */
  readonly shownFrom: Instant;
  readonly shownUntil: Instant;
  /** From this instant it is stale, and the motion keeps it at its last report. */
  readonly staleAt: Instant;
}

/** Null for a bus, a ferry, a train cancelled throughout, and one whose way over the track is not known. */
export function estimateRun(run: Itinerary, geography: Geography): Estimate | null {
  const visited = run.points.filter(isVisited);
  const lastSeen = visited.findLast(isReported) ?? visited.findLast((point) => hasHappened(reaching(point)));
  const course = coursesOf(run, geography).find((candidate) => spans(candidate, lastSeen ?? visited[0]!, visited));
  if (!course) return null;

  const steps = stepsOf(course);
  const anchor = anchorOf(steps);
  const { timing, pointIndex, metres } = steps[anchor.index]!;
  const frames = reckon({ course, steps, topSpeedMph: impliedTopSpeedMph(course) }, anchor, anchor.at + STALE_AFTER_MS);
  const shownFrom = hasHappened(timing) ? -Infinity : anchor.at - SHOWN_BEFORE_START_MS;
  const endsAt = endOf(course, visited);

  // Without a report on the track there is nowhere to keep a stale train, so it leaves the map instead.
  if (timing.actual === null || course.points[pointIndex] !== lastSeen) {
    const shownUntil = Math.min(endsAt, anchor.at + trustedForMs(timing));
    return { motion: motionAlong(course, frames), shownFrom, shownUntil, staleAt: Infinity };
  }
  const turningStale = { ...frames.at(-1)!, at: anchor.at + STALE_AFTER_MS + 1 };
  const motion = motionAlong(course, [...frames, turningStale, { ...turningStale, metres, fromMetres: metres }]);
  return { motion, shownFrom, shownUntil: endsAt, staleAt: turningStale.at };
}

export const isShownAt = ({ shownFrom, shownUntil }: Estimate, now: Instant): boolean =>
  shownFrom <= now && now <= shownUntil;

function spans({ points }: Course, point: TimingPoint, visited: readonly TimingPoint[]): boolean {
  const index = visited.indexOf(point);
  return visited.indexOf(points[0]!) <= index && index <= visited.indexOf(points.at(-1)!);
}

/** A train that is overdue to start, with no later forecast and no "Delayed", may well have left unreported. */
function trustedForMs(timing: Timing): number {
  return hasHappened(timing) || timing.isDelayUnknown ? STALE_AFTER_MS : SHOWN_OVERDUE_TO_START_MS;
}

/** When the train has finished its journey, or runs on to track that is not known. */
function endOf({ points }: Course, visited: readonly TimingPoint[]): Instant {
  const last = points.at(-1)!;
  if (last !== visited.at(-1)) return likelyAt(leaving(last));
  return hasHappened(reaching(last)) ? likelyAt(reaching(last)) + SHOWN_AFTER_END_MS : Infinity;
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

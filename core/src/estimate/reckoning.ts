import { interpolate } from '../motion/motion.ts';
import { MINUTE_MS, SECOND_MS, type Instant } from '../time/instant.ts';
import { workingAt } from './course.ts';
import { thin, type Keyframe } from './keyframes.ts';
import { planFrom, type Plan } from './plan.ts';
import { reachInSilence } from './silence.ts';
import { hasHappened, type Anchor, type Step, type Train } from './steps.ts';
import { knownAt } from '../railway/timings.ts';

const KEYFRAME_MS = 5 * SECOND_MS;
/** The plan runs on this far past the last keyframe, for the train that is ahead of it. */
const PLAN_MARGIN_MS = 2 * MINUTE_MS;
/** A train is about this long, and a station's place on the track is no surer. */
const LEAST_UNCERTAINTY_METRES = 100;

/** The plain rule: one speed from the last actual time to the next expected one, and no further. */
function plainRule(steps: readonly Step[], anchor: Anchor): (at: Instant) => number {
  const from = steps[anchor.index]!;
  const onward = steps.slice(anchor.index + 1).filter(({ timing }) => !timing.isUnreported);
  const to = onward.find(({ timing }) => timing.expected !== null || timing.isDelayUnknown) ?? onward[0] ?? from;
  const dueAt = knownAt(to.timing) ?? anchor.at + workingAt(to.timing) - workingAt(from.timing);
  return (at) => interpolate([anchor.at, dueAt], [from.metres, to.metres], at);
}

/** How far the train may be shown to go without more news. */
function furthestMetres(steps: readonly Step[], anchor: Anchor): number {
  const { timing, metres } = steps[anchor.index]!;
  if (!hasHappened(timing)) return metres;
  // "Delayed" puts it somewhere short of that step: at the platform, or, as the least wrong guess, halfway there.
  const held = steps.findIndex((step, i) => i > anchor.index && step.timing.isDelayUnknown);
  return held < 0 ? Infinity : (steps[held - 1]!.metres + steps[held]!.metres) / 2;
}

/** A report that arrives within its own minute came early in it, so the train moves on and does not wait for its plan. */
function timeInPlan(plan: Plan, anchor: Anchor, at: Instant): Instant {
  const minuteEnd = anchor.at + MINUTE_MS;
  return at < minuteEnd ? interpolate([anchor.at, minuteEnd], [plan.times[0]!, minuteEnd], at) : at;
}

/** A train's movement from its anchor until an instant, supposing that nothing more is heard of it. */
export function reckon(train: Train, anchor: Anchor, until: Instant): Keyframe[] {
  const { steps } = train;
  const start = steps[anchor.index]!;
  const plan = planFrom(train, anchor, until + PLAN_MARGIN_MS);
  const planned = (at: Instant) => interpolate(plan.times, plan.metres, at);
  const reachAt = reachInSilence(plan);
  const plain = plan.hasWorkingTimes ? null : plainRule(steps, anchor);
  const furthest = furthestMetres(steps, anchor);
  const mayBeAtAStand = steps[anchor.index + 1]?.timing.isDelayUnknown;

  const frames: Keyframe[] = [];
  let metres = start.metres;
  for (let at = anchor.at; at <= until; at += KEYFRAME_MS) {
    const reach = reachAt(timeInPlan(plan, anchor, at));
    metres = Math.max(metres, Math.min(furthest, plain ? plain(at) : planned(reach.likely)));
    frames.push({
      at,
      metres,
      fromMetres: Math.min(mayBeAtAStand ? start.metres : planned(reach.least), metres - LEAST_UNCERTAINTY_METRES),
      toMetres: Math.max(planned(reach.most), metres + LEAST_UNCERTAINTY_METRES),
    });
  }
  return thin(frames);
}

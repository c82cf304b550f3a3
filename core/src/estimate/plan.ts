import { MINUTE_MS, SECOND_MS, type Instant } from '../time/instant.ts';
import { workingAt } from './course.ts';
import { driveFlatOut, driveIn, type Drive } from './driving.ts';
import type { Anchor, Step, Train } from './steps.ts';
import { knownAt } from '../railway/timings.ts';

/** Reports and forecasts drop their seconds, so 10:03 means about 10:03:30. */
const HALF_MINUTE_MS = MINUTE_MS / 2;
/** A long express is slower than a local train to get under way once it is said to have left. */
const EXPRESS_ABOVE_MPH = 100;
const EXPRESS_START_MS = 30 * SECOND_MS;
/** Lateness changes slowly, so the reports before the last help to say where in its minute that one fell. */
const STEPS_REMEMBERED = 6;
const NEW_REPORT_WEIGHT = 0.6;
const REPORT_LEEWAY_MS = 20 * SECOND_MS;
/** The feed knows of delays that no report shows yet, so its forecasts are never contradicted by more than this. */
const FORECAST_LEEWAY_MS = MINUTE_MS;

/** How a train is likeliest to run on from its anchor if nothing more is known: a distance for each time. */
export interface Plan {
  readonly hasWorkingTimes: boolean;
  readonly times: Instant[];
  readonly metres: number[];
  readonly coming: { readonly step: Step; readonly at: Instant }[];
}

const within = (leewayMs: number, centre: Instant, at: Instant) =>
  Math.min(centre + leewayMs, Math.max(centre - leewayMs, at));

/** What a whole minute given for a step most likely stands for. */
function readMinute({ topSpeedMph }: Train, { kind }: Step, minute: Instant): Instant {
  return minute + HALF_MINUTE_MS + (kind === 'departure' && topSpeedMph > EXPRESS_ABOVE_MPH ? EXPRESS_START_MS : 0);
}

/** When a step follows the one before it, and the fastest drive between them unless both are at one stop. */
function follow(train: Train, index: number, previousAt: Instant): { at: Instant; flatOut: Drive | null } {
  const step = train.steps[index]!;
  const previous = train.steps[index - 1]!;
  const bookedMs = workingAt(step.timing) - workingAt(previous.timing);
  if (step.pointIndex === previous.pointIndex) {
    // A train that is early waits for its time.
    return { at: Math.max(previousAt + bookedMs, readMinute(train, step, workingAt(step.timing))), flatOut: null };
  }
  const flatOut = driveFlatOut(train.course, previous.pointIndex, train.topSpeedMph);
  return { at: previousAt + Math.max(bookedMs, flatOut.elapsedMs.at(-1)!), flatOut };
}

/** The anchor's time to the second. */
function sharpen(train: Train, anchor: Anchor): Instant {
  let at: Instant | null = null;
  for (let index = Math.max(0, anchor.index - STEPS_REMEMBERED); index <= anchor.index; index++) {
    const step = train.steps[index]!;
    const minute = index === anchor.index ? anchor.at : step.timing.actual;
    if (at !== null) at = follow(train, index, at).at;
    if (minute === null) continue;
    const reported = readMinute(train, step, minute);
    at = at === null ? reported : within(REPORT_LEEWAY_MS, reported, at + (reported - at) * NEW_REPORT_WEIGHT);
  }
  return at!;
}

export function planFrom(train: Train, anchor: Anchor, until: Instant): Plan {
  let previousAt = sharpen(train, anchor);
  const { timing, metres } = train.steps[anchor.index]!;
  const plan: Plan = { hasWorkingTimes: timing.working !== null, times: [previousAt], metres: [metres], coming: [] };
  for (let index = anchor.index + 1; index < train.steps.length && previousAt < until; index++) {
    const step = train.steps[index]!;
    const { at: reckoned, flatOut } = follow(train, index, previousAt);
    const forecast = knownAt(step.timing);
    const agreed =
      forecast === null ? reckoned : within(FORECAST_LEEWAY_MS, readMinute(train, step, forecast), reckoned);
    const takenMs = Math.max(0, agreed - previousAt);
    const drive = flatOut ? driveIn(flatOut, takenMs) : { metres: [step.metres], elapsedMs: [takenMs] };
    for (const ms of drive.elapsedMs) plan.times.push(previousAt + ms);
    plan.metres.push(...drive.metres);
    previousAt += takenMs;
    plan.coming.push({ step, at: previousAt });
  }
  return plan;
}

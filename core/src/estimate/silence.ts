import { interpolate } from '../motion/motion.ts';
import { MINUTE_MS, SECOND_MS, type Instant } from '../time/instant.ts';
import type { Plan } from './plan.ts';

/** How far a train typically is from its plan: at once, and by the square root of the minutes since. */
const FIRST_DRIFT_MS = 12 * SECOND_MS;
const GROWING_DRIFT_MS = 10 * SECOND_MS;
/** Public times are rounded and padded, and say nothing of the way between calls. */
const PUBLIC_TIMES_DRIFT_FACTOR = 1.5;
/** A report has nearly always arrived this long after the event. */
const REPORT_LAG_MS = MINUTE_MS;
/** Many timing points never report, but a station that reported an arrival seldom misses the departure. */
const UNREPORTED_SHARE = 0.25;
const UNREPORTED_DEPARTURE_SHARE = 0.1;

/** Bands of drift, in multiples of the typical one. Student's t gives their chances, because long hold-ups happen. */
const DRIFT_EDGES = Array.from({ length: 31 }, (_, i) => Math.sinh((i - 18) / 5));
const DRIFT_BANDS = DRIFT_EDGES.slice(1).map((edge, i) => {
  const drift = (DRIFT_EDGES[i]! + edge) / 2;
  return { drift, chance: (edge - DRIFT_EDGES[i]!) / (1 + drift ** 2 / 3) ** 2 };
});

/** How far through its plan a train has got, as times of that plan: the likeliest, and an 80% range. */
export interface Reach {
  readonly least: Instant;
  readonly likely: Instant;
  readonly most: Instant;
}

/** The chance of having heard nothing from a train that has got as far as `reached` in its plan. */
function chanceOfSilence({ coming }: Plan, reached: Instant): number {
  let chance = 1;
  for (let i = 0; i < coming.length && coming[i]!.at < reached; i++) {
    const { step, at } = coming[i]!;
    // A stop counts once: if its arrival goes unreported, so will its departure.
    if (step.pointIndex === coming[i - 1]?.step.pointIndex) continue;
    const unreported = step.kind === 'departure' ? UNREPORTED_DEPARTURE_SHARE : UNREPORTED_SHARE;
    chance *= 1 - (1 - unreported) * Math.min(1, (reached - at) / REPORT_LAG_MS);
  }
  return chance;
}

/** Silence is evidence: each point that should have reported by now makes it likelier that the train is short of it. */
export function reachAt(plan: Plan, now: Instant): Reach {
  const minutes = Math.max(0, now - plan.times[0]!) / MINUTE_MS;
  const factor = plan.hasWorkingTimes ? 1 : PUBLIC_TIMES_DRIFT_FACTOR;
  const driftMs = factor * (FIRST_DRIFT_MS + GROWING_DRIFT_MS * Math.sqrt(minutes));
  const cumulative = [0];
  let total = 0;
  for (const { drift, chance } of DRIFT_BANDS) {
    cumulative.push((total += chance * chanceOfSilence(plan, now + drift * driftMs)));
  }
  const quantile = (share: number) => now + interpolate(cumulative, DRIFT_EDGES, share * total) * driftMs;
  return { least: quantile(0.1), likely: quantile(0.5), most: quantile(0.9) };
}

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
const DRIFTS = DRIFT_EDGES.slice(1).map((edge, i) => (DRIFT_EDGES[i]! + edge) / 2);
const DRIFT_CHANCES = DRIFTS.map((drift, i) => (DRIFT_EDGES[i + 1]! - DRIFT_EDGES[i]!) / (1 + drift ** 2 / 3) ** 2);

/** Enough to last until a train turns stale. */
const TICK_MS = 5 * SECOND_MS;
const TICKS = 200;

/** How far through its plan a train has got, as times of that plan: the likeliest, and an 80% range. */
export interface Reach {
  readonly least: Instant;
  readonly likely: Instant;
  readonly most: Instant;
}

/** The chance of having heard nothing from a train, by how many ticks of its plan it has got through. */
function chancesOfSilence({ times, coming }: Plan): Float64Array {
  const chances = new Float64Array(TICKS).fill(1);
  coming.forEach(({ step, at }, i) => {
    // A stop counts once: if its arrival goes unreported, so will its departure.
    if (i > 0 && step.pointIndex === coming[i - 1]!.step.pointIndex) return;
    const reported = 1 - (step.kind === 'departure' ? UNREPORTED_DEPARTURE_SHARE : UNREPORTED_SHARE);
    const dueMs = at - times[0]!;
    for (let tick = Math.ceil(dueMs / TICK_MS); tick < TICKS; tick++) {
      chances[tick]! *= 1 - reported * Math.min(1, (tick * TICK_MS - dueMs) / REPORT_LAG_MS);
    }
  });
  return chances;
}

/** Silence is evidence: each point that should have reported by now makes it likelier that the train is short of it. */
export function reachInSilence(plan: Plan): (now: Instant) => Reach {
  const silences = chancesOfSilence(plan);
  const factor = plan.hasWorkingTimes ? 1 : PUBLIC_TIMES_DRIFT_FACTOR;
  const cumulative = DRIFT_EDGES.map(() => 0);
  return (now) => {
    const elapsedMs = now - plan.times[0]!;
    const driftMs = factor * (FIRST_DRIFT_MS + GROWING_DRIFT_MS * Math.sqrt(Math.max(0, elapsedMs) / MINUTE_MS));
    let total = 0;
    for (let band = 0; band < DRIFTS.length; band++) {
      const tick = Math.min(TICKS - 1, Math.max(0, (elapsedMs + DRIFTS[band]! * driftMs) / TICK_MS + 0.5)) | 0;
      cumulative[band + 1] = total += DRIFT_CHANCES[band]! * silences[tick]!;
    }
    return {
      least: now + driftMs * interpolate(cumulative, DRIFT_EDGES, 0.1 * total),
      likely: now + driftMs * interpolate(cumulative, DRIFT_EDGES, 0.5 * total),
      most: now + driftMs * interpolate(cumulative, DRIFT_EDGES, 0.9 * total),
    };
  };
}

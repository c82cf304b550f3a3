import { distanceMetres, type Place } from '../geometry/place.ts';
import { SECOND_MS, type Instant } from '../time/instant.ts';

export interface TimedFix extends Place {
  readonly at: Instant;
  readonly accuracyMetres: number | null;
  readonly metresPerSecond: number | null;
}

/** How much of the past `isWalking` needs. */
export const TRAIL_MS = 15 * SECOND_MS;
const RECENT_MS = 4 * SECOND_MS;
const STROLL_METRES_PER_SECOND = 0.7;
const LEAST_WALK_METRES = 8;

/** A fix wanders and jumps while its owner stands still. A walk goes further than its error, in many small steps. */
function isSteadyProgress(trail: readonly TimedFix[]): boolean {
  const steps = trail.slice(1).map((fix, i) => distanceMetres(trail[i]!, fix));
  const progress = distanceMetres(trail[0]!, trail[trail.length - 1]!);
  const error = Math.max(LEAST_WALK_METRES, ...trail.map((fix) => fix.accuracyMetres ?? 0));
  return progress > error && Math.max(...steps) < progress / 2;
}

/** From fixes in time order: by their speeds where the device gives them, and otherwise by where they lead. */
export function isWalking(fixes: readonly TimedFix[], now: Instant): boolean {
  const recent = fixes.filter(({ at }) => now - at <= RECENT_MS);
  const speeds = recent.flatMap(({ metresPerSecond }) => metresPerSecond ?? []);
  if (speeds.length > 0) return speeds.filter((speed) => speed >= STROLL_METRES_PER_SECOND).length >= 2;
  return recent.length > 0 && isSteadyProgress(fixes.filter(({ at }) => now - at <= TRAIL_MS));
}

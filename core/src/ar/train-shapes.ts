import { RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';
import { blankWhereabouts, locate, placeAlong, traceStretch, type Motion } from '../motion/motion.ts';
import type { Instant } from '../time/instant.ts';
import type { Vector } from './attitude.ts';
import { beside, spotOf, type Spot } from './ground.ts';
import type { Shape } from './outline.ts';
import { BED_METRES, ribbon } from './track-shapes.ts';

/** A symbol, not the real formation: where each coach starts, in metres from the estimate. */
const COACH_STARTS = [-40, -20, 0, 20];
const COACH_METRES = 19;
/** Further off, a coach is smaller than its pin. */
const COACH_REACH_METRES = 1000;
/** A coach seen end on, as metres to the right and up. */
const PROFILE = [
  [-1.4, 0.4],
  [-1.4, 3.1],
  [-0.8, 3.8],
  [0.8, 3.8],
  [1.4, 3.1],
  [1.4, 0.4],
] as const;

/** The stretch of track that a train is probably on. */
export function stretchShape(origin: Place, motion: Motion, now: Instant): Shape {
  'worklet';
  const line: Spot[] = [];
  traceStretch(motion, locate(motion, now, blankWhereabouts()), (lat, lon) => line.push(spotOf(origin, { lat, lon })));
  return ribbon(line, BED_METRES);
}

/** A standing train's path may be shorter than the train, so past its ends this goes straight on. */
function spotAlong(origin: Place, { path }: Motion, metres: number): Spot {
  'worklet';
  const place = placeAlong(path, metres, blankWhereabouts());
  const beyond = Math.min(metres, 0) + Math.max(metres - path.metres[path.metres.length - 1]!, 0);
  const { east, north } = spotOf(origin, place);
  const bearing = place.bearingDeg * RADIANS_PER_DEGREE;
  return { east: east + beyond * Math.sin(bearing), north: north + beyond * Math.cos(bearing) };
}

/** Whether a shape's corners run anticlockwise as seen from a point. */
function faces(shape: Shape, viewer: Vector): boolean {
  'worklet';
  const [a, b, c] = shape.map(({ east, north, up }) => ({
    x: east - viewer.east,
    y: north - viewer.north,
    z: up - viewer.up,
  }));
  if (!a || !b || !c) return false;
  return a.x * (b.y * c.z - b.z * c.y) + a.y * (b.z * c.x - b.x * c.z) + a.z * (b.x * c.y - b.y * c.x) < 0;
}

/** The panels of a life-size train at its estimate, less those turned away from the viewer. */
export function coachShapes(origin: Place, motion: Motion, now: Instant, viewer: Vector): Shape[] {
  'worklet';
  // A path of one point does not say which way the train lies.
  if (!motion.path.metres[motion.path.metres.length - 1]) return [];
  const { metres } = locate(motion, now, blankWhereabouts());
  const { east, north } = spotAlong(origin, motion, metres);
  if (Math.hypot(east, north) > COACH_REACH_METRES) return [];
  return COACH_STARTS.flatMap((start) => {
    const from = spotAlong(origin, motion, metres + start);
    const to = spotAlong(origin, motion, metres + start + COACH_METRES);
    const back = PROFILE.map(([right, up]) => ({ ...beside(from, from, to, right), up }));
    const front = PROFILE.map(([right, up]) => ({ ...beside(to, from, to, right), up }));
    const sides = back.slice(1).map((corner, i) => [back[i]!, corner, front[i + 1]!, front[i]!]);
    return [back.reverse(), front, ...sides].filter((panel) => faces(panel, viewer));
  });
}

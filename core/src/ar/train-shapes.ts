import { RADIANS_PER_DEGREE, type Place } from '../geometry/place.ts';
import { blankWhereabouts, locate, placeAlong, traceStretch, type Motion } from '../motion/motion.ts';
import type { Instant } from '../time/instant.ts';
import type { Vector } from './attitude.ts';
import { beside, partWay, spotOf, type Spot } from './ground.ts';
import type { Shape } from './outline.ts';
import { BED_METRES, ribbon } from './track-shapes.ts';

type Pair = readonly [number, number];
/** Points of a cross-section, as metres to the right of the track and above it. */
type Section = readonly Pair[];

/** Where coaches end, in metres from the estimate. The four of them are a symbol, not the real formation. */
const JOINT_METRES = [-40, -20, 0, 20, 40];
/** Further off, a coach is smaller than its pin. */
const REACH_METRES = 1000;

// prettier-ignore
const BODY: Section = [[-1.4, 0.4], [-1.4, 3.1], [-0.8, 3.8], [0.8, 3.8], [1.4, 3.1], [1.4, 0.4]];

/** Each part has a face on the train's two ends, and sides along some shares of every coach. */
// prettier-ignore
const PARTS: Record<'body' | 'windows', { end: Section; sides: Section[]; spans: Pair[] }> = {
  body: { end: BODY, sides: [BODY], spans: [[0, 1]] },
  windows: {
    end: [[-1.05, 2], [-0.9, 3.1], [0.9, 3.1], [1.05, 2]],
    sides: [[[-1.4, 1.9], [-1.4, 2.8]], [[1.4, 2.8], [1.4, 1.9]]],
    spans: [[0.08, 0.3], [0.39, 0.61], [0.7, 0.92]],
  },
};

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

/** A cross-section stood up a share of the way along a coach. */
function ring(section: Section, from: Spot, to: Spot, share: number): Vector[] {
  'worklet';
  return section.map(([right, up]) => ({ ...beside(partWay(from, to, share), from, to, right), up }));
}

/** The panels that a cross-section sweeps out between two shares of a coach. */
function panels(section: Section, from: Spot, to: Spot, start: number, end: number): Shape[] {
  'worklet';
  const [back, front] = [ring(section, from, to, start), ring(section, from, to, end)];
  return back.slice(1).map((corner, i) => [back[i]!, corner, front[i + 1]!, front[i]!]);
}

/** One part of a life-size train at its estimate, less the panels that are turned away from the viewer. */
export function trainShapes(
  part: keyof typeof PARTS,
  origin: Place,
  motion: Motion,
  now: Instant,
  viewer: Vector,
): Shape[] {
  'worklet';
  // A path of one point does not say which way the train lies.
  if (!motion.path.metres[motion.path.metres.length - 1]) return [];
  const estimate = locate(motion, now, blankWhereabouts());
  const { east, north } = spotOf(origin, estimate);
  if (Math.hypot(east, north) > REACH_METRES) return [];

  const { end, sides, spans } = PARTS[part];
  const joints = JOINT_METRES.map((metres) => spotAlong(origin, motion, estimate.metres + metres));
  const [tail, head] = [ring(end, joints[1]!, joints[0]!, 1), ring(end, joints.at(-2)!, joints.at(-1)!, 1)];
  const coaches = joints
    .slice(1)
    .flatMap((to, i) =>
      sides.flatMap((side) => spans.flatMap(([start, stop]) => panels(side, joints[i]!, to, start, stop))),
    );
  return [tail, head, ...coaches].filter((panel) => faces(panel, viewer));
}

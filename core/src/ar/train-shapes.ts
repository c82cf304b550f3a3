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

/** Whether the corners `a`, `b` and `c` run anticlockwise as seen from `viewer`. */
function isFacing(a: Vector, b: Vector, c: Vector, viewer: Vector): boolean {
  'worklet';
  const normalEast = (b.north - a.north) * (c.up - a.up) - (b.up - a.up) * (c.north - a.north);
  const normalNorth = (b.up - a.up) * (c.east - a.east) - (b.east - a.east) * (c.up - a.up);
  const normalUp = (b.east - a.east) * (c.north - a.north) - (b.north - a.north) * (c.east - a.east);
  return (
    normalEast * (viewer.east - a.east) + normalNorth * (viewer.north - a.north) + normalUp * (viewer.up - a.up) > 0
  );
}

/** A cross-section stood up a share of the way along a coach. */
function placeSection(section: Section, from: Spot, to: Spot, share: number): Vector[] {
  'worklet';
  const { east, north } = partWay(from, to, share);
  const right = beside({ east: 0, north: 0 }, from, to, 1);
  return section.map((pair) => ({
    east: east + right.east * pair[0],
    north: north + right.north * pair[0],
    up: pair[1],
  }));
}

/** The panels between two placings of one cross-section that face `viewer`. */
function joinSections(back: Shape, front: Shape, viewer: Vector): Vector[][] {
  'worklet';
  const panels: Vector[][] = [];
  for (let i = 1; i < back.length; i++) {
    if (!isFacing(back[i - 1]!, back[i]!, front[i]!, viewer)) continue;
    panels.push([back[i - 1]!, back[i]!, front[i]!, front[i - 1]!]);
  }
  return panels;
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
  const tail = placeSection(end, joints[1]!, joints[0]!, 1);
  const head = placeSection(end, joints.at(-2)!, joints.at(-1)!, 1);
  const panels = [tail, head].filter(([a, b, c]) => isFacing(a!, b!, c!, viewer));
  for (let coach = 1; coach < joints.length; coach++) {
    for (const [startShare, endShare] of spans) {
      for (const side of sides) {
        const back = placeSection(side, joints[coach - 1]!, joints[coach]!, startShare);
        const front = placeSection(side, joints[coach - 1]!, joints[coach]!, endShare);
        panels.push(...joinSections(back, front, viewer));
      }
    }
  }
  return panels;
}

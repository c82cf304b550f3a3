import { RADIANS_PER_DEGREE } from '../geometry/place.ts';
import { headingOf, turnBetween } from './attitude.ts';
import { edgeOf, sideOf, type Edge, type Side } from './direction.ts';
import type { Spot } from './ground.ts';
import type { Size } from './lens.ts';
import { offsetOf, project, type Eye, type Point } from './projection.ts';
import { stack, type Box } from './stacking.ts';

const KINDS = {
  train: { upMetres: 3.8, stemPoints: 60, reachPoints: Infinity },
  station: { upMetres: 3.8, stemPoints: 18, reachPoints: 40 },
};

/** Any more labels than this hide the view that they are meant to explain. */
const MOST_LABELS = 7;

export interface Target {
  readonly id: string;
  readonly kind: keyof typeof KINDS;
  readonly spot: Spot;
  /** Of its label, once that has been measured. */
  readonly size: Size | undefined;
}

/** Where the user should look for a target. It changes seldom enough for words to follow it. */
export interface Direction {
  readonly edge: Edge | null;
  readonly side: Side;
}

interface Sighting extends Direction {
  /** Null when it is beyond an edge. */
  readonly point: Point | null;
  /** Null also when there is no room. */
  readonly label: Box | null;
}

export type Sightings = Readonly<Partial<Record<string, Sighting>>>;

/** Lays out one frame, given the one before. Targets that come first get the best places. */
export function sight(eye: Eye, targets: readonly Target[], area: Box, previous: Sightings): Sightings {
  'worklet';
  const headingDeg = headingOf(eye);
  const taken: Box[] = [];
  const sightings: Record<string, Sighting> = {};
  for (const { id, kind, spot, size } of targets) {
    const before = previous[id];
    const offset = offsetOf(eye, { ...spot, up: KINDS[kind].upMetres });
    const edge = edgeOf(eye, offset, before?.edge);
    const point = edge ? null : project(eye, offset);
    const drop = before?.label && before.point ? before.label.y - before.point.y : null;
    const wantsLabel = point && size && taken.length < MOST_LABELS;
    const label = wantsLabel ? stack({ ...KINDS[kind], ...size, point }, area, taken, drop) : null;
    if (label) taken.push(label);
    const bearingDeg = Math.atan2(spot.east - eye.position.east, spot.north - eye.position.north) / RADIANS_PER_DEGREE;
    sightings[id] = { edge, side: sideOf(turnBetween(headingDeg, bearingDeg), before?.side), point, label };
  }
  return sightings;
}

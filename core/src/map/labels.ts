import { boxAt, distanceBetween, encloses, grown, overlap, type Box, type Point, type Size } from './plane.ts';

/** Something on the screen that would like a label beside it. */
export interface LabelRequest {
  readonly key: string;
  readonly at: Point;
  readonly size: Size;
  /** How far from `at` the label stands. */
  readonly gap: number;
  /** It goes without a place rather than hide more than this. */
  readonly mostClutter: number;
}

export interface Surroundings {
  /** A label first appears only where the whole of it is inside this. */
  readonly frame: Box;
  /** What no label may touch. */
  readonly obstacles: readonly Box[];
  /** How much of the drawing a box would hide. */
  readonly clutter: (box: Box) => number;
  /** The last arrangement. A label stays where it was for as long as it fits there. */
  readonly previous: Arrangement;
}

/** By key, the way from each labelled thing to its label's top left corner. */
export type Arrangement = ReadonlyMap<string, Point>;

const SPACING_POINTS = 5;
/** Right, left, above and below, then the corners. */
const SIDES = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: -1, y: 1 },
];

/** Gives each request in turn the clearest free place beside it, and leaves out those for which there is none. */
export function arrangeLabels(requests: readonly LabelRequest[], surroundings: Surroundings): Arrangement {
  const arrangement = new Map<string, Point>();
  const taken = [...surroundings.obstacles];
  for (const request of requests) {
    const offset = bestOffset(request, taken, surroundings);
    if (!offset) continue;
    arrangement.set(request.key, offset);
    taken.push(grown(labelBox(request, offset), SPACING_POINTS));
  }
  return arrangement;
}

export function labelBox({ at, size }: Pick<LabelRequest, 'at' | 'size'>, offset: Point): Box {
  'worklet';
  return boxAt({ x: at.x + offset.x, y: at.y + offset.y }, size);
}

function bestOffset(request: LabelRequest, taken: readonly Box[], { frame, clutter, previous }: Surroundings) {
  const isFree = (box: Box) => !taken.some((other) => overlap(box, other));
  const kept = previous.get(request.key);
  if (kept && isFree(labelBox(request, kept))) return kept;

  const [clearest] = SIDES.map((side) => offsetTowards(side, request))
    .map((offset) => ({ offset, box: labelBox(request, offset) }))
    .filter(({ box }) => encloses(frame, box) && isFree(box))
    .map(({ offset, box }, order) => ({ offset, cost: clutter(box) + order }))
    .sort((a, b) => a.cost - b.cost);
  return clearest && clearest.cost <= request.mostClutter ? clearest.offset : null;
}

function offsetTowards(side: Point, { gap, size: { width, height } }: LabelRequest): Point {
  // A corner label tucks in a little, so that it looks no further away than one at the side.
  const rise = side.x === 0 ? gap : gap / 3;
  return { x: side.x * gap + ((side.x - 1) * width) / 2, y: side.y * rise + ((side.y - 1) * height) / 2 };
}

/** How much of some lines runs through a box. */
export function lengthInside({ left, top, right, bottom }: Box, lines: readonly (readonly Point[])[]): number {
  let length = 0;
  for (const line of lines) {
    for (let i = 1; i < line.length; i++) {
      const from = line[i - 1]!;
      const to = line[i]!;
      const atLeft = (left - from.x) / (to.x - from.x);
      const atRight = (right - from.x) / (to.x - from.x);
      const atTop = (top - from.y) / (to.y - from.y);
      const atBottom = (bottom - from.y) / (to.y - from.y);
      const enters = Math.max(0, Math.min(atLeft, atRight), Math.min(atTop, atBottom));
      const leaves = Math.min(1, Math.max(atLeft, atRight), Math.max(atTop, atBottom));
      if (leaves > enters) length += (leaves - enters) * distanceBetween(from, to);
    }
  }
  return length;
}

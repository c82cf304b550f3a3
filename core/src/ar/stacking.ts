import type { Size } from './lens.ts';
import type { Point } from './projection.ts';

export interface Box extends Point, Size {}

/** A label that stands over a point on a stem. */
export interface Label extends Size {
  readonly point: Point;
  /** The stem that it would have if it were alone, and how far from that it will go for room. */
  readonly stemPoints: number;
  readonly reachPoints: number;
}

/** A label needs more room to move into a place than to stay there, so that none flickers. */
const MOVING_GAP = { x: 24, y: 8 };
const STAYING_GAP = { x: 2, y: 2 };

function fits(box: Box, gap: Point, area: Box, taken: readonly Box[]): boolean {
  'worklet';
  // Places are offered exactly one gap from a neighbour, so rounding must not count against them.
  const gapY = gap.y - 0.01;
  const bottom = box.y + box.height;
  if (box.y < area.y + gapY || bottom > area.y + area.height - gapY) return false;
  return taken.every(
    ({ x, y, width, height }) =>
      box.x >= x + width + gap.x || box.x + box.width + gap.x <= x || box.y >= y + height + gapY || bottom + gapY <= y,
  );
}

/**
 * Finds a label a place in the area that is clear of the boxes already taken, or null if there is none.
 * `previousDrop` is how far below its point its top was in the last frame.
 */
export function stack(label: Label, area: Box, taken: readonly Box[], previousDrop: number | null): Box | null {
  'worklet';
  const { point, width, height } = label;
  const x = Math.max(area.x, Math.min(point.x - width / 2, area.x + area.width - width));
  const highest = area.y + MOVING_GAP.y;
  const lowest = area.y + area.height - height - MOVING_GAP.y;
  const wanted = Math.max(highest, Math.min(point.y - label.stemPoints - height, lowest));

  // Labels pile upwards, into the sky, and leave the track below in sight.
  let best = -Infinity;
  for (const y of [wanted, ...taken.map((box) => box.y - MOVING_GAP.y - height)]) {
    const isBetter = y > best && y <= wanted && y >= wanted - label.reachPoints;
    if (isBetter && fits({ x, y, width, height }, MOVING_GAP, area, taken)) best = y;
  }

  if (previousDrop !== null) {
    const kept = { x, y: point.y + previousDrop, width, height };
    const isGoodEnough = kept.y > best - MOVING_GAP.y && kept.y < wanted + MOVING_GAP.y;
    if (isGoodEnough && fits(kept, STAYING_GAP, area, taken)) return kept;
  }
  return best === -Infinity ? null : { x, y: best, width, height };
}

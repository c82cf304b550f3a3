import type { Vector } from './attitude.ts';
import { NEAR_METRES, offsetOf, project, type Eye, type Offset, type Point } from './projection.ts';

/** The corners of a flat shape in a scene. */
export type Shape = readonly Vector[];

/** Shapes are cut this far outside the view, so that a stroke along the cut does not show. */
export const BLEED_POINTS = 20;

/** Sutherland–Hodgman: the part of a polygon where `right·a + top·b + depth·c + d` is not negative. */
function clip(corners: Offset[], a: number, b: number, c: number, d: number): Offset[] {
  'worklet';
  let from = corners[corners.length - 1];
  if (!from) return corners;
  const kept: Offset[] = [];
  let fromInside = from.right * a + from.top * b + from.depth * c + d;
  for (const to of corners) {
    const toInside = to.right * a + to.top * b + to.depth * c + d;
    if (fromInside < 0 !== toInside < 0) {
      const share = fromInside / (fromInside - toInside);
      kept.push({
        right: from.right + (to.right - from.right) * share,
        top: from.top + (to.top - from.top) * share,
        depth: from.depth + (to.depth - from.depth) * share,
      });
    }
    if (toInside >= 0) kept.push(to);
    from = to;
    fromInside = toInside;
  }
  return kept;
}

/** The corners on screen of as much of a shape as the eye sees; none if it sees none of it. */
export function outlineOf(eye: Eye, shape: Shape): Point[] {
  'worklet';
  const across = (eye.width / 2 + BLEED_POINTS) / eye.focalPoints;
  const upward = (eye.height / 2 + BLEED_POINTS) / eye.focalPoints;
  const corners = shape.map((corner) => offsetOf(eye, corner));
  const betweenSides = clip(clip(corners, 1, 0, across, 0), -1, 0, across, 0);
  const inFrame = clip(clip(betweenSides, 0, 1, upward, 0), 0, -1, upward, 0);
  return clip(inFrame, 0, 0, 1, -NEAR_METRES).map((corner) => project(eye, corner));
}

/** Shapes as the eye sees them, as one SVG path. */
export function svgPathOf(eye: Eye, shapes: readonly Shape[]): string {
  'worklet';
  let path = '';
  for (const shape of shapes) {
    const corners = outlineOf(eye, shape).map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
    if (corners.length > 0) path += `M${corners.join('L')}Z`;
  }
  return path;
}

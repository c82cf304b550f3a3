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
  let corners: Offset[] = [];
  let crossesSide = false;
  let crossesOtherPlane = false;
  for (const vertex of shape) {
    const corner = offsetOf(eye, vertex);
    const { right, top, depth } = corner;
    if (right < -depth * across || right > depth * across) crossesSide = true;
    if (top < -depth * upward || top > depth * upward || depth < NEAR_METRES) crossesOtherPlane = true;
    corners.push(corner);
  }
  if (crossesSide) corners = clip(clip(corners, 1, 0, across, 0), -1, 0, across, 0);
  if (crossesOtherPlane) corners = clip(clip(clip(corners, 0, 1, upward, 0), 0, -1, upward, 0), 0, 0, 1, -NEAR_METRES);
  return corners.map((corner) => project(eye, corner));
}

/** Frustum culling: drops the shapes that are wholly beyond the left (`side` -1) or right (1) of the view. */
function cullBeyondSide(eye: Eye, shapes: readonly Shape[], side: -1 | 1): Shape[] {
  'worklet';
  const { position, right, forward } = eye;
  const across = (eye.width / 2 + BLEED_POINTS) / eye.focalPoints;
  const normalEast = forward.east * across - right.east * side;
  const normalNorth = forward.north * across - right.north * side;
  const normalUp = forward.up * across - right.up * side;
  const planeOffset = position.east * normalEast + position.north * normalNorth + position.up * normalUp;
  return shapes.filter((shape) => {
    // Without a JIT, an indexed loop is faster than `some` or an iterator, and this runs for every corner of the track.
    for (let i = 0; i < shape.length; i++) {
      const { east, north, up } = shape[i]!;
      if (east * normalEast + north * normalNorth + up * normalUp >= planeOffset) return true;
    }
    return false;
  });
}

/** Shapes as the eye sees them, as one SVG path. */
export function svgPathOf(eye: Eye, shapes: readonly Shape[]): string {
  'worklet';
  let path = '';
  for (const shape of cullBeyondSide(eye, cullBeyondSide(eye, shapes, -1), 1)) {
    const corners = outlineOf(eye, shape).map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
    if (corners.length > 0) path += `M${corners.join('L')}Z`;
  }
  return path;
}

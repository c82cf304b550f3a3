import { SECOND_MS, type Instant } from '../time/instant.ts';
import { panned, type Camera } from './camera.ts';
import type { Point } from './plane.ts';

/** The camera on its way somewhere: quickly at first, then coming to rest. */
export interface CameraMove {
  readonly from: Camera;
  readonly to: Camera;
  readonly startsAt: Instant;
  readonly durationMs: number;
}

const EASE_POWER = 3;
const GLIDE_MS = 800;

/** The camera at an instant: `to` itself once the move is over. */
export function cameraDuring({ from, to, startsAt, durationMs }: CameraMove, now: Instant): Camera {
  'worklet';
  if (now >= startsAt + durationMs) return to;
  const progress = 1 - (1 - Math.max(0, now - startsAt) / durationMs) ** EASE_POWER;
  const levels = to.zoom - from.zoom;
  // Travelling in step with the scale keeps one spot still on the screen, as it is under a pinch.
  const travelled = Math.abs(levels) < 1e-3 ? progress : (1 - 2 ** (-levels * progress)) / (1 - 2 ** -levels);
  return {
    x: from.x + (to.x - from.x) * travelled,
    y: from.y + (to.y - from.y) * travelled,
    zoom: from.zoom + levels * progress,
  };
}

/** Carries on at the speed at which a finger let go. */
export function glide(from: Camera, pointsPerSecond: Point, now: Instant): CameraMove {
  'worklet';
  const seconds = GLIDE_MS / SECOND_MS / EASE_POWER;
  const to = panned(from, { x: pointsPerSecond.x * seconds, y: pointsPerSecond.y * seconds });
  return { from, to, startsAt: now, durationMs: GLIDE_MS };
}

import { NEAR_METRES, type Eye, type Offset } from './projection.ts';

/** The edge of the view beyond which something lies. */
export type Edge = 'left' | 'right' | 'top' | 'bottom';

/** Where something is for the user, as they face. */
export type Side = 'ahead' | 'left' | 'right' | 'behind';

// A shaking hand must not make an answer flicker, so each one holds for a little beyond its bounds.
const EDGE_SLACK_POINTS = 12;
const BEHIND_SLACK = 0.1;
const SIDE_SLACK_DEG = 3;

const AHEAD_DEG = 12;
const BEHIND_DEG = 140;

/** Null while it is in view. */
export function edgeOf(eye: Eye, { right, top, depth }: Offset, previous?: Edge | null): Edge | null {
  'worklet';
  const sideways = right < 0 ? 'left' : 'right';
  if (depth < NEAR_METRES) {
    const isStraightBehind = Math.abs(right) < -depth * BEHIND_SLACK;
    return isStraightBehind && (previous === 'left' || previous === 'right') ? previous : sideways;
  }
  const pastSide = (eye.focalPoints * Math.abs(right)) / depth - eye.width / 2;
  const pastEnd = (eye.focalPoints * Math.abs(top)) / depth - eye.height / 2;
  if (Math.max(pastSide, pastEnd) <= (previous ? 0 : EDGE_SLACK_POINTS)) return null;
  if (pastSide > pastEnd + (previous === sideways ? -EDGE_SLACK_POINTS : EDGE_SLACK_POINTS)) return sideways;
  return top < 0 ? 'bottom' : 'top';
}

/** `turnDeg` is the turn to the right that would face it, from -180 to 180. */
export function sideOf(turnDeg: number, previous?: Side): Side {
  'worklet';
  const degrees = Math.abs(turnDeg);
  if (degrees < AHEAD_DEG + (previous === 'ahead' ? SIDE_SLACK_DEG : 0)) return 'ahead';
  if (degrees > BEHIND_DEG - (previous === 'behind' ? SIDE_SLACK_DEG : 0)) return 'behind';
  return turnDeg < 0 ? 'left' : 'right';
}

import type { Trajectory } from '../api/positions.ts';
import { encodePath, slicePath } from '../geometry/path.ts';
import { blankWhereabouts, locate, type Motion, type Whereabouts } from '../motion/motion.ts';
import { SECOND_MS, toIso, type Instant } from '../time/instant.ts';
import type { Keyframe } from './keyframes.ts';

/** Enough track on each side to give a standing train its bearing. */
const MARGIN_METRES = 50;

export const uncertaintyMetres = ({ metres, fromMetres, toMetres }: Whereabouts): number =>
  Math.round(Math.max(metres - fromMetres, toMetres - metres));

function keyframesBetween(motion: Motion, from: Instant, until: Instant): Keyframe[] {
  const edge = (at: Instant) => ({ at, ...locate(motion, at, blankWhereabouts()) });
  const frames: Keyframe[] = [edge(from)];
  motion.times.forEach((at, i) => {
    if (at <= from || at > until) return;
    const metres = motion.metres[i]!;
    frames.push({
      at,
      metres,
      fromMetres: metres - motion.behindMetres[i]!,
      toMetres: metres + motion.aheadMetres[i]!,
    });
  });
  return frames.at(-1)!.at === until ? frames : [...frames, edge(until)];
}

function encode({ path }: Motion, frames: Keyframe[], covered: number[]): Trajectory {
  const startsAt = frames[0]!.at;
  const startMetres = Math.max(path.metres[0]!, Math.min(...covered) - MARGIN_METRES);
  return {
    path: encodePath(slicePath(path, startMetres, Math.max(...covered) + MARGIN_METRES)),
    startsAt: toIso(startsAt),
    seconds: frames.map(({ at }) => (at - startsAt) / SECOND_MS),
    metres: frames.map(({ metres }) => Math.round(metres - startMetres)),
  };
}

/** Part of a motion in its wire form, with only the track that it needs. */
export function trajectoryOf(motion: Motion, from: Instant, until: Instant): Trajectory {
  const frames = keyframesBetween(motion, from, until);
  const covered = frames.flatMap(({ fromMetres, toMetres }) => [fromMetres, toMetres]);
  return {
    ...encode(motion, frames, covered),
    behindMetres: frames.map(({ metres, fromMetres }) => Math.round(metres - fromMetres)),
    aheadMetres: frames.map(({ metres, toMetres }) => Math.round(toMetres - metres)),
  };
}

/** The same without the uncertainty, at about half the size. */
export function bareTrajectoryOf(motion: Motion, from: Instant, until: Instant): Trajectory {
  const frames = keyframesBetween(motion, from, until);
  const covered = frames.map(({ metres }) => metres);
  return encode(motion, frames, covered);
}

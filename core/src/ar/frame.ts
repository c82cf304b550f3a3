import type { Place } from '../geometry/place.ts';
import { blankWhereabouts, locate, type Motion } from '../motion/motion.ts';
import type { Instant } from '../time/instant.ts';
import { eyeOf, type Alignment, type Viewpoint } from './alignment.ts';
import { blend, type Attitude } from './attitude.ts';
import { spotOf } from './ground.ts';
import type { Size } from './lens.ts';
import type { Eye } from './projection.ts';
import { sight, type Sightings, type Target } from './sightings.ts';
import type { Box } from './stacking.ts';

/** Steadies a sensor's noise, and is about as long as a camera's picture takes to reach the screen. */
const ATTITUDE_LAG_MS = 60;
/** Fixes come a second apart, and would otherwise make the near track hop. */
const PLACE_LAG_MS = 500;

/** All that is drawn and does not change with every frame. It is plain data, so that it can be handed to a worklet. */
export interface Scene extends Pick<Viewpoint, 'picture' | 'view'> {
  readonly origin: Place;
  readonly user: Place;
  /** The part of the view that labels may use. */
  readonly area: Box;
  /** The most pressing first. */
  readonly trains: readonly { readonly id: string; readonly motion: Motion }[];
  /** The trains' own station first. */
  readonly stations: readonly (Place & { readonly id: string })[];
  readonly labelSizes: Readonly<Partial<Record<string, Size>>>;
}

export interface Frame {
  readonly at: Instant;
  readonly attitude: Attitude;
  readonly user: Place;
  readonly eye: Eye;
  readonly sightings: Sightings;
}

function targetsOf({ origin, trains, stations, labelSizes }: Scene, at: Instant): Target[] {
  'worklet';
  const target = (kind: Target['kind'], id: string, place: Place) => ({
    kind,
    id,
    spot: spotOf(origin, place),
    size: labelSizes[id],
  });
  const fixed = stations.map((station) => target('station', station.id, station));
  const moving = trains.map(({ id, motion }) => target('train', id, locate(motion, at, blankWhereabouts())));
  return fixed.slice(0, 1).concat(moving, fixed.slice(1));
}

export function nextFrame(
  previous: Frame | null,
  scene: Scene,
  { at, reading, alignment }: { at: Instant; reading: Attitude; alignment: Alignment },
): Frame {
  'worklet';
  const from = previous ?? { at, attitude: reading, user: scene.user, sightings: {} };
  const elapsedMs = Math.abs(at - from.at);
  const attitude = blend(from.attitude, reading, 1 - Math.exp(-elapsedMs / ATTITUDE_LAG_MS));
  const behind = Math.exp(-elapsedMs / PLACE_LAG_MS);
  const user = {
    lat: scene.user.lat + (from.user.lat - scene.user.lat) * behind,
    lon: scene.user.lon + (from.user.lon - scene.user.lon) * behind,
  };
  const eye = eyeOf(
    { attitude, spot: spotOf(scene.origin, user), picture: scene.picture, view: scene.view },
    alignment,
  );
  return { at, attitude, user, eye, sightings: sight(eye, targetsOf(scene, at), scene.area, from.sightings) };
}

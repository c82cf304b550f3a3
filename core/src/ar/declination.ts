/// <reference types="./magvar.d.ts" />
import { magvar } from 'magvar';
import type { Place } from '../geometry/place.ts';
import type { Instant } from '../time/instant.ts';

/** How far east of true north a compass points, by the World Magnetic Model. */
export function declinationDeg({ lat, lon }: Place, now: Instant): number {
  return magvar(lat, lon, 0, new Date(now));
}

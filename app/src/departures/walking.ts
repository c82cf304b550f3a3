import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import type { Fix } from '../platform/location/types';

const METRES_PER_MINUTE = 80;
/** Streets are about this much longer than the straight line. */
const DETOUR = 1.3;
const AT_THE_STATION_METRES = 150;
const LONGEST_WALK_METRES = 2500;
const VAGUEST_FIX_METRES = 250;

/** Null if the user is there already, too far away to walk, or not placed well enough. */
export function walkMinutes(fix: Fix, station: Place): number | null {
  const metres = distanceMetres(fix, station);
  const isWalk = metres > AT_THE_STATION_METRES && metres <= LONGEST_WALK_METRES;
  if (!isWalk || (fix.accuracyMetres ?? 0) > VAGUEST_FIX_METRES) return null;
  return Math.ceil((metres * DETOUR) / METRES_PER_MINUTE);
}

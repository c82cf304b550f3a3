import type { Departure } from '@train-times/core/api/departures';
import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import type { Fix } from '../platform/location/types';

const METRES_PER_MINUTE = 80;
/** Streets are about this much longer than the straight line. */
const DETOUR = 1.3;
const AT_THE_STATION_METRES = 150;
const LONGEST_WALK_METRES = 2500;
const VAGUEST_FIX_METRES = 250;
/** A late train can make up this much of its forecast. */
const RECOVERY_MINUTES = 2;
const DOOR_TO_TRAIN_MINUTES = 2;

/** Null if the user is there already, too far away to walk, or not placed well enough. */
export function walkMinutes(fix: Fix, station: Place): number | null {
  const metres = distanceMetres(fix, station);
  const isWalk = metres > AT_THE_STATION_METRES && metres <= LONGEST_WALK_METRES;
  if (!isWalk || (fix.accuracyMetres ?? 0) > VAGUEST_FIX_METRES) return null;
  return Math.ceil((metres * DETOUR) / METRES_PER_MINUTE);
}

/** How long the user can wait before setting off. Null if the train cannot be caught, or is of no use. */
export function spareMinutes(departure: Departure, minutesAway: number, walkMinutes: number): number | null {
  const spare = minutesAway - walkMinutes - DOOR_TO_TRAIN_MINUTES;
  if (departure.isCancelled || departure.journey?.isCallCancelled || spare < 0) return null;
  const recovery = Math.min(RECOVERY_MINUTES, Math.max(0, departure.lateMinutes ?? 0));
  return Math.max(0, spare - recovery);
}

import { distanceMetres, METRES_PER_MILE, type Place } from '@train-times/core/geometry/place';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@train-times/core/time/instant';
import type { Stop, Waypoint } from './model.ts';

const CHARING_CROSS: Place = { lat: 51.508, lon: -0.125 };
const HALF_MINUTE_MS = 30 * SECOND_MS;
const COUPLING_MS = 4 * MINUTE_MS;

export const metresFromLondon = (place: Place) => distanceMetres(place, CHARING_CROSS);

/** Public times never promise more than the working ones: arrivals round up, departures down. */
export const publicArrival = (working: number) => Math.ceil(working / MINUTE_MS) * MINUTE_MS;
export const wholeMinute = (time: number) => Math.floor(time / MINUTE_MS) * MINUTE_MS;

const toHalfMinute = (time: number) => Math.round(time / HALF_MINUTE_MS) * HALF_MINUTE_MS;

/** No train holds its top speed throughout, and the approaches to London are slowest. */
function shareOfTopSpeed(place: Place): number {
  const metres = metresFromLondon(place);
  if (metres < 6000) return 0.36;
  return metres < 18_000 ? 0.55 : 0.82;
}

function runningMs(from: Waypoint, to: Waypoint, topMph: number): number {
  const mph = (topMph * (shareOfTopSpeed(from.location) + shareOfTopSpeed(to.location))) / 2;
  const startOrStopMs = (15 + mph * 0.4) * SECOND_MS;
  const cruiseMs = ((to.metres - from.metres) / METRES_PER_MILE / mph) * HOUR_MS;
  return Math.max(HALF_MINUTE_MS, cruiseMs + startOrStopMs * (Number(from.isCall) + Number(to.isCall)));
}

/** Times a route from a start at zero. A call where the train changes length takes longer. */
export function timeRoute(route: readonly Waypoint[], topMph: number, carriagesAt: (index: number) => number): Stop[] {
  const usualDwellMs = topMph > 100 ? 2 * MINUTE_MS : HALF_MINUTE_MS;
  let clockMs = 0;
  return route.map((waypoint, i) => {
    const { location, isCall } = waypoint;
    const carriages = carriagesAt(i);
    let arrivalMs = null;
    if (i > 0) clockMs += runningMs(route[i - 1]!, waypoint, topMph);
    if (i > 0 && isCall) {
      arrivalMs = toHalfMinute(clockMs);
      clockMs += carriages === carriagesAt(i - 1) ? usualDwellMs : COUPLING_MS;
    }
    return {
      location,
      isCall,
      arrivalMs,
      departureMs: i < route.length - 1 ? toHalfMinute(clockMs) : null,
      carriages,
      platform: null,
    };
  });
}

export function shifted(stops: readonly Stop[], byMs: number): Stop[] {
  const shift = (time: number | null) => (time === null ? null : time + byMs);
  return stops.map((stop) => ({ ...stop, arrivalMs: shift(stop.arrivalMs), departureMs: shift(stop.departureMs) }));
}

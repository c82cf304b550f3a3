import type { TrainPosition } from '../api/positions.ts';
import { distanceMetres, type Place } from '../geometry/place.ts';
import { HOUR_MS, type Instant } from '../time/instant.ts';

/** A busy station has some fifty trains on their way, which would only be a row of dots along the horizon. */
const MOST_TRAINS = 10;
const CLOSE_METRES = 1000;
/** A train that left a minute ago matters as little as one that is this many minutes off. */
const GONE_WEIGHT = 4;

function remoteness({ call }: TrainPosition, now: Instant): number {
  if (!call?.departsAt) return HOUR_MS;
  const untilMs = Date.parse(call.departsAt) - now;
  return untilMs < 0 ? -untilMs * GONE_WEIGHT : untilMs;
}

/** The trains worth a beacon, the most pressing first: any close enough to see, then those nearest their departure. */
export function mostPressing(trains: readonly TrainPosition[], station: Place, now: Instant): TrainPosition[] {
  const isClose = (train: Place) => distanceMetres(station, train) < CLOSE_METRES;
  const departures = trains
    .filter(({ call, status }) => status === 'cancelled' || call?.departsAt)
    .sort((a, b) => remoteness(a, now) - remoteness(b, now));
  return [...departures.filter(isClose), ...departures.slice(0, MOST_TRAINS).filter((train) => !isClose(train))];
}

import type { TrainPosition } from '@train-times/core/api/positions';
import { approachWords } from '@train-times/core/ar/approach';
import type { Side } from '@train-times/core/ar/direction';
import { distanceMetres, type Place } from '@train-times/core/geometry/place';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import type { Instant } from '@train-times/core/time/instant';
import type { MovingTrain } from '../model/live-trains';
import type { Units } from '../model/preferences';
import { formatDistance } from '../ui/format-distance';
import { spoken } from '../ui/phrases';
import { positionStatus } from '../ui/position-status';

const AT_STATION_METRES = 150;

interface Onlooker {
  readonly place: Place;
  readonly station: Place;
  readonly side: Side;
  readonly units: Units;
  readonly now: Instant;
}

/** All that is said of a train, on its beacon, its edge arrow and its row. */
export function describeTrain(
  { train, motion }: MovingTrain<TrainPosition>,
  { place, station, side, units, now }: Onlooker,
) {
  const estimate = locate(motion, now, blankWhereabouts());
  const { tone, words } = positionStatus(train, now);
  const isStale = tone === 'muted';
  const { scheduled: time = '', expected = '', platform = null } = train.call ?? {};
  const status = !isStale && /^\d/.test(expected) ? `Expected ${expected}` : words;
  const isAtStation = distanceMetres(station, estimate) < AT_STATION_METRES;
  const approach = approachWords({ ...train, isStale, isAtStation }, side, now);
  const distance = formatDistance(distanceMetres(place, estimate), units);
  const doubt = formatDistance((estimate.toMetres - estimate.fromMetres) / 2, units);
  const { runKey: id, serviceId, destinationName: destination } = train;
  const sentence = spoken(`${time} ${destination}`, approach, status, `${distance} ± ${doubt}`);
  return { id, serviceId, time, destination, platform, tone, status, approach, distance, doubt, sentence };
}

export type TrainWords = ReturnType<typeof describeTrain>;

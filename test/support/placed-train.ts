import { steadyTrajectory } from '../../core/src/motion/motion.fixtures.ts';

/** A constructed `/positions` entry: a train waiting at `place`, a few minutes from its call at East Croydon. */
export function placedTrain(place, now, changes = {}) {
  const inSeconds = (seconds) => new Date(now + seconds * 1000).toISOString();
  return {
    serviceId: 'brighton',
    runKey: 'brighton',
    status: 'onTime',
    lateMinutes: 0,
    isDelayUnknown: false,
    stale: false,
    isLive: true,
    destinationName: 'Brighton',
    headcode: null,
    operator: 'Southern',
    ...place,
    bearingDeg: 0,
    estimated: true,
    uncertaintyMetres: 0,
    computedAt: inSeconds(0),
    lastReport: null,
    trajectory: {
      ...steadyTrajectory([place, { ...place, lat: place.lat + 0.01 }], { startsAt: now }),
      metres: [0, 0],
    },
    ...changes,
    call: {
      stationId: 'ECR',
      scheduled: '10:08',
      expected: 'On time',
      arrivesAt: inSeconds(170),
      departsAt: inSeconds(180),
      platform: '3',
      ...changes.call,
    },
  };
}

/** A constructed `/positions` answer, generated at `now`. */
export function createPositionsAnswer(positions, now, changes = {}) {
  return { stale: false, generatedAt: new Date(now).toISOString(), offersAllTrains: false, positions, ...changes };
}

import { pathThrough, poseAlong, slicePath, verticesOf } from '../geometry/path.ts';
import { METRES_PER_DEGREE } from '../geometry/place.ts';

/** On a winter's day, when British time is UTC. Takes HH:mm or HH:mm:ss. */
export const at = (clock) => Date.parse(`2027-01-07T${clock}Z`);

/** A constructed railway on which a point's name is its distance along `line`: "12" is at 12 km. */
export function geographyOf(line, { missing = [], offTrack = [] } = {}) {
  return {
    placeOf: ({ name }) => (missing.includes(name) ? null : { ...poseAlong(line, 1000 * name), name }),
    route: (places) =>
      places.slice(1).map(({ name }, i) => {
        const ends = [places[i].name, name];
        if (ends.some((end) => offTrack.includes(end))) return null;
        const [from, to] = ends.map((km) => 1000 * km);
        return from <= to ? slicePath(line, from, to) : pathThrough(verticesOf(slicePath(line, to, from)).reverse());
      }),
  };
}

/** 200 km due north. */
export const STRAIGHT_LINE = pathThrough(
  [0, 200_000].map((metres) => ({ lat: 52 + metres / METRES_PER_DEGREE, lon: -1 })),
);
export const kilometresUp = ({ lat }) => ((lat - 52) * METRES_PER_DEGREE) / 1000;

/** "10:10" is booked and expected. Then ">10:12" is a forecast, "=10:12" a report, "?" Delayed and "-" No report. */
function timing(text, hasWorkingTimes) {
  if (!text) return null;
  const [, booked, sign, other] = /^([\d:]+)([>=?-]?)(.*)$/.exec(text);
  return {
    booked: at(booked),
    working: hasWorkingTimes ? at(booked) : null,
    expected: sign === '' || sign === '>' ? at(other || booked) : null,
    actual: sign === '=' ? at(other || booked) : null,
    isDelayUnknown: sign === '?',
    isUnreported: sign === '-',
  };
}

function run(rows, hasWorkingTimes) {
  const points = rows.map(([km, arrival, departure, more]) => ({
    tiploc: null,
    crs: `K${km}`,
    name: String(km),
    kind: 'call',
    arrival: timing(arrival, hasWorkingTimes),
    departure: timing(departure, hasWorkingTimes),
    isCancelled: false,
    platform: null,
    ...more,
  }));
  return {
    key: 'one',
    vehicle: 'train',
    headcode: '1A01',
    operatorName: 'Northern',
    isLive: true,
    points,
    portions: [],
  };
}

/** Each row is kilometres, arrival, departure, and anything else about the point. */
export const publicRun = (...rows) => run(rows, false);
export const workingRun = (...rows) => run(rows, true);
export const PASS = { kind: 'pass' };
export const CANCELLED = { isCancelled: true };

export const NOON = '2027-01-12T12:00:00Z';

export const stop = (code) => `940GZZLU${code}`;

/** A constructed row of TfL's: `lineId` at the stop `at`, bound for `to`, some minutes after noon. */
export function arrival(lineId, at, to, minutes = 2, changes = {}) {
  return {
    id: '1',
    vehicleId: '201',
    naptanId: stop(at),
    lineId,
    platformName: 'Southbound - Platform 2',
    ...(to ? { destinationNaptanId: stop(to) } : { towards: 'Check Front of Train' }),
    timestamp: NOON,
    expectedArrival: new Date(Date.parse(NOON) + minutes * 60_000).toISOString(),
    currentLocation: '',
    ...changes,
  };
}

// Constructed answers of the server, for tests of the app alone. Times are on 12 January 2027.

export const at = (time) => `2027-01-12T${time}:00.000Z`;

export function departure(scheduled, name, changes = {}) {
  return {
    serviceId: `ECR-${scheduled.replace(':', '')}`,
    stationId: 'ECR',
    scheduled,
    expected: 'On time',
    scheduledAt: at(scheduled),
    expectedAt: at(scheduled),
    lateMinutes: 0,
    minutesAway: null,
    platform: '4',
    formerPlatform: null,
    destinationId: 'VIC',
    destinationName: name,
    destinations: [{ id: 'VIC', name, via: null }],
    bookedDestinationName: null,
    operator: 'Southern',
    vehicle: 'train',
    carriages: null,
    isCancelled: false,
    reason: null,
    journey: null,
    ...changes,
  };
}

export const CANCELLED = { isCancelled: true, expected: 'Cancelled', expectedAt: null, lateMinutes: null };
export const DELAYED = { expected: 'Delayed', expectedAt: null, lateMinutes: null };

export function journey(changes) {
  const flags = { isArrivalUncertain: false, isFirstToArrive: false, isCallCancelled: false };
  return { journey: { arrivesAt: null, minutes: null, portion: null, ...flags, ...changes } };
}

export function board(departures, changes = {}) {
  return { stale: false, generatedAt: at('10:05'), departures, boards: ['departures'], messages: [], ...changes };
}

export function point(scheduled, name, changes = {}) {
  const times = { scheduled, expected: changes.actual ? null : 'On time', actual: null, lateMinutes: 0 };
  const place = { locationId: name, name, platform: null, lat: null, lon: null };
  return { ...place, ...times, isPass: false, isCancelled: false, ...changes };
}

/** A train from Gatwick Airport that has passed Purley, three minutes late, on its way to East Croydon. */
export function service(changes = {}) {
  return {
    stale: false,
    generatedAt: at('10:05'),
    serviceId: 'ECR-1010',
    mode: 'rail',
    vehicle: 'train',
    headcode: '1A23',
    operator: 'Southern',
    destinations: [{ id: 'VIC', name: 'London Victoria', via: null }],
    callingPoints: [
      point('09:50', 'Gatwick Airport', { actual: '09:50' }),
      point('10:00', 'Purley', { isPass: true, actual: '10:03', lateMinutes: 3 }),
      point('10:10', 'East Croydon', { expected: '10:13', lateMinutes: 3, platform: '4' }),
      point('10:28', 'London Victoria'),
    ],
    boardIndex: 2,
    portions: [],
    lastReportedIndex: 1,
    lastReportedLocationId: 'Purley',
    lastReportedAt: at('10:03'),
    lastReportedEvent: 'passed',
    lateMinutes: 3,
    isDelayUnknown: false,
    isCancelled: false,
    reason: null,
    isLive: true,
    formation: null,
    formedBy: null,
    routeShape: null,
    ...changes,
  };
}

export function trainSummary(changes = {}) {
  return {
    serviceId: 'GTW-0950',
    headcode: '1A23',
    operator: 'Southern',
    scheduled: '09:50',
    originName: 'Gatwick Airport',
    destinationName: 'London Victoria',
    lastReport: { name: 'Purley', event: 'passed', at: at('10:03') },
    lateMinutes: 3,
    isDelayUnknown: false,
    ...changes,
  };
}

import { createAlertHistory, getDueAlerts } from './alerts.ts';
import { getFollowState, updateFollowState } from './state.ts';
import { findOnwardStop } from './stops.ts';

export const parseTime = (time) => Date.parse(`2027-01-12T${time}:00Z`);

export const CANCELLED = { isCancelled: true, expected: 'Cancelled', lateMinutes: null };
export const DELAYED = { expected: 'Delayed', lateMinutes: null };
export const createForecast = (expected, lateMinutes) => ({ expected, lateMinutes });
export const createReport = (actual, lateMinutes = 0) => ({ expected: null, actual, lateMinutes });

export function createPoint(locationId, name, scheduled, changes = {}) {
  const times = { scheduled, expected: 'On time', actual: null, lateMinutes: 0 };
  return { locationId, name, ...times, isPass: false, isCancelled: false, platform: null, ...changes };
}

/** The 08:20 from East Croydon to Portsmouth, as of `time`. Upper-case keys change the point with that code. */
export function createService(time, { ECR, GTW, HRH, PMH, ...changes } = {}) {
  return {
    serviceId: 'ECR-20270112T0820Z-SN-GTW-PMH',
    generatedAt: new Date(parseTime(time)).toISOString(),
    stale: false,
    isLive: true,
    vehicle: 'train',
    destinations: [{ id: 'PMH', name: 'Portsmouth', via: null }],
    callingPoints: [
      createPoint('VIC', 'London Victoria', '08:05'),
      createPoint('ECR', 'East Croydon', '08:20', { platform: '4', ...ECR }),
      createPoint('PUR', 'Purley', '08:24', { isPass: true }),
      createPoint('GTW', 'Gatwick Airport', '08:35', GTW),
      createPoint('HRH', 'Horsham', '08:42', HRH),
      createPoint('PMH', 'Portsmouth', '09:40', PMH),
    ],
    boardIndex: 1,
    portions: [],
    lastReportedIndex: null,
    lastReportedEvent: null,
    lateMinutes: 0,
    isDelayUnknown: false,
    isCancelled: ECR?.isCancelled ?? false,
    reason: null,
    ...changes,
  };
}

/** A rear portion that leaves the service at Horsham. */
export function createPortion({ ARU, ...changes } = {}) {
  const callingPoints = [
    createPoint('HRH', 'Horsham', '08:48'),
    createPoint('ARU', 'Arundel', '09:10', ARU),
    createPoint('BOG', 'Bognor Regis', '09:20'),
  ];
  return { kind: 'divides', atIndex: 4, vehicle: 'train', end: 'rear', isCancelled: false, callingPoints, ...changes };
}

/** Follows `service` as the app and the server do. `update` applies a later answer and returns the alerts' titles. */
export function startFollow(service, stationId = 'HRH') {
  const stopRef = { stationId, visitIndex: 0 };
  const state = getFollowState(service, findOnwardStop(service, stopRef), null, Date.parse(service.generatedAt));
  let history = createAlertHistory(state);
  const follow = {
    state,
    alerts: [],
    update(answer, now = Date.parse(answer.generatedAt)) {
      follow.state = updateFollowState(follow.state, answer, stopRef, now);
      follow.alerts = getDueAlerts(follow.state, history);
      for (const alert of follow.alerts) history = { ...history, ...alert.historyUpdate };
      return follow.alerts.map(({ title }) => title);
    },
  };
  return follow;
}

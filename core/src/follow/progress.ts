import type { CallingPoint, ServiceDetail } from '../api/service.ts';
import { parseServiceId } from '../railway/service-id.ts';
import { MINUTE_MS, type Instant } from '../time/instant.ts';
import { nearestRailInstant, parseTimeOfDay } from '../time/rail-time.ts';
import type { FollowPhase } from './state-schema.ts';
import type { OnwardStop } from './stops.ts';

/** Buses and some stations never report. A call counts as made this long after a forecast that was never revised. */
const ASSUME_DEPARTED_AFTER_MS = 2 * MINUTE_MS;
/** After the boarding station, the live boards report arrivals but not departures. */
const ASSUMED_DWELL_MS = MINUTE_MS;
/** The longest margin, because arrival ends the follow and cannot be undone. */
const ASSUME_ARRIVED_AFTER_MS = 5 * MINUTE_MS;

export interface TimedPoint extends CallingPoint {
  readonly scheduledAt: Instant;
  /** The reported time, else the forecast. Null if the point is cancelled or the delay is unknown. */
  readonly likelyAt: Instant | null;
  readonly isReported: boolean;
}

export interface Progress {
  readonly phase: Exclude<FollowPhase, 'expired'>;
  readonly boarding: TimedPoint;
  readonly alighting: TimedPoint;
  /** The first call that the train has not left, and its index in the stop's path. */
  readonly nextCall: TimedPoint;
  readonly nextCallIndex: number;
}

const hasReport = ({ actual }: CallingPoint) => parseTimeOfDay(actual ?? '') !== null;

function parseInstant(clockTime: string | null, near: Instant): Instant | null {
  const timeOfDay = parseTimeOfDay(clockTime ?? '');
  return timeOfDay === null ? null : nearestRailInstant(timeOfDay, near);
}

/** Converts clock times to instants. Each point is dated by the previous one, and the first by the service id. */
function addInstants(service: ServiceDetail, path: readonly CallingPoint[]): TimedPoint[] {
  let scheduledAt = parseServiceId(service.serviceId)?.bookedAt ?? Date.parse(service.generatedAt);
  return path.map((point) => {
    scheduledAt = parseInstant(point.scheduled, scheduledAt) ?? scheduledAt;
    const isUnreported = point.actual === 'No report';
    const isUnknown = point.isCancelled || point.expected === 'Delayed' || (isUnreported && service.isDelayUnknown);
    const lateMinutes = point.lateMinutes ?? service.lateMinutes;
    const likelyAt = isUnknown ? null : scheduledAt + lateMinutes * MINUTE_MS;
    return { ...point, scheduledAt, likelyAt, isReported: hasReport(point) };
  });
}

/** Locates the train on the way to `stop` as of `service.generatedAt`, so that old data never advances a follow. */
export function getProgress(service: ServiceDetail, stop: OnwardStop): Progress {
  const path = addInstants(service, stop.path);
  const [boarding, alighting] = [path[0]!, path.at(-1)!];
  const lastReportedIndex = path.findLastIndex(({ isReported }) => isReported);
  const lastDeparted =
    service.lastReportedEvent === 'departed' ? service.callingPoints[service.lastReportedIndex!] : null;

  const isOverdue = ({ likelyAt }: TimedPoint, marginMs: number) =>
    likelyAt !== null && Date.parse(service.generatedAt) >= likelyAt + marginMs;
  const hasLeft = (point: TimedPoint, index: number) =>
    index < lastReportedIndex ||
    stop.path[index] === lastDeparted ||
    isOverdue(point, point.isReported ? ASSUMED_DWELL_MS : ASSUME_DEPARTED_AFTER_MS);
  const nextCallIndex = path.findIndex(
    (point, index) => point === alighting || (!point.isPass && !point.isCancelled && !hasLeft(point, index)),
  );
  const nextCall = path[nextCallIndex]!;

  function getPhase(): Progress['phase'] {
    if (service.isCancelled) return 'cancelled';
    if (stop.isCancelled) return 'stopCancelled';
    const points = (stop.portion ?? service).callingPoints;
    if (points.slice(points.indexOf(stop.point)).some(hasReport)) return 'arrived';
    if (nextCall === boarding) return 'waiting';
    if (nextCall !== alighting) return 'travelling';
    return isOverdue(alighting, ASSUME_ARRIVED_AFTER_MS) ? 'arrived' : 'approaching';
  }

  return { phase: getPhase(), boarding, alighting, nextCall, nextCallIndex };
}

import type { ServiceDetail, TrainSummary } from '@train-times/core/api/service';
import { minutesBetween } from '@train-times/core/railway/lateness';
import type { Instant } from '@train-times/core/time/instant';
import { railClock } from '@train-times/core/time/rail-time';
import { formatMinutes } from '../ui/format-time';
import { preventWrap } from '../ui/phrases';

const REPORT_VERBS = { arrived: 'Arrived at', departed: 'Left', passed: 'Passed' };

/** "Left Purley at 08:05, 2 min ago". */
export function reportWords(report: NonNullable<TrainSummary['lastReport']>, now: Instant): string {
  const at = Date.parse(report.at);
  const minutesAgo = minutesBetween(at, now);
  const age = minutesAgo > 0 ? `${formatMinutes(minutesAgo)} ago` : 'just now';
  return `${REPORT_VERBS[report.event]} ${report.name} at ${railClock(at)}, ${preventWrap(age)}`;
}

export function lastReportWords(service: ServiceDetail, now: Instant): string {
  const { lastReportedIndex: index, lastReportedEvent: event, lastReportedAt: at } = service;
  if (index !== null && event && at) return reportWords({ name: service.callingPoints[index]!.name, event, at }, now);
  return service.vehicle === 'train'
    ? 'No report of this train yet'
    : `A ${service.vehicle} does not report where it is`;
}

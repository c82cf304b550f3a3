import type { CallingPoint, ServiceDetail } from '@train-times/core/api/service';
import { minutesBetween } from '@train-times/core/railway/lateness';
import type { Instant } from '@train-times/core/time/instant';
import { railClock } from '@train-times/core/time/rail-time';
import { formatMinutes } from '../ui/format-time';
import { dotted } from '../ui/phrases';
import type { Tone } from '../ui/theme';
import { trainStatus } from '../ui/train-status';

type ReportEvent = NonNullable<ServiceDetail['lastReportedEvent']>;

/** Where to draw the train: at a point, or on the way to it. */
export interface TrainPlace {
  readonly index: number;
  readonly isThere: boolean;
  readonly words: string;
}

/** Null until the train has been reported somewhere. */
export function trainPlaceOf({
  callingPoints,
  lastReportedIndex,
  lastReportedEvent,
}: ServiceDetail): TrainPlace | null {
  if (lastReportedIndex === null) return null;
  const { name } = callingPoints[lastReportedIndex]!;
  const next = callingPoints.slice(lastReportedIndex + 1).find(({ isCancelled }) => !isCancelled);
  if (!next || lastReportedEvent === 'arrived') return { index: lastReportedIndex, isThere: true, words: `At ${name}` };
  return { index: lastReportedIndex + 1, isThere: false, words: `Between ${name} and ${next.name}` };
}

const REPORT_VERBS = { arrived: 'Arrived at', departed: 'Left', passed: 'Passed' };

/** "Left Purley at 08:05, 2 min ago". */
export function reportWords(report: { name: string; event: ReportEvent; at: string }, now: Instant): string {
  const at = Date.parse(report.at);
  const minutesAgo = minutesBetween(at, now);
  const age = minutesAgo > 0 ? `${formatMinutes(minutesAgo)} ago` : 'just now';
  return `${REPORT_VERBS[report.event]} ${report.name} at ${railClock(at)}, ${age}`;
}

export function lastReportWords(service: ServiceDetail, now: Instant): string {
  const { lastReportedIndex: index, lastReportedEvent: event, lastReportedAt: at } = service;
  if (index !== null && event && at) return reportWords({ name: service.callingPoints[index]!.name, event, at }, now);
  return service.vehicle === 'train'
    ? 'No report of this train yet'
    : `A ${service.vehicle} does not report where it is`;
}

/** What happened at a point, or is expected to. */
export function pointStatus({ scheduled, expected, actual, lateMinutes, isCancelled }: CallingPoint): {
  tone: Tone;
  words: string;
} {
  const isDelayUnknown = expected === 'Delayed';
  if (isCancelled || isDelayUnknown) return trainStatus({ lateMinutes: 0, isCancelled, isDelayUnknown });
  if (lateMinutes === null) return { tone: 'muted', words: actual ?? expected ?? '' };
  const { tone, words } = trainStatus({ lateMinutes });
  if (actual !== null) return { tone, words: actual === scheduled ? 'Was on time' : dotted(`Actual ${actual}`, words) };
  return { tone, words: dotted(lateMinutes !== 0 && `Expected ${expected ?? scheduled}`, words) };
}

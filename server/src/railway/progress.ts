import { minutesBetween, minutesLate } from '@train-times/core/railway/lateness';
import type { Run, Timing } from '@train-times/core/railway/run';
import { toIso, type Instant } from '@train-times/core/time/instant';

export interface Report {
  /** Into the run's points. */
  readonly index: number;
  readonly event: 'arrived' | 'departed' | 'passed';
  readonly at: Instant;
}

export interface Progress {
  readonly lastReport: Report | null;
  readonly lateMinutes: number;
  /** Delayed by an unknown amount, of which `lateMinutes` is the least that it can be. */
  readonly isDelayUnknown: boolean;
}

function lastReportOf({ points }: Run): Report | null {
  for (let index = points.length - 1; index >= 0; index--) {
    const { kind, arrival, departure } = points[index]!;
    if (departure?.actual) return { index, event: kind === 'pass' ? 'passed' : 'departed', at: departure.actual };
    if (arrival?.actual) return { index, event: 'arrived', at: arrival.actual };
  }
  return null;
}

/** A report in its API form. */
export function describeReport({ points }: Run, report: Report | null) {
  return report && { name: points[report.index]!.name, event: report.event, at: toIso(report.at) };
}

function reportedTiming({ points }: Run, { index, event }: Report): Timing {
  return points[index]![event === 'arrived' ? 'arrival' : 'departure']!;
}

/** The next thing that the train is forecast to do. */
function nextTiming({ points }: Run, lastReport: Report | null): Timing | null {
  for (let index = lastReport?.index ?? 0; index < points.length; index++) {
    const { arrival, departure, isCancelled } = points[index]!;
    if (isCancelled) continue;
    for (const timing of index === lastReport?.index ? [departure] : [arrival, departure]) {
      if (timing?.actual === null && (timing.expected !== null || timing.isDelayUnknown)) return timing;
    }
  }
  return null;
}

/** Where a train was last heard of, and how late it is: by its forecast for the next point, else by that report. */
export function progressOf(run: Run, now: Instant): Progress {
  const lastReport = lastReportOf(run);
  const reportedLate = (lastReport && minutesLate(reportedTiming(run, lastReport))) ?? 0;
  const next = nextTiming(run, lastReport);
  if (!next?.isDelayUnknown) {
    return { lastReport, lateMinutes: (next && minutesLate(next)) ?? reportedLate, isDelayUnknown: false };
  }
  const overdue = minutesBetween(next.booked ?? next.working ?? now, now);
  return { lastReport, lateMinutes: Math.max(0, reportedLate, overdue), isDelayUnknown: true };
}

import type { ServiceDetail, TrainSummary } from '@train-times/core/api/service';
import { minutesLate } from '@train-times/core/railway/lateness';
import type { Call } from '@train-times/core/railway/run';
import { expectedText, leaving, pointOf, reaching, scheduledText } from '@train-times/core/railway/timings';
import type { Instant } from '@train-times/core/time/instant';
import { destinationNameOf, originOf } from './board.ts';
import { describeReport, progressOf } from './progress.ts';

export function trainSummaryOf(call: Call, now: Instant): TrainSummary {
  const { run } = call;
  const origin = originOf(call);
  const { lastReport, lateMinutes, isDelayUnknown } = progressOf(run, now);
  return {
    serviceId: call.serviceId,
    headcode: run.headcode,
    operator: run.operatorName,
    scheduled: scheduledText(leaving(origin)),
    originName: origin.name,
    destinationName: destinationNameOf(call),
    lastReport: describeReport(run, lastReport),
    lateMinutes,
    isDelayUnknown,
  };
}

/** Takes the call at which the earlier service hands its train over. */
export function formedByOf(call: Call, now: Instant): ServiceDetail['formedBy'] {
  const point = pointOf(call);
  const timing = reaching(point);
  return {
    ...trainSummaryOf(call, now),
    arrival: {
      scheduled: scheduledText(timing),
      expected: expectedText(timing, point.isCancelled),
      lateMinutes: point.isCancelled ? null : minutesLate(timing),
      hasArrived: timing.actual !== null || timing.isUnreported,
    },
  };
}

import type { TrainMarker, TrainPosition } from '@train-times/core/api/positions';
import type { Geography } from '@train-times/core/estimate/course';
import { estimateRun, isShownAt, type Estimate } from '@train-times/core/estimate/estimate';
import { contains, type Bounds } from '@train-times/core/geometry/bounds';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import type { Call, Run } from '@train-times/core/railway/run';
import { MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { leaving, likelyAt, pointOf } from '@train-times/core/railway/timings';
import { eachInSlices } from '../stream/pace.ts';
import { markerOf, positionOf } from './position.ts';

/** Places trains on the track. Each run is estimated once, and that serves until there is news of it. */
export class Tracker {
  private readonly geography: Geography;
  private readonly estimates = new WeakMap<Run, Estimate | null>();

  constructor(geography: Geography) {
    this.geography = geography;
  }

  /** Those of the trains that can be placed. */
  positions(calls: readonly Call[], now: Instant): TrainPosition[] {
    return onePerTrain(calls, now).flatMap((call) => {
      const estimate = this.shownEstimate(call.run, now);
      return estimate ? positionOf(call, estimate, now) : [];
    });
  }

  /** Those of the trains that are in an area, or will be before the caller asks again. */
  async markersWithin(area: Bounds, calls: readonly Call[], now: Instant): Promise<TrainMarker[]> {
    const at = blankWhereabouts();
    const isNear = ({ motion }: Estimate) =>
      contains(area, locate(motion, now, at)) || contains(area, locate(motion, now + MINUTE_MS, at));
    const markers: TrainMarker[] = [];
    await eachInSlices(calls, (call) => {
      const estimate = this.shownEstimate(call.run, now);
      if (estimate && isNear(estimate)) markers.push(markerOf(call, estimate, now));
    });
    return markers;
  }

  private shownEstimate(run: Run, now: Instant): Estimate | null {
    if (!this.estimates.has(run)) this.estimates.set(run, estimateRun(run, this.geography));
    const estimate = this.estimates.get(run);
    return estimate && isShownAt(estimate, now) ? estimate : null;
  }
}

/** A train that goes round a loop calls twice. It is one train, shown with whichever call is closer in time. */
function onePerTrain(calls: readonly Call[], now: Instant): Call[] {
  const msAway = (call: Call) => Math.abs(likelyAt(leaving(pointOf(call))) - now);
  const byKey = new Map<string, Call>();
  for (const call of calls) {
    const other = byKey.get(call.run.key);
    if (!other || msAway(call) < msAway(other)) byKey.set(call.run.key, call);
  }
  return [...byKey.values()];
}

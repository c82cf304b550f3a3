import type { Call, Run, TimingPoint } from '@train-times/core/railway/run';
import { isReported, knownAt, leaving, plannedAt, pointOf, reaching } from '@train-times/core/railway/timings';
import { MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { isSameCall } from './merge.ts';
import type { Sighting } from './sightings.ts';

const MAX_BOARDS_AHEAD = 2;

export const lastCrsOf = ({ run }: Call): string | null => run.points.at(-1)!.crs;

/** The calls, from this one on, whose stations list the train as a departure. Its last call is not among them. */
export function boardsOf(call: Call): TimingPoint[] {
  const onward = call.run.points.slice(call.index + 1, -1);
  return [pointOf(call), ...onward.filter(({ crs, isCancelled }) => crs && !isCancelled)];
}

/** Where the train should be listed now, likeliest first. */
export function nextBoards(call: Call, now: Instant): TimingPoint[] {
  const { points } = call.run;
  const lastReportedIndex = points.findLastIndex(isReported);
  const notLeft = boardsOf(call).filter(
    (point) => points.indexOf(point) >= lastReportedIndex && !point.departure?.actual,
  );
  const due = notLeft.filter((point) => (knownAt(leaving(point)) ?? now) >= now - MINUTE_MS);
  // Where every forecast has run out, the train may still be out there, running late.
  return due.length > 0 ? due.slice(0, MAX_BOARDS_AHEAD) : notLeft.slice(-1);
}

function endOf({ operatorCode, points }: Run): string {
  const last = points.at(-1)!;
  return `${operatorCode} ${last.name} ${plannedAt(reaching(last))}`;
}

/** The train's row on the board of one of its calls. */
export function rowOf(known: Call, point: TimingPoint, rows: readonly Sighting[]): Sighting | null {
  const isTheTrain = ({ call }: Sighting) =>
    point === pointOf(known)
      ? call.serviceId === known.serviceId
      : endOf(call.run) === endOf(known.run) && isSameCall(pointOf(call), point);
  return rows.find(isTheTrain) ?? null;
}

import type { Call, Run, Timing, TimingPoint } from '@train-times/core/railway/run';
import { leaving, plannedAt, pointOf, reaching } from '@train-times/core/railway/timings';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { isDeepStrictEqual } from 'node:util';
import { destinationsOf } from '../../railway/destinations.ts';
import type { UnnamedCall } from './parse-call.ts';

const LONGEST_DWELL_MS = 45 * MINUTE_MS;

/** Whether two accounts are of one call. One may give only its arrival, and the other only its departure. */
export function isSameCall(a: TimingPoint, b: TimingPoint): boolean {
  if (a.crs !== b.crs) return false;
  if (a.departure && b.departure) return a.departure.booked === b.departure.booked;
  if (a.arrival && b.arrival && a.arrival.booked === b.arrival.booked) return true;
  const [arriving, departing] = a.departure ? [b, a] : [a, b];
  const dwellMs = plannedAt(leaving(departing)) - plannedAt(reaching(arriving));
  return dwellMs >= 0 && dwellMs <= LONGEST_DWELL_MS;
}

const keepReport = (old: Timing | null, fresh: Timing | null) => (old?.actual && !fresh?.actual ? old : fresh);

/** Each station's answer tells only its own platform and one time a call, so what was learned before is kept. */
function withMemory(point: TimingPoint, known: readonly TimingPoint[], isAnswering: boolean): TimingPoint {
  const old = known.find((each) => isSameCall(each, point));
  if (!old) return point;
  return {
    ...point,
    arrival: keepReport(old.arrival, point.arrival),
    departure: keepReport(old.departure, point.departure),
    platform: isAnswering ? point.platform : old.platform,
  };
}

/** The first station's own wording, with its via text, stands until the train's calls say otherwise. */
function revisedDestinations(known: Call, run: Run, index: number): Call['destinations'] {
  const ends = destinationsOf(run, index);
  if (isDeepStrictEqual(ends, destinationsOf(known.run, known.index))) return known.destinations;
  return ends.map((end) => known.destinations.find(({ id }) => id === end.id) ?? end);
}

/**
 * Brings a call up to date with what the same or a later station says of its train, still seen from the station where
 * it was first met. Null if the news is of another train.
 */
export function mergeNews(known: Call, news: UnnamedCall): Call | null {
  const meetsAt = known.run.points.findIndex((point, at) => at >= known.index && isSameCall(point, pointOf(news)));
  if (meetsAt < 0) return null;

  // A board's row has no earlier calls, and after a join they are the other portion's. Then ours stand in.
  const indexInNews = news.run.points.findIndex((point, at) => at <= news.index && isSameCall(point, pointOf(known)));
  const isSpliced = news.index === 0 || indexInNews < 0;
  const [keptUntil, takenFrom] = isSpliced ? [meetsAt, news.index] : [0, 0];
  const taken = news.run.points.map((point, at) => withMemory(point, known.run.points, at === news.index));
  const run = {
    ...news.run,
    key: known.run.key,
    formation: news.run.formation ?? known.run.formation,
    points: [...known.run.points.slice(0, keptUntil), ...taken.slice(takenFrom)],
    portions: [
      ...known.run.portions.filter(({ atIndex }) => atIndex < keptUntil),
      ...news.run.portions
        .filter(({ atIndex }) => atIndex >= takenFrom)
        .map((portion) => ({ ...portion, atIndex: portion.atIndex - takenFrom + keptUntil })),
    ],
  };

  const index = isSpliced ? known.index : indexInNews;
  return { serviceId: known.serviceId, run, index, destinations: revisedDestinations(known, run, index) };
}

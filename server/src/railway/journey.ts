import type { Journey } from '@train-times/core/api/departures';
import { minutesBetween } from '@train-times/core/railway/lateness';
import type { Call, Portion, TimingPoint } from '@train-times/core/railway/run';
import { leaving, likelyAt, plannedAt, pointOf, reaching } from '@train-times/core/railway/timings';
import { toIso } from '@train-times/core/time/instant';

/** One way in which a train reaches a station: itself, or by a portion that leaves it. */
interface Way {
  readonly stop: TimingPoint;
  readonly portion: Portion | null;
  /** How far along the run's own points the passenger stays with it. */
  readonly untilIndex: number;
  readonly isCancelled: boolean;
}

const OTHER_END = { front: 'rear', rear: 'front' } as const;

/** A call with no public arrival only picks up. */
const setsDownAt = (crs: string, point: TimingPoint) =>
  point.crs === crs && point.kind === 'call' && point.arrival?.booked != null;

const lastCallName = (points: readonly TimingPoint[]) =>
  (points.findLast(({ kind, isCancelled }) => kind === 'call' && !isCancelled) ?? points.at(-1)!).name;

/** A portion that leaves at the board's own station has a row of its own there. */
const portionsAhead = ({ run, index }: Call) =>
  run.portions.filter(({ kind, atIndex }) => kind !== 'joins' && atIndex > index);

/** The train's own calls come first, in running order: a loop may call twice. */
function waysTo(call: Call, crs: string): Way[] {
  const ways: Way[] = [];
  call.run.points.forEach((stop, untilIndex) => {
    if (untilIndex <= call.index || !setsDownAt(crs, stop)) return;
    ways.push({ stop, portion: null, untilIndex, isCancelled: stop.isCancelled });
  });
  for (const portion of portionsAhead(call)) {
    const stop = portion.points.find((point, index) => index > 0 && setsDownAt(crs, point));
    if (!stop) continue;
    ways.push({ stop, portion, untilIndex: portion.atIndex, isCancelled: stop.isCancelled || portion.isCancelled });
  }
  return ways;
}

function portionToTravelIn(call: Call, { portion, untilIndex }: Way): Journey['portion'] {
  const { points } = call.run;
  const divides = ({ kind, isCancelled }: Portion) => kind === 'divides' && !isCancelled;
  const division = portion ?? portionsAhead(call).find((other) => divides(other) && other.atIndex < untilIndex);
  if (!division || !divides(division)) return null;
  return {
    destinationName: lastCallName(portion?.points ?? points),
    dividesAtName: points[division.atIndex]!.name,
    end: portion ? portion.end : division.end && OTHER_END[division.end],
  };
}

export const UNTIMED: Journey = {
  arrivesAt: null,
  isArrivalUncertain: false,
  minutes: null,
  isFirstToArrive: false,
  isCallCancelled: false,
  portion: null,
};

/** How a departure serves a station, or null if it was never going to. */
export function journeyTo(call: Call, crs: string): Journey | null {
  const ways = waysTo(call, crs);
  const way = ways.find(({ isCancelled }) => !isCancelled) ?? ways[0];
  const start = pointOf(call);
  if (!way) {
    // A row that came without its calling points still says where it ends.
    return call.destinations.some(({ id }) => id === crs) ? { ...UNTIMED, isCallCancelled: start.isCancelled } : null;
  }
  if (way.isCancelled || start.isCancelled) return { ...UNTIMED, isCallCancelled: way.isCancelled };

  const [departure, arrival] = [leaving(start), reaching(way.stop)];
  const isArrivalUncertain = departure.isDelayUnknown || arrival.isDelayUnknown;
  const timeOf = isArrivalUncertain ? plannedAt : likelyAt;
  return {
    ...UNTIMED,
    arrivesAt: toIso(likelyAt(arrival)),
    isArrivalUncertain,
    minutes: Math.max(0, minutesBetween(timeOf(departure), timeOf(arrival))),
    portion: portionToTravelIn(call, way),
  };
}

/** The journey that is known to end soonest. A train delayed by an unknown amount promises nothing. */
export function firstToArrive(journeys: readonly (Journey | null)[]): Journey | null {
  let first: Journey | null = null;
  for (const journey of journeys) {
    if (!journey?.arrivesAt || journey.isArrivalUncertain) continue;
    if (!first || journey.arrivesAt < first.arrivesAt!) first = journey;
  }
  return first;
}

import { HOUR_MS, MINUTE_MS } from '@train-times/core/time/instant';
import { STOCK } from './fleet.ts';
import type { Line, Link, Mishap, Pattern, Service, Stop, Waypoint } from './model.ts';
import { allotPlatforms } from './platforms.ts';
import { publicArrival, shifted, timeRoute, wholeMinute } from './running-times.ts';
import { carriesPassengers, isBus } from './train.ts';

const TURNROUND_MS = { least: 6 * MINUTE_MS, most: 35 * MINUTE_MS };
const PORTION_HEADWAY_MS = 2 * MINUTE_MS;

type Direction = 'outward' | 'back';

function facing(direction: Direction, route: readonly Waypoint[]): readonly Waypoint[] {
  return direction === 'outward' ? route : route.map((point) => ({ ...point, metres: -point.metres })).reverse();
}

function link(made: Link): void {
  made.main.links.push(made);
  made.other.links.push(made);
}

/** Turns each arrival round to form a departure that leaves soon enough after it. */
function linkNextWorkings(arrivals: readonly Service[], departures: readonly Service[]): void {
  const unformed = new Set(departures);
  for (const main of arrivals) {
    const readyMs = main.stops.at(-1)!.arrivalMs! + TURNROUND_MS.least;
    const [soonest] = [...unformed]
      .map((other) => {
        const hoursLater = Math.ceil((readyMs - other.stops[0]!.departureMs!) / HOUR_MS);
        return { other, hoursLater, waitMs: other.stops[0]!.departureMs! + hoursLater * HOUR_MS - readyMs };
      })
      .sort((a, b) => a.waitMs - b.waitMs);
    if (!soonest || soonest.waitMs + TURNROUND_MS.least > TURNROUND_MS.most) continue;
    unformed.delete(soonest.other);
    link({
      kind: 'next',
      main,
      mainIndex: main.stops.length - 1,
      other: soonest.other,
      hoursLater: soonest.hoursLater,
    });
  }
}

/** What a passenger could tell a train's calls by. The real railway never has two alike. */
function publicFaces(pattern: Pattern, stops: readonly Stop[]): string[] {
  const calls = stops.filter(({ isCall }) => isCall);
  return calls.map(({ location, arrivalMs, departureMs }, i) => {
    const minute = Math.floor((departureMs ?? publicArrival(arrivalMs!)) / MINUTE_MS);
    const onward = [calls[i + 1]?.location.crs, calls.at(-1)!.location.crs];
    return [location.crs, ((minute % 60) + 60) % 60, pattern.operator, ...onward].join();
  });
}

class Planner {
  readonly services: Service[] = [];
  private readonly faces = new Set<string>();

  plan(line: Line, direction: Direction): Service[] {
    const { pattern, portionRoute } = line;
    const route = facing(direction, line.route);
    const parting = route.findIndex(({ location }) => location === portionRoute[0]?.location);
    const isWhole = (index: number) => index < parting === (direction === 'outward');
    const carriagesAt = (index: number) => pattern.carriages - (isWhole(index) ? 0 : (pattern.portion?.carriages ?? 0));
    const stops = timeRoute(route, STOCK[pattern.stock].mph, carriagesAt);
    const timed = stops.find(({ location }) => location.crs === pattern.timedAt) ?? stops[0]!;

    return pattern[direction].map((slot) => {
      const [minute, mishap = null] = typeof slot === 'number' ? [slot] : slot;
      const startMs = minute * MINUTE_MS - wholeMinute(timed.departureMs ?? timed.arrivalMs!);
      const service = this.add(pattern, this.clearOfOthers(pattern, shifted(stops, startMs)), mishap);
      if (pattern.portion) this.addPortion(service, parting, portionRoute, direction);
      return service;
    });
  }

  private addPortion(main: Service, mainIndex: number, route: readonly Waypoint[], direction: Direction) {
    const { pattern } = main;
    const stops = timeRoute(facing(direction, route), STOCK[pattern.stock].mph, () => pattern.portion!.carriages);
    const mainLeavesMs = wholeMinute(main.stops[mainIndex]!.departureMs!);
    const kind = direction === 'outward' ? 'divide' : 'join';
    const headStartMs =
      kind === 'divide' ? -PORTION_HEADWAY_MS : PORTION_HEADWAY_MS + publicArrival(stops.at(-1)!.arrivalMs!);
    link({
      kind,
      main,
      mainIndex,
      other: this.add(pattern, shifted(stops, mainLeavesMs - headStartMs), null),
      hoursLater: 0,
    });
  }

  private clearOfOthers(pattern: Pattern, stops: Stop[]): Stop[] {
    const faces = publicFaces(pattern, stops);
    if (faces.some((face) => this.faces.has(face))) return this.clearOfOthers(pattern, shifted(stops, MINUTE_MS));
    for (const face of faces) this.faces.add(face);
    return stops;
  }

  private add(pattern: Pattern, stops: Stop[], mishap: Mishap | null): Service {
    const service = { index: this.services.length, pattern, stops, mishap, links: [] };
    this.services.push(service);
    return service;
  }
}

/** The standard hour, which repeats day and night. */
export function planTimetable(lines: readonly Line[]): Service[] {
  const planner = new Planner();
  for (const line of lines) {
    const outward = planner.plan(line, 'outward');
    const back = planner.plan(line, 'back');
    if (isBus(line.pattern) || !carriesPassengers(line.pattern)) continue;
    linkNextWorkings(outward, back);
    linkNextWorkings(back, outward);
  }
  allotPlatforms(planner.services.filter(({ pattern }) => !isBus(pattern)));
  return planner.services;
}

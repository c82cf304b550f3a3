import { distanceMetres } from '@train-times/core/geometry/place';
import { STOCK, type OperatorCode } from '../fleet.ts';
import type { Line, Location, Pattern, Waypoint } from '../model.ts';
import { STATIONS, stepsOf, type Survey } from '../survey.ts';
import { carriesPassengers, isBus } from '../train.ts';
import { evenSlots } from './table.ts';

const callsOf = (route: readonly Pick<Waypoint, 'isCall' | 'location'>[]) =>
  route.filter(({ isCall }) => isCall).map(({ location }) => location);

/** Operators that keep to their main lines. */
const WITHOUT_BRANCHES: readonly OperatorCode[] = ['GC', 'GR', 'GX', 'HT', 'HX', 'LO', 'TL', 'TP', 'VT', 'XC', 'XR'];

/** The stations that local operators' routes name, each with those patterns. */
function hubsOf(lines: readonly Line[]): Map<Location, Pattern[]> {
  const hubs = new Map<Location, Pattern[]>();
  for (const { pattern } of lines.filter(({ pattern }) => !WITHOUT_BRANCHES.includes(pattern.operator))) {
    for (const station of callsOf(stepsOf(pattern.route))) hubs.set(station, [...(hubs.get(station) ?? []), pattern]);
  }
  return hubs;
}

function branchLine(route: readonly Waypoint[], { operator, stock }: Pattern): Line {
  const name = `${route[0]!.location.crs!} .. ${route.at(-1)!.location.crs!}`;
  const train =
    STOCK[stock].power === 'EMU'
      ? ({ stock: 'metro', carriages: 4 } as const)
      : ({ stock: 'rural', carriages: 2 } as const);
  return { pattern: { operator, ...train, route: name, ...evenSlots(name, 1) }, route, portionRoute: [] };
}

/** An hourly stopping train for each station that the given lines miss: from the end of its branch to the first hub. */
export function branchLines(lines: readonly Line[], survey: Survey): Line[] {
  const trains = lines.filter(({ pattern }) => carriesPassengers(pattern) && !isBus(pattern));
  const served = new Set(trains.flatMap(({ route, portionRoute }) => callsOf([...route, ...portionRoute])));
  const hubs = hubsOf(trains);
  const towardsHubs = [...STATIONS.values()]
    .filter((station) => !served.has(station) && survey.hasTrack(station))
    .map((station) => {
      const pulls = [...hubs].map(([hub, patterns]) => ({ hub, pull: patterns.length / distanceMetres(station, hub) }));
      return `${station.crs!} .. ${pulls.reduce((a, b) => (a.pull >= b.pull ? a : b)).hub.crs!}`;
    });
  const longestFirst = [...survey.follow(towardsHubs).values()]
    .map((route) => route.slice(0, route.findIndex(({ location }) => hubs.has(location)) + 1))
    .sort((a, b) => b.at(-1)!.metres - a.at(-1)!.metres);

  return longestFirst.flatMap((route) => {
    if (served.has(route[0]!.location)) return [];
    for (const station of callsOf(route)) served.add(station);
    return branchLine(route, hubs.get(route.at(-1)!.location)!.at(-1)!);
  });
}

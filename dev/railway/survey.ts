import { lengthMetres, pathThrough, type Path } from '@train-times/core/geometry/path';
import { TrackRouter } from '@train-times/core/track/router';
import { TrackLines } from '@train-times/core/track/track-lines';
import { stationTable } from '@train-times/data/stations';
import { allTiplocs, timingPointName, timingPointPlace, tiplocsOf } from '@train-times/data/timing-points';
import { loadTrack } from '@train-times/data/track';
import { loadTrackLines } from '@train-times/data/track-lines';
import type { Location, Waypoint } from './model.ts';

const ALL_STATIONS = '..';
const FURTHEST_FROM_TRACK_METRES = 300;
/** A line belongs to a location if it is no more than this further off than the closest line. */
const SITE_WIDTH_METRES = { station: 45, junction: 10 };
const PASSING_POINT_SPACING_METRES = 1200;

export const STATIONS: ReadonlyMap<string, Location> = new Map(
  stationTable.stations
    .filter(({ type }) => type === 'rail')
    .map(({ id, name, lat, lon }) => [id, { crs: id, tiploc: tiplocsOf(id)[0] ?? id, name, lat, lon }]),
);

function junctions(): Location[] {
  return allTiplocs().flatMap((tiploc) => {
    const name = timingPointName(tiploc);
    return name?.endsWith(' Junction') ? { ...timingPointPlace(tiploc)!, tiploc, crs: null, name } : [];
  });
}

interface Step {
  readonly location: Location;
  readonly isCall: boolean;
  readonly callsOnTheWay: boolean;
}

/** The stations that a route names. */
export function stepsOf(route: string): Step[] {
  const words = route.split(' ');
  return words.flatMap((word, i) => {
    if (word === ALL_STATIONS) return [];
    const location = STATIONS.get(word.replace(/[()]/g, ''));
    if (!location) throw new Error(`No station ${word}, in the demo route ${route}`);
    return { location, isCall: !word.startsWith('('), callsOnTheWay: words[i - 1] === ALL_STATIONS };
  });
}

export function byRoad(route: string): Waypoint[] {
  const steps = stepsOf(route);
  const { metres } = pathThrough(steps.map(({ location }) => location));
  return steps.map(({ location, isCall }, i) => ({ location, isCall, metres: metres[i]! }));
}

/** Timing points that are close together could not be told apart by times in half minutes. */
function thinned(waypoints: readonly Waypoint[]): Waypoint[] {
  const kept: Waypoint[] = [];
  for (const waypoint of waypoints) {
    const last = kept.at(-1);
    const isCrowded = last && waypoint.metres - last.metres < PASSING_POINT_SPACING_METRES;
    if (isCrowded && waypoint.isCall && !last.isCall) kept.pop();
    if (!isCrowded || waypoint.isCall) kept.push(waypoint);
  }
  return kept;
}

/** Follows routes along the real track, and finds the stations and junctions on the way. */
export class Survey {
  /** Each location on the railway, with how far from it its lines can be. */
  private readonly reachMetres = new Map<Location, number>();
  private readonly router = new TrackRouter(loadTrack());

  constructor() {
    const stationTiplocs = new Set([...STATIONS.keys()].flatMap(tiplocsOf));
    for (const location of [...STATIONS.values(), ...junctions().filter(({ tiploc }) => !stationTiplocs.has(tiploc))]) {
      const [closest] = loadTrackLines().near(location, FURTHEST_FROM_TRACK_METRES);
      const width = SITE_WIDTH_METRES[location.crs ? 'station' : 'junction'];
      if (closest) this.reachMetres.set(location, closest.offsetMetres + width);
    }
  }

  hasTrack(location: Location): boolean {
    return this.reachMetres.has(location);
  }

  /** Takes routes in bulk, so that they share one spatial index. */
  follow(routes: readonly string[]): Map<string, Waypoint[]> {
    const traced = routes.map((route) => {
      const steps = stepsOf(route);
      const legs = this.router.route(steps.map(({ location }) => location));
      if (!legs.every((leg) => leg !== null)) throw new Error(`No track for the demo route ${route}`);
      return { route, steps, legs };
    });
    const sightsOn = this.sightsOn([...new Set(traced.flatMap(({ legs }) => legs))]);

    return new Map(
      traced.map(({ route, steps, legs }) => {
        const waypoints: Waypoint[] = [{ ...steps[0]!, metres: 0 }];
        legs.forEach((leg, i) => {
          const { location: from, metres } = waypoints.at(-1)!;
          const to = steps[i + 1]!;
          for (const { location, alongMetres } of sightsOn.get(leg) ?? []) {
            if (location === from || location === to.location) continue;
            waypoints.push({
              location,
              isCall: to.callsOnTheWay && location.crs !== null,
              metres: metres + alongMetres,
            });
          }
          waypoints.push({ ...to, metres: metres + lengthMetres(leg) });
        });
        return [route, thinned(waypoints)];
      }),
    );
  }

  private sightsOn(legs: readonly Path[]) {
    const lines = new TrackLines(legs);
    const sights = [...this.reachMetres]
      .flatMap(([location, reach]) =>
        lines.near(location, reach).map(({ line, alongMetres }) => ({ location, line, alongMetres })),
      )
      .sort((a, b) => a.alongMetres - b.alongMetres);
    return Map.groupBy(sights, ({ line }) => legs[line]!);
  }
}

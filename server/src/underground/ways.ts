import { undergroundRoutes, type UndergroundRoute } from '@train-times/data/underground-routes';
import type { Prediction } from './prediction.ts';

/** Stops in calling order, from the one that a prediction is for. */
export type Way = readonly string[];

/** A stop's place on a route. */
interface Visit {
  readonly route: UndergroundRoute;
  readonly index: number;
}

const stop = (code: string) => `940GZZLU${code}`;
const [EDGWARE_ROAD, HAINAULT, WOODFORD] = [stop('ERC'), stop('HLT'), stop('WOF')];
const [HEATHROW_TERMINAL_4, HEATHROW_TERMINALS_2_AND_3] = [stop('HR4'), stop('HRC')];

/** These lines share their track, and their trains are sent along one another's routes. */
const SUB_SURFACE = ['circle', 'district', 'hammersmith-city', 'metropolitan'];

/** Stops that some of a line's trains run through. Nothing in the feed says which trains. */
const SOMETIMES_PASSED: Record<string, string[]> = {
  piccadilly: [stop('TNG')],
  metropolitan: ['WYP', 'PRD', 'NKP', 'NHA', 'PNR', 'NWH', 'NOW'].map(stop),
};

/** TfL's routes all end at Hainault, but some trains carry on round the loop there. */
const ROUND_HAINAULT = undergroundRoutes
  .filter(({ stopIds }) => stopIds.at(-1) === HAINAULT && !stopIds.includes(WOODFORD))
  .map((route): UndergroundRoute => ({
    ...route,
    stopIds: [...route.stopIds, ...['GGH', 'CWL', 'RVY', 'WOF'].map(stop)],
  }));

const visitsByStop = Map.groupBy(
  [...undergroundRoutes, ...ROUND_HAINAULT].flatMap((route) => route.stopIds.map((_, index) => ({ route, index }))),
  ({ route, index }) => route.stopIds[index],
);

const visitsOf = (stopId: string, lineIds: readonly string[]): Visit[] =>
  visitsByStop.get(stopId)?.filter(({ route }) => lineIds.includes(route.lineId)) ?? [];

const behind = ({ route, index }: Visit): Way => route.stopIds.slice(0, index);
const onward = ({ route, index }: Visit): Way => route.stopIds.slice(index);
const isOrdinary = ({ route }: Visit) => !ROUND_HAINAULT.includes(route);

/** Narrows a list by a clue, unless that would leave nothing. */
export function prefer<T>(items: readonly T[], fits: (item: T) => boolean): readonly T[] {
  return items.some(fits) ? items.filter(fits) : items;
}

export function endsHere({ stopId, destination, line, platform }: Prediction): boolean {
  // A Circle train for Edgware Road first calls at platform 1 there, and then goes all the way round.
  const isSettingOut = line.id === 'circle' && stopId === EDGWARE_ROAD && platform === '1';
  return destination?.id === stopId && !isSettingOut;
}

export const isSometimesPassed = ({ line }: Prediction, stopId: string): boolean =>
  SOMETIMES_PASSED[line.id]?.includes(stopId) ?? false;

function waysToDestination({ stopId, destination, viaStopIds }: Prediction, lineIds: readonly string[]): Way[] {
  const trips = visitsOf(stopId, lineIds).flatMap((visit) => {
    const end = visit.route.stopIds.lastIndexOf(destination?.id ?? '');
    return end > visit.index ? { ...visit, stopIds: visit.route.stopIds.slice(0, end + 1) } : [];
  });
  const signed = prefer(trips, ({ stopIds }) => viaStopIds.some((id) => stopIds.includes(id)));
  // Either way round the Circle leads to Edgware Road, but only one of them ends there.
  const usual = prefer(prefer(signed, isOrdinary), ({ route, stopIds }) => stopIds.length === route.stopIds.length);
  // Terminal 4 is on a one-way loop, which has no other way out.
  const beyond = destination?.id === HEATHROW_TERMINAL_4 ? [HEATHROW_TERMINALS_2_AND_3] : [];
  return usual.map(({ stopIds, index }) => [...stopIds.slice(index), ...beyond]);
}

/** Every way on from the stop, in the direction that has the train's present place on the given side. */
function waysByLocation({ stopId, line, nearStopIds }: Prediction, side: (visit: Visit) => Way): Way[] {
  const visits = visitsOf(stopId, [line.id]).filter(isOrdinary);
  const placed = visits.filter((visit) => side(visit).some((id) => id !== stopId && nearStopIds.includes(id)));
  const directions = placed.map(({ route }) => route.direction);
  return prefer(visits, ({ route }) => directions.includes(route.direction)).map(onward);
}

/** The ways that a train may go on from a stop. If it `isBound`, it will run the whole of one of them. */
export function waysOf(train: Prediction): { ways: readonly Way[]; isBound: boolean } {
  if (endsHere(train)) return { ways: waysByLocation(train, onward), isBound: false };
  const own = waysToDestination(train, [train.line.id]);
  const ways = own.length === 0 && SUB_SURFACE.includes(train.line.id) ? waysToDestination(train, SUB_SURFACE) : own;
  return ways.length > 0 ? { ways, isBound: true } : { ways: waysByLocation(train, behind), isBound: false };
}

/** Whether a train goes on to any of some stops. One that ends here may, when it turns back. */
export function callsAt(train: Prediction, stopIds: readonly string[]): 'yes' | 'maybe' | 'no' {
  const { ways, isBound } = waysOf(train);
  // Off its line's routes, a train could be going anywhere on them.
  if (ways.length === 0) return stopIds.some((id) => visitsOf(id, [train.line.id]).length > 0) ? 'maybe' : 'no';
  const serving = ways.filter((way) => stopIds.some((id) => way.includes(id, 1)));
  if (serving.length === 0) return 'no';
  const isSure = isBound && serving.length === ways.length && !stopIds.some((id) => isSometimesPassed(train, id));
  return isSure ? 'yes' : 'maybe';
}

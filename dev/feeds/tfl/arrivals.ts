import { MINUTE_MS, SECOND_MS, toIso, type Instant } from '@train-times/core/time/instant';
import { chance } from '../../railway/chance.ts';
import type { Pattern } from '../../underground/patterns.ts';
import { tubeTrainsAt, type DemoTubeTrain } from '../../underground/trains.ts';

type Arrival = DemoTubeTrain['arrivals'][number];

const LOOK_AHEAD_MS = 30 * MINUTE_MS;
const NORTH_SOUTH_LINES = ['bakerloo', 'northern', 'victoria'];
const STRATFORD = { id: '940GZZLUSTD', platforms: [13, 14, 15] };
const SIGNS: Record<string, string> = {
  'Battersea Power Station': 'Battersea',
  'Charing Cross': 'CX',
  'Heathrow Terminal 4': 'Heathrow via T4 Loop',
};

const signed = (name: string) => SIGNS[name] ?? name.replace(' & ', ' and ');

/** At the end of its run, a train is given every platform that it might use, each named for the way out. */
function platformNames({ line, direction }: Pattern, { stop, from }: Arrival, isLast: boolean): string[] {
  const isOutbound = line.id === 'circle' ? stop.lon > from.lon : direction === 'outbound';
  const headings = NORTH_SOUTH_LINES.includes(line.id) ? ['North', 'South'] : ['East', 'West'];
  const first = 2 * stop.lines.indexOf(line.id) + 1;
  const bays = stop.id === STRATFORD.id ? STRATFORD.platforms : [first, first + 1];
  const numbers = isLast ? bays : [isOutbound ? first : first + 1];
  return numbers.map((number) => `${headings[isOutbound === isLast ? 1 : 0]!}bound - Platform ${number}`);
}

function rowsOf(train: DemoTubeTrain, arrival: Arrival, now: Instant) {
  const { pattern, number, hasDestination } = train;
  const end = pattern.calls.at(-1)!.stop;
  const isLast = arrival === train.arrivals.at(-1);
  const sign = pattern.via ? `${signed(end.name)} via ${signed(pattern.via.name)}` : signed(end.name);
  return platformNames(pattern, arrival, isLast).map((platformName, bay) => {
    const at = Math.max(now, arrival.at) + bay * 15 * SECOND_MS;
    return {
      $type: 'Tfl.Api.Presentation.Entities.Prediction, Tfl.Api.Presentation.Entities',
      id: String((chance(Number(number), Math.round(arrival.stop.lat * 1e5)) * 2 ** 32) | 0),
      operationType: 1,
      vehicleId: number,
      naptanId: arrival.stop.id,
      stationName: `${arrival.stop.name} Underground Station`,
      lineId: pattern.line.id,
      lineName: pattern.line.name,
      platformName,
      ...(hasDestination && !isLast && { direction: pattern.direction }),
      bearing: '',
      ...(hasDestination && { destinationNaptanId: end.id, destinationName: `${end.name} Underground Station` }),
      timestamp: toIso(now).replace('Z', '0000Z'),
      timeToStation: Math.round((at - now) / SECOND_MS),
      currentLocation: train.location,
      towards: hasDestination ? sign : 'Check Front of Train',
      expectedArrival: `${toIso(at).slice(0, 19)}Z`,
      modeName: 'tube',
    };
  });
}

/** TfL's rows for some lines, at one stop or at all of them, in no useful order. */
export function arrivalRows(now: Instant, lineIds: readonly string[], stopId?: string) {
  const isWanted = ({ stop, at }: Arrival) => (!stopId || stop.id === stopId) && at - now <= LOOK_AHEAD_MS;
  return tubeTrainsAt(now, lineIds)
    .flatMap((train) => train.arrivals.filter(isWanted).flatMap((arrival) => rowsOf(train, arrival, now)))
    .sort((a, b) => Number(a.id) - Number(b.id));
}

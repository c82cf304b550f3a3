import type { Call, Run, TimingPoint } from '@train-times/core/railway/run';
import { plannedAt, reaching } from '@train-times/core/railway/timings';
import type { Instant } from '@train-times/core/time/instant';
import { destinationsOf } from '../../railway/destinations.ts';
import { parseFormation } from './parse-formation.ts';
import { parsePoints, parsePortions } from './parse-points.ts';
import { dated, parseTiming, wordOf } from './parse-times.ts';
import type { WireService, WireStation } from './wire.ts';

/** A call as the feed tells it. Its service id depends on what else is on the board. */
export type UnnamedCall = Omit<Call, 'serviceId'>;

function parseOwnPoint(service: WireService, station: WireStation, bookedHere: Instant): TimingPoint {
  const { sta, eta, ata, std, etd, atd } = service;
  const bookedArrival = dated(sta, 'before', bookedHere);
  return {
    tiploc: null,
    crs: station.crs,
    name: station.locationName,
    kind: 'call',
    arrival: bookedArrival === null ? null : parseTiming(bookedArrival, eta, ata),
    departure: std === null ? null : parseTiming(bookedHere, etd, atd),
    isCancelled: service.isCancelled || wordOf(atd ?? etd ?? eta) === 'cancelled',
    platform: service.platform,
    formerPlatform: null,
    carriages: service.length || null,
  };
}

/** Every board that lists a train shows how it ends, so that is what it is known by. */
function keyOf(operatorCode: string, points: readonly TimingPoint[]): string {
  const last = points.at(-1)!;
  return [operatorCode, points.at(-2)?.crs, last.crs, plannedAt(reaching(last))].join('-');
}

function parseDestinations(service: WireService, run: Run, index: number): Call['destinations'] {
  // A train that ends before it gets here is still, to those waiting for it, the train to where it was booked to go.
  const isCutShort = service.currentDestinations.length > 0 && !run.points[index]!.isCancelled;
  const listed = isCutShort ? service.currentDestinations : service.destination;
  const served = listed.filter(({ assocIsCancelled }) => !assocIsCancelled);
  // Service details name no destination.
  if (served.length === 0) return destinationsOf(run, index);
  return served.map(({ crs, locationName, via }) => ({ id: crs ?? '', name: locationName, via }));
}

/** `bookedHere` is the booked departure from the station, or the arrival if the service ends there. */
export function parseCall(service: WireService, station: WireStation, bookedHere: Instant): UnnamedCall {
  const { previousCallingPoints: previous, subsequentCallingPoints: subsequent } = service;
  const earlier = parsePoints(previous[0], 'before', bookedHere);
  const later = parsePoints(subsequent[0], 'after', bookedHere);
  const points = [...earlier, parseOwnPoint(service, station, bookedHere), ...later];
  const index = earlier.length;
  const through = { points, index, bookedHere };

  const reason = (kind: 'cancelReason' | 'delayReason') =>
    service[kind] ?? subsequent[0]?.callingPoint.find((call) => call[kind])?.[kind] ?? null;
  const operatorCode = service.operatorCode ?? '';
  const run: Run = {
    key: keyOf(operatorCode, points),
    vehicle: service.serviceType ?? 'train',
    headcode: null,
    operatorCode,
    operatorName: service.operator ?? '',
    points,
    portions: [...parsePortions(previous, 'before', through), ...parsePortions(subsequent, 'after', through)],
    delayReason: reason('delayReason'),
    cancelReason: reason('cancelReason'),
    formation: parseFormation(service),
    isLive: true,
  };
  return { run, index, destinations: parseDestinations(service, run, index) };
}

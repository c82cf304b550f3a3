import { HOUR_MS, type Instant } from '@train-times/core/time/instant';
import { railOffsetMs } from '@train-times/core/time/rail-time';
import type { Link, Pattern, Service, Train } from './model.ts';

/** Stations that tell apart the routes to a destination, by that destination. */
const VIAS: Record<string, readonly string[]> = {
  CBG: ['SVG'],
  DFD: ['BXH'],
  EDB: ['FKK', 'SHS', 'BHG'],
  GLD: ['CSD', 'EPS'],
  GRV: ['SID'],
  HRH: ['RDH', 'DKG'],
  LBG: ['TUH', 'CYP'],
  LIT: ['HOV'],
  PMH: ['HRH', 'GLD', 'ESL'],
  RAM: ['DVP', 'CBW', 'CTM'],
  SVG: ['HFN'],
  WAT: ['KNG', 'RMD'],
  YRK: ['HGT'],
};
const ROUTE_LETTERS = 'ABCDEFGHJKLMNPRSTUVWY';

export const isBus = (pattern: Pattern) => pattern.stock === 'bus';
const isFreight = (pattern: Pattern) => pattern.stock === 'freight';
export const carriesPassengers = (pattern: Pattern) => !isFreight(pattern) && !pattern.isEmptyStock;

/** An express passes more stations than it calls at. */
function isExpress({ stops }: Service): boolean {
  return stops.filter(({ isCall }) => isCall).length * 2 < stops.length;
}

export const startOf = ({ service, hour }: Train): Instant => hour * HOUR_MS + service.stops[0]!.departureMs!;
export const endOf = ({ service, hour }: Train): Instant => hour * HOUR_MS + service.stops.at(-1)!.arrivalMs!;

/** No timetable can say that a train starts in the hour that is repeated when the clocks go back, so none does. */
export const isTimetabled = (train: Train) => railOffsetMs(startOf(train) - HOUR_MS) <= railOffsetMs(startOf(train));

export function indexOfCall({ stops }: Service, crs: string, after = -1): number {
  return stops.findIndex(({ location, isCall }, i) => i > after && isCall && location.crs === crs);
}

/** The call that a stop names after the destination, as in "Horsham via Redhill". */
export function viaOf(service: Service, index: number) {
  const candidates = VIAS[service.stops.at(-1)!.location.crs!] ?? [];
  const found = candidates.map((crs) => indexOfCall(service, crs, index)).find((at) => at >= 0);
  return found === undefined ? null : service.stops[found]!.location;
}

/** How the planning systems know a service. */
export function planningCodesOf(service: Service): { uid: string; status: string; category: string } {
  const { pattern } = service;
  const uid = `D${10_000 + service.index}`;
  if (isBus(pattern)) return { uid, status: '5', category: 'BR' };
  if (isFreight(pattern)) return { uid, status: 'F', category: 'J3' };
  if (pattern.isEmptyStock) return { uid, status: 'P', category: 'EE' };
  return { uid, status: 'P', category: isExpress(service) ? 'XX' : 'OO' };
}

function classOf(service: Service): number {
  const { pattern } = service;
  if (isFreight(pattern)) return 6;
  if (pattern.isEmptyStock) return 5;
  if (pattern.operator === 'TL' || pattern.operator === 'XR') return 9;
  return isExpress(service) ? 1 : 2;
}

export function headcodeOf({ service, hour }: Train): string {
  if (isBus(service.pattern)) return '0B00';
  const letter = ROUTE_LETTERS.charAt(
    Buffer.from(service.pattern.route).reduce((a, b) => a + b) % ROUTE_LETTERS.length,
  );
  return `${classOf(service)}${letter}${String(((hour % 24) * 8 + service.index) % 100).padStart(2, '0')}`;
}

/** A link as it applies to one hour's trains. */
export interface Meeting extends Pick<Link, 'kind' | 'mainIndex'> {
  readonly main: Train;
  readonly other: Train;
}

export function meetingsOf({ service, hour }: Train): Meeting[] {
  const meetings = service.links.map(({ kind, main, mainIndex, other, hoursLater }) => {
    const mainHour = main === service ? hour : hour - hoursLater;
    return {
      kind,
      mainIndex,
      main: { service: main, hour: mainHour },
      other: { service: other, hour: mainHour + hoursLater },
    };
  });
  return meetings.filter(({ main, other }) => isTimetabled(main) && isTimetabled(other));
}

import { HOUR_MS, type Instant } from '@train-times/core/time/instant';
import type { Departure, DemoRailway } from '../../railway/railway.ts';

const FIRST_NUMBER = 10_000_000;
/** Darwin's counter also comes round again. */
const CYCLE_HOURS = 1000;

/** A number for the train, then the station's TIPLOC, then a digit if the train has been there before. */
export function darwinIdOf({ services }: DemoRailway, { train: { service, hour }, index }: Departure): string {
  const number = FIRST_NUMBER + (hour % CYCLE_HOURS) * services.length + service.index;
  const { location } = service.stops[index]!;
  const isReturn = service.stops.findIndex((stop) => stop.location === location) < index;
  return `${number}${location.tiploc.padEnd(7, '_')}${isReturn ? 2 : '_'}`;
}

export function departureWithId(railway: DemoRailway, id: string, now: Instant): Departure | null {
  const number = Number.parseInt(id) - FIRST_NUMBER;
  const service = railway.services[number % railway.services.length];
  const hourOfCycle = Math.floor(number / railway.services.length);
  const hour = hourOfCycle + Math.round((now / HOUR_MS - hourOfCycle) / CYCLE_HOURS) * CYCLE_HOURS;
  const departures = service?.stops
    .slice(0, -1)
    .flatMap(({ isCall }, index) => (isCall ? { train: { service, hour }, index } : []));
  return departures?.find((departure) => darwinIdOf(railway, departure) === id) ?? null;
}

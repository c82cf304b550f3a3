import { HOUR_MS, type Instant } from '@train-times/core/time/instant';
import { once } from '@train-times/data/once';
import type { Service, Train } from './model.ts';
import { layLines } from './patterns/lines.ts';
import { planTimetable } from './timetable.ts';
import { carriesPassengers, isTimetabled } from './train.ts';

export interface Departure {
  readonly train: Train;
  /** The station, as an index into the service's stops. */
  readonly index: number;
}

/** The trains of a service for which the time from `firstMs` to `lastMs` past their hour overlaps a period. */
function trainsOverlapping(service: Service, firstMs: number, lastMs: number, from: Instant, to: Instant): Train[] {
  const firstHour = Math.ceil((from - lastMs) / HOUR_MS);
  const length = Math.floor((to - firstMs) / HOUR_MS) - firstHour + 1;
  return Array.from({ length }, (_, i) => ({ service, hour: firstHour + i })).filter(isTimetabled);
}

/** An invented timetable on the real network. It holds no state: `progressOf` tells how a train is doing. */
export class DemoRailway {
  readonly services: readonly Service[] = planTimetable(layLines());
  private readonly departuresByCrs: Map<string | null, { service: Service; index: number }[]>;

  constructor() {
    const departures = this.services
      .filter(({ pattern }) => carriesPassengers(pattern))
      .flatMap((service) =>
        service.stops.slice(0, -1).flatMap(({ isCall }, index) => (isCall ? { service, index } : [])),
      );
    this.departuresByCrs = Map.groupBy(departures, ({ service, index }) => service.stops[index]!.location.crs);
  }

  /** Passenger departures from a station whose working times fall in a period, in no order. */
  departures(crs: string, from: Instant, to: Instant): Departure[] {
    return (this.departuresByCrs.get(crs) ?? []).flatMap(({ service, index }) => {
      const leavesMs = service.stops[index]!.departureMs!;
      return trainsOverlapping(service, leavesMs, leavesMs, from, to).map((train) => ({ train, index }));
    });
  }

  /** Everything that is booked to be under way at some time in a period. */
  trains(from: Instant, to: Instant): Train[] {
    return this.services.flatMap((service) =>
      trainsOverlapping(service, service.stops[0]!.departureMs!, service.stops.at(-1)!.arrivalMs!, from, to),
    );
  }
}

export const loadDemoRailway = once(() => new DemoRailway());

import type { Place } from '@train-times/core/geometry/place';
import type { OperatorCode, StockName } from './fleet.ts';
import type { Cause } from './reasons.ts';

/** Something that befalls a train. `at` and `until` are the codes of stations where it calls. */
export type Mishap =
  /** Loses time little by little after a station. */
  | { readonly kind: 'slowed'; readonly at: string; readonly minutes: number; readonly cause: Cause }
  /** Stands at a station, and nobody knows for how long. */
  | { readonly kind: 'held'; readonly at: string; readonly minutes: number; readonly cause: Cause }
  | { readonly kind: 'startsLate'; readonly minutes: number; readonly cause: Cause }
  | { readonly kind: 'cancelled'; readonly cause: Cause }
  | { readonly kind: 'endsShort'; readonly at: string; readonly cause: Cause }
  /** Sends no report from its arrival at one station until its arrival at another. */
  | { readonly kind: 'silent'; readonly at: string; readonly until: string }
  | { readonly kind: 'changesPlatform'; readonly at: string };

/** Minutes past each hour, alone or with what befalls that train every time. */
type Slot = number | readonly [minute: number, mishap: Mishap];

/** A line of route and how it is worked. */
export interface Pattern {
  readonly operator: OperatorCode;
  readonly stock: StockName;
  readonly carriages: number;
  /** Station codes in order. `A .. B` also calls everywhere between the two, and `(A)` is passed without calling. */
  readonly route: string;
  readonly outward: readonly Slot[];
  readonly back: readonly Slot[];
  /** The station whose clock the slots refer to. Otherwise it is where each train starts. */
  readonly timedAt?: string;
  /** Rear carriages that leave the outward train at the start of their own route, and join the one coming back. */
  readonly portion?: { readonly route: string; readonly carriages: number };
  readonly isEmptyStock?: boolean;
}

export interface Location extends Place {
  readonly tiploc: string;
  /** Null at a junction. */
  readonly crs: string | null;
  readonly name: string;
}

/** A location on a route. */
export interface Waypoint {
  readonly location: Location;
  readonly isCall: boolean;
  readonly metres: number;
}

/** A pattern laid on the ground, facing outward. */
export interface Line {
  readonly pattern: Pattern;
  readonly route: readonly Waypoint[];
  /** Empty unless the train divides. */
  readonly portionRoute: readonly Waypoint[];
}

/** Working times count from the top of a train's hour. At a passing point the departure is the time of passing. */
export interface Stop {
  readonly location: Location;
  readonly isCall: boolean;
  readonly arrivalMs: number | null;
  readonly departureMs: number | null;
  readonly carriages: number;
  platform: string | null;
}

/** A journey that is made at the same minutes past every hour. */
export interface Service {
  readonly index: number;
  readonly pattern: Pattern;
  readonly stops: readonly Stop[];
  readonly mishap: Mishap | null;
  /** Both services of a link list it. */
  readonly links: Link[];
}

/** `other` divides from `main`, joins it, or is the next working of its carriages. */
export interface Link {
  readonly kind: 'divide' | 'join' | 'next';
  readonly main: Service;
  readonly other: Service;
  /** Where they meet, as an index into the stops of `main`. */
  readonly mainIndex: number;
  readonly hoursLater: number;
}

/** One hour's journey of a service. */
export interface Train {
  readonly service: Service;
  /** Hours since the Unix epoch. */
  readonly hour: number;
}

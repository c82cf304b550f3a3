import type { Formation } from '../api/service.ts';
import type { Instant } from '../time/instant.ts';

/** One arrival, departure or pass. What is not known is null. */
export interface Timing {
  /** The public timetable's time. */
  readonly booked: Instant | null;
  /** The working timetable's time, to the half minute. The live boards do not give it. */
  readonly working: Instant | null;
  readonly expected: Instant | null;
  readonly actual: Instant | null;
  /** "Delayed": late by an amount that nobody knows yet. */
  readonly isDelayUnknown: boolean;
  /** "No report": the feed takes it to have happened, and has no time for it. */
  readonly isUnreported: boolean;
}

export interface TimingPoint {
  readonly tiploc: string | null;
  readonly crs: string | null;
  readonly name: string;
  /** Passengers can use a call. A halt is a stop for the railway's own purposes. */
  readonly kind: 'call' | 'halt' | 'pass';
  readonly arrival: Timing | null;
  /** At a passing point, the time of passing. */
  readonly departure: Timing | null;
  readonly isCancelled: boolean;
  readonly platform: string | null;
  /** The platform shown before this one, if it has changed. */
  readonly formerPlatform: string | null;
  readonly carriages: number | null;
}

export type Vehicle = 'train' | 'bus' | 'ferry';

/** Another service that leaves a run, joins it, or carries its passengers on. */
export interface Portion {
  readonly kind: 'divides' | 'joins' | 'links';
  /** Where it meets the run, as an index into the run's points. */
  readonly atIndex: number;
  /** In running order, the meeting place included. */
  readonly points: readonly TimingPoint[];
  readonly vehicle: Vehicle;
  /** Which end of the train it is. */
  readonly end: 'front' | 'rear' | null;
  readonly isCancelled: boolean;
}

/** One service on one day. A run never changes: news of the train makes a new one, so results can be kept by identity. */
export interface Run {
  /** Tells runs of one source apart. Unlike a service id, it does not outlive the source. */
  readonly key: string;
  readonly vehicle: Vehicle;
  readonly headcode: string | null;
  readonly operatorCode: string;
  readonly operatorName: string;
  /** In running order. A run read from a departure board starts at that board's station. */
  readonly points: readonly TimingPoint[];
  readonly portions: readonly Portion[];
  readonly delayReason: string | null;
  readonly cancelReason: string | null;
  readonly formation: Formation | null;
  /** False once the source has lost sight of the train, and this is the last that was heard. */
  readonly isLive: boolean;
}

/** A run as seen from one of its stations. */
export interface Call {
  readonly serviceId: string;
  readonly run: Run;
  /** The station, as an index into the run's points. */
  readonly index: number;
  /** Where the train now goes, as this station announces it. A dividing train has several. */
  readonly destinations: readonly { readonly id: string; readonly name: string; readonly via: string | null }[];
}

import type { Instant } from '@train-times/core/time/instant';
import type { UndergroundLine } from '@train-times/data/underground-lines';

/** One train's predicted arrival at one stop. The Underground publishes no timetable or departures to go with it. */
export interface Prediction {
  readonly stopId: string;
  readonly line: UndergroundLine;
  /** Unique only within a line. Null for a train that the signalling has not identified. */
  readonly number: string | null;
  readonly expectedAt: Instant;
  /** Null for "Check Front of Train". A place that is not a station, such as a depot, has an empty id. */
  readonly destination: { readonly id: string; readonly name: string; readonly via: string | null } | null;
  readonly viaStopIds: readonly string[];
  readonly towards: string | null;
  readonly direction: string | null;
  readonly platform: string | null;
  readonly location: string | null;
  /** The stops that `location` names. */
  readonly nearStopIds: readonly string[];
}

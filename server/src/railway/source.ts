import type { RichText } from '@train-times/core/api/common';
import type { Call } from '@train-times/core/railway/run';
import type { ServiceRef } from '@train-times/core/railway/service-id';
import type { Instant } from '@train-times/core/time/instant';

/** Something learned from a feed, with how far it can be trusted. */
export interface Sourced<T> {
  readonly value: T;
  readonly stale: boolean;
  readonly generatedAt: Instant;
}

export interface StationCalls {
  readonly calls: readonly Call[];
  readonly messages: readonly RichText[];
  /** Where the list ends, if the source could not reach the end of the two hours. */
  readonly listedUntil?: Instant;
}

export interface ServiceCall extends Call {
  /** Until the service starts: the call at which an earlier one hands its train over. */
  readonly formedBy?: Call;
}

/**
 * Where runs come from. Boards, details and positions are made from these answers, whichever feed gave them.
 * A source with nothing fresh or remembered throws `FeedUnavailable`; it never answers with an empty list instead.
 */
export interface RailSource {
  /** The calls that leave a station in the next two hours, in booked order. */
  departures(crs: string): Promise<Sourced<StationCalls>>;
  /** Trains approaching, standing at and just gone from a station, with their earlier reports. */
  trainsAround(crs: string): Promise<Sourced<readonly Call[]>>;
  /** One whole service, or null if there is none such. */
  service(ref: ServiceRef): Promise<Sourced<ServiceCall> | null>;
  /** Every passenger train now running, each seen from its first call. Null where the source cannot know them all. */
  runningTrains(): Promise<Sourced<readonly Call[]> | null>;
}

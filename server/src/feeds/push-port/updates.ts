import type { RichText } from '@train-times/core/api/common';
import type { Portion, TimingPoint, Vehicle } from '@train-times/core/railway/run';
import type { Instant } from '@train-times/core/time/instant';
import type { TimeOfDay } from '@train-times/core/time/rail-time';
import type { Coach } from '../darwin-formation.ts';

// These are stored as JSON, so a field may be added but not renamed. Times stay dateless because they are also how a
// message names a place in a schedule, and the message may arrive first.

/** One visit to a place. The booked times tell apart the two visits of a train that loops. */
export interface Visit {
  readonly tiploc: string;
  readonly arrives?: TimeOfDay;
  readonly departs?: TimeOfDay;
  readonly passes?: TimeOfDay;
  readonly publicArrives?: TimeOfDay;
  readonly publicDeparts?: TimeOfDay;
}

export interface ScheduledVisit extends Visit {
  readonly kind: TimingPoint['kind'];
  readonly isCancelled?: true;
  readonly cancelCode?: string;
  /** Only the timetable file gives it. */
  readonly platform?: string;
  readonly formationId?: string;
  /** The TIPLOC to announce here in place of the real destination. */
  readonly falseDestination?: string;
  /** What a change of route adds to the times from here on. */
  readonly rerouteMinutes?: number;
}

export interface Schedule {
  readonly uid: string;
  readonly startDate: string;
  readonly headcode?: string;
  readonly operatorCode: string;
  readonly vehicle: Vehicle;
  readonly carriesPassengers: boolean;
  /** Deleted, inactive, or run only as required and not yet called for. */
  readonly isWithdrawn?: true;
  readonly cancelCode?: string;
  readonly startsAt: Instant;
  readonly endsAt: Instant;
  readonly visits: readonly ScheduledVisit[];
}

export interface Forecast {
  readonly expected?: TimeOfDay;
  readonly actual?: TimeOfDay;
  readonly isDelayUnknown?: true;
}

/** All that is currently said of one visit. */
export interface Report extends Visit {
  readonly arrival?: Forecast;
  /** At a passing point, the pass. */
  readonly departure?: Forecast;
  readonly platform?: string;
  readonly isPlatformSuppressed?: true;
  readonly isSuppressed?: true;
  readonly carriages?: number;
  readonly detachesFromFront?: true;
  readonly delayCode?: string;
}

export interface Running {
  readonly delayCode?: string;
  readonly isReversed?: true;
}

export interface Association {
  readonly kind: Portion['kind'] | 'forms';
  /** The train that runs through, or that comes first. */
  readonly main: Visit & { readonly rid: string };
  readonly other: Visit & { readonly rid: string };
  readonly isCancelled?: true;
  readonly isDeleted?: true;
}

export interface CoachList {
  readonly formationId: string;
  readonly coaches: readonly Omit<Coach, 'loadingPercent'>[];
}

export interface Loading extends Visit {
  readonly formationId: string;
  readonly coaches: readonly { readonly label: string; readonly percent: number }[];
}

export interface Notice {
  readonly id: string;
  readonly stations: readonly string[];
  readonly text: RichText;
  readonly hidesTrains?: true;
}

export type TrainUpdate = { readonly rid: string } & (
  | { readonly type: 'schedule'; readonly schedule: Schedule }
  | { readonly type: 'deactivated' }
  | { readonly type: 'reports'; readonly running: Running; readonly reports: readonly Report[] }
  | { readonly type: 'association'; readonly association: Association }
  | { readonly type: 'formations'; readonly lists: readonly CoachList[] }
  | { readonly type: 'loading'; readonly loading: Loading }
);

export type DarwinState = 'up' | 'rebuilding' | 'down';

export type Update =
  | TrainUpdate
  | { readonly type: 'notice'; readonly notice: Notice }
  | { readonly type: 'heartbeat'; readonly darwin: DarwinState };

import type { Timing, TimingPoint } from '@train-times/core/railway/run';
import { isReported } from '@train-times/core/railway/timings';
import { MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import type { TimeOfDay } from '@train-times/core/time/rail-time';
import { bookedTimeline, reportedInstant } from '../../feeds/push-port/times.ts';
import type { Forecast, Schedule, ScheduledVisit } from '../../feeds/push-port/updates.ts';
import { coachesAt } from './formation.ts';
import type { Reference } from './reference.ts';
import { findVisit, type HeardReport, type Train } from './train.ts';

/** A timing point, with what it was made from. */
export interface Stop {
  readonly point: TimingPoint;
  readonly visit: ScheduledVisit;
  readonly report: HeardReport | undefined;
}

export interface ShownTrain extends Train {
  readonly schedule: NonNullable<Train['schedule']>;
  readonly stops: readonly Stop[];
}

function timingOf(booked: Instant | null, working: Instant | null, forecast: Forecast = {}): Timing | null {
  const planned = booked ?? working;
  if (planned === null) return null;
  const reported = (time?: TimeOfDay) => (time === undefined ? null : reportedInstant(time, planned));
  const actual = reported(forecast.actual);
  const isDelayUnknown = actual === null && forecast.isDelayUnknown === true;
  const expected = actual === null && !isDelayUnknown ? reported(forecast.expected) : null;
  return { booked, working, expected, actual, isDelayUnknown, isUnreported: false };
}

function stopsOf(train: Train, schedule: Schedule, reference: Reference): Stop[] {
  const instantOf = bookedTimeline(schedule.startDate);
  let rerouteMs = 0;
  const booked = (time?: TimeOfDay) => (time === undefined ? null : instantOf(time));
  // Public times stay as advertised, since passengers and service ids know a train by them.
  const working = (time?: TimeOfDay) => (time === undefined ? null : instantOf(time) + rerouteMs);

  return schedule.visits.map((visit) => {
    rerouteMs += (visit.rerouteMinutes ?? 0) * MINUTE_MS;
    const report = findVisit(train.reports, visit);
    const platform = visit.kind === 'call' && !report?.isPlatformSuppressed ? (report ?? visit).platform : undefined;
    const point = {
      tiploc: visit.tiploc,
      crs: reference.crsOf(visit.tiploc),
      name: reference.nameOf(visit.tiploc),
      kind: visit.kind,
      arrival: timingOf(booked(visit.publicArrives), working(visit.arrives), report?.arrival),
      departure: timingOf(booked(visit.publicDeparts), working(visit.departs ?? visit.passes), report?.departure),
      isCancelled: visit.isCancelled ?? false,
      platform: platform ?? null,
      formerPlatform: platform ? (report?.formerPlatform ?? null) : null,
      carriages: report?.carriages ?? (coachesAt(train, visit).length || null),
    };
    return { point, visit, report };
  });
}

const unreported = (timing: Timing | null): Timing | null =>
  timing?.actual === null ? { ...timing, expected: null, isDelayUnknown: false, isUnreported: true } : timing;

/** Whatever has no actual time, and comes before something that has one, happened without a report. */
function withMissedReports(stops: Stop[]): Stop[] {
  const lastReported = stops.findLastIndex(({ point }) => isReported(point));
  return stops.map((stop, index) => {
    const { point } = stop;
    if (index > lastReported || point.isCancelled) return stop;
    const departure = index < lastReported ? unreported(point.departure) : point.departure;
    return { ...stop, point: { ...point, arrival: unreported(point.arrival), departure } };
  });
}

/**
 * The one gate between what Darwin has said and what the public may see. It withholds whole trains (freight, empty
 * stock, deleted and deactivated ones), the places where a service is suppressed, and suppressed platforms.
 */
export function shown(train: Train, reference: Reference): ShownTrain | null {
  const { schedule, activity } = train;
  if (!schedule?.carriesPassengers || schedule.isWithdrawn || !activity?.isActive) return null;
  const stops = withMissedReports(stopsOf(train, schedule, reference)).filter(({ report }) => !report?.isSuppressed);
  return stops.some(({ point }) => point.kind === 'call') ? { ...train, schedule, stops } : null;
}

import type { Instant } from '@train-times/core/time/instant';
import type {
  Association,
  CoachList,
  Loading,
  Report,
  Running,
  Schedule,
  TrainUpdate,
  Visit,
} from '../../feeds/push-port/updates.ts';
import { isSameVisit } from '../../feeds/push-port/visit.ts';

/**
 * A fact, with when Darwin sent it. Only a fact at least as new replaces it. That one rule makes a repeated message
 * harmless, lets partitions be read in any order, and lets an hourly snapshot be laid under the messages since.
 */
export type Heard<Fact> = Fact & { readonly sentAt: Instant };

/** What the timetable file says gives way to anything on the stream. */
export const FROM_TIMETABLE: Instant = 0;

export type HeardReport = Heard<Report> & { readonly formerPlatform?: string };

/** All that Darwin has said of one train, including what must not be shown. It is stored as JSON. */
export interface Train {
  readonly rid: string;
  readonly firstHeardAt: Instant;
  /** Other news of a train can come before its schedule. */
  readonly schedule?: Heard<Schedule>;
  readonly activity?: Heard<{ readonly isActive: boolean }>;
  readonly running?: Heard<Running>;
  readonly reports?: readonly HeardReport[];
  readonly associations?: readonly Heard<Association>[];
  readonly formations?: Heard<{ readonly lists: readonly CoachList[] }>;
  readonly loadings?: readonly Heard<Loading>[];
}

export const findVisit = <Fact extends Visit>(facts: readonly Fact[] | undefined, visit: Visit) =>
  facts?.find((fact) => isSameVisit(fact, visit));

const newer = <Fact extends Heard<object>>(known: Fact | undefined, fact: Fact) =>
  known && known.sentAt > fact.sentAt ? known : fact;

export function withNewer<Fact extends Heard<object>>(
  known: readonly Fact[] | undefined,
  fact: Fact,
  isSame: (a: Fact, b: Fact) => boolean,
): readonly Fact[] {
  const index = known?.findIndex((other) => isSame(other, fact)) ?? -1;
  return known && index >= 0 ? known.with(index, newer(known[index], fact)) : [...(known ?? []), fact];
}

const isSameAssociation = (a: Association, b: Association) =>
  a.kind === b.kind && a.main.rid === b.main.rid && a.other.rid === b.other.rid && a.main.tiploc === b.main.tiploc;

function withSchedule(train: Train, schedule: Schedule, sentAt: Instant): Train {
  // A streamed schedule has no platforms, so the timetable's are kept, whichever of the two came first.
  const incoming = { ...schedule, sentAt };
  const winner = newer(train.schedule, incoming);
  const planned = sentAt === FROM_TIMETABLE ? incoming : train.schedule;
  const visits =
    winner === planned
      ? winner.visits
      : winner.visits.map((visit) => ({ ...visit, platform: findVisit(planned?.visits, visit)?.platform }));
  return { ...train, schedule: { ...winner, visits }, activity: newer(train.activity, { isActive: true, sentAt }) };
}

/** A suppressed platform was never shown, or has been taken back, so it does not become anyone's former platform. */
function formerPlatformAfter(train: Train, report: Report): string | undefined {
  if (!report.platform) return undefined;
  const before: Partial<HeardReport> | undefined =
    findVisit(train.reports, report) ?? findVisit(train.schedule?.visits, report);
  if (!before || before.isPlatformSuppressed) return undefined;
  return before.platform === report.platform ? before.formerPlatform : before.platform;
}

export function withUpdate(train: Train, update: TrainUpdate, sentAt: Instant): Train {
  switch (update.type) {
    case 'schedule':
      return withSchedule(train, update.schedule, sentAt);
    case 'deactivated':
      return { ...train, activity: newer(train.activity, { isActive: false, sentAt }) };
    case 'reports':
      return {
        ...train,
        running: newer(train.running, { ...update.running, sentAt }),
        reports: update.reports
          .map((report): HeardReport => ({ ...report, formerPlatform: formerPlatformAfter(train, report), sentAt }))
          .reduce((known, report) => withNewer(known, report, isSameVisit), train.reports),
      };
    case 'association':
      return {
        ...train,
        associations: withNewer(train.associations, { ...update.association, sentAt }, isSameAssociation),
      };
    case 'formations':
      return { ...train, formations: newer(train.formations, { lists: update.lists, sentAt }) };
    case 'loading':
      return { ...train, loadings: withNewer(train.loadings, { ...update.loading, sentAt }, isSameVisit) };
  }
}

/** A snapshot says all that is true of a train in it, so what it left out has been withdrawn. */
export function withoutNewsBefore(train: Train, takenAt: Instant): Train {
  const { running, reports, associations, formations, loadings } = train;
  const isCurrent = (fact?: Heard<object>) => !fact || fact.sentAt === FROM_TIMETABLE || fact.sentAt >= takenAt;
  if ([running, reports, associations, formations, loadings].flat().every(isCurrent)) return train;
  return {
    ...train,
    running: isCurrent(running) ? running : undefined,
    reports: reports?.filter(isCurrent),
    associations: associations?.filter(isCurrent),
    formations: isCurrent(formations) ? formations : undefined,
    loadings: loadings?.filter(isCurrent),
  };
}

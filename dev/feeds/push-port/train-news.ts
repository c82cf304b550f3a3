import { railClock } from '@train-times/core/time/rail-time';
import { coachesAt, loadingAt } from '../../railway/coaches.ts';
import type { Progress, Report, StopProgress } from '../../railway/progress.ts';
import { reasonCode } from '../../railway/reasons.ts';
import { meetingsOf } from '../../railway/train.ts';
import { element, textElement } from '../wire.ts';
import { association, bookedTimesAt, formationId, identityOf, schedule } from './schedules.ts';

const isSameReport = (a: Report | null, b: Report | null) => a?.time === b?.time && a?.state === b?.state;

function isSameStop(a: StopProgress, b: StopProgress): boolean {
  return a.platform === b.platform && isSameReport(a.arrival, b.arrival) && isSameReport(a.departure, b.departure);
}

function forecast(name: string, report: Report | null): string {
  if (!report) return '';
  const time = railClock(report.time);
  return element(
    name,
    report.state === 'actual'
      ? { at: time, src: 'TD' }
      : { et: time, delayed: report.state === 'delayed', src: 'Darwin' },
  );
}

function trainStatus({ train, stops, delayCause }: Progress, indexes: readonly number[]): string {
  const locations = indexes.map((index) => {
    const { stop, arrival, departure, platform, length } = stops[index]!;
    return element(
      'ns5:Location',
      { tpl: stop.location.tiploc, ...bookedTimesAt(train, index) },
      forecast('ns5:arr', arrival),
      forecast(stop.isCall ? 'ns5:dep' : 'ns5:pass', departure),
      platform ? textElement('ns5:plat', platform) : '',
      length ? textElement('ns5:length', length) : '',
    );
  });
  return element(
    'TS',
    identityOf(train),
    delayCause ? textElement('ns5:LateReason', reasonCode(delayCause)) : '',
    ...locations,
  );
}

function formations(progress: Progress): string[] {
  const { rid } = identityOf(progress.train);
  const atEachEnd = [coachesAt(progress, 0), coachesAt(progress, progress.stops.length - 1)];
  const byLength = new Map(atEachEnd.map((coaches) => [coaches.length, coaches]));
  if (byLength.has(0)) return [];
  const lists = [...byLength].map(([length, coaches]) => {
    const listed = coaches.map(({ number, coachClass, toilet }) =>
      element('ns4:coach', { coachNumber: number, coachClass }, textElement('ns4:toilet', toilet)),
    );
    return element('ns4:formation', { fid: formationId(rid, length) }, element('ns4:coaches', {}, ...listed));
  });
  return [element('scheduleFormations', { rid }, ...lists)];
}

function loading(progress: Progress, index: number): string[] {
  const coaches = loadingAt(progress, index)?.map((percent, i) =>
    textElement('ns6:loading', percent, { coachNumber: i + 1 }),
  );
  if (!coaches) return [];
  const { rid } = identityOf(progress.train);
  const where = { tpl: progress.stops[index]!.stop.location.tiploc, ...bookedTimesAt(progress.train, index) };
  return [element('formationLoading', { fid: formationId(rid, coaches.length), rid, ...where }, ...coaches)];
}

/** The stream's items that take a listener from one state of a train to a later one. Null means that they know nothing of it. */
export function trainNews(before: Progress | null, after: Progress): string[] {
  const isFirstNews = before?.hasNews !== after.hasNews;
  const changed = after.stops.flatMap((stop, i) => (isFirstNews || !isSameStop(before.stops[i]!, stop) ? i : []));
  const coachLists = isFirstNews ? formations(after) : [];
  const isReplanned = !before || before.cancelCause !== after.cancelCause || coachLists.length > 0;
  return [
    ...(isReplanned ? [schedule(after)] : []),
    ...(before ? [] : meetingsOf(after.train).map((meeting) => association('association', 'ns3:', meeting))),
    ...coachLists,
    ...(changed.length > 0 ? [trainStatus(after, changed)] : []),
    ...changed.flatMap((index) => loading(after, index)),
  ];
}

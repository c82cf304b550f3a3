import { HOUR_MS, MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { railClock, railDate, railOffsetMs } from '@train-times/core/time/rail-time';
import { coachesAt } from '../../railway/coaches.ts';
import type { Train } from '../../railway/model.ts';
import type { Progress } from '../../railway/progress.ts';
import { reasonCode } from '../../railway/reasons.ts';
import { publicArrival } from '../../railway/running-times.ts';
import { carriesPassengers, headcodeOf, planningCodesOf, startOf, type Meeting } from '../../railway/train.ts';
import { element, textElement, type Attributes } from '../wire.ts';

const CATEGORIES = { divide: 'VV', join: 'JJ', next: 'NP' };

export function identityOf(train: Train) {
  const ssd = railDate(startOf(train));
  const serial = 7_000_000 + (train.hour % 100) * 10_000 + train.service.index;
  return { rid: `${ssd.replaceAll('-', '')}${serial}`, uid: planningCodesOf(train.service).uid, ssd };
}

/** A train that is under way when the clocks go back keeps its booked times in summer time. */
function bookedClock(instant: Instant, startsAt: Instant): string {
  return railClock(instant + Math.max(0, railOffsetMs(startsAt) - railOffsetMs(instant)));
}

/** Darwin tells one visit to a place from another by these. */
export function bookedTimesAt(train: Train, index: number): Attributes {
  const { service, hour } = train;
  const { isCall, arrivalMs, departureMs } = service.stops[index]!;
  const clock = (ms: number) => bookedClock(hour * HOUR_MS + ms, startOf(train));
  const working = (ms: number | null) => ms !== null && clock(ms) + (ms % MINUTE_MS ? ':30' : '');
  if (!isCall) return { wtp: working(departureMs) };
  const isPublic = carriesPassengers(service.pattern);
  return {
    wta: working(arrivalMs),
    wtd: working(departureMs),
    pta: isPublic && arrivalMs !== null && clock(publicArrival(arrivalMs)),
    ptd: isPublic && departureMs !== null && clock(departureMs),
  };
}

export const formationId = (rid: string, length: number) => `${rid}-${String(length).padStart(3, '0')}`;

function headingOf(train: Train): Attributes {
  const { pattern } = train.service;
  const { status, category } = planningCodesOf(train.service);
  const isPassengerSvc = !carriesPassengers(pattern) && 'false';
  return {
    ...identityOf(train),
    trainId: headcodeOf(train),
    toc: pattern.operator,
    status,
    trainCat: category,
    isPassengerSvc,
  };
}

function location(prefix: string, train: Train, index: number, isEnd: boolean, attributes: Attributes): string {
  const { isCall, location } = train.service.stops[index]!;
  const [kind, act] = isEnd ? ['DT', 'TF'] : index === 0 ? ['OR', 'TB'] : ['IP', 'T '];
  const name = isCall ? (carriesPassengers(train.service.pattern) ? kind : `OP${kind}`) : 'PP';
  return element(prefix + name, {
    tpl: location.tiploc,
    act: isCall && act,
    ...bookedTimesAt(train, index),
    ...attributes,
  });
}

/** A train as the timetable file has it. */
export function journey(train: Train): string {
  const locations = train.service.stops.map((stop, i) =>
    location('', train, i, stop.departureMs === null, { plat: stop.platform }),
  );
  return element('Journey', headingOf(train), ...locations);
}

/** A train as the stream has it. One that is cut short keeps its cancelled destination, and gains another. */
export function schedule(progress: Progress): string {
  const { train, stops, cancelCause } = progress;
  const { rid } = identityOf(train);
  const lastLiveIndex = stops.findLastIndex(({ isCancelled }) => !isCancelled);
  const locations = stops.map(({ departure, isCancelled, length }, i) => {
    const fid = coachesAt(progress, i).length > 0 && formationId(rid, length);
    return location('ns2:', train, i, !departure || i === lastLiveIndex, { can: isCancelled, fid });
  });
  return element(
    'schedule',
    headingOf(train),
    ...locations,
    cancelCause ? textElement('ns2:cancelReason', reasonCode(cancelCause)) : '',
  );
}

export function association(name: string, prefix: string, { kind, main, mainIndex, other }: Meeting): string {
  const side = (role: string, train: Train, index: number) =>
    element(prefix + role, { rid: identityOf(train).rid, ...bookedTimesAt(train, index) });
  return element(
    name,
    { tiploc: main.service.stops[mainIndex]!.location.tiploc, category: CATEGORIES[kind] },
    side('main', main, mainIndex),
    side('assoc', other, kind === 'join' ? other.service.stops.length - 1 : 0),
  );
}

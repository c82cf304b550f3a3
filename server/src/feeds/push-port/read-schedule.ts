import type { Vehicle } from '@train-times/core/railway/run';
import { childOf, childrenOf, flag, required, textOf, type Element } from './element.ts';
import { bookedTimeline } from './times.ts';
import type { Schedule, ScheduledVisit } from './updates.ts';
import { firstTimeOf, readVisit } from './visit.ts';

const PUBLIC_STOP = /^(OR|IP|DT)$/;
const LOCATION = /^(PP|(OP)?(OR|IP|DT))$/;
const TIPLOC_LENGTH = 7;

const FREIGHT_STATUS = /^[F2T3]$/;
/** Empty stock, departmental, freight, light engines, and staff or unadvertised trains. */
const NON_PASSENGER_CATEGORY = /^([EDHJZ].|OS|OU|XU)$/;

function vehicleOf(status: string): Vehicle {
  if (status === 'B' || status === '5') return 'bus';
  return status === 'S' || status === '4' ? 'ferry' : 'train';
}

function kindOf({ name, attributes }: Element): ScheduledVisit['kind'] {
  if (name === 'PP') return 'pass';
  return PUBLIC_STOP.test(name) && (attributes.pta || attributes.ptd) ? 'call' : 'halt';
}

function readScheduledVisit(location: Element, isTrainCancelled: true | undefined): ScheduledVisit {
  // The v6 timetable has `ftl` (a padded TIPLOC and a visit number) for `tpl`, and `cc` for `cancelReason`.
  const { ftl, can, cc, plat, fid, fd, rdelay } = location.attributes;
  return Object.assign(readVisit(ftl?.slice(0, TIPLOC_LENGTH).trim() ?? required(location, 'tpl'), location), {
    kind: kindOf(location),
    isCancelled: flag(can) ?? isTrainCancelled,
    cancelCode: textOf(childOf(location, 'cancelReason')) ?? cc,
    platform: plat?.trim() || undefined,
    formationId: fid,
    falseDestination: fd,
    rerouteMinutes: Number.parseInt(rdelay ?? '') || undefined,
  });
}

/** Reads a streamed `schedule` or a timetable's `Journey`. */
export function readSchedule(element: Element): Schedule {
  const { trainId, status = 'P', trainCat = 'OO', isPassengerSvc = 'true', isActive = 'true' } = element.attributes;
  const { can, deleted, qtrain } = element.attributes;
  const startDate = required(element, 'ssd', /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
  const visits = childrenOf(element)
    .filter(({ name }) => LOCATION.test(name))
    .map((location) => readScheduledVisit(location, flag(can)));

  const times = visits.map(firstTimeOf).filter((time) => time !== undefined);
  if (times.length === 0 || times.length < visits.length) throw new Error(`<${element.name}> lacks booked times`);
  const instants = times.map(bookedTimeline(startDate));

  return {
    uid: required(element, 'uid'),
    startDate,
    headcode: trainId,
    operatorCode: required(element, 'toc'),
    vehicle: vehicleOf(status),
    carriesPassengers: !!flag(isPassengerSvc) && !FREIGHT_STATUS.test(status) && !NON_PASSENGER_CATEGORY.test(trainCat),
    isWithdrawn: flag(deleted) ?? flag(qtrain) ?? (flag(isActive) ? undefined : true),
    cancelCode: textOf(childOf(element, 'cancelReason')),
    startsAt: Math.min(...instants),
    endsAt: Math.max(...instants),
    visits,
  };
}

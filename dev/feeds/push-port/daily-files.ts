import { randomUUID } from 'node:crypto';
import type { Instant } from '@train-times/core/time/instant';
import type { DailyFile } from '@train-times/server/feeds/push-port/feed';
import { OPERATORS } from '../../railway/fleet.ts';
import type { Service, Train } from '../../railway/model.ts';
import { cancelReason, CAUSES, delayReason, reasonCode, type Cause } from '../../railway/reasons.ts';
import { meetingsOf, viaOf } from '../../railway/train.ts';
import { darwinTimestamp, element, XML_DECLARATION } from '../wire.ts';
import { association, journey } from './schedules.ts';

function viaRules(service: Service): string[] {
  const dest = service.stops.at(-1)!.location.tiploc;
  return service.stops.flatMap(({ location, isCall }, index) => {
    const via = isCall && viaOf(service, index);
    return via ? element('Via', { at: location.crs, dest, loc1: via.tiploc, viatext: `via ${via.name}` }) : [];
  });
}

function reference(timetableId: string, services: readonly Service[]): string {
  const locations = new Set(services.flatMap(({ stops }) => stops.map(({ location }) => location)));
  const reasons = (wording: (cause: Cause) => string) =>
    CAUSES.map((cause) => element('Reason', { code: reasonCode(cause), reasontext: wording(cause) }));
  return element(
    'PportTimetableRef',
    { timetableId, xmlns: 'http://www.thalesgroup.com/rtti/XmlRefData/v4' },
    ...[...locations].map(({ tiploc, crs, name }) => element('LocationRef', { tpl: tiploc, crs, locname: name })),
    ...Object.entries(OPERATORS).map(([toc, { name }]) => element('TocRef', { toc, tocname: name })),
    element('LateRunningReasons', {}, ...reasons(delayReason)),
    element('CancellationReasons', {}, ...reasons(cancelReason)),
    ...new Set(services.flatMap(viaRules)),
  );
}

function* timetable(timetableId: string, trains: readonly Train[]): Generator<string> {
  yield `${XML_DECLARATION}<PportTimetable timetableID="${timetableId}" xmlns="http://www.thalesgroup.com/rtti/XmlTimetable/v8">`;
  for (const train of trains) yield journey(train);
  for (const train of trains) {
    for (const meeting of meetingsOf(train)) {
      if (meeting.other.service === train.service) yield association('Association', '', meeting);
    }
  }
  yield '</PportTimetable>';
}

/** One day's reference file and timetable. Their text is made only as it is read. */
export class Edition {
  readonly madeAt: Instant;
  readonly files: readonly DailyFile[];
  isRead = false;

  constructor(services: readonly Service[], trains: readonly Train[], madeAt: Instant) {
    const id = darwinTimestamp(madeAt).replace(/\D/g, '').slice(0, 14);
    // A server skips a name that its database has seen, as it might after a restart on a stopped clock.
    const stem = `${randomUUID()}/${id}`;
    this.madeAt = madeAt;
    this.files = [
      { name: `${stem}_ref_v4.xml`, read: () => [XML_DECLARATION, reference(id, services)] },
      { name: `${stem}_v8.xml`, read: () => this.read(timetable(id, trains)) },
    ];
  }

  private *read(text: Iterable<string>): Generator<string> {
    yield* text;
    this.isRead = true;
  }
}

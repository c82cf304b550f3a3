import type { Instant } from '@train-times/core/time/instant';
import { parseTimeOfDay, railInstantOn } from '@train-times/core/time/rail-time';
import { childrenOf, required, ridOf, type Element } from './element.ts';
import { readAssociation } from './read-association.ts';
import { readCoachLists, readLoading } from './read-formation.ts';
import { readNotice } from './read-notice.ts';
import { readReports } from './read-reports.ts';
import { readSchedule } from './read-schedule.ts';
import type { DarwinState, Update } from './updates.ts';

const HEARTBEATS = new Map<string | undefined, DarwinState>([
  ['HBOK', 'up'],
  ['HBINIT', 'rebuilding'],
  ['HBPENDING', 'down'],
  ['HBFAIL', 'down'],
]);

/**
 * Reads one item of a message, a snapshot or a timetable, and throws if it is malformed. Items that the product has no
 * use for give nothing. Among them is `serviceLoading`, a long-run average that would pass for a live figure.
 */
export function readUpdates(element: Element): Update[] {
  switch (element.name) {
    case 'TS':
      return [readReports(element)];
    case 'schedule':
    case 'Journey':
      return [
        { type: 'schedule', rid: ridOf(element), schedule: readSchedule(element) },
        ...childrenOf(element, 'AS').flatMap(readAssociation),
      ];
    case 'deactivated':
      return [{ type: 'deactivated', rid: ridOf(element) }];
    case 'association':
    case 'Association':
      return readAssociation(element);
    case 'scheduleFormations':
      return [{ type: 'formations', rid: ridOf(element), lists: readCoachLists(element) }];
    case 'formationLoading':
      return [{ type: 'loading', rid: ridOf(element), loading: readLoading(element) }];
    case 'OW':
      return [{ type: 'notice', notice: readNotice(element) }];
    case 'uR':
      return [{ type: 'heartbeat', darwin: 'up' }];
    case 'FailureResp': {
      const darwin = HEARTBEATS.get(element.attributes.code);
      return darwin ? [{ type: 'heartbeat', darwin }] : [];
    }
    default:
      return [];
  }
}

/** When a `Pport` was sent. */
export function readSentAt(root: Element | undefined): Instant {
  const sentAt = root?.name === 'Pport' ? Date.parse(required(root, 'ts')) : NaN;
  if (Number.isNaN(sentAt)) throw new Error('This is not a Push Port message');
  return sentAt;
}

/** When a `PportTimetable` was made, which its id spells out in British time. */
export function readMadeAt({ attributes }: Element): Instant {
  const id = attributes.timetableID ?? attributes.timetableId ?? '';
  const [date = '', clock = ''] = id.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3 $4:$5:$6').split(' ');
  const time = parseTimeOfDay(clock);
  if (time === null || Number.isNaN(Date.parse(date))) throw new Error('The timetable has no usable "timetableID"');
  return railInstantOn(date, time);
}

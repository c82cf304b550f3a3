import { MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import * as z from 'zod';
import { NOTICES } from '../../railway/notices.ts';
import { progressOf, WORST_DELAY_MS } from '../../railway/progress.ts';
import { STATIONS } from '../../railway/survey.ts';
import type { StandInParts } from '../stand-in.ts';
import { darwinTimestamp } from '../wire.ts';
import { callingPointLists, listsAround, stopOf, type Visit } from './calling-points.ts';
import { darwinIdOf, departureWithId } from './service-ids.ts';
import { boardRow, serviceDetails } from './service.ts';

const MOST_PLAIN_ROWS = 150;
const WIDEST_WINDOW_MINUTES = 120;
const ID_LIFETIME_MS = 2 * MINUTE_MS;

/** A request that Darwin refuses. Each wire format has its own way to say so. */
export class BadRequest extends Error {}

const stationCode = (refusal: string) => z.string(refusal).refine((crs) => STATIONS.has(crs), refusal);

const boardQuery = z.object({
  crs: stationCode('Invalid crs code supplied'),
  numRows: z.coerce.number().int().positive().default(10),
  filterCrs: stationCode('Invalid filter crs code supplied').optional(),
  filterType: z.enum(['to', 'from']).default('to'),
  timeOffset: z.coerce.number().int().min(-120).max(119).default(0),
  timeWindow: z.coerce.number().int().nonnegative().default(WIDEST_WINDOW_MINUTES),
});

const departureOf = (visit: Visit) => stopOf(visit).departure!;
const unlessEmpty = <T>(list: T[]) => (list.length > 0 ? list : undefined);

/** A train stays listed until it is reported gone, or the minute in which it was expected is over. */
function hasGoneBy(visit: Visit, instant: Instant): boolean {
  const { time, state } = departureOf(visit);
  return state === 'actual' ? time < instant : time + MINUTE_MS <= instant;
}

function messagesAt(crs: string) {
  return NOTICES.filter(({ stations }) => stations.includes(crs)).map(({ text, link }) => ({
    Value: `\n${text}${link ? `<a href="${link.url}">${link.text}</a>.` : ''}`,
  }));
}

/** A departure board in the shape of the JSON form. `detailedRows` caps a board with calling points; null asks for none. */
export function getBoard({ railway, clock }: StandInParts, request: unknown, detailedRows: number | null) {
  const query = boardQuery.safeParse(request);
  if (!query.success) throw new BadRequest(query.error.issues[0]!.message);
  const { crs, numRows, filterCrs, filterType, timeOffset, timeWindow } = query.data;
  const now = clock.now();
  const from = now + timeOffset * MINUTE_MS;
  const to = from + Math.min(timeWindow, WIDEST_WINDOW_MINUTES) * MINUTE_MS;

  const rows = railway
    .departures(crs, from - WORST_DELAY_MS, to + MINUTE_MS)
    .map(({ train, index }) => ({ train, index, progress: progressOf(train, now) }))
    .filter((visit) => departureOf(visit).booked <= to && !hasGoneBy(visit, from))
    .sort((a, b) => departureOf(a).booked - departureOf(b).booked)
    .map((visit) => ({ visit, lists: listsAround(visit, now) }))
    .filter(({ lists }) => {
      const calls = lists[filterType === 'to' ? 'subsequent' : 'previous'].flat();
      return !filterCrs || calls.some((call) => stopOf(call).stop.location.crs === filterCrs);
    })
    .slice(0, Math.min(numRows, detailedRows ?? MOST_PLAIN_ROWS))
    .map(({ visit, lists }) => ({
      ...boardRow(visit, lists, filterCrs),
      serviceID: darwinIdOf(railway, visit),
      subsequentCallingPoints: detailedRows ? callingPointLists(lists.subsequent, 'arrival') : undefined,
    }));

  return {
    generatedAt: darwinTimestamp(now),
    locationName: STATIONS.get(crs)!.name,
    crs,
    filterLocationName: filterCrs && STATIONS.get(filterCrs)!.name,
    filtercrs: filterCrs,
    filterType,
    nrccMessages: unlessEmpty(messagesAt(crs)),
    platformAvailable: true,
    areServicesAvailable: true,
    trainServices: unlessEmpty(rows.filter(({ serviceType }) => serviceType === 'train')),
    busServices: unlessEmpty(rows.filter(({ serviceType }) => serviceType === 'bus')),
  };
}

export function getServiceDetails({ railway, clock }: StandInParts, serviceId: string) {
  const now = clock.now();
  const departure = departureWithId(railway, serviceId, now);
  const visit = departure && { progress: progressOf(departure.train, now), index: departure.index };
  if (!visit || hasGoneBy(visit, now - ID_LIFETIME_MS)) throw new BadRequest('Invalid Service ID');
  return serviceDetails(visit, now);
}

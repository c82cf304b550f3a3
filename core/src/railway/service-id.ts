import { LRUCache } from 'lru-cache';
import { MINUTE_MS, toIso, type Instant } from '../time/instant.ts';
import type { Run, TimingPoint } from './run.ts';

/**
 * Names a rail service by what the public timetable says of one of its calls. Every source knows those facts, so an id
 * works on any server, from either source, and after the train has left the board.
 */
export interface ServiceRef {
  readonly crs: string;
  /** The booked departure; at the end of a run, the booked arrival. */
  readonly bookedAt: Instant;
  readonly operatorCode: string;
  /** The next and the last booked call, cancelled or not. They tell apart trains that leave in the same minute. */
  readonly nextCrs: string;
  readonly lastCrs: string;
  /** From 2, for the later of services that are alike in all of that, such as two buses. */
  readonly ordinal?: number;
}

/** Stands in for the code of a place that has none. */
export const NO_CODE = 'ZZZ';
const ID = /^([A-Z]{3})-(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)Z-([A-Z0-9]{2})-([A-Z]{3})-([A-Z]{3})(?:-([2-9]|[1-9]\d))?$/;

const timestampCache = new LRUCache<Instant, string>({
  max: 3000,
  memoMethod: (instant) => `${toIso(instant).slice(0, 16).replace(/[-:]/g, '')}Z`,
});

const codeOf = (crs: string | null | undefined) => (crs && /^[A-Z]{3}$/.test(crs) ? crs : NO_CODE);

/** Null where the point is not a timetabled call at a station. */
export function serviceRefOf(run: Run, index: number): ServiceRef | null {
  const point = run.points[index];
  const bookedAt = point?.departure?.booked ?? point?.arrival?.booked;
  if (!point?.crs || bookedAt == null) return null;
  const isOnwardCall = ({ kind }: TimingPoint, otherIndex: number) => otherIndex > index && kind === 'call';
  return {
    crs: point.crs,
    bookedAt: bookedAt - (bookedAt % MINUTE_MS),
    operatorCode: /^[A-Z0-9]{2}$/.test(run.operatorCode) ? run.operatorCode : 'ZZ',
    nextCrs: codeOf((run.points.find(isOnwardCall) ?? point).crs),
    lastCrs: codeOf((run.points.findLast(isOnwardCall) ?? point).crs),
  };
}

/** For example `KGX-20270107T1000Z-GR-YRK-EDB`. */
export function formatServiceId(ref: ServiceRef): string {
  const id = [ref.crs, timestampCache.memo(ref.bookedAt), ref.operatorCode, ref.nextCrs, ref.lastCrs].join('-');
  return ref.ordinal ? `${id}-${ref.ordinal}` : id;
}

export function parseServiceId(id: string): ServiceRef | null {
  const match = ID.exec(id.trim().toUpperCase());
  if (!match) return null;
  const [, crs = '', year, month, day, hour, minute, operatorCode = '', nextCrs = '', lastCrs = '', ordinal] = match;
  const bookedAt = Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour), Number(minute));
  const ref = { crs, bookedAt, operatorCode, nextCrs, lastCrs, ordinal: ordinal ? Number(ordinal) : undefined };
  // Date.UTC rolls an impossible date over, and then the id no longer reads the same.
  return formatServiceId(ref) === match[0] ? ref : null;
}

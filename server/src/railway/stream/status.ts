import { HOUR_MS, MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import type { DarwinState } from '../../feeds/push-port/updates.ts';
import type { Sequence } from './sequence.ts';

/** Darwin sends a heartbeat every minute when it has nothing else to say. */
export const LONGEST_SILENCE_MS = 2 * MINUTE_MS;
/** A timetable is made at about 02:00 each night. This leaves the next one some hours to be delivered. */
export const MAX_TIMETABLE_AGE_MS = 28 * HOUR_MS;

/** How far ingest has got. It is stored with every change, so that all servers judge the stream alike. */
export interface Status {
  sequence: Sequence;
  /** When the newest message was sent. */
  heardAt: Instant | null;
  darwin: DarwinState;
  timetableMadeAt: Instant | null;
  hasReference: boolean;
  /** The last time as of which everything is known, from a snapshot or the nightly timetable. */
  wholeAt: Instant;
  loadedFiles: string[];
  messages: number;
  unreadable: number;
}

export const initialStatus = (): Status => ({
  sequence: { newest: null, gaps: [] },
  heardAt: null,
  darwin: 'up',
  timetableMadeAt: null,
  hasReference: false,
  wholeAt: 0,
  loadedFiles: [],
  messages: 0,
  unreadable: 0,
});

export function hasLostMessages({ sequence }: Status, now: Instant): boolean {
  return sequence.gaps.some((gap) => gap.overdueAt <= now);
}

export function hasTheDay({ hasReference, timetableMadeAt }: Status, now: Instant): boolean {
  return hasReference && timetableMadeAt !== null && now - timetableMadeAt <= MAX_TIMETABLE_AGE_MS;
}

/** Why the stream cannot be taken for the whole railway, or null if it can. */
export function shortfallOf(status: Status, now: Instant): string | null {
  if (!status.hasReference) return 'No reference file has been loaded';
  if (!hasTheDay(status, now)) return "Today's timetable has not been loaded";
  if (status.darwin !== 'up') return `Darwin says that it is ${status.darwin}`;
  if (status.heardAt === null || now - status.heardAt > LONGEST_SILENCE_MS) return 'No recent message has been read';
  return hasLostMessages(status, now) ? 'Messages were missed, and no snapshot has been taken since' : null;
}

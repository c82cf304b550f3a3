import { HOUR_MS, type Instant } from '@train-times/core/time/instant';
import { emptyReference, type ReferenceData } from '../../feeds/push-port/read-reference.ts';
import type { Notice } from '../../feeds/push-port/updates.ts';
import { eachInSlices } from './pace.ts';
import { Reference } from './reference.ts';
import { initialStatus, type Status } from './status.ts';
import type { StoredRecord } from './store.ts';
import { latestEndOf, type Heard, type Train } from './train.ts';

/** A train's record is kept under its rid, which never has a colon. */
export const KEYS = { status: ':status', notices: ':notices', reference: ':reference' };
export const KEPT_AFTER_END_MS = 6 * HOUR_MS;

export interface Period {
  readonly from: Instant;
  readonly until: Instant;
}

interface Entry {
  train: Train;
  endsAt: Instant;
}

const headcodeKey = (headcode = '') => `#${headcode}`;

function indexKeysOf({ schedule }: Train): string[] {
  if (!schedule) return [];
  const calls = schedule.visits.filter(({ kind }) => kind === 'call');
  return [headcodeKey(schedule.headcode), ...calls.map(({ tiploc }) => tiploc)];
}

function runningDuring(entries: Iterable<Entry>, { from, until }: Period): Train[] {
  const trains: Train[] = [];
  for (const { train, endsAt } of entries) {
    if (endsAt >= from && train.schedule && train.schedule.startsAt <= until) trains.push(train);
  }
  return trains;
}

/** A server's copy of the stored records. Even the server that ingests changes it only by reading back what it stored. */
export class StreamState {
  /** Of the last record taken in. */
  revision = 0;
  status: Readonly<Status> = initialStatus();
  notices: readonly Heard<Notice>[] = [];
  reference = new Reference(emptyReference());
  private readonly entries = new Map<string, Entry>();
  /** By the TIPLOC of each call, and by headcode. */
  private readonly index = new Map<string, Set<Entry>>();

  async takeIn(records: readonly StoredRecord[], revision: number): Promise<void> {
    await eachInSlices(records, ({ key, body }) => {
      const value: unknown = JSON.parse(body);
      if (key === KEYS.status) this.status = value as Status;
      else if (key === KEYS.notices) this.notices = value as Heard<Notice>[];
      else if (key === KEYS.reference) this.reference = new Reference(value as ReferenceData);
      else this.put(value as Train);
    });
    this.revision = revision;
  }

  prune(now: Instant): void {
    for (const entry of this.entries.values()) {
      if (entry.endsAt + KEPT_AFTER_END_MS < now) this.remove(entry);
    }
  }

  train(rid: string): Train | undefined {
    return this.entries.get(rid)?.train;
  }

  trainsDuring(period: Period): Train[] {
    return runningDuring(this.entries.values(), period);
  }

  trainsCallingAt(crs: string, period: Period): Train[] {
    const tiplocs = this.reference.tiplocsOf(crs);
    return [...new Set(tiplocs.flatMap((tiploc) => runningDuring(this.index.get(tiploc) ?? [], period)))];
  }

  trainsWithHeadcode(headcode: string, period: Period): Train[] {
    return runningDuring(this.index.get(headcodeKey(headcode)) ?? [], period);
  }

  private put(train: Train): void {
    const entry = { train, endsAt: latestEndOf(train) };
    const keys = indexKeysOf(train);
    const known = this.entries.get(train.rid);
    if (known && indexKeysOf(known.train).join() === keys.join()) {
      Object.assign(known, entry);
      return;
    }
    if (known) this.remove(known);
    this.entries.set(train.rid, entry);
    for (const key of keys) this.index.set(key, (this.index.get(key) ?? new Set<Entry>()).add(entry));
  }

  private remove(entry: Entry): void {
    this.entries.delete(entry.train.rid);
    for (const key of indexKeysOf(entry.train)) this.index.get(key)?.delete(entry);
  }
}

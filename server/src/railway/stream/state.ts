import type { Instant } from '@train-times/core/time/instant';
import { emptyReference, type ReferenceData } from '../../feeds/push-port/read-reference.ts';
import type { Notice } from '../../feeds/push-port/updates.ts';
import { eachInSlices } from './pace.ts';
import { expiryOf, headcodeKey, type PackedTrain } from './packed-train.ts';
import { Reference } from './reference.ts';
import { initialStatus, type Status } from './status.ts';
import type { StoredRecord } from './store.ts';
import type { Heard } from './train.ts';

/** A train's record is kept under its rid, which never has a colon. */
export const KEYS = { status: ':status', notices: ':notices', reference: ':reference' };

export interface Period {
  readonly from: Instant;
  readonly until: Instant;
}

const runsDuring = ({ startsAt, endsAt }: PackedTrain, { from, until }: Period) =>
  endsAt >= from && startsAt !== null && startsAt <= until;

/** A server's copy of the stored records. Even the server that ingests changes it only by reading back what it stored. */
export class StreamState {
  /** Of the last record taken in. */
  revision = 0;
  status: Readonly<Status> = initialStatus();
  notices: readonly Heard<Notice>[] = [];
  reference = new Reference(emptyReference());
  private readonly trains = new Map<string, PackedTrain>();
  /** By TIPLOC or headcode key, then by rid. */
  private readonly trainsByKey = new Map<string, Map<string, PackedTrain>>();
  private changes = 0;
  /** The count of changes when anything under a key, or any of `KEYS` but the status, last changed. */
  private readonly lastChanges = new Map<string, number>();

  async takeIn(records: readonly StoredRecord[], revision: number): Promise<void> {
    await eachInSlices(records, ({ key, body }) => {
      const value: unknown = JSON.parse(body);
      if (key === KEYS.notices || key === KEYS.reference) this.noteChange(key);
      if (key === KEYS.status) this.status = value as Status;
      else if (key === KEYS.notices) this.notices = value as Heard<Notice>[];
      else if (key === KEYS.reference) this.reference = new Reference(value as ReferenceData);
      else this.put(value as PackedTrain);
    });
    this.revision = revision;
  }

  prune(now: Instant): void {
    for (const train of this.trains.values()) {
      if (expiryOf(train) >= now) continue;
      this.trains.delete(train.rid);
      this.unindex(train);
    }
  }

  get trainCount(): number {
    return this.trains.size;
  }

  train(rid: string): PackedTrain | undefined {
    return this.trains.get(rid);
  }

  trainsDuring(period: Period): PackedTrain[] {
    return [...this.trains.values()].filter((train) => runsDuring(train, period));
  }

  trainsCallingAt(crs: string, period: Period): PackedTrain[] {
    return this.trainsUnder(this.reference.tiplocsOf(crs), period);
  }

  trainsWithHeadcode(headcode: string, period: Period): PackedTrain[] {
    return this.trainsUnder([headcodeKey(headcode)], period);
  }

  /** A number that changes whenever news may have changed a station's boards. */
  revisionAt(crs: string): number {
    const lastChange = (key: string) => this.lastChanges.get(key) ?? 0;
    return Math.max(
      lastChange(KEYS.notices),
      lastChange(KEYS.reference),
      ...this.reference.tiplocsOf(crs).map(lastChange),
    );
  }

  private noteChange(keys: string): void {
    this.changes++;
    for (const key of keys.split(' ')) this.lastChanges.set(key, this.changes);
  }

  private trainsUnder(keys: readonly string[], period: Period): PackedTrain[] {
    const found = new Set<PackedTrain>();
    for (const key of keys) {
      for (const train of this.trainsByKey.get(key)?.values() ?? []) {
        if (runsDuring(train, period)) found.add(train);
      }
    }
    return [...found];
  }

  private put(train: PackedTrain): void {
    const known = this.trains.get(train.rid);
    this.trains.set(train.rid, train);
    this.noteChange(train.keys);
    for (const rid of train.partners ?? []) this.noteChange(this.trains.get(rid)?.keys ?? '');
    if (known && known.keys !== train.keys) this.unindex(known);
    for (const key of train.keys.split(' ')) {
      const trainsByRid = this.trainsByKey.get(key) ?? new Map<string, PackedTrain>();
      this.trainsByKey.set(key, trainsByRid.set(train.rid, train));
    }
  }

  private unindex({ rid, keys }: PackedTrain): void {
    this.noteChange(keys);
    for (const key of keys.split(' ')) this.trainsByKey.get(key)?.delete(rid);
  }
}

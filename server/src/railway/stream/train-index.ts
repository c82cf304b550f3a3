import { SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { expiryOf, unpack, type PackedTrain } from './packed-train.ts';
import type { CachedService } from './services.ts';
import type { Train } from './train.ts';

export interface Period {
  readonly from: Instant;
  readonly until: Instant;
}

/** Holds one train's latest record. The buckets point to the slot, so most updates leave them untouched. */
export interface TrainSlot {
  train: PackedTrain;
  /** Copied from `train`. V8 stores 32-bit integers inline, so scanning a bucket reads only the slots. */
  startsAtSeconds: number | null;
  endsAtSeconds: number;
  /** `train`, if ingest has kept it unpacked. */
  unpackedTrain: Train | null;
  /** Filled in by `Services`, and cleared by each update. */
  cachedService: CachedService | null;
  /** Whether `Services` has read the slot since it last purged the unread ones. */
  wasReadRecently: boolean;
}

interface Bucket {
  readonly slots: TrainSlot[];
  /** Counts the updates of these trains and of their partners. */
  updateCount: number;
}

const toSeconds = (instant: Instant) => Math.floor(instant / SECOND_MS);

export const unpackSlot = ({ train, unpackedTrain }: TrainSlot): Train => unpackedTrain ?? unpack(train);

function createSlot(train: PackedTrain, unpackedTrain: Train | null): TrainSlot {
  const startsAtSeconds = train.startsAt === null ? null : toSeconds(train.startsAt);
  return {
    train,
    startsAtSeconds,
    endsAtSeconds: toSeconds(train.endsAt),
    unpackedTrain,
    cachedService: null,
    wasReadRecently: false,
  };
}

function filterByPeriod(slots: readonly TrainSlot[], { from, until }: Period): TrainSlot[] {
  return slots.filter(
    ({ startsAtSeconds, endsAtSeconds }) =>
      startsAtSeconds !== null && startsAtSeconds * SECOND_MS <= until && endsAtSeconds * SECOND_MS >= from,
  );
}

/** The trains in memory, by rid and by each of their `keys`. */
export class TrainIndex {
  private readonly slotsByRid = new Map<string, TrainSlot>();
  private readonly bucketsByKey = new Map<string, Bucket>();

  get size(): number {
    return this.slotsByRid.size;
  }

  getSlot(rid: string): TrainSlot | undefined {
    return this.slotsByRid.get(rid);
  }

  getAllSlots(): TrainSlot[] {
    return [...this.slotsByRid.values()];
  }

  findByPeriod(period: Period): TrainSlot[] {
    return filterByPeriod(this.getAllSlots(), period);
  }

  findByKeys(keys: readonly string[], period: Period): TrainSlot[] {
    const matches = keys.map((key) => filterByPeriod(this.bucketsByKey.get(key)?.slots ?? [], period));
    return matches.length === 1 ? matches[0]! : [...new Set(matches.flat())];
  }

  countUpdates(keys: readonly string[]): number {
    return keys.reduce((sum, key) => sum + (this.bucketsByKey.get(key)?.updateCount ?? 0), 0);
  }

  put(train: PackedTrain, unpackedTrain: Train | null = null): void {
    const slot = this.slotsByRid.get(train.rid);
    if (slot?.train.keys === train.keys) {
      Object.assign(slot, createSlot(train, unpackedTrain), { wasReadRecently: slot.wasReadRecently });
    } else {
      if (slot) this.removeSlot(slot);
      this.addSlot(createSlot(train, unpackedTrain));
    }
    this.recordUpdate(train);
    for (const partnerRid of train.partners ?? []) {
      const partner = this.slotsByRid.get(partnerRid);
      if (partner) this.recordUpdate(partner.train);
    }
  }

  removeExpired(now: Instant): void {
    for (const slot of this.slotsByRid.values()) {
      if (expiryOf(slot.train) < now) this.removeSlot(slot);
    }
  }

  private addSlot(slot: TrainSlot): void {
    this.slotsByRid.set(slot.train.rid, slot);
    for (const bucket of this.getBuckets(slot.train)) bucket.slots.push(slot);
  }

  private removeSlot(slot: TrainSlot): void {
    this.slotsByRid.delete(slot.train.rid);
    for (const { slots } of this.getBuckets(slot.train)) slots.splice(slots.indexOf(slot), 1);
    this.recordUpdate(slot.train);
  }

  private recordUpdate(train: PackedTrain): void {
    for (const bucket of this.getBuckets(train)) bucket.updateCount++;
  }

  /** A set, because a train on a loop lists a TIPLOC twice. */
  private getBuckets({ keys }: PackedTrain): Set<Bucket> {
    const buckets = new Set<Bucket>();
    for (const key of keys.split(' ')) {
      if (!this.bucketsByKey.has(key)) this.bucketsByKey.set(key, { slots: [], updateCount: 0 });
      buckets.add(this.bucketsByKey.get(key)!);
    }
    return buckets;
  }
}

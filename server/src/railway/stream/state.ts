import { emptyReference, type ReferenceData } from '../../feeds/push-port/read-reference.ts';
import type { Notice } from '../../feeds/push-port/updates.ts';
import { eachInSlices } from './pace.ts';
import type { PackedTrain } from './packed-train.ts';
import { Reference } from './reference.ts';
import { initialStatus, type Status } from './status.ts';
import type { StoredRecord } from './store.ts';
import { TrainIndex } from './train-index.ts';
import type { Heard, Train } from './train.ts';

/** A train's record is kept under its rid, which never has a colon. */
export const KEYS = { status: ':status', notices: ':notices', reference: ':reference' };

export interface StateRecord extends StoredRecord {
  /** The train that `body` was packed from. It is not stored. */
  readonly unpackedTrain?: Train;
}

/** A server's copy of the stored records. Even the server that ingests changes it only with records that it has stored. */
export class StreamState {
  /** Of the last record taken in. */
  revision = 0;
  status: Readonly<Status> = initialStatus();
  notices: readonly Heard<Notice>[] = [];
  reference = new Reference(emptyReference());
  readonly trains = new TrainIndex();
  /** Counts the updates of the notices and the reference data, which can affect any station. */
  private globalUpdateCount = 0;

  async takeIn(records: readonly StateRecord[], revision: number): Promise<void> {
    await eachInSlices(records, ({ key, body, unpackedTrain }) => {
      const value: unknown = JSON.parse(body);
      if (key === KEYS.notices || key === KEYS.reference) this.globalUpdateCount++;
      if (key === KEYS.status) this.status = value as Status;
      else if (key === KEYS.notices) this.notices = value as Heard<Notice>[];
      else if (key === KEYS.reference) this.reference = new Reference(value as ReferenceData);
      else this.trains.put(value as PackedTrain, unpackedTrain);
    });
    this.revision = revision;
  }

  getTrain(rid: string): PackedTrain | undefined {
    return this.trains.getSlot(rid)?.train;
  }

  /** A number that changes whenever news may have changed a station's boards. */
  revisionAt(crs: string): number {
    return this.globalUpdateCount + this.trains.countUpdates(this.reference.tiplocsOf(crs));
  }
}

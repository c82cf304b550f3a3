import type { Instant } from '@train-times/core/time/instant';
import type { Element } from '../../feeds/push-port/element.ts';
import { openEnvelope, parseMessage } from '../../feeds/push-port/envelope.ts';
import type { ReferenceData } from '../../feeds/push-port/read-reference.ts';
import { readSentAt, readUpdates } from '../../feeds/push-port/read-updates.ts';
import type { Notice, Update } from '../../feeds/push-port/updates.ts';
import { eachInSlices } from './pace.ts';
import { expiryOf, pack } from './packed-train.ts';
import { noteNumber } from './sequence.ts';
import { KEYS, type StateRecord, type StreamState } from './state.ts';
import type { Status } from './status.ts';
import type { NewRecord } from './store.ts';
import { unpackSlot } from './train-index.ts';
import { withNewer, withUpdate, type Heard, type Train } from './train.ts';

/** Makes a change, stores it, and only then lets it be seen. Changes take turns. */
export type Change = (edit: (draft: Draft) => void | Promise<void>) => Promise<void>;

type Edit = (train: Train) => Train;

/** Changes to the state that have yet to be stored. */
export class Draft {
  readonly status: Status;
  reference: ReferenceData | null = null;
  /** Why the last unreadable message or item was skipped. */
  problem: string | null = null;
  private readonly state: StreamState;
  private readonly now: Instant;
  /** By rid. They are saved up so that each train is unpacked once, and only for a moment. */
  private readonly edits = new Map<string, Edit[]>();
  private notices: readonly Heard<Notice>[];

  constructor(state: StreamState, now: Instant) {
    this.state = state;
    this.now = now;
    this.status = structuredClone(state.status);
    this.notices = state.notices;
  }

  /** Takes a Kafka record's value. An unreadable message keeps its place in the sequence if its envelope can be read. */
  addMessage(value: string): void {
    const { status, now } = this;
    status.messages++;
    const envelope = this.attempt(() => openEnvelope(value));
    if (!envelope) return;
    const sentAt = this.attempt(() => this.addItems(parseMessage(envelope.message)));
    if (envelope.number === null) return;
    noteNumber(status.sequence, envelope.number, sentAt ?? status.sequence.newest?.sentAt ?? now, now);
  }

  addItem(element: Element, sentAt: Instant): void {
    for (const update of this.attempt(() => readUpdates(element)) ?? []) this.apply(update, sentAt);
  }

  editTrain(rid: string, edit: Edit): void {
    this.edits.set(rid, [...(this.edits.get(rid) ?? []), edit]);
  }

  forgetNoticesBefore(instant: Instant): void {
    this.notices = this.notices.filter(({ sentAt }) => sentAt >= instant);
  }

  /** The status comes last, so that a server which has read it has read all that it vouches for. */
  async toRecords(): Promise<(NewRecord & StateRecord)[]> {
    const records: (NewRecord & StateRecord)[] = [];
    const add = (key: string, value: unknown) => records.push({ key, body: JSON.stringify(value), expiresAt: null });

    await eachInSlices(this.edits, ([rid, edits]) => {
      const slot = this.state.trains.getSlot(rid);
      const before = slot ? unpackSlot(slot) : { rid, firstHeardAt: this.now };
      const after = edits.reduce((train, edit) => edit(train), before);
      if (after === before) return;
      const packed = pack(after);
      // A train that is both changing and being read would otherwise be unpacked twice for each message.
      const unpackedTrain = slot?.wasReadRecently ? after : undefined;
      records.push({ key: rid, body: JSON.stringify(packed), expiresAt: expiryOf(packed), unpackedTrain });
    });
    if (this.reference) add(KEYS.reference, this.reference);
    if (this.notices !== this.state.notices) add(KEYS.notices, this.notices);
    const { sequence, wholeAt } = this.status;
    sequence.gaps = sequence.gaps.filter(({ lostAt }) => lostAt > wholeAt);
    add(KEYS.status, this.status);
    return records;
  }

  private addItems(elements: Element[]): Instant {
    const sentAt = readSentAt(elements[0]);
    // Capped, or one message with a wrong date would make a dead stream look alive.
    this.status.heardAt = Math.min(this.now, Math.max(sentAt, this.status.heardAt ?? 0));
    for (const element of elements) this.addItem(element, sentAt);
    return sentAt;
  }

  private apply(update: Update, sentAt: Instant): void {
    if (update.type === 'notice') {
      this.notices = withNewer(this.notices, { ...update.notice, sentAt }, (a, b) => a.id === b.id);
    } else if (update.type === 'heartbeat') {
      if (sentAt >= (this.status.heardAt ?? 0)) this.status.darwin = update.darwin;
      if (update.darwin === 'rebuilding') this.forgetNoticesBefore(sentAt);
    } else {
      this.editTrain(update.rid, (train) => withUpdate(train, update, sentAt));
    }
  }

  private attempt<Result>(read: () => Result): Result | null {
    try {
      return read();
    } catch (error) {
      this.status.unreadable++;
      this.problem = (error as Error).message;
      return null;
    }
  }
}

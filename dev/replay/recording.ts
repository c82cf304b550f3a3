import { DAY_MS, MINUTE_MS, toIso, type Instant } from '@train-times/core/time/instant';
import type { DailyFile, MessageBatch, PushPortFeed } from '@train-times/server/feeds/push-port/feed';
import { recordedMessages } from './recorded-messages.ts';

const BATCH_SIZE = 5000;
const SENT_AT = /\bts\\?"?\s*[=:]\s*\\?["']([^"'\\]+)/;
const KINDS = {
  reference: /<(\w+:)?PportTimetableRef\b/,
  timetable: /<(\w+:)?PportTimetable\b/,
  messages: /<(\w+:)?Pport\b|^\s*\{.*"PushPortSequence"/,
};

type Kind = keyof typeof KINDS;

async function kindOf(file: DailyFile): Promise<Kind> {
  try {
    for await (const start of file.read()) {
      const kind = (Object.keys(KINDS) as Kind[]).find((name) => KINDS[name].test(start));
      if (kind) return kind;
      break;
    }
  } catch (error) {
    throw new Error(`Cannot read ${file.name} (${(error as Error).message}).`, { cause: error });
  }
  throw new Error(`${file.name} is not a Push Port timetable, reference file or recording in UTF-8.`);
}

const standIn = (name: string, xml: string): DailyFile => ({ name, read: () => [xml] });

/** Push Port files as a feed that vouches for itself: whatever they lack, they count as the whole railway at `at`. */
export class Recording implements PushPortFeed {
  /** How many messages were left out for having been sent after `at`. */
  tooLate = 0;
  private readonly files: Record<Kind, DailyFile[]> = { reference: [], timetable: [], messages: [] };
  private readonly at: Instant;
  private listingCount = 0;
  private readonly filesRead = Promise.withResolvers<undefined>();
  private readonly batches = this.readBatches();
  private readonly played = Promise.withResolvers<undefined>();
  /** Settles once everything has been stored. */
  readonly finished = this.played.promise;

  constructor(at: Instant) {
    this.at = at;
  }

  async add(file: DailyFile): Promise<void> {
    this.files[await kindOf(file)].push(file);
  }

  dailyFiles(): Promise<DailyFile[]> {
    const { reference, timetable } = this.files;
    // An empty timetable made after `at` is current, and makes up for any gap in the sequence.
    const id = toIso(this.at + DAY_MS).replace(/\D/g, '');
    const last = standIn('the last timetable', `<PportTimetable timetableID="${id.slice(0, 14)}"/>`);
    // The server lists the files again only after it has loaded them all and logged any failure.
    if (++this.listingCount > 1) this.filesRead.resolve(undefined);
    return Promise.resolve([standIn('the first reference', '<PportTimetableRef/>'), ...reference, ...timetable, last]);
  }

  messages(): AsyncIterable<MessageBatch> {
    return this.batches;
  }

  snapshot(): Promise<null> {
    return Promise.resolve(null);
  }

  private async *readBatches(): AsyncGenerator<MessageBatch> {
    await this.filesRead.promise;
    const commit = () => Promise.resolve();
    const values: string[] = [];
    for (const file of this.files.messages) {
      for await (const message of recordedMessages(file.read())) {
        if (Date.parse(SENT_AT.exec(message)?.[1] ?? '') >= this.at + MINUTE_MS) this.tooLate++;
        else if (values.push(message) === BATCH_SIZE) yield { values: values.splice(0), commit };
      }
    }
    yield {
      values: [...values, `<Pport ts="${toIso(this.at)}"><FailureResp code="HBOK"/></Pport>`],
      commit: () => commit().then(() => this.played.resolve(undefined)),
    };
  }
}

import type { FeedHealth } from '@train-times/core/api/health';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import type { Logger } from 'pino';
import type { DailyFile } from '../push-port/feed.ts';
import { changesIn, headingOf, type ScheduleFeed } from './extract.ts';
import type { Heading } from './records.ts';
import { follows, type Imported, type ScheduleStore } from './store.ts';

/** A file that failed may only have been half delivered. */
const RETRY_MS = 5 * MINUTE_MS;
const OVERDUE_MS = 2 * DAY_MS;
const PROGRESS_EVERY_SCHEDULES = 20_000;

interface Extract {
  readonly file: DailyFile;
  readonly heading: Heading;
}

interface ImporterParts {
  readonly feed: ScheduleFeed;
  readonly store: ScheduleStore;
  readonly clock: Clock;
  readonly log: Logger;
  readonly signal: AbortSignal;
}

/** Brings the stored schedules up to date with the files that have been delivered. */
export class Importer {
  private readonly parts: ImporterParts;
  private readonly failures = new Map<string, { at: Instant; problem: string }>();
  private held: Imported | null = null;
  private problem: string | null = null;

  constructor(parts: ImporterParts) {
    this.parts = parts;
  }

  async catchUp(): Promise<void> {
    try {
      this.problem = await this.importDelivered();
    } catch (error) {
      this.problem = 'its folder or the database cannot be read';
      throw error;
    }
  }

  health(): FeedHealth {
    const ageMs = this.held && this.parts.clock.now() - this.held.madeAt;
    const problem = this.problem ?? (ageMs && ageMs > OVERDUE_MS ? 'no file has arrived for two days' : null);
    const ageSeconds = ageMs && Math.round(ageMs / SECOND_MS);
    if (problem) return { state: 'failing', ageSeconds, problem };
    return { state: this.held ? 'ok' : 'waiting', ageSeconds, problem };
  }

  /** Gives the reason why the newest file is still not in, if there is one. */
  private async importDelivered(): Promise<string | null> {
    const files = await this.parts.feed();
    const extracts = await extractsAmong(files);
    this.held = await this.parts.store.lastImported();
    for (let next = this.nextOf(extracts); next; next = this.nextOf(extracts)) {
      if ((await this.import(next)) === 'taken by another server') return null;
    }
    const [newest] = extracts;
    if (!newest) return files[0] ? `${files[0].name} does not start as a SCHEDULE file in JSON form does` : null;
    if (this.held && newest.heading.sequence <= this.held.sequence) return null;
    const failed = extracts.find(({ heading }) => follows(heading, this.held));
    if (failed) return this.failures.get(failed.file.name)!.problem;
    return this.held
      ? `update ${this.held.sequence + 1} or a newer full file is needed`
      : 'a full file is needed first';
  }

  private nextOf(extracts: Extract[]): Extract | undefined {
    const isDue = (file: DailyFile) => this.parts.clock.now() - (this.failures.get(file.name)?.at ?? 0) >= RETRY_MS;
    return extracts.find(({ file, heading }) => follows(heading, this.held) && isDue(file));
  }

  private async import({ file, heading }: Extract): Promise<'imported' | 'failed' | 'taken by another server'> {
    const { store, clock, signal } = this.parts;
    const log = this.parts.log.child({ file: file.name, sequence: heading.sequence });
    const tally = { schedules: 0, unreadable: 0 };
    const afterBatch = () => {
      signal.throwIfAborted();
      if (tally.schedules % PROGRESS_EVERY_SCHEDULES === 0) log.info(tally, 'Importing schedules');
    };
    try {
      if (!(await store.import(heading, changesIn(file, tally), afterBatch))) return 'taken by another server';
      this.held = heading;
      log.info(tally, 'Imported schedules');
      return 'imported';
    } catch (error) {
      signal.throwIfAborted();
      const problem = `${file.name} was not imported: ${(error as Error).message}`;
      this.failures.set(file.name, { at: clock.now(), problem });
      log.error({ problem }, 'The last schedules stay in place');
      return 'failed';
    }
  }
}

/** Newest first. Of one day's two files the update comes first, being far smaller. */
async function extractsAmong(files: DailyFile[]): Promise<Extract[]> {
  const extracts: Extract[] = [];
  for (const file of files) {
    const heading = await headingOf(file);
    if (heading) extracts.push({ file, heading });
  }
  return extracts.sort(({ heading: a }, { heading: b }) => b.sequence - a.sequence || b.type.localeCompare(a.type));
}

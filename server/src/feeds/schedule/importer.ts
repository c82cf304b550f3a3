import type { FeedHealth } from '@train-times/core/api/health';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import type { Logger } from 'pino';
import type { DailyFile } from '../push-port/feed.ts';
import { readChangeBatches, readExtractHeaders, type Extract, type ScheduleFeed } from './extract.ts';
import { canImport, type Imported, type ScheduleStore } from './store.ts';

/** A file that failed may only have been half delivered. */
const RETRY_MS = 5 * MINUTE_MS;
export const MAX_EXTRACT_AGE_MS = 2 * DAY_MS;
const PROGRESS_EVERY_SCHEDULES = 20_000;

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
  private lastImport: Imported | null = null;
  private problem: string | null = null;

  constructor(parts: ImporterParts) {
    this.parts = parts;
  }

  async importNewFiles(): Promise<void> {
    try {
      this.problem = await this.importDelivered();
    } catch (error) {
      this.problem = 'its directory or the database cannot be read';
      throw error;
    }
  }

  health(): FeedHealth {
    const ageMs = this.lastImport && this.parts.clock.now() - this.lastImport.createdAt;
    const problem = this.problem ?? (ageMs && ageMs > MAX_EXTRACT_AGE_MS ? 'no file has arrived for two days' : null);
    const ageSeconds = ageMs && Math.round(ageMs / SECOND_MS);
    if (problem) return { state: 'failing', ageSeconds, problem };
    return { state: this.lastImport ? 'ok' : 'waiting', ageSeconds, problem };
  }

  /** Gives the reason why the newest file is still not in, if there is one. */
  private async importDelivered(): Promise<string | null> {
    const files = await this.parts.feed();
    const extracts = await readExtractHeaders(files);
    this.lastImport = await this.parts.store.getLastImport();
    for (let next = this.findNextExtract(extracts); next; next = this.findNextExtract(extracts)) {
      if ((await this.import(next)) === 'taken by another server') return null;
    }
    const [newest] = extracts;
    if (!newest) return files[0] ? `${files[0].name} does not start as a SCHEDULE file in JSON form does` : null;
    if (this.lastImport && newest.header.sequence <= this.lastImport.sequence) return null;
    const failed = extracts.find(({ header }) => canImport(header, this.lastImport));
    if (failed) return this.failures.get(failed.file.name)!.problem;
    return this.lastImport
      ? `update ${this.lastImport.sequence + 1} or a newer full file is needed`
      : 'a full file is needed first';
  }

  private findNextExtract(extracts: Extract[]): Extract | undefined {
    const isDue = (file: DailyFile) => this.parts.clock.now() - (this.failures.get(file.name)?.at ?? 0) >= RETRY_MS;
    return extracts.find(({ file, header }) => canImport(header, this.lastImport) && isDue(file));
  }

  private async import({ file, header }: Extract): Promise<'imported' | 'failed' | 'taken by another server'> {
    const { store, clock, signal } = this.parts;
    const log = this.parts.log.child({ file: file.name, sequence: header.sequence });
    const counts = { schedules: 0, unreadable: 0 };
    const afterBatch = () => {
      signal.throwIfAborted();
      if (counts.schedules % PROGRESS_EVERY_SCHEDULES === 0) log.info(counts, 'Importing schedules');
    };
    try {
      if (!(await store.import(header, readChangeBatches(file, counts), afterBatch))) return 'taken by another server';
      this.lastImport = header;
      log.info(counts, 'Imported schedules');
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

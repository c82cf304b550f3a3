import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import { railDate } from '@train-times/core/time/rail-time';
import type { DailyFile, MessageBatch, PushPortFeed } from '@train-times/server/feeds/push-port/feed';
import type { Train } from '../../railway/model.ts';
import { EARLIEST_NEWS_MS, progressOf, WORST_DELAY_MS, type Progress } from '../../railway/progress.ts';
import type { DemoRailway } from '../../railway/railway.ts';
import { endOf, startOf } from '../../railway/train.ts';
import { element } from '../wire.ts';
import { Edition } from './daily-files.ts';
import { envelope, heartbeat, snapshotPart, STATION_MESSAGES, update } from './messages.ts';
import { identityOf } from './schedules.ts';
import { trainNews } from './train-news.ts';

/** A whole day would be slow to load, so the timetable reaches only this far, and later trains follow on the stream. */
const HORIZON_MS = 3 * HOUR_MS;
const LINGER_MS = WORST_DELAY_MS + 5 * MINUTE_MS;
const SERVER_MEMORY_MS = 6 * HOUR_MS;
const TIMETABLE_MADE_AT_MS = 2 * HOUR_MS;
export const NEWS_INTERVAL_MS = 10 * SECOND_MS;
/** In real time. A test may move the clock at any moment. */
const CLOCK_POLL_MS = 50;
const SEQUENCE_NUMBERS = 10_000_000;

const timetableDay = (instant: Instant) => railDate(instant - TIMETABLE_MADE_AT_MS);

/** A database may hold older news of a train that has started, so nothing is taken as known of one. */
const knownFromTimetable = (train: Train, now: Instant) => (startOf(train) > now ? progressOf(train, 0) : null);

/** The demo railway as Darwin's Push Port would tell it, with no broker in between. */
export class DemoPushPort implements PushPortFeed {
  private readonly railway: DemoRailway;
  private readonly clock: Clock;
  private edition: Edition;
  private sequenceNumber = 0;
  private isLosing = false;

  constructor(railway: DemoRailway, clock: Clock) {
    this.railway = railway;
    this.clock = clock;
    this.edition = this.editionAt(clock.now());
  }

  /** Drops the next news on the way, so that only a snapshot can make up for it. */
  loseNextNews(): void {
    this.isLosing = true;
  }

  dailyFiles(): Promise<readonly DailyFile[]> {
    const now = this.clock.now();
    if (timetableDay(now) > timetableDay(this.edition.madeAt)) this.edition = this.editionAt(now);
    return Promise.resolve(this.edition.files);
  }

  /** Each listener is first told all that the timetable does not say, in one batch so that half never passes for all. */
  async *messages(signal: AbortSignal): AsyncGenerator<MessageBatch> {
    while (!this.edition.isRead) await sleep(CLOCK_POLL_MS, null, { signal });
    let toldAt = this.clock.now();
    this.sequenceNumber = 0;
    const running = this.news(this.edition.madeAt, toldAt, (train) => knownFromTimetable(train, toldAt));
    yield this.batchOf([update(STATION_MESSAGES, toldAt), this.farewells(0, toldAt), ...running]);

    while (!signal.aborted) {
      await sleep(CLOCK_POLL_MS);
      const now = this.clock.now();
      if (now - toldAt < NEWS_INTERVAL_MS) continue;
      const batch = this.batchOf(this.news(toldAt, now, (train) => progressOf(train, toldAt)));
      if (this.isLosing) this.isLosing = false;
      else yield batch;
      yield this.batchOf([this.farewells(toldAt, now), heartbeat(now)]);
      toldAt = now;
    }
  }

  snapshot(): Promise<Iterable<string>> {
    return Promise.resolve(this.everythingAt(this.clock.now()));
  }

  private *everythingAt(now: Instant): Generator<string> {
    for (const train of this.trainsAt(now)) yield snapshotPart(trainNews(null, progressOf(train, now)), now);
    yield snapshotPart(STATION_MESSAGES, now);
  }

  /** For a listener who has the schedules that there were at `scheduledAt`, and knows this much of each train. */
  private news(scheduledAt: Instant, now: Instant, known: (train: Train) => Progress | null): string[] {
    const current = this.trainsAt(now).map((train) => {
      const isNew = startOf(train) > scheduledAt + HORIZON_MS;
      if (!isNew && startOf(train) > now + EARLIEST_NEWS_MS) return [];
      return trainNews(isNew ? null : known(train), progressOf(train, now));
    });
    return current.filter((items) => items.length > 0).map((items) => update(items, now));
  }

  /** Deactivates the trains that have been finished with since a time, as far back as a server remembers. */
  private farewells(since: Instant, now: Instant): string {
    const from = Math.max(since - LINGER_MS, now - SERVER_MEMORY_MS);
    const finished = this.railway.trains(from, now).filter((train) => endOf(train) < now - LINGER_MS);
    return update(
      finished.map((train) => element('deactivated', { rid: identityOf(train).rid })),
      now,
    );
  }

  private trainsAt(instant: Instant): Train[] {
    return this.railway.trains(instant - LINGER_MS, instant + HORIZON_MS);
  }

  private editionAt(madeAt: Instant): Edition {
    return new Edition(this.railway.services, this.trainsAt(madeAt), madeAt);
  }

  private batchOf(messages: readonly string[]): MessageBatch {
    const values = messages.map((message) => envelope(message, this.sequenceNumber++ % SEQUENCE_NUMBERS));
    return { values, commit: () => Promise.resolve() };
  }
}

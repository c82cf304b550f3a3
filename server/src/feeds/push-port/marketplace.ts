import type { Clock } from '@train-times/core/time/instant';
import type { Feed } from '../feed.ts';
import type { PushPortFeed } from './feed.ts';
import { newestDailyFiles } from './files.ts';
import { consumeKafka, type KafkaSettings } from './kafka.ts';
import { hourlySnapshots } from './snapshots.ts';

export interface PushPortSettings extends KafkaSettings {
  readonly timetableDirectory: string;
}

/** The Push Port as the Rail Data Marketplace delivers it. */
export function marketplacePushPort(settings: PushPortSettings, snapshots: Feed | null, clock: Clock): PushPortFeed {
  return {
    messages: (signal) => consumeKafka(settings, signal),
    dailyFiles: () => newestDailyFiles(settings.timetableDirectory),
    snapshot: snapshots ? hourlySnapshots(snapshots, clock) : () => Promise.resolve(null),
  };
}

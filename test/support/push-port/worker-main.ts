import { connectDatabase } from '@train-times/server/database/connect';
import { openLiveData } from '@train-times/server/live-data/live-data';
import { serveToParentThread } from '@train-times/server/live-data/thread';
import { workerData } from 'node:worker_threads';
import { pino } from 'pino';
import { folderFeed } from './folder-feed.ts';
import { createSharedClock } from './shared-clock.ts';

const { settings, folder, now, batchSize, clockMemory } = workerData;
const log = pino({ level: 'silent' });
const db = connectDatabase(settings.databaseUrl, log);
const clock = createSharedClock(now, clockMemory);
serveToParentThread(openLiveData({ settings, clock, db, log, pushPort: folderFeed(folder, batchSize) }));

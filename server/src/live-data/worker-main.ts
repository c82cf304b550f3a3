import { pino } from 'pino';
import { connectDatabase } from '../database/connect.ts';
import { readSettings } from '../settings.ts';
import { openLiveData } from './live-data.ts';
import { serveToParentThread } from './thread.ts';

const settings = readSettings(process.env);
const log = pino({ level: settings.logLevel });
const db = connectDatabase(settings.databaseUrl, log);
const liveData = openLiveData({ settings, clock: Date, db, log });

serveToParentThread({
  ...liveData,
  async close() {
    await liveData.close();
    await db.destroy();
  },
});

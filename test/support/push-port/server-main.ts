import { connectDatabase } from '@train-times/server/database/connect';
import { migrate } from '@train-times/server/database/migrate';
import { startLiveDataThread } from '@train-times/server/live-data/thread';
import { createServer } from '@train-times/server/server';
import { readSettings } from '@train-times/server/settings';
import { pino } from 'pino';
import { createSharedClock } from './shared-clock.ts';

const { databaseUrl, folder, now, batchSize } = JSON.parse(process.argv[2]);
const settings = readSettings({ DATABASE_URL: databaseUrl, RATE_LIMIT_PER_MINUTE: '1000000000' });
const log = pino({ level: 'silent' });
const db = connectDatabase(databaseUrl, log);
await migrate(db);
const clock = createSharedClock(now);
const workerData = { settings, folder, now, batchSize, clockMemory: clock.memory };
const liveData = await startLiveDataThread(new URL('./worker-main.ts', import.meta.url), workerData);
const server = await createServer({ settings, clock, db, log, liveData });

process.on('disconnect', () => process.exit());
process.on('message', (request) => {
  if (request === 'start-clock') clock.start();
  else process.send(process.resourceUsage());
});
process.send(await server.listen({ port: 0, host: '127.0.0.1' }));

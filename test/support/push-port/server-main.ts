import { connectDatabase } from '@train-times/server/database/connect';
import { migrate } from '@train-times/server/database/migrate';
import { createServer } from '@train-times/server/server';
import { readSettings } from '@train-times/server/settings';
import { pino } from 'pino';
import { folderFeed } from './folder-feed.ts';

const { databaseUrl, folder, now, batchSize } = JSON.parse(process.argv[2]);
const settings = readSettings({ DATABASE_URL: databaseUrl, RATE_LIMIT_PER_MINUTE: '1000000000' });
const log = pino({ level: 'silent' });
const db = connectDatabase(databaseUrl, log);
await migrate(db);
const pushPort = folderFeed(folder, batchSize);
let clockStartedAt = null;
const clock = { now: () => now + (clockStartedAt === null ? 0 : Date.now() - clockStartedAt) };
const server = await createServer({ settings, clock, db, log, pushPort });

process.on('disconnect', () => process.exit());
process.on('message', (request) => {
  if (request === 'start-clock') clockStartedAt = Date.now();
  else process.send(process.resourceUsage());
});
process.send(await server.listen({ port: 0, host: '127.0.0.1' }));

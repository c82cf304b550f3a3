import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { serveApp } from './bundler.ts';
import { ensureDatabase, requirePostgres } from './databases.ts';
import { startDemo } from './demo.ts';

const USUAL_PORTS = { api: 3000, app: 8081 };

const { values } = parseArgs({ options: { stream: { type: 'boolean', default: true } }, allowNegative: true });

await requirePostgres();
console.log('Starting the demo railway and building the app. The first build can take a minute or two.');
const demo = await startDemo({
  clock: Date,
  databaseUrl: await ensureDatabase('train_times_dev'),
  port: await getPort({ port: USUAL_PORTS.api }),
  stream: values.stream,
});
closeWithGrace({ logger: false }, async ({ err }) => {
  if (err) console.error(err);
  await demo.close();
});

const appUrl = await serveApp(await getPort({ port: USUAL_PORTS.app }), demo.url);
console.log(`\nTrain Times is ready, with demo data. Open ${appUrl}\nPress Ctrl-C to stop.\n`);

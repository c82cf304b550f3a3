import { MINUTE_MS } from '@train-times/core/time/instant';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { startLoopbackFeed } from '../../../../test/support/loopback-feed.ts';
import { stoppedClock } from '../../../../test/support/server.ts';
import { readSettings } from '../../settings.ts';
import { Feed } from '../feed.ts';
import { marketplacePushPort } from './marketplace.ts';

const textOf = async (pieces) => (await Array.fromAsync(pieces)).join('');

test('the Push Port is off without its key, and with it names the setting that is missing', () => {
  const read = (env) => readSettings({ DATABASE_URL: 'postgres://localhost/none', ...env }).pushPort;
  const env = {
    PUSH_PORT_SECRET: 's',
    PUSH_PORT_GROUP: 'g',
    TIMETABLE_DIRECTORY: 'f',
    PUSH_PORT_URL: '127.0.0.1:9092',
  };
  expect(read(env)).toBeNull();
  expect(read({ ...env, PUSH_PORT_KEY: 'k' })).toMatchObject({ url: 'kafkas://127.0.0.1:9092' });
  expect(() => read({ ...env, PUSH_PORT_KEY: 'k', PUSH_PORT_GROUP: '' })).toThrow('PUSH_PORT_GROUP must be set');
});

test('the daily files are the newest in the layouts that can be read, and one cut short is refused', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'daily-files-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const name of [
    '06020500_v8',
    '07020500_v5',
    '07020500_v6',
    '07020500_v8',
    '07020500_ref_v4',
    '07020500_ref_v99',
  ]) {
    await writeFile(join(folder, `202701${name}.xml.gz`), gzipSync('£'.repeat(50_000)));
  }
  const files = await marketplacePushPort({ timetableDirectory: folder }, null, Date).dailyFiles();
  expect(files.map(({ name }) => name)).toEqual(['20270107020500_ref_v4.xml.gz', '20270107020500_v8.xml.gz']);
  expect(await textOf(files[1].read())).toBe('£'.repeat(50_000));
  await writeFile(join(folder, files[1].name), gzipSync('<PportTimetable/>').subarray(0, 20));
  await expect(textOf(files[1].read())).rejects.toThrow('unexpected end of file');
});

test("each hour's snapshot is fetched once, by its UTC hour, and no sooner than a minute after a refusal", async () => {
  const host = await startLoopbackFeed(() => ({ status: 429 }));
  onTestFinished(host.close);
  const clock = stoppedClock('2027-07-01T00:20+01:00');
  const { snapshot } = marketplacePushPort(
    {},
    new Feed({ key: 'secret', url: host.url }, clock, pino({ level: 'silent' })),
    clock,
  );
  const ask = () => snapshot(new AbortController().signal);

  await expect(textOf(await ask())).rejects.toThrow('HTTP 429');
  host.answer = ({ url }) =>
    url.pathname === '/file' ? gzipSync('<Pport/>') : JSON.stringify({ link: `${host.url}/file` });
  expect(await ask()).toBeNull();
  clock.advance(MINUTE_MS);
  expect(await textOf(await ask())).toBe('<Pport/>');
  clock.advance(30 * MINUTE_MS);
  expect(await ask()).toBeNull();
  clock.advance(10 * MINUTE_MS);
  expect(await ask()).not.toBeNull();

  expect(JSON.parse(host.requests[1].body)).toEqual({ date: '2027-06-30', hour: '23' });
  expect(host.requests.map(({ headers }) => headers['x-apikey'])).toEqual(['secret', 'secret', undefined]);
});

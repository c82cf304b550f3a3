import { MINUTE_MS } from '@train-times/core/time/instant';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../../dev/databases.ts';
import { envelope, snapshotPart, update } from '../../../dev/feeds/push-port/messages.ts';
import { startDatabaseProxy } from '../../support/database-proxy.ts';
import {
  at,
  KINGS_CROSS,
  REFERENCE,
  schedule,
  status,
  timetable,
  TO_YORK,
} from '../../support/push-port/constructed.ts';
import { committedIn } from '../../support/push-port/folder-feed.ts';
import { startServerProcess } from '../../support/push-port/server-process.ts';
import { PATIENTLY } from '../../support/push-port/stream-server.ts';

const NOW = Date.parse('2027-01-07T09:50Z');
const leavesAt = (time) => status('1', at(KINGS_CROSS, `<dep et="${time}"/>`));
const eventually = (read) => expect.poll(read, { ...PATIENTLY, interval: 10 });

/** Two server processes on one database and one topic. The first is the one that ingests. */
async function startPair() {
  const database = await createThrowawayDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'push-port-'));
  onTestFinished(() => Promise.all([database.drop(), rm(folder, { recursive: true })]));
  async function put(name, text) {
    await writeFile(join(folder, 'arriving'), text);
    await rename(join(folder, 'arriving'), join(folder, name));
  }
  /** Each item is one message, and is sent a millisecond after the one before. */
  function publish(firstNumber, items) {
    const values = items.map((item, i) => envelope(update([item], NOW + firstNumber + i), firstNumber + i));
    return put(`${String(firstNumber).padStart(7, '0')}.topic`, values.join('\n'));
  }
  async function startOne() {
    const proxy = await startDatabaseProxy(database.url);
    const server = await startServerProcess({ databaseUrl: proxy.url, folder, now: NOW, batchSize: 1 });
    onTestFinished(() => server.kill().then(proxy.close));
    server.startClock();
    await eventually(server.health).toMatchObject({ state: 'ok' });
    return { ...server, proxy, board: () => server.get('/departures?station=KGX&board=later') };
  }

  await put('20270107020500_ref_v4.xml', REFERENCE);
  await put('20270107020500_v8.xml', timetable('20270107020500', [schedule('1', TO_YORK)]));
  await publish(0, [leavesAt('10:01')]);
  const [first, second] = [await startOne(), await startOne()];
  expect(await second.health()).toMatchObject({ ingest: { isHere: false } });
  return { first, second, folder, put, publish };
}

test('a kill in mid-stream loses nothing, and the other server takes over', async () => {
  const { first, second, folder, publish } = await startPair();
  const times = Array.from({ length: 600 }, (_, i) => new Date(NOW + (11 + i) * MINUTE_MS).toJSON().slice(11, 16));
  const extras = times.map((time, i) => schedule(`extra${i}`, [`OR KNGX ${time}`, 'DT STEVNGE 23:00']));
  await publish(1, extras.slice(0, 500));
  await eventually(() => committedIn(folder)).toBeGreaterThan(1);
  await first.kill();
  await publish(501, extras.slice(500));

  await eventually(() => committedIn(folder)).toBe(601);
  expect(await second.health()).toMatchObject({ state: 'ok', ingest: { isHere: true, unreadable: 0 } });
  expect((await second.board()).departures.map(({ scheduled }) => scheduled)).toEqual(['10:00', ...times]);
});

test('both servers see a sequence gap, and both recover with the snapshot', async () => {
  const { first, second, put, publish } = await startPair();
  await publish(1, [leavesAt('10:02')]);
  await eventually(second.board).toMatchObject({ stale: false, departures: [{ expected: '10:02' }] });
  await publish(3, ['<alarm/>']);
  for (const server of [first, second]) await eventually(server.board).toMatchObject({ stale: true });

  await put('snapshot', snapshotPart([leavesAt('10:09')], NOW + 10));
  for (const server of [first, second]) {
    await eventually(server.board).toMatchObject({ stale: false, departures: [{ expected: '10:09' }] });
  }
});

test('a server that loses the database says so and gives way, and catches up when it is back', async () => {
  const { first, second, folder, publish } = await startPair();
  first.proxy.cut();
  await eventually(first.board).toMatchObject({ stale: true, departures: [{ expected: '10:01' }] });
  await publish(1, [leavesAt('10:02')]);
  await eventually(second.board).toMatchObject({ stale: false, departures: [{ expected: '10:02' }] });

  second.proxy.cut();
  await publish(2, [leavesAt('10:03')]);
  await eventually(second.board).toMatchObject({ stale: true, departures: [{ expected: '10:02' }] });
  expect(committedIn(folder)).toBe(2);

  for (const server of [first, second]) server.proxy.mend();
  for (const server of [first, second]) {
    await eventually(server.board).toMatchObject({ stale: false, departures: [{ expected: '10:03' }] });
  }
});

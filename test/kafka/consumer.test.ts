import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { envelope, update } from '../../dev/feeds/push-port/messages.ts';
import {
  at,
  KINGS_CROSS,
  plat,
  REFERENCE,
  schedule,
  status,
  timetable,
  TO_YORK,
} from '../support/push-port/constructed.ts';
import { startServer, stoppedClock } from '../support/server.ts';
import { startMockCluster } from './mock-cluster.ts';

const NOW = '2027-01-07T09:50Z';
const eventually = (read) => expect.poll(read, { timeout: 90_000 });

/** Messages that each move the train to the platform of their own number, dealt out to both partitions. */
const numbered = (from, to) =>
  Array.from({ length: to - from }, (_, i) => from + i).map((number) => ({
    partition: number % 2,
    value: envelope(update([status('1', at(KINGS_CROSS, plat(number)))], Date.parse(NOW) - 60_000 + number), number),
  }));

async function startKafka() {
  const folder = await mkdtemp(join(tmpdir(), 'kafka-'));
  const cluster = await startMockCluster(folder, 'darwin');
  onTestFinished(() => rm(folder, { recursive: true }).then(cluster.close));
  await writeFile(join(folder, '20270107020500_ref_v4.xml'), REFERENCE);
  await writeFile(join(folder, '20270107020500_v8.xml'), timetable('20270107020500', [schedule('1', TO_YORK)]));

  async function startConsumer(scheme = 'kafka') {
    const clock = stoppedClock(NOW);
    const env = {
      PUSH_PORT_URL: `${scheme}://${cluster.address}`,
      PUSH_PORT_KEY: 'the-key',
      PUSH_PORT_SECRET: 'the-secret',
      PUSH_PORT_GROUP: 'group',
      PUSH_PORT_TOPIC: 'darwin',
      TIMETABLE_DIRECTORY: folder,
    };
    const server = await startServer({ clock, env });
    let closing;
    const close = () => (closing ??= server.close());
    onTestFinished(close);
    const health = async () => (await server.get('/health')).body.feeds.PUSH_PORT;
    return { ...server, clock, close, health, log: () => server.logLines.join() };
  }
  return { cluster, startConsumer };
}

test('a backlog on two partitions is read whole, and the next server starts from what was committed', async () => {
  const { cluster, startConsumer } = await startKafka();
  await cluster.produce([...numbered(0, 2000), { partition: 0 }]);
  const first = await startConsumer();
  await eventually(first.health).toMatchObject({ ingest: { messages: 2001, unreadable: 1 } });
  first.clock.advance(10_000);
  expect((await first.get('/departures?station=KGX')).body).toMatchObject({
    stale: false,
    departures: [{ platform: '1999' }],
  });
  await first.close();

  await cluster.produce(numbered(2000, 2003));
  const second = await startConsumer();
  await eventually(second.health).toMatchObject({ ingest: { messages: 3 } });
});

test('the consumer restarts itself after the broker has been away', async () => {
  const { cluster, startConsumer } = await startKafka();
  await cluster.produce(numbered(0, 2));
  const server = await startConsumer();
  await eventually(server.health).toMatchObject({ state: 'ok' });
  cluster.takeDown();
  await eventually(server.log).toContain('Could not read the Push Port');
  cluster.bringUp();
  await vi.waitFor(() => cluster.produce(numbered(2, 4)), 10_000);
  await eventually(async () => (await server.health()).ingest.messages).toBeGreaterThanOrEqual(4);
});

test('a broker without TLS is refused, and the log holds no credentials', async () => {
  const { startConsumer } = await startKafka();
  const server = await startConsumer('kafkas');
  await eventually(server.log).toContain('Could not read the Push Port');
  expect(server.log()).not.toMatch(/the-key|the-secret/);
});

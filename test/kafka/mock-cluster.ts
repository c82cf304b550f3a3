import { Producer, stringSerializers } from '@platformatic/kafka';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Builds and starts a broker with one topic of two partitions. It refuses the first `unauthorizedApiKey` request. */
export async function startMockCluster(directory, topic, unauthorizedApiKey = undefined) {
  const program = join(directory, 'mock-cluster');
  const build = spawnSync('cc', [join(import.meta.dirname, 'mock-cluster.c'), '-lrdkafka', '-o', program]);
  if (build.status !== 0) throw new Error(`These tests need a C compiler and librdkafka-dev.\n${build.stderr ?? ''}`);
  const args = unauthorizedApiKey === undefined ? [topic] : [topic, String(unauthorizedApiKey)];
  const broker = spawn(program, args, { stdio: ['pipe', 'pipe', 'inherit'] });
  const address = String((await once(broker.stdout, 'data'))[0]).trim();

  return {
    address,
    /** Each message is `{ partition, value }`. */
    async produce(messages) {
      const producer = new Producer({
        clientId: 'darwin',
        bootstrapBrokers: [address],
        serializers: stringSerializers,
      });
      await producer.send({ messages: messages.map((message) => ({ topic, ...message })) });
      await producer.close();
    },
    takeDown: () => broker.stdin.write('d'),
    bringUp: () => broker.stdin.write('u'),
    close: () => broker.stdin.end(),
  };
}

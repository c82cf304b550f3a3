import { checkGroup, checkTopic } from '@train-times/server/feed-check/kafka-checks';
import { consumeKafka } from '@train-times/server/feeds/push-port/kafka';
import { expect, onTestFinished, test } from 'vitest';
import { createTempDirectory } from '../support/temp-directory.ts';
import { startMockCluster } from './mock-cluster.ts';

const FIND_COORDINATOR = 10;
const JOIN_GROUP = 11;

async function startKafka(unauthorizedApiKey) {
  const cluster = await startMockCluster(await createTempDirectory(), 'darwin', unauthorizedApiKey);
  onTestFinished(cluster.close);
  await cluster.produce([{ partition: 0, value: 'message' }]);
  return { url: `kafka://${cluster.address}`, key: 'key', secret: 'secret', group: 'group', topic: 'darwin' };
}

test("reports the topic's partition count", async () => {
  expect(await checkTopic(await startKafka())).toBe('the topic has 2 partitions');
});

test("reports the group's coordinator", async () => {
  expect(await checkGroup(await startKafka())).toBe('broker 1 coordinates the group');
});

test('names PUSH_PORT_GROUP when the key may not use the group', async () => {
  const settings = await startKafka(FIND_COORDINATOR);
  await expect(checkGroup(settings)).rejects.toThrow(/^Group authorization failed: .*check PUSH_PORT_GROUP$/);
});

test('neither check joins the group', async () => {
  const settings = await startKafka(JOIN_GROUP);
  await checkTopic(settings);
  await checkGroup(settings);
  // The broker refuses only the first JoinGroup request, so this one is the first.
  await expect(consumeKafka(settings, new AbortController().signal).next()).rejects.toThrow('JoinGroup');
});

import { fetchPartitionCount } from '@train-times/server/feeds/push-port/kafka';
import { expect, onTestFinished, test } from 'vitest';
import { createTempDirectory } from '../support/temp-directory.ts';
import { startMockCluster } from './mock-cluster.ts';

test("the feed check reads the topic's partition count", async () => {
  const cluster = await startMockCluster(await createTempDirectory(), 'darwin');
  onTestFinished(cluster.close);
  const settings = { url: `kafka://${cluster.address}`, key: 'key', secret: 'secret', group: 'group', topic: 'darwin' };
  expect(await fetchPartitionCount(settings)).toBe(2);
});

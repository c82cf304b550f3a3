import { FeedUnavailable } from '@train-times/server/feeds/feed-unavailable';
import { ApiError } from '@train-times/server/http/errors';
import { startLiveDataThread } from '@train-times/server/live-data/thread';
import { afterAll, describe, expect, test } from 'vitest';

const ENTRY_URL = new URL('../support/failing-worker-main.ts', import.meta.url);

const liveData = await startLiveDataThread(ENTRY_URL);
afterAll(() => liveData.close());

describe.each(['buildAnswer', 'readService'])('%s', (method) => {
  test.each([
    ['api', ApiError, { statusCode: 404, message: 'There is no station ZZZ.' }],
    ['feed', FeedUnavailable, { message: 'the feed timed out' }],
    ['unexpected', TypeError, { stack: expect.stringContaining('failing-worker-main.ts') }],
  ])("rejects with the worker's %s error, in its own class", async (errorName, errorClass, expected) => {
    const error = await liveData[method](errorName).catch((reason) => reason);
    expect(error).toBeInstanceOf(errorClass);
    expect(error).toMatchObject(expected);
  });
});

test('a pending call rejects when the worker exits', async () => {
  const exiting = await startLiveDataThread(ENTRY_URL);
  await expect(exiting.hasWholeRailway()).rejects.toThrow('closed');
});

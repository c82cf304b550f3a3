import { expect, test, vi } from 'vitest';
import { TflTransport } from './transport.ts';

test("calls stop short of TfL's limit, and start again the next minute", async () => {
  let now = 0;
  const request = vi.fn();
  const tfl = new TflTransport({ key: 'key', request }, { now: () => now });
  await Promise.allSettled(Array.from({ length: 600 }, () => tfl.get({ path: '/' })));
  expect(request).toHaveBeenCalledTimes(480);
  now += 60_000;
  await tfl.get({ path: '/' });
  expect(request).toHaveBeenCalledTimes(481);
});

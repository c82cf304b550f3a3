import { expect, it } from 'vitest';
import { CENSUS_EVERY_MS, createCensus } from './census.ts';

it('keeps a list for a while, and never a failure', async () => {
  let [now, value] = [0, null];
  const census = createCensus({ runningTrains: () => value && { value } }, { now: () => now });
  await expect(census()).rejects.toThrow('only the stream knows every train');
  value = ['first'];
  expect(await census()).toEqual({ value: ['first'] });
  value = ['second'];
  expect(await census()).toEqual({ value: ['first'] });
  now += CENSUS_EVERY_MS;
  expect(await census()).toEqual({ value: ['second'] });
});

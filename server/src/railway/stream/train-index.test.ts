import { HOUR_MS } from '@train-times/core/time/instant';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { expiryOf } from './packed-train.ts';
import { TrainIndex } from './train-index.ts';

const anyInstant = fc.nat(12).map((hour) => hour * HOUR_MS);
const anyKeys = fc.array(fc.constantFrom('YORK', 'LEEDS', 'HULL'), { minLength: 1, maxLength: 4 });
const anyTrain = fc.record({
  rid: fc.constantFrom('1', '2', '3', '4'),
  startsAt: fc.option(anyInstant),
  endsAt: anyInstant,
  keys: anyKeys.map((keys) => keys.join(' ')),
});

const createTrain = (rid, keys, partners) => ({ rid, keys, partners, startsAt: 0, endsAt: HOUR_MS });

test('after any updates and expiry, a search finds the same trains as a full scan', () => {
  const anyPeriod = fc.record({ from: anyInstant, until: anyInstant });
  fc.assert(
    fc.property(fc.array(anyTrain), anyInstant, anyKeys, anyPeriod, (updates, now, keys, period) => {
      const index = new TrainIndex();
      for (const train of updates) index.put(train);
      index.removeExpired(now);

      const expected = [...new Map(updates.map((train) => [train.rid, train])).values()]
        .filter((train) => expiryOf(train) >= now && keys.some((key) => train.keys.includes(key)))
        .filter(({ startsAt, endsAt }) => startsAt !== null && startsAt <= period.until && endsAt >= period.from);
      const found = index.findByKeys(keys, period).map(({ train }) => train);
      const compareRids = (a, b) => a.rid - b.rid;
      expect(found.sort(compareRids)).toEqual(expected.sort(compareRids));
    }),
  );
});

test.each([
  ['that it calls at', 'HULL', true],
  ['that it no longer calls at', 'LEEDS', true],
  ['that its partner calls at', 'SELBY', true],
  ['that only other trains call at', 'DERBY', false],
])("a train's update, at a TIPLOC %s (%s), is counted: %s", (_description, tiploc, isCounted) => {
  const index = new TrainIndex();
  index.put(createTrain('1', 'YORK LEEDS'));
  index.put(createTrain('2', 'SELBY'));
  index.put(createTrain('3', 'DERBY'));
  const countBefore = index.countUpdates([tiploc]);
  index.put(createTrain('1', 'YORK HULL', ['2']));
  expect(index.countUpdates([tiploc]) > countBefore).toBe(isCounted);
});

import { setImmediate } from 'node:timers/promises';

interface Batch<Key, Value> {
  readonly keys: Set<Key>;
  readonly values: Promise<ReadonlyMap<Key, Value>>;
}

/**
 * Combines the lookups made in one turn of the event loop into one call of `loadValues`. Nothing is cached: that call
 * starts after each lookup in its batch, and so sees every write that was committed before the lookup.
 */
export function batchLookups<Key, Value>(loadValues: (keys: Key[]) => Promise<ReadonlyMap<Key, Value>>) {
  let openBatch: Batch<Key, Value> | null = null;

  function createBatch(): Batch<Key, Value> {
    const keys = new Set<Key>();
    const values = setImmediate().then(() => {
      openBatch = null;
      return loadValues([...keys]);
    });
    return { keys, values };
  }

  return async (key: Key): Promise<Value | undefined> => {
    openBatch ??= createBatch();
    openBatch.keys.add(key);
    return (await openBatch.values).get(key);
  };
}

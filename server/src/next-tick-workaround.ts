import { executionAsyncResource } from 'node:async_hooks';

const retainedTickObjects: object[] = [];

/**
 * Keeps one of Node's tick objects alive. If a full garbage collection finds none, V8 discards their hidden class, and
 * `process.nextTick` can stay deoptimised from then on. On Node 24 that costs a fifth of the HTTP throughput.
 */
export function retainTickObject(): void {
  process.nextTick(() => retainedTickObjects.push(executionAsyncResource()));
}

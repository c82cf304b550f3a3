/** A clock that stays at `initialTime` until it is started. Threads that share its `memory` see the same time. */
export function createSharedClock(initialTime, memory = new SharedArrayBuffer(Float64Array.BYTES_PER_ELEMENT)) {
  const startedAt = new Float64Array(memory);
  return {
    memory,
    now: () => initialTime + (startedAt[0] === 0 ? 0 : Date.now() - startedAt[0]),
    start: () => startedAt.fill(Date.now()),
  };
}

/** A number from 0 up to 1 that looks random, and is always the same for the same whole numbers. */
export function chance(...seeds: number[]): number {
  let hash = 0x811c9dc5;
  for (const seed of seeds) {
    hash = Math.imul(hash ^ seed, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

export function pick<T>(choices: readonly T[], ...seeds: number[]): T {
  return choices[Math.floor(chance(...seeds) * choices.length)]!;
}

import FlatQueue from 'flatqueue';
import type { Way } from './ways.ts';

/**
 * Way ids, with those that divide the network first and branch lines last. Any order gives the same routes; this one
 * keeps labels short. Lines are taken out least connected first, each leaving its neighbours joined across the gap.
 */
export function hubOrder(ways: readonly Way[]): number[] {
  const neighbours = Array.from({ length: ways.length / 2 }, () => new Set<number>());
  for (const { id, turns } of ways)
    for (const { onto, isReversal } of turns) if (!isReversal) neighbours[id >> 1]!.add(onto.id >> 1);
  // Counting depth thins a long line evenly, rather than eating it from one end.
  const depths = neighbours.map(() => 0);
  const weight = (line: number) => neighbours[line]!.size + depths[line]!;

  const queue = new FlatQueue<number>();
  neighbours.forEach((_, line) => queue.push(line, weight(line)));
  const order: number[] = [];
  for (let line = queue.pop(); line !== undefined; line = queue.pop()) {
    if (weight(line) > (queue.peekValue() ?? Infinity)) {
      queue.push(line, weight(line));
      continue;
    }
    order.push(2 * line, 2 * line + 1);
    for (const other of neighbours[line]!) {
      depths[other] = Math.max(depths[other]!, depths[line]! + 1);
      neighbours[other]!.delete(line);
      for (const beyond of neighbours[line]!) if (beyond !== other) neighbours[other]!.add(beyond);
    }
  }
  return order.reverse();
}

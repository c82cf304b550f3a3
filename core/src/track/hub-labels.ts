import FlatQueue from 'flatqueue';
import { UNREACHABLE_COST } from './costs.ts';
import { hubOrder } from './hub-order.ts';
import type { Way } from './ways.ts';

/** The cheapest route from a hub, which is itself a way, to another way. */
export interface Spoke {
  readonly hub: number;
  readonly way: Way;
  /** From middle to middle, so that the route costs the same backwards. */
  readonly cost: number;
  /** The part of the cost that lies beyond the hub's end. */
  readonly costBeyondHub: number;
  /** The same route, one way shorter. Null at the hub. */
  readonly previous: Spoke | null;
}

/** For each way by id, the spokes that reach it, from the closest hub to the furthest. */
export type HubLabels = readonly (readonly Spoke[])[];

/**
 * Pruned landmark labelling. Each way gets spokes from a few dozen hubs, so chosen that every cheapest route passes a
 * hub that both of its ends know. Finding a route is then a look through two short lists, however long the route is.
 *
 * Track can be run in both directions, so the routes from a way to its hubs are the opposite way's spokes, backwards.
 */
export function hubLabels(ways: readonly Way[]): HubLabels {
  const labels = ways.map((): Spoke[] => []);
  const costToEarlierHub = new Int32Array(ways.length);
  const lastReachedFrom = new Int32Array(ways.length).fill(-1);
  const queue = new FlatQueue<Spoke>();

  for (const hub of hubOrder(ways)) {
    costToEarlierHub.fill(UNREACHABLE_COST);
    for (const back of labels[hub ^ 1]!) costToEarlierHub[back.hub ^ 1] = back.cost;
    const reach = (way: Way, cost: number, previous: Spoke | null) =>
      queue.push({ hub, way, cost, costBeyondHub: cost - ways[hub]!.halfCost, previous }, cost);

    reach(ways[hub]!, 0, null);
    for (let spoke = queue.pop(); spoke; spoke = queue.pop()) {
      const { way, cost } = spoke;
      if (lastReachedFrom[way.id] === hub) continue;
      lastReachedFrom[way.id] = hub;
      if (labels[way.id]!.some((earlier) => costToEarlierHub[earlier.hub]! + earlier.cost <= cost)) continue;

      labels[way.id]!.push(spoke);
      for (const turn of way.turns) reach(turn.onto, cost + way.halfCost + turn.cost + turn.onto.halfCost, spoke);
    }
  }
  return labels.map((spokes) => spokes.sort((a, b) => a.costBeyondHub - b.costBeyondHub));
}

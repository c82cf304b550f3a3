import { distanceMetres } from '../geometry/place.ts';
import { CHANGING_LINE_COST, REVERSING_AT_CALL_COST, UNREACHABLE_COST } from './costs.ts';
import type { HubLabels, Spoke } from './hub-labels.ts';
import type { Berth } from './network.ts';

/** Few legs cost more than this many times the straight line. It affects only speed. */
const USUAL_WINDING = 1.8;

/** A train at a berth, what its journey has cost so far, and the leg that brought it to that site. */
export interface Stand {
  readonly berth: Berth;
  readonly cost: number;
  readonly leg: Leg | null;
}

export interface Leg {
  readonly from: Stand;
  /** From the start to the hub, as the spoke that runs the other way. */
  readonly toHub: Spoke;
  readonly fromHub: Spoke;
  readonly to: Berth;
}

export function cheapest(stands: readonly Stand[]): Stand | undefined {
  let best = stands[0];
  for (let i = 1; i < stands.length; i++) if (stands[i]!.cost < best!.cost) best = stands[i];
  return best;
}

/** Carries a train from one site to the next. Loops are indexed because iterators are slow without a JIT. */
export class LegSearch {
  private readonly labels: HubLabels;
  // The cheapest way found from the current site to each hub.
  private readonly costs: Int32Array;
  private readonly origins: Stand[];
  private readonly spokes: Spoke[];

  constructor(labels: HubLabels) {
    this.labels = labels;
    this.costs = new Int32Array(labels.length);
    this.origins = new Array<Stand>(labels.length);
    this.spokes = new Array<Spoke>(labels.length);
  }

  /** The cheapest stand at each berth. If none can be reached, the train starts afresh from all of them. */
  advance(stands: readonly Stand[], berths: readonly Berth[]): Stand[] {
    const start = cheapest(stands);
    const closest = berths[0];
    if (!start || !closest) return startingAt(berths);

    // Hubs close by usually settle it. If they do not, what they gave limits a second look.
    const likelyMetres = Math.ceil(distanceMetres(start.berth, closest) * USUAL_WINDING);
    const likelyCost = start.cost + likelyMetres + closest.offsetCost + REVERSING_AT_CALL_COST;
    const nearby = this.reach(stands, berths, start.cost, likelyCost);
    const dearestCost = nearby.reduce((most, { cost }) => Math.max(most, cost), 0);
    const reached = dearestCost > likelyCost ? this.reach(stands, berths, start.cost, dearestCost) : nearby;
    return reached[0]!.leg ? reached : startingAt(berths);
  }

  /** Exact for every stand that costs no more than the limit. */
  private reach(stands: readonly Stand[], berths: readonly Berth[], startCost: number, limit: number): Stand[] {
    this.costs.fill(UNREACHABLE_COST);
    for (let i = 0; i < stands.length; i++) this.depart(stands[i]!, limit);
    return readyToLeave(berths.map((berth) => this.arrive(berth, limit - startCost)));
  }

  private depart(stand: Stand, limit: number): void {
    const { costs, origins, spokes } = this;
    const label = this.labels[stand.berth.way.id ^ 1]!;
    const costAtMiddle = stand.cost - stand.berth.costFromMiddle;
    const furthest = limit - costAtMiddle;
    for (let i = 0; i < label.length; i++) {
      const spoke = label[i]!;
      if (spoke.costBeyondHub > furthest) break;
      const hub = spoke.hub ^ 1;
      const cost = costAtMiddle + spoke.cost;
      if (cost >= costs[hub]!) continue;
      costs[hub] = cost;
      origins[hub] = stand;
      spokes[hub] = spoke;
    }
  }

  private arrive(berth: Berth, legLimit: number): Stand {
    const { costs, origins, spokes } = this;
    const label = this.labels[berth.way.id]!;
    const furthest = legLimit - berth.costFromMiddle;
    let fromHub: Spoke | null = null;
    let costAtMiddle = UNREACHABLE_COST;
    for (let i = 0; i < label.length; i++) {
      const spoke = label[i]!;
      if (spoke.costBeyondHub > furthest) break;
      const cost = costs[spoke.hub]! + spoke.cost;
      if (cost >= costAtMiddle || (!spoke.previous && isBeyond(origins[spoke.hub]!.berth, berth))) continue;
      costAtMiddle = cost;
      fromHub = spoke;
    }
    if (!fromHub) return { berth, cost: UNREACHABLE_COST, leg: null };
    const leg = { from: origins[fromHub.hub]!, toHub: spokes[fromHub.hub]!, fromHub, to: berth };
    return { berth, cost: costAtMiddle + berth.costFromMiddle + berth.offsetCost, leg };
  }
}

function startingAt(berths: readonly Berth[]): Stand[] {
  return berths.map((berth) => ({ berth, cost: berth.offsetCost, leg: null }));
}

/** Only turning round takes a train to a berth that is behind it on its own way. */
function isBeyond(berth: Berth, other: Berth): boolean {
  return berth.way === other.way && berth.alongMetres > other.alongMetres;
}

/** A train may take up a berth by arriving there, by turning round, or by changing line. */
function readyToLeave(arrivals: readonly Stand[]): Stand[] {
  const best = cheapest(arrivals)!;
  return arrivals.map((arrival, i) => {
    const { berth } = arrival;
    const opposite = arrivals[i ^ 1]!;
    const turnedCost = opposite.cost + REVERSING_AT_CALL_COST;
    const changedCost = best.cost + CHANGING_LINE_COST + berth.offsetCost;
    if (arrival.cost <= turnedCost && arrival.cost <= changedCost) return arrival;
    return turnedCost <= changedCost
      ? { berth, cost: turnedCost, leg: opposite.leg }
      : { berth, cost: changedCost, leg: best.leg };
  });
}

import FlatQueue from 'flatqueue';
import type { Berth, Site, Way } from './network.ts';
import { chordMetres } from './space-point.ts';

// Costs are in metres: how far round a train would go to avoid each thing.
const REVERSING_AT_CALL_COST = 1500;
/** Leaving a call from another line than the one it came in on, by a link that the track data lacks. */
const CHANGING_LINE_COST = 6000;
const REVERSING_AT_JUNCTION_COST = 20_000;
/** For each metre from a berth to its place. Above 2, a train gains nothing by turning back short of a station. */
const OFFSET_COST = 3;

/** A train at a berth, and the leg that brought it to that site. */
export interface Stand {
  readonly berth: Berth;
  readonly cost: number;
  readonly leg: Leg | null;
}

export interface Leg {
  readonly to: Berth;
  readonly lastStep: Step;
}

/** A train on a way. `cost` is what it has spent by the way's end. */
export interface Step {
  readonly way: Way;
  readonly cost: number;
  readonly from: Stand;
  readonly previous: Step | null;
}

/** A train that starts at a site may stand at any of its berths. */
export function startingStands(site: Site): Stand[] {
  return site.berths.map((berth) => ({ berth, cost: berth.offsetMetres * OFFSET_COST, leg: null }));
}

/** A* from every stand at one site to every berth of the next, at once. */
export class LegSearch {
  private readonly queue = new FlatQueue<Step>();
  /** For each way, the number of the last search to go beyond it. This saves clearing marks between searches. */
  private readonly passedIn: number[];
  private searchNumber = 0;

  constructor(wayCount: number) {
    this.passedIn = new Array<number>(wayCount).fill(0);
  }

  /** The cheapest stand at each of the site's berths; none if the site cannot be reached. */
  advance(stands: readonly Stand[], site: Site): Stand[] {
    const { queue, passedIn } = this;
    const searchNumber = ++this.searchNumber;
    const goal = new Goal(site);
    const enter = (way: Way, costAtStart: number, from: Stand, previous: Step | null) => {
      const step = { way, cost: costAtStart + way.lengthMetres, from, previous };
      const index = site.berthIndexOn.get(way);
      if (index !== undefined) goal.offer(index, step);
      const leastCost = step.cost + chordMetres(way.end, site.point);
      if (leastCost < goal.dearestCost) queue.push(step, leastCost);
    };

    queue.clear();
    for (const stand of stands) enter(stand.berth.way, stand.cost - stand.berth.alongMetres, stand, null);
    while (queue.length > 0 && queue.peekValue()! < goal.dearestCost) {
      const step = queue.pop()!;
      if (passedIn[step.way.id] === searchNumber) continue;
      passedIn[step.way.id] = searchNumber;
      for (const way of step.way.ahead) enter(way, step.cost, step.from, step);
      for (const way of step.way.behind) enter(way, step.cost + REVERSING_AT_JUNCTION_COST, step.from, step);
    }
    return goal.stands;
  }
}

/** The cheapest stands found so far at a site. */
class Goal {
  readonly stands: Stand[] = [];
  /** No step that costs more can improve on any stand. */
  dearestCost = Infinity;
  private readonly berths: readonly Berth[];

  constructor(site: Site) {
    this.berths = site.berths;
  }

  offer(index: number, step: Step): void {
    const { berths, stands } = this;
    const to = berths[index]!;
    const isAlreadyPast = !step.previous && to.alongMetres < step.from.berth.alongMetres;
    const runningCost = step.cost - step.way.lengthMetres + to.alongMetres;
    const arrivalCost = runningCost + to.offsetMetres * OFFSET_COST;
    if (isAlreadyPast || arrivalCost >= (stands[index]?.cost ?? Infinity)) return;

    const leg = { to, lastStep: step };
    let dearestCost = 0;
    for (let i = 0; i < berths.length; i++) {
      const berth = berths[i]!;
      let cost = arrivalCost;
      if (i === (index ^ 1)) cost += REVERSING_AT_CALL_COST;
      else if (i !== index) cost += CHANGING_LINE_COST + berth.offsetMetres * OFFSET_COST;
      if (cost < (stands[i]?.cost ?? Infinity)) stands[i] = { berth, cost, leg };
      dearestCost = Math.max(dearestCost, stands[i]!.cost);
    }
    this.dearestCost = dearestCost;
  }
}

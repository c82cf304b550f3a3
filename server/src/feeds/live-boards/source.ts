import type { Call } from '@train-times/core/railway/run';
import type { ServiceRef } from '@train-times/core/railway/service-id';
import { isReported } from '@train-times/core/railway/timings';
import { MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import type { RailSource, Sourced, StationCalls } from '../../railway/source.ts';
import { FeedUnavailable } from '../feed-unavailable.ts';
import type { Feeds } from '../feeds.ts';
import { BOARD_MS, Boards } from './boards.ts';
import { CallBudget } from './budget.ts';
import { Darwin } from './darwin.ts';
import { Finder, knownFrom, type KnownService } from './finder.ts';
import { Follower } from './follower.ts';
import { refreshMs } from './freshness.ts';
import { marketplaceTransport } from './marketplace.ts';
import { APPROACHING_MS, JUST_GONE_MS, leavesAt, nearbyTrains } from './nearby.ts';
import { Sightings, type Sighting } from './sightings.ts';
import { soapTransport } from './soap.ts';
import type { Transport } from './transport.ts';

class LiveBoards implements RailSource {
  private readonly clock: Clock;
  private readonly sightings: Sightings;
  private readonly boards: Boards;
  private readonly finder: Finder;
  private readonly follower: Follower;

  constructor(darwin: Darwin) {
    this.clock = darwin.clock;
    this.sightings = new Sightings(darwin.clock);
    this.boards = new Boards(darwin, this.sightings);
    this.finder = new Finder(darwin, this.sightings);
    this.follower = new Follower(darwin, this.finder);
  }

  async departures(crs: string): Promise<Sourced<StationCalls>> {
    const board = await this.boards.list(crs, BOARD_MS);
    const { rows, ...rest } = board.value;
    return { ...board, value: { calls: rows.map(({ call }) => call), ...rest } };
  }

  async service(ref: ServiceRef): Promise<Sourced<Call> | null> {
    const followed = await this.follower.open(ref);
    return followed && { ...followed, value: followed.value.call };
  }

  runningTrains(): Promise<null> {
    return Promise.resolve(null);
  }

  async trainsAround(crs: string): Promise<Sourced<readonly Call[]>> {
    const now = this.clock.now();
    // One look back adds every train that has just gone to the sightings, which saves following each of them.
    const [board] = await Promise.all([
      this.boards.list(crs, APPROACHING_MS),
      this.finder.lookBack(crs, now - JUST_GONE_MS, null),
    ]);

    const withReports = async (row: Sighting): Promise<Sourced<KnownService>> => {
      const known = knownFrom(row);
      const dueInMs = leavesAt(row) - now;
      // A train that has yet to start from here has no earlier calls to ask about.
      if (row.hasOrigin && row.call.index === 0 && dueInMs > MINUTE_MS) return { ...board, value: known };
      return board.stale ? this.follower.recall(known) : this.follower.follow(known, refreshMs(dueInMs));
    };
    const trains = await Promise.all(nearbyTrains(board.value.rows, this.sightings.at(crs), now).map(withReports));

    // With neither its origin nor a report, there is no telling where a train is.
    const placeable = trains.filter(({ value }) => value.hasOrigin || value.call.run.points.some(isReported));
    const isMostlyStale = trains.filter(({ stale }) => stale).length > trains.length / 2;
    return { ...board, value: placeable.map(({ value }) => value.call), stale: board.stale || isMostlyStale };
  }
}

function transportFor({ RAIL_DEPARTURES, RAIL_SERVICE, RAIL_SOAP }: Feeds): Transport | null {
  if (RAIL_DEPARTURES) return marketplaceTransport(RAIL_DEPARTURES, RAIL_SERVICE);
  return RAIL_SOAP && soapTransport(RAIL_SOAP);
}

/** Darwin's live departure boards as a rail source, asked on demand. */
export function createLiveBoards(feeds: Feeds, callsPerMonth: number, clock: Clock): RailSource {
  const transport = transportFor(feeds);
  if (transport) return new LiveBoards(new Darwin(transport, new CallBudget(callsPerMonth, clock), clock));
  const refuse = () => Promise.reject(new FeedUnavailable('the rail feed is off'));
  return { departures: refuse, trainsAround: refuse, service: refuse, runningTrains: () => Promise.resolve(null) };
}

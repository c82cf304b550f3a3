import type { Departure } from '@train-times/core/api/departures';
import type { Station } from '@train-times/core/api/stations';
import { SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { createWidgetBoard } from '@train-times/core/widgets/board';
import { nullIfUnavailable } from '../feeds/feed-unavailable.ts';
import type { Sources } from '../live-data/sources.ts';
import { boardOf } from '../railway/board.ts';
import type { Sourced, StationCalls } from '../railway/source.ts';
import { departuresOf, type StopBoard } from '../underground/board.ts';
import { readBoard } from '../underground/underground.ts';
import { requireStation } from './lookups.ts';
import { defineRecipe, type Recipe } from './recipe.ts';

type Trains = StationCalls | StopBoard;

function readTrains({ rail, underground }: Sources, { id, type }: Station): Promise<Sourced<Trains>> {
  return type === 'rail' ? rail.board(id, 'departures') : readBoard(underground, id, null);
}

function listDepartures(trains: Trains, now: Instant): Departure[] {
  return 'calls' in trains ? boardOf(trains, null, now).departures : departuresOf(trains, now);
}

export function getWidgetRecipe(sources: Sources, stationId: string): Recipe {
  const station = requireStation(sources.stations, stationId);
  return defineRecipe({
    // `stale` and `generatedAt` describe the departures. A failed incident feed only empties its own section.
    read: async () => {
      const [trains, disruption] = await Promise.all([
        readTrains(sources, station),
        sources.incidents.disruption().catch(nullIfUnavailable),
      ]);
      const network = disruption?.value ?? null;
      return { ...trains, value: { trains: trains.value, listedAt: trains.generatedAt, network } };
    },
    getRevision: () => (station.type === 'rail' ? sources.rail.revisionAt(station.id) : null),
    present: ({ trains, listedAt, network }, now) =>
      createWidgetBoard({ station, departures: listDepartures(trains, now), listedAt, network }, now),
    reuseMs: 15 * SECOND_MS,
  });
}

import type { BoardKind } from '@train-times/core/api/departures';
import { stopsMeant } from '@train-times/core/stations/stops-meant';
import { SECOND_MS } from '@train-times/core/time/instant';
import { ApiError } from '../http/errors.ts';
import type { Sources } from '../live-data/sources.ts';
import { arrivalsOf, boardOf } from '../railway/board.ts';
import { departuresOf } from '../underground/board.ts';
import { addNotices, readBoard } from '../underground/underground.ts';
import { requireStation } from './lookups.ts';
import { defineRecipe, type Recipe } from './recipe.ts';

export function getDeparturesRecipe(
  { stations, rail, underground, stationNotices }: Sources,
  query: { station: string; to?: string; board: BoardKind },
): Recipe {
  const station = requireStation(stations, query.station);
  const toIds = query.to ? stopsMeant(stations, station, requireStation(stations, query.to)) : null;
  if (station.type === 'underground') {
    if (query.board !== 'departures') throw new ApiError('malformed', 'An Underground station has only one board.');
    return defineRecipe({
      read: async () => addNotices(await readBoard(underground, station.id, toIds), stationNotices, station.id),
      present: (board, now) => ({
        departures: departuresOf(board, now),
        messages: board.messages,
        boards: ['departures'],
      }),
      reuseMs: 5 * SECOND_MS,
    });
  }
  return defineRecipe({
    read: () => rail.board(station.id, query.board),
    getRevision: () => rail.revisionAt(station.id),
    present: ({ boards, ...calls }, now) => ({
      ...(query.board === 'arrivals' ? arrivalsOf(calls, now) : boardOf(calls, toIds, now)),
      boards,
    }),
    reuseMs: 15 * SECOND_MS,
  });
}

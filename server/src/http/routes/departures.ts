import { errorAnswer } from '@train-times/core/api/common';
import { boardKind, departuresAnswer } from '@train-times/core/api/departures';
import { stopsMeant } from '@train-times/core/stations/stops-meant';
import { SECOND_MS } from '@train-times/core/time/instant';
import * as z from 'zod';
import { arrivalsOf, boardOf } from '../../railway/board.ts';
import { departuresOf } from '../../underground/board.ts';
import { addNotices, readBoard } from '../../underground/underground.ts';
import type { Api } from '../api.ts';
import { ApiError } from '../errors.ts';
import { optionalStationId, requireStation, stationId } from '../inputs.ts';
import type { RouteParts } from '../route-parts.ts';

const schema = {
  summary: "A station's departures or arrivals in the next two hours, or its departures for the rest of the day",
  querystring: z.object({
    station: stationId,
    to: optionalStationId.describe('Keeps the trains that call there.'),
    board: boardKind.default('departures'),
  }),
  response: { 200: departuresAnswer, default: errorAnswer },
};

export function departuresRoute(api: Api, { answers, stations, rail, underground, stationNotices }: RouteParts): void {
  api.get('/departures', { schema }, ({ query }, reply) => {
    const station = requireStation(stations, query.station);
    const toIds = query.to ? stopsMeant(stations, station, requireStation(stations, query.to)) : null;
    const key = `${query.board} ${station.id} ${query.to ?? ''}`;
    if (station.type === 'underground') {
      if (query.board !== 'departures') throw new ApiError('malformed', 'An Underground station has only one board.');
      return answers.send(reply, {
        key,
        read: async () => addNotices(await readBoard(underground, station.id, toIds), stationNotices, station.id),
        present: (board, now) => ({
          departures: departuresOf(board, now),
          messages: board.messages,
          boards: ['departures'],
        }),
        reuseMs: 5 * SECOND_MS,
      });
    }
    return answers.send(reply, {
      key,
      read: () => rail.board(station.id, query.board),
      revision: () => rail.revisionAt(station.id),
      present: ({ boards, ...calls }, now) => ({
        ...(query.board === 'arrivals' ? arrivalsOf(calls, now) : boardOf(calls, toIds, now)),
        boards,
      }),
      reuseMs: 15 * SECOND_MS,
    });
  });
}

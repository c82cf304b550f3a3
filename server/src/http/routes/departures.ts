import { errorAnswer } from '@train-times/core/api/common';
import { boardKind, departuresAnswer } from '@train-times/core/api/departures';
import { SECOND_MS } from '@train-times/core/time/instant';
import * as z from 'zod';
import { FeedUnavailable } from '../../feeds/feed-unavailable.ts';
import { arrivalsOf, boardOf } from '../../railway/board.ts';
import type { Api } from '../api.ts';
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

export function departuresRoute(api: Api, { answers, stations, rail }: RouteParts): void {
  api.get('/departures', { schema }, ({ query }, reply) => {
    const station = requireStation(stations, query.station);
    const toId = query.to ? requireStation(stations, query.to).id : null;
    if (station.type === 'underground') throw new FeedUnavailable('the Underground feed is off');
    return answers.send(reply, {
      key: `${query.board} ${station.id} ${toId ?? ''}`,
      read: () => rail.board(station.id, query.board),
      revision: () => rail.revisionAt(station.id),
      present: ({ boards, ...calls }, now) => ({
        ...(query.board === 'arrivals' ? arrivalsOf(calls, now) : boardOf(calls, toId, now)),
        boards,
      }),
      reuseMs: 15 * SECOND_MS,
    });
  });
}

import { errorAnswer } from '@train-times/core/api/common';
import type { Departure } from '@train-times/core/api/departures';
import type { Station } from '@train-times/core/api/stations';
import { widgetBoard } from '@train-times/core/api/widget';
import { SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { createWidgetBoard } from '@train-times/core/widgets/board';
import * as z from 'zod';
import { nullIfUnavailable } from '../../feeds/feed-unavailable.ts';
import type { IncidentSource } from '../../incidents/source.ts';
import { boardOf } from '../../railway/board.ts';
import type { Sourced, StationCalls } from '../../railway/source.ts';
import { departuresOf, type StopBoard } from '../../underground/board.ts';
import { readBoard } from '../../underground/underground.ts';
import type { Api } from '../api.ts';
import { requireStation, stationId } from '../inputs.ts';
import type { RouteParts } from '../route-parts.ts';

const schema = {
  summary: "A station's next departures and the state of the network, as text that a widget can draw",
  querystring: z.object({ station: stationId }),
  response: { 200: widgetBoard, default: errorAnswer },
};

type Trains = StationCalls | StopBoard;

function readTrains({ rail, underground }: RouteParts, { id, type }: Station): Promise<Sourced<Trains>> {
  return type === 'rail' ? rail.board(id, 'departures') : readBoard(underground, id, null);
}

function listDepartures(trains: Trains, now: Instant): Departure[] {
  return 'calls' in trains ? boardOf(trains, null, now).departures : departuresOf(trains, now);
}

export function registerWidgetRoute(api: Api, parts: RouteParts, incidents: IncidentSource): void {
  api.get('/widget', { schema }, ({ query }, reply) => {
    const station = requireStation(parts.stations, query.station);
    return parts.answers.send(reply, {
      key: `widget ${station.id}`,
      // `stale` and `generatedAt` describe the departures. A failed incident feed only empties its own section.
      read: async () => {
        const [trains, disruption] = await Promise.all([
          readTrains(parts, station),
          incidents.disruption().catch(nullIfUnavailable),
        ]);
        const network = disruption?.value ?? null;
        return { ...trains, value: { trains: trains.value, listedAt: trains.generatedAt, network } };
      },
      revision: () => (station.type === 'rail' ? parts.rail.revisionAt(station.id) : null),
      present: ({ trains, listedAt, network }, now) =>
        createWidgetBoard({ station, departures: listDepartures(trains, now), listedAt, network }, now),
      reuseMs: 15 * SECOND_MS,
    });
  });
}

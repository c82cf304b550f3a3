import type { Station } from '@train-times/core/api/stations';
import { distanceMetres } from '@train-times/core/geometry/place';
import { StationDirectory } from '@train-times/core/stations/station-directory';
import { MINUTE_MS, SECOND_MS } from '@train-times/core/time/instant';
import { stationTable } from '@train-times/data/stations';
import { undergroundLines, type UndergroundLine } from '@train-times/data/underground-lines';
import { undergroundRoutes, type UndergroundRoute } from '@train-times/data/underground-routes';

/** Stops are written as the last three letters of their ids. Trains run both ways. */
type Row = [from: string, to: string, everyMinutes: number, via?: string];

const SERVICES: Record<string, Row[]> = {
  bakerloo: [
    ['EAC', 'HAW', 8],
    ['EAC', 'QPS', 8],
  ],
  central: [
    ['WRP', 'EPG', 6],
    ['EBY', 'HLT', 6, 'NBP'],
    ['WCY', 'HLT', 18, 'WOF'],
  ],
  circle: [['HSC', 'ERC', 9]],
  district: [
    ['EBY', 'UPM', 10],
    ['RMD', 'UPM', 10],
    ['WIM', 'TWH', 10],
    ['WIM', 'ERC', 10],
    ['KOY', 'HSK', 10],
  ],
  'hammersmith-city': [['HSC', 'BKG', 10]],
  jubilee: [
    ['STM', 'STD', 6],
    ['WYP', 'STD', 6],
  ],
  metropolitan: [
    ['UXB', 'ALD', 8],
    ['AMS', 'ALD', 24],
    ['WAF', 'BST', 16],
    ['CSM', 'ALD', 24],
  ],
  northern: [
    ['MDN', 'EGW', 8, 'BNK'],
    ['UST', 'EGW', 8, 'CHX'],
    ['MDN', 'HBT', 8, 'BNK'],
    ['UST', 'HBT', 8, 'CHX'],
    ['KNG', 'MHL', 16, 'CHX'],
  ],
  piccadilly: [
    ['HR5', 'CKS', 10],
    ['UXB', 'CKS', 10],
    ['HR4', 'ASG', 10],
  ],
  victoria: [['BXN', 'WWL', 3]],
  'waterloo-city': [['WLO', 'BNK', 4]],
};

/** Braking, standing and starting again. */
const STOP_MS = 50 * SECOND_MS;
const METRES_PER_SECOND = 17;

export interface Pattern {
  readonly line: UndergroundLine;
  readonly direction: UndergroundRoute['direction'];
  readonly calls: readonly { readonly stop: Station; readonly afterMs: number }[];
  readonly via: Station | undefined;
  readonly everyMs: number;
  /** Spreads a line's trains evenly where most of them meet. */
  readonly offsetMs: number;
  /** Its place among the line's patterns. */
  readonly index: number;
}

const stations = new StationDirectory(stationTable);

function stopsOf(lineId: string, from: string, to: string, via = to) {
  for (const { direction, stopIds } of undergroundRoutes.filter((route) => route.lineId === lineId)) {
    const codes = stopIds.map((id) => id.slice(-3));
    const [start, end] = [codes.indexOf(from), codes.lastIndexOf(to) + 1];
    if (start < 0 || !codes.slice(start, end).includes(via)) continue;
    return { direction, stops: stopIds.slice(start, end).map((id) => stations.find(id)!) };
  }
  throw new Error(`The ${lineId} line has no route from ${from} to ${to}.`);
}

function timed(stops: readonly Station[]): Pattern['calls'] {
  let afterMs = 0;
  return stops.map((stop, index) => {
    const last = stops[index - 1];
    if (last) afterMs += STOP_MS + Math.round(distanceMetres(last, stop) / METRES_PER_SECOND) * SECOND_MS;
    return { stop, afterMs };
  });
}

function patternsOf(line: UndergroundLine): Pattern[] {
  const rows = SERVICES[line.id]!;
  const runs = rows.flatMap(([from, to, everyMinutes, via], row) =>
    [stopsOf(line.id, from, to, via), stopsOf(line.id, to, from, via)].map((run) => ({
      ...run,
      row,
      via,
      everyMinutes,
    })),
  );
  const runsThrough = (stop: Station) => runs.filter(({ stops }) => stops.includes(stop)).length;
  const [busiest] = runs.flatMap(({ stops }) => stops).sort((a, b) => runsThrough(b) - runsThrough(a));
  return runs.map(({ direction, stops, row, via, everyMinutes }, index) => {
    const [calls, everyMs] = [timed(stops), everyMinutes * MINUTE_MS];
    const offsetMs = (everyMs * row) / rows.length - (calls.find(({ stop }) => stop === busiest)?.afterMs ?? 0);
    return { line, direction, calls, via: stops.find(({ id }) => id.slice(-3) === via), everyMs, offsetMs, index };
  });
}

export const PATTERNS: readonly Pattern[] = undergroundLines.flatMap(patternsOf);

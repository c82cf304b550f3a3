import { HOUR_MS, MINUTE_MS, SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { stationTable } from '@train-times/data/stations';
import { undergroundLines } from '@train-times/data/underground-lines';
import * as z from 'zod';
import type { Prediction } from '../../underground/prediction.ts';
import { FeedUnavailable } from '../feed-unavailable.ts';
import { stopsNamedIn } from './stop-names.ts';

export interface Arrivals {
  /** Soonest first, and one for each train at each stop. */
  readonly predictions: readonly Prediction[];
  /** When TfL made them. */
  readonly predictedAt: Instant;
}

/** One train's times for the platforms of a terminus differ by a minute or so. */
const SAME_VISIT_MS = 4 * MINUTE_MS;
/** TfL looks about half an hour ahead, so a time this far from the making of it is a mistake. */
const LONGEST_WAIT_MS = 2 * HOUR_MS;
const HEATHROW_TERMINAL_5 = '940GZZLUHR5';

const stopNames = new Map(stationTable.stations.map(({ id, name }) => [id, name]));

const text = z.string().trim().min(1).max(200).nullable().catch(null);
// The year 1 means that a time is not set.
const instant = z.iso
  .datetime({ offset: true })
  .transform(Date.parse)
  .pipe(z.number().positive())
  .nullable()
  .catch(null);

const wireRow = z.object({
  naptanId: text,
  lineId: text,
  lineName: text,
  vehicleId: text,
  platformName: text,
  destinationNaptanId: text,
  destinationName: text,
  towards: text,
  currentLocation: text,
  timestamp: instant,
  expectedArrival: instant,
  timeToStation: z.number().nullable().catch(null),
});
type Row = z.infer<typeof wireRow>;

/** Reads "Northbound - Platform 1", "EastBound - …", "Northbound Fast - …", "Inner Rail - …" and the like. */
function readPlatform(name: string | null) {
  const compass = /\b(North|South|East|West)[Bb]ound/.exec(name ?? '')?.[1];
  return {
    direction: compass ? `${compass}bound` : (/\b(Inner|Outer) Rail/.exec(name ?? '')?.[0] ?? null),
    platform: /Platform (\d+[a-z]?)\b/i.exec(name ?? '')?.[1] ?? null,
  };
}

function readDestination({ destinationNaptanId, destinationName, towards }: Row): Prediction['destination'] {
  // A train signed for Terminals 2, 3 and 5 comes with the id of the first of those.
  const id = towards?.endsWith('T123 + 5')
    ? HEATHROW_TERMINAL_5
    : (destinationNaptanId ?? stopsNamedIn(destinationName)[0] ?? '');
  const name = stopNames.get(id) ?? destinationName;
  const via = / via (.+)/i.exec(towards ?? '')?.[1];
  return name === null ? null : { id: stopNames.has(id) ? id : '', name, via: via ? `via ${via}` : null };
}

function readPrediction(row: Row, now: Instant, askedStopId: string | undefined): Prediction | null {
  const stopId = row.naptanId ?? askedStopId;
  const line = undergroundLines.find(({ id, name }) => id === row.lineId || name === row.lineName);
  const madeAt = row.timestamp ?? now;
  const expectedAt = row.expectedArrival ?? madeAt + (row.timeToStation ?? Infinity) * SECOND_MS;
  if (!stopId || !line || Math.abs(expectedAt - madeAt) > LONGEST_WAIT_MS) return null;
  const destination = readDestination(row);
  return {
    stopId,
    line,
    number: /^(?!0+$)\w{1,10}$/.test(row.vehicleId ?? '') ? row.vehicleId : null,
    expectedAt,
    destination,
    viaStopIds: stopsNamedIn(destination?.via ?? null),
    towards: row.towards,
    ...readPlatform(row.platformName),
    location: row.currentLocation,
    nearStopIds: stopsNamedIn(row.currentLocation),
  };
}

/** A train is listed once for every platform that it might use. It keeps its earliest time, and what the rows agree on. */
function withoutRepeats(soonestFirst: readonly Prediction[]): Prediction[] {
  const trains: Prediction[] = [];
  const indexes = new Map<string, number>();
  for (const row of soonestFirst) {
    const key = [row.stopId, row.line.id, row.number, row.destination?.name].join();
    const index = indexes.get(key) ?? -1;
    const first = trains[index];
    if (row.number === null || !first || row.expectedAt - first.expectedAt > SAME_VISIT_MS) {
      indexes.set(key, trains.push(row) - 1);
    } else {
      const agreed = (field: 'platform' | 'direction') => (first[field] === row[field] ? row[field] : null);
      trains[index] = { ...first, platform: agreed('platform'), direction: agreed('direction') };
    }
  }
  return trains;
}

/** Reads the arrivals of a stop, or with no `stopId` those of a line. A row that cannot be read is left out. */
export function parseArrivals(json: unknown, now: Instant, stopId?: string): Arrivals {
  const entries = z.array(z.unknown()).parse(json);
  const rows = entries.flatMap((entry) => wireRow.safeParse(entry).data ?? []);
  const predictions = rows.flatMap((row) => readPrediction(row, now, stopId) ?? []);
  if (entries.length > 0 && predictions.length === 0)
    throw new FeedUnavailable("none of the feed's rows could be read");
  // TfL's order is arbitrary, so ties are broken here, or rows would change places at each refresh.
  predictions.sort((a, b) => a.expectedAt - b.expectedAt || (a.location ?? '').localeCompare(b.location ?? ''));
  return {
    predictions: withoutRepeats(predictions.filter((row) => !stopId || row.stopId === stopId)),
    predictedAt: rows.reduce((latest, { timestamp }) => Math.max(latest, timestamp ?? 0), 0) || now,
  };
}

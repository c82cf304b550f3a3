import type { FeedAnswer } from '../api/common.ts';
import type { Departure } from '../api/departures.ts';
import type { Station } from '../api/stations.ts';
import type { WidgetBoard } from '../api/widget.ts';
import type { Instant } from '../time/instant.ts';
import { createSections, summariseDisruption, type NetworkStatus } from './disruption.ts';
import { createWidgetRow } from './row.ts';

/** More than any widget shows at once: later rows replace those that expire between refreshes. */
export const MAX_ROW_COUNT = 30;

export interface BoardSource {
  readonly station: Station;
  readonly departures: readonly Departure[];
  /** When `departures` was last known to be current. */
  readonly listedAt: Instant;
  /** Null if every incident and status feed is unavailable. */
  readonly network: NetworkStatus | null;
}

/** At an Underground terminus the feed lists only incoming trains, so those are kept if there are no others. */
function selectDepartures(departures: readonly Departure[]): readonly Departure[] {
  const outgoing = departures.filter(({ underground }) => !underground?.isArrivalOnly);
  return (outgoing.length > 0 ? outgoing : departures).slice(0, MAX_ROW_COUNT);
}

/** Creates the content of every widget size for one station. */
export function createWidgetBoard(
  { station, departures, listedAt, network }: BoardSource,
  now: Instant,
): Omit<WidgetBoard, keyof FeedAnswer> {
  const operatorNames = departures.map(({ operator }) => operator);
  return {
    stationId: station.id,
    rows: selectDepartures(departures).map((departure) => createWidgetRow(departure, listedAt)),
    disruption: summariseDisruption(network, station, now),
    sections: createSections(network, station, operatorNames, now),
  };
}

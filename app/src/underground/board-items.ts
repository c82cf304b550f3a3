import type { Departure } from '@train-times/core/api/departures';
import type { UndergroundTrain } from '@train-times/core/api/underground';
import { hasGone, minutesUntil } from '@train-times/core/railway/countdown';
import type { Instant } from '@train-times/core/time/instant';
import { spareMinutes } from '../departures/walking';

/** How many trains each direction shows until more are asked for. */
const TRAINS_SHOWN = { oneLine: 3, severalLines: 2 };

export interface TubeRow extends UndergroundTrain {
  readonly departure: Departure;
  readonly minutes: number;
}

/** One line's trains in one direction, or those that end here. */
export interface TubeGroup {
  readonly key: string;
  readonly lineId: string;
  readonly lineName: string;
  readonly title: string | null;
  /** Where all of its trains leave from, if that is one place. */
  readonly platform: string | null;
  readonly rows: readonly TubeRow[];
}

export type BoardItem = { readonly key: string; readonly group: TubeGroup } & (
  | { readonly kind: 'heading' }
  | { readonly kind: 'train'; readonly row: TubeRow; readonly leaveInMinutes: number | null }
  | { readonly kind: 'later'; readonly rows: readonly TubeRow[] }
);

/** The trains still to come, counted down to `now`. Underground there is often no signal for a newer answer. */
export function tubeRows(departures: readonly Departure[], now: Instant): TubeRow[] {
  return departures.flatMap((departure) => {
    const at = Date.parse(departure.scheduledAt);
    if (!departure.underground || hasGone(at, now)) return [];
    return { ...departure.underground, departure, minutes: minutesUntil(at, now) };
  });
}

/** Sorts by line and then direction, so that groups hold their places, with incoming trains last. */
const groupKeyOf = ({ lineId, isArrivalOnly, direction }: TubeRow) =>
  `${lineId} ${isArrivalOnly ? 'incoming' : (direction ?? '')}`;

function groupsOf(all: readonly TubeRow[]): TubeGroup[] {
  return [...new Set(all.map(groupKeyOf))].sort().map((key) => {
    const rows = all.filter((row) => groupKeyOf(row) === key);
    const { lineId, lineName, isArrivalOnly, direction, departure } = rows[0]!;
    const platform = rows.every((row) => row.departure.platform === departure.platform) ? departure.platform : null;
    return { key, lineId, lineName, title: isArrivalOnly ? 'Incoming trains' : direction, platform, rows };
  });
}

/** The first train that can be reached on foot, and the first to arrive, are never folded away. */
function itemsOf(group: TubeGroup, leastShown: number, walkMinutes: number | null): BoardItem[] {
  const { key, rows } = group;
  const spare = rows.map((row) =>
    walkMinutes === null ? null : spareMinutes(row.departure, row.minutes, walkMinutes),
  );
  const reachable = spare.findIndex((minutes) => minutes !== null);
  const quickest = rows.findIndex(({ departure }) => departure.journey?.isFirstToArrive);
  const wanted = Math.max(leastShown, reachable + 1, quickest + 1);
  // Folding one train away would save no room.
  const shown = wanted + 1 >= rows.length ? rows.length : wanted;
  const trains = rows.slice(0, shown).map((row, index): BoardItem => {
    const leaveInMinutes = index === reachable ? spare[index]! : null;
    return { kind: 'train', key: row.departure.serviceId, group, row, leaveInMinutes };
  });
  const later: BoardItem = { kind: 'later', key: `${key} later`, group, rows: rows.slice(shown) };
  return [{ kind: 'heading', key, group }, ...trains, ...(shown < rows.length ? [later] : [])];
}

/** A board by line and direction. `unfolded` holds the keys of the groups that show every train. */
export function boardItems(
  rows: readonly TubeRow[],
  unfolded: readonly string[],
  walkMinutes: number | null,
): BoardItem[] {
  const groups = groupsOf(rows);
  const least = TRAINS_SHOWN[groups.every(({ lineId }) => lineId === groups[0]!.lineId) ? 'oneLine' : 'severalLines'];
  return groups.flatMap((group) =>
    itemsOf(group, groups.length === 1 || unfolded.includes(group.key) ? Infinity : least, walkMinutes),
  );
}

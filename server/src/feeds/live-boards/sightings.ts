import type { Call } from '@train-times/core/railway/run';
import { formatServiceId, serviceRefOf } from '@train-times/core/railway/service-id';
import { pointOf } from '@train-times/core/railway/timings';
import { HOUR_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import type { Row } from './parse.ts';

const MAX_STATIONS = 3000;
const REMEMBERED_MS = HOUR_MS;

/** The last that a station's board said of a service. */
export interface Sighting extends Row {
  readonly call: Call;
  readonly seenAt: Instant;
  /** The last two platforms shown for it, the latest last. */
  readonly platforms: readonly string[];
}

/** A train on a loop is listed once for each of its calls. */
export const rowKey = ({ darwinId, bookedAt }: Row): string => `${darwinId} ${bookedAt}`;

const callsAgain = ({ call }: Row) => call.run.points.filter(({ crs }) => crs === pointOf(call).crs).length > 1;

function freeServiceId({ call }: Row, taken: ReadonlySet<string>): string {
  const ref = serviceRefOf(call.run, call.index)!;
  let id = formatServiceId(ref);
  for (let ordinal = 2; taken.has(id); ordinal++) id = formatServiceId({ ...ref, ordinal });
  return id;
}

/** A row that came without its calling points was named from too little, and is named again. */
const hasLastingName = (sighting: Sighting | undefined): sighting is Sighting =>
  sighting !== undefined && sighting.call.run.points.length > 1;

function sight(row: Row, serviceId: string, key: string, shown: readonly string[], seenAt: Instant): Sighting {
  const { run, index } = row.call;
  const point = pointOf(row.call);
  const platforms = point.platform && point.platform !== shown.at(-1) ? [...shown.slice(-1), point.platform] : shown;
  const formerPlatform = point.platform && (platforms.at(-2) ?? null);
  const points = run.points.with(index, { ...point, formerPlatform });
  return { ...row, call: { ...row.call, serviceId, run: { ...run, key, points } }, seenAt, platforms };
}

/**
 * What each station's board has listed lately. It gives rows their service ids, notices changes of platform, and
 * remembers trains after they have left.
 */
export class Sightings {
  private readonly clock: Clock;
  private readonly byStation = new LRUCache<string, Map<string, Sighting>>({
    max: MAX_STATIONS,
    memoMethod: () => new Map(),
  });

  constructor(clock: Clock) {
    this.clock = clock;
  }

  note(crs: string, rows: readonly Row[]): Sighting[] {
    const now = this.clock.now();
    const known = this.byStation.memo(crs);
    for (const [key, { seenAt }] of known) if (Math.abs(now - seenAt) > REMEMBERED_MS) known.delete(key);

    const named = rows.map((row) => known.get(rowKey(row))).filter(hasLastingName);
    const taken = new Set(named.map(({ call }) => call.serviceId));
    // In the order of Darwin's ids, so that every server numbers identical buses alike.
    for (const row of rows.toSorted((a, b) => (a.darwinId < b.darwinId ? -1 : 1))) {
      const last = known.get(rowKey(row));
      const shown = last?.platforms ?? [];
      if (hasLastingName(last)) {
        known.set(rowKey(row), sight(row, last.call.serviceId, last.call.run.key, shown, now));
        continue;
      }
      const serviceId = freeServiceId(row, taken);
      // Two trains can end alike, by running into a terminus side by side.
      const rival = known.values().find(({ call }) => call.run.key === row.call.run.key);
      const key = rival && !callsAgain(rival) && !callsAgain(row) ? serviceId : row.call.run.key;
      taken.add(serviceId);
      known.set(rowKey(row), sight(row, serviceId, key, shown, now));
    }
    return rows.map((row) => known.get(rowKey(row))!);
  }

  at(crs: string): Sighting[] {
    return [...(this.byStation.get(crs)?.values() ?? [])];
  }

  find(crs: string, serviceId: string): Sighting | null {
    return this.at(crs).findLast(({ call }) => call.serviceId === serviceId) ?? null;
  }
}

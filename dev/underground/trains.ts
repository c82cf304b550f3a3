import type { Station } from '@train-times/core/api/stations';
import { MINUTE_MS, SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { chance } from '../railway/chance.ts';
import { PATTERNS, type Pattern } from './patterns.ts';

/** How long a train is known of before it leaves its first stop. */
const LAYOVER_MS = 4 * MINUTE_MS;
const DWELL_MS = 30 * SECOND_MS;
const MOST_LATE_SECONDS = 80;
/** More than any pattern has running at once. */
const NUMBERS_A_PATTERN = 40;

export interface DemoTubeTrain {
  readonly pattern: Pattern;
  /** Repeats between lines, and is "000" for a train that is not identified. */
  readonly number: string;
  readonly hasDestination: boolean;
  readonly location: string;
  /** The stops that it has yet to leave, but for its first: TfL predicts no departures. */
  readonly arrivals: readonly { readonly stop: Station; readonly from: Station; readonly at: Instant }[];
}

function locationOf({ calls }: Pattern, runningMs: number): string {
  const index = calls.findLastIndex(({ afterMs }) => afterMs <= Math.max(0, runningMs));
  const [last, next] = [calls[index]!, calls[index + 1]];
  if (!next || runningMs - last.afterMs < DWELL_MS) return `At ${last.stop.name}`;
  if (next.afterMs - runningMs < DWELL_MS) return `Approaching ${next.stop.name}`;
  return `Between ${last.stop.name} and ${next.stop.name}`;
}

function trainOf(pattern: Pattern, serial: number, now: Instant): DemoTubeTrain {
  const { line, calls, via, index } = pattern;
  const lateMs = Math.round(chance(serial, index) * MOST_LATE_SECONDS) * SECOND_MS;
  const startsAt = serial * pattern.everyMs + pattern.offsetMs + lateMs;
  const isIdentified = via?.name !== 'Charing Cross' || !calls.some(({ stop }) => stop.name === 'Edgware');
  const number = isIdentified ? 1 + index * NUMBERS_A_PATTERN + (serial % NUMBERS_A_PATTERN) : 0;
  return {
    pattern,
    number: String(number).padStart(3, '0'),
    hasDestination: line.id !== 'bakerloo' || index !== 1 || serial % 3 !== 0,
    location: locationOf(pattern, now - startsAt),
    arrivals: calls
      .slice(1)
      .map(({ stop, afterMs }, before) => ({ stop, from: calls[before]!.stop, at: startsAt + afterMs }))
      .filter(({ at }) => at + DWELL_MS > now),
  };
}

/** The trains on some lines. The same instant always gives the same ones. */
export function tubeTrainsAt(now: Instant, lineIds: readonly string[]): DemoTubeTrain[] {
  return PATTERNS.filter(({ line }) => lineIds.includes(line.id)).flatMap((pattern) => {
    const trains: DemoTubeTrain[] = [];
    for (let serial = Math.floor((now + LAYOVER_MS - pattern.offsetMs) / pattern.everyMs); ; serial--) {
      const train = trainOf(pattern, serial, now);
      if (train.arrivals.length === 0) return trains;
      trains.push(train);
    }
  });
}

import { HOUR_MS, type Instant } from '@train-times/core/time/instant';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { timeStep } from '../../feeds/push-port/times.ts';
import { lastTimeOf } from '../../feeds/push-port/visit.ts';
import type { Train } from './train.ts';

const KEPT_AFTER_END_MS = 6 * HOUR_MS;
/** News can come as long before a schedule as the timetable reaches ahead. */
const SCHEDULE_AWAITED_MS = 48 * HOUR_MS;
const QUICKLY = { chunkSize: 2048, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };

/**
 * A train as it is kept, in the database and in memory: compressed, beside the little that is needed to find it. Most of
 * the day's trains are of no interest at any one time, and as objects they would take several times the memory.
 */
export interface PackedTrain {
  readonly rid: string;
  /** Null until it has a schedule. */
  readonly startsAt: Instant | null;
  /** Allows for the worst delay said of it. */
  readonly endsAt: Instant;
  /** Its headcode key and the TIPLOC of each call, with spaces between. */
  readonly keys: string;
  /** The rids of the trains that it divides from, joins or links with. */
  readonly partners?: readonly string[];
  readonly base64: string;
}

export const headcodeKey = (headcode = '') => `#${headcode}`;
export const expiryOf = ({ endsAt }: PackedTrain): Instant => endsAt + KEPT_AFTER_END_MS;

function worstDelayMs({ reports = [] }: Train): number {
  return reports.reduce((worst, report) => {
    const forecast = report.departure ?? report.arrival;
    const [planned, real] = [lastTimeOf(report), forecast?.actual ?? forecast?.expected];
    return planned === undefined || real === undefined ? worst : Math.max(worst, timeStep(planned, real));
  }, 0);
}

export function pack(train: Train): PackedTrain {
  const { rid, schedule } = train;
  const calls = schedule?.visits.filter(({ kind }) => kind === 'call') ?? [];
  const partners = train.associations?.flatMap(({ kind, main, other }) =>
    kind === 'forms' ? [] : (main.rid === rid ? other : main).rid,
  );
  return {
    rid,
    startsAt: schedule?.startsAt ?? null,
    endsAt: schedule ? schedule.endsAt + worstDelayMs(train) : train.firstHeardAt + SCHEDULE_AWAITED_MS,
    keys: [headcodeKey(schedule?.headcode), ...calls.map(({ tiploc }) => tiploc)].join(' '),
    partners,
    base64: brotliCompressSync(JSON.stringify(train), QUICKLY).toString('base64'),
  };
}

export function unpack({ base64 }: PackedTrain): Train {
  return JSON.parse(brotliDecompressSync(Buffer.from(base64, 'base64')).toString()) as Train;
}

import { SECOND_MS } from '@train-times/core/time/instant';
import * as z from 'zod';

// PostgreSQL has no year 0, and one such date would fail its whole file.
const date = z.iso.date().regex(/^[12]/);

const code = z
  .string()
  .regex(/^[ -~]{0,8}$/)
  .nullish()
  .transform((text) => text?.trim() || undefined);

const planningCodes = z
  .object({
    CIF_train_category: code,
    CIF_power_type: code,
    CIF_timing_load: code,
    CIF_speed: code,
    CIF_train_class: code,
    CIF_sleepers: code,
    CIF_reservations: code,
    CIF_catering_code: code,
    CIF_operating_characteristics: code,
  })
  .transform((segment) => ({
    category: segment.CIF_train_category,
    power: segment.CIF_power_type,
    timingLoad: segment.CIF_timing_load,
    speed: segment.CIF_speed,
    seating: segment.CIF_train_class,
    sleepers: segment.CIF_sleepers,
    reservations: segment.CIF_reservations,
    catering: segment.CIF_catering_code,
    characteristics: segment.CIF_operating_characteristics,
  }));
export type PlanningCodes = Partial<z.output<typeof planningCodes>>;

const key = z.object({
  CIF_train_uid: z.string().regex(/^[ \w]{6}$/),
  schedule_start_date: date,
  CIF_stp_indicator: z.enum(['C', 'N', 'O', 'P']),
});

const creation = key.extend({
  transaction_type: z.literal(['Create', 'Update']),
  schedule_end_date: date,
  schedule_days_runs: z.string().regex(/^[01]{7}$/),
  schedule_segment: planningCodes.prefault({}),
});

const change = z
  .discriminatedUnion('transaction_type', [creation, key.extend({ transaction_type: z.literal('Delete') })])
  .transform((record) => ({
    uid: record.CIF_train_uid.trim(),
    startsOn: record.schedule_start_date,
    /** Cancelled, new, overlay or permanent. On any day, the first in that order holds. */
    precedence: record.CIF_stp_indicator,
    /** Null deletes the schedule. */
    plan:
      record.transaction_type === 'Delete'
        ? null
        : { endsOn: record.schedule_end_date, weekdays: record.schedule_days_runs, codes: record.schedule_segment },
  }));
export type ScheduleChange = z.output<typeof change>;

const header = z
  .object({
    timestamp: z.uint32(),
    Metadata: z.object({ type: z.enum(['full', 'update']), sequence: z.int32() }),
  })
  .transform(({ timestamp, Metadata }) => ({ ...Metadata, createdAt: timestamp * SECOND_MS }));
export type ExtractHeader = z.output<typeof header>;

/** Associations and TIPLOCs read as records that say nothing. */
const record = z
  .object({ JsonTimetableV1: header, JsonScheduleV1: change, EOF: z.literal(true) })
  .partial()
  .transform((line) => ({ header: line.JsonTimetableV1, change: line.JsonScheduleV1, isEnd: line.EOF ?? false }));

/** One line of a SCHEDULE file in its JSON form, or null if it cannot be read. */
export function readRecord(line: string): z.output<typeof record> | null {
  try {
    return record.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

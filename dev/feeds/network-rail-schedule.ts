import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import { railClock, railDate } from '@train-times/core/time/rail-time';
import type { ScheduleFeed } from '@train-times/server/feeds/schedule/extract';
import { STOCK, type Stock } from '../railway/fleet.ts';
import type { Service, Train } from '../railway/model.ts';
import { endOf, headcodeOf, planningCodesOf, startOf } from '../railway/train.ts';

const cifTime = (instant: Instant) => railClock(instant).replace(':', '') + (instant % MINUTE_MS ? 'H' : '');

function scheduleRecord(train: Train, madeAt: Instant) {
  const { pattern, stops } = train.service;
  const { uid, status, category } = planningCodesOf(train.service);
  const stock: Stock = STOCK[pattern.stock];
  return {
    transaction_type: 'Create',
    CIF_train_uid: uid,
    CIF_stp_indicator: 'P',
    CIF_bank_holiday_running: null,
    atoc_code: pattern.operator,
    train_status: status,
    schedule_days_runs: '1111111',
    schedule_start_date: railDate(madeAt - 7 * DAY_MS),
    schedule_end_date: railDate(madeAt + 365 * DAY_MS),
    schedule_segment: {
      signalling_id: headcodeOf(train),
      CIF_train_category: category,
      CIF_power_type: stock.power,
      CIF_timing_load: stock.timingLoad ?? null,
      CIF_speed: stock.power && String(stock.mph).padStart(3, '0'),
      CIF_operating_characteristics: stock.characteristics ?? null,
      CIF_train_class: stock.seating ?? null,
      CIF_sleepers: null,
      CIF_reservations: stock.reservations ?? null,
      CIF_catering_code: stock.catering ?? null,
      schedule_location: [
        { location_type: 'LO', tiploc_code: stops[0]!.location.tiploc, departure: cifTime(startOf(train)) },
        { location_type: 'LT', tiploc_code: stops.at(-1)!.location.tiploc, arrival: cifTime(endOf(train)) },
      ],
    },
  };
}

/** A full extract of Network Rail's SCHEDULE, in its JSON form. A service has one UID all day, so one record covers it. */
export function scheduleExtract(services: readonly Service[], madeAt: Instant): string {
  const hour = Math.floor(madeAt / HOUR_MS);
  const timestamp = Math.floor(madeAt / SECOND_MS);
  const heading = {
    classification: 'public',
    timestamp,
    owner: 'Network Rail',
    Metadata: { type: 'full', sequence: hour },
  };
  const schedules = services.map((service) => ({ JsonScheduleV1: scheduleRecord({ service, hour }, madeAt) }));
  return [{ JsonTimetableV1: heading }, ...schedules, { EOF: true }]
    .map((record) => `${JSON.stringify(record)}\n`)
    .join('');
}

/** Always lists one full extract, created at the current time. */
export function createDemoScheduleFeed(services: readonly Service[], clock: Clock): ScheduleFeed {
  return () => {
    const createdAt = clock.now();
    return Promise.resolve([{ name: 'toc-full', read: () => [scheduleExtract(services, createdAt)] }]);
  };
}

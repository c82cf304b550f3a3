import { HOUR_MS } from '@train-times/core/time/instant';
import { expect, test } from 'vitest';
import { loadDemoRailway } from '../railway/railway.ts';
import { scheduleExtract } from './network-rail-schedule.ts';
import { identityOf } from './push-port/schedules.ts';

test("each of Darwin's trains has a schedule, by its UID and starting date", () => {
  const now = Date.parse('2027-01-12T23:30Z');
  const railway = loadDemoRailway();
  const records = scheduleExtract(railway.services, now)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([records[0].JsonTimetableV1.Metadata.type, records.at(-1)]).toEqual(['full', { EOF: true }]);

  const byUid = new Map(records.slice(1, -1).map(({ JsonScheduleV1: schedule }) => [schedule.CIF_train_uid, schedule]));
  for (const train of railway.trains(now, now + HOUR_MS)) {
    const { uid, ssd } = identityOf(train);
    const schedule = byUid.get(uid);
    expect(schedule.atoc_code).toBe(train.service.pattern.operator);
    expect(schedule.schedule_start_date <= ssd && ssd <= schedule.schedule_end_date).toBe(true);
  }
});

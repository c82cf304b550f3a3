import { trainsAnswer } from '@train-times/core/api/trains';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { at, schedule, status, STEVENAGE, timetable, TO_YORK } from '../../support/push-port/constructed.ts';
import { PATIENTLY, startStreamServer } from '../../support/push-port/stream-server.ts';

const local = (rid, hour, attributes = {}) =>
  schedule(rid, [`OR KNGX ${hour}:30`, `DT STEVNGE ${hour}:55`], attributes);
const TOMORROW = { ssd: '2027-01-08' };
const scheduledOf = (rows) => rows.map(({ scheduled }) => scheduled);

test("later trains run to the night's last, and stop short of the morning's first", async () => {
  const timetabled = [local('1', 10), local('2', 18), local('3', '01', TOMORROW), local('4', '05', TOMORROW)];
  const stream = await startStreamServer({ timetabled });
  expect(scheduledOf(await stream.rows('KGX'))).toEqual(['10:30']);
  expect(scheduledOf(await stream.rows('KGX&board=later&to=SVG'))).toEqual(['10:30', '18:30', '01:30']);
});

test('a terminus has arrivals and no departures', async () => {
  const stream = await startStreamServer({ timetabled: [local('1', 10)] });
  expect(await stream.rows('SVG')).toEqual([]);
  expect(await stream.rows('SVG&board=arrivals')).toMatchObject([
    { scheduled: '10:55', originName: 'London Kings Cross' },
  ]);
  expect(await stream.firstAt('SVG&board=arrivals')).toMatchObject({ boardIndex: 1 });
});

test('two services that the timetable cannot tell apart get an id each', async () => {
  const stream = await startStreamServer({ timetabled: [local('2', 10, { trainId: '2B02' }), local('1', 10)] });
  const services = await Promise.all((await stream.rows('KGX')).map(({ serviceId }) => stream.service(serviceId)));
  expect(services.map(({ headcode }) => headcode)).toEqual(['1A01', '2B02']);
});

test('a headcode, however typed, finds the train that is running under it', async () => {
  const stream = await startStreamServer({ timetabled: [schedule('1', TO_YORK), local('2', 18)] });
  await stream.sendAt('10:25', status('1', at(STEVENAGE, '<pass at="10:24"/>')));
  expect(trainsAnswer.parse((await stream.get('/trains?headcode=+1a+01')).body).trains).toMatchObject([
    { serviceId: 'KGX-20270107T1000Z-GR-PBO-YRK', lastReport: { name: 'Stevenage' }, lateMinutes: 4 },
  ]);
  expect((await stream.get('/trains?headcode=9Z99')).body.trains).toEqual([]);
  expect((await stream.get('/trains?headcode=York')).status).toBe(400);
});

test("the next day's timetable drops what it no longer lists, and old trains are pruned", async () => {
  const stream = await startStreamServer({
    timetabled: [local('1', 10), local('2', '05', TOMORROW), local('3', '06', TOMORROW)],
  });
  await stream.send(local('4', '07', TOMORROW));
  stream.darwin.files.set('next', timetable('20270108020500', [local('3', '06', TOMORROW)]));
  await expect.poll(() => stream.logLines.join(), PATIENTLY).toContain('"file":"next"');
  stream.clock.set('2027-01-08T04:00Z');
  await stream.send();
  expect(scheduledOf(await stream.rows('KGX&board=later'))).toEqual(['06:30', '07:30']);
  const stored = async () => (await sql`select from stream_records where key = '1'`.execute(stream.db)).rows;
  await expect.poll(stored, PATIENTLY).toEqual([]);
});
